import { unpackAnalyte, unpackTexts } from '@lab/core/api/packed-details';
import { ok } from '../../support/client';
import { useLab } from '../../support/lab';

const lab = useLab();
let ferritin, panel, retired, unsold;

const names = async (query) =>
  (await ok(lab.guest.get('/tests', query))).items.map(({ name }) => name);

beforeAll(async () => {
  const band = { sex: 'f', ageMinYears: 18, ageMaxYears: 45, low: '15.0', high: '200' };
  const shared = 'Не есть 8 часов.  Воду пить можно!\n';
  ferritin = await lab.add.test(lab.city, {
    code: '1045',
    name: 'Ферритин',
    category: 'Анализы крови',
    categoryEn: 'Blood tests',
    preparation: `${shared}Не принимать железо`,
    price: '8.70',
    analytes: [{ unit: 'нг/мл', ranges: [{ ...band, deviationCauses: 'Дефицит железа.' }] }],
  });
  panel = await lab.add.test(lab.city, {
    name: 'Ферритин и витамин D',
    preparation: shared,
    popularity: 5,
    analytes: [{ name: 'Витамин D' }, ...ferritin.analytes],
  });
  retired = await lab.add.test(lab.city, { name: 'Ферритин, старый метод', retired: true });
  unsold = await lab.add.test(lab.city, { name: 'Тиреотропный гормон', price: null });
});

describe('GET /tests', () => {
  test('lists the most ordered first, in pages, without the retired', async () => {
    const first = await ok(lab.guest.get('/tests', { limit: 2 }));
    const second = await ok(lab.guest.get('/tests', { limit: 2, cursor: first.next }));
    const ids = [...first.items, ...second.items].map(({ id }) => id);
    expect(ids).toEqual([panel.id, ferritin.id, unsold.id]);
    expect(second.next).toBeNull();
  });

  test('puts the best match first and reports a correction', async () => {
    expect(await names({ q: 'ферритин' })).toEqual([ferritin.name, panel.name]);
    expect(await names({ q: 'zzz' })).toEqual([]);
    expect(await names({ q: 'ф' })).toEqual([]);
    expect(await names({ q: 'ТТГ, 1045' })).toEqual([unsold.name, ferritin.name]);
    const { correction } = await ok(lab.guest.get('/tests', { q: 'athhbnby' }));
    expect(correction).toEqual({ kind: 'layout', query: 'ферритин' });
  });

  test('keeps to a category, named in either language', async () => {
    expect(await names({ category: 'Анализы крови' })).toEqual([ferritin.name]);
    expect(await names({ category: 'Blood tests', q: 'ферр' })).toEqual([ferritin.name]);
  });

  test('takes an empty query field for an absent one', async () => {
    expect(await names({ q: '', cityId: '', category: '', limit: '' })).toEqual(await names({}));
  });

  test('gives a price only where the test is sold', async () => {
    const prices = async (query) =>
      (await ok(lab.guest.get('/tests', query))).items.map(({ price }) => price);
    expect(await prices({ cityId: lab.city.id })).toEqual(['500.00', '8.70', null]);
    expect(await prices({})).toEqual([null, null, null]);
  });

  test.each([[{ cityId: '999999' }], [{ q: 'а\u0000б' }], [{ q: 'a'.repeat(2001) }]])(
    'refuses bad input by name (%#)',
    async (query) => {
      const { body } = await lab.guest.get('/tests', query).expect(400);
      expect(body.message).toContain(`${Object.keys(query)[0]}:`);
    },
  );
});

describe('GET /tests/:id', () => {
  test("gives the analytes in order, and each range in the lab's digits", async () => {
    const { analytes, analyteIds } = await ok(lab.guest.get(`/tests/${panel.id}`));
    expect(analyteIds).toEqual(panel.analytes.map(({ id }) => id));
    expect(analytes[1]).toMatchObject({ testId: panel.id, ranges: [{ analyteId: analyteIds[1] }] });
    expect(analytes).toMatchObject([
      { name: 'Витамин D', ranges: [] },
      { unit: 'нг/мл', ranges: [{ sex: 'f', ageMaxYears: 45, low: 15, lowDisplay: '15.0' }] },
    ]);
  });

  test('shows a retired test with no price, and no unknown one', async () => {
    const answer = await ok(lab.guest.get(`/tests/${retired.id}`, { cityId: lab.city.id }));
    expect(answer).toMatchObject({ retired: true, price: null });
    await lab.guest.get('/tests/999999').expect(404);
    await lab.guest.get('/tests/t1').expect(404);
  });
});

test("a promotion and its discount end at the city's own midnight", async () => {
  const east = await lab.add.city({ timezone: 'Asia/Vladivostok', pricesFrom: lab.city.id });
  const dates = { startsAt: '2020-03-01', endsAt: '2020-03-31' };
  await lab.add.promotion([ferritin, retired], { ...dates, discountPercent: 5 });
  lab.clock.set('2020-03-31T18:00:00Z');
  const seenIn = async (query) => ({
    promotions: (await ok(lab.guest.get('/promotions', query))).items,
    ...(await ok(lab.guest.get(`/tests/${ferritin.id}`, query))),
  });

  const promotions = [{ ...dates, testIds: [ferritin.id] }];
  expect(await seenIn({})).toMatchObject({ promotions });
  expect(await seenIn({ cityId: lab.city.id })).toMatchObject({
    promotions,
    price: '8.70',
    discountPercent: 5,
    discountedPrice: '8.27',
  });
  const ended = { promotions: [], discountPercent: null, discountedPrice: '8.70' };
  expect(await seenIn({ cityId: east.id })).toMatchObject(ended);
  lab.clock.set('2020-03-31T21:00:00Z');
  expect(await seenIn({ cityId: lab.city.id })).toMatchObject(ended);
});

describe("the phone's copy", () => {
  const PARTS = ['index', 'prices', 'details'];
  const download = (part) => lab.guest.get(`/catalogue/${part}`, { cityId: lab.city.id });

  test('holds what the server tells of a test, with each sentence once', async () => {
    const [index, { prices }, details] = await Promise.all(PARTS.map((part) => ok(download(part))));
    expect(index.tests).toHaveLength(3);
    for (const { id, name, analyteIds } of index.tests) {
      expect(await ok(lab.guest.get(`/tests/${id}`, { cityId: lab.city.id }))).toMatchObject({
        name,
        price: prices[id] ?? null,
        ...unpackTexts(details, id),
        analytes: analyteIds.map((analyteId) => unpackAnalyte(details, analyteId)),
      });
    }
    expect(unpackTexts(details, ferritin.id).preparation).toBe(ferritin.preparation);
    expect(JSON.stringify(details).match(/Не есть/g)).toHaveLength(1);
  });

  test('is fetched again only in the part that changed', async () => {
    const before = await Promise.all(PARTS.map(download));
    await lab.db('prices').where({ testId: panel.id }).update({ amount: '510.00' });
    await lab.add.changed();
    const after = await Promise.all(
      PARTS.map((part, at) => download(part).set('if-none-match', before[at].headers.etag)),
    );
    expect(after.map(({ status }) => status)).toEqual([304, 200, 304]);
  });
});

test('a search that was made before an import is answered from the new catalogue', async () => {
  const found = async () => (await ok(lab.guest.get('/tests', { q: 'гомоцистеин' }))).items;
  expect(await found()).toEqual([]);
  const { id } = await lab.add.test(lab.city, { name: 'Гомоцистеин' });
  expect(await found()).toMatchObject([{ id }]);
});
