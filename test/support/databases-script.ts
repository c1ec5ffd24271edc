import { connectDatabase } from '@lab/server/infra/database';
import { exitWith } from '@lab/server/infra/explained-error';
import { onServer, siblingUrl } from '../../dev/server/local-database';

async function migrated(name) {
  const { migrate } = await import('@lab/server/infra/migrate');
  await onServer((db) => db.raw(`create database ${name}`));
  const db = await connectDatabase(siblingUrl(name));
  await migrate(db, siblingUrl(name));
  await db.destroy();
}

const commands = {
  check: () => onServer((db) => db.raw('select 1')),
  empty: migrated,
  async sample(name) {
    await migrated(name);
    const { devServices } = await import('../../dev/server/dev-services');
    const { loadSample } = await import('../../dev/sample/load-sample');
    await loadSample(devServices({ DATABASE_URL: siblingUrl(name) }).services);
  },
  drop: () =>
    onServer(async (db) => {
      const names = await db('pg_database')
        .whereLike('datname', `lab_test_${process.env.TEST_RUN}_%`)
        .pluck('datname');
      for (const name of names) await db.raw(`drop database ${name} with (force)`);
    }),
};

await commands[process.argv[2]](process.argv[3]).catch(exitWith);
