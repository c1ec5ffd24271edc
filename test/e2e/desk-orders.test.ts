import { addDays, dateIn } from '@lab/core/rules/calendar';
import { accessProblems, see, tap, useBrowser, webApp } from '../support/browser';
import { ok } from '../support/client';
import { field, shows, WIDE_WINDOW } from '../support/desk';
import { eventually } from '../support/eventually';
import { useLab } from '../support/lab';
import { advance, atHome, atOffice } from '../support/orders';
import { currentResults, orderInProgress, publishValues } from '../support/results';

const lab = useLab({ webApp });
const browser = useBrowser(lab);
let operator, ferritin;

beforeAll(async () => {
  operator = await lab.operator();
  ferritin = await lab.add.test(lab.city, { name: 'Ferritin' });
});

const inDays = (days) => addDays(dateIn(lab.city.timezone, new Date()), days);
const place = (patient, office = lab.office) =>
  ok(patient.post('/orders', atOffice(office, [ferritin])));
const reread = (order) => ok(operator.get(`/orders/${order.id}`));

/** Presses Ctrl+Enter once the button that it stands for is ready. */
async function proceed(page, name) {
  await page.getByRole('button', { name, exact: true, disabled: false }).waitFor();
  await page.keyboard.press('Control+Enter');
}

test("a mother's home visit for her child is entered by keyboard, and judged by the child's ranges", async () => {
  const ranges = [
    { ageMaxYears: 17, low: '10', high: '20' },
    { ageMinYears: 18, low: '20', high: '40' },
  ];
  const analytes = [...'ABCDEFGHIJKLMNOPQRST'].map((letter) => ({
    name: `Marker ${letter}`,
    ranges,
  }));
  const panel = await lab.add.test(lab.city, { name: 'Big panel', analytes });
  const [marker] = panel.analytes;
  const mother = await lab.patient();
  const birthDate = inDays(-2400);
  await ok(mother.post('/me/dependants', { name: 'Соколов Миша', sex: 'm', birthDate }));
  mother.user = await ok(mother.get('/me'));
  for (const value of ['31.7', '33.9']) {
    const own = await orderInProgress(lab, { patient: mother, operator, tests: [panel] });
    await ok(publishValues(operator, own, [[marker, value]]));
  }

  const phone = await browser.open(`/test/${panel.id}`, { as: mother });
  await tap(phone, /^Add to order/);
  await tap(phone, /cart/);
  await tap(phone, /Миша/, 'radio');
  await tap(phone, 'At home', 'radio');
  await phone.getByLabel('Address').fill('ул. Липовая, 8');
  await phone.getByLabel('Another date').fill(inDays(3));
  await tap(phone, /^08:00/, 'radio');
  await tap(phone, 'Place order');
  await see(phone, 'Show this code to the nurse');
  const [order] = (await ok(mother.get('/orders'))).items;

  const desk = await browser.open('/desk', { as: operator, ...WIDE_WINDOW });
  await see(desk, order.number);
  await desk.keyboard.type(`${order.number}\n`);
  await see(desk, 'Липовая, 8');
  for (const step of ['Confirm order', 'Take sample', 'All correct, sample taken', 'Start work'])
    await proceed(desk, step);
  await see(desk, 'Range: M, 6 years');
  await desk.keyboard.type('\n99\n');
  await desk.keyboard.press('Shift+Enter');
  await desk.keyboard.press('Escape');
  await shows(desk, 'Marker A', '');
  const values = analytes.map((_, place) => `12.${place + 11}`);
  await desk.keyboard.type(`${values.join('\n')}\n`);
  await proceed(desk, 'Review, then publish');
  await proceed(desk, 'Publish');
  await see(desk, 'Results published');
  expect(await currentResults(mother, order)).toMatchObject(
    values.map((display) => ({ display, flag: 'normal', rangeLow: 10, rangeHigh: 20 })),
  );

  await phone.goto(`report/${order.id}`);
  for (const text of ['Миша', '12.11', 'Range 10–20']) await see(phone, text);
  await phone.goto('results');
  await tap(phone, /Анна/, 'radio');
  await tap(phone, 'By analyte', 'radio');
  await tap(phone, /Marker A/);
  await phone.getByRole('img', { name: /2 results .* Lowest 31\.7/ }).waitFor();
});

test('the queue is searched, filtered, paged and walked with the arrows', async () => {
  const office = await lab.add.office(lab.city, { address: 'ул. Дальняя, 1' });
  const kim = await lab.patient({ name: 'Ким Дарья' });
  const oldest = await advance(operator, await place(kim, office), 'confirmed');
  const crowd = await lab.patient();
  const newer = [];
  while (newer.length < 50) newer.unshift(await place(crowd));

  const desk = await browser.open('/desk', { as: operator, ...WIDE_WINDOW });
  const rows = desk.getByRole('button', { name: /\d{4}-\d{4}/ });
  const listsOnlyOldest = () =>
    eventually(async () =>
      expect(await rows.allInnerTexts()).toEqual([expect.stringContaining(oldest.number)]),
    );
  await see(desk, 'Over 50 orders');
  for (const [key, { id }] of [
    ['ArrowDown', newer[0]],
    ['ArrowDown', newer[1]],
    ['ArrowUp', newer[0]],
  ]) {
    await desk.keyboard.press(key);
    await desk.waitForURL(`**/${id}`);
  }
  await rows.first().hover();
  await eventually(async () => {
    await desk.mouse.wheel(0, 2000);
    expect(await desk.getByText(/^\d+ orders$/).count()).toBe(1);
  });

  for (const typed of ['ким', kim.user.phone.replace('+7', '8')]) {
    await desk.keyboard.type(`/${typed}`);
    await listsOnlyOldest();
    await tap(desk, 'Clear');
    await see(desk, 'Over 50 orders');
  }
  await tap(desk, 'Office: All offices');
  await tap(desk, /Дальняя/, 'radio');
  await listsOnlyOldest();
  await tap(desk, 'Status: All statuses');
  await tap(desk, 'Completed', 'radio');
  await see(desk, 'No orders found');
  await desk.keyboard.type(`${newer[7].number}\n`);
  await desk.waitForURL(`**/${newer[7].id}`);
});

test('until the sample is taken, the tests and the patient can change, or the order be cancelled', async () => {
  const patient = await lab.patient();
  const son = await ok(
    patient.post('/me/dependants', { name: 'Соколов Миша', sex: 'm', birthDate: '2020-08-14' }),
  );
  const calcium = await lab.add.test(lab.city, { name: 'Calcium', price: '310.00' });
  const order = await advance(operator, await place(patient), 'confirmed');
  const desk = await browser.open(`/desk/order/${order.id}`, { as: operator });
  await tap(desk, 'Add a test');
  await desk.getByRole('searchbox', { name: 'Name or code of a test' }).fill('calc');
  await tap(desk, /^Calcium/);
  await tap(desk, 'Remove Ferritin');
  await tap(desk, 'Remove');
  await desk.getByRole('button', { name: 'Remove Calcium' }).waitFor({ state: 'detached' });
  expect(await reread(order)).toMatchObject({ testIds: [calcium.id], total: '310.00' });
  expect(await accessProblems(desk)).toEqual([]);

  await tap(desk, 'Take sample');
  await tap(desk, 'Fix a typo');
  await desk.locator('input[type=date]').fill('1992-06-15');
  await field(desk, 'Reason').fill('As in her passport');
  await tap(desk, 'Save');
  await see(desk, '15 June 1992');
  await tap(desk.getByRole('dialog'), 'Another person');
  await tap(desk, /^Соколов Миша/);
  await tap(desk, 'Move');
  await desk.getByRole('heading', { name: 'Another person' }).waitFor({ state: 'detached' });
  expect(await reread(order)).toMatchObject({ dependantId: son.id });

  await desk.route('**/status', async (route) => {
    await ok(patient.patch(`/me/dependants/${son.id}`, { name: 'Соколов Гриша' }));
    await route.continue();
  });
  await tap(desk, 'All correct, sample taken');
  await see(desk, 'The order has changed');
  await see(desk, 'Соколов Гриша');
  await tap(desk, 'Close');

  await tap(desk, 'Cancel order');
  await field(desk, 'Reason').fill('Had breakfast');
  await tap(desk, 'Cancel order');
  await see(desk, 'The lab cancelled this order');
  expect(await reread(order)).toMatchObject({ takenAt: null, cancelReason: 'Had breakfast' });
});

test("a day's home visits are listed by slot and confirmed there", async () => {
  const patient = await lab.patient();
  const date = inDays(5);
  const order = await ok(patient.post('/orders', atHome(date, [ferritin])));
  const desk = await browser.open('/desk', { as: await lab.operator() });
  await tap(desk, 'Visits', 'tab');
  await desk.getByLabel('Another day').fill(date);
  for (const text of ['07:00–08:00', order.homeAddress, /\+7\s916/]) await see(desk, text);
  await tap(desk, 'Confirm');
  await eventually(async () => expect((await reread(order)).status).toBe('confirmed'));

  await tap(desk, 'Orders', 'tab');
  await tap(desk, 'Account');
  await tap(desk, /^Language/);
  await tap(desk, 'Русский', 'radio');
  await tap(desk, 'Выйти');
  await desk.waitForURL('**/sign-in');
});
