import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { connectSqlite, IN_MEMORY } from './sqlite';

const IN_MEMORY_STORE = 2;
const sortsInMemory = async (query) =>
  (await sql<{ temp_store: number }>`pragma temp_store`.execute(query)).rows[0].temp_store ===
  IN_MEMORY_STORE;

test("only a write keeps temporary data in memory, so a read's large sort goes to disk", async () => {
  const { query, snapshot, close } = connectSqlite(IN_MEMORY);
  const failing = () => query.transaction().execute(() => Promise.reject(new Error('full')));
  expect(await query.transaction().execute(sortsInMemory)).toBe(true);
  expect(await snapshot(sortsInMemory)).toBe(false);
  await expect(failing()).rejects.toThrow('full');
  expect(await sortsInMemory(query)).toBe(false);
  await close();
});
