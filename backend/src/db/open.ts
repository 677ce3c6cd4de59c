import { join } from 'node:path';
import type { Settings } from '../settings';
import type { Database } from './database';
import { migrate } from './migrate';

export function sqliteFile(dataDir: string): string {
  return join(dataDir, 'sales.db');
}

/** Connects to the database that the settings name, and brings it up to date. */
export async function openDatabase(settings: Pick<Settings, 'dataDir' | 'databaseUrl'>): Promise<Database> {
  const database = settings.databaseUrl
    ? (await import('./postgres')).connectPostgres(settings.databaseUrl)
    : (await import('./sqlite')).connectSqlite(sqliteFile(settings.dataDir));
  try {
    await migrate(database);
    return database;
  } catch (error) {
    await database.close();
    throw error;
  }
}
