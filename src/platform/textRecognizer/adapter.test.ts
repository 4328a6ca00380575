import { createTextRecognizerAdapter } from './adapter';

jest.mock('expo-file-system', () => jest.requireActual('@/platform/files/testing/expoFileSystem'));
jest.mock('expo-text-extractor', () => ({ extractTextFromImage: async () => ['Valid until\n03.02.2027', 'Holder'] }));

test("splits Android's blocks into lines", async () => {
  expect(await createTextRecognizerAdapter().recognizeLines('cache/page.jpg')).toEqual([
    'Valid until',
    '03.02.2027',
    'Holder',
  ]);
});
