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

/** The app's modules loaded anew, so that it knows only what the device has stored. */
function loadApp({ server, monitor }) {
  let app;
  jest.isolateModules(() => {
    const { createApi } = jest.requireActual('../../../app/src/infra/api');
    const { ServicesContext } = jest.requireActual('../../../app/src/infra/services');
    const { straightRoutes } = jest.requireActual('../../../dev/app/straight-routes');
    const routes = new Map(
      routeFiles.map((file) => [file, jest.requireActual(path.join(ROUTES, file))]),
    );
    app = {
      ServicesContext,
      services: { api: createApi(server, monitor), monitor, routeProvider: straightRoutes },
      context: Object.assign((file) => routes.get(file), { keys: () => routeFiles }),
    };
  });
  return app;
}

export function startApp({ address, ...settings }) {
  process.env.RNTL_SKIP_AUTO_CLEANUP = 'true';
  // A real server answers when it will, not inside React's `act`.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  // React takes a stack trace for every element, and Jest makes each a hundred frames deep.
  Error.stackTraceLimit = 10;
  const { createElement } = jest.requireActual('react');
  const { ExpoRoot } = jest.requireActual('expo-router');
  const testing = jest.requireActual('@testing-library/react-native');
  const { AppState, Linking } = jest.requireActual('react-native');
  AppState.addEventListener.mockImplementation((event, handle) => listen(`app-${event}`, handle));
  Linking.addEventListener.mockImplementation(listen);
  Linking.openURL.mockImplementation(async (url) => device.openedLinks.push(url));

  const runtime = openRuntime();
  const { ServicesContext, services: value, context } = loadApp(settings);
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
