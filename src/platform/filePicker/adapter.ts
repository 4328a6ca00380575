import { getDocumentAsync } from 'expo-document-picker';

import { deleteNativePath, getNativeFile, moveNativeFile } from '@/platform/files/nativePaths';

import type { FilePicker } from './types';

export function createFilePickerAdapter(): FilePicker {
  return {
    async pickFile(mimeTypes, destination) {
      const { assets } = await getDocumentAsync({ type: mimeTypes, copyToCacheDirectory: true });
      const asset = assets?.[0];
      if (!asset) return null;
      await moveNativeFile(asset.uri, destination);
      // `asset.size` is missing for some Android document providers.
      return { path: destination, name: asset.name, sizeBytes: getNativeFile(destination).size };
    },
    deleteTemporaryFiles: () => deleteNativePath('cache/DocumentPicker'),
  };
}
