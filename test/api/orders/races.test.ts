import { ok } from '../../support/client';
import { useLab } from '../../support/lab';
import { advance, atHome, atOffice } from '../../support/orders';

const TOMORROW = '2027-03-12';

const lab = useLab();
let instances, tests;
beforeAll(async () => {
  tests = [await lab.add.test(lab.city)];
  instances = [lab.server, await lab.startInstance()];
});
beforeEach(() => lab.clock.set('2027-03-11T09:00:00Z'));

/** Makes the calls at once, on the two instances in turn. */
const atOnce = (count, call) =>
  Promise.all(Array.from({ length: count }, (_, turn) => call(instances[turn % 2], turn)));
const statuses = (answers) => answers.map(({ status }) => status).sort();

test('parallel retries make one order', async () => {
  const patient = await lab.patient();
  const answers = await atOnce(24, (instance) =>
    ok(
      patient
        .at(instance)
        .post('/orders', atOffice(lab.office, tests))
        .set('Idempotency-Key', 'tap'),
    ),
  );
  expect(new Set(answers.map(({ id }) => id)).size).toBe(1);
  expect((await ok(patient.get('/orders'))).items).toHaveLength(1);
});

test('a slot is never overbooked, by new orders or changed ones', async () => {
  const patients = await atOnce(16, () => lab.patient());
  const orders = await atOnce(8, (_, turn) =>
    ok(patients[turn].post('/orders', atOffice(lab.office, tests))),
  );
  const answers = await atOnce(16, (instance, turn) =>
    patients[turn]
      .at(instance)
      .post(
        orders[turn] ? `/orders/${orders[turn].id}/home-visit` : '/orders',
        atHome(TOMORROW, tests),
      ),
  );
  expect(statuses(answers)).toEqual([...Array(3).fill(200), ...Array(13).fill(409)]);
  expect(await lab.db('orders').where({ slotDate: TOMORROW })).toHaveLength(3);
});

test('of a cancel and a "sample taken", exactly one wins', async () => {
  const [patient, operator] = [await lab.patient(), await lab.operator()];
  for (let round = 0; round < 15; round++) {
    const order = await ok(patient.post('/orders', atOffice(lab.office, tests)));
    await advance(operator, order, 'confirmed');
    const answers = await Promise.all([
      patient.at(instances[0]).post(`/orders/${order.id}/cancel`),
      operator.at(instances[1]).patch(`/orders/${order.id}/status`, { status: 'sample_taken' }),
    ]);
    expect(statuses(answers)).toEqual([200, 409]);
    const winner = answers.find(({ status }) => status === 200).body;
    expect(await ok(patient.get(`/orders/${order.id}`))).toEqual(winner);
  }
});

test('deleting an account leaves none of its racing orders open', async () => {
  const name = 'Уходящая Вера';
  const patient = await lab.patient({ name });
  await ok(patient.post('/orders', atOffice(lab.office, tests)));
  await atOnce(9, (instance, turn) =>
    turn === 4
      ? ok(patient.at(instance).delete('/me'))
      : patient.at(instance).post('/orders', atOffice(lab.office, tests)),
  );
  const left = lab.db('orders').where({ patientName: name }).distinct('status', 'userId');
  expect(await left).toEqual([{ status: 'cancelled', userId: null }]);
});
