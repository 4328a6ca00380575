import { Directory, File, Paths } from 'expo-file-system';

import type { FilePath } from './types';

export function getNativeUri(path: FilePath): string {
  const [root, ...segments] = path.split('/');
  return Paths.join(root === 'documents' ? Paths.document : Paths.cache, ...segments);
}

export function getNativeFile(path: FilePath): File {
  return new File(getNativeUri(path));
}

/** Returns the file at `path` after creating its directory. */
export function prepareNativeFile(path: FilePath): File {
  const file = getNativeFile(path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

/** Moves a file that a native module wrote to a location of its own choice. */
export async function moveNativeFile(sourceUri: string, destination: FilePath): Promise<void> {
  await new File(sourceUri).move(prepareNativeFile(destination), { overwrite: true });
}

export async function moveNativeFiles(sourceUris: string[], createPath: () => FilePath): Promise<FilePath[]> {
  const paths: FilePath[] = [];
  for (const sourceUri of sourceUris) {
    const path = createPath();
    await moveNativeFile(sourceUri, path);
    paths.push(path);
  }
  return paths;
}

export async function deleteNativePath(path: FilePath): Promise<void> {
  const uri = getNativeUri(path);
  const { exists, isDirectory } = Paths.info(uri);
  if (exists) (isDirectory ? new Directory(uri) : new File(uri)).delete();
}
