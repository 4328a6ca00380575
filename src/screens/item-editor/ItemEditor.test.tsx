import { screen } from '@testing-library/react-native';

import { openItemDetail } from '../../../dev/testing/openItemDetail';
import { enterText, pressControl, renderApp, TIMEOUT } from '../../../dev/testing/renderApp';

const GYM = {
  name: 'Gym',
  category: 'gym',
  amountMinor: 3900,
  currency: 'EUR',
  cycle: 'monthly',
  nextDate: '2026-12-20',
};

async function openBlankEditor() {
  const { userServices } = await renderApp();
  await pressControl('Add item');
  return async function saveItem() {
    await pressControl('Save');
    await screen.findByLabelText('Edit', {}, TIMEOUT);
    return (await userServices.items.listItems())[0];
  };
}

test('a certificate is saved without a date', async () => {
  const saveItem = await openBlankEditor();

  await pressControl('Document');
  await enterText('Name', 'Birth certificate');

  expect(await saveItem()).toMatchObject({ category: 'certificate', nextDate: null });
});

test('a payment with an unknown date is saved as an estimate', async () => {
  const saveItem = await openBlankEditor();

  await enterText('Name', 'Club');
  await pressControl("I don't know the date");

  expect(await saveItem()).toMatchObject({ nextDate: '2027-03-10', dateEstimated: true });
});

test('a warranty gets its expiry from the purchase date and the length', async () => {
  const saveItem = await openBlankEditor();

  await pressControl('Document');
  await enterText('Name', 'Laptop warranty');
  await pressControl(/^Purchase date/);
  await pressControl(/^Warranty length/);
  await pressControl('2 years');

  expect(await saveItem()).toMatchObject({ startDate: '2027-02-10', nextDate: '2029-02-10' });
});

test('a chosen service does not stay behind when its name is replaced', async () => {
  const saveItem = await openBlankEditor();
  await pressControl('Netflix');

  await enterText('Name', 'Spotify');
  await pressControl("I don't know the date");

  expect(await saveItem()).toMatchObject({ name: 'Spotify', category: 'music', serviceId: null, providerName: null });
});

test('a payment card is not offered the scanner', async () => {
  await openBlankEditor();
  await pressControl('Document');

  await pressControl('Payment card');

  expect(screen.queryByLabelText(/^Scan the document/)).toBeNull();
});

test('Save and add another keeps the type of document', async () => {
  await openBlankEditor();
  await pressControl('Document');
  await pressControl('Passport');
  await pressControl(/^Expiry date/);
  await pressControl('In 5 years');

  await pressControl('Save and add another');

  await screen.findByText('“Passport” saved', {}, TIMEOUT);
  expect(await screen.findByLabelText('Expiry date, Choose', {}, TIMEOUT)).toBeOnTheScreen();
  expect(screen.getByLabelText('Category, Passport')).toBeOnTheScreen();
});

test.each([
  [/^The price changed/, '€78.00 so far'],
  [/^Fix a typing mistake/, '€90.00 so far'],
])('an edited amount with the choice %s leaves %s', async (choice, expected) => {
  await openItemDetail(GYM);

  await pressControl('Edit');
  await enterText('Amount', '45');
  await pressControl(choice);
  await pressControl('Save');

  await screen.findByText('€540.00', {}, TIMEOUT);
  expect(screen.getByText(expected)).toBeOnTheScreen();
});

describe('switching auto-renew on with overdue charges', () => {
  async function saveWithAnswer(answer: RegExp) {
    await openItemDetail({ ...GYM, autoRenew: false });
    await pressControl('Edit');
    await pressControl('Renews automatically');
    await pressControl('Save');
    await pressControl(answer);
    await screen.findByLabelText('Edit', {}, TIMEOUT);
  }

  test('keeps them overdue when they are still to pay', async () => {
    await saveWithAnswer(/^Still to pay/);

    expect(await screen.findAllByLabelText(/202\d, Overdue/, {}, TIMEOUT)).toHaveLength(2);
  });

  test('counts them as paid when they already are', async () => {
    await saveWithAnswer(/^Already paid/);

    expect(await screen.findAllByLabelText(/Charged automatically/, {}, TIMEOUT)).toHaveLength(2);
  });
});
