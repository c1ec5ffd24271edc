import pg from 'pg';
import { ok, refusal } from '../../support/client';
import { useLab } from '../../support/lab';
import { atOffice } from '../../support/orders';
import { currentResults, orderInProgress, publishValues, reportOf } from '../../support/results';

const lab = useLab();
const reason = 'Сверено с паспортом';
const MISHA = { name: 'Соколов Миша', sex: 'm', birthDate: '2020-09-01' };
let operator, patient, panel, haemoglobin, glucose;

function newOrder(more) {
  lab.clock.advance(60_000);
  return orderInProgress(lab, { patient, operator, tests: [panel], ...more });
}
async function published(value, more) {
  const order = await newOrder(more);
  await ok(publishValues(operator, order, [[haemoglobin, value]]));
  return order;
}
const sheetOf = ({ id }, reader = operator) => ok(reader.get(`/orders/${id}/entry-sheet`));

beforeAll(async () => {
  const ranges = [
    { ageMaxYears: 17, low: 110, high: 140 },
    { sex: 'f', ageMinYears: 18, low: 120, high: 150 },
    { sex: 'f', ageMinYears: 18, low: 105, high: 140, condition: 'Беременность' },
    { sex: 'm', ageMinYears: 18, low: 130, high: 170 },
  ];
  panel = await lab.add.test(lab.city, {
    analytes: [
      { name: 'Гемоглобин', code: 'HGB', unit: 'г/л', ranges },
      { name: 'Глюкоза', ranges: [{ low: 4, high: 6 }] },
    ],
  });
  [haemoglobin, glucose] = panel.analytes;
});

beforeEach(async () => {
  lab.clock.set('2030-03-05T18:00:00Z');
  [operator, patient] = [await lab.operator(), await lab.patient()];
});

describe('the entry sheet', () => {
  test('lists each analyte in order, with its ranges and its present value', async () => {
    const order = await newOrder();
    await ok(publishValues(operator, order, [[glucose, 5]]));
    expect(await sheetOf(order)).toMatchObject({
      version: 1,
      rows: [
        {
          code: 'HGB',
          unit: 'г/л',
          range: { low: '120' },
          conditionalRanges: [{ low: '105' }],
          current: null,
        },
        { name: 'Глюкоза', current: { display: '5' }, previous: null },
      ],
    });
  });

  test("the previous value skips what is withdrawn, veiled, later or another's", async () => {
    await published(121);
    await published(122);
    const wrong = await published(123);
    await ok(publishValues(operator, wrong, [[haemoglobin, { withdraw: true }]], { reason }));
    const veiled = await lab.add.test(lab.city, { sensitive: true, analytes: [haemoglobin] });
    await published(124, { tests: [veiled] });
    await published(125, { dependantId: (await ok(patient.post('/me/dependants', MISHA))).id });
    await published(126, { patient: await lab.patient() });
    const order = await newOrder();
    await published(127);
    expect((await sheetOf(order)).rows[0].previous.display).toBe('122');
  });

  test('the previous value is found behind many later orders', async () => {
    await ok(publishValues(operator, await newOrder(), [[glucose, 4.8]]));
    for (let value = 121; value <= 131; value += 1) await published(value);
    const { rows } = await sheetOf(await newOrder());
    expect(rows.map(({ previous }) => previous.display)).toEqual(['131', '4.8']);
  });

  test("an office's operator sees no value from another office", async () => {
    await published(121);
    await published(122, { officeId: (await lab.add.office(lab.city)).id });
    const sheet = await sheetOf(await newOrder(), await lab.operator(lab.office));
    expect(sheet.rows[0].previous.display).toBe('121');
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
    const { version } = await ok(
      operator.put(`/orders/${order.id}/draft`, { version: 0, entries }),
    );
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
  ])('a typed change to a published value %s', async (_, typed, change, shared, own = shared) => {
    const order = await published(125);
    const entries = [{ key: haemoglobin.id, ...typed }];
    await ok(operator.put(`/orders/${order.id}/draft`, { version: 0, entries, own: entries }));
    await ok(change(order));
    const { draft } = await sheetOf(order);
    expect([draft.entries.length, draft.own.length]).toEqual([shared, own]);
  });

  test('a value saved from a screen that had not yet shown the published one is not shared', async () => {
    const order = await published(125);
    const entries = [{ key: haemoglobin.id, value: '152' }];
    const save = (version, reportVersion) =>
      operator.put(`/orders/${order.id}/draft`, { version, reportVersion, entries, own: entries });
    await ok(save(0, 0));
    expect((await sheetOf(order)).draft).toMatchObject({ entries: [], own: entries });
    await ok(save(1, 1));
    expect((await sheetOf(order)).draft).toMatchObject({ entries, own: entries });
  });

  test('a value that a colleague types over and publishes stays with its author alone', async () => {
    const [order, colleague] = [await newOrder(), await lab.operator()];
    const [mine, theirs] = ['152', '125'].map((value) => [{ key: haemoglobin.id, value }]);
    const path = `/orders/${order.id}/draft`;
    await ok(operator.put(path, { version: 0, entries: mine, own: mine }));
    await ok(colleague.put(path, { version: 1, entries: theirs, own: theirs }));
    await ok(publishValues(colleague, order, [[haemoglobin, '125']]));
    expect((await sheetOf(order)).draft).toMatchObject({ entries: [], own: mine });
    expect((await sheetOf(order, colleague)).draft).toMatchObject({ entries: [], own: [] });
  });
});

describe('publishing a review', () => {
  const ownTest = () =>
    lab.add.test(lab.city, {
      analytes: [{ ranges: [{ low: 120 }, { low: 105, condition: 'Беременность' }] }],
    });
  const changeRange =
    (condition) =>
    (_, { id }) =>
      lab.db('referenceRanges').where({ analyteId: id, condition }).update({ low: 130 });
  const publishAfter = ({ order, rows: [{ key }], fingerprint }) =>
    publishValues(operator, order, [[{ id: key }, 125]], { expectedSheet: fingerprint });

  test.each([
    [
      'a corrected sex',
      ({ id }) => ok(operator.patch(`/orders/${id}/patient`, { sex: 'm', reason })),
    ],
    [
      'a move to a namesake',
      ({ id, patient }) =>
        ok(operator.post(`/orders/${id}/person`, { to: 'new', ...patient, reason })),
    ],
    ['a new range', changeRange(null)],
    ['a new range with a condition', changeRange('Беременность')],
    ['a new unit', (_, { id }) => lab.db('analytes').where({ id }).update({ unit: 'г/дл' })],
  ])('is refused after %s, until that is reviewed', async (_, change) => {
    const ordered = await ownTest();
    const order = await newOrder({ tests: [ordered] });
    const reviewed = await sheetOf(order);
    await change(order, ordered.analytes[0]);
    expect(await refusal(publishAfter(reviewed))).toBe('409 report_changed');
    expect(await currentResults(patient, order)).toEqual([]);
    expect(await ok(publishAfter(await sheetOf(order)))).toMatchObject({ changed: 1 });
  });

  test("reads the order's ledger once", async () => {
    const reviewed = await sheetOf(await newOrder());
    const queries = jest.spyOn(pg.Client.prototype, 'query');
    await ok(publishAfter(reviewed));
    const reads = queries.mock.calls.filter(([query]) => query.text?.includes('as heading'));
    queries.mockRestore();
    expect(reads).toHaveLength(1);
  });

  test('is not held up by a range for someone else', async () => {
    const ordered = await ownTest();
    const reviewed = await sheetOf(await newOrder({ tests: [ordered] }));
    const forMen = { sex: 'm', ageMinYears: 0, ageMaxYears: 120, low: 130 };
    await lab.db('referenceRanges').insert({ analyteId: ordered.analytes[0].id, ...forMen });
    expect(await ok(publishAfter(reviewed))).toMatchObject({ changed: 1 });
  });
});

describe('correcting the patient', () => {
  const correct = ({ id }, body) => operator.patch(`/orders/${id}/patient`, body);

  test('gives a new version only to results whose catalogue range differs', async () => {
    const order = await published(125);
    await ok(publishValues(operator, order, [[glucose, 5]]));
    await ok(patient.patch('/me', { sex: 'm' }));
    expect((await currentResults(patient, order))[0].flag).toBe('normal');

    await correct(order, { sex: 'm' }).expect(400);
    await ok(correct(order, { sex: 'm', reason }));
    expect(await currentResults(patient, order)).toMatchObject([
      {
        value: 125,
        rangeLow: 130,
        flag: 'low',
        corrections: [{ reason, was: { flag: 'normal' } }],
      },
      { value: 5, corrections: [] },
    ]);
    expect(await lab.db('patientCorrections').where({ orderId: order.id })).toMatchObject([
      { sex: 'f', reason },
    ]);
  });

  test('keeps a typed range, and an accepted condition while it still fits', async () => {
    const typed = await published({ value: 125, rangeLow: 100 });
    const accepted = await published({ value: 125, acceptCondition: 'Беременность' });
    const lowAfter = async (order, change) => {
      await ok(correct(order, { ...change, reason }));
      return (await currentResults(patient, order))[0].rangeLow;
    };
    expect(await lowAfter(typed, { sex: 'm' })).toBe(100);
    expect(await lowAfter(accepted, { birthDate: '1993-06-14' })).toBe(105);
    expect(await lowAfter(accepted, { sex: 'm' })).toBe(130);
  });

  test('a new name is a new version of the report, once', async () => {
    const order = await published(125);
    lab.clock.advance(60_000);
    await ok(correct(order, { name: 'Соколова Анна', reason }));
    await ok(correct(order, { name: 'Соколова Анна', reason }));
    expect(await reportOf(patient, order)).toMatchObject({
      version: 2,
      correctedAt: lab.clock.now().toISOString(),
      patient: { name: 'Соколова Анна' },
    });
  });

  test('nobody is born after their sample', async () => {
    const order = await newOrder();
    lab.clock.set('2030-03-05T22:00:00Z');
    expect(await refusal(correct(order, { birthDate: '2030-03-06', reason }))).toBe(
      '400 born_after_sample',
    );
  });
});

describe('moving an order to another person', () => {
  const move = ({ id }, body) => operator.post(`/orders/${id}/person`, { reason, ...body });

  test("its values take the child's ranges and leave the mother's history", async () => {
    const order = await published(115);
    const { dependantId } = await ok(move(order, { to: 'new', ...MISHA }));
    expect((await ok(operator.get(`/orders/${order.id}/people`))).dependants).toMatchObject([
      { id: dependantId, ...MISHA },
    ]);
    expect(await reportOf(patient, order)).toMatchObject({ dependantId, patient: MISHA });
    expect((await currentResults(patient, order))[0].flag).toBe('normal');
    expect((await sheetOf(await newOrder())).rows[0].previous).toBeNull();

    await ok(move(order, { to: 'holder' }));
    expect((await currentResults(patient, order))[0].flag).toBe('low');
  });

  test('works before the sample, but never across accounts', async () => {
    const order = await ok(patient.post('/orders', atOffice(lab.office, [panel])));
    const to = async (account) => ({
      to: 'dependant',
      dependantId: (await ok(account.post('/me/dependants', MISHA))).id,
    });
    expect(await refusal(move(order, await to(await lab.patient())))).toBe('400 unknown_dependant');
    expect(await ok(move(order, await to(patient)))).toMatchObject({
      status: 'preliminary',
      patient: MISHA,
    });
  });
});
