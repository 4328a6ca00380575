import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';

import { createShareAdapter } from './adapter';

jest.mock('expo-file-system', () => jest.requireActual('@/platform/files/testing/expoFileSystem'));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const FILE = { path: 'cache/Policy.pdf', mimeType: 'application/pdf', uti: 'com.adobe.pdf' } as const;
const FILE_URI = 'file:///app/Caches/Policy.pdf';
const shareContent = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

beforeEach(() => jest.clearAllMocks());

test('shares a file by itself with its type', async () => {
  await createShareAdapter().shareFile(FILE);

  expect(shareAsync).toHaveBeenCalledWith(FILE_URI, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
});

test('sends text and file in one sheet on iOS', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');

  await createShareAdapter().shareFile({ ...FILE, text: 'Summary' });

  expect(shareContent).toHaveBeenCalledWith({ message: 'Summary', url: FILE_URI });
});

test("avoids React Native's sheet for a file on Android, where it would drop the file", async () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  await createShareAdapter().shareFile({ ...FILE, text: 'Summary' });

  expect([shareContent.mock.calls.length, jest.mocked(shareAsync).mock.calls.length]).toEqual([0, 1]);
});
