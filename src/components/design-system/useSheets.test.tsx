import { act, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { enterText, pressControl, renderApp, TIMEOUT } from '../../../dev/testing/renderApp';

afterEach(() => jest.restoreAllMocks());

async function openCurrencySheet() {
  const app = await renderApp();
  await pressControl('Settings');
  await pressControl(/^Default currency/);
  await screen.findByLabelText('Search currencies');
  return app;
}

function querySearchField() {
  return screen.queryByLabelText('Search currencies', { includeHiddenElements: true });
}

test('a sheet hides its screen from screen readers', async () => {
  await openCurrencySheet();

  expect(screen.queryByLabelText('Sign out')).toBeNull();
});

test('a sheet closes when its screen loses the focus', async () => {
  await openCurrencySheet();

  await act(() =>
    screen.getByLabelText('Calendar', { includeHiddenElements: true }).props.onClick({ nativeEvent: {} }),
  );

  expect(querySearchField()).toBeNull();
});

test('a quick action closes the sheet and does not block the next one', async () => {
  const { platform } = await openCurrencySheet();

  await act(() => platform.quickActions.select('expiringSoon'));
  await pressControl('Settings');
  await pressControl('Sign out');

  expect(await screen.findByText('Sign out?', {}, TIMEOUT)).toBeOnTheScreen();
  expect(querySearchField()).toBeNull();
});

test('a sheet keeps its input behind the app lock', async () => {
  const { platform, services } = await openCurrencySheet();
  await act(() => services.appLock.setEnabled(true));
  await enterText('Search currencies', 'JPY');
  platform.clock.setTime('2027-02-10T12:10:00Z');

  await act(() => platform.appState.setStatus('background'));
  expect(screen.queryByLabelText('Search currencies')).toBeNull();
  await act(() => platform.appState.setStatus('active'));

  expect(await screen.findByLabelText('Search currencies')).toHaveDisplayValue('JPY');
});

test('the back button closes a sheet', async () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await openCurrencySheet();
  const [, handleBackPress] = addListener.mock.calls.at(-1);

  await act(() => handleBackPress());

  expect(querySearchField()).toBeNull();
});

test('a form sheet keeps changed input when the user declines to discard it', async () => {
  await renderApp();
  await pressControl('Calendar');
  await pressControl(/^Trip check/);
  await pressControl('Add traveller');
  await enterText('Name', 'Anna');

  await pressControl('Close');
  await pressControl('Keep editing');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Anna');
});
