import { screen, waitFor } from '@testing-library/react-native';

import type { Item, ItemFields } from '@/domain/item';

import { enterText, pressControl, renderApp, type RenderedApp } from '../../../dev/testing/renderApp';

const GYM = {
  name: 'City Gym',
  category: 'gym',
  cycle: 'monthly',
  amountMinor: 3900,
  currency: 'EUR',
  nextDate: '2027-03-20',
} as const;

async function openItem(fields: Partial<ItemFields> = {}): Promise<RenderedApp> {
  const app = await renderApp([{ ...GYM, ...fields }]);
  await pressControl('Items');
  await pressControl(/^(City Gym|Passport), /);
  return app;
}

async function readItem({ userServices, createdItems }: RenderedApp): Promise<Item> {
  return (await userServices.items.getItem(createdItems[0]!.id))!;
}

describe('the provider', () => {
  test('copies the contract number', async () => {
    const { platform } = await openItem({ contractNumber: 'KD-204 118' });

    await pressControl('Copy: Customer or contract number');

    await waitFor(() => expect(platform.clipboard.text).toBe('KD-204 118'));
  });

  test('calls the phone number', async () => {
    const { platform } = await openItem({ providerPhone: '+44 20 7946 0000' });

    await pressControl('Call +44 20 7946 0000');

    await waitFor(() => expect(platform.links.openedUrls).toEqual(['tel:+442079460000']));
  });

  test('says so when no app can call', async () => {
    const { platform } = await openItem({ providerPhone: '123 456' });
    platform.links.unsupportedSchemes = ['tel:'];

    await pressControl('Call 123 456');

    expect(await screen.findByText('No app on this phone can open this.')).toBeOnTheScreen();
  });

  test("offers another app's link only for copying", async () => {
    await openItem({ providerWebsite: 'otherapp://pay' });

    await screen.findByLabelText('Copy: Website');

    expect(screen.queryByLabelText(/^Open the website/)).toBeNull();
  });
});

describe('tasks', () => {
  test('a ticked task records who completed it', async () => {
    const app = await openItem();
    await pressControl('Add a task');
    await enterText('Task', 'Return the key');
    await pressControl('Add');
    await screen.findByRole('checkbox', { name: 'Return the key' });

    await pressControl('Return the key');

    await screen.findByText('Done 10 Feb 2027');
    expect(Object.values((await readItem(app)).tasks)).toMatchObject([{ completedBy: app.userServices.userId }]);
  });
});

describe('the cancellation letter', () => {
  test('as a PDF names sender, recipient and number, and adds the task', async () => {
    const app = await openItem({ providerAddress: 'Lake Road 12', contractNumber: 'KD-204' });
    await pressControl('Write cancellation');
    await enterText('Your postal address', 'Linden Street 4');

    await pressControl('Share as PDF');

    await screen.findByRole('checkbox', { name: 'Wait for confirmation' });
    expect(app.platform.printer.getLastHtml()).toMatch(/Eva<br>Linden Street 4.*City Gym<br>Lake Road 12.*KD-204/);
  });

  test("keeps the sender's address for the next letter", async () => {
    const { services } = await openItem({ providerAddress: 'Lake Road 12' });
    await pressControl('Write cancellation');
    await enterText('Your postal address', 'Linden Street 4');

    await pressControl('Share as PDF');

    await screen.findByText('Task added: wait for confirmation');
    expect(services.settings.store.getState().postalAddress).toBe('Linden Street 4');
  });

  test('is not printed without the addresses', async () => {
    const { platform } = await openItem();
    await pressControl('Write cancellation');

    await pressControl('Share as PDF');

    expect(await screen.findAllByText('The letter needs this.')).toHaveLength(2);
    expect(platform.share.records).toEqual([]);
  });

  test("as an e-mail opens the mail app with the provider's address", async () => {
    const { platform } = await openItem({ providerEmail: 'help@gym.example' });
    await pressControl('Write cancellation');

    await pressControl('Open in your mail app');

    await waitFor(() => expect(platform.links.openedUrls[0]).toMatch(/^mailto:help@gym.example\?subject=Cancellation/));
  });

  test('adds no task when there is no mail app', async () => {
    const app = await openItem({ providerEmail: 'help@gym.example' });
    app.platform.links.unsupportedSchemes = ['mailto:'];
    await pressControl('Write cancellation');

    await pressControl('Open in your mail app');

    await screen.findByText('No app on this phone can open this.');
    expect((await readItem(app)).tasks).toEqual({});
  });
});

test("a wallet card copies the document's number", async () => {
  const { platform } = await openItem({
    name: 'Passport',
    kind: 'document',
    category: 'passport',
    documentNumber: '47120593',
  });

  await pressControl('Copy: Number 47120593');

  await waitFor(() => expect(platform.clipboard.text).toBe('47120593'));
});

test('the editor saves a chosen mark', async () => {
  const app = await openItem();
  await pressControl('Edit');

  await pressControl('Change icon');
  await pressControl('First letter');
  await pressControl('Save');

  await waitFor(async () => expect((await readItem(app)).mark).toBe('monogram'));
});
