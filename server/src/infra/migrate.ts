import { readdir, readFile } from 'node:fs/promises';
import type { Knex } from 'knex';
import type { Database } from './database';
import { ExplainedError } from './explained-error';
import { migrateJobs } from './jobs';
import { serverFile } from './server-file';

const migrationSource: Knex.MigrationSource<string> = {
  getMigrations: async () => (await readdir(serverFile('migrations'))).sort(),
  getMigrationName: (file) => file,
  async getMigration(file) {
    const sql = await readFile(serverFile('migrations', file), 'utf8');
    return {
      up: (db) => db.raw(sql.replaceAll('?', '\\?')),
      down: () => Promise.reject(new ExplainedError('To go back, restore a backup.')),
    };
  },
};

/** Brings the database up to date, and returns the migrations that it ran. */
export async function migrate(db: Database, url: string): Promise<string[]> {
  await migrateJobs(url);
  const [, ran] = (await db.migrate.latest({ migrationSource })) as [number, string[]];
  return ran;
}

export async function requireMigrated(db: Database): Promise<void> {
  const [, pending] = (await db.migrate.list({
    migrationSource,
    // During a rolling upgrade the database is ahead of the instances that are still to be replaced.
    disableMigrationsListValidation: true,
  })) as [unknown[], unknown[]];
  if (pending.length > 0) {
    throw new ExplainedError('The database is not up to date. Run: npm run lab -- migrate');
  }
}
