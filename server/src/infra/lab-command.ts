import { connectDatabase, type Database } from './database';
import { requireMigrated } from './migrate';
import { databaseSettings, readSettings } from './settings';

/** Runs one of the lab's commands on the database that DATABASE_URL names. */
export async function withDatabase(
  command: (db: Database, url: string) => Promise<void>,
  { migrated = true } = {},
): Promise<void> {
  const { DATABASE_URL } = readSettings(databaseSettings, process.env);
  const db = await connectDatabase(DATABASE_URL);
  try {
    if (migrated) await requireMigrated(db);
    await command(db, DATABASE_URL);
  } finally {
    await db.destroy();
  }
}
