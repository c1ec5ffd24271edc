import { see, useBrowser } from '../support/browser';
import { oncePerRun } from '../support/database';
import { exportApp } from '../support/export-app';
import { useLab } from '../support/lab';

process.env.EXPO_PUBLIC_SENTRY_DSN = 'https://key@sentry.invalid/1';

const lab = useLab({
  webApp: () => oncePerRun('monitored-web-app', (folder) => exportApp('web', folder)),
});
const browser = useBrowser(lab);

test('a web build with a DSN opens, and loads its monitor', async () => {
  const page = await browser.open('/');
  await see(page, 'Get code');
  await page.waitForFunction(() => '__SENTRY__' in globalThis);
  const loaded = await page.evaluate(() => performance.getEntries().map(({ name }) => name));
  expect(loaded).toContainEqual(expect.stringContaining('sentry-monitor'));
});
