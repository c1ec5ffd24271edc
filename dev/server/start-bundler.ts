import { spawn, type ChildProcess } from 'node:child_process';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';

/** Starts Expo's dev server for the app's dev entry. */
export function startBundler(
  ports: { app: number; api: number },
  straightRoutes: boolean,
): ChildProcess {
  const expo = createRequire(import.meta.url).resolve('expo/bin/cli');
  return spawn(process.execPath, [expo, 'start', '--port', String(ports.app)], {
    cwd: fileURLToPath(new URL('..', import.meta.url)),
    stdio: ['ignore', 'inherit', 'inherit'],
    env: {
      ...process.env,
      // With CI set, Expo stops watching files.
      CI: undefined,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_NO_TYPESCRIPT_SETUP: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
      EXPO_PUBLIC_API_PORT: String(ports.api),
      EXPO_PUBLIC_STRAIGHT_ROUTES: straightRoutes ? '1' : '0',
    },
  });
}
