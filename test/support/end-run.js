import { rm } from 'node:fs/promises';
import { runDatabases } from './run-databases.js';

export default async function endRun() {
  await runDatabases('drop');
  const builds = new URL(`../../.cache/${process.env.TEST_RUN}`, import.meta.url);
  await rm(builds, { recursive: true, force: true });
}
