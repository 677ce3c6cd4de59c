import { chmodSync, existsSync, mkdirSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import BetterSqlite from 'better-sqlite3';
import {
  CompiledQuery,
  Kysely,
  sql,
  SqliteAdapter,
  SqliteDialect,
  SqliteDriver,
  type DatabaseConnection,
  type SqliteDatabase,
  type TransactionSettings,
} from 'kysely';
import { LRUCache } from 'lru-cache';
import type { ChangeListener, Database } from './database';
import type { Tables } from './tables';

export const IN_MEMORY = ':memory:';
const POLL_MS = 200;
/** The journal grows during a long read, such as a backup, and shrinks to this afterwards. */
const KEPT_JOURNAL_BYTES = 64 * 1024 * 1024;

/** Takes the write lock up front: a transaction that reads first cannot wait for it later. */
class ImmediateDriver extends SqliteDriver {
  override async beginTransaction(
    connection: DatabaseConnection,
    settings?: TransactionSettings,
  ): Promise<void> {
    const statement = settings?.accessMode === 'read only' ? 'begin' : 'begin immediate';
    await connection.executeQuery(CompiledQuery.raw(statement));
  }
}

/** Lets migrations run in one transaction, which SQLite supports and Kysely does not assume. */
class TransactionalAdapter extends SqliteAdapter {
  override get supportsTransactionalDdl(): boolean {
    return true;
  }
}

function withStatementCache(connection: BetterSqlite.Database): SqliteDatabase {
  const statements = new LRUCache<string, BetterSqlite.Statement>({
    max: 300,
    maxSize: 500_000,
    sizeCalculation: (_, text) => text.length,
    memoMethod: (text) => connection.prepare(text),
  });
  return { prepare: (text) => statements.memo(text), close: () => connection.close() };
}

/** SQLite gives its journal files the mode of the database file. */
function makePrivate(file: string): void {
  mkdirSync(dirname(file), { recursive: true, mode: 0o700 });
  // Never opened here once it exists: closing any descriptor drops all of this process's locks on it.
  if (existsSync(file)) chmodSync(file, 0o600);
  else writeFileSync(file, '', { flag: 'a', mode: 0o600 });
}

export function connectSqlite(file: string): Database {
  if (file !== IN_MEMORY) makePrivate(file);
  const connection = new BetterSqlite(file, { timeout: 15_000 });
  connection.pragma('journal_mode = WAL');
  connection.pragma('synchronous = FULL');
  connection.pragma('foreign_keys = ON');
  connection.pragma(`journal_size_limit = ${KEPT_JOURNAL_BYTES}`);

  const config = { database: withStatementCache(connection) };
  const dialect = Object.assign(new SqliteDialect(config), {
    createDriver: () => new ImmediateDriver(config),
    createAdapter: () => new TransactionalAdapter(),
  });
  const query = new Kysely<Tables>({ dialect });
  const listeners: ChangeListener[] = [];
  const polls: NodeJS.Timeout[] = [];

  return {
    engine: 'sqlite',
    query,
    jsonRows: (items) => sql`json_each(${JSON.stringify(items)})`,
    snapshot: (read) => query.transaction().setAccessMode('read only').execute(read),

    // A listener's queries wait for the one connection, so they run after the commit.
    announce: async (_, companyId) => listeners.forEach((listener) => listener(companyId)),

    async watch(listener) {
      const otherWriters = connection.prepare('pragma data_version').pluck();
      let seen = otherWriters.get();
      listeners.push(listener);
      polls.push(
        setInterval(() => {
          const latest = otherWriters.get();
          if (latest !== seen) listener(null);
          seen = latest;
        }, POLL_MS).unref(),
      );
    },

    async close() {
      polls.forEach(clearInterval);
      await query.destroy();
    },
  };
}
