import { createAppServices, type AppServices } from '@/services/createAppServices';
import type { UserServices } from '@/services/session/createUserServices';

import { createFakePlatform, type FakePlatform } from '../fakes/createFakePlatform';
import { synchronizeInOrder } from './createSyncDevice';
import { getTransport, type ReachableServer, type TestAccount } from './transport';

/** A whole phone without its screens: the app's real services on the fake platform. Close it after the test. */
export interface TestDevice {
  platform: FakePlatform;
  readonly services: AppServices;
  /** Throws while nobody is signed in. */
  readonly userServices: UserServices;
  /** Opens a session with the account's token, and waits for the first sync. */
  signIn(account: TestAccount): Promise<void>;
  /** Quits the app and launches it again. */
  restart(): Promise<void>;
  close(): Promise<void>;
}

interface TestDeviceOptions {
  server: ReachableServer;
  /** Signs in at once. */
  account?: TestAccount;
  /** Runs before the app starts. */
  configurePlatform?: (platform: FakePlatform) => void;
}

async function launchApp(platform: FakePlatform): Promise<AppServices> {
  const services = await createAppServices(platform);
  await services.session.restore();
  return services;
}

export async function createTestDevice({ server, account, configurePlatform }: TestDeviceOptions): Promise<TestDevice> {
  const platform = createFakePlatform(server.apiUrl);
  platform.network.setTransport(getTransport(server));
  configurePlatform?.(platform);
  let services = await launchApp(platform);

  const device: TestDevice = {
    platform,
    get services() {
      return services;
    },
    get userServices() {
      const { status, userServices, error } = services.session.store.getState();
      if (!userServices) throw new Error(`session status must be signedIn, got ${status}`, { cause: error });
      return userServices;
    },
    async signIn({ token }) {
      const { data: user } = await services.api.sdk.getCurrentUser({ auth: token });
      await services.session.startSession({ token, user });
      await device.userServices.sync.synchronize();
    },
    async restart() {
      await device.close();
      services = await launchApp(platform);
    },
    async close() {
      await services.session.suspendSession();
      services.today.stop();
    },
  };
  if (account) await device.signIn(account);
  return device;
}

/** PDFs transfer beside a sync run, so each device waits for its uploads, pulls them back and waits for its downloads. */
export async function synchronizeWithPdfs(...devices: TestDevice[]): Promise<void> {
  for (const { userServices } of devices) {
    await synchronizeInOrder(userServices);
    await userServices.attachments.waitForUploads();
    await synchronizeInOrder(userServices);
    await userServices.attachments.waitForDownloads();
  }
}
