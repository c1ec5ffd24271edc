import crypto from 'node:crypto';
import { DAY_MS } from '@lab/core/rules/durations';
import { ok, refusal } from '../../support/client';
import { useLab } from '../../support/lab';
import { atOffice } from '../../support/orders';

const lab = useLab();
let patient;
beforeEach(async () => {
  lab.clock.set('2027-03-11T09:00:00Z');
  patient = await lab.patient();
});

const priced = (price, more) => lab.add.test(lab.city, { price, ...more });
const place = (tests, more) => patient.post('/orders', atOffice(lab.office, tests, more));
const totalOf = async (tests, more) => (await ok(place(tests, more))).total;
const setPrice = (city, test, validFrom, amount) =>
  lab.db('prices').insert({ cityId: city.id, testId: test.id, validFrom, amount });

describe('prices', () => {
  test('an order is preliminary, and its total is the exact sum of its lines', async () => {
    const tests = [await priced('0.20'), await priced('0.10')].reverse();
    const order = await ok(place(tests));
    expect(order).toMatchObject({
      number: expect.stringMatching(/^\d{4}-\d{4,5}$/),
      userId: patient.user.id,
      testIds: tests.map(({ id }) => id),
      total: '0.30',
      currency: 'RUB',
      mode: 'office',
      officeId: lab.office.id,
      status: 'preliminary',
      patient: { name: 'Соколова Анна Игоревна', sex: 'f', birthDate: '1992-06-14' },
      timeline: [{ status: 'preliminary', at: '2027-03-11T09:00:00.000Z' }],
    });
    expect(await ok(patient.get(`/orders/${order.id}`))).toEqual(order);
  });

  test('the largest discount applies, and halves round up', async () => {
    const test = await priced('8.70');
    for (const discountPercent of [3, 5, null])
      await lab.add.promotion([test], { discountPercent });
    const { lines } = await ok(place([test]));
    expect(lines).toMatchObject([{ price: '8.70', discountPercent: 5, amount: '8.27' }]);
  });

  test("both end dates are inside a promotion, by the city's clock", async () => {
    const test = await priced('100');
    await lab.add.promotion([test], {
      discountPercent: 50,
      startsAt: '2027-03-12',
      endsAt: '2027-03-13',
    });
    for (const [moscowTime, total] of [
      ['03-11T23:59', '100.00'],
      ['03-12T00:00', '50.00'],
      ['03-13T23:59', '50.00'],
      ['03-14T00:00', '100.00'],
    ]) {
      lab.clock.set(`2027-${moscowTime}:00+03:00`);
      expect(await totalOf([test])).toBe(total);
    }
  });

  test('the latest price that has begun applies, and the order keeps it and the name', async () => {
    const test = await priced('100', { name: 'Ферритин' });
    await setPrice(lab.city, test, '2027-03-11', '200');
    await setPrice(lab.city, test, '2027-03-12', '300');
    const order = await ok(place([test]));
    await lab.db('tests').where({ id: test.id }).update({ name: 'Другое имя' });
    lab.clock.set('2027-03-12T09:00:00Z');
    expect(await totalOf([test])).toBe('300.00');
    const { lines } = await ok(patient.get(`/orders/${order.id}`));
    expect(lines).toMatchObject([{ name: 'Ферритин', price: '200.00' }]);
  });

  test("the office's city sets the prices: its own first, then those it borrows", async () => {
    const town = await lab.add.city({
      pricesFrom: lab.city.id,
      collectionFee: '220',
      homeVisitFee: '370',
    });
    const there = { officeId: (await lab.add.office(town)).id };
    const [borrowed, own, ended] = [await priced('100'), await priced('20'), await priced('3')];
    await setPrice(town, own, '1999-01-01', '40');
    await setPrice(town, ended, '1999-01-01', null);
    expect(await ok(place([borrowed, own], there))).toMatchObject({
      cityId: town.id,
      total: '140.00',
      collectionFee: '220.00',
      homeVisitFee: null,
    });
    expect(await refusal(place([ended], there))).toBe('400 tests_unavailable');
  });

  test('a price in another currency is never borrowed', async () => {
    const almaty = await lab.add.city({ country: 'KZ', pricesFrom: lab.city.id });
    const officeId = (await lab.add.office(almaty)).id;
    expect(await refusal(place([await priced('100')], { officeId }))).toBe('400 tests_unavailable');
  });

  test('a changed total is refused with the new one, which the patient can accept', async () => {
    const tests = [await priced('790')];
    const withKey = (expectedTotal) => place(tests, { expectedTotal }).set('Idempotency-Key', 'k');
    const { body } = await withKey('632.00').expect(409);
    expect(body).toMatchObject({ error: 'total_changed', total: '790.00' });
    expect((await ok(patient.get('/orders'))).items).toEqual([]);
    expect((await ok(withKey('790'))).total).toBe('790.00');
  });
});

describe('refusals', () => {
  test('unpriced, retired and unknown tests are named', async () => {
    const missing = [await priced(null), await priced('1', { retired: true }), { id: '999999' }];
    const { body } = await place([await priced('1'), ...missing]).expect(400);
    expect(body.testIds).toEqual(missing.map(({ id }) => id));
  });

  test('an order holds 1 to 50 different tests', async () => {
    const tests = await Promise.all(
      Array.from({ length: 51 }, () => priced('1', { analytes: [] })),
    );
    for (const wrong of [[], tests, [tests[0], tests[0]]]) {
      expect(await refusal(place(wrong))).toBe('400 invalid_input');
    }
    expect(await totalOf(tests.slice(1))).toBe('50.00');
  });

  test('a retired or unknown office takes no orders', async () => {
    const tests = [await priced('1')];
    for (const officeId of [(await lab.add.office(lab.city, { retired: true })).id, '999999']) {
      expect(await refusal(place(tests, { officeId }))).toBe('400 office_unavailable');
    }
  });

  test('a profile with no sex or birth date cannot order', async () => {
    patient = await lab.signIn();
    expect(await refusal(place([await priced('1')]))).toBe('400 profile_incomplete');
  });

  test("an order is for a dependant of the account, never a removed one or another's", async () => {
    const tests = [await priced('1')];
    const misha = { name: 'Соколов Миша', sex: 'm', birthDate: '2020-09-01' };
    const { id: dependantId } = await ok(patient.post('/me/dependants', misha));
    expect(await ok(place(tests, { dependantId }))).toMatchObject({ dependantId, patient: misha });
    const stranger = await lab.patient();
    await stranger.post('/orders', atOffice(lab.office, tests, { dependantId })).expect(404);
    await ok(patient.delete(`/me/dependants/${dependantId}`));
    expect(await refusal(place(tests, { dependantId }))).toBe('404 unknown_dependant');
  });

  test('an account places at most 100 orders a day', async () => {
    const tests = [await priced('1')];
    for (let count = 0; count < 100; count++) await ok(place(tests));
    expect(await refusal(place(tests))).toBe('429 too_many_orders');
    lab.clock.advance(DAY_MS);
    await ok(place(tests));
  });
});

test('a number that is taken is followed by a longer one', async () => {
  const tests = [await priced('1')];
  const sameDraw = jest.spyOn(crypto, 'randomInt').mockImplementation((lowest) => lowest);
  const orders = [await ok(place(tests)), await ok(place(tests))];
  sameDraw.mockRestore();
  expect(orders.map(({ number }) => number)).toEqual(['1000-0008', '1000-00009']);
});

describe('Idempotency-Key', () => {
  test('a retry gives the first order, even after its price has changed', async () => {
    const test = await priced('100');
    const send = () => ok(place([test], { expectedTotal: '100' }).set('Idempotency-Key', 'one'));
    const first = await send();
    await setPrice(lab.city, test, '2027-03-11', '200');
    expect(await send()).toEqual(first);
  });

  test('a key stands for one order of one account', async () => {
    const tests = [await priced('1'), await priced('2')];
    const first = await ok(place(tests).set('Idempotency-Key', 'one'));
    const { body } = await place([tests[0]]).set('Idempotency-Key', 'one').expect(409);
    expect(body).toMatchObject({ error: 'key_reused', orderId: first.id });
    patient = await lab.patient();
    expect((await ok(place(tests).set('Idempotency-Key', 'one'))).id).not.toBe(first.id);
  });
});
