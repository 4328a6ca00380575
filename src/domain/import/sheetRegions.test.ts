import { readFileContent } from './files/fileContent';
import { listImportTables } from './importTable';

async function describeTables(text: string): Promise<string[]> {
  const tables = listImportTables(await readFileContent(new TextEncoder().encode(text)));
  return tables.map(({ sheetName, table }) => `${sheetName}: ${table.rows.map(({ cells }) => cells[0]).join()}`);
}

test('splits tables that stand side by side', async () => {
  expect(await describeTables('Bills,Cost,,Subscriptions,Cost\nRent,900,,Atlas,9\nGas,60,,,')).toEqual([
    'Bills: Rent,Gas',
    'Subscriptions: Atlas',
  ]);
});

test('splits at a later header that gives the columns another meaning', async () => {
  expect(await describeTables('Bill,Monthly cost\nRent,900\n\nService,Yearly cost\nAtlas,90')).toEqual([
    'Bill: Rent',
    'Service: Atlas',
  ]);
});

test('continues a table under a later header with the same meaning', async () => {
  expect(await describeTables('Bill,Cost\nRent,900\n\nService,Price\nAtlas,9')).toEqual([': Rent,Atlas']);
});

test('takes a row whose values spell headers for an item', async () => {
  expect(await describeTables('Bill,Cycle,Cost\nRent,Monthly,900\nPhone bill,Monthly,\nGas,Monthly,60')).toEqual([
    ': Rent,Phone bill,Gas',
  ]);
});
