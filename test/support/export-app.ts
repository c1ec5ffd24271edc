import { execFile } from 'node:child_process';
import { createRequire } from 'node:module';
import { promisify } from 'node:util';
import { serverFile } from '@lab/server/infra/server-file';

const EXPO = createRequire(import.meta.url).resolve('expo/bin/cli');

/** Writes the app's production bundle for a platform into a folder. */
export async function exportApp(
  platform: string,
  folder: string,
  ...flags: string[]
): Promise<void> {
  await promisify(execFile)(
    process.execPath,
    [EXPO, 'export', '--platform', platform, '--output-dir', folder, ...flags],
    {
      cwd: serverFile('../app'),
      env: {
        ...process.env,
        NODE_ENV: 'production',
        JEST_WORKER_ID: undefined,
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        ...(platform !== 'web' && { EXPO_PUBLIC_API_URL: 'https://lab.example' }),
      },
    },
  );
}
