import { ORDER_STATUSES } from '@lab/core/rules/order-status';
import { ok, refusal } from '../../support/client';
import { useLab } from '../../support/lab';
import { advance, atOffice } from '../../support/orders';

const lab = useLab();
let patient, operator, blood, ferritin, order;
beforeEach(async () => {
  lab.clock.set('2027-03-11T09:00:00Z');
  [patient, operator] = [await lab.patient(), await lab.operator(lab.office)];
  await ok(patient.post('/me/devices', { token: patient.user.id, platform: 'ios' }));
  blood = await lab.add.test(lab.city, { price: '680' });
  ferritin = await lab.add.test(lab.city, { price: '790', name: 'Ферритин' });
  order = await ok(patient.post('/orders', atOffice(lab.office, [blood])));
});

const move = (status, more) => operator.patch(`/orders/${order.id}/status`, { status, ...more });
const cancel = (who, body) => who.post(`/orders/${order.id}/cancel`, body);
const add = (test, who = operator) => who.post(`/orders/${order.id}/tests`, { testId: test.id });
const drop = (test, who = operator) => who.delete(`/orders/${order.id}/tests/${test.id}`);
const seenByPatient = () => ok(patient.get(`/orders/${order.id}`));
async function pushes() {
  await lab.jobsDone();
  return lab.inbox.pushes.filter(({ data }) => data.orderId === order.id).map(({ title }) => title);
}

describe('status', () => {
  test('an order moves one step at a time, and is never completed by hand', async () => {
    for (const next of ['confirmed', 'sample_taken', 'in_progress', undefined]) {
      for (const other of ORDER_STATUSES.filter((each) => each !== next && each !== 'cancelled')) {
        expect(await refusal(move(other))).toBe('409 illegal_move');
      }
      lab.clock.advance(60_000);
      if (next) await ok(move(next));
    }
    expect(await seenByPatient()).toMatchObject({
      takenAt: '2027-03-11T09:02:00.000Z',
      timeline: ['preliminary', 'confirmed', 'sample_taken', 'in_progress'].map(
        (status, minute) => ({
          status,
          at: `2027-03-11T09:0${minute}:00.000Z`,
        }),
      ),
    });
  });

  test('a patient cancels a confirmed order, with no push and no reason kept', async () => {
    await ok(move('confirmed'));
    expect(await ok(cancel(patient, { reason: 'Передумала' }))).toMatchObject({
      status: 'cancelled',
      cancelledByLab: false,
      cancelReason: null,
    });
    expect(await refusal(move('sample_taken'))).toBe('409 illegal_move');
    expect(await pushes()).toEqual([]);
  });

  test('nobody cancels once the sample is taken', async () => {
    await advance(operator, order, 'sample_taken');
    for (const who of [patient, operator])
      expect(await refusal(cancel(who))).toBe('409 illegal_move');
  });

  test('the patient is told when staff cancel, and sees why', async () => {
    await ok(cancel(operator, { reason: 'Нет реагента' }));
    expect(await seenByPatient()).toMatchObject({
      cancelledByLab: true,
      cancelReason: 'Нет реагента',
    });
    expect(await pushes()).toEqual(['Order cancelled']);
  });

  test('staff can cancel with the status alone', async () => {
    expect(await ok(move('cancelled'))).toMatchObject({ cancelledByLab: true, cancelReason: null });
  });

  test('a sample is not taken if the patient changed since the operator checked them', async () => {
    const { revision } = await ok(move('confirmed'));
    await ok(patient.patch('/me', { birthDate: '2001-01-01' }));
    expect(await refusal(move('sample_taken', { revision }))).toBe('409 order_changed');
    await ok(move('sample_taken', { revision: (await seenByPatient()).revision }));
  });
});

describe('changing tests', () => {
  test("the patient sees what was added, at the order date's price, and what was dropped", async () => {
    await lab.add.promotion([ferritin], { discountPercent: 20, endsAt: '2027-03-11' });
    lab.clock.set('2027-03-12T09:00:00Z');
    operator = await lab.operator();
    expect((await ok(add(ferritin))).total).toBe('1312.00');
    await ok(drop(blood));
    expect(await seenByPatient()).toMatchObject({
      testIds: [ferritin.id],
      total: '632.00',
      revision: order.revision + 2,
      changes: [
        { kind: 'added', name: 'Ферритин', amount: '632.00', at: '2027-03-12T09:00:00.000Z' },
        { kind: 'dropped', testId: blood.id, amount: '680.00' },
      ],
    });
    expect(await pushes()).toEqual(['Order changed', 'Order changed']);
  });

  test('a repeat changes nothing and tells nobody', async () => {
    expect(await ok(add(blood))).toEqual(order);
    expect(await ok(drop(ferritin))).toEqual(order);
    expect(await pushes()).toEqual([]);
  });

  test('the last test stays, an unpriced one is refused, and the sample ends changes', async () => {
    expect(await refusal(drop(blood))).toBe('409 last_test');
    expect(await refusal(add(await lab.add.test(lab.city, { price: null })))).toBe(
      '400 tests_unavailable',
    );
    await advance(operator, order, 'sample_taken');
    expect(await refusal(add(ferritin))).toBe('409 not_changeable');
    expect((await seenByPatient()).changes).toEqual([]);
  });
});

test("another patient and another office's operator find no such order", async () => {
  const elsewhere = await lab.operator(await lab.add.office(lab.city));
  for (const who of [await lab.patient(), elsewhere]) {
    await who.get(`/orders/${order.id}`).expect(404);
    await cancel(who).expect(404);
    for (const q of ['', order.number, patient.user.phone, 'Соколова']) {
      expect((await ok(who.get('/orders', { q, officeId: lab.office.id }))).items).toEqual([]);
    }
  }
  await add(ferritin, elsewhere).expect(404);
  await drop(blood, elsewhere).expect(404);
});

test('each read and change by an operator is in the audit log', async () => {
  await ok(operator.get('/orders', { q: order.number }));
  await ok(operator.get(`/orders/${order.id}`));
  await ok(add(ferritin));
  await ok(move('confirmed'));
  const actions = lab.db('auditLog').whereRaw('? = any (order_ids)', [order.id]).orderBy('id');
  expect(await actions.pluck('action')).toEqual([
    'list orders',
    'read order',
    'add a test',
    'set status confirmed',
  ]);
});
