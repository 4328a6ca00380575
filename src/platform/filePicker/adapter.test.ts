import { getDocumentAsync } from 'expo-document-picker';

import { resetEntries } from '@/platform/files/testing/expoFileSystem';

import { createFilePickerAdapter } from './adapter';

jest.mock('expo-file-system', () => jest.requireActual('@/platform/files/testing/expoFileSystem'));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

const picker = createFilePickerAdapter();

test('measures a file whose provider reports no size', async () => {
  const uri = 'file:///app/Caches/DocumentPicker/1.pdf';
  resetEntries([uri]);
  jest
    .mocked(getDocumentAsync)
    .mockResolvedValue({ canceled: false, assets: [{ uri, name: 'Policy.pdf', lastModified: 0 }] });

  expect(await picker.pickFile(['application/pdf'], 'cache/picked')).toEqual({
    path: 'cache/picked',
    name: 'Policy.pdf',
    sizeBytes: 3,
  });
});

test('returns null for a cancellation', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await picker.pickFile(['application/pdf'], 'cache/picked')).toBeNull();
});

test('moves each of several files to its own destination', async () => {
  const uris = ['file:///app/Caches/DocumentPicker/1.csv', 'file:///app/Caches/DocumentPicker/2.csv'];
  resetEntries(uris);
  const assets = uris.map((uri, index) => ({ uri, name: `${index}.csv`, lastModified: 0 }));
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets });
  let pathCount = 0;

  const files = await picker.pickFiles(['*/*'], () => `cache/${(pathCount += 1)}`);

  expect(files.map(({ name, path }) => [name, path])).toEqual([
    ['0.csv', 'cache/1'],
    ['1.csv', 'cache/2'],
  ]);
});
