import { randomBytes } from 'node:crypto';
import { runDatabases } from './run-databases.js';

export default async function beginRun() {
  // Every database and build of this run carries it, so runs side by side don't meet.
  process.env.TEST_RUN = randomBytes(4).toString('hex');
  await runDatabases('check').catch(({ stderr }) => {
    console.error(`\n${stderr}`);
    process.exit(1);
  });
}
