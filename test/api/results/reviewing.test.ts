import pg from 'pg';
import { ok, refusal } from '../../support/client';
import { useLab } from '../../support/lab';
import { currentResults, publishValues } from '../../support/results';
import { reason, setDeskScene } from './desk-scene';

const lab = useLab();
let operator, patient, newOrder, sheetOf;

beforeEach(async () => {
  ({ operator, patient, newOrder, sheetOf } = await setDeskScene(lab));
});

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
