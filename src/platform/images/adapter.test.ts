import { ImageManipulator } from 'expo-image-manipulator';

import { resetEntries } from '@/platform/files/testing/expoFileSystem';

import { createImagesAdapter } from './adapter';

jest.mock('expo-file-system', () => jest.requireActual('@/platform/files/testing/expoFileSystem'));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

function setUp(width: number, height: number) {
  const uri = 'file:///app/Caches/ImageManipulator/1.jpg';
  resetEntries([uri]);
  const image = { width, height, release: jest.fn(), saveAsync: jest.fn().mockResolvedValue({ uri }) };
  const context = { resize: jest.fn(), release: jest.fn(), renderAsync: async () => image };
  (ImageManipulator.manipulate as jest.Mock).mockReturnValue(context);
  const resizeImage = () =>
    createImagesAdapter().resizeJpeg('cache/a.jpg', 'cache/b.jpg', { maxSidePixels: 2000, quality: 0.7 });
  return { image, context, resizeImage };
}

test.each([
  { width: 3000, height: 4000, expectedWidth: 1500 },
  { width: 4000, height: 3000, expectedWidth: 2000 },
  { width: 600, height: 800, expectedWidth: 600 },
])('gives a $width × $height image the width $expectedWidth', async ({ width, height, expectedWidth }) => {
  const { context, resizeImage } = setUp(width, height);

  await resizeImage();

  expect(context.resize.mock.calls).toEqual([[{ width: expectedWidth }]]);
});

test('releases both decoded images when saving fails', async () => {
  const { image, resizeImage } = setUp(3000, 4000);
  image.saveAsync.mockRejectedValue(new Error('No space left'));

  await expect(resizeImage()).rejects.toThrow('No space left');

  expect(image.release).toHaveBeenCalledTimes(2);
});
