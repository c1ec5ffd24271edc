// Bundles the server into dist/, and compresses the app's web build for it to serve.
import { readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { gzipSync } from 'node:zlib';
import { build } from 'esbuild';
import { serverFile } from './src/infra/server-file';

await rm(serverFile('dist', 'chunks'), { recursive: true, force: true });
await build({
  absWorkingDir: serverFile(),
  entryPoints: ['src/main.ts', 'src/worker.ts'],
  outdir: 'dist',
  chunkNames: 'chunks/[name]-[hash]',
  bundle: true,
  splitting: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  packages: 'external',
  // Core is TypeScript source, so it alone must be bundled.
  alias: { '@lab/core': '../core/src' },
  logLevel: 'info',
});

for (const name of await readdir(serverFile('../app/dist'), { recursive: true })) {
  if (!/\.(js|css|ttf)$/.test(name)) continue;
  const file = serverFile('../app/dist', name);
  await writeFile(`${file}.gz`, gzipSync(await readFile(file), { level: 9 }));
}
