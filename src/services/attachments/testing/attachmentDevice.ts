import type { FilePath } from '@/platform/files/types';

import { createFakePlatform, type FakePlatform } from '../../../../dev/fakes/createFakePlatform';
import { attachPdf } from '../../../../dev/testing/attachPdf';
import { createSyncDevice, synchronizeInOrder, type SyncDevice } from '../../../../dev/testing/createSyncDevice';
import { getTransport, type ReachableServer, type TestAccount } from '../../../../dev/testing/transport';
import { createAttachmentService } from '../createAttachmentService';
import type { Attachment, AttachmentService } from '../types';

/** A phone with attachments, which syncs only when the test says so. */
export interface AttachmentDevice extends Pick<SyncDevice, 'items' | 'sync'> {
  platform: FakePlatform;
  attachments: AttachmentService;
  /** Adds a PDF to the item and returns it as listed. */
  attachPdf(itemId: string, name?: string): Promise<Attachment>;
  /** Runs one sync, and waits for the uploads that it starts. */
  synchronizeOnce(): Promise<void>;
  /** Syncs until what this phone sent has come back, and waits for its downloads. */
  synchronize(): Promise<void>;
  /** Returns `name: status` for each PDF of the item. */
  listStatuses(itemId: string): Promise<string[]>;
  listFiles(): FilePath[];
  restart(): Promise<AttachmentDevice>;
}

async function addAttachmentService(device: SyncDevice, platform: FakePlatform): Promise<AttachmentDevice> {
  const attachments = createAttachmentService({ ...device, platform });
  await attachments.start();

  async function synchronizeOnce(): Promise<void> {
    await synchronizeInOrder(device);
    await attachments.waitForUploads();
  }

  return {
    platform,
    attachments,
    items: device.items,
    sync: device.sync,
    async attachPdf(itemId, name) {
      await attachPdf({ platform, userServices: { attachments } }, itemId, name);
      return (await attachments.listAttachments(itemId)).at(-1)!;
    },
    synchronizeOnce,
    async synchronize() {
      // A rename waits for the pull that lists its PDF, and is then pulled itself.
      for (let runIndex = 0; runIndex < 3; runIndex += 1) await synchronizeOnce();
      await attachments.waitForDownloads();
    },
    listStatuses: async (itemId) =>
      (await attachments.listAttachments(itemId)).map(({ name, status }) => `${name}: ${status}`),
    listFiles: platform.files.listAllPaths,
    async restart() {
      await attachments.stop();
      return addAttachmentService(await device.restart(), platform);
    },
  };
}

/** Returns a phone that has completed its first sync. */
export async function createAttachmentDevice(server: ReachableServer, account: TestAccount): Promise<AttachmentDevice> {
  const platform = createFakePlatform(server.apiUrl);
  platform.network.setTransport(getTransport(server));
  const device = await addAttachmentService(await createSyncDevice(server, account, platform), platform);
  await device.synchronize();
  return device;
}
