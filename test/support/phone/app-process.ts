import path from 'node:path';
import { device, listen } from './device';

const { network } = globalThis.node;
const timers = { setTimeout, setInterval };

/** The network and timers of one launch. What they would still deliver after a kill is dropped. */
function openRuntime() {
  let alive = true;
  const pending = [];
  const tracked =
    (schedule) =>
    (...args) => {
      const timer = schedule(...args);
      pending.push(timer);
      return timer;
    };
  Object.assign(globalThis, network, {
    setTimeout: tracked(timers.setTimeout),
    setInterval: tracked(timers.setInterval),
    async fetch(...args) {
      if (!device.online) throw new TypeError('Network request failed');
      return network.fetch(...args).finally(() => alive || new Promise(() => undefined));
    },
  });
  return () => {
    alive = false;
    pending.forEach(clearTimeout);
    Object.assign(globalThis, timers);
    device.listeners.clear();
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
  const closeRuntime = openRuntime();

  const { AppState, Linking } = jest.requireActual('react-native');
  AppState.addEventListener.mockImplementation((event, handle) => listen(`app-${event}`, handle));
  Linking.openURL.mockImplementation(async (url) => device.openedLinks.push(url));

  const { createElement } = jest.requireActual('react');
  const { getMockContext } = jest.requireActual('expo-router/testing-library');
  const { ExpoRoot } = jest.requireActual('expo-router');
  const testing = jest.requireActual('@testing-library/react-native');
  const { createApi } = jest.requireActual('../../../app/src/infra/api');
  const { ServicesContext } = jest.requireActual('../../../app/src/infra/services');
  const { straightRoutes } = jest.requireActual('../../../dev/app/straight-routes');

  const value = { api: createApi(server, monitor), monitor, routeProvider: straightRoutes };
  const context = getMockContext(path.join(__dirname, '../../../app/src/app'));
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
    kill() {
      view.unmount();
      closeRuntime();
    },
  };
}
