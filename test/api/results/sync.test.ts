import { ok, refusal } from '../../support/client';
import { useLab } from '../../support/lab';
import { atOffice } from '../../support/orders';
import { currentResults, orderInProgress, publishValues, reportOf } from '../../support/results';

const lab = useLab();
let operator, patient, assay, order;

const publish = (value) =>
  ok(publishValues(operator, order, [[assay.analytes[0], value]], { reason: 'Опечатка' }));
const see = (body) => ok(patient.post(`/results/${order.id}/seen`, body));

beforeAll(async () => void (operator = await lab.operator()));
beforeEach(async () => {
  patient = await lab.patient();
  assay = await lab.add.test(lab.city);
  order = await orderInProgress(lab, { patient, operator, tests: [assay] });
});

test('a report is new until its latest version has been seen', async () => {
  const isNew = async () => (await reportOf(patient, order)).isNew;
  expect(await isNew()).toBe(false);
  await see({ version: 99 });
  await publish(1);
  expect(await isNew()).toBe(true);
  await publish(2);
  await see({ version: 1 });
  expect(await isNew()).toBe(true);
  await see();
  await see({ version: 1 });
  expect(await isNew()).toBe(false);
});

test('the manifest changes with all that the patient sees, and only then', async () => {
  for (const change of [
    () => publish(1),
    () => see(),
    () => publish({ withdraw: true }),
    () => ok(operator.patch(`/orders/${order.id}/patient`, { name: 'Анна', reason: 'Опечатка' })),
    () => lab.db('tests').where({ id: assay.id }).update({ sensitive: true }),
  ]) {
    const { etag } = (await patient.get('/records')).headers;
    await patient.get('/records').set('If-None-Match', etag).expect(304);
    await change();
    await patient.get('/records').set('If-None-Match', etag).expect(200);
  }
});

test("a fetch gives the account's own orders with their reports", async () => {
  await publish(1);
  const unsampled = await ok(patient.post('/orders', atOffice(lab.office, [assay])));
  const { items } = await ok(patient.get('/records'));
  const ids = items.map(({ id }) => id);

  expect((await ok(patient.post('/records/fetch', { ids }))).items).toEqual([
    { order: unsampled, report: null },
    { order: expect.objectContaining(items[1]), report: await reportOf(patient, order) },
  ]);
  expect((await ok((await lab.patient()).post('/records/fetch', { ids }))).items).toEqual([]);
  expect(await currentResults(patient, unsampled)).toEqual([]);
  expect(await refusal(patient.get(`/results/${unsampled.id}`))).toBe('404 no_report');
});

test("nobody else reads a report, by the order's id or a result's", async () => {
  await publish(1);
  const [result] = await currentResults(patient, order);
  const strangers = [await lab.patient(), await lab.operator(await lab.add.office(lab.city))];
  for (const stranger of strangers) {
    await stranger.get('/results', { orderId: order.id }).expect(404);
    for (const path of [order.id, `${result.id}/pdf`, `${result.id}/fhir`]) {
      expect(await refusal(stranger.get(`/results/${path}`))).toBe('404 not_found');
    }
  }
});
