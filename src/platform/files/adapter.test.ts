import { createFilesAdapter } from './adapter';
import { File, listFileUris, Paths, resetEntries, uploadFile } from './testing/expoFileSystem';

jest.mock('expo-file-system', () => jest.requireActual('./testing/expoFileSystem'));

const files = createFilesAdapter();
const REQUEST = {
  url: 'https://api.test/a',
  headers: {},
  path: 'cache/a.pdf',
  signal: new AbortController().signal,
} as const;

beforeEach(() => resetEntries(['file:///app/Caches/a.pdf']));

test('moves a file into a directory that does not exist yet', async () => {
  await files.move('cache/a.pdf', 'documents/attachments/user/a.pdf');

  expect(listFileUris()).toEqual(['file:///app/Documents/attachments/user/a.pdf']);
});

test('replaces the destination of a move', async () => {
  await files.write('cache/b.pdf', Uint8Array.of(9));

  await files.move('cache/a.pdf', 'cache/b.pdf');

  expect(await files.getSize('cache/b.pdf')).toBe(3);
});

test('reads appended bytes from an offset', async () => {
  await files.append('cache/a.pdf', Uint8Array.of(4, 5));

  expect([...(await files.readChunk('cache/a.pdf', 2, 100))]).toEqual([3, 4, 5]);
});

test('reads no bytes at the end of a file', async () => {
  expect(await files.readChunk('cache/a.pdf', 3, 100)).toHaveLength(0);
});

test('deletes a missing path without an error', async () => {
  await expect(files.delete('cache/missing')).resolves.toBeUndefined();
});

test('lists nothing for a missing directory', async () => {
  expect(await files.list('documents/missing')).toEqual([]);
});

test('uploads as a multipart PUT in a foreground session', async () => {
  await files.upload({ ...REQUEST, mimeType: 'application/pdf' });

  expect(uploadFile).toHaveBeenCalledWith(
    'https://api.test/a',
    expect.objectContaining({ httpMethod: 'PUT', uploadType: 1, fieldName: 'file', sessionType: 'foreground' }),
  );
});

test.each([
  'Unable to download a file: response has status 404',
  'Unable to download a file: response has status: 404',
])('takes the status of a download from "%s"', async (message) => {
  File.downloadFileAsync.mockRejectedValueOnce(new Error(message));

  expect(await files.download(REQUEST)).toEqual({ status: 404, body: '' });
});

test('rejects a download that got no response', async () => {
  File.downloadFileAsync.mockRejectedValueOnce(new Error('The network connection was lost'));

  await expect(files.download(REQUEST)).rejects.toThrow('connection was lost');
});

test('reports full storage when Android names ENOSPC', async () => {
  File.downloadFileAsync.mockRejectedValueOnce(new Error('write failed: ENOSPC (No space left on device)'));

  await expect(files.download(REQUEST)).rejects.toMatchObject({ code: 'storage_full' });
});

test('reports full storage when a download fails with less free space than a PDF may need', async () => {
  Paths.availableDiskSpace = 1_000_000;
  File.downloadFileAsync.mockRejectedValueOnce(new Error('Unable to download a file: Schreiben nicht möglich'));

  await expect(files.download(REQUEST)).rejects.toMatchObject({ code: 'storage_full' });
});

test('deletes the copy of a PDF that an interrupted iOS upload left', async () => {
  resetEntries(['file:///app/Caches/uploads/1_a.pdf']);

  await files.deleteTemporaryFiles();

  expect(listFileUris()).toEqual([]);
});
