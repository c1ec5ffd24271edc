import { ok } from '../../support/client';
import { useLab } from '../../support/lab';

const lab = useLab();
let north, khimki, inKhimki;

beforeAll(async () => {
  const doctors = [{ specialty: 'Терапевт', schedule: 'пн 09:00–15:00' }];
  north = await lab.add.office(lab.city, { lat: 55.85, lng: 37.5, homeService: false, doctors });
  await lab.add.office(lab.city, { retired: true });
  khimki = await lab.add.city({ name: 'Химки', nameEn: 'Khimki', lat: 55.89, lng: 37.44 });
  inKhimki = await lab.add.office(khimki, { hours: [{ day: 1, open: '20:00', close: '02:00' }] });
});

const list = async (query) => (await ok(lab.guest.get('/offices', query))).items;
const ids = (offices) => offices.map(({ id }) => id);
const here = { lat: 55.88, lng: 37.45 };

test('a city alone keeps to its offices, measured from its centre', async () => {
  const offices = await list({ cityId: lab.city.id });
  expect(ids(offices)).toEqual(ids([lab.office, north]));
  expect(offices[0].distanceMeters).toBe(0);
  expect(offices[1].distanceMeters).toBeCloseTo(13_420, -2);
});

test('a position sorts across city borders', async () => {
  const offices = await list({ cityId: lab.city.id, ...here });
  expect(ids(offices)).toEqual(ids([inKhimki, north, lab.office]));
});

test('the three filters', async () => {
  lab.clock.set('2027-03-02T01:00+03:00');
  expect((await list(here)).map(({ openNow }) => openNow)).toEqual([true, false, false]);
  expect(ids(await list({ ...here, openNow: true }))).toEqual([inKhimki.id]);
  expect(ids(await list({ ...here, homeService: true }))).toEqual(ids([inKhimki, lab.office]));
  expect(ids(await list({ ...here, doctors: true }))).toEqual([north.id]);
});

test('pages follow each other by their cursors', async () => {
  const first = await ok(lab.guest.get('/offices', { ...here, limit: 2 }));
  const second = await ok(lab.guest.get('/offices', { ...here, limit: 2, cursor: first.next }));
  expect(ids([...first.items, ...second.items])).toEqual(ids(await list(here)));
  expect(second.next).toBeNull();
});

test.each([
  { lat: 55 },
  { lat: 91, lng: 0 },
  { lat: 55, lng: '' },
  { cityId: 999 },
  { cursor: 'x' },
])('%j is refused', (query) => lab.guest.get('/offices', query).expect(400));

test('the download is sent again only after a change', async () => {
  const { body, headers } = await lab.guest.get('/offices/all').expect(200);
  expect(body.offices).toHaveLength(3);
  await lab.guest.get('/offices/all').set('if-none-match', headers.etag).expect(304);
  await lab.db('offices').where({ id: north.id }).update({ name: 'Северный' });
  await lab.add.changed();
  await lab.guest.get('/offices/all').set('if-none-match', headers.etag).expect(200);
});

test.each(['химки', 'KHIM'])('the city search finds %s', async (q) => {
  expect((await ok(lab.guest.get('/cities', { q }))).items).toMatchObject([
    { id: khimki.id, code: khimki.code, timezone: 'Europe/Moscow', currency: 'RUB' },
  ]);
});
