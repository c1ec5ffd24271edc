import { publish } from '@lab/server/features/results/publish';
import { ok } from '../support/client';
import { useLab } from '../support/lab';
import { advance, atOffice, refusal } from '../support/orders';
import { currentResults, orderInProgress, publishValues, reportOf } from '../support/results';

const lab = useLab();
let operator, patient, order, panel, glucose, crp;

const newOrder = (...tests) => orderInProgress(lab, { patient, operator, tests });
const send = (pairs, more) => publishValues(operator, order, pairs, more);
const results = () => currentResults(patient, order);
const status = async () => (await ok(patient.get(`/orders/${order.id}`))).status;
async function pushes() {
  await lab.jobsDone();
  return lab.inbox.pushes.filter(({ data }) => data.orderId === order.id).map(({ body }) => body);
}
async function orderOf(analyte) {
  const test = await lab.add.test(lab.city, { analytes: [analyte] });
  order = await newOrder(test);
  return test.analytes[0];
}

beforeAll(async () => {
  operator = await lab.operator();
  patient = await lab.patient({ locale: 'en' });
  await ok(patient.post('/me/devices', { token: 'phone', platform: 'ios' }));
  panel = await lab.add.test(lab.city, {
    analytes: [
      { name: 'Глюкоза', unitAliases: ['mmol/L'], ranges: [{ low: '4.1', high: '5.90' }] },
      { name: 'СРБ', unit: 'мг/л', ranges: [{ low: 0, high: 5 }] },
    ],
  });
  [glucose, crp] = panel.analytes;
});

beforeEach(async () => {
  order = await newOrder(panel);
});

describe('publishing', () => {
  test('a typed range judges the value, completes the order and tells the patient', async () => {
    await ok(
      send([
        [glucose, { value: 5.2, rangeLow: 3, rangeHigh: 5 }],
        [crp, '< 0,50'],
      ]),
    );

    expect(await results()).toMatchObject([
      { name: 'Глюкоза', unit: 'ммоль/л', value: 5.2, rangeLow: 3, rangeHigh: 5, flag: 'high' },
      { analyteId: crp.id, value: 0.5, comparator: '<', display: '<0.50', flag: 'normal' },
    ]);
    expect(await status()).toBe('completed');
    expect(await pushes()).toEqual([`Results ready for order #${order.number}`]);
  });

  test('0 is a value and a titre is text', async () => {
    await ok(
      send([
        [glucose, 0],
        [crp, '1:320'],
      ]),
    );
    expect(await results()).toMatchObject([
      { value: 0, display: '0', flag: 'low', range: { low: '4.1', high: '5.90' } },
      { value: null, textValue: '1:320', display: '1:320', flag: 'none' },
    ]);
  });

  test('a bad entry is refused by name, and nothing is published', async () => {
    const bad = ['5,9,1', '12abc', '', 2e15, { value: null }, { value: 5, textValue: 'пять' }];
    bad.push({ value: 5, rangeLow: 6, rangeHigh: 4 }, { value: 5, rangeHigh: '<4' });
    for (const entry of bad) {
      const { body } = await send([
        [crp, 1],
        [glucose, entry],
      ]).expect(400);
      expect(body).toMatchObject({
        message: expect.stringMatching(/^Глюкоза: /),
        keys: [glucose.id],
      });
    }
    await send([
      [glucose, 5],
      [glucose, 6],
    ]).expect(400);
    await send([[{ id: '987654' }, 5]]).expect(400);
    await send([[(await lab.add.test(lab.city)).analytes[0], 5]]).expect(400);
    expect(await results()).toEqual([]);
  });

  test('it starts when the sample is taken, and moves the order on by itself', async () => {
    order = await ok(patient.post('/orders', atOffice(lab.office, [panel])));
    expect(await refusal(send([[glucose, 5]]))).toBe('409 not_publishable');
    await advance(operator, order, 'sample_taken');
    await ok(send([[glucose, 5]]));
    expect(await status()).toBe('in_progress');
    expect(await reportOf(patient, order)).toMatchObject({
      progress: { ready: 1, total: 2 },
      groups: [{ awaited: [{ name: 'СРБ' }] }],
    });

    await ok(send([[crp, { notPerformed: 'Гемолиз' }]]));
    expect(await status()).toBe('completed');
    expect(await results()).toHaveLength(1);
    expect((await reportOf(patient, order)).groups[0].notPerformed).toMatchObject([
      { name: 'СРБ', reason: 'Гемолиз' },
    ]);
  });

  test('a cancelled order takes no result', async () => {
    order = await ok(patient.post('/orders', atOffice(lab.office, [panel])));
    await ok(patient.post(`/orders/${order.id}/cancel`));
    expect(await refusal(send([[glucose, 5]]))).toBe('409 not_publishable');
  });

  test('an analyte of two tests is one value, veiled if either test is', async () => {
    const secret = await lab.add.test(lab.city, { sensitive: true, analytes: [glucose] });
    order = await newOrder(panel, secret);
    await ok(
      send([
        [glucose, 9],
        [crp, 1],
        [glucose, 9],
      ]),
    );
    expect(await results()).toMatchObject([
      { name: 'СРБ', sensitive: false },
      { name: 'Глюкоза', sensitive: true },
    ]);
    expect(await status()).toBe('completed');
  });

  test('a test with no analytes takes one answer of its own', async () => {
    const test = await lab.add.test(lab.city, { name: 'Цитология', analytes: [] });
    order = await newOrder(test);
    const [{ key }] = (await ok(operator.get(`/orders/${order.id}/entry-sheet`))).rows;
    await ok(send([[{}, { key, textValue: 'Без особенностей' }]]));
    expect(await results()).toMatchObject([{ name: 'Цитология', display: 'Без особенностей' }]);
    expect(await status()).toBe('completed');
  });

  test('two instances publishing at once make one set of results and one push', async () => {
    const callers = [operator, operator.at(await lab.startInstance())];
    const pairs = [
      [glucose, 5],
      [crp, 1],
    ];
    await Promise.all(
      [...callers, ...callers].map((each) => ok(publishValues(each, order, pairs))),
    );
    expect(await lab.db('results').where({ orderId: order.id })).toHaveLength(2);
    expect(await pushes()).toHaveLength(1);
  });
});

describe('ranges', () => {
  test("age is judged on the sample's date in the order's city", async () => {
    lab.clock.set('2026-06-13T21:30:00Z');
    const analyte = await orderOf({
      ranges: [
        { sex: 'f', ageMaxYears: 33, high: 1 },
        { sex: 'f', ageMinYears: 34, high: 2 },
        { ageMinYears: 34, high: 3 },
      ],
    });
    lab.clock.reset();
    await ok(send([[analyte, 1.5]]));
    expect(await results()).toMatchObject([{ rangeLow: null, rangeHigh: 2, flag: 'normal' }]);
  });

  test('a conditional range is shown, and flags only once accepted', async () => {
    const analyte = await orderOf({
      ranges: [{ low: 1, high: 2, condition: 'Фолликулярная фаза' }],
    });
    await send([[analyte, { value: 3, acceptCondition: 'Беременность' }]]).expect(400);
    await ok(send([[analyte, 3]]));
    expect(await results()).toMatchObject([
      { flag: 'none', range: null, conditionalRanges: [{ condition: 'Фолликулярная фаза' }] },
    ]);

    const accepted = [[analyte, { value: 3, acceptCondition: 'Фолликулярная фаза' }]];
    await ok(send(accepted, { reason: 'Фаза уточнена' }));
    expect(await results()).toMatchObject([
      { flag: 'high', rangeHigh: 2, range: { condition: 'Фолликулярная фаза' } },
    ]);
  });

  test('a later catalogue changes neither a result nor its repeat or correction', async () => {
    const analyte = await orderOf({ name: 'Калий', ranges: [{ high: 5 }] });
    await ok(send([[analyte, 4]]));
    await lab.db('referenceRanges').where({ analyteId: analyte.id }).update({ high: 3 });
    await lab.db('analytes').where({ id: analyte.id }).update({ name: 'K', unit: 'мг/дл' });
    expect(await ok(send([[analyte, 4]]))).toMatchObject({ changed: 0 });
    expect(await results()).toMatchObject([{ name: 'Калий', unit: 'ммоль/л', rangeHigh: 5 }]);
    await ok(send([[analyte, 4.5]], { reason: 'Опечатка' }));
    expect(await results()).toMatchObject([{ unit: 'ммоль/л', rangeHigh: 5, flag: 'normal' }]);
  });

  test('a correction keeps a typed range until it is cleared', async () => {
    const reason = 'Опечатка';
    await ok(send([[glucose, { value: 5.2, rangeHigh: '5,0' }]]));
    await ok(send([[glucose, 5.3]], { reason }));
    expect(await results()).toMatchObject([{ range: { low: null, high: '5.0' }, flag: 'high' }]);
    await ok(send([[glucose, { value: 5.3, rangeLow: null, rangeHigh: null }]], { reason }));
    expect(await results()).toMatchObject([{ rangeHigh: 5.9, flag: 'normal' }]);
  });
});

describe('changing what is published', () => {
  beforeEach(() =>
    ok(
      send([
        [glucose, '7,41'],
        [crp, 1],
      ]),
    ),
  );

  test('the same values again change nothing and tell nobody', async () => {
    const before = await ok(patient.get(`/orders/${order.id}`));
    await ok(
      send(
        [
          [glucose, '7.41'],
          [crp, '1'],
        ],
        { reason: 'Повтор' },
      ),
    );
    expect(await ok(patient.get(`/orders/${order.id}`))).toEqual(before);
    expect(await pushes()).toHaveLength(1);
  });

  test('a correction needs a reason, and the patient sees what changed', async () => {
    expect(await refusal(send([[glucose, 4.71]]))).toBe('409 reason_required');
    expect(await refusal(send([[glucose, { notPerformed: 'Брак' }]]))).toBe('409 reason_required');
    await ok(send([[glucose, 4.71]], { reason: 'Ошибка при вводе' }));
    expect((await results())[0]).toMatchObject({
      display: '4.71',
      corrections: [{ reason: 'Ошибка при вводе', was: { display: '7.41', flag: 'high' } }],
    });
    expect(await pushes()).toContain(`The lab has changed the report for order #${order.number}`);
  });

  test("a withdrawal leaves the patient no trace of the value, and the lab's record whole", async () => {
    await ok(send([[glucose, 7.42]], { reason: 'Опечатка' }));
    expect(await refusal(send([[glucose, { withdraw: true }]]))).toBe('409 reason_required');
    const withdraw = () => ok(send([[glucose, { withdraw: true }]], { reason: 'Проба Иванова' }));
    await withdraw();
    expect(await withdraw()).toMatchObject({ changed: 0, status: 'completed' });
    expect(await results()).toMatchObject([{ name: 'СРБ' }]);

    await ok(send([[glucose, 5]]));
    const report = await reportOf(patient, order);
    expect(report.withdrawnAt).not.toBeNull();
    expect(report.groups[0].results[0]).toMatchObject({ display: '5', corrections: [] });
    expect(JSON.stringify(report)).not.toMatch(/"7\.4[12]"|Иванов/);
    const kept = lab.db('results').where({ orderId: order.id, key: glucose.id }).orderBy('seq');
    expect(await kept.pluck('value')).toEqual(['7.41', '7.42', null, '5']);
  });

  test('a late retry does not bring a withdrawn value back, but the right one may equal it', async () => {
    const { version } = await ok(send([[crp, { withdraw: true }]], { reason: 'Чужая проба' }));
    expect(await refusal(send([[crp, 1]]))).toBe('409 reason_required');
    expect(await ok(send([[crp, 1]], { expectedVersion: version }))).toMatchObject({ changed: 1 });
  });

  test("an operator can't overwrite a version that they have not seen", async () => {
    const seen = { reason: 'Опечатка', expectedVersion: 1 };
    await ok(send([[glucose, 5]], seen));
    await ok(send([[glucose, 5]], seen));
    expect(await refusal(send([[glucose, 6]], seen))).toBe('409 report_changed');
    expect(await refusal(send([[glucose, 6]], { expectedVersion: 1 }))).toBe('409 report_changed');
    expect((await results())[0].display).toBe('5');
    expect(await pushes()).toHaveLength(2);
  });

  test('the database refuses to rewrite a result', async () => {
    await expect(lab.db('results').update({ digits: '1' })).rejects.toThrow('only appended');
    await expect(lab.db('results').delete()).rejects.toThrow('only appended');
  });
});

describe("what a lab's system sends", () => {
  const number = (digits) => ({
    state: 'final',
    value: { kind: 'number', comparator: null, digits },
  });
  const feed = (observations, options) =>
    lab.db.transaction((db) => publish({ db, now: lab.clock.now }, order, observations, options));

  test("the catalogue's range judges only its own unit, in any listed spelling", async () => {
    await feed([
      { key: glucose.id, ...number('05.100'), unit: 'mmol/l' },
      { key: crp.id, ...number('9'), unit: 'мг/дл' },
    ]);
    expect(await results()).toMatchObject([
      { display: '05.100', unit: 'ммоль/л', flag: 'normal' },
      { unit: 'мг/дл', range: null, flag: 'none' },
    ]);
  });

  test('unknown values are shown, veiled if they have no test, and a test can be closed', async () => {
    const range = { low: null, high: '30', text: '<30 U/L' };
    const known = { testId: panel.id, unit: 'U/L', range, marks: ['critical'], method: 'IFCC' };
    const sent = [
      { key: 'lab:ALT', name: 'ALT', ...number('31'), ...known },
      { key: 'lab:X', name: 'Stray', ...number('1') },
    ];
    await feed(sent, { closeTestIds: [panel.id] });
    expect(await results()).toMatchObject([
      { name: 'ALT', range, flag: 'high', marks: ['critical'], method: 'IFCC', sensitive: false },
      { name: 'Stray', analyteId: null, sensitive: true },
    ]);
    expect(await status()).toBe('completed');
    expect(await feed(sent, { closeTestIds: [panel.id] })).toMatchObject({ changed: 0 });
  });

  test('a late repeat does not revive a withdrawn value', async () => {
    const sent = [{ key: glucose.id, ...number('5') }];
    await feed(sent);
    await feed([{ key: glucose.id, state: 'withdrawn', reason: 'Wrong patient' }]);
    await expect(feed(sent, { guardWithdrawn: true })).rejects.toMatchObject({
      code: 'reason_required',
      details: { keys: [glucose.id] },
    });
  });
});
