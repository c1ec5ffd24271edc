import { hasRoads } from '@lab/server/features/routing/stored-extracts';
import { exitWith } from '@lab/server/infra/explained-error';
import { migrate } from '@lab/server/infra/migrate';
import { start } from '@lab/server/start';
import closeWithGrace from 'close-with-grace';
import getPort from 'get-port';
import { loadSample } from './sample/load-sample';
import { devServices } from './server/dev-services';
import { inboxRoutes } from './server/inbox-routes';
import { createAndConnect, databaseUrl } from './server/local-database';
import { startBundler } from './server/start-bundler';
import { welcome } from './server/welcome';

async function main(): Promise<void> {
  const { services, inbox } = devServices(
    {
      MAP_TILE_URL: 'https://tile.openstreetmap.org/{z}/{x}/{y}.png',
      ...process.env,
      DATABASE_URL: databaseUrl,
    },
    console.log,
  );
  const db = await createAndConnect();
  await migrate(db, databaseUrl);
  await loadSample(db, console.log);
  const straightRoutes = !(await hasRoads(db));
  await db.destroy();

  const server = await start(services, { plugin: inboxRoutes(inbox) });
  const api = server.port;
  const app = process.argv.includes('--no-app') ? undefined : await getPort({ port: 8081 });
  console.log(await welcome({ api, app }, straightRoutes));

  const bundler = app ? startBundler({ api, app }, straightRoutes) : undefined;
  const shutdown = closeWithGrace({ logger: false }, async ({ err }) => {
    if (err) console.error(err);
    bundler?.removeAllListeners('exit').kill();
    await server.stop();
  });
  bundler?.on('exit', () => shutdown.close());
}

await main().catch(exitWith);
