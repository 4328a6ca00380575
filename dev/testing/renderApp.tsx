import { timeoutManager } from '@tanstack/react-query';
import { fireEvent, render, screen, userEvent } from '@testing-library/react-native';

import { App } from '@/App';
import type { Item, ItemFields } from '@/domain/item';
import { buildItemFields } from '@/domain/itemDefaults';
import { type AppServices, getAppServices } from '@/services/createAppServices';
import type { UserServices } from '@/services/session/createUserServices';

import { createFakePlatform, type FakePlatform } from '../fakes/createFakePlatform';
import { createInMemoryServer, type InMemoryServer } from '../inMemoryServer/createInMemoryServer';
import { getTransport } from './transport';

// Metro bundles the TypeScript source, whose gesture callbacks Babel turns into worklets; Jest would load the build.
jest.mock('react-native-gesture-handler/ReanimatedSwipeable', () =>
  jest.requireActual('react-native-gesture-handler/src/components/ReanimatedSwipeable'),
);

// The query cache's five-minute timers must not keep Jest running.
timeoutManager.setTimeoutProvider<NodeJS.Timeout>({
  setTimeout: (callback, delay) => setTimeout(callback, delay).unref(),
  clearTimeout,
  setInterval,
  clearInterval,
});

export const TIMEOUT = { timeout: 20_000 };

export interface RenderedApp {
  server: InMemoryServer;
  platform: FakePlatform;
  services: AppServices;
  userServices: UserServices;
  createdItems: Item[];
}

const runningServices: AppServices[] = [];

afterEach(async () => {
  for (const services of runningServices.splice(0)) {
    await services.session.suspendSession();
    services.today.stop();
  }
});

/** Renders the whole app with React Native's own components, at noon on `today`, with or without an account. */
export async function renderApp(
  itemFields: (Partial<ItemFields> & Parameters<typeof buildItemFields>[0])[] = [],
  today = '2027-02-10',
  { hasAccount = true } = {},
): Promise<RenderedApp> {
  const server = createInMemoryServer();
  const platform = createFakePlatform(server.apiUrl);
  platform.clock.setTime(`${today}T12:00:00Z`);
  platform.network.setTransport(getTransport(server));
  const services = await getAppServices(platform);
  runningServices.push(services);
  const { token } = server.account;
  if (hasAccount) {
    await services.session.startSession({ token, user: (await services.api.sdk.getCurrentUser({ auth: token })).data });
  } else {
    await services.session.startLocalSession();
    // A second launch opens the Dashboard, where the first opens "What do you pay for?".
    await services.session.suspendSession();
    await services.session.restore();
  }
  const { userServices } = services.session.store.getState();
  if (!userServices) throw new Error('session.store has no userServices after sign-in');
  // The permission prompt would cover the screen under test.
  await userServices.reminders.dismissPrompt();
  const createdItems: Item[] = [];
  for (const fields of itemFields) createdItems.push(await userServices.items.createItem(buildItemFields(fields)));
  await userServices.sync.synchronize();
  await render(<App platform={platform} />);
  await screen.findAllByLabelText('Add item', {}, TIMEOUT);
  return { server, platform, services, userServices, createdItems };
}

/** Presses the last control with this label, which is that of the topmost screen. */
export async function pressControl(label: string | RegExp): Promise<void> {
  const controls = await screen.findAllByLabelText(label, {}, TIMEOUT);
  await fireEvent.press(controls.at(-1)!);
}

export async function enterText(label: string | RegExp, text: string): Promise<void> {
  await userEvent.paste(await screen.findByLabelText(label, {}, TIMEOUT), text);
}
