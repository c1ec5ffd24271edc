import { accessProblems, see, tap, useBrowser, webApp } from '../support/browser';
import { ok } from '../support/client';
import { eventually } from '../support/eventually';
import { useLab } from '../support/lab';

const lab = useLab({ webApp });
const browser = useBrowser(lab);

const week = (days, open, close) => days.map((day) => ({ day, open, close }));
const NEAR_KHIMKI = {
  geolocation: { latitude: 55.88, longitude: 37.44 },
  permissions: ['geolocation'],
};
const MARKUP = 'Border St, 3 <img src=x>';
let clinic;
let acrossTheBorder;

beforeAll(async () => {
  const khimki = await lab.add.city({ name: 'Khimki', lat: 55.89, lng: 37.44 });
  await lab.add.city({ name: 'Lobnya', lat: 56.01, lng: 37.48 });
  clinic = await lab.add.office(lab.city, {
    address: 'Forest St, 5',
    lat: 55.78,
    homeService: false,
    hours: [...week([1, 2, 3, 4, 5], '10:00', '13:00'), ...week([1, 2, 3, 4, 5], '14:00', '18:00')],
    closedDates: ['2027-01-01', '2027-04-12'],
    services: ['Ultrasound'],
    doctors: [{ specialty: 'Cardiologist', schedule: 'Wed 10:00–11:30' }],
  });
  acrossTheBorder = await lab.add.office(khimki, {
    address: MARKUP,
    homeService: false,
    hours: week([0, 1, 2, 3, 4, 5, 6], '00:00', '24:00'),
  });
});

const open = async (address, options) =>
  browser.open(address, { as: await lab.patient(), ...options });

/** A list reuses its rows, so their order in the page need not be their order on screen. */
const namesFromTop = (controls) =>
  controls.evaluateAll((all) =>
    all
      .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
      .map(({ ariaLabel, innerText }) => ariaLabel ?? innerText),
  );

async function expectListed(page, addresses) {
  const buttons = page.getByRole('button', { name: /^Call: / });
  await see(page, addresses[0]);
  await eventually(async () =>
    expect(await namesFromTop(buttons)).toEqual(addresses.map((address) => `Call: ${address}`)),
  );
}

const setClock = (page, moscowTime) => page.clock.setFixedTime(`${moscowTime}:00+03:00`);

test('acceptance check 11: with location denied, the offices of the profile city show with the banner', async () => {
  const page = await open('/catalogue', { permissions: [] });
  await tap(page, 'Offices', 'tab');
  await see(page, 'Enable location for nearest offices');
  await expectListed(page, [lab.office.address, clinic.address]);
  await see(page, '3.3 km from the centre');
  expect(await page.getByRole('button', { name: /^Route/, disabled: true }).count()).toBe(2);
  expect(await accessProblems(page)).toEqual([]);

  await page.context().setGeolocation(NEAR_KHIMKI.geolocation);
  await page.context().grantPermissions(['geolocation']);
  await tap(page, 'Try again');
  await expectListed(page, [MARKUP, clinic.address, lab.office.address]);
  expect(await page.getByText('Enable location').count()).toBe(0);
  expect(await page.getByRole('button', { name: /^Route/, disabled: false }).count()).toBe(3);
});

test("the city's offices show while a position is awaited, and after it has failed to come", async () => {
  const page = await open('/offices', NEAR_KHIMKI);
  await page.addInitScript(() => void (navigator.geolocation.getCurrentPosition = () => undefined));
  await page.clock.install();
  await page.reload();
  await see(page, 'Finding where you are');
  await expectListed(page, [lab.office.address, clinic.address]);
  await page.clock.fastForward(16_000);
  await see(page, "Couldn't find where you are");
  await expectListed(page, [lab.office.address, clinic.address]);
});

test("filters combine, and what is open follows the office's clock while on screen", async () => {
  const page = await open('/offices', { ...NEAR_KHIMKI, timezoneId: 'Asia/Vladivostok' });
  await see(page, 'Open 24 hours');
  for (const [time, status] of [
    ['2027-03-04T18:00', 'Closed, opens tomorrow at 10:00'],
    ['2027-03-05T09:59', 'Closed, opens at 10:00'],
    ['2027-03-05T10:00', 'Open until 13:00'],
    ['2027-03-05T18:30', 'Closed, opens on Monday at 10:00'],
  ]) {
    await setClock(page, time);
    await see(page, status);
  }

  await tap(page, 'Open now', 'checkbox');
  await expectListed(page, [MARKUP, lab.office.address]);
  await tap(page, 'Home service', 'checkbox');
  await expectListed(page, [lab.office.address]);
  await setClock(page, '2027-03-05T19:00');
  await tap(page, 'Clear the filters');
  await tap(page, 'Doctors', 'checkbox');
  await expectListed(page, [clinic.address]);
});

test('choosing a city moves the search there, and one with no office shows the nearest', async () => {
  const page = await open('/offices', NEAR_KHIMKI);
  await tap(page, /^City: /);
  await tap(page, /Lobnya/, 'radio');
  await see(page, 'This city has no office yet');
  await see(page, '14 km from the centre');
  await tap(page, 'Show the nearest to me');
  await see(page, /^1\.1 km$/);
});

test('the map groups offices, opens one by keyboard, and says when there is no connection', async () => {
  const page = await open('/offices', NEAR_KHIMKI);
  await expectListed(page, [MARKUP, clinic.address, lab.office.address]);
  await tap(page, 'Map', 'radio');
  await page.getByRole('img', { name: 'You are here' }).waitFor();
  for (let step = 0; step < 8; step++) await tap(page, 'Zoom out');
  await tap(page, '3 offices');
  await page.getByRole('button', { name: '2 offices' }).waitFor();
  await page.getByRole('button', { name: MARKUP }).press('Enter');
  await see(page, `Khimki, ${MARKUP}`);
  expect(await page.locator('img[src=x]').count()).toBe(0);
  expect(await accessProblems(page)).toEqual([]);

  await page.context().setOffline(true);
  await see(page, 'The map needs a connection');
  await tap(page, /^Khimki/);
  await see(page, 'Opening hours');
  await see(page, 'No connection');
});

test('the map fills the width, and a pin beneath its controls is no stop for the keyboard', async () => {
  const page = await open('/offices', NEAR_KHIMKI);
  await expectListed(page, [MARKUP, clinic.address, lab.office.address]);
  await tap(page, 'Map', 'radio');
  const map = page.getByRole('group', { name: 'Map' });
  const pin = map.getByLabel(MARKUP);
  const { x, y, width, height } = await page.getByRole('button', { name: 'Zoom in' }).boundingBox();
  await pin.hover();
  await page.mouse.down();
  // In one move, which gives the map no speed to glide on with.
  await page.mouse.move(x + width / 2, y + height / 2);
  await page.mouse.up();
  await pin.and(page.locator('[inert]')).waitFor();
  expect(await pin.boundingBox()).toMatchObject({ x, y });
  expect((await map.boundingBox()).width).toBe(page.viewportSize().width);
});

test('in a wide window, a city can be typed as soon as its picker opens', async () => {
  const page = await open('/offices', { width: 1440 });
  await tap(page, /^City: /);
  await see(page, 'Lobnya');
  await page.keyboard.type('Khim');
  expect(await page.getByRole('searchbox', { name: 'City name' }).inputValue()).toBe('Khim');
});

test("an office's page gives its hours, closed dates, services, doctors and distance", async () => {
  const page = await open(`/offices/${clinic.id}`, NEAR_KHIMKI);
  await setClock(page, '2027-03-05T13:30');
  for (const text of [
    '16 km from you',
    'Closed, opens at 14:00',
    /Friday, today\s*10:00–13:00\s+14:00–18:00/,
    /Sunday\s*Closed/,
    /^Closed on 12\sApril$/,
    'Ultrasound',
    /Cardiologist\s*Wed 10:00–11:30/,
  ])
    await see(page, text);
  expect(await accessProblems(page)).toEqual([]);

  await page.goto('offices/999999');
  await tap(page, 'Find another office');
  await see(page, clinic.address);
});

test('making an office in another city mine changes my city, after a question', async () => {
  const patient = await lab.patient();
  const page = await browser.open(`/offices/${acrossTheBorder.id}`, { as: patient });
  await tap(page, 'Make this my office');
  await tap(page, 'Change city');
  await see(page, /^My office$/);
  expect(await ok(patient.get('/me'))).toMatchObject({
    chosenOfficeId: acrossTheBorder.id,
    cityId: acrossTheBorder.cityId,
  });
});

test("the office picker lists the city's offices nearest first, with whether they are open", async () => {
  const page = await open('/profile', NEAR_KHIMKI);
  await setClock(page, '2027-03-05T09:00');
  await tap(page, /^My office/);
  await see(page.getByRole('dialog'), '16 km');
  expect(await namesFromTop(page.getByRole('dialog').getByRole('radio'))).toEqual([
    expect.stringMatching(/Forest St.*opens at 10:00/s),
    expect.stringMatching(/Садовая.*Open until 19:00/s),
  ]);
});
