import { execFile } from 'node:child_process';
import path from 'node:path';

/** Runs `npm run lab -- …` on a database, and gives `{code, stdout, stderr}`. */
export const labCommand = (databaseUrl, ...args) =>
  new Promise((resolve) =>
    execFile(
      process.execPath,
      ['--import', 'tsx', 'server/src/cli.ts', ...args],
      {
        cwd: path.join(__dirname, '../..'),
        env: { ...process.env, DATABASE_URL: databaseUrl },
        maxBuffer: 100e6,
      },
      (error, stdout, stderr) => resolve({ code: error?.code ?? 0, stdout, stderr }),
    ),
  );
