import { act, screen, within } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import { pressControl, renderApp, TIMEOUT } from '../../../dev/testing/renderApp';

const MONTHLY = {
  kind: 'payment',
  category: 'streaming',
  name: 'Films',
  amountMinor: 1000,
  currency: 'EUR',
  cycle: 'monthly',
  nextDate: '2027-02-20',
};
const YEARLY = { ...MONTHLY, name: 'Sports', amountMinor: 12_000, cycle: 'yearly', nextDate: '2027-06-01' };

function findControl(label) {
  return screen.findByLabelText(label, {}, TIMEOUT);
}

test('an account without items shows the empty state and totals of 0', async () => {
  await renderApp();

  expect(await screen.findByText('Add your first item', {}, TIMEOUT)).toBeOnTheScreen();
  expect(screen.getByTestId('monthly-total')).toHaveTextContent('€0.00');
  expect(screen.getByTestId('yearly-total')).toHaveTextContent('€0.00 a year');
});

test('a monthly 10.00 and a yearly 120.00 give totals of 20.00 and 240.00', async () => {
  await renderApp([MONTHLY, YEARLY]);

  expect(await findControl('Monthly total, on average, €20.00')).toBeOnTheScreen();
  expect(screen.getByTestId('yearly-total')).toHaveTextContent('€240.00 a year');
});

test('an automatic charge is a coming charge and needs nobody', async () => {
  await renderApp([MONTHLY]);

  expect(await findControl('Films, €10.00, 20 Feb')).toBeOnTheScreen();
  expect(screen.getByText('All clear')).toBeOnTheScreen();
});

test('a passport is expiring soon once its 180-day reminder has fired', async () => {
  await renderApp([{ kind: 'document', category: 'passport', name: 'Passport', nextDate: '2027-08-01' }]);

  expect(await findControl(/^Passport, /)).toBeOnTheScreen();
});

test('a grouped notification lists a passport that three more urgent items precede', async () => {
  const bills = ['Gas', 'Power', 'Water'].map((name) => ({ ...MONTHLY, name, autoRenew: false }));
  const passport = { kind: 'document', category: 'passport', name: 'Passport', nextDate: '2027-08-01' };
  const { platform } = await renderApp([...bills, passport]);
  await screen.findByText('Expiring soon · 4', {}, TIMEOUT);

  await act(() => platform.notifications.respond({ id: 'group', data: {} }));

  expect(await findControl(/^Passport, /)).toBeOnTheScreen();
});

test("a category's rows add up to its amount", async () => {
  await renderApp([MONTHLY, YEARLY]);

  await pressControl('Streaming, 100%, €20.00');

  expect(screen.getByLabelText('Sports, Yearly · €120.00, €10.00')).toBeOnTheScreen();
  expect(within(screen.getByTestId('breakdown-total')).getByText('€20.00')).toBeOnTheScreen();
});

test('a tap on another currency shows its totals', async () => {
  await renderApp([MONTHLY, { ...YEARLY, currency: 'GBP' }]);

  await pressControl('Show totals in GBP: £120.00 a year');

  expect(screen.getByTestId('monthly-total')).toHaveTextContent('£10.00');
});

test('the "Expiring soon" quick action scrolls to the top', async () => {
  const { platform } = await renderApp([MONTHLY]);
  const scrollTo = jest.mocked(ScrollView.prototype.scrollTo).mockClear();

  await act(() => platform.quickActions.select('expiringSoon'));

  expect(scrollTo).toHaveBeenCalledWith({ y: 0, animated: false });
});
