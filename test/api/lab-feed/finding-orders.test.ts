import { ok, refusal } from '../../support/client';
import { obr, obx, oru, resent, segment } from '../../support/hl7';
import { useLab } from '../../support/lab';
import { useLabFeed } from '../../support/lab-feed';
import { addFedTests } from './fed-tests';

const lab = useLab();
const feed = useLabFeed(lab);
let panel, glucose, urea;

beforeAll(async () => {
  ({ panel, glucose, urea } = await addFedTests(lab));
});

const as = (status, value = '') => obx(glucose, value, { 11: status });

test('ORC-2 names it too, but not against OBR-2', async () => {
  const [order, other] = [await feed.order([panel]), await feed.order([panel])];
  const orc = segment('ORC', { 2: order.number.replace('-', '') });
  await feed.send(oru(order.patient, [orc, obr(other, panel), as('F', '9')]));
  await feed.send(oru(order.patient, [orc, obr({ number: 'theirs' }, panel), as('F', '5')]));
  expect([await order.shown(), await other.shown(), await feed.reasons()]).toEqual([
    ['5'],
    [],
    ['no_order'],
  ]);
});

test('a filler number that served two like patients names neither', async () => {
  const [order, other] = [await feed.order([panel]), await feed.order([panel])];
  for (const each of [order, other]) await feed.send(each.message([as('I')], { 3: 'shared' }));
  await feed.send(order.message([as('F', '5')], { 2: '', 3: 'shared' }));
  expect(await feed.reasons()).toEqual(['no_order']);
});

test.each([
  ['patient_differs', {}, { sex: 'm' }, 409],
  ['patient_differs', {}, { birthDate: '1992-06-15' }, 409],
  ['patient_missing', {}, { birthDate: '' }, 204],
  ['patient_missing', {}, { sex: 'u' }, 204],
  ['sampling_time', { 7: '19800101' }, {}, 204],
])('%s: %j %j waits', async (reason, more, patient, status) => {
  const order = await feed.order([panel]);
  await feed.send(order.message([as('F', '5')], more, patient));
  expect((await order.read()).status).toBe('preliminary');
  const [item] = await feed.waiting();
  expect(item).toMatchObject({ reason, order: { number: order.number } });
  await feed.release(item).expect(status);
  expect(await order.shown()).toEqual(status === 204 ? ['5'] : []);
});

test("a cancelled order's result can be assigned once, and its withdrawal follows it", async () => {
  const [order, other] = [await feed.order([panel]), await feed.order([panel])];
  await ok(order.owner.post(`/orders/${order.id}/cancel`));
  await feed.send(order.message([as('F', '5')]));
  const [item] = await feed.waiting();
  expect([item.reason, await refusal(feed.release(item))]).toEqual([
    'order_cancelled',
    '409 not_releasable',
  ]);
  await ok(feed.release(item, { orderId: other.id }));
  expect(await refusal(feed.release(item, { orderId: other.id }))).toBe('409 already_handled');
  expect([await order.shown(), await other.shown()]).toEqual([[], ['5']]);

  await feed.send(order.message([as('W')]));
  expect([await other.shown(), await feed.reasons()]).toEqual([[], ['order_cancelled']]);
});

test('a withdrawal applies at once, whoever the patient is', async () => {
  const order = await feed.order([panel]);
  await feed.send(order.message([as('F', '5')]));
  await feed.send(order.message([as('W'), obx(urea, '3')], {}, { sex: 'm' }));
  expect([await order.shown(), await feed.reasons()]).toEqual([[], ['patient_differs']]);
});

test.each([
  ['W', { 2: 'lost-1' }, {}, []],
  ['C', { 2: '', 3: 'lost-2' }, {}, ['6']],
  ['W', {}, { sex: '' }, []],
  ['C', {}, { sex: '' }, ['6']],
])(
  'a release honours the %s that came while it waited (%j)',
  async (status, more, patient, shown) => {
    const order = await feed.order([panel]);
    for (const row of [as('F', '5'), as(status, '6')])
      await feed.send(order.message([row], more, patient));
    await ok(feed.release((await feed.waiting())[0], { orderId: order.id }));
    expect([await order.shown(), await feed.reasons()]).toEqual([shown, []]);
  },
);

test('a release honours a later withdrawal that names no patient', async () => {
  const order = await feed.order([panel]);
  await feed.send(order.message([as('F', '5')], { 2: 'lost-3' }));
  await feed.send(oru({}, [obr({ number: 'lost-3' }, panel), as('W')]));
  await ok(feed.release((await feed.waiting())[0], { orderId: order.id }));
  expect(await order.shown()).toEqual([]);
});

test("an office's operator sees only its orders' items, and every look is audited", async () => {
  const order = await feed.order([panel]);
  const attachment = order.message([as('F', '5'), obx(glucose, '^AP^pdf^Base64^x', { 2: 'ED' })]);
  await feed.send(attachment);
  await feed.send(order.message([as('F', '5')], { 2: 'unknown' }));
  const [own, unmatched] = await feed.waiting();
  expect(await lab.deps.metrics.metrics()).toContain('lab_feed_waiting{reason="no_order"} 1');

  const local = await lab.operator(lab.office);
  const dismiss = ({ id }) => local.post(`/lab-feed/waiting/${id}/dismiss`, { reason: 'Выдано' });
  expect((await ok(local.get('/lab-feed/waiting'))).items).toEqual([own]);
  expect(await ok(local.get('/lab-feed/waiting/count'))).toEqual({ count: 1 });
  await dismiss(unmatched).expect(404);
  await ok(dismiss(own));
  await feed.send(resent(attachment));
  expect([await order.shown(), await feed.reasons()]).toEqual([['5'], ['no_order']]);
  expect(await lab.db('auditLog').where({ operatorId: local.user.id }).orderBy('id')).toMatchObject(
    ['read', 'dismiss'].map((deed) => ({
      action: `${deed} lab message ${own.messageId}`,
      orderIds: [order.id],
    })),
  );
});
