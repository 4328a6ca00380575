import { screen } from '@testing-library/react-native';

import { pressControl, renderApp, TIMEOUT } from '../../../dev/testing/renderApp';

const RENT = {
  kind: 'payment',
  category: 'rent',
  name: 'Rent',
  amountMinor: 85_000,
  currency: 'EUR',
  cycle: 'monthly',
  nextDate: '2027-02-01',
};
const GYM = {
  ...RENT,
  category: 'gym',
  name: 'Gym',
  amountMinor: 3900,
  nextDate: '2027-02-20',
  termEndDate: '2027-03-31',
};

beforeEach(async () => {
  await renderApp([RENT, GYM]);
  await pressControl('Calendar');
  await screen.findByText('Still to come', {}, TIMEOUT);
});

test('shows what is paid and what is to pay', () => {
  expect(screen.getByText('€850.00 paid')).toBeOnTheScreen();
  expect(screen.getByText('€39.00 to pay')).toBeOnTheScreen();
});

test("opens on the whole month's agenda", () => {
  expect(screen.getByLabelText(/^Gym, Sat,? 20 Feb, €39.00$/)).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Rent, Mon,? 1 Feb, €850.00$/)).toBeOnTheScreen();
});

test('a tap on a day lists only that day', async () => {
  await pressControl(/20 February, Gym$/);

  expect(screen.getByLabelText(/^Gym, /)).toBeOnTheScreen();
  expect(screen.queryByLabelText(/^Rent, /)).toBeNull();
});

test('shows the end of a term that has no notice period', async () => {
  await pressControl('Next month');

  expect(screen.getByLabelText(/^Gym, Wed,? 31 Mar, Term ends$/)).toBeOnTheScreen();
});

test('"Today" returns to the current month', async () => {
  await pressControl('Next month');

  await pressControl('Today');

  expect(screen.getByRole('heading', { name: 'February' })).toBeOnTheScreen();
});
