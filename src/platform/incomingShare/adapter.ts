import { addEventListener } from 'expo-linking';
import { clearSharedPayloads, getResolvedSharedPayloadsAsync, getSharedPayloads } from 'expo-sharing';

import type { PickedFile } from '@/platform/filePicker/types';
import { getNativeFile, moveNativeFile } from '@/platform/files/nativePaths';

import type { IncomingShare } from './types';

export function createIncomingShareAdapter(): IncomingShare {
  return {
    hasFiles: () => getSharedPayloads().length > 0,
    async takeFiles(createPath) {
      try {
        // Resolving a shared link would request it from its server.
        if (getSharedPayloads().some(({ shareType }) => shareType === 'url')) return [];
        const files: PickedFile[] = [];
        for (const { contentUri, originalName } of await getResolvedSharedPayloadsAsync()) {
          if (!contentUri) continue;
          const path = createPath();
          // Android returns a URI even when its copy failed, in which case this rejects.
          await moveNativeFile(contentUri, path);
          files.push({ path, name: originalName ?? '', sizeBytes: getNativeFile(path).size });
        }
        return files;
      } finally {
        clearSharedPayloads();
      }
    },
    addListener(listener) {
      // Both systems announce a share as the link <scheme>://expo-sharing.
      const subscription = addEventListener('url', listener);
      return () => subscription.remove();
    },
  };
}
