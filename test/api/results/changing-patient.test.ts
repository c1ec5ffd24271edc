import { ok, refusal } from '../../support/client';
import { useLab } from '../../support/lab';
import { atOffice } from '../../support/orders';
import { currentResults, publishValues, reportOf } from '../../support/results';
import { MISHA, reason, setDeskScene } from './desk-scene';

const lab = useLab();
let operator, patient, panel, glucose, newOrder, published, sheetOf;

beforeEach(async () => {
  ({ operator, patient, panel, glucose, newOrder, published, sheetOf } = await setDeskScene(lab));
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
