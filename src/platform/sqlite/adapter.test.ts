import { openDatabaseAsync } from 'expo-sqlite';

import { createSqliteAdapter } from './adapter';

const mockStatement = { executeForRawResultAsync: jest.fn(), finalizeAsync: jest.fn() };

jest.mock('expo-sqlite', () => ({
  openDatabaseAsync: jest.fn(async () => ({ prepareAsync: async () => mockStatement })),
}));

beforeEach(() => jest.clearAllMocks());

test('opens a connection of its own', async () => {
  await createSqliteAdapter().openDatabase('user.db');

  expect(openDatabaseAsync).toHaveBeenCalledWith('user.db', { useNewConnection: true });
});

test('returns rows as column values', async () => {
  mockStatement.executeForRawResultAsync.mockResolvedValue({ getAllAsync: async () => [['Rent', 1000]] });
  const connection = await createSqliteAdapter().openDatabase('user.db');

  expect(await connection.query('SELECT ?, ?', ['Rent', 1000])).toEqual([['Rent', 1000]]);
});

test('finalizes a statement that failed', async () => {
  mockStatement.executeForRawResultAsync.mockRejectedValue(new Error('database or disk is full'));
  const connection = await createSqliteAdapter().openDatabase('user.db');

  await expect(connection.query('INSERT INTO notes VALUES (?)', ['text'])).rejects.toThrow('disk is full');
  expect(mockStatement.finalizeAsync).toHaveBeenCalledTimes(1);
});
