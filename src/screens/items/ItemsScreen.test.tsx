import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { enterText, pressControl, renderApp, type RenderedApp, TIMEOUT } from '../../../dev/testing/renderApp';

const MONTHLY = { cycle: 'monthly', amountMinor: 1000, currency: 'EUR', nextDate: '2027-02-12' } as const;

async function openItemsTab(): Promise<RenderedApp> {
  const app = await renderApp([
    { name: 'Film club', category: 'streaming', ...MONTHLY },
    { name: 'Insurance', category: 'vehicle_insurance', vehiclePlate: '1AB 2345', ...MONTHLY },
    { name: 'Passport', category: 'passport', holderName: 'Anna', nextDate: '2027-02-01' },
  ]);
  await pressControl('Items');
  await screen.findByLabelText('Select items', {}, TIMEOUT);
  return app;
}

async function listValues({ userServices }: RenderedApp, fieldName: 'category' | 'paymentMethod'): Promise<unknown[]> {
  const items = await userServices.items.listItems();
  return items.sort((first, second) => first.name.localeCompare(second.name)).map((item) => item[fieldName]);
}

async function selectAllItems(): Promise<void> {
  await pressControl('Select items');
  await pressControl('Select all');
}

test('an automatic charge has no badge', async () => {
  await openItemsTab();

  expect(screen.getByLabelText('Film club, Next charge 12 Feb, €10.00, Monthly')).toBeOnTheScreen();
});

test('an expired passport is a card that reads "Expired"', async () => {
  await openItemsTab();

  await pressControl('Documents');

  expect(await screen.findByLabelText('Passport, Expired 1 Feb, Expired, Anna')).toBeOnTheScreen();
});

test('an expired passport is not listed as overdue', async () => {
  await openItemsTab();

  expect(screen.queryByText('Overdue')).toBeNull();
});

test('a search finds a plate typed with a hyphen', async () => {
  await openItemsTab();

  await pressControl('Search');
  await enterText('Name, person, provider or number', '1AB-2345');

  await waitFor(() => expect(screen.queryByLabelText(/^Film club, Next/)).toBeNull());
  expect(screen.getByLabelText(/^Insurance, 1AB 2345/)).toBeOnTheScreen();
});

test('a long press starts a selection with that item', async () => {
  await openItemsTab();

  await fireEvent(screen.getByLabelText(/^Film club, Next/), 'longPress');

  expect(screen.getByText('1 selected')).toBeOnTheScreen();
});

test('sets the payment method of every selected item', async () => {
  const app = await openItemsTab();
  await selectAllItems();

  await pressControl('Change');
  await pressControl('Payment method');
  await enterText('Payment method', 'Visa 4242');
  await pressControl('Save');

  await screen.findByText('3 items changed');
  expect(await listValues(app, 'paymentMethod')).toEqual(['Visa 4242', 'Visa 4242', 'Visa 4242']);
});

test('a category changes only the items of its kind', async () => {
  const app = await openItemsTab();
  await selectAllItems();

  await pressControl('Change');
  await pressControl('Category');
  await pressControl('Music');

  await screen.findByText('1 item changed');
  expect(await listValues(app, 'category')).toEqual(['music', 'vehicle_insurance', 'passport']);
});

test('"Select all" leaves out what the segment hides', async () => {
  const app = await openItemsTab();
  await pressControl('Payments');
  await selectAllItems();

  await pressControl('Delete');
  await screen.findByText('Delete 1 item?');
  await pressControl('Delete');

  await screen.findByText('1 item deleted');
  expect(await listValues(app, 'category')).toEqual(['vehicle_insurance', 'passport']);
});

test('Undo restores every deleted item', async () => {
  const app = await openItemsTab();
  await selectAllItems();
  await pressControl('Delete');
  await screen.findByText('Delete 3 items?');
  await pressControl('Delete');

  await pressControl('Undo');

  await waitFor(async () => expect(await app.userServices.items.listItems()).toHaveLength(3));
});
