import type { Files } from '@/platform/files/types';

import { createFakeImages, type FakeImages } from '../fakes/images';
import { readPageText } from '../fakes/pageImages';

/** Converts a real photo as a phone does: upright, as JPEG and without metadata. An invented page keeps its text. */
export function createPreviewImages({ files }: { files: Files }): FakeImages {
  return createFakeImages({ files }, async (bytes, { maxSidePixels, quality }) => {
    if (readPageText(bytes).length > 0) return bytes;
    const bitmap = await createImageBitmap(new Blob([bytes.slice()]));
    const scale = Math.min(1, maxSidePixels / Math.max(bitmap.width, bitmap.height));
    const canvas = new OffscreenCanvas(bitmap.width * scale, bitmap.height * scale);
    canvas.getContext('2d')!.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
    return new Uint8Array(await (await canvas.convertToBlob({ type: 'image/jpeg', quality })).arrayBuffer());
  });
}
