import account from './account.json';
import calendar from './calendar.json';
import common from './common.json';
import dashboard from './dashboard.json';
import errors from './errors.json';
import family from './family.json';
import household from './household.json';
import insights from './insights.json';
import items from './items.json';
import payments from './payments.json';
import planning from './planning.json';
import reminders from './reminders.json';
import scanner from './scanner.json';
import settings from './settings.json';
import statements from './statements.json';
import sync from './sync.json';
import transfer from './transfer.json';

export const hi = {
  account,
  calendar,
  common,
  dashboard,
  errors,
  family,
  household,
  insights,
  items,
  payments,
  planning,
  reminders,
  scanner,
  settings,
  statements,
  sync,
  transfer,
};
