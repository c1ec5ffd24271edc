import { ok, refusal } from '../../support/client';
import { useLab } from '../../support/lab';
import { advance, atOffice } from '../../support/orders';
import { currentResults, orderInProgress, publishValues, reportOf } from '../../support/results';
import { pushesAbout, setScene } from './scene';

const lab = useLab();
let operator, patient, order, panel, glucose, crp;

const newOrder = (...tests) => orderInProgress(lab, { patient, operator, tests });
const send = (pairs, more) => publishValues(operator, order, pairs, more);
const results = () => currentResults(patient, order);
const status = async () => (await ok(patient.get(`/orders/${order.id}`))).status;
const pushes = () => pushesAbout(lab, order);
async function orderOf(analyte) {
  const test = await lab.add.test(lab.city, { analytes: [analyte] });
  order = await newOrder(test);
  return test.analytes[0];
}

beforeAll(async () => {
  ({ operator, patient, panel, glucose, crp } = await setScene(lab));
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

  test('a comparator or a unit sent beside a value is kept with it', async () => {
    await ok(
      send([
        [glucose, { value: 90, unit: 'mg/dL' }],
        [crp, { value: 0.5, comparator: '<' }],
      ]),
    );
    expect(await results()).toMatchObject([
      { display: '90', unit: 'mg/dL', range: null, flag: 'none' },
      { display: '<0.5' },
    ]);
  });

  test('a comparator that the value has too counts once, and another is refused', async () => {
    await send([[crp, { value: '>5', comparator: '<' }]]).expect(400);
    await ok(
      send([
        [glucose, { textValue: '<1:64', comparator: '<' }],
        [crp, { value: '≤0,50', comparator: '<=' }],
      ]),
    );
    expect(await results()).toMatchObject([{ display: '<1:64' }, { display: '<=0.50' }]);
  });

  test('an extra field is no misspelling beside the one that it resembles', async () => {
    await ok(send([[glucose, { value: 5, analyte: 'GLU', result: 'ok' }]]));
    expect(await results()).toMatchObject([{ display: '5' }]);
  });

  test('results sent back whole change nothing', async () => {
    await ok(send([[crp, '<0.5']]));
    const echo = operator.post(`/orders/${order.id}/results`, { results: await results() });
    expect(await ok(echo)).toMatchObject({ changed: 0 });
  });

  test('a misspelt field is refused, and an unknown one is dropped', async () => {
    const { body } = await send([[glucose, { value: 5, range_low: 6 }]]).expect(400);
    expect(body.message).toBe('range_low: did you mean "rangeLow"?');
    const forChild = { ...atOffice(lab.office, [panel]), dependentId: order.id };
    await patient.post('/orders', forChild).expect(400, /did you mean \\"dependantId/);
    await ok(send([[glucose, { value: 9, flag: 'normal' }]]));
    expect(await results()).toMatchObject([{ flag: 'high' }]);
  });

  test('a refusal is audited, since it tells that another value is published', async () => {
    await ok(send([[glucose, '5']]));
    expect(await refusal(send([[glucose, '6']]))).toBe('409 reason_required');
    const entries = lab.db('auditLog').whereRaw('? = any (order_ids)', [order.id]).orderBy('id');
    expect((await entries.pluck('action')).slice(-2)).toEqual([
      'publish results',
      'try to publish results',
    ]);
  });

  test('a late retry of a correction does not bring a withdrawn value back', async () => {
    const correct = (reason) => send([[glucose, '6']], { reason });
    await ok(send([[glucose, '5']]));
    await ok(correct('Опечатка'));
    await ok(send([[glucose, { withdraw: true }]], { reason: 'Чужая проба' }));
    expect([await refusal(correct('Опечатка')), await results()]).toEqual([
      '409 reason_required',
      [],
    ]);
    expect(await ok(correct('Проба своя'))).toMatchObject({ changed: 1 });
  });

  test('nor does a retry that had sent the value unchanged, beside a correction', async () => {
    const both = (value, more) =>
      send(
        [
          [glucose, '5'],
          [crp, value],
        ],
        more,
      );
    await ok(both('1'));
    await ok(both('2', { reason: 'Опечатка' }));
    await ok(send([[glucose, { withdraw: true }]], { reason: 'Чужая проба' }));
    expect(await refusal(both('2', { reason: 'Опечатка' }))).toBe('409 reason_required');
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

  test('a corrected birth date chooses the band again, by the exact age of an infant', async () => {
    lab.clock.set('2026-06-14T06:00:00Z');
    const analyte = await orderOf({
      ranges: [
        { ageMaxYears: 0.083, high: 1 },
        { ageMinYears: 0.5, ageMaxYears: 0, high: 2 },
        { ageMinYears: 18, high: 3 },
      ],
    });
    await ok(send([[analyte, 2.5]]));
    const correction = { birthDate: '2025-07-14', reason: 'Опечатка' };
    await ok(operator.patch(`/orders/${order.id}/patient`, correction));
    expect(await results()).toMatchObject([
      { rangeHigh: 2, flag: 'high', corrections: [{ was: { flag: 'normal' } }] },
    ]);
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
