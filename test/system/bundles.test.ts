import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { oncePerRun } from '../support/database';
import { exportApp } from '../support/export-app';
import { build, root } from './production-lab';

async function readAll(folder, ending) {
  const names = (await readdir(folder, { recursive: true })).filter((name) =>
    name.endsWith(ending),
  );
  return Promise.all(names.map((name) => readFile(path.join(folder, name), 'utf8')));
}

/** The top-level folders of the project that `files` come from. */
const origins = (files) =>
  [
    ...new Set(
      files.filter((file) => !file.includes('node_modules')).map((file) => file.split('/')[0]),
    ),
  ].sort();

test.each(['ios', 'android', 'web'])(
  'the %s bundle is made of app and core alone',
  async (platform) => {
    const folder = await oncePerRun(platform, (output) =>
      exportApp(platform, output, '--source-maps'),
    );
    const sources = (await readAll(folder, '.map')).flatMap((map) => JSON.parse(map).sources);
    const files = sources
      .filter((source) => /^\/.*\.tsx?$/.test(source))
      .map((source) => source.slice(1));
    expect(files).toContain('app/src/infra/route-provider.ts');
    expect(origins(files)).toEqual(['app', 'core']);
  },
);

test("the server's bundle is made of server and core alone", async () => {
  await build();
  // esbuild heads each module with its path.
  const files = (await readAll(path.join(root, 'server/dist'), '.js'))
    .flatMap((code) => code.match(/(?<=^\/\/ )\S+\.ts$/gm) ?? [])
    .map((file) => path.join('server', file));
  expect(origins(files)).toEqual(['core', 'server']);
});
