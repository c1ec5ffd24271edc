import fc from 'fast-check';
import { ok, refusal } from '../../support/client';
import { obr, obx, resent } from '../../support/hl7';
import { useLab } from '../../support/lab';
import { useLabFeed } from '../../support/lab-feed';
import { publishValues, reportOf } from '../../support/results';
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

test.each([
  ['C', 11, 'C', true],
  ['W', 11, 'C', true],
  ['F', 11, 'C', true],
  ['F', 11, 'F', true],
  ['F', 12, 'F', false],
  ['F', 13, 'F', false],
])(
  'a %s of %d:00 against a %s of 12:00 is listed as older: %s',
  async (late, hour, first, older) => {
    const order = await feed.order([panel]);
    await feed.send(order.message([as(first, '7')], { 22: '202001011200' }));
    await feed.send(order.message([as('P', '8')], { 22: '202001011400' }));
    await feed.send(order.message([as(late, '6')], { 22: `20200101${hour}00` }));
    expect(await feed.waiting()).toMatchObject([{ reason: 'conflict', rows: [{ older }] }]);
  },
);

test('a correction that the lab has undone does not apply when it comes last', async () => {
  const order = await feed.order([panel]);
  await feed.send(order.message([as('C', '7')], { 22: '202001011000' }));
  await feed.send(order.message([as('C', '7')], { 22: '202001011200' }));
  await feed.send(order.message([as('C', '6')], { 22: '202001011100' }));
  expect([await order.shown(), await feed.reasons()]).toEqual([['7'], ['conflict']]);
});

describe("the lab's last word, if an older one comes while it waits", () => {
  const at = (hour, more) => ({ 22: `20200101${hour}00`, ...more });
  async function accept() {
    const items = await feed.waiting();
    expect(items).toMatchObject([
      { reason: 'conflict', rows: [{ superseded: false, older: false }] },
    ]);
    await ok(feed.release(items[0], { replacements: [{ reason: 'Сверено' }] }));
  }

  test('is not out of date', async () => {
    const order = await feed.order([panel]);
    const send = (value, hour) => feed.send(order.message([as('C', value)], at(hour)));
    await send(5, 10);
    await send(6, 11);
    await send(5, 13);
    await send(8, 12);
    await accept();
    expect(await order.shown()).toEqual(['5']);
  });

  test.each([
    ['C', ['7']],
    ['W', []],
  ])('is not lost when it is assigned (%s)', async (status, shown) => {
    const order = await feed.order([panel]);
    await feed.send(order.message([as(status, '7')], at(12, { 2: 'unknown' })));
    await feed.send(order.message([as('C', '6')], at(11)));
    await ok(feed.release((await feed.waiting())[0], { orderId: order.id }));
    await accept();
    expect([await order.shown(), await feed.reasons()]).toEqual([shown, []]);
  });
});

describe('with no OBR-22 to order them', () => {
  const at = (hour) => hour && `20200101${hour}00`;
  const stamped = (order, status, value, { sent, analysed, reported }) =>
    order.message(
      [obx(glucose, value, { 11: status, 19: at(analysed) })],
      { 22: at(reported) },
      {},
      { 7: at(sent) },
    );

  test.each([
    ['C', { sent: 12 }, { sent: 11 }, ['7'], ['conflict']],
    ['C', { sent: 12, reported: 10 }, { sent: 11, reported: 10 }, ['7'], ['conflict']],
    ['C', { sent: 12, analysed: 11 }, { sent: 13, analysed: 10 }, ['7'], ['conflict']],
    ['C', { sent: 12 }, { sent: 12 }, ['6'], []],
    ['C', { sent: 12 }, { analysed: 10 }, ['6'], []],
    ['C', { sent: 14, analysed: 10 }, { sent: 12, analysed: 11 }, ['6'], []],
    ['W', { sent: 12, analysed: 11 }, { sent: 13, analysed: 10 }, [], []],
  ])(
    'a %s after a correction to 7 at %j, itself at %j, shows %j',
    async (status, first, second, ...expected) => {
      const order = await feed.order([panel]);
      await feed.send(stamped(order, 'C', '7', first));
      await feed.send(stamped(order, status, '6', second));
      expect([await order.shown(), await feed.reasons()]).toEqual(expected);
    },
  );

  test('a late correction gets no younger by being sent again', async () => {
    const order = await feed.order([panel]);
    const late = stamped(order, 'C', '6', { sent: 11 });
    for (const message of [stamped(order, 'C', '7', { sent: 12 }), late, resent(late)])
      await feed.send(message);
    expect([await order.shown(), await feed.reasons()]).toEqual([['7'], ['conflict']]);
  });

  test('status U releases no preliminary value that came late', async () => {
    const order = await feed.order([panel]);
    await feed.send(stamped(order, 'P', '7', { sent: 12 }));
    await feed.send(stamped(order, 'P', '6', { sent: 11 }));
    await feed.send(stamped(order, 'U', '', { sent: 13 }));
    expect([await order.shown(), await feed.reasons()]).toEqual([[], ['unshowable']]);
  });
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
    await ok(feed.release(items[0], { replacements: [{ reason: 'Повтор', withdraw }] }));
    expect((await order.results())[0]).toMatchObject({ display: '9', corrections });
  },
);

test('a conflict over a range or a note is listed with what differs', async () => {
  const order = await feed.order([panel]);
  await feed.send(order.message([as('F', '5')]));
  await feed.send(order.message([obx(glucose, '5', { 7: '3-4,5' }), 'NTE|1||Хилёз']));
  expect(await feed.waiting()).toMatchObject([
    { rows: [{ range: '3-4,5', comment: 'Хилёз', published: { range: { low: '4', high: '6' } } }] },
  ]);
});

test('the right value can follow a withdrawn one at the desk, though its test is closed', async () => {
  const order = await feed.order([panel]);
  const index = { code: 'IDX^Индекс', unit: '%' };
  await feed.send(order.message([as('F', '5'), obx(index, '1')]));
  await feed.send(order.message([as('W'), obx(index, '', { 11: 'W' })]));
  const { rows } = await ok(feed.operator.get(`/orders/${order.id}/entry-sheet`));
  expect(rows).toMatchObject([
    { key: glucose.id, current: null, range: { low: '4' } },
    { omitted: true },
    { name: 'Индекс', current: null, unit: '%' },
  ]);
  const results = rows.filter(({ omitted }) => !omitted).map(({ key }) => ({ key, value: '6' }));
  await ok(feed.operator.post(`/orders/${order.id}/results`, { results }));
  expect(await order.results()).toMatchObject([{ display: '6' }, { display: '6', unit: '%' }]);
});

describe('two values in conflict', () => {
  const corrected = { reason: 'Повтор' };
  const withdrawn = { reason: 'Проба Иванова', withdraw: true };
  let order, item;
  beforeEach(async () => {
    order = await feed.order([panel]);
    await feed.send(order.message([as('F', '5.11'), obx(urea, '<3.33')]));
    await feed.send(order.message([as('F', '9'), obx(urea, '4')]));
    [item] = await feed.waiting();
  });

  test('are each answered for', async () => {
    expect(await refusal(feed.release(item, { replacements: [corrected] }))).toBe(
      '409 reason_required',
    );
    await ok(feed.release(item, { replacements: [corrected, withdrawn] }));
    expect(await order.results()).toMatchObject([
      { display: '9', corrections: [{ ...corrected, was: { display: '5.11' } }] },
      { display: '4', corrections: [] },
    ]);
    expect(JSON.stringify(await reportOf(order.owner, order))).not.toMatch(/<3\.33|Иванов/);
  });

  test('replace nothing that the operator has not seen', async () => {
    await ok(publishValues(feed.operator, order, [[glucose, '7']], corrected));
    const answer = {
      replacements: [withdrawn, withdrawn],
      expectedVersion: item.order.reportVersion,
    };
    expect(await refusal(feed.release(item, answer))).toBe('409 value_changed');
    expect([await order.shown(), await feed.reasons()]).toEqual([['7', '<3.33'], ['conflict']]);
  });

  test('are listed with what the lab has corrected since, which stays', async () => {
    await feed.send(order.message([as('C', '7')]));
    expect(await feed.waiting()).toMatchObject([
      { rows: [{ superseded: true }, { superseded: false }] },
    ]);
    await ok(feed.release(item, { replacements: [null, corrected] }));
    expect(await order.shown()).toEqual(['7', '4']);
  });
});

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

describe('rows of one code with no sub-id, such as F5 for a final 5', () => {
  async function outcomeOf(type, messages) {
    const order = await feed.order([panel]);
    const row = (said) => obx(glucose, said.slice(1), { 2: type, 11: said[0] });
    for (const rows of messages.split(', ')) {
      const message = order.message(rows.split(' ').map(row));
      for (const copy of [message, resent(message)]) await feed.send(copy);
    }
    return { order, seen: [await order.shown(), await feed.reasons()] };
  }

  test.each([
    ['F5, F5 C6', ['5'], ['ambiguous']],
    ['F5, C6 F5', ['5'], ['ambiguous']],
    ['F5 C6', [], ['ambiguous']],
    ['F5, F5 W', [], []],
    ['F5, C6 W5', [], ['ambiguous']],
    ['F5 F6, F5 C7', ['5', '7'], []],
    ['F5, F5 B6', ['5', '6'], []],
  ])('as values, %s shows %j', async (messages, ...expected) => {
    expect((await outcomeOf('NM', messages)).seen).toEqual(expected);
  });

  test.each([
    ['Fa, Fa Cb', ['a'], ['conflict']],
    ['Fa Cb', [], ['conflict']],
    ['Fa Fb, Cc', ['a\nb'], ['conflict']],
    ['Fa Fb, Bc', ['a\nb'], ['conflict']],
    ['Fa Fb, Wb', [], []],
    ['Fa Fb, Wa Wb, Cc', ['c'], []],
    ['Fa Fb Fc, Fa Db Fc', [], ['ambiguous']],
    ['Fa Fb, Ca Cb Cc', ['a\nb\nc'], []],
    ['Fa Fb, Fa Fb Bc', ['a\nb\nc'], []],
  ])('as lines, %s shows %j', async (messages, ...expected) => {
    expect((await outcomeOf('TX', messages)).seen).toEqual(expected);
  });

  test('a correction under an OBR of its own does not stand beside the old value', async () => {
    const { order } = await outcomeOf('NM', 'F5');
    await feed.send(order.message([as('F', '5'), obr(order, panel, { 3: 'rerun' }), as('C', '6')]));
    expect([await order.shown(), await feed.reasons()]).toEqual([['5'], ['ambiguous']]);
  });

  test('an operator can say that fewer lines are the whole text', async () => {
    const { order } = await outcomeOf('TX', 'Fa Fb, Cc');
    await ok(feed.release((await feed.waiting())[0], { replacements: [{ reason: 'Сверено' }] }));
    expect([await order.shown(), await feed.reasons()]).toEqual([['c'], []]);
  });
});
