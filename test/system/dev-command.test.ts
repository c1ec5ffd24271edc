import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { see, useBrowser } from '../support/browser';
import { client, ok } from '../support/client';
import { createDatabase } from '../support/database';
import { eventually } from '../support/eventually';
import { root, shellEnvironment } from './production-lab';

const site = {};
const browser = useBrowser(site);

test('npm run dev makes its database, runs the app on the sample, and stops on Ctrl-C', async () => {
  const missing = new URL(await createDatabase('blank'));
  missing.pathname += '_dev';
  const dev = spawn('npm', ['run', 'dev'], {
    cwd: root,
    detached: true,
    env: shellEnvironment({ DATABASE_URL: missing.href, PORT: '0', MAP_TILE_URL: '' }),
  });
  let printed = '';
  for (const stream of [dev.stdout, dev.stderr]) stream.on('data', (text) => (printed += text));
  const closed = once(dev, 'close');
  const address = (label) =>
    eventually(
      () => `http://127.0.0.1:${new RegExp(`${label} +\\S+:(\\d+)`).exec(printed)[1]}`,
      120_000,
    );

  try {
    [site.url, site.appUrl] = [await address('Server'), await address('App in a browser')];
    const [guest, phone] = [client(site.url), /Sample patient +(\S+)/.exec(printed)[1]];
    await ok(guest.post('/auth/code', { phone }));
    const code = await eventually(() => /Sign-in code for \S+: (\d+)/.exec(printed)[1]);
    const signedIn = await ok(guest.post('/auth/verify', { phone, code }));

    const { text } = await eventually(() => client(site.appUrl).get('/').expect(200), 120_000);
    await (await fetch(new URL(/src="(.+?)"/.exec(text)[1], site.appUrl))).text();
    await see(await browser.open('/results', { as: signedIn }), 'Ferritin');
  } finally {
    // A terminal signals the whole process group.
    process.kill(-dev.pid, 'SIGINT');
    await closed;
  }
  for (const url of Object.values(site)) await expect(fetch(url)).rejects.toThrow();
});
