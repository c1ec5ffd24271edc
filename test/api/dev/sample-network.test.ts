import { DAY_MS } from '@lab/core/rules/durations';
import { SAMPLE_OPERATOR, SAMPLE_PATIENT } from '../../../dev/sample/accounts';
import { loadSample } from '../../../dev/sample/load-sample';
import { ok } from '../../support/client';
import { useLab } from '../../support/lab';

const lab = useLab({ content: 'sample' });

const count = async (query) => Number((await query.first()).count);

test('it has the size of a national network', async () => {
  expect(await count(lab.db('tests').count())).toBeGreaterThan(3000);
  expect(await count(lab.db('offices').count())).toBeGreaterThan(1800);
  const withOffices = () => lab.db('cities').join('offices', 'cityId', 'cities.id');
  expect(await count(withOffices().countDistinct('cityId'))).toBeGreaterThan(580);
  expect(await count(withOffices().countDistinct('country'))).toBe(5);
  const { rows: withGaps } = await lab.db.raw(
    `select code from cities where coalesce(prices_from, id) not in (
       select city_id from prices where amount > 0
       group by city_id having count(*) = (select count(*) from tests))`,
  );
  expect(withGaps).toEqual([]);
});

test('test 1045 is ferritin, with a female 18–45 band and no promotion', async () => {
  const [{ id }] = (await ok(lab.guest.get('/tests', { q: '1045' }))).items;
  const { name, analytes } = await ok(lab.guest.get(`/tests/${id}`));
  expect([name, analytes.length]).toEqual(['Ферритин', 1]);
  expect(analytes[0].ranges).toContainEqual(
    expect.objectContaining({ sex: 'f', ageMinYears: 18, ageMaxYears: 45, low: 15, high: 200 }),
  );
  expect(await lab.db('promotionTests').where({ testId: id })).toEqual([]);
});

test('the patient has years of orders in several states, and the operator sees them', async () => {
  const orders = async (phone) => (await ok((await lab.signIn(phone)).get('/orders'))).items;
  const own = await orders(SAMPLE_PATIENT);
  expect(new Set(own.map(({ status }) => status)).size).toBe(6);
  expect(Date.now() - Date.parse(own.at(-1).createdAt)).toBeGreaterThan(3 * 365 * DAY_MS);
  expect(await orders(SAMPLE_OPERATOR)).toEqual(own);
});

test('a second load renews the promotions and nothing else', async () => {
  await lab.db('promotions').update({ startsAt: '2020-01-01', endsAt: '2020-02-01' });
  const orders = await count(lab.db('orders').count());
  await loadSample(lab.db);
  await lab.deps.cache.refresh();
  expect((await ok(lab.guest.get('/promotions', { cityId: lab.city.id }))).items).toHaveLength(4);
  expect(await count(lab.db('orders').count())).toBe(orders);
});
