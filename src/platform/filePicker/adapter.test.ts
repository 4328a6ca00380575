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
