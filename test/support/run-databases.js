import { execFile } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

const script = fileURLToPath(new URL('databases-script.ts', import.meta.url));

/** In a process of its own: outside Jest's sandbox the sample network loads several times faster. */
export const runDatabases = (...args) =>
  promisify(execFile)(process.execPath, ['--import', 'tsx', script, ...args], { env: process.env });
