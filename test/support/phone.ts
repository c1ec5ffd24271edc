import { startApp } from './phone/app-process';
import { unseal } from './phone/crypto';
import { device, emit, newDevice } from './phone/device';
import { shareLibraries } from './phone/libraries';
import { nativeFaults } from './phone/native-rules';

const TIMEOUT_MS = 600_000;

const wordsOf = (node) =>
  typeof node === 'string' ? [node] : [node?.children ?? []].flat().flatMap(wordsOf);

/**
 * The app on a new phone for each test, and a real server for the file: `lab` is as `useLab` gives
 * it, with the same options. A test fails if the app reports a crash or a 5xx.
 */
export function usePhone(labOptions) {
  const faults = [];
  const monitor = {
    setUser: () => undefined,
    reportCrash: (error) => void faults.push(error),
    reportFailedCall: ({ path }, status) => faults.push(`${path}: ${status}`),
  };
  let app;

  jest.setTimeout(TIMEOUT_MS);
  // Before the server starts: it shares this thread, and a first load blocks that for long.
  beforeAll(async () => {
    shareLibraries();
    device.network = 'none';
    phone.launch();
    await phone.screen.findByText('Get code', {}, { timeout: TIMEOUT_MS });
    phone.kill();
  });
  beforeEach(() => void Object.assign(device, newDevice()));
  afterEach(() => {
    phone.kill();
    expect(faults.splice(0)).toEqual([]);
  });
  const lab = globalThis.node.useLab(labOptions, { beforeAll, afterEach, afterAll, expect });

  const patience = {
    timeout: 45_000,
    interval: 100,
    // In place of the whole tree, which runs to thousands of lines.
    onTimeout(error) {
      const words = [phone.screen.toJSON()].flat().flatMap(wordsOf).join(' | ');
      return new Error(`${error.message.split(/\n\n\S*</)[0]}\nOn screen: ${words}`);
    },
  };
  const happen = (event, value) => app?.testing.act(async () => emit(event, value));
  // A sheet or dialog is drawn after the screen under it.
  async function topmost(search) {
    const matches = await search;
    expect(nativeFaults(phone.screen.toJSON())).toEqual([]);
    return matches.at(-1);
  }

  const phone = {
    device,
    /** Testing Library's queries for the running app. */
    get screen() {
      return app.testing.screen;
    },

    /** A cold start, after killing the app if it runs. */
    launch(address = '/') {
      phone.kill();
      app = startApp({ server: lab.url, address, monitor });
    },
    kill() {
      app?.kill();
      app = undefined;
    },
    /** Kills the app, does `steps` on a new phone, and takes this one up again. */
    async onAnother(steps) {
      phone.kill();
      const own = { ...device };
      Object.assign(device, newDevice());
      await steps();
      phone.kill();
      Object.assign(device, own);
    },

    until: (check) => app.testing.waitFor(check, patience),
    see: (text) => topmost(phone.screen.findAllByText(text, { exact: false }, patience)),
    seeNo: (text) =>
      phone.until(() => expect(phone.screen.queryAllByText(text, { exact: false }).length).toBe(0)),
    async tap(name, role = 'button') {
      app.testing.fireEvent.press(
        await topmost(phone.screen.findAllByRole(role, { name, disabled: false }, patience)),
      );
    },
    async type(label, text) {
      const field = await topmost(phone.screen.findAllByLabelText(label, {}, patience));
      app.testing.fireEvent(field, 'focus');
      app.testing.fireEvent.changeText(field, text);
    },
    /** Picks a YYYY-MM-DD date in the system's picker. */
    async pickDate(label, date) {
      await phone.tap(new RegExp(`^${label}`));
      const ios = process.env.EXPO_OS === 'ios';
      const picker = ios
        ? phone.screen.UNSAFE_getByType('DateTimePicker').props
        : device.datePicker;
      await app.testing.act(async () => picker.onValueChange({}, new Date(`${date}T00:00:00Z`)));
      if (ios) await phone.tap('Done');
    },
    /** Tells a view its size, since nothing is laid out under Jest. */
    async layOut(testId) {
      const view = await topmost(phone.screen.findAllByTestId(testId, {}, patience));
      app.testing.fireEvent(view, 'layout', {
        nativeEvent: { layout: { width: 390, height: 400 } },
      });
      return view;
    },
    /** Gives what the share sheet got. */
    async savePdf() {
      await phone.tap('Save PDF');
      await phone.until(() => expect(device.shared.length).toBe(1));
      return device.shared.pop();
    },
    /** Signs in from the sign-in screen. */
    async signIn(number) {
      await phone.type('Phone number', number);
      await phone.tap('Get code');
      await phone.see('Enter the code');
      await phone.type('Code', lab.lastCode(number));
    },
    /** Signs out from the Profile tab. */
    async signOut() {
      await phone.tap('Sign out');
      await phone.see('Sign out?');
      await phone.tap('Sign out');
      await phone.see('Get code');
    },

    setNetwork(state) {
      device.network = state;
      return happen('network');
    },
    openLink: (url) => happen('url', { url }),
    openSwitcher: () => happen('app-change', 'inactive'),
    leave: () => happen('app-change', 'background'),
    comeBack: () => happen('app-change', 'active'),
    letMinutesPass: (minutes) => app.testing.act(async () => app.fireLongTimers(minutes * 60_000)),
    renewPushToken(token) {
      device.push.token = token;
      return happen('push-token', { data: token });
    },
    /** Delivers one of `lab.inbox.pushes` while the app is open. */
    receivePush: (content) => happen('push', { request: { content } }),
    /** Taps one of `lab.inbox.pushes`, which starts the app if it was killed. */
    tapPush(content) {
      device.push.tapped = { notification: { request: { content } } };
      return app ? happen('push-tap') : phone.launch();
    },

    /** The URIs of the files in which a text can be read. */
    filesWith: (text) =>
      [...device.disk]
        .filter(([uri, content]) => content && (uri + content).includes(text))
        .map(([uri]) => uri),
    /** The text of every file, with the sealed ones opened by the keychain's keys. */
    allItHolds: () =>
      [...device.disk]
        .map(([uri, content]) => {
          const key = device.keychain.get(`${uri.split('/').at(-2)}-key`);
          return content && key ? unseal(content, Buffer.from(key, 'hex')) : content;
        })
        .join('\n'),
  };
  return { lab, phone };
}
