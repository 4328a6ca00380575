import type { Platform } from '@/platform/types';

const TEMPORARY_DIRECTORY = 'cache/temporary';

/** Returns an unused path, for a file or a directory, that the next launch deletes if its user does not. */
export function createTemporaryPath(platform: Pick<Platform, 'ids'>, extension = ''): `cache/${string}` {
  return `${TEMPORARY_DIRECTORY}/${platform.ids.createId()}${extension}`;
}

/**
 * Deletes the page images, staged PDFs and shared copies of flows that did not finish. Call it only while no such
 * flow can be open: before the first screen, or at the end of a session.
 */
export async function deleteTemporaryFiles(
  platform: Pick<Platform, 'files' | 'camera' | 'images' | 'printer' | 'filePicker'>,
): Promise<void> {
  await Promise.all([
    platform.files.delete(TEMPORARY_DIRECTORY),
    platform.files.deleteTemporaryFiles(),
    platform.camera.deleteTemporaryFiles(),
    platform.images.deleteTemporaryFiles(),
    platform.printer.deleteTemporaryFiles(),
    platform.filePicker.deleteTemporaryFiles(),
  ]);
}
