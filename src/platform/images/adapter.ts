import type { ImageRef } from 'expo-image-manipulator';

import { deleteNativePath, getNativeUri, moveNativeFile } from '@/platform/files/nativePaths';

import type { Images } from './types';

async function renderImage(source: string | ImageRef, width?: number): Promise<ImageRef> {
  const { ImageManipulator } = await import('expo-image-manipulator');
  const context = ImageManipulator.manipulate(source);
  try {
    if (width !== undefined) context.resize({ width });
    return await context.renderAsync();
  } finally {
    context.release();
  }
}

export function createImagesAdapter(): Images {
  return {
    async resizeJpeg(source, destination, { maxSidePixels, quality }) {
      const { SaveFormat } = await import('expo-image-manipulator');
      // A decoded page takes about 50 MB of native memory, so each is released without waiting for the collector.
      const original = await renderImage(getNativeUri(source));
      let resized: ImageRef | undefined;
      try {
        const scale = Math.min(1, maxSidePixels / Math.max(original.width, original.height));
        resized = await renderImage(original, Math.round(original.width * scale));
        const { uri } = await resized.saveAsync({ format: SaveFormat.JPEG, compress: quality });
        await moveNativeFile(uri, destination);
      } finally {
        resized?.release();
        original.release();
      }
    },
    async deleteTemporaryFiles() {
      await deleteNativePath('cache/ImageManipulator');
      await deleteNativePath('cache/ImagePicker');
    },
  };
}
