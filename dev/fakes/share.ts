import { strFromU8 } from 'fflate';

import type { Files } from '@/platform/files/types';
import type { Share } from '@/platform/share/types';

export interface ShareRecord {
  text?: string;
  subject?: string;
  /** Read while the sheet was open. `content` is the bytes decoded as UTF-8. */
  file?: { name: string; mimeType: string; bytes: Uint8Array; readonly content: string };
}

export interface FakeShare extends Share {
  /** One entry for each time that the sheet opened. */
  records: ShareRecord[];
  /** The platform whose sheet is imitated. */
  operatingSystem: 'ios' | 'android';
}

export function createFakeShare({ files }: { files: Files }): FakeShare {
  const share: FakeShare = {
    records: [],
    operatingSystem: 'ios',
    get canCombineTextAndFile() {
      return share.operatingSystem === 'ios';
    },
    get readsFileAfterClosing() {
      return share.operatingSystem === 'android';
    },
    async shareText(text, subject) {
      share.records.push({ text, subject });
    },
    async shareFile({ path, mimeType, text }) {
      const bytes = await files.readBytes(path);
      share.records.push({
        text: share.canCombineTextAndFile ? text : undefined,
        file: {
          name: path.slice(path.lastIndexOf('/') + 1),
          mimeType,
          bytes,
          get content() {
            return strFromU8(bytes);
          },
        },
      });
    },
  };
  return share;
}
