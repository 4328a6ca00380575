import type { Files } from '@/platform/files/types';
import type { SharedFile } from '@/platform/share/types';

import { createFakeShare, type FakeShare } from '../fakes/share';

/** Records each share, and hands a shared file to the browser as a download. */
export function createPreviewShare({ files }: { files: Files }): FakeShare {
  const share = createFakeShare({ files });
  const recordFile = share.shareFile;

  async function shareFile(file: SharedFile): Promise<void> {
    await recordFile(file);
    const link = document.createElement('a');
    link.href = files.getUri(file.path);
    link.download = file.path.slice(file.path.lastIndexOf('/') + 1);
    link.click();
  }

  return Object.assign(share, { shareFile });
}
