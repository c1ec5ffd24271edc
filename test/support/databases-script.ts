import { connectDatabase } from '@lab/server/infra/database';
import { exitWith } from '@lab/server/infra/explained-error';
import { onServer, siblingUrl } from '../../dev/server/local-database';

async function migrated(name, fill) {
  const { migrate } = await import('@lab/server/infra/migrate');
  await onServer((db) => db.raw(`create database ${name}`));
  const db = await connectDatabase(siblingUrl(name));
  await migrate(db, siblingUrl(name));
  await fill?.(db);
  await db.destroy();
}

const commands = {
  check: () => onServer((db) => db.raw('select 1')),
  empty: migrated,
  sample: async (name) => migrated(name, (await import('../../dev/sample/load-sample')).loadSample),
  drop: () =>
    onServer(async (db) => {
      const names = await db('pg_database')
        .whereLike('datname', `lab_test_${process.env.TEST_RUN}_%`)
        .pluck('datname');
      for (const name of names) await db.raw(`drop database ${name} with (force)`);
    }),
};

await commands[process.argv[2]](process.argv[3]).catch(exitWith);
