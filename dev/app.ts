import { createApi } from '@lab/app/src/infra/api';
import { serverRoutes } from '@lab/app/src/infra/route-provider';
import { start } from '@lab/app/src/start';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { consoleMonitor } from './app/console-monitor';
import { straightRoutes } from './app/straight-routes';

// The API runs beside the bundler, so a phone that loaded the app already knows its host.
const { hostname } =
  Platform.OS === 'web' ? location : new URL(`http://${Constants.expoConfig?.hostUri}`);
const api = createApi(`http://${hostname}:${process.env.EXPO_PUBLIC_API_PORT}`, consoleMonitor);

start({
  api,
  monitor: consoleMonitor,
  routeProvider:
    process.env.EXPO_PUBLIC_STRAIGHT_ROUTES === '1' ? straightRoutes : serverRoutes(api),
});
