import { type DocumentPickerAsset, getDocumentAsync } from 'expo-document-picker';

import { deleteNativePath, getNativeFile, moveNativeFile } from '@/platform/files/nativePaths';
import type { FilePath } from '@/platform/files/types';

import type { FilePicker, PickedFile } from './types';

async function moveAsset(asset: DocumentPickerAsset, destination: FilePath): Promise<PickedFile> {
  await moveNativeFile(asset.uri, destination);
  // `asset.size` is missing for some Android document providers.
  return { path: destination, name: asset.name, sizeBytes: getNativeFile(destination).size };
}

export function createFilePickerAdapter(): FilePicker {
  return {
    async pickFile(mimeTypes, destination) {
      const { assets } = await getDocumentAsync({ type: mimeTypes, copyToCacheDirectory: true });
      return assets?.[0] ? moveAsset(assets[0], destination) : null;
    },
    async pickFiles(mimeTypes, createDestination) {
      const { assets } = await getDocumentAsync({ type: mimeTypes, copyToCacheDirectory: true, multiple: true });
      return Promise.all((assets ?? []).map((asset) => moveAsset(asset, createDestination())));
    },
    deleteTemporaryFiles: () => deleteNativePath('cache/DocumentPicker'),
  };
}
