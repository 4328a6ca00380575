import { timeoutManager } from '@tanstack/react-query';
import { act, render, screen, userEvent } from '@testing-library/react-native';

import { createFakePlatform } from '../dev/fakes/createFakePlatform';
import { createInMemoryServer } from '../dev/inMemoryServer/createInMemoryServer';
import { getTransport } from '../dev/testing/transport';
import { App } from './App';
import { ItemRowLayout } from './components/items/ItemRowLayout';
import { DEFAULT_ITEM_FIELDS } from './domain/item';
import { getAppServices } from './services/createAppServices';

jest.mock('./components/items/ItemRowLayout', () => ({
  ItemRowLayout: jest.fn(jest.requireActual('./components/items/ItemRowLayout').ItemRowLayout),
}));

// Metro bundles the TypeScript source, whose gesture callbacks Babel turns into worklets; Jest would load the build.
jest.mock('react-native-gesture-handler/ReanimatedSwipeable', () =>
  jest.requireActual('react-native-gesture-handler/src/components/ReanimatedSwipeable'),
);

// The query cache's five-minute timers must not keep Jest running.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delay) => setTimeout(callback, delay).unref(),
  clearTimeout,
  setInterval,
  clearInterval,
});

const TIMEOUT = { timeout: 20_000 };
let services;

afterEach(async () => {
  await services.session.close();
  services.today.stop();
});

/** Renders the whole app with React Native's own components, signed in to an account with these items. */
async function renderApp(itemNames) {
  const server = createInMemoryServer();
  const platform = createFakePlatform(server.apiUrl);
  platform.network.setTransport(getTransport(server));
  services = await getAppServices(platform);
  const { token } = server.account;
  await services.session.begin({ token, user: (await services.api.sdk.getCurrentUser({ auth: token })).data });
  const { items, sync } = services.session.store.getState().userServices;
  const storedItems = await items.createItems(
    itemNames.map((name) => ({
      ...DEFAULT_ITEM_FIELDS,
      kind: 'payment',
      category: 'gym',
      name,
      nextDate: '2099-01-01',
    })),
  );
  await sync.synchronize();
  await render(<App platform={platform} />);
  await screen.findByText('Monthly total', {}, TIMEOUT);
  return { items, sync, storedItems };
}

async function pressControl(role, name) {
  await userEvent.press(await screen.findByRole(role, { name }, TIMEOUT));
}

test.each([
  ['Items', 'Gym'],
  ['Calendar', 'Trip check'],
  ['Settings', 'Sign out'],
])('the %s tab renders', async (tabName, expectedText) => {
  await renderApp(['Gym']);

  await pressControl('tab', tabName);

  expect(await screen.findByText(expectedText, {}, TIMEOUT)).toBeOnTheScreen();
});

test('a saved item opens on its detail screen', async () => {
  await renderApp(['Gym']);
  await pressControl('button', 'Add item');
  await userEvent.paste(await screen.findByLabelText('Name'), 'Rent');
  await pressControl('button', /^Next due date/);
  await pressControl('button', 'In 1 week');

  await pressControl('button', 'Save');

  expect(await screen.findByText('Due in 7 days', {}, TIMEOUT)).toBeOnTheScreen();
});

test('an edit and its sync render only the edited row again', async () => {
  const { items, sync, storedItems } = await renderApp(['Gym', 'Pool', 'Yoga']);
  await pressControl('tab', 'Items');
  await screen.findByText('Yoga', {}, TIMEOUT);
  ItemRowLayout.mockClear();

  await act(() => items.updateItem(storedItems[1].id, { name: 'Pool pass' }));
  await act(() => sync.synchronize());
  await screen.findByText('Pool pass');

  expect(new Set(ItemRowLayout.mock.calls.map(([{ item }]) => item.name))).toEqual(new Set(['Pool pass']));
});
