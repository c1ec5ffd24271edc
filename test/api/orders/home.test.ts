import { DEFAULT_HOME_SLOTS } from '@lab/core/rules/home-visits';
import { ok, refusal } from '../../support/client';
import { useLab } from '../../support/lab';
import { advance, atHome, atOffice } from '../../support/orders';

const FRIDAY = '2027-03-12';
const [EARLY, LATE] = ['07:00-08:00', '18:00-19:30'];

const lab = useLab();
let city, patient, tests;
beforeEach(async () => {
  // Still Wednesday in UTC and in Moscow.
  lab.clock.set('2027-03-11T00:30:00+10:00');
  city = await lab.add.city({ timezone: 'Asia/Vladivostok', homeVisitFee: '370' });
  patient = await lab.patient({ cityId: city.id });
  tests = [await lab.add.test(city, { price: '500' })];
});

const officeWith = (places, more) =>
  lab.add.office(city, {
    homeSlots: Object.entries(places).map(([window, places]) => ({ window, places })),
    ...more,
  });
const book = (date, more) => patient.post('/orders', atHome(date, tests, more));
async function places(date = FRIDAY) {
  const { items } = await ok(patient.get('/home-slots', { cityId: city.id, date }));
  return Object.fromEntries(items.map(({ slotWindow, available }) => [slotWindow, available]));
}

test("a visit is from tomorrow to 14 days ahead, by the city's clock", async () => {
  await lab.add.office(city);
  for (const date of ['2027-03-11', '2027-03-26', '2027-03-31']) {
    expect((await book(date).expect(400)).body.message).toBe('Date within 14 days');
    expect(await places(date)).toEqual({});
  }
  for (const date of [FRIDAY, '2027-03-25']) await ok(book(date));
});

test('an office with no slots of its own has the default ones', async () => {
  await lab.add.office(city);
  expect(Object.entries(await places())).toEqual(DEFAULT_HOME_SLOTS.map(Object.values));
});

test('only a working office with home service makes visits', async () => {
  await lab.add.office(city, { homeService: false });
  await lab.add.office(city, { retired: true });
  expect(await refusal(book(FRIDAY))).toBe('400 no_home_service');
  const office = await officeWith({ [EARLY]: 1 });
  expect(await ok(book(FRIDAY))).toMatchObject({
    officeId: office.id,
    total: '500.00',
    homeVisitFee: '370.00',
  });
});

test('there are no slots on a day off or a closed date', async () => {
  const hours = [{ day: 5, open: '07:00', close: '15:00' }];
  await officeWith({ [EARLY]: 1 }, { hours, closedDates: ['2027-03-19'] });
  expect(await places(FRIDAY)).toEqual({ [EARLY]: 1 });
  for (const date of ['2027-03-13', '2027-03-19']) {
    expect(await places(date)).toEqual({});
    expect(await refusal(book(date))).toBe('400 unknown_slot');
  }
});

test("the offices' places add up, run out, and come back with a cancellation", async () => {
  await officeWith({ [EARLY]: 1, [LATE]: 4 });
  await officeWith({ [EARLY]: 1 });
  expect(await places()).toEqual({ [EARLY]: 2, [LATE]: 4 });
  const [first, second] = [await ok(book(FRIDAY)), await ok(book(FRIDAY))];
  expect(first.officeId).not.toBe(second.officeId);
  expect(await refusal(book(FRIDAY))).toBe('409 slot_full');
  expect(await places()).toEqual({ [EARLY]: 0, [LATE]: 4 });
  await ok(patient.post(`/orders/${first.id}/cancel`));
  expect((await ok(book(FRIDAY))).officeId).toBe(first.officeId);
});

test("a visit may be in another city than the profile's", async () => {
  await lab.add.office(city);
  patient = await lab.patient();
  expect((await ok(book(FRIDAY, { cityId: city.id }))).cityId).toBe(city.id);
});

test('only a preliminary office order becomes a home visit, at its own prices', async () => {
  const desk = await lab.add.office(city, { homeService: false });
  const visiting = await officeWith({ [EARLY]: 1 });
  const place = () => ok(patient.post('/orders', atOffice(desk, tests)));
  const toHome = ({ id }) => patient.post(`/orders/${id}/home-visit`, atHome(FRIDAY, []));
  const [order, another, confirmed] = [await place(), await place(), await place()];
  await advance(await lab.operator(), confirmed, 'confirmed');
  await lab.add.promotion(tests, { discountPercent: 10 });

  expect(await refusal(toHome(confirmed))).toBe('409 not_changeable');
  const changed = await ok(toHome(order));
  expect(changed).toMatchObject({
    mode: 'home',
    officeId: visiting.id,
    total: '500.00',
    homeVisitFee: '370.00',
  });
  expect(await ok(toHome(order))).toEqual(changed);
  expect(await refusal(toHome(another))).toBe('409 slot_full');
});

test("an operator lists a day's visits of their office by slot, with address and phone", async () => {
  const office = await officeWith({ [EARLY]: 3, [LATE]: 3 });
  const late = await ok(book(FRIDAY, { slotWindow: '18:00 – 19:30' }));
  const early = await ok(book(FRIDAY));
  await ok(patient.post(`/orders/${(await ok(book(FRIDAY))).id}/cancel`));
  await ok(book('2027-03-13'));
  const operator = await lab.operator(office);
  const first = await ok(operator.get('/home-visits', { date: FRIDAY, limit: 1 }));
  expect(first.items).toMatchObject([
    { id: early.id, phone: patient.user.phone, homeAddress: early.homeAddress },
  ]);
  const second = await ok(operator.get('/home-visits', { date: FRIDAY, cursor: first.next }));
  expect(second).toEqual({ items: [late], next: null });
});
