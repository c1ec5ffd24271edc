import { existsSync } from 'node:fs';
import { connectDatabase, type Database } from '@lab/server/infra/database';
import { ExplainedError } from '@lab/server/infra/explained-error';

const SOCKET_FOLDERS = ['/var/run/postgresql', '/tmp'];

/** A local socket lets the system's user in with no password, where TCP often would not. */
function localServer(): string {
  if (process.env.PGHOST ?? process.env.PGPASSWORD) return 'postgres:///medical_lab';
  const folder = SOCKET_FOLDERS.find((each) => existsSync(`${each}/.s.PGSQL.5432`));
  return folder
    ? `postgres:///medical_lab?host=${folder}`
    : 'postgres://localhost:5432/medical_lab';
}

export const databaseUrl = process.env.DATABASE_URL || localServer();

/** The address of another database on the same server. */
export function siblingUrl(name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = name;
  return url.href;
}

/** For creating and dropping databases. */
export async function onServer<Result>(work: (db: Database) => Promise<Result>): Promise<Result> {
  const db = await connectDatabase(siblingUrl('postgres'), 1);
  try {
    return await work(db);
  } catch (error) {
    if (postgresCode(error) !== NO_PRIVILEGE) throw error;
    throw new ExplainedError(
      'This PostgreSQL role may not create databases. As a superuser, run:\n' +
        '  alter role NAME createdb;',
    );
  } finally {
    await db.destroy();
  }
}

const NO_PRIVILEGE = '42501';
const NO_SUCH_DATABASE = '3D000';
const postgresCode = (error: unknown): unknown => (error as { code?: string } | undefined)?.code;

export async function createAndConnect(): Promise<Database> {
  try {
    return await connectDatabase(databaseUrl);
  } catch (error) {
    if (postgresCode((error as Error).cause) !== NO_SUCH_DATABASE) throw error;
    const name = decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
    await onServer((db) => db.raw(`create database "${name.replaceAll('"', '""')}"`));
    return connectDatabase(databaseUrl);
  }
}
