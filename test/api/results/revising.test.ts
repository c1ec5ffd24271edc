import { publish } from '@lab/server/features/results/publish';
import { ok, refusal } from '../../support/client';
import { useLab } from '../../support/lab';
import { currentResults, orderInProgress, publishValues, reportOf } from '../../support/results';
import { pushesAbout, setScene } from './scene';

const lab = useLab();
let operator, patient, order, panel, glucose, crp;

const newOrder = (...tests) => orderInProgress(lab, { patient, operator, tests });
const send = (pairs, more) => publishValues(operator, order, pairs, more);
const results = () => currentResults(patient, order);
const status = async () => (await ok(patient.get(`/orders/${order.id}`))).status;
const pushes = () => pushesAbout(lab, order);

beforeAll(async () => {
  ({ operator, patient, panel, glucose, crp } = await setScene(lab));
});

beforeEach(async () => {
  order = await newOrder(panel);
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

  const reviewed = async () => ({
    expectedSheet: (await ok(operator.get(`/orders/${order.id}/entry-sheet`))).fingerprint,
  });

  test('a late retry does not bring a withdrawn value back, but the right one may equal it', async () => {
    await ok(send([[crp, { withdraw: true }]], { reason: 'Чужая проба' }));
    expect(await refusal(send([[crp, 1]]))).toBe('409 reason_required');
    expect(await ok(send([[crp, 1]], await reviewed()))).toMatchObject({ changed: 1 });
  });

  test("an operator can't overwrite a version that they have not seen", async () => {
    const sheet = await reviewed();
    const seen = { reason: 'Опечатка', ...sheet };
    await ok(send([[glucose, 5]], seen));
    await ok(send([[glucose, 5]], seen));
    expect(await refusal(send([[glucose, 6]], seen))).toBe('409 report_changed');
    expect(await refusal(send([[glucose, 6]], sheet))).toBe('409 report_changed');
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
