import type { Browser, BrowserContext, Page } from '@playwright/test';

import type { PreviewPlatform } from '../../dev/preview/createPreviewPlatform';
import type { Account } from '../../dev/server/seeder';
import { delayRepeatedClicks } from './delayRepeatedClicks';

/** A current iPhone and the smallest supported one, with their status bar and home indicator. */
const SCREENS = {
  390: { height: 844, insets: { top: 47, bottom: 34 } },
  320: { height: 568, insets: { top: 20, bottom: 0 } },
};

export type ScreenWidth = keyof typeof SCREENS;
export type ColorScheme = 'light' | 'dark';
type Credentials = Pick<Account, 'email' | 'password'>;

export interface PhoneOptions {
  /** Signs in and waits for the first sync. Without it the phone shows the welcome screen. */
  account?: Credentials;
  /** The device's language tag. Defaults to en-GB. */
  locale?: string;
  colorScheme?: ColorScheme;
  width?: ScreenWidth;
  /** Runs in the page before the app starts, on every launch. It is serialized: pass an arrow function without outer variables. */
  configurePlatform?: (platform: PreviewPlatform) => void;
}

/** One simulated device: a browser context with its own storage and database. */
export interface Phone {
  page: Page;
  context: BrowserContext;
  /** Messages of the exceptions that the app did not catch. */
  uncaughtErrors: string[];
  /** Signs in through the services, skipping the form, and waits for the first sync. */
  signIn(account: Credentials): Promise<void>;
  /** Runs one sync to its end, whatever the outcome. */
  synchronize(): Promise<void>;
  /** Kills and launches the app. Stored data stays; fakes that live in memory start afresh. */
  restart(): Promise<void>;
  setOffline(isOffline: boolean): Promise<void>;
  setLocale(languageTag: string): Promise<void>;
  setColorScheme(colorScheme: ColorScheme): Promise<void>;
  setWidth(width: ScreenWidth): Promise<void>;
}

export async function launchPhone(
  browser: Browser,
  { previewUrl, apiUrl }: { previewUrl: string; apiUrl: string },
  { account, locale = 'en-GB', colorScheme = 'light', width = 390, configurePlatform }: PhoneOptions = {},
): Promise<Phone> {
  const context = await browser.newContext({ locale, colorScheme, reducedMotion: 'reduce' });
  // After an offline restart the page counts as public, and needs this permission to reach the API on loopback.
  await context.grantPermissions(['local-network-access'], { origin: previewUrl });
  await context.addInitScript(`
    window.foredueApiUrl = ${JSON.stringify(apiUrl)};
    window.configureForeduePlatform = ${configurePlatform};
  `);
  await context.addInitScript(delayRepeatedClicks);
  const page = await context.newPage();
  const devTools = await context.newCDPSession(page);
  const uncaughtErrors: string[] = [];
  page.on('pageerror', (error) => uncaughtErrors.push(error.stack ?? error.message));

  let isOffline = false;

  // A page that was loaded offline reports `navigator.onLine` as true and gets no `online` event later.
  function reportConnection(): Promise<void> {
    return page.evaluate((isConnected) => window.foreduePlatform.network.setConnected(isConnected), !isOffline);
  }

  const phone: Phone = {
    page,
    context,
    uncaughtErrors,
    async signIn({ email, password }) {
      await page.evaluate(async (credentials) => void (await (await window.foredueServices).auth.signIn(credentials)), {
        email,
        password,
      });
      await phone.synchronize();
    },
    async synchronize() {
      await page.evaluate(async () => {
        const { userServices } = (await window.foredueServices).session.store.getState();
        if (!userServices) {
          throw new Error('synchronize requires a signed-in phone');
        }
        await userServices.sync.synchronize();
      });
    },
    async restart() {
      await page.goto(previewUrl, { timeout: 120_000 });
      if (!(await page.evaluate(() => 'foredueServices' in window))) {
        throw new Error(`The preview at ${previewUrl} did not start: ${uncaughtErrors.join('\n')}`);
      }
      if (isOffline) {
        await reportConnection();
      }
      await page.evaluate(async () => (await window.foredueServices).session.restore());
    },
    async setOffline(nextIsOffline) {
      isOffline = nextIsOffline;
      if (isOffline) {
        // A phone has the app's code and assets installed, so they must load without a network.
        await context.route(`${previewUrl}/**`, async (route) => route.fulfill({ response: await route.fetch() }));
      }
      await context.setOffline(isOffline);
      await reportConnection();
    },
    setLocale: (languageTag) =>
      page.evaluate((tag) => {
        // The browser chooses fallback fonts by the document's language, as a phone does by its own.
        document.documentElement.lang = tag;
        window.foreduePlatform.locale.setPreferences({ languageTags: [tag] });
      }, languageTag),
    setColorScheme: (scheme) => page.emulateMedia({ colorScheme: scheme }),
    async setWidth(screenWidth) {
      const { height, insets } = SCREENS[screenWidth];
      await page.setViewportSize({ width: screenWidth, height });
      await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
    },
  };

  await phone.setWidth(width);
  await phone.restart();
  if (account) {
    await phone.signIn(account);
  }
  return phone;
}
