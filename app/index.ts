import { Platform } from 'react-native';
import { createApi } from './src/infra/api';
import { loadMonitor } from './src/infra/load-monitor';
import { serverRoutes } from './src/infra/route-provider';
import { start } from './src/start';

// The web build is served by the API's own server.
const server = Platform.OS === 'web' ? location.origin : process.env.EXPO_PUBLIC_API_URL;
if (!server) throw new Error("Set EXPO_PUBLIC_API_URL to the server's address and build again");

const monitor = loadMonitor(process.env.EXPO_PUBLIC_SENTRY_DSN);
const api = createApi(server.replace(/\/$/, ''), monitor);

start({ api, monitor, routeProvider: serverRoutes(api) });
