import { ok, refusal } from '../../support/client';
import { useLab } from '../../support/lab';
import { currentResults, publishValues } from '../../support/results';
import { reason, setDeskScene } from './desk-scene';

const lab = useLab();
let operator, patient, haemoglobin, glucose, newOrder, published, sheetOf;

beforeEach(async () => {
  ({ operator, patient, haemoglobin, glucose, newOrder, published, sheetOf } =
    await setDeskScene(lab));
});

test("a draft is kept, can't be overwritten unseen, and loses what is published", async () => {
  const order = await newOrder();
  const save = (version, entries) =>
    operator.put(`/orders/${order.id}/draft`, { version, entries });
  const typed = [
    { key: haemoglobin.id, value: '12,,', confirmed: true },
    { key: glucose.id, value: '5' },
  ];
  const { version } = await ok(save(0, typed));
  expect(await refusal(save(0, []))).toBe('409 draft_changed');
  expect((await sheetOf(order)).draft).toMatchObject({ version, entries: typed });
  expect(await currentResults(patient, order)).toEqual([]);
  await ok(save(0, typed));

  await ok(publishValues(operator, order, [[glucose, 5]]));
  expect((await sheetOf(order)).draft.entries).toEqual([typed[0]]);
});

test('a draft keeps its version and its other rows when the order is complete', async () => {
  const order = await published(125);
  const entries = [{ key: haemoglobin.id, value: '152' }];
  const { version } = await ok(operator.put(`/orders/${order.id}/draft`, { version: 0, entries }));
  await ok(publishValues(operator, order, [[glucose, 5]]));
  expect((await sheetOf(order)).draft).toMatchObject({ version, entries });
});

const publishing = (entry) => (order) =>
  publishValues(operator, order, [[haemoglobin, entry]], { reason });
const after = (first, second) => async (order) => {
  await ok(publishing(first)(order));
  return publishing(second)(order);
};
test.each([
  [
    'outlasts new ranges',
    { value: '152' },
    ({ id }) => operator.patch(`/orders/${id}/patient`, { sex: 'm', reason }),
    1,
  ],
  ['outlasts a withdrawal', { value: '152' }, publishing({ withdraw: true }), 1],
  ['goes with its own withdrawal', { value: '' }, publishing({ withdraw: true }), 0],
  [
    'brings no withdrawn value back',
    { value: '125', rangeLow: '100' },
    publishing({ withdraw: true }),
    0,
  ],
  ['does not withdraw the right value too', { value: '' }, after({ withdraw: true }, 125), 0],
  ['goes with its own range', { rangeLow: '100' }, publishing({ value: 125, rangeLow: 100 }), 0],
  ['is left to its author alone by another value', { value: '152' }, publishing(130), 0, 1],
  ['stays gone once it is published and corrected', { value: '152' }, after(152, 130), 0],
  [
    'stays gone once it is published and withdrawn',
    { value: '152' },
    after(152, { withdraw: true }),
    0,
  ],
])('a typed change to a published value %s', async (_, typed, change, shared, contested = 0) => {
  const order = await published(125);
  const entries = [{ key: haemoglobin.id, ...typed }];
  await ok(operator.put(`/orders/${order.id}/draft`, { version: 0, entries }));
  await ok(change(order));
  const { draft } = await sheetOf(order);
  expect([draft.entries.length, draft.contested.length]).toEqual([shared, contested]);
});

test('a value saved from a screen that had not yet shown the published one is not shared', async () => {
  const order = await published(125);
  const entries = [{ key: haemoglobin.id, value: '152' }];
  const save = (version, reportVersion) =>
    operator.put(`/orders/${order.id}/draft`, { version, reportVersion, entries });
  await ok(save(0, 0));
  expect((await sheetOf(order)).draft).toMatchObject({ entries: [], contested: entries });
  await ok(save(1, 1));
  expect((await sheetOf(order)).draft).toMatchObject({ entries, contested: [] });
});

test('a value that a colleague types over and publishes stays with its author alone', async () => {
  const [order, colleague] = [await newOrder(), await lab.operator()];
  const [mine, theirs] = ['152', '125'].map((value) => [{ key: haemoglobin.id, value }]);
  const path = `/orders/${order.id}/draft`;
  await ok(operator.put(path, { version: 0, entries: mine }));
  await ok(colleague.put(path, { version: 1, entries: theirs }));
  await ok(publishValues(colleague, order, [[haemoglobin, '125']]));
  expect((await sheetOf(order)).draft).toMatchObject({ entries: [], contested: mine });
  expect((await sheetOf(order, colleague)).draft).toMatchObject({ entries: [], contested: [] });
});

test('a published comment does not come back as a question when its value is corrected', async () => {
  const order = await published(125);
  const entries = [{ key: haemoglobin.id, comment: 'Повтор' }];
  await ok(operator.put(`/orders/${order.id}/draft`, { version: 0, entries }));
  for (const change of [{ value: 125, comment: 'Повтор' }, 130]) {
    await ok(publishing(change)(order));
    expect((await sheetOf(order)).draft).toMatchObject({ entries: [], contested: [] });
  }
});

test("an empty save from an outdated window does not turn the draft's version back", async () => {
  const order = await newOrder();
  const save = (version, entries) =>
    operator.put(`/orders/${order.id}/draft`, { version, entries });
  for (const version of [0, 1]) await ok(save(version, [{ key: glucose.id, value: '5' }]));
  await ok(publishValues(operator, order, [[glucose, 5]]));
  expect((await sheetOf(order)).draft).toMatchObject({ version: 2, entries: [] });
  expect(await refusal(save(0, []))).toBe('409 draft_changed');
});
