import { addDays, dateIn } from '@lab/core/rules/calendar';
import { see, tap, useBrowser, webApp } from '../support/browser';
import { ok } from '../support/client';
import { useLab } from '../support/lab';
import { advance, atOffice } from '../support/orders';

const lab = useLab({ webApp });
const browser = useBrowser(lab);
let operator, patient, blood, ferritin;

beforeAll(async () => {
  await lab.db('cities').update({ collectionFee: '220', homeVisitFee: '370' });
  await lab.add.office(lab.city, { address: 'ул. Лесная, 5', homeService: false });
  operator = await lab.operator();
  blood = await lab.add.test(lab.city, {
    name: 'Blood count',
    price: '680',
    preparation: 'Fast for 8 hours.',
  });
  ferritin = await lab.add.test(lab.city, {
    name: 'Ferritin',
    price: '790',
    preparation: 'Fast for 8 hours. Skip iron tablets.',
  });
});
beforeEach(async () => {
  patient = await lab.patient({ chosenOfficeId: lab.office.id });
});

const inDays = (days) => addDays(dateIn(lab.city.timezone, lab.clock.now()), days);
const placed = async () => (await ok(patient.get('/orders'))).items;
const place = (tests, more) => ok(patient.post('/orders', atOffice(lab.office, tests, more)));
const shown = (page, text) => page.getByText(text).filter({ visible: true }).count();
const orderOpens = (page) => page.getByRole('img', { name: 'QR code' }).waitFor();

async function cartWith(tests) {
  const page = await browser.open('/catalogue', { as: patient });
  for (const { name } of tests) {
    await page.getByRole('searchbox').fill(name);
    await tap(page, new RegExp(`^Add.*${name}`));
  }
  await tap(page, /View cart/);
  await see(page, 'Total for tests');
  return page;
}

test('acceptance check 4: two tests and an office make a preliminary order at the sum of their prices', async () => {
  patient = await lab.patient();
  const page = await cartWith([blood, ferritin]);
  await see(page, 'Skip iron tablets');
  expect(await shown(page, 'Fast for 8 hours')).toBe(1);
  await page.reload();
  await tap(page, 'Place order');
  await page.getByRole('alert').getByText('Choose an office').waitFor();
  await tap(page, 'Choose an office');
  await tap(page, /Лесная/, 'radio');
  await page.getByRole('button', { name: 'Place order' }).dblclick();

  await orderOpens(page);
  await see(page, 'Preliminary');
  await see(page, /1,470/);
  expect(await placed()).toMatchObject([
    { status: 'preliminary', total: '1470.00', office: { address: 'ул. Лесная, 5' } },
  ]);
  await tap(page, 'Back');
  await see(page, 'Blood count · Ferritin');
  expect(await shown(page, 'View cart')).toBe(0);
});

test('acceptance check 5: a home visit 20 days ahead is rejected with "Date within 14 days"', async () => {
  const child = await ok(
    patient.post('/me/dependants', { name: 'Misha', sex: 'm', birthDate: '2020-09-01' }),
  );
  const page = await cartWith([blood]);
  await tap(page, /Misha/, 'radio');
  await tap(page, 'At home', 'radio');
  await page.getByLabel('Address').fill('ул. Липовая, 8');
  await page.getByLabel('Another date').fill(inDays(20));
  await tap(page, 'Place order');
  await see(page, 'Date within 14 days');
  expect(await placed()).toEqual([]);

  const slotDate = inDays(10);
  await page.getByLabel('Another date').fill(slotDate);
  await tap(page, '08:00–09:00, 3 places', 'radio');
  await tap(page, 'Place order');
  await orderOpens(page);
  expect(await placed()).toMatchObject([
    { dependantId: child.id, homeAddress: 'ул. Липовая, 8', slotDate, slotWindow: '08:00-09:00' },
  ]);
});

test('acceptance check 6: a confirmed order can be cancelled, and Cancel is hidden once the sample is taken', async () => {
  const confirmed = await advance(operator, await place([blood]), 'confirmed');
  const taken = await advance(operator, await place([ferritin]), 'sample_taken');
  const page = await browser.open(`/orders/${confirmed.id}`, { as: patient });
  await tap(page, 'Cancel');
  await tap(page, 'Cancel order');
  await see(page, 'Cancelled');
  expect((await ok(patient.get(`/orders/${confirmed.id}`))).status).toBe('cancelled');

  await tap(page, 'Back');
  await tap(page, new RegExp(taken.number));
  await see(page, 'Call office');
  expect(await page.getByRole('button', { name: 'Cancel', exact: true }).count()).toBe(0);
});

test('an order is repeated in three taps, at the price of today', async () => {
  const test = await lab.add.test(lab.city, { price: '500' });
  patient = await lab.patient();
  const { id } = await place([test]);
  await ok(patient.post(`/orders/${id}/cancel`));
  await lab.add.promotion([test], { discountPercent: 20 });
  const page = await browser.open('/catalogue', { as: patient });
  await tap(page, 'Orders', 'tab');
  await tap(page, 'Repeat order');
  await see(page, /The price has changed. It was \D*500/);
  await tap(page, 'Place order');
  await orderOpens(page);
  expect((await placed()).map(({ total }) => total)).toEqual(['400.00', '500.00']);
});

test('a home visit is repeated in three taps, for as long as its time is free tomorrow', async () => {
  lab.clock.set(new Date());
  const visit = { homeAddress: 'ул. Липовая, 8', slotDate: inDays(1), slotWindow: '11:00-12:00' };
  const body = { mode: 'home', cityId: lab.city.id, testIds: [blood.id], ...visit };
  const book = () => ok(patient.post('/orders', body));
  const [, , last] = [await book(), await book(), await book()];
  await ok(patient.post(`/orders/${last.id}/cancel`));
  const page = await browser.open('/catalogue', { as: patient });
  await page.clock.setFixedTime(lab.clock.now());
  await tap(page, 'Orders', 'tab');
  await tap(page, 'Repeat order');
  await page.getByRole('radio', { name: /^11:00/, checked: true }).waitFor();
  await see(page, /At home · .*, 11:00–12:00/);
  await tap(page, 'Place order');
  await orderOpens(page);
  expect(await placed()).toMatchObject(Array(4).fill(visit));

  await tap(page, 'Repeat order');
  await page.getByRole('radio', { name: /^11:00/, disabled: true }).waitFor();
  await tap(page, 'Place order');
  await see(page, 'Choose a time');
});

test("the browser's Back leads from a new order to the orders, and from its office to the order", async () => {
  const page = await cartWith([blood]);
  await tap(page, 'Place order');
  await orderOpens(page);
  await page.waitForURL(`**/orders/${(await placed())[0].id}`);
  await tap(page, new RegExp(lab.office.address));
  await see(page, 'Opening hours');
  await tap(page, 'Back');
  await orderOpens(page);
  await page.waitForURL('**/orders/*');
  await page.goBack();
  await page.getByRole('heading', { name: 'Orders' }).waitFor();
});

test("the browser's Back leads from a report's order to the orders", async () => {
  const { id } = await advance(operator, await place([blood]), 'sample_taken');
  const page = await browser.open('/results', { as: patient });
  await tap(page, /In progress/);
  await tap(page, /^Open the order/);
  await page.waitForURL(`**/orders/${id}`);
  await page.goBack();
  await page.getByRole('heading', { name: 'Orders' }).waitFor();
});

test("the cart and the order reckon with the office's days off", async () => {
  const office = await lab.add.office(lab.city, {
    address: 'ул. Тихая, 2',
    homeService: false,
    hours: [{ day: 1, open: '09:00', close: '12:00' }],
  });
  patient = await lab.patient({ chosenOfficeId: office.id });
  const page = await cartWith([blood]);
  await page.clock.setFixedTime('2027-03-05T12:00:00+03:00');
  await page.reload();
  await see(page, /if the sample is taken on 8\sMarch/);
  await see(page, 'You pay at the office');
  await tap(page, 'Place order');
  await see(page, 'Closed, opens on Monday at 09:00');
  await see(page, /if the sample is taken on 8\sMarch/);
});

test('an order refused from the foot of a long cart shows the field at fault', async () => {
  patient = await lab.patient();
  const page = await cartWith([blood, ferritin]);
  await page.setViewportSize({ width: 320, height: 480 });
  await see(page, 'Skip iron tablets');
  await see(page, 'Place order for');
  await page.getByText('Total for tests').scrollIntoViewIfNeeded();
  await tap(page, /^Place order/);
  const fault = page.getByRole('alert').getByText('Choose an office');
  await page.waitForFunction(
    (text) => text.getBoundingClientRect().top > 56,
    await fault.elementHandle(),
  );
});

test('the whole cart is emptied after one question', async () => {
  const page = await cartWith([ferritin, blood]);
  await tap(page, 'Empty the cart');
  await tap(page, 'Remove all');
  await see(page, 'Your cart is empty');
});

test('a total that changes behind the cart is placed only once accepted', async () => {
  const panel = await lab.add.test(lab.city, {
    name: 'Iron panel',
    analytes: [...ferritin.analytes, {}],
  });
  const page = await cartWith([ferritin, panel]);
  await see(page, 'Already part of “Iron panel”');
  await lab.db('prices').where({ testId: panel.id }).update({ amount: '600' });
  await tap(page, 'Place order');
  await see(page, 'The total has changed');
  expect(await placed()).toEqual([]);
  await tap(page, /Place order for \D*1,390/);
  await orderOpens(page);
  expect(await placed()).toMatchObject([{ total: '1390.00' }]);
});

test('an office in another city brings its prices, and a test that it lacks must be removed', async () => {
  const kazan = await lab.add.city({ name: 'Kazan' });
  await lab
    .db('prices')
    .insert({ cityId: kazan.id, testId: blood.id, validFrom: '2000-01-01', amount: '410' });
  await lab.add.office(kazan, { address: 'ул. Баумана, 3' });
  const page = await cartWith([blood, ferritin]);
  await tap(page, /^Office:/);
  await page.getByRole('dialog').getByRole('searchbox').fill('Kazan');
  await tap(page, /Баумана/, 'radio');
  await see(page, 'Prices are now for Kazan');
  await see(page, 'Not available in this city');
  expect(await page.getByRole('button', { name: 'Place order' }).isDisabled()).toBe(true);
  await tap(page, 'Remove Ferritin');
  await tap(page, 'Place order');
  await orderOpens(page);
  expect(await placed()).toMatchObject([{ cityId: kazan.id, total: '410.00' }]);
});

test('after a refused home visit and a lost answer, trying again makes one order', async () => {
  const page = await cartWith([blood]);
  await tap(page, 'At home', 'radio');
  await tap(page, 'Place order');
  await see(page, 'Choose a time');
  await tap(page, 'At an office', 'radio');
  const loseAnswer = async (route) => {
    await route.fetch();
    await route.abort();
  };
  await page.route(`${lab.url}/orders`, loseAnswer, { times: 1 });
  await tap(page, 'Place order');
  await see(page, 'No connection');
  await page.reload();
  await tap(page, 'Place order');
  await orderOpens(page);
  expect(await placed()).toHaveLength(1);
});

test('a test that staff added stays veiled until tapped, and the order becomes a home visit', async () => {
  const hiv = await lab.add.test(lab.city, {
    name: 'HIV antibodies',
    sensitive: true,
    preparation: 'Bring a passport.',
  });
  const order = await place([blood]);
  await ok(operator.post(`/orders/${order.id}/tests`, { testId: hiv.id }));
  const page = await browser.open('/orders', { as: patient });
  await tap(page, /Blood count · 1 confidential test/);
  await see(page, 'Changed by the lab');
  await see(page, 'Bring a passport');
  await tap(page, 'Repeat order');
  await see(page, 'Place order');
  expect(await page.content()).not.toContain(hiv.name);
  await tap(page, 'Back');
  await tap(page, /Confidential test/);
  await see(page, hiv.name);

  await tap(page, 'Change to a home visit');
  await page.getByLabel('Address').fill('ул. Липовая, 8');
  await page.getByLabel('Another date').fill(inDays(3));
  await tap(page, /^09:00/, 'radio');
  await tap(page, 'Book the visit');
  await see(page, 'Show this code to the nurse');
  expect(await placed()).toMatchObject([{ mode: 'home', slotWindow: '09:00-10:00' }]);
});

test('a repeated order names no veiled panel as holding another test', async () => {
  const panel = await lab.add.test(lab.city, {
    name: 'Hepatitis panel',
    sensitive: true,
    analytes: [...ferritin.analytes, {}],
  });
  const { id } = await place([ferritin, panel]);
  const page = await browser.open(`/orders/${id}`, { as: patient });
  await tap(page, 'Repeat order');
  await page.getByRole('button', { name: 'Remove Ferritin' }).waitFor();
  expect(await page.getByText(panel.name).count()).toBe(0);
  await tap(page, /^Confidential test/);
  await see(page, 'Already part of “Hepatitis panel”');
});
