import type { Platform } from '@/platform/types';
import type { AttachmentService } from '@/services/attachments/types';
import { createTemporaryPath } from '@/services/files/temporaryFiles';

import { buildPdf } from './buildPdf';

interface Device {
  platform: Pick<Platform, 'files' | 'ids'>;
  userServices: { attachments: AttachmentService };
}

/** Adds a PDF of two pages to the item. */
export async function attachPdf({ platform, userServices }: Device, itemId: string, name = 'Scan'): Promise<void> {
  const content = await buildPdf({ pageCount: 2 });
  const path = createTemporaryPath(platform);
  await platform.files.write(path, content);
  await userServices.attachments.addAttachment(itemId, { path, name, pageCount: 2, sizeBytes: content.length });
}
