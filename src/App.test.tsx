import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { enterText, pressControl, renderApp as renderAppWithItems, TIMEOUT } from '../dev/testing/renderApp';

const GYM = {
  kind: 'payment',
  category: 'gym',
  name: 'Gym',
  amountMinor: 3900,
  currency: 'EUR',
  cycle: 'monthly',
  autoRenew: false,
  nextDate: '2027-02-20',
};

async function renderApp(itemOverrides = {}) {
  const app = await renderAppWithItems([{ ...GYM, ...itemOverrides }]);
  return { ...app, items: app.userServices.items, item: app.createdItems[0] };
}

async function openEditor() {
  await pressControl(/^Gym, Due /);
  await pressControl('Edit');
}

async function fillNewItem() {
  await pressControl('Add item');
  await enterText('Name', 'Rent');
  await pressControl(/^Next due date/);
  await pressControl('In 1 week');
}

function fillDisk(platform) {
  platform.sqlite.setStatementListener((statement) => {
    if (/^insert/i.test(statement)) throw new Error('database or disk is full');
  });
}

test.each([
  ['Items', 'February'],
  ['Calendar', 'February'],
  ['Settings', 'Sign out'],
])('the %s tab renders', async (tabName, expectedText) => {
  await renderApp();

  await pressControl(tabName);

  expect(await screen.findByText(expectedText, {}, TIMEOUT)).toBeOnTheScreen();
});

test('the chosen theme reaches the system dialogs', async () => {
  const { platform, services } = await renderApp();

  await act(() => services.settings.update({ theme: 'dark' }));

  expect(platform.appearance.getColorScheme()).toBe('dark');
});

test('the days left count down at midnight', async () => {
  const { platform } = await renderApp();

  platform.clock.setTime('2027-02-11T00:00:01Z');
  await act(() => platform.appState.setStatus('active'));

  expect(await screen.findByText('9 days left')).toBeOnTheScreen();
});

describe('the editor', () => {
  test('opens a saved item on its detail screen', async () => {
    await renderApp();
    await fillNewItem();

    await pressControl('Save');

    expect(await screen.findByText('Renews in 7 days', {}, TIMEOUT)).toBeOnTheScreen();
  });

  test('creates one item after a double tap on Save', async () => {
    const { items } = await renderApp();
    await fillNewItem();
    const saveButton = screen.getByLabelText('Save');

    await act(() => {
      saveButton.props.onClick({ nativeEvent: {} });
      saveButton.props.onClick({ nativeEvent: {} });
    });
    await screen.findAllByText('Renews in 7 days', {}, TIMEOUT);

    expect((await items.listItems()).map(({ name }) => name)).toEqual(['Gym', 'Rent']);
  });

  test('says that the disk is full beside the unsaved form', async () => {
    const { platform } = await renderApp();
    await fillNewItem();
    fillDisk(platform);

    await pressControl('Save');

    expect(await screen.findByText(/out of storage/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Rent');
  });

  test('keeps the category through a change of kind and back', async () => {
    await renderApp();
    await openEditor();

    await pressControl('Document');
    await pressControl('Payment');

    expect(screen.getByLabelText('Category, Gym')).toBeOnTheScreen();
  });

  test('keeps a renewal that arrives while it is open', async () => {
    const { items, item } = await renderApp();
    await openEditor();
    await pressControl('Renews automatically');
    await act(() => items.updateItem(item.id, { nextDate: '2027-03-20' }));
    await screen.findByText('Due in 38 days', { includeHiddenElements: true });

    await pressControl('Save');

    expect(await screen.findByText('Renews in 38 days')).toBeOnTheScreen();
  });

  test('clears the error of an amount once its currency fits', async () => {
    await renderApp();
    await openEditor();
    await pressControl(/^Currency/);
    await enterText('Search currencies', 'JPY');
    await pressControl(/^JPY/);
    await enterText('Amount', '9.99');
    await pressControl('Save');
    await screen.findByText(/^Enter an amount/);

    await pressControl(/^Currency/);
    await pressControl(/^EUR/);

    expect(screen.queryByText(/^Enter an amount/)).toBeNull();
  });

  test('announces a field error to a screen reader', async () => {
    await renderApp();
    await openEditor();
    await enterText('Name', ' ');

    await pressControl('Save');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Enter a name.');
  });
});

describe('the detail screen', () => {
  test('keeps the new price of a renewal that could not be saved', async () => {
    const { platform } = await renderApp();
    await pressControl(/^Gym, Due /);
    await pressControl('Mark renewed');
    await enterText('Amount paid', '42');
    fillDisk(platform);

    await pressControl('Mark renewed');

    expect(await screen.findByText(/out of storage/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Amount paid')).toHaveDisplayValue('42');
  });

  test('names no next date after the renewal of a last payment', async () => {
    await renderApp({ lastPaymentDate: '2027-02-20' });
    await pressControl(/^Gym, Due /);
    await pressControl('Mark renewed');

    await pressControl('Mark renewed');

    await screen.findByLabelText('Undo');
    expect(screen.queryByText(/Next date|Next due date/)).toBeNull();
  });
});
