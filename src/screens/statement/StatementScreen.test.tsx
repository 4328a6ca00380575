import { screen, waitFor } from '@testing-library/react-native';

import { buildStatement, listMonthlyPayments } from '@/domain/statements/testing/buildStatement';

import type { ChosenFile } from '../../../dev/fakes/filePicker';
import { pressControl, renderApp, type RenderedApp, TIMEOUT } from '../../../dev/testing/renderApp';

const TODAY = '2027-01-11';
const STATEMENT = buildStatement([
  ...listMonthlyPayments('NETFLIX.COM', '2027-01-03', [10, 10, 12, 12]),
  ...listMonthlyPayments('Linden Homes rent', '2027-01-01', [850, 850, 850], 'SO'),
  ...listMonthlyPayments('DISNEY PLUS', '2026-08-07', [9, 9, 9]),
]);
const NETFLIX = {
  name: 'Netflix',
  amountMinor: 1000,
  currency: 'EUR',
  cycle: 'monthly',
  nextDate: '2026-09-03',
} as const;

async function chooseFiles({ platform }: RenderedApp, ...contents: ChosenFile['content'][]): Promise<void> {
  platform.filePicker.queueFile(...contents.map((content, index) => ({ name: `${index + 1}.csv`, content })));
  await pressControl('Choose statements');
}

async function openStart(): Promise<RenderedApp> {
  const app = await renderApp([], TODAY);
  await pressControl('What do you pay for?');
  await pressControl(/^Find them in a statement/);
  return app;
}

/** Goes through the one import entry, which an account with items offers in Settings. */
async function importStatement({ platform }: RenderedApp): Promise<void> {
  platform.filePicker.queueFile({ name: 'Statement.csv', content: STATEMENT });
  await pressControl('Settings');
  await pressControl(/^Import/);
  await pressControl('Choose files');
}

async function listItemNames({ userServices }: RenderedApp): Promise<string[]> {
  return (await userServices.items.listItems()).map(({ name }) => name).sort();
}

function findText(text: string | RegExp) {
  return screen.findByText(text, {}, TIMEOUT);
}

test('adds the confident payments and leaves the ended one out', async () => {
  const app = await openStart();
  await chooseFiles(app, STATEMENT);
  await findText('€862.00 a month, in 13 transactions');

  await pressControl('Add 2 payments');

  await findText('2 payments added');
  expect(await listItemNames(app)).toEqual(['Linden Homes rent', 'Netflix']);
});

test('removes the new items on Undo', async () => {
  const app = await openStart();
  await chooseFiles(app, STATEMENT);
  await pressControl('Add 2 payments');

  await pressControl('Undo');

  await waitFor(async () => expect(await listItemNames(app)).toEqual([]), TIMEOUT);
});

test('shows the charges behind a payment', async () => {
  await chooseFiles(await openStart(), STATEMENT);

  await pressControl('Netflix, Monthly · 4 charges, €12.00');

  expect(screen.getAllByText('NETFLIX.COM')).toHaveLength(4);
});

test('folds away a payment that was left out of an earlier statement', async () => {
  const app = await openStart();
  await chooseFiles(app, STATEMENT);
  await pressControl('Select Netflix');
  await pressControl('Add 1 payment');
  await findText('1 payment added');

  await importStatement(app);
  await pressControl(/^Not sure · 2/);

  expect(screen.getByText('You left it out before')).toBeOnTheScreen();
});

test('updates a price that changed', async () => {
  const app = await renderApp([NETFLIX], TODAY);
  await importStatement(app);
  await findText('Now €12.00');

  await pressControl('Add 1 and update 1');

  await findText('Added: 1. Updated: 1.');
  const item = await app.userServices.items.getItem(app.createdItems[0]!.id);
  expect(item?.priceChanges['2026-12-03']?.amountMinor).toBe(1200);
});

test('proposes a wrongly matched payment as a new one', async () => {
  await importStatement(await renderApp([NETFLIX], TODAY));
  await pressControl(/^Netflix, You have/);

  await pressControl('This is a different payment');

  expect(await findText('New · 2')).toBeOnTheScreen();
});

test('keeps a cancelled item that is still charged cancelled, unless the user says that it runs', async () => {
  const app = await renderApp([{ ...NETFLIX, cancelled: true, cancellationDate: '2026-11-20' }], TODAY);
  await importStatement(app);
  await findText('Still charged');

  await pressControl('Add 1 and update 1');

  await findText('Added: 1. Updated: 1.');
  expect((await app.userServices.items.getItem(app.createdItems[0]!.id))?.cancelled).toBe(true);
});

test('proposes charges after a cancellation as new when the user says that they are another payment', async () => {
  await importStatement(await renderApp([{ ...NETFLIX, cancelled: true, cancellationDate: '2026-11-20' }], TODAY));
  await pressControl(/^Netflix, .*Still charged/);

  await pressControl('This is a different payment');

  expect(await findText('New · 2')).toBeOnTheScreen();
});

test('puts the refund of charges after a cancellation on the Dashboard', async () => {
  await importStatement(await renderApp([{ ...NETFLIX, cancelled: true, cancellationDate: '2026-11-20' }], TODAY));
  await pressControl(/^Netflix, .*Still charged/);

  await pressControl('Remind me to get it back');
  await pressControl('Add 1 and update 1');

  expect(await findText(/Get back €24.00/)).toBeOnTheScreen();
});

test('asks how a file that is not UTF-8 reads, and then for its currency', async () => {
  const text = 'Datum;Název protiúètu;Èástka\n03.12.2026;Èajovna;-99\n03.01.2027;Èajovna;-99';
  await chooseFiles(
    await openStart(),
    Array.from(text, (letter) => letter.charCodeAt(0)),
  );

  await pressControl(/Čajovna.*Windows/);
  await pressControl('Continue');
  await pressControl('EUR');
  await pressControl('Continue');

  expect(await findText('Čajovna')).toBeOnTheScreen();
});

test('names the file that is no statement', async () => {
  await chooseFiles(await openStart(), STATEMENT, 'Dear customer');

  expect(await findText(/2\.csv/)).toBeOnTheScreen();
});

test('deletes the copy of the file once it is read', async () => {
  const app = await openStart();
  const pickFiles = jest.spyOn(app.platform.filePicker, 'pickFiles');

  await chooseFiles(app, STATEMENT);

  await findText('New · 2');
  const [file] = await pickFiles.mock.results[0]!.value;
  expect(await app.platform.files.exists(file.path)).toBe(false);
});

test('returns to the start when the reading is cancelled', async () => {
  const app = await openStart();
  const { readBytes } = app.platform.files;
  let finishReading = (): void => {};
  app.platform.files.readBytes = (path) => new Promise((resolve) => (finishReading = () => resolve(readBytes(path))));
  await chooseFiles(app, STATEMENT);

  await pressControl('Cancel');
  finishReading();

  expect(await findText('Find what you pay for')).toBeOnTheScreen();
  expect(screen.queryByRole('alert')).toBeNull();
});
