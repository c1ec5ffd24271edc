import { Platform } from 'react-native';
import { createApi } from './src/infra/api';
import { loadMonitor } from './src/infra/load-monitor';
import { serverRoutes } from './src/infra/route-provider';
import { start } from './src/start';

function launch(server: string | undefined): void {
  if (!server) throw new Error("Set EXPO_PUBLIC_API_URL to the server's address and build again");
  const monitor = loadMonitor(process.env.EXPO_PUBLIC_SENTRY_DSN);
  const api = createApi(server.replace(/\/$/, ''), monitor);
  start({ api, monitor, routeProvider: serverRoutes(api) });
}

if (Platform.OS === 'web') {
  // react-dom makes a few errors when it is first used. If their stacks reach the script's top
  // level, V8 parses the whole script a second time.
  queueMicrotask(() => launch(location.origin));
} else {
  launch(process.env.EXPO_PUBLIC_API_URL);
}
