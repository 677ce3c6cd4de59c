import { setTimeout as sleep } from 'node:timers/promises';
import BetterSqlite from 'better-sqlite3';
import {
  CompiledQuery,
  SqliteAdapter,
  SqliteDialect,
  SqliteDriver,
  type DatabaseConnection,
  type Dialect,
  type QueryResult,
  type SqliteDatabase,
  type TransactionSettings,
} from 'kysely';
import { LRUCache } from 'lru-cache';

export const LOCK_WAIT_MS = 15_000;

function withStatementCache(file: BetterSqlite.Database): SqliteDatabase {
  const statements = new LRUCache<string, BetterSqlite.Statement>({
    max: 300,
    maxSize: 500_000,
    sizeCalculation: (_, text) => text.length,
    memoMethod: (text) => file.prepare(text),
  });
  return { prepare: (text) => statements.memo(text), close: () => file.close() };
}

/** SQLite's own wait stops the event loop, and backs off until it misses the gaps that an import leaves. */
async function executeWhenFree<Row>(
  connection: DatabaseConnection,
  query: CompiledQuery,
): Promise<QueryResult<Row>> {
  let deadline: number | undefined;
  for (;;) {
    try {
      return await connection.executeQuery<Row>(query);
    } catch (error) {
      deadline ??= performance.now() + LOCK_WAIT_MS;
      const locked =
        error instanceof BetterSqlite.SqliteError && /^SQLITE_BUSY(_RECOVERY)?$/.test(error.code);
      if (!locked || performance.now() > deadline) throw error;
      await sleep(1);
    }
  }
}

type TemporaryPlace = 'file' | 'memory';

class PatientDriver extends SqliteDriver {
  private temporaryPlace: TemporaryPlace = 'file';

  constructor(private readonly file: BetterSqlite.Database) {
    super({ database: withStatementCache(file) });
    file.pragma('busy_timeout = 0');
  }

  override async acquireConnection(): Promise<DatabaseConnection> {
    const connection = await super.acquireConnection();
    return {
      executeQuery: (query) => executeWhenFree(connection, query),
      streamQuery: (query, chunkSize) => connection.streamQuery(query, chunkSize),
    };
  }

  /** Takes the write lock up front: a transaction that reads first cannot wait for it later. */
  override async beginTransaction(
    connection: DatabaseConnection,
    settings?: TransactionSettings,
  ): Promise<void> {
    const writes = settings?.accessMode !== 'read only';
    if (writes) this.keepTemporaryDataIn('memory');
    await connection.executeQuery(CompiledQuery.raw(writes ? 'begin immediate' : 'begin'));
  }

  override async releaseConnection(): Promise<void> {
    this.keepTemporaryDataIn('file');
    await super.releaseConnection();
  }

  /** A write's undo journal is small enough for memory. The large sorts of some reads are not. */
  private keepTemporaryDataIn(place: TemporaryPlace): void {
    if (place !== this.temporaryPlace) this.file.exec(`pragma temp_store = ${place}`);
    this.temporaryPlace = place;
  }

  /** A commit that fails on a full disk has rolled back already, and a second try would hide the cause. */
  override async rollbackTransaction(connection: DatabaseConnection): Promise<void> {
    if (this.file.inTransaction) await super.rollbackTransaction(connection);
  }
}

/** Lets migrations run in one transaction, which SQLite supports and Kysely does not assume. */
class TransactionalAdapter extends SqliteAdapter {
  override get supportsTransactionalDdl(): boolean {
    return true;
  }
}

/** Kysely's SQLite dialect, for a file that other processes write to as well. */
export function sharedFileDialect(file: BetterSqlite.Database): Dialect {
  return Object.assign(new SqliteDialect({ database: file }), {
    createDriver: () => new PatientDriver(file),
    createAdapter: () => new TransactionalAdapter(),
  });
}
