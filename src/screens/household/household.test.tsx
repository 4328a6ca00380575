import { act, screen, waitFor } from '@testing-library/react-native';

import { enterText, pressControl, renderApp, type RenderedApp } from '../../../dev/testing/renderApp';

const BY_CARD = {
  cycle: 'monthly',
  amountMinor: 1000,
  currency: 'EUR',
  nextDate: '2027-03-20',
  paymentMethod: 'Visa 4242',
} as const;
const ITEMS: Parameters<typeof renderApp>[0] = [
  { name: 'Netflix', category: 'streaming', ...BY_CARD },
  { name: 'Power', category: 'utilities', ...BY_CARD },
  { name: 'Old gym', category: 'gym', ...BY_CARD, cancelled: true },
  {
    name: 'Passport',
    category: 'passport',
    holderName: 'Oma Müller',
    documentNumber: 'C01X00T47',
    nextDate: '2031-01-01',
  },
  { name: 'Health card', category: 'health_card', holderName: 'Granny', nextDate: '2031-01-01' },
];

async function openHousehold(rowLabel: RegExp): Promise<RenderedApp> {
  const app = await renderApp(ITEMS);
  await pressControl('Items');
  await pressControl('Household');
  await pressControl(rowLabel);
  return app;
}

async function listNamesWithTasks({ userServices }: RenderedApp): Promise<string[]> {
  const items = await userServices.items.listItems();
  return items.flatMap(({ name, tasks }) => (Object.keys(tasks).length > 0 ? name : [])).sort();
}

async function renameSubject(name: string): Promise<void> {
  await pressControl('Rename or merge');
  await enterText('Holder', name);
}

test("a payment method's page totals its running items", async () => {
  await openHousehold(/^Visa 4242, /);

  expect(await screen.findByText('Pays 2 items · €20.00 a month')).toBeOnTheScreen();
});

test('"New card" adds a task to each running item', async () => {
  const app = await openHousehold(/^Visa 4242, /);

  await pressControl(/^New card, /);

  await screen.findByText('0 of 2 done');
  expect(await listNamesWithTasks(app)).toEqual(['Netflix', 'Power']);
});

test('a tick advances the progress', async () => {
  await openHousehold(/^Visa 4242, /);
  await pressControl(/^New card, /);

  await pressControl('Netflix');

  expect(await screen.findByText('1 of 2 done')).toBeOnTheScreen();
});

test('"We\'re moving" adds a task to those who keep an address', async () => {
  const app = await openHousehold(/^We're moving, /);

  await pressControl('Add a task to 2 items');

  await screen.findByText('Task added to 2 items');
  expect(await listNamesWithTasks(app)).toEqual(['Health card', 'Power']);
});

test('renaming to another spelling of a person merges both under the existing name', async () => {
  const { userServices, createdItems } = await openHousehold(/^Granny, /);

  await renameSubject('OMA MULLER');
  await pressControl('Merge');

  expect(await screen.findByText('2 items')).toBeOnTheScreen();
  expect((await userServices.items.getItem(createdItems[4]!.id))?.holderName).toBe('Oma Müller');
});

test('the page follows the Undo of a rename', async () => {
  await openHousehold(/^Granny, /);
  await renameSubject('Grandma');
  await pressControl('Save');
  await screen.findByRole('heading', { name: 'Grandma' });

  await pressControl('Undo');

  expect(await screen.findByRole('heading', { name: 'Granny' })).toBeOnTheScreen();
});

test('the overview prints only the ticked items', async () => {
  const { platform } = await openHousehold(/^Household overview, /);

  await pressControl(/^Netflix, /);
  await pressControl('Create PDF with 3 items');

  await waitFor(() => expect(platform.share.records[0]?.file?.name).toBe('Household overview.pdf'));
  expect(platform.printer.getLastHtml()).toContain('C01X00T47');
  expect(platform.printer.getLastHtml()).not.toContain('Netflix');
});

test('renaming applies to the items that the person has when it is saved', async () => {
  const { userServices, createdItems } = await openHousehold(/^Granny, /);
  const [passport, healthCard] = createdItems.slice(-2);
  await renameSubject('Nana');
  await act(async () => {
    await userServices.items.updateItem(passport!.id, { holderName: 'Granny' });
    await userServices.items.updateItem(healthCard!.id, { holderName: 'Ben' });
  });
  await screen.findByRole('radio', { name: 'Ben' });

  await pressControl('Save');

  await screen.findByText('1 item changed');
  const items = await userServices.items.listItems();
  expect(items.filter(({ holderName }) => holderName === 'Nana')).toMatchObject([{ name: 'Passport' }]);
});
