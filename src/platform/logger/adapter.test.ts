import { createFakeClock } from '../../../dev/fakes/clock';
import { createFakeKeyValueStore } from '../../../dev/fakes/keyValueStore';
import { createLoggerAdapter, MAX_LOG_ENTRY_COUNT } from './adapter';

function createDependencies() {
  const clock = createFakeClock();
  clock.setTime('2027-01-11T09:00:00Z');
  return { clock, keyValueStore: createFakeKeyValueStore() };
}

test('records the class and code of an error', async () => {
  const logger = createLoggerAdapter(createDependencies());

  logger.logError('sync.run_failed', Object.assign(new TypeError('failed'), { code: 'storage_full' }));

  expect(await logger.readLog()).toContain('error sync.run_failed {"error":"TypeError","code":"storage_full"');
});

test('omits every line of an error message', async () => {
  const logger = createLoggerAdapter(createDependencies());

  logger.logError('import.read_failed', new SyntaxError('Passport\n at Anna'));

  expect(await logger.readLog()).not.toMatch(/Passport|Anna/);
});

test('keeps the entries of the previous process', async () => {
  const dependencies = createDependencies();
  const previousLogger = createLoggerAdapter(dependencies);
  previousLogger.logWarning('first');
  await previousLogger.readLog();
  const logger = createLoggerAdapter(dependencies);

  logger.logWarning('second', { rowCount: 2 });

  expect(await logger.readLog()).toBe(
    '2027-01-11T09:00:00.000Z warning first {}\n2027-01-11T09:00:00.000Z warning second {"rowCount":2}',
  );
});

test('drops the oldest entries beyond the limit', async () => {
  const logger = createLoggerAdapter(createDependencies());

  for (let index = 0; index <= MAX_LOG_ENTRY_COUNT; index += 1) logger.logWarning('event', { index });

  const entries = (await logger.readLog()).split('\n');
  expect([entries.length, entries[0]]).toEqual([MAX_LOG_ENTRY_COUNT, expect.stringContaining('{"index":1}')]);
});

test('keeps an entry in memory while the storage is full', async () => {
  const dependencies = createDependencies();
  dependencies.keyValueStore.setFull(true);
  const logger = createLoggerAdapter(dependencies);

  logger.logWarning('event');

  expect(await logger.readLog()).toContain('warning event');
});
