import { launchImageLibraryAsync } from 'expo-image-picker';

import { moveNativeFiles } from '@/platform/files/nativePaths';

import type { PhotoLibrary } from './types';

export function createPhotoLibraryAdapter(): PhotoLibrary {
  return {
    async pickPhotos({ maxPageCount, createPath }) {
      const { assets } = await launchImageLibraryAsync({
        mediaTypes: 'images',
        allowsMultipleSelection: true,
        orderedSelection: true,
        selectionLimit: maxPageCount,
      });
      return moveNativeFiles(assets?.map(({ uri }) => uri) ?? [], createPath);
    },
  };
}
