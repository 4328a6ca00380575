import { createFakePlatform, type FakePlatform } from '../../dev/fakes/createFakePlatform';
import { getAppServices } from './createAppServices';

let platform: FakePlatform;

beforeEach(() => {
  platform = createFakePlatform();
});

afterEach(async () => (await getAppServices(platform)).today.stop());

test('gives the UI and the background task the same services', async () => {
  const [uiServices, backgroundServices] = await Promise.all([getAppServices(platform), getAppServices(platform)]);

  expect(uiServices).toBe(backgroundServices);
});

test('tries again after a launch that could not read the storage', async () => {
  jest.spyOn(platform.keyValueStore, 'getItem').mockRejectedValueOnce(new Error('disk I/O error'));
  await expect(getAppServices(platform)).rejects.toThrow('disk I/O error');

  await expect(getAppServices(platform)).resolves.toMatchObject({ platform });
});
