import { shownFlag } from '@lab/core/rules/flag';
import { ok } from '../../support/client';
import { obr, obx, oru, resent } from '../../support/hl7';
import { useLab } from '../../support/lab';
import { useLabFeed } from '../../support/lab-feed';
import { pdfText } from '../../support/pdf-text';
import { reportOf, startPdfWorker } from '../../support/results';
import { addFedTests } from './fed-tests';

const lab = useLab();
const feed = useLabFeed(lab);
const MICROBE = { code: 'ORG^Микроорганизм' };
let panel, single, hiv, glucose, urea;

beforeAll(async () => {
  ({ panel, single, hiv, glucose, urea } = await addFedTests(lab));
});

const as = (status, value = '') => obx(glucose, value, { 11: status });
const isolate = (subId, name, status = 'F') =>
  obx(MICROBE, name, { 2: 'ST', 4: subId, 11: status });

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
  expect(await order.results()).toMatchObject([{ key: glucose.id, display: '6.10', flag: 'high' }]);
  expect((await order.read()).status).toBe('completed');
  await lab.jobsDone();
  expect(lab.inbox.pushes.filter(({ to }) => to === order.id)).toHaveLength(1);
});

test('status U releases the last preliminary value', async () => {
  const order = await feed.order([panel]);
  for (const row of [as('P', '5'), as('P', '5.5'), as('U')]) await feed.send(order.message([row]));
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

test.each(['*', '↑', 'abn'])('a value marked %s is not styled as normal', async (mark) => {
  const order = await feed.order([single]);
  await feed.send(order.message([obx(glucose, '5', { 8: mark })]));
  expect((await order.results()).map(shownFlag)).toEqual(['abnormal']);
});

test('a text sent line by line is one value, and a shorter correction replaces it all', async () => {
  const order = await feed.order([single]);
  const line = (text, status = 'F') =>
    obx({ code: 'DX^Заключение' }, text, { 2: 'TX', 11: status });
  await feed.send(order.message([line('Эпителий.'), line(''), line('Атипия.')]));
  expect(await order.shown()).toEqual(['Эпителий.\n\nАтипия.']);
  expect((await order.read()).status).toBe('completed');
  await feed.send(order.message([line('Эпителий.'), line('Атипии нет.', 'C')]));
  expect(await order.shown()).toEqual(['Эпителий.\nАтипии нет.']);
  await feed.send(order.message([line('', 'W')]));
  expect([await order.shown(), await feed.reasons()]).toEqual([[], []]);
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

test('the note of an OBR with a withdrawal goes to the operators, not to the patient', async () => {
  const order = await feed.order([panel]);
  await feed.send(order.message([as('F', '30')]));
  await feed.send(order.message(['NTE|1||Проба Петрова', as('W'), obx(urea, '5')]));
  expect(await order.results()).toMatchObject([{ display: '5', comment: null }]);
  expect(await feed.waiting()).toMatchObject([{ rows: [{ display: 'Проба Петрова' }] }]);
});

test("the note of an OBR with only a withdrawal is its reason in the lab's record", async () => {
  const order = await feed.order([single]);
  await feed.send(order.message([as('F', '30')]));
  await feed.send(order.message(['NTE|1||Проба Петрова', as('W')]));
  const withdrawals = lab.db('results').where({ orderId: order.id, state: 'withdrawn' });
  expect(await withdrawals.pluck('reason')).toEqual(['Проба Петрова']);
  expect(JSON.stringify(await reportOf(order.owner, order))).not.toContain('Проба');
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

test.each([
  ['before', (messages) => messages],
  ['after', (messages) => messages.toReversed()],
])('urine glucose under the code of blood glucose stays apart, sent %s it', async (_, inOrder) => {
  const urinalysis = await lab.add.test(lab.city, { specimen: 'Разовая порция мочи' });
  const order = await feed.order([urinalysis, single]);
  const inUrine = (status, value) =>
    order.message([obx(glucose, value, { 3: `${glucose.code}^В моче`, 11: status })]);
  const inBlood = oru(order.patient, [obr(order, single), as('F', '5')]);
  for (const message of inOrder([inUrine('F', '0'), inBlood])) await feed.send(message);
  await feed.send(inUrine('C', '14'));
  expect(await order.results()).toMatchObject([
    { name: 'В моче', analyteId: null, display: '14', flag: 'none' },
    { analyteId: glucose.id, display: '5', flag: 'normal' },
  ]);
  expect(await feed.reasons()).toEqual([]);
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

test('the report, its PDF and its export are partial while the lab keeps the order open', async () => {
  const order = await feed.order([single], { locale: 'en' });
  async function partialIn() {
    const file = (kind) => order.owner.get(`/results/${order.id}/${kind}`).responseType('blob');
    return [
      (await reportOf(order.owner, order)).isPartial,
      (await pdfText(await ok(file('pdf')))).includes('Partial report'),
      JSON.parse(await ok(file('fhir'))).entry[1].resource.status,
    ];
  }
  await feed.send(order.message([as('F', '5'), isolate(1, '', 'I')]));
  expect(await partialIn()).toEqual([true, true, 'partial']);
  await feed.send(order.message([as('F', '5')]));
  expect(await partialIn()).toEqual([false, false, 'final']);
});

test.each([
  ['an ordered value', () => [panel], () => obx(urea, '', { 11: 'I' })],
  ['a value that it had added', () => [single], () => isolate(1, '', 'I')],
])('a mailed report is out of date once the lab gives up %s', async (_, tests, pending) => {
  const order = await feed.order(tests());
  await feed.send(order.message([as('F', '5'), pending()]));
  await startPdfWorker(order.owner, order);
  await ok(order.owner.post(`/results/${order.id}/email`, { email: 'doctor@example.com' }));
  await feed.send(order.message([as('F', '5')]));
  expect((await reportOf(order.owner, order)).mails).toMatchObject([{ changedSince: true }]);
});

test("correcting the patient's name completes no order that the lab keeps open", async () => {
  const order = await feed.order([single]);
  await feed.send(order.message([as('F', '5'), isolate(1, '', 'I')]));
  await ok(feed.operator.patch(`/orders/${order.id}/patient`, { name: 'Ли', reason: 'Опечатка' }));
  expect((await order.read()).status).toBe('in_progress');
});

test('the same values again from the desk complete no order that the lab keeps open', async () => {
  const order = await feed.order([single]);
  await feed.send(order.message([as('F', '5'), isolate(1, '', 'I')]));
  await ok(
    feed.operator.post(`/orders/${order.id}/results`, {
      results: [{ analyteId: glucose.id, value: '5' }],
    }),
  );
  expect((await order.read()).status).toBe('in_progress');
});

test('an analyte that two ordered tests report is one value', async () => {
  const order = await feed.order([panel, single]);
  await feed.send(order.message([as('F', '5'), obr(order, single), as('F', '5')]));
  await feed.send(oru(order.patient, [obr(order, single), as('C', '6')]));
  expect(await order.shown()).toEqual(['6']);
});
