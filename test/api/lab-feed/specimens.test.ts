import { ok } from '../../support/client';
import { obr, obx, oru } from '../../support/hl7';
import { useLab } from '../../support/lab';
import { useLabFeed } from '../../support/lab-feed';
import { atOffice } from '../../support/orders';

const lab = useLab();
const feed = useLabFeed(lab);
const THEIRS = { code: 'THEIRS' };
const [URINE, SERUM] = ['SPM|1|||122575003^Urine specimen^SCT', 'SPM|1|||SER'];
let inBlood, inUrine, inBoth, glucose, albumin;

beforeAll(async () => {
  const add = (specimen, analytes) => lab.add.test(lab.city, { specimen, analytes });
  inBlood = await add('Плазма крови', [{ ranges: [{ low: 4, high: 6 }] }]);
  inUrine = await add('Разовая порция мочи', [{}]);
  [[glucose], [albumin]] = [inBlood.analytes, inUrine.analytes];
  inBoth = await add('Венозная кровь и моча', [glucose, albumin, {}]);
});

test.each([
  ['SPM-4', {}, [URINE]],
  ['a code in OBR-15', { 15: 'UR' }, []],
  ['a word in OBR-15', { 15: '12&Моча&L' }, []],
])('urine named by %s never stands for the blood that was ordered', async (_, fields, spm) => {
  for (const service of [THEIRS, glucose]) {
    const order = await feed.order([inBlood]);
    await feed.send(oru(order.patient, [obr(order, service, fields), obx(glucose, '0'), ...spm]));
    expect(await order.results()).toMatchObject([{ analyteId: null, flag: 'none' }]);
    expect((await order.read()).status).toBe('in_progress');
  }
});

test.each([
  ['a code that we do not know', {}, ['SPM|1|||S1']],
  ['two kinds', {}, [URINE, SERUM]],
  ['a word beside the specimen', { 15: 'S1^^моча позже' }, []],
])('a specimen named by %s holds nothing back', async (_, fields, spm) => {
  const order = await feed.order([inBoth]);
  await feed.send(order.message([obx(glucose, '5'), obx(albumin, '1'), ...spm], fields));
  expect(await order.results()).toMatchObject([{ key: glucose.id }, { key: albumin.id }]);
});

test('a test of blood and urine keeps one code apart by specimen, through corrections', async () => {
  const order = await feed.order([inBoth]);
  const ofNeither = inBoth.analytes[2];
  await feed.send(order.message([obx(glucose, '0'), obx(ofNeither, '1'), URINE], { 3: 'U' }));
  await feed.send(order.message([obx(glucose, '14', { 11: 'C' })], { 3: 'U' }));
  await feed.send(order.message([obx(glucose, '5'), obx(albumin, '40'), SERUM], { 3: 'U' }));
  await feed.send(order.message([obx(glucose, '7', { 11: 'C' }), SERUM], { 3: 'U' }));
  expect(await order.results()).toMatchObject([
    { analyteId: glucose.id, display: '7', flag: 'high' },
    { analyteId: ofNeither.id, display: '1' },
    { analyteId: null, display: '14', flag: 'none' },
    { analyteId: null, display: '40' },
  ]);
  expect(await feed.reasons()).toEqual([]);
  await feed.send(order.message([obx(glucose, '9', { 11: 'C' })], { 3: 'U' }));
  expect(await feed.reasons()).toEqual(['ambiguous']);
});

test('a correction that names another specimen waits', async () => {
  const order = await feed.order([inBoth]);
  await feed.send(order.message([obx(glucose, '0'), SERUM]));
  await feed.send(order.message([obx(glucose, '1', { 11: 'C' }), URINE]));
  expect([await order.shown(), await feed.reasons()]).toEqual([['0'], ['ambiguous']]);
});

test('an unknown value follows only that of the same test and specimen', async () => {
  const { owner } = await feed.order([inBlood]);
  const previous = [];
  for (const [day, [test, ...spm]] of [
    [inUrine],
    [inBlood],
    [inBoth, URINE],
    [inBoth, SERUM],
    [inUrine],
    [inBoth, URINE],
  ].entries()) {
    const order = await ok(owner.post('/orders', atOffice(lab.office, [test])));
    await feed.send(
      oru(order.patient, [obr(order, test), obx({ code: 'PRO', unit: 'г/л' }, day), ...spm]),
    );
    await lab
      .db('orders')
      .where({ id: order.id })
      .update({ takenAt: `2020-01-1${day}` });
    const { rows } = await ok(feed.operator.get(`/orders/${order.id}/entry-sheet`));
    previous.push(rows.find(({ name }) => name === 'PRO').previous?.display ?? null);
  }
  expect(previous).toEqual([null, null, null, null, '0', '2']);
});
