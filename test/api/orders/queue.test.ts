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
  expect(await found({ limit: 2 })).toEqual([6, 5, 4, 3, 2, 1, 0]);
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

test.each([
  ['СОКОЛОВА', [0]],
  ['соколов петр', [1]],
  ['Соколова А. И.', [0]],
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

test('a search follows a changed name, and a deleted account leaves no phone', async () => {
  const patient = await lab.patient({ name: 'Ершова Ольга' });
  const tests = [await lab.add.test(lab.city)];
  const place = orders.push(await ok(patient.post('/orders', atOffice(lab.office, tests)))) - 1;
  await ok(patient.patch('/me', { name: 'Власова Ольга' }));
  await ok(patient.delete('/me'));
  expect(await found({ q: 'Ершова' })).toEqual([]);
  expect(await found({ q: patient.user.phone })).toEqual([]);
  const { items } = await ok(operator.get('/orders', { q: 'Власова' }));
  expect(items).toMatchObject([{ id: orders[place].id, phone: null, userId: null }]);
});
