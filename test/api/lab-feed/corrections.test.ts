import fc from 'fast-check';
import { ok, refusal } from '../../support/client';
import { obx, resent } from '../../support/hl7';
import { useLab } from '../../support/lab';
import { useLabFeed } from '../../support/lab-feed';
import { publishValues } from '../../support/results';
import { addFedTests } from './fed-tests';

const lab = useLab();
const feed = useLabFeed(lab);
const MICROBE = { code: 'ORG^Микроорганизм' };
let panel, glucose, urea;

beforeAll(async () => {
  ({ panel, glucose, urea } = await addFedTests(lab));
});

const as = (status, value = '') => obx(glucose, value, { 11: status });
const isolate = (subId, name, status = 'F') =>
  obx(MICROBE, name, { 2: 'ST', 4: subId, 11: status });

test('no repeat of an earlier message undoes a later one', async () => {
  const step = fc.oneof(fc.constantFrom('C', 'W'), fc.nat(9));
  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 6, maxLength: 10 }), async (steps) => {
      const order = await feed.order([panel]);
      const sent = [];
      let expected;
      for (const [turn, status] of ['F', ...steps].entries()) {
        if (typeof status === 'number') {
          await feed.send(resent(sent[status % sent.length]));
        } else {
          sent.push(order.message([as(status, turn)]));
          await feed.send(sent.at(-1));
          expected = status === 'W' ? [] : [String(turn)];
        }
        expect(await order.shown()).toEqual(expected);
      }
    }),
    { numRuns: 12 },
  );
});

test("a repeat does not undo an operator's correction", async () => {
  const order = await feed.order([panel]);
  await feed.send(order.message([as('C', '5')]));
  await ok(publishValues(feed.operator, order, [[glucose, '7']], { reason: 'Повтор' }));
  await feed.send(order.message([as('C', '5'), obx(urea, '3')]));
  expect([await order.shown(), await feed.reasons()]).toEqual([['7', '3'], []]);
});

test.each([
  ['C', 'C', ['7']],
  ['C', 'W', []],
  ['W', 'C', ['7']],
])('a %s that a later %s overtook is left to an operator', async (late, first, shown) => {
  const order = await feed.order([panel]);
  await feed.send(order.message([as('F', '5')], { 22: '202001011300' }));
  await feed.send(order.message([as(first, '7')], { 22: '202001011200' }));
  await feed.send(order.message([as(late, '6')], { 22: '202001011100' }));
  expect([await order.shown(), await feed.reasons()]).toEqual([shown, ['conflict']]);
});

test('a correction back to an earlier one is left to an operator', async () => {
  const order = await feed.order([panel]);
  for (const value of ['5', '6', '5']) await feed.send(order.message([as('C', value)]));
  expect([await order.shown(), await feed.reasons()]).toEqual([['6'], ['conflict']]);
});

test.each([
  [false, [{ was: { display: '5' } }]],
  [true, []],
])(
  'a differing final waits while the rest is shown (withdraw: %s)',
  async (withdraw, corrections) => {
    const order = await feed.order([panel]);
    await feed.send(order.message([as('F', '5')]));
    const differing = order.message([as('F', '9'), obx(urea, '3')], { 3: 'another filler' });
    for (const message of [differing, resent(differing)]) await feed.send(message);
    expect(await order.shown()).toEqual(['5', '3']);
    const items = await feed.waiting();
    expect(items).toMatchObject([
      { reason: 'conflict', rows: [{ display: '9', published: { display: '5' } }] },
    ]);
    expect(await refusal(feed.release(items[0]))).toBe('409 reason_required');
    await ok(feed.release(items[0], { replacement: { reason: 'Повтор', withdraw } }));
    expect((await order.results())[0]).toMatchObject({ display: '9', corrections });
  },
);

test('a repeated code keeps its row when it comes alone', async () => {
  const order = await feed.order([panel]);
  await feed.send(order.message([isolate(1, 'a'), isolate(2, 'b'), isolate(3, 'c')]));
  for (const row of [isolate(3, 'd', 'C'), isolate(1, '', 'D'), isolate(4, 'e', 'B')]) {
    await feed.send(order.message([row]));
  }
  expect([await order.shown(), await feed.reasons()]).toEqual([['b', 'd', 'e'], []]);
});

test('with no sub-id, a correction to one of two is not guessed at', async () => {
  const order = await feed.order([panel]);
  await feed.send(order.message([isolate('', 'a'), isolate('', 'b')]));
  await feed.send(order.message([isolate('', 'c', 'C')]));
  expect([await order.shown(), await feed.reasons()]).toEqual([['a', 'b'], ['ambiguous']]);
});
