import { ok, refusal } from '../../support/client';
import { useLab } from '../../support/lab';
import { advance, atOffice } from '../../support/orders';

const NAMES = [
  'Соколова Анна Игоревна',
  'Пётр Соколов',
  'Ли Дмитрий',
  'ӘБДІҚАДЫР Нұрлан',
  'Римская-Корсакова Лидия',
  "Mary O'Neil",
  'Հակոբյան Անի',
  'Петров Олег',
  'Али Али Петрович',
];

const lab = useLab();
const patients = [];
const orders = [];
let operator, branch;
beforeAll(async () => {
  const tests = [await lab.add.test(lab.city)];
  [operator, branch] = [await lab.operator(), await lab.add.office(lab.city)];
  for (const [place, name] of NAMES.entries()) {
    lab.clock.advance(1000);
    patients.push(await lab.patient({ name }));
    const office = place === 1 ? branch : lab.office;
    orders.push(await ok(patients[place].post('/orders', atOffice(office, tests))));
  }
  await advance(operator, orders[0], 'confirmed');
});

/** The places in NAMES of every order found, read `limit` at a time. */
async function found(query, who = operator) {
  const { items, next } = await ok(who.get('/orders', query));
  const places = items.map(({ id }) => orders.findIndex((order) => order.id === id));
  return next ? [...places, ...(await found({ ...query, cursor: next }, who))] : places;
}

test('the queue is newest first, and pages neither skip nor repeat', async () => {
  expect(await found({ limit: 2 })).toEqual([8, 7, 6, 5, 4, 3, 2, 1, 0]);
  expect(await found({ q: 'сокол', limit: 1 })).toEqual([1, 0]);
  expect(await refusal(operator.get('/orders', { cursor: 'nonsense' }))).toBe('400 invalid_cursor');
});

test('it is filtered by status and office, also while searching', async () => {
  for (const q of ['', 'сокол']) {
    expect(await found({ q, status: 'confirmed' })).toEqual([0]);
    expect(await found({ q, officeId: branch.id })).toEqual([1]);
    expect(await found({ q }, await lab.operator(branch))).toEqual([1]);
    expect(await found({ q }, patients[1])).toEqual([1]);
  }
});

test("a patient's search reads nobody else's name", async () => {
  const searches = ['сокол', 'Анна СОК', 'со', 'сокол петр'];
  const answers = await lab.db.transaction(async (trx) => {
    await trx.raw('lock table order_name_words');
    return Promise.all(searches.map((q) => found({ q }, patients[0])));
  });
  expect(answers).toEqual([[0], [0], [], []]);
});

test('a search by two words is filtered too', async () => {
  expect(await found({ q: 'сокол анна', status: 'confirmed' })).toEqual([0]);
  expect(await found({ q: 'сокол анна', status: 'preliminary' })).toEqual([]);
  expect(await found({ q: 'сокол петр', officeId: branch.id })).toEqual([1]);
  expect(await found({ q: 'сокол анна', officeId: branch.id })).toEqual([]);
});

test.each([
  ['СОКОЛОВА', [0]],
  ['соколов петр', [1]],
  ['Соколова А. И.', [0]],
  ['игор анна сок', [0]],
  ['римская лидия', [4]],
  ['петров олег', [7]],
  ['петров олеся', []],
  ['петров петр', []],
  ['али али', [8]],
  ['ли', [2]],
  ['әбдіқ', [3]],
  ['корсакова', [4]],
  ["o'neil", [5]],
  ['հակոբ', [6]],
  ['%', []],
  ['со_ол ? :a \\', []],
])('a search for %s', async (q, places) => expect(await found({ q })).toEqual(places));

test('a number is found as printed, typed or scanned, and a phone in any form', async () => {
  const { number, phone } = orders[2];
  const local = phone.replace(/^\+7(...)(...)(..)/, '8 ($1) $2-$3-');
  for (const q of [number, `№ ${number}`, number.replace('-', ''), phone, phone.slice(2), local]) {
    expect(await found({ q })).toEqual([2]);
  }
});

test('an order is found once, however many of its words begin as typed', async () => {
  const patient = await lab.patient({ name: 'Иванов Иван Иванович' });
  const tests = [await lab.add.test(lab.city)];
  const place = orders.push(await ok(patient.post('/orders', atOffice(lab.office, tests)))) - 1;
  expect(await found({ q: 'иванов' })).toEqual([place]);
  expect(await ok(operator.get('/orders', { q: 'иван', limit: 1 }))).toMatchObject({ next: null });
});

test('a search follows a changed name, and a deleted account leaves no phone', async () => {
  const patient = await lab.patient({ name: 'Ершова Ольга' });
  const tests = [await lab.add.test(lab.city)];
  const place = orders.push(await ok(patient.post('/orders', atOffice(lab.office, tests)))) - 1;
  await ok(patient.patch('/me', { name: 'Власова Ольга' }));
  await ok(patient.delete('/me'));
  for (const q of ['Ершова', 'Ольга Ершова']) expect(await found({ q })).toEqual([]);
  expect(await found({ q: patient.user.phone })).toEqual([]);
  const { items } = await ok(operator.get('/orders', { q: 'Власова' }));
  expect(items).toMatchObject([{ id: orders[place].id, phone: null, userId: null }]);
});
