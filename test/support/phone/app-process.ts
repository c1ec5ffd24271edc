import { readdirSync } from 'node:fs';
import path from 'node:path';
import { device, listen } from './device';

const ROUTES = path.join(__dirname, '../../../app/src/app');
const routeFiles = readdirSync(ROUTES, { recursive: true })
  .filter((file) => file.endsWith('.tsx'))
  .map((file) => `./${file}`);

const { network } = globalThis.node;
const timers = { setTimeout, setInterval, clearTimeout, clearInterval };

/** The network and timers of one launch. What they would still deliver after a kill is dropped. */
function openRuntime() {
  let alive = true;
  const pending = new Map();
  const tracked =
    (schedule) =>
    (run, delay, ...args) => {
      const timer = schedule(run, delay, ...args);
      pending.set(timer, { run, delay });
      return timer;
    };
  function cancel(timer) {
    pending.delete(timer);
    timers.clearTimeout(timer);
  }
  Object.assign(globalThis, network, {
    setTimeout: tracked(timers.setTimeout),
    setInterval: tracked(timers.setInterval),
    clearTimeout: cancel,
    clearInterval: cancel,
    async fetch(...args) {
      if (device.network !== 'up') throw new TypeError('Network request failed');
      return network.fetch(...args).finally(() => alive || new Promise(() => undefined));
    },
  });
  return {
    fireLongTimers(milliseconds) {
      for (const [timer, { run, delay }] of [...pending]) {
        if (delay < 60_000 || delay > milliseconds) continue;
        clearTimeout(timer);
        run();
      }
    },
    close() {
      alive = false;
      for (const timer of pending.keys()) clearTimeout(timer);
      Object.assign(globalThis, timers);
      device.listeners.clear();
    },
  };
}

/** Starts the app with every module loaded anew, so it knows only what the device has stored. */
export function startApp({ server, address, monitor }) {
  jest.resetModules();
  process.env.RNTL_SKIP_AUTO_CLEANUP = 'true';
  // A real server answers when it will, not inside React's `act`.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  // First, because it installs a `fetch` of its own that does nothing under Jest.
  jest.requireActual('expo');
  const runtime = openRuntime();

  const { AppState, Linking } = jest.requireActual('react-native');
  AppState.addEventListener.mockImplementation((event, handle) => listen(`app-${event}`, handle));
  Linking.openURL.mockImplementation(async (url) => device.openedLinks.push(url));

  const { createElement } = jest.requireActual('react');
  const { ExpoRoot } = jest.requireActual('expo-router');
  const testing = jest.requireActual('@testing-library/react-native');
  const { createApi } = jest.requireActual('../../../app/src/infra/api');
  const { ServicesContext } = jest.requireActual('../../../app/src/infra/services');
  const { straightRoutes } = jest.requireActual('../../../dev/app/straight-routes');

  const value = { api: createApi(server, monitor), monitor, routeProvider: straightRoutes };
  const context = Object.assign((route) => jest.requireActual(path.join(ROUTES, route)), {
    keys: () => routeFiles,
  });
  context.keys().forEach((route) => context(route));
  // Not `renderRouter`, which turns on fake timers.
  const view = testing.render(
    createElement(
      ServicesContext,
      { value },
      createElement(ExpoRoot, { context, location: address }),
    ),
  );
  return {
    testing,
    fireLongTimers: runtime.fireLongTimers,
    kill() {
      view.unmount();
      runtime.close();
    },
  };
}
