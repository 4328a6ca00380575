import { addDays } from '@/domain/dates';
import type { Finding } from '@/domain/statements/reconciliation/types';

import { buildDemoStatement, DEMO_CONTRACT_COUNT } from '../../../dev/demo/statement';
import { createInMemoryServer, type InMemoryServer } from '../../../dev/inMemoryServer/createInMemoryServer';
import { synchronizeInOrder } from '../../../dev/testing/createSyncDevice';
import { createTestDevice, type TestDevice } from '../../../dev/testing/createTestDevice';

const TODAY = '2027-01-11';

let server: InMemoryServer;
let device: TestDevice;

async function readFiles(contents: string[]) {
  const { importer, statements } = device.userServices;
  device.platform.filePicker.queueFile(...contents.map((content) => ({ name: 'Statement.csv', content })));
  return statements.readFiles(await importer.pickFiles(), undefined);
}

async function listPreselectedFindings(today = TODAY): Promise<Finding[]> {
  const { statements } = device.userServices;
  const result = await readFiles([buildDemoStatement(today)]);
  const analysis = await statements.analyzeAccounts(result.type === 'accounts' ? result.accounts : [], []);
  const findings = await statements.listFindings(analysis, { today, separateItemIds: new Set() });
  return findings.filter(({ isPreselected }) => isPreselected);
}

beforeEach(async () => {
  server = createInMemoryServer();
  device = await createTestDevice({ server, account: server.account });
});

afterEach(() => device.close());

test.each([0, 17, 49, 80, 171, 290])("finds the demo statement's contracts %i days from now", async (dayCount) => {
  expect(await listPreselectedFindings(addDays(TODAY, dayCount))).toHaveLength(DEMO_CONTRACT_COUNT);
});

test('changes nothing when the same statement is imported again', async () => {
  const { statements } = device.userServices;
  await statements.applyFindings(await listPreselectedFindings(), []);

  const receipt = await statements.applyFindings(await listPreselectedFindings(), []);

  expect(receipt).toMatchObject({ createdCount: 0, updatedCount: 0 });
});

test('forgets the dismissals of an import that is undone', async () => {
  const receipt = await device.userServices.statements.applyFindings([], await listPreselectedFindings());

  await receipt.undo();

  expect(await listPreselectedFindings()).toHaveLength(DEMO_CONTRACT_COUNT);
});

test('refuses the findings of an item whose currency changed during the review', async () => {
  const { items, statements } = device.userServices;
  await statements.applyFindings(await listPreselectedFindings(), []);
  const findings = await listPreselectedFindings(addDays(TODAY, 31));
  await items.updateItem(findings.find(({ patch }) => patch?.charges).item.id, { currency: 'CHF' });

  await expect(statements.applyFindings(findings, [])).rejects.toMatchObject({ code: 'itemChanged' });
});

test('does not report on a second phone what was dismissed about an item', async () => {
  const listPriceFindings = async () => (await listPreselectedFindings()).filter(({ type }) => type === 'priceChanged');
  const firstDevice = device;
  const { items, statements } = firstDevice.userServices;
  await statements.applyFindings(await listPreselectedFindings(), []);
  const item = (await items.listItems()).find(({ cycle, amountVaries }) => cycle === 'monthly' && !amountVaries);
  await items.updateItem(item.id, {
    amountMinor: 1,
    priceChanges: Object.fromEntries(Object.keys(item.priceChanges).map((date) => [date, null])),
  });
  const findings = await listPriceFindings();
  await statements.applyFindings([], findings);

  device = await createTestDevice({ server, account: server.account });
  await synchronizeInOrder(firstDevice.userServices, device.userServices);
  await firstDevice.close();

  expect([findings.length, (await listPriceFindings()).length]).toEqual([1, 0]);
});

test('keeps no text of a dismissed payee', async () => {
  const { userId, statements } = device.userServices;

  await statements.applyFindings([], await listPreselectedFindings());

  const stored = await device.platform.keyValueStore.getItem(`statements:${userId}`);
  expect(JSON.parse(stored ?? '').dismissalKeys.join('')).toMatch(/^[\da-f]+$/);
});

test('erases the dismissals with the rest of the data', async () => {
  const { statements } = device.userServices;
  await statements.applyFindings([], await listPreselectedFindings());

  await statements.clearData('all');

  expect(await listPreselectedFindings()).toHaveLength(DEMO_CONTRACT_COUNT);
});

test('refuses more than 50,000 transactions across files', async () => {
  const file = `Date,Payee,Amount${'\n2027-01-13,A,-5'.repeat(25_001)}`;

  await expect(readFiles([file, file])).rejects.toMatchObject({ code: 'tooManyTransactions' });
}, 30_000);

test('refuses more than 60 files', async () => {
  await expect(readFiles(Array(61).fill(''))).rejects.toMatchObject({ code: 'tooManyFiles' });
});
