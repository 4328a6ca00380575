import { act, screen, waitFor } from '@testing-library/react-native';

import { getPrice } from '@/domain/prices';

import { type FakePage, PASSPORT_PAGE } from '../../../dev/fakes/pageImages';
import { buildPdf } from '../../../dev/testing/buildPdf';
import { enterText, pressControl, renderApp, type RenderedApp, TIMEOUT } from '../../../dev/testing/renderApp';

const PLAN = {
  name: 'Vodafone',
  category: 'phone',
  cycle: 'monthly',
  nextDate: '2027-02-16',
  amountMinor: 3999,
  currency: 'EUR',
} as const;
const CARD_PAGE = { lines: ['VISA', '4000 1234 5678 9010', 'VALID THRU 04/29'] };
const BILL_LINES = ['Vodafone', 'Amount due €44.99', 'Due date 16 February 2027'];

async function shareFile({ platform }: RenderedApp, name: string, content: string | Uint8Array): Promise<void> {
  await act(() => platform.incomingShare.shareFiles([{ name, content }]));
}

async function scanNewPaper({ platform }: RenderedApp, pages: FakePage[]): Promise<void> {
  await act(() => platform.quickActions.select('scanDocument'));
  platform.camera.queueCapture(pages);
  await pressControl('Open camera');
}

test('a scanned passport becomes an item with its category and its early reminder', async () => {
  const app = await renderApp();
  await scanNewPaper(app, [PASSPORT_PAGE]);
  await screen.findByLabelText('Category, Passport', {}, TIMEOUT);
  await pressControl('Save PDF');

  await enterText('Name', 'Travel papers');
  await pressControl('Save');

  await waitFor(async () => {
    expect(await app.userServices.items.listItems()).toMatchObject([
      { name: 'Travel papers', category: 'passport', extraReminderDays: [180], nextDate: '2032-02-02' },
    ]);
  }, TIMEOUT);
});

test('an ambiguous date is asked, with neither reading ticked', async () => {
  await scanNewPaper(await renderApp(), [{ lines: ['Expires 03/04/2030'] }]);

  await screen.findByText(/can be read in more than one way/, {}, TIMEOUT);

  expect(screen.getAllByRole('checkbox', { name: /^Expiry date/, checked: false })).toHaveLength(2);
});

test('a shared bill goes to its item and changes the price from its charge on', async () => {
  const app = await renderApp([PLAN]);
  await shareFile(app, 'Bill.pdf', await buildPdf({ lines: BILL_LINES }));

  await pressControl(/^New price from .*€44\.99, Replaces €39\.99$/);
  await pressControl('Save PDF');

  await screen.findByText('PDF attached', {}, TIMEOUT);
  const [item] = await app.userServices.items.listItems();
  expect(['2027-02-15', '2027-02-16'].map((date) => getPrice(item!, date)?.amountMinor)).toEqual([3999, 4499]);
});

test('a shared file waits behind the app lock', async () => {
  const app = await renderApp([PLAN]);
  await act(() => app.services.appLock.store.setState({ isLocked: true }));
  await shareFile(app, 'Bill.pdf', await buildPdf({ lines: BILL_LINES }));
  expect(app.platform.incomingShare.hasFiles()).toBe(true);

  await act(() => app.services.appLock.store.setState({ isLocked: false }));

  expect(await screen.findByRole('radio', { name: /^Vodafone/, checked: true }, TIMEOUT)).toBeOnTheScreen();
});

test('a file that is shared while signed out is announced and kept', async () => {
  const app = await renderApp();
  await act(() => app.services.session.endSession('expired'));
  await screen.findByLabelText('Sign in', {}, TIMEOUT);

  await shareFile(app, 'Bill.pdf', await buildPdf());

  expect([await screen.findByText(/The shared file opens once/), app.platform.incomingShare.hasFiles()]).toEqual([
    expect.anything(),
    true,
  ]);
});

test('a shared spreadsheet opens in the import', async () => {
  await shareFile(
    await renderApp(),
    'bills.csv',
    'Name,Amount,Currency,Cycle,Next date\nWater,31.50,EUR,monthly,2027-03-03',
  );

  expect(await screen.findByText(/Water/, {}, TIMEOUT)).toBeOnTheScreen();
});

test('a shared PDF that is damaged is refused with its cause', async () => {
  await shareFile(await renderApp(), 'Bill.pdf', '%PDF-1.7\nnoise');

  expect(await screen.findByText(/That PDF is damaged/, {}, TIMEOUT)).toBeOnTheScreen();
});

test('the offer to undo a deletion ends with the Scanner', async () => {
  await scanNewPaper(await renderApp(), [{ lines: ['A'] }, { lines: ['B'] }]);
  await pressControl('Delete page 2');
  await screen.findByText('Page 2 deleted');

  await pressControl('Save PDF');

  await screen.findByText(/Attached when you save/, {}, TIMEOUT);
  expect(screen.queryByText('Page 2 deleted')).toBeNull();
});

test('a scan is named by its day and time, so that two of one day differ', async () => {
  await scanNewPaper(await renderApp(), [{ lines: ['A'] }]);

  await pressControl('Save PDF');

  expect(await screen.findByText(/^Scan .*2027, \d+:00/, {}, TIMEOUT)).toBeOnTheScreen();
});

test('removing the scan of a new item deletes its file', async () => {
  const app = await renderApp();
  await scanNewPaper(app, [{ lines: ['A'] }]);
  await pressControl('Save PDF');

  await pressControl(/^Actions for Scan/);
  await pressControl('Remove');
  await screen.findByText('Remove this PDF?');
  await pressControl('Remove');

  await waitFor(() => expect(app.platform.files.listAllPaths()).toEqual([]), TIMEOUT);
});

describe('a payment card', () => {
  async function expectCardWithoutPdf({ userServices, platform }: RenderedApp): Promise<void> {
    await pressControl('Save');
    await screen.findByLabelText('Edit', {}, TIMEOUT);
    expect(await userServices.items.listItems()).toMatchObject([{ category: 'payment_card', nextDate: '2029-04-30' }]);
    await waitFor(() => expect(platform.files.listAllPaths()).toEqual([]), TIMEOUT);
  }

  test('is saved with its expiry and without its picture', async () => {
    const app = await renderApp();
    await scanNewPaper(app, [CARD_PAGE]);

    await pressControl('Continue without a PDF');

    await expectCardWithoutPdf(app);
  });

  test('is not saved as a PDF when Save is pressed before its text is recognized', async () => {
    const app = await renderApp();
    let resolveLines = (_lines: string[]): void => undefined;
    jest
      .spyOn(app.platform.textRecognizer, 'recognizeLines')
      .mockReturnValue(new Promise((resolve) => (resolveLines = resolve)));
    await scanNewPaper(app, [CARD_PAGE]);
    await pressControl('Save PDF');

    await act(() => resolveLines(CARD_PAGE.lines));

    expect(await screen.findByLabelText('Continue without a PDF', {}, TIMEOUT)).toBeOnTheScreen();
    expect(app.platform.printer.getLastHtml()).toBeUndefined();
  });

  test('on a later page holds back the PDF until that page is deleted', async () => {
    await scanNewPaper(await renderApp(), [PASSPORT_PAGE, CARD_PAGE]);
    await screen.findByLabelText('Continue without a PDF', {}, TIMEOUT);

    await pressControl('Delete page 2');

    expect(await screen.findByLabelText('Save PDF', {}, TIMEOUT)).toBeOnTheScreen();
  });

  test('loses its staged scan when the category is chosen in the editor', async () => {
    const app = await renderApp();
    await scanNewPaper(app, [{ lines: ['Valid until 30 April 2029'] }]);
    await screen.findByLabelText(/^Expiry date/, {}, TIMEOUT);
    await pressControl('Save PDF');
    await enterText('Name', 'Bank');

    await pressControl(/^Category/);
    await pressControl('Payment card');

    await expectCardWithoutPdf(app);
  });

  test('keeps its PDF when the user says that it is another kind of card', async () => {
    const app = await renderApp();
    await scanNewPaper(app, [{ lines: ['FitX', '6011 2233 4455 6677', 'VALID THRU 12/27'] }]);

    await pressControl("This isn't a payment card");
    await pressControl('Save PDF');
    await enterText('Name', 'Gym card');
    await pressControl('Save');

    await screen.findByLabelText('Edit', {}, TIMEOUT);
    expect(await app.userServices.attachments.listAllAttachments()).toHaveLength(1);
  });

  test('takes no shared PDF', async () => {
    const app = await renderApp([{ name: 'Visa 9010', category: 'payment_card', nextDate: '2029-04-30' }]);
    await shareFile(app, 'Front.pdf', await buildPdf());
    await pressControl('Choose another item');
    await pressControl(/^Visa 9010/);

    await pressControl('Continue without a PDF');

    await screen.findByLabelText('Edit', {}, TIMEOUT);
    await waitFor(() => expect(app.platform.files.listAllPaths()).toEqual([]), TIMEOUT);
  });
});
