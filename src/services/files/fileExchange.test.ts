import { createFakePlatform } from '../../../dev/fakes/createFakePlatform';
import { createFileExchange, type ShareFileRequest } from './fileExchange';
import { deleteTemporaryFiles } from './temporaryFiles';

function setUp() {
  const platform = createFakePlatform();
  const appLock = { runWithoutLocking: jest.fn((action) => action()) };
  const request: ShareFileRequest = {
    name: 'Rent 1/2027',
    extension: 'csv',
    writeFile: (path) => platform.files.write(path, 'name'),
  };
  return { platform, appLock, request, exchange: createFileExchange({ platform, appLock }) };
}

test('shares a file under a readable name', async () => {
  const { platform, exchange, request } = setUp();

  await exchange.shareFile(request);

  expect(platform.share.records).toMatchObject([
    { file: { name: 'Rent 1 2027.csv', mimeType: 'text/csv', content: 'name' } },
  ]);
});

test('deletes the copy when the iOS sheet closes', async () => {
  const { platform, exchange, request } = setUp();

  await exchange.shareFile(request);

  expect(platform.files.listAllPaths()).toEqual([]);
});

test('keeps the copy for an Android receiver until the next launch', async () => {
  const { platform, exchange, request } = setUp();
  platform.share.operatingSystem = 'android';

  await exchange.shareFile(request);
  expect(platform.files.listAllPaths()).toHaveLength(1);

  await deleteTemporaryFiles(platform);
  expect(platform.files.listAllPaths()).toEqual([]);
});

test('deletes a partial copy when writing fails', async () => {
  const { platform, exchange, request } = setUp();
  const writeFile: ShareFileRequest['writeFile'] = async (path) => {
    await request.writeFile(path);
    throw new Error('No space left');
  };

  await expect(exchange.shareFile({ ...request, writeFile })).rejects.toThrow('No space left');

  expect(platform.files.listAllPaths()).toEqual([]);
});

test('opens every system sheet without triggering the app lock', async () => {
  const { appLock, exchange, request } = setUp();

  await exchange.shareFile(request);
  await exchange.shareText('Rent');
  await exchange.pickFile(['text/csv']);

  expect(appLock.runWithoutLocking).toHaveBeenCalledTimes(3);
});
