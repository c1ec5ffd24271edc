import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { client } from '../support/client';
import { eventually } from '../support/eventually';
import { frame, obx, overMllp } from '../support/hl7';
import { useLab } from '../support/lab';
import { useLabFeed } from '../support/lab-feed';
import { startMailServer } from '../support/mail-server';
import { reportOf } from '../support/results';
import { freePort } from './free-port';
import { requiredSettings, root, shellEnvironment } from './production-lab';

const lab = useLab();
const feed = useLabFeed(lab);
let doomed, mllpPort, mail;

beforeAll(async () => {
  const port = await freePort();
  [mllpPort, mail] = [await freePort(), await startMailServer()];
  doomed = spawn(process.execPath, ['--import', 'tsx', 'server/src/main.ts'], {
    cwd: root,
    stdio: ['ignore', 'ignore', 'inherit'],
    env: shellEnvironment({
      ...requiredSettings(lab.databaseUrl, mail),
      PORT: port,
      MLLP_PORT: mllpPort,
    }),
  });
  await eventually(() => client(`http://127.0.0.1:${port}`).get('/health').expect(200), 90_000);
});
afterAll(() => {
  doomed.kill('SIGKILL');
  return mail.stop();
});

test('another instance finishes the message that a killed one was publishing', async () => {
  const panel = await lab.add.test(lab.city);
  const order = await feed.order([panel]);
  const message = order.message([obx(panel.analytes[0], '5')]);

  // Stops the message at its last write, after its results.
  await lab.db.transaction(async (trx) => {
    await trx.raw('lock table lab_order_memory in share mode');
    const answers = overMllp({ server: { mllpPort } }, [frame(message)]).catch(() => []);
    const blocked = `not granted and relation = 'lab_order_memory'::regclass`;
    await eventually(async () => expect(await lab.db('pgLocks').whereRaw(blocked)).toHaveLength(1));
    doomed.kill('SIGKILL');
    await once(doomed, 'exit');
    expect([await answers, await order.shown()]).toEqual([[], []]);
  });

  await eventually(async () => expect(await order.shown()).toEqual(['5']));
  await feed.send(message);
  expect([(await reportOf(order.owner, order)).version, await feed.reasons()]).toEqual([1, []]);
});
