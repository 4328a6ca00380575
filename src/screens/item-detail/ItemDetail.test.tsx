import { act, screen } from '@testing-library/react-native';

import { buildCharge } from '@/domain/chargePatches';

import { openItemDetail } from '../../../dev/testing/openItemDetail';
import { enterText, pressControl, TIMEOUT } from '../../../dev/testing/renderApp';

const GYM = {
  name: 'Gym',
  category: 'gym',
  amountMinor: 3900,
  currency: 'EUR',
  cycle: 'monthly',
  nextDate: '2026-12-20',
};
const MANUAL_GYM = { ...GYM, autoRenew: false };
const PASSPORT = { name: 'Passport', category: 'passport', nextDate: '2027-03-01', documentNumber: 'OLD1' };

async function expectText(text) {
  expect((await screen.findAllByText(text, {}, TIMEOUT)).at(-1)).toBeOnTheScreen();
}

test('an automatic item has no main button', async () => {
  await openItemDetail(GYM);

  expect(screen.queryByLabelText('Mark renewed')).toBeNull();
});

test('sums the past charges of an automatic item', async () => {
  await openItemDetail(GYM);

  await expectText('€78.00 so far');
});

test('Mark renewed records every ticked charge', async () => {
  await openItemDetail(MANUAL_GYM);

  await pressControl('Mark renewed');
  await pressControl('Select all');
  await pressControl('Mark renewed');

  await expectText('Due in 10 days');
});

test('Mark renewed names the date that follows a single charge', async () => {
  await openItemDetail({ ...MANUAL_GYM, nextDate: '2027-02-15' });

  await pressControl('Mark renewed');

  await expectText(/The next one is due on .*Mar.*2027/);
});

describe('overdue charges at two prices', () => {
  const priceChanges = { '2027-01-01': { amountMinor: 4500, currency: 'EUR', cycle: 'monthly', cycleInterval: 1 } };
  const ITEM = { ...MANUAL_GYM, priceChanges };

  test('are each recorded at their own', async () => {
    await openItemDetail(ITEM);

    await pressControl('Mark renewed');
    await pressControl('Select all');
    await pressControl('Mark renewed');

    await expectText('€84.00 so far');
  });

  test('are both recorded at a typed amount that equals the first', async () => {
    await openItemDetail(ITEM);

    await pressControl('Mark renewed');
    await pressControl('Select all');
    await enterText('Amount of each', '39');
    await pressControl('Mark renewed');

    await expectText('€78.00 so far');
  });
});

test('the open charge of a vehicle item without a cycle asks for the new date', async () => {
  await openItemDetail({ ...MANUAL_GYM, kind: 'vehicle', category: 'vehicle_service', cycle: 'one_time' });

  await pressControl(/, Overdue/);

  await expectText('Enter the new date.');
});

test('a skipped one-time payment is not shown as paid', async () => {
  await openItemDetail({ ...GYM, cycle: 'one_time', charges: { [GYM.nextDate]: buildCharge({ state: 'skipped' }) } });

  expect(screen.queryByText('Paid')).toBeNull();
});

test('Undo takes a renewal back', async () => {
  await openItemDetail(MANUAL_GYM);
  await pressControl('Mark renewed');
  await pressControl('Mark renewed');
  await expectText('21 days overdue');

  await pressControl('Undo');

  await expectText('52 days overdue');
});

test('a renewal with an invalid amount names the error and saves nothing', async () => {
  const { getItem } = await openItemDetail(MANUAL_GYM);

  await pressControl('Mark renewed');
  await enterText('Amount paid', 'abc');
  await pressControl('Mark renewed');

  await expectText('Enter an amount such as 12.99.');
  expect((await getItem()).charges).toEqual({});
});

test('Mark paid finishes a one-time payment', async () => {
  await openItemDetail({ ...GYM, cycle: 'one_time' });

  await pressControl('Mark paid');
  await pressControl('Mark paid');

  await expectText('Paid. Nothing more is due.');
});

test('skipping a past charge takes it out of the sum', async () => {
  await openItemDetail(GYM);

  await pressControl(/Charged automatically/);
  await pressControl('Skipped');
  await pressControl('Save');

  await expectText('€39.00 so far');
});

test('a refund lowers the sum', async () => {
  await openItemDetail(GYM);

  await pressControl('Add a charge or refund');
  await pressControl('Refund');
  await enterText('Amount', '8');
  await pressControl('Save');

  await expectText('€70.00 so far');
});

test('a price change shows its trend', async () => {
  await openItemDetail(GYM);

  await pressControl('More actions');
  await pressControl('Add a price change');
  await enterText('Price', '42.90');
  await pressControl('Save');

  await expectText('Up 10% overall');
});

test('a paused item can be resumed', async () => {
  await openItemDetail(GYM);
  await pressControl('Pause');
  await pressControl('Pause');
  await expectText('Paused');

  await pressControl('Resume');

  await expectText('Renews in 10 days');
});

test('a scheduled cancellation can be withdrawn', async () => {
  const { getItem } = await openItemDetail({ ...GYM, cancellationDate: '2027-03-20' });

  await pressControl('Keep it running');

  await expectText('Active again');
  expect((await getItem()).cancellationDate).toBeNull();
});

test('a reactivated item continues on its billing day', async () => {
  await openItemDetail({ ...GYM, cancelled: true, cancellationDate: '2026-12-25' });

  await pressControl('Reactivate');
  await pressControl('Reactivate');

  await expectText('Renews in 10 days');
});

test('a renewed document lists its old number', async () => {
  await openItemDetail(PASSPORT);

  await pressControl('Mark renewed');
  await pressControl(/^New expiry date/);
  await pressControl('In 10 years');
  await enterText('New number', 'NEW2');
  await pressControl('Mark renewed');

  await expectText('Earlier documents');
  await expectText('OLD1');
});

test("a document's cancel sheet speaks of no provider", async () => {
  await openItemDetail(PASSPORT);

  await pressControl('More actions');
  await pressControl('Mark cancelled');

  await expectText(/^For a document that you no longer need/);
});

test('refuses an extra charge of zero', async () => {
  await openItemDetail(GYM);
  await pressControl('Add a charge or refund');
  await enterText('Amount', '0');

  await pressControl('Save');

  await expectText(/^Enter an amount/);
});

test('a renewal does not overwrite one that arrived while its sheet was open', async () => {
  const { userServices, createdItems, getItem } = await openItemDetail(MANUAL_GYM);
  const charges = { '2026-12-20': buildCharge({ amountMinor: 4500, currency: 'EUR' }) };
  await pressControl('Mark renewed');
  await act(() => userServices.items.updateItem(createdItems[0]!.id, { charges }));

  await pressControl('Mark renewed');

  await expectText(/^This item was just changed on another phone/);
  expect((await getItem())?.charges).toEqual(charges);
});
