import { act, screen } from '@testing-library/react-native';

import { buildWorkbook } from '@/domain/import/testing/buildWorkbook';

import type { ChosenFile } from '../../../dev/fakes/filePicker';
import { pressControl, renderApp, type RenderedApp, TIMEOUT } from '../../../dev/testing/renderApp';

const GYM = { name: 'Gym', amountMinor: 3900, currency: 'EUR', cycle: 'monthly', nextDate: '2027-03-01' } as const;

async function chooseFile({ platform }: RenderedApp, content: ChosenFile['content']): Promise<void> {
  platform.filePicker.queueFile({ name: 'Bills', content });
  await pressControl('Settings');
  await pressControl(/^Import/);
  await pressControl('Choose files');
}

async function listItemNames({ userServices }: RenderedApp): Promise<string[]> {
  return (await userServices.items.listItems()).map(({ name }) => name).sort();
}

test('imports a file in a Windows code page after one question', async () => {
  const app = await renderApp();
  const text = 'N\xe1zev;\xc8\xe1stka;Perioda;Splatnost\nN\xe1jem \xe8p. 3;900 K\xe8;ro\xe8n\xec;1. 6. 2027';
  await chooseFile(app, Uint8Array.from(Buffer.from(text, 'latin1')));

  await pressControl(/^Název Částka/);
  await pressControl('Continue');
  await pressControl('Import 1 item');

  await screen.findByText('1 item imported', {}, TIMEOUT);
  expect(await app.userServices.items.listItems()).toMatchObject([
    { name: 'Nájem čp. 3', amountMinor: 90000, currency: 'CZK' },
  ]);
});

test("imports a workbook's sheets one after the other", async () => {
  const app = await renderApp();
  const buildSheet = (name: string): string[][] => [
    ['Name', 'Due'],
    [name, '2027-06-01'],
  ];
  await chooseFile(app, buildWorkbook({ Home: buildSheet('Rent'), Papers: buildSheet('Passport') }));

  await pressControl(/^Papers/);
  await pressControl('Import 1 item');
  await pressControl('Import another');
  await pressControl(/^Home/);
  await pressControl('Import 1 item');

  await screen.findByText('1 item imported', {}, TIMEOUT);
  expect(await listItemNames(app)).toEqual(['Passport', 'Rent']);
});

test('shows the holder and the plate in the preview', async () => {
  await chooseFile(await renderApp(), 'Name,Expires,Holder,Plate\nVehicle registration,2028-02-01,Eva,4AB 2291');

  expect(await screen.findByText(/^Eva · 4AB 2291/, {}, TIMEOUT)).toBeTruthy();
});

test('shows the old price of an item that a row updates', async () => {
  await chooseFile(await renderApp([GYM]), 'Name,Price,Cycle,Due\nGym,€42,monthly,2027-03-01');

  expect(await screen.findByText('Was €39.00', {}, TIMEOUT)).toBeTruthy();
});

test('names the file that it refuses', async () => {
  await chooseFile(await renderApp(), 'Name,Due\n');

  expect(await screen.findByText("Couldn't import Bills", {}, TIMEOUT)).toBeTruthy();
});

test('opens a shared file, and deletes it when the flow ends', async () => {
  const app = await renderApp();
  await act(() => app.platform.incomingShare.shareFiles([{ name: 'Bills.csv', content: 'Name,Due\nRent,2027-06-01' }]));

  await pressControl('Import 1 item');
  await pressControl('View items');

  await screen.findByLabelText(/^Rent,/, {}, TIMEOUT);
  expect(app.platform.files.listAllPaths().filter((path) => path.startsWith('cache/'))).toEqual([]);
});
