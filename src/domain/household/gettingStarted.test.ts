import { getService } from '../catalogue/catalogue';
import { buildServiceSuggestion } from '../suggestions';
import { buildItem } from '../testing/buildItem';
import {
  buildPriceRow,
  buildStarterItem,
  listInvalidFields,
  listStarterSuggestions,
  type PriceRow,
  type StarterQuery,
} from './gettingStarted';

const NETFLIX = buildServiceSuggestion(getService('netflix')!);
const QUERY: StarterQuery = {
  text: '',
  regionCode: 'DE',
  getCategoryName: (category) => category,
  serviceCount: 2,
  items: [],
};

function buildNetflix(row: Partial<PriceRow>, today = '2027-01-11') {
  return buildStarterItem(NETFLIX, { ...buildPriceRow(NETFLIX), ...row }, { currency: 'EUR', locale: 'de-DE', today });
}

const listNames = (query: Partial<StarterQuery>) =>
  listStarterSuggestions({ ...QUERY, ...query }).map(({ name }) => name);

test('offers services, then general categories', () => {
  expect(listNames({}).slice(0, 3)).toEqual(['Netflix', 'Spotify', 'rent']);
});

test('does not offer what the user has', () => {
  const items = [buildItem({ name: 'Netflix' }), buildItem({ name: 'rent' })];

  expect(listNames({ items }).slice(0, 3)).toEqual(['Spotify', 'YouTube Premium', 'utilities']);
});

test('builds an automatic item with its service and price', () => {
  expect(buildNetflix({ amountText: '13,99', dayText: '13' })).toMatchObject({
    serviceId: 'netflix',
    amountMinor: 1399,
    currency: 'EUR',
    autoRenew: true,
    nextDate: '2027-01-13',
    dateEstimated: false,
  });
});

test.each([
  ['11', '2027-01-11', '2027-01-11'],
  ['10', '2027-01-11', '2027-02-10'],
  ['31', '2027-02-11', '2027-02-28'],
])('day %s on %s gives %s', (dayText, today, expectedDate) => {
  expect(buildNetflix({ dayText }, today)).toMatchObject({ nextDate: expectedDate, billingDay: Number(dayText) });
});

test.each([
  ['monthly', '2027-02-11'],
  ['yearly', '2028-01-11'],
] as const)('a %s item without a date is estimated for %s', (cycle, expectedDate) => {
  expect(buildNetflix({ cycle })).toMatchObject({
    nextDate: expectedDate,
    dateEstimated: true,
    amountMinor: null,
    currency: null,
  });
});

test('a yearly item takes its date and ignores a day typed earlier', () => {
  expect(buildNetflix({ cycle: 'yearly', dayText: '5', nextDate: '2027-06-20' })).toMatchObject({
    nextDate: '2027-06-20',
    billingDay: 20,
  });
});

test('reports a price and a day that cannot be read', () => {
  const row = { ...buildPriceRow(NETFLIX), amountText: '-5', dayText: '32' };

  expect(listInvalidFields(row, 'EUR', 'en-GB')).toEqual(['amountText', 'dayText']);
});
