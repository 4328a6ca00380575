import { getDefaultExtraReminderDays } from './defaults';

test.each([
  ['passport', [180]],
  ['id_card', [90]],
  ['driving_licence', [90]],
  ['vehicle_inspection', [30]],
  ['streaming', []],
] as const)('gives %s the extra reminders %j', (category, expected) => {
  expect(getDefaultExtraReminderDays(category)).toEqual(expected);
});
