import {
  clearSharedPayloads,
  getResolvedSharedPayloadsAsync,
  getSharedPayloads,
  type ResolvedSharePayload,
} from 'expo-sharing';

import { resetEntries } from '@/platform/files/testing/expoFileSystem';

import { createIncomingShareAdapter } from './adapter';

jest.mock('expo-file-system', () => jest.requireActual('@/platform/files/testing/expoFileSystem'));
jest.mock('expo-sharing', () => ({
  clearSharedPayloads: jest.fn(),
  getResolvedSharedPayloadsAsync: jest.fn(),
  getSharedPayloads: jest.fn(),
}));

const CONTENT_URI = 'file:///app/Caches/expo-sharing/1/bank.csv';
const incomingShare = createIncomingShareAdapter();

function sharePayload(payload: Partial<ResolvedSharePayload>): void {
  jest.clearAllMocks();
  jest.mocked(getSharedPayloads).mockReturnValue([payload as ResolvedSharePayload]);
  jest.mocked(getResolvedSharedPayloadsAsync).mockResolvedValue([payload as ResolvedSharePayload]);
}

test('takes a CSV file, which Android reports as text', async () => {
  resetEntries([CONTENT_URI]);
  sharePayload({ shareType: 'text', contentUri: CONTENT_URI, originalName: 'bank.csv' });

  expect(await incomingShare.takeFiles(() => 'cache/shared')).toEqual([
    { path: 'cache/shared', name: 'bank.csv', sizeBytes: 3 },
  ]);
});

test('does not resolve a link, which would request it', async () => {
  sharePayload({ shareType: 'url', value: 'https://example.com/bill' });

  await incomingShare.takeFiles(() => 'cache/shared');

  expect(getResolvedSharedPayloadsAsync).not.toHaveBeenCalled();
});

test('clears a share whose copy is missing, so that it is not offered again', async () => {
  resetEntries([]);
  sharePayload({ shareType: 'file', contentUri: CONTENT_URI });

  await expect(incomingShare.takeFiles(() => 'cache/shared')).rejects.toThrow();

  expect(clearSharedPayloads).toHaveBeenCalledTimes(1);
});
