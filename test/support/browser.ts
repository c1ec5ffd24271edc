import { readFile } from 'node:fs/promises';
import { chromium } from 'playwright-core';
import { chromiumOptions } from './chromium';
import { oncePerRun } from './database';
import { exportApp } from './export-app';

/** The production web build, made once per run: `useLab({ webApp })`. */
export const webApp = () => oncePerRun('web-app', (folder) => exportApp('web', folder));

/** Runs in the page: leaves what a sign-in would, once, so that a sign-out outlasts a reload. */
function seedSession({ token, user }) {
  if (location.protocol === 'about:' || sessionStorage.getItem('seeded')) return;
  sessionStorage.setItem('seeded', 'yes');
  sessionStorage.setItem('session.token', JSON.stringify(token));
  if (user.role === 'patient') sessionStorage.setItem('personal.user', JSON.stringify(user));
}

/**
 * Chromium for the tests of one file. A test fails if its page throws, or asks any host but the
 * lab's server for anything.
 */
export function useBrowser(lab) {
  let browser;
  const problems = [];

  beforeAll(async () => {
    browser = await chromium.launch(chromiumOptions());
  });
  afterEach(async () => {
    await Promise.all(browser.contexts().map((context) => context.close()));
    expect(problems.splice(0)).toEqual([]);
  });
  afterAll(() => browser?.close());

  return {
    /**
     * A phone-size page at one of the app's addresses, in a browser profile of its own. `as` is
     * a caller from `lab.patient()`, `lab.operator()` or `lab.signIn(phone)`. Other options go to
     * Playwright's `newContext`.
     */
    async open(
      address,
      { as, locale = 'en', dark = false, width = 390, height = 844, ...options } = {},
    ) {
      const appUrl = lab.appUrl ?? `${lab.url}/app`;
      const ownOrigins = [lab.url, appUrl].map((url) => new URL(url).origin);
      const context = await browser.newContext({
        baseURL: `${appUrl}/`,
        viewport: { width, height },
        locale,
        colorScheme: dark ? 'dark' : 'light',
        ...options,
      });
      context.on('weberror', (failure) => problems.push(failure.error().stack));
      context.on('console', (message) => {
        // React logs what an error boundary has caught.
        if (message.type() === 'error' && /^\w*Error\b/.test(message.text()))
          problems.push(message.text());
      });
      context.on('request', (request) => {
        const { protocol, origin } = new URL(request.url());
        if (protocol.startsWith('http') && !ownOrigins.includes(origin))
          problems.push(`Asked ${origin}`);
      });
      if (as) await context.addInitScript(seedSession, { token: as.token, user: as.user });
      const page = await context.newPage();
      await page.goto(appUrl + address);
      return page;
    },
  };
}

/** Waits until a text is on screen. Screens further back in a stack are in the page too, hidden. */
export const see = (page, text) => page.getByText(text).filter({ visible: true }).first().waitFor();

/** Taps the control with exactly this accessible name, or one that matches a pattern. */
export const tap = (page, name, role = 'button') =>
  page.getByRole(role, { name, exact: true }).last().click();

/** Waits until the page has had a whole answer from each of these endpoints. */
export const downloaded = (page, ...endpoints) =>
  page.waitForFunction(
    (paths) => {
      const answered = performance.getEntriesByType('resource').map(({ name }) => new URL(name));
      return paths.every((path) => answered.some(({ pathname }) => pathname === path));
    },
    endpoints.map(({ path }) => path),
  );

/** Waits out a refresh under way, which the next screen would join instead of starting its own. */
export async function refreshed(page) {
  for (let last; ;) {
    // On the page's own timers, and longer than the app waits for a frame before it asks.
    await page.evaluate(() => new Promise((resume) => setTimeout(resume, 200)));
    const requests = await page.requests();
    if (requests.at(-1) === last) return;
    last = requests.at(-1);
    await Promise.all(requests.map((request) => request.response()));
  }
}

/** What axe finds against WCAG 2.2 AA on the screen as it stands. */
export async function accessProblems(page) {
  await page.evaluate(await readFile(require.resolve('axe-core/axe.min.js'), 'utf8'));
  // What is still fading in has neither its contrast nor, in a dialog, its role.
  await page.waitForFunction(() =>
    document
      .getAnimations()
      .every((each) => each.playState !== 'running' || each.effect.getTiming().iterations > 1),
  );
  const { violations } = await page.evaluate(
    (runOnly) => globalThis.axe.run({ runOnly }),
    ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'],
  );
  return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}
