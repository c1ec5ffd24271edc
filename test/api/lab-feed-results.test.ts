import { shownFlag } from '@lab/core/rules/flag';
import fc from 'fast-check';
import { ok } from '../support/client';
import { obr, obx, oru, resent, segment } from '../support/hl7';
import { useLab } from '../support/lab';
import { useLabFeed } from '../support/lab-feed';
import { refusal } from '../support/orders';
import { publishValues, reportOf } from '../support/results';

const lab = useLab();
const feed = useLabFeed(lab);
const MICROBE = { code: 'ORG^Микроорганизм' };
let panel, single, hiv, glucose, urea;

beforeAll(async () => {
  const ranges = [{ low: 4, high: 6 }];
  panel = await lab.add.test(lab.city, { analytes: [{ loinc: '14749-6', ranges }, {}] });
  [glucose, urea] = panel.analytes;
  single = await lab.add.test(lab.city, { analytes: [glucose] });
  hiv = await lab.add.test(lab.city, { sensitive: true });
});

const as = (status, value = '') => obx(glucose, value, { 11: status });
const isolate = (subId, name, status = 'F') =>
  obx(MICROBE, name, { 2: 'ST', 4: subId, 11: status });

describe('what is released', () => {
  test('a pending row keeps its test open, and a final OBR closes it with one push', async () => {
    const order = await feed.order([panel]);
    await ok(order.owner.post('/me/devices', { token: order.id, platform: 'ios' }));
    await feed.send(order.message([as('P', '5')], { 7: '202003050815' }));
    expect(await order.read()).toMatchObject({
      status: 'in_progress',
      takenAt: '2020-03-05T05:15:00.000Z',
    });
    expect(await order.shown()).toEqual([]);

    const final = order.message([obx(glucose, '6,10', { 3: '14749-6^Glucose^LN' })]);
    await Promise.all([final, final, resent(final), resent(final)].map(feed.send));
    expect(await order.results()).toMatchObject([
      { key: glucose.id, display: '6.10', flag: 'high' },
    ]);
    expect((await order.read()).status).toBe('completed');
    await lab.jobsDone();
    expect(lab.inbox.pushes.filter(({ to }) => to === order.id)).toHaveLength(1);
  });

  test('status U releases the last preliminary value', async () => {
    const order = await feed.order([panel]);
    for (const row of [as('P', '5'), as('P', '5.5'), as('U')])
      await feed.send(order.message([row]));
    expect(await order.shown()).toEqual(['5.5']);
  });

  test("the lab's range and marks are shown, and ours never judges another unit", async () => {
    const order = await feed.order([panel]);
    const rows = [obx(glucose, '90', { 6: 'mg/dL' }), obx(urea, '30', { 7: '<30', 8: 'HH' })];
    await feed.send(order.message(['NTE|1||Хилёз', ...rows, 'NTE|1||Повторено']));
    const results = await order.results();
    expect(results).toMatchObject([
      { range: null, flag: 'none', comment: 'Хилёз' },
      { range: { text: '<30' }, flag: 'normal', marks: ['critical'], comment: 'Повторено' },
    ]);
    expect(shownFlag(results[1])).toBe('abnormal');
  });

  test('a cancelled OBR marks its whole test not performed; an empty final one closes nothing', async () => {
    const order = await feed.order([panel]);
    await feed.send(order.message([]));
    expect((await order.read()).status).toBe('in_progress');
    await feed.send(order.message(['NTE|1||Сгусток'], { 25: 'X' }));
    const [{ notPerformed }] = (await reportOf(order.owner, order)).groups;
    expect(notPerformed).toMatchObject([{ reason: 'Сгусток' }, { reason: 'Сгусток' }]);
  });

  test('an unknown value shares the veil of its test or its parent, and with neither is veiled', async () => {
    const order = await feed.order([panel, hiv]);
    const extra = (value) => obx({ code: `X${value}^Иное` }, value);
    const reflex = (filler) => obr({}, { code: 'REFLEX' }, { 3: filler });
    await feed.send(
      order.message([
        ...[extra('1'), reflex('r1'), extra('2')],
        ...[obr(order, hiv), extra('3'), reflex('r2'), extra('4')],
        ...[obr(order, { code: 'OTHER' }), extra('5')],
      ]),
    );
    await feed.send(oru(order.patient, [reflex('r1'), extra('6')]));
    const veils = (await order.results()).map(({ display, sensitive }) => [display, sensitive]);
    expect(Object.fromEntries(veils)).toEqual({
      1: false,
      2: false,
      3: true,
      4: true,
      5: true,
      6: false,
    });
  });

  test('a sensitive analyte that was not ordered is veiled under any test', async () => {
    const order = await feed.order([panel]);
    await feed.send(order.message([obx(hiv.analytes[0], '1')]));
    expect(await order.results()).toMatchObject([{ sensitive: true }]);
  });

  test('what stands beside a sensitive value or follows from it is veiled too', async () => {
    const order = await feed.order([panel, hiv]);
    const added = (code) => obr({}, { code });
    const rows = [as('F', '5'), added('COMBO'), obx(hiv.analytes[0], '1')];
    rows.push(obx({ code: 'SCO' }, '900'), added('BLOT'), obx({ code: 'GP120' }, '3'));
    await feed.send(order.message(rows));
    const results = await order.results();
    expect(results.map(({ sensitive }) => sensitive)).toEqual([false, true, true, true]);
  });

  test('the note of an OBR with a sensitive value stays behind the veil', async () => {
    const order = await feed.order([panel, hiv]);
    await feed.send(order.message([as('F', '5')]));
    await feed.send(order.message(['NTE|1||ВИЧ', as('C', '6'), obx(hiv.analytes[0], '1')]));
    const [open, veiled] = await order.results();
    expect(JSON.stringify(open)).not.toContain('ВИЧ');
    expect(veiled).toMatchObject({ sensitive: true, comment: 'ВИЧ' });
  });

  test("a code that is ours by chance, or against its LOINC, keeps the lab's name", async () => {
    const other = await lab.add.test(lab.city, { analytes: [{ loinc: '2276-4' }] });
    const order = await feed.order([single, other]);
    await feed.send(
      order.message([
        obx(glucose, '1', { 3: `${glucose.code}^Ferritin^L^2276-4^^LN` }),
        obx({ code: `${urea.code}^Индекс`, unit: '%' }, '2'),
        obx({ code: `${hiv.analytes[0].code}^Иное`, unit: '%' }, '3'),
      ]),
    );
    expect(await order.results()).toMatchObject([
      { name: 'Ferritin', analyteId: null },
      { name: 'Индекс', analyteId: null },
      { name: 'Иное', analyteId: null, sensitive: true },
    ]);
  });

  test('an analyte that was not ordered is known by its code and unit', async () => {
    const order = await feed.order([single]);
    await feed.send(order.message([obx(urea, '2')]));
    expect(await order.results()).toMatchObject([{ analyteId: urea.id }]);
    await feed.send(order.message([obx({ code: urea.code }, '', { 11: 'W' })]));
    expect(await order.shown()).toEqual([]);
  });

  test('a new note that no new value carries is listed, once', async () => {
    const order = await feed.order([panel]);
    for (const [turn, note] of ['Хилёз', 'Хилёз', 'Пересдать', 'Пересдать'].entries()) {
      await feed.send(order.message([`NTE|1||${note}`, as('F', '5')], { 22: `2020010${turn}` }));
    }
    expect(await order.results()).toMatchObject([{ comment: 'Хилёз' }]);
    expect(await feed.waiting()).toMatchObject([
      { reason: 'unshowable', rows: [{ display: 'Пересдать' }] },
    ]);
  });

  test.each([
    ['its value', [isolate(1, 'a')], ''],
    ['a final OBR without it', [], 'F'],
  ])('a pending row that we do not know keeps the order open until %s', async (_, rows, status) => {
    const order = await feed.order([single]);
    const partial = order.message([as('F', '5'), isolate(1, '', 'I')], { 4: 'THEIRS' });
    await feed.send(partial);
    expect([await order.shown(), (await order.read()).status]).toEqual([['5'], 'in_progress']);
    await feed.send(order.message([as('F', '5'), ...rows], { 4: 'THEIRS', 25: status }));
    await feed.send(resent(partial));
    expect((await order.read()).status).toBe('completed');
  });

  test('an analyte that two ordered tests report is one value', async () => {
    const order = await feed.order([panel, single]);
    await feed.send(order.message([as('F', '5'), obr(order, single), as('F', '5')]));
    await feed.send(oru(order.patient, [obr(order, single), as('C', '6')]));
    expect(await order.shown()).toEqual(['6']);
  });
});

describe('corrections and repeats', () => {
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
});

describe('finding the order', () => {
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
    expect(
      await lab.db('auditLog').where({ operatorId: local.user.id }).orderBy('id'),
    ).toMatchObject(
      ['read', 'dismiss'].map((deed) => ({
        action: `${deed} lab message ${own.messageId}`,
        orderIds: [order.id],
      })),
    );
  });
});
