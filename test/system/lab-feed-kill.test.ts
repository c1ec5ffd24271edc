import { eventually } from '../support/eventually';
import { frame, obx, overMllp } from '../support/hl7';
import { useLab } from '../support/lab';
import { useLabFeed } from '../support/lab-feed';
import { startOutsideServices } from '../support/outside-services';
import { startProductionServer } from '../support/production-server';
import { reportOf } from '../support/results';

const lab = useLab();
const feed = useLabFeed(lab);
let doomed, outside;

beforeAll(async () => {
  outside = await startOutsideServices();
  doomed = await startProductionServer(
    { ...outside.settings, DATABASE_URL: lab.databaseUrl, MLLP_PORT: '0' },
    'exec node --import tsx server/src/main.ts',
  );
});
afterAll(async () => {
  await doomed.stop();
  await outside.stop();
});

test('another instance finishes the message that a killed one was publishing', async () => {
  const panel = await lab.add.test(lab.city);
  const order = await feed.order([panel]);
  const message = order.message([obx(panel.analytes[0], '5')]);

  // Stops the message at its last write, after its results.
  await lab.db.transaction(async (trx) => {
    await trx.raw('lock table lab_order_memory in share mode');
    const answers = overMllp({ server: doomed }, [frame(message)]).catch(() => []);
    await lab.blockedAt('lab_order_memory');
    doomed.child.kill('SIGKILL');
    await doomed.exited;
    expect([await answers, await order.shown()]).toEqual([[], []]);
  });

  await eventually(async () => expect(await order.shown()).toEqual(['5']));
  await feed.send(message);
  expect([(await reportOf(order.owner, order)).version, await feed.reasons()]).toEqual([1, []]);
});
