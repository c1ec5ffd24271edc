import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { onServer } from '../../dev/server/local-database';
import { ok } from '../support/client';
import { eventually } from '../support/eventually';
import { atOffice } from '../support/orders';
import { publishValues, reportOf } from '../support/results';
import { useProductionLab } from './production-lab';

const KILLS = 20;
const PATIENTS = 8;
const MOST_ORDERS_EACH = 90;

const lab = useProductionLab();

const cutConnections = () =>
  onServer((db) =>
    db.raw(
      `select pg_terminate_backend(pid) from pg_stat_activity
       where datname = ? and usename = current_user`,
      [new URL(lab.databaseUrl).pathname.slice(1)],
    ),
  );

test('20 kills and cut connections lose and double nothing, and every push goes out', async () => {
  let server = await lab.start();
  const { operator, office, ferritin } = await lab.cast(server);
  const patients = [];
  for (let index = 0; index < PATIENTS; index++) {
    const profile = { name: `Пациент ${index}`, sex: 'f', birthDate: '1990-01-01' };
    const patient = await lab.signIn(server, `+7916100000${index}`, profile);
    await ok(patient.post('/me/devices', { token: `device${index}`, platform: 'ios' }));
    patients.push({ ...patient, acknowledged: new Map() });
  }

  let [killing, interrupted] = [true, 0];
  /** Repeats a call until some server answers it, as a client would. */
  const insist = (send) =>
    eventually(async () => {
      const answer = await send().catch(({ code }) => ({ status: 500, code }));
      if (answer.status >= 500 && answer.code !== 'ECONNREFUSED') interrupted++;
      expect(answer.status).toBeLessThan(500);
      return answer;
    }, 120_000);

  async function orderAndPublish(patient) {
    while (killing && patient.acknowledged.size < MOST_ORDERS_EACH) {
      const [key, value] = [randomUUID(), `${patient.acknowledged.size}.10`];
      const { body: order } = await insist(() =>
        patient
          .at(server)
          .post('/orders', atOffice(office, [ferritin]))
          .set('idempotency-key', key),
      );
      for (const status of ['confirmed', 'sample_taken']) {
        await insist(() => operator.at(server).patch(`/orders/${order.id}/status`, { status }));
      }
      const values = [[ferritin.analytes[0], value]];
      await ok(insist(() => publishValues(operator.at(server), order, values)));
      patient.acknowledged.set(order.id, value);
    }
  }
  const published = () => patients.flatMap(({ acknowledged }) => [...acknowledged.keys()]);
  const morePublished = (before = published().length) =>
    eventually(() => expect(published().length).toBeGreaterThan(before + 1), 60_000);

  const working = Promise.all(patients.map(orderAndPublish));
  try {
    for (let kill = 0; kill < KILLS; kill++) {
      await morePublished();
      await cutConnections();
      // The server lives through the cut by itself.
      await morePublished();
      await sleep(kill * 3);
      server.child.kill('SIGKILL');
      expect(await server.exited).toEqual([null, 'SIGKILL']);
      server = await lab.start();
    }
  } finally {
    killing = false;
  }
  const restartedAt = Date.now();
  await working;

  expect(interrupted).toBeGreaterThan(KILLS);
  for (const { acknowledged, at } of patients) {
    const { items } = await ok(at(server).get('/orders', { limit: 1000 }));
    expect(items.map(({ id }) => id).sort()).toEqual([...acknowledged.keys()].sort());
    for (const [id, display] of acknowledged) {
      expect(await reportOf(at(server), { id })).toMatchObject({
        version: 1,
        groups: [{ results: [{ display, corrections: [] }] }],
      });
    }
  }
  await eventually(
    () =>
      expect(new Set(lab.outside.receivedPushes.map(({ body }) => body.orderId))).toEqual(
        new Set(published()),
      ),
    restartedAt + 120_000 - Date.now(),
  );
});
