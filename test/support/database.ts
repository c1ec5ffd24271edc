import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { onServer, siblingUrl } from '../../dev/server/local-database';
import { runDatabases } from './run-databases';

const ofThisRun = (name) => `lab_test_${process.env.TEST_RUN}_${name}`;

/** Runs `build(folder)` once per test run, however many test files ask, and returns the folder. */
export async function oncePerRun(name, build) {
  const folder = path.join(__dirname, '../../.cache', process.env.TEST_RUN, name);
  await onServer(async (db) => {
    const connection = await db.client.acquireConnection();
    try {
      await connection.query('select pg_advisory_lock(hashtext($1))', [ofThisRun(name)]);
      if (existsSync(`${folder}.done`)) return;
      await mkdir(folder, { recursive: true });
      await build(folder);
      await writeFile(`${folder}.done`, '');
    } finally {
      await db.client.releaseConnection(connection);
    }
  });
  return folder;
}

/**
 * The address of a new database: `blank` has no tables, `empty` is migrated, and `sample` holds
 * the sample network. All are dropped when the run ends.
 */
export async function createDatabase(content = 'empty') {
  const name = ofThisRun(randomBytes(4).toString('hex'));
  const template = content === 'blank' ? 'template1' : ofThisRun(content);
  if (content !== 'blank') await oncePerRun(content, () => runDatabases(content, template));
  await onServer((db) => db.raw(`create database ${name} template ${template}`));
  return siblingUrl(name);
}
