import { DAY_MS } from '@lab/core/rules/durations';
import { accessProblems, see, tap, useBrowser, webApp } from '../support/browser';
import { ok } from '../support/client';
import { useLab } from '../support/lab';
import { atOffice } from '../support/orders';

const lab = useLab({ webApp });
const browser = useBrowser(lab);

const codeField = (page) => page.getByLabel('Code', { exact: true });
const missing = (code, by) => String((Number(code) + by) % 1e6).padStart(6, '0');

async function askForCode(page, phone) {
  await page.getByLabel('Phone number').fill(phone);
  await tap(page, 'Get code');
  await codeField(page).waitFor();
  return lab.inbox.codes.at(-1).code;
}

test('acceptance check 1: a new user signs in, completes the profile, and has no orders yet', async () => {
  await lab.add.city({ name: 'Киров', region: 'Кировская область' });
  const city = await lab.add.city({ name: 'Киров', region: 'Калужская область' });
  const page = await browser.open('/');
  await see(page, 'Sample data');
  expect(await accessProblems(page)).toEqual([]);
  await codeField(page).fill(await askForCode(page, '8 916 555-44-33'));

  await tap(page, 'Continue');
  await see(page, 'Check what you entered');
  await see(page, 'Choose a sex');
  await see(page, 'Enter a date');
  expect(await accessProblems(page)).toEqual([]);
  await page.getByLabel('Full name').fill('Соколова Анна Игоревна');
  await tap(page, 'Female', 'radio');
  await page.getByLabel('Birth date').fill('2992-06-14');
  await tap(page, 'City');
  await page.getByRole('searchbox').fill('киров');
  await tap(page, /Калужская/, 'radio');
  await tap(page, 'Continue');
  await see(page, 'This date is in the future');
  await see(page, '14.06.2992');
  await page.getByLabel('Birth date').fill('1992-06-14');
  await see(page, 'Normal ranges depend on sex and age');
  await tap(page, 'Continue');

  await page.getByRole('heading', { name: 'Catalogue' }).waitFor();
  await tap(page, 'Orders', 'tab');
  await see(page, 'No orders yet');
  expect(await lab.db('users').where({ phone: '+79165554433' }).first()).toMatchObject({
    sex: 'f',
    birthDate: '1992-06-14',
    cityId: city.id,
    locale: 'en',
  });
});

test('the right code is typed straight after a wrong one, with nothing to erase', async () => {
  const page = await browser.open('/sign-in');
  const code = await askForCode(page, lab.newPhone());
  await codeField(page).fill(missing(code, 1));
  await see(page, 'Code incorrect');
  await page.keyboard.type(code);
  await see(page, 'About you');
});

test('five wrong codes lock the number for a minute, and then a new code works', async () => {
  const page = await browser.open('/sign-in');
  const code = await askForCode(page, lab.newPhone());
  for (let miss = 1; miss <= 5; miss++) {
    await codeField(page).fill('');
    await page.getByText('Code incorrect').waitFor({ state: 'hidden' });
    await codeField(page).fill(missing(code, miss));
    await see(page, 'Code incorrect');
  }
  await see(page, /You can get a new code in \d+ s/);

  lab.clock.advance(61_000);
  await page.clock.setFixedTime(lab.clock.now());
  await tap(page, 'Send a new code');
  await see(page, 'A new code is on its way');
  await codeField(page).fill(lab.inbox.codes.at(-1).code);
  await see(page, 'About you');
});

test('a link is followed after signing in, and the next account starts at its own first screen', async () => {
  const [owner, next] = [await lab.patient(), await lab.patient()];
  const order = await ok(
    owner.post('/orders', atOffice(lab.office, [await lab.add.test(lab.city)])),
  );
  const page = await browser.open(`/orders/${order.id}`);
  await codeField(page).fill(await askForCode(page, owner.user.phone));
  await page.getByRole('img', { name: 'QR code' }).waitFor();

  await ok(owner.post('/auth/sign-out-others'));
  await tap(page, 'Cancel');
  await tap(page, 'Cancel order');
  await codeField(page).fill(await askForCode(page, next.user.phone));
  await see(page, 'Categories');
  expect(page.url()).toMatch(/\/catalogue$/);
});

describe('an idle account with orders', () => {
  async function reachBirthDateStep() {
    const patient = await lab.patient();
    await ok(patient.post('/orders', atOffice(lab.office, [await lab.add.test(lab.city)])));
    lab.clock.advance(91 * DAY_MS);
    const page = await browser.open('/sign-in');
    await codeField(page).fill(await askForCode(page, patient.user.phone));
    return page;
  }

  test('opens only with its birth date', async () => {
    const page = await reachBirthDateStep();
    await page.getByLabel('Birth date').fill('1990-01-01');
    await tap(page, 'Sign in');
    await see(page, 'Birth date incorrect');
    await page.getByLabel('Birth date').fill('1992-06-14');
    await tap(page, 'Sign in');
    await tap(page, 'Profile', 'tab');
    await see(page, 'Соколова Анна Игоревна');
  });

  test('can be left without an answer', async () => {
    const page = await reachBirthDateStep();
    await see(page, 'This is not my account');
    await tap(page, /^Change/);
    await see(page, 'Get code');
  });

  test("gives the number's new owner an empty account", async () => {
    const page = await reachBirthDateStep();
    await tap(page, 'This is not my account');
    await tap(page, 'Start a new account');
    expect(await page.getByLabel('Full name').inputValue()).toBe('');
  });
});

test("the language starts as the device's, and a choice outlasts a reload", async () => {
  const page = await browser.open('/results', { locale: 'ru-RU' });
  await see(page, 'Получить код');
  await tap(page, 'English');
  await page.getByLabel('Phone number').fill('12345');
  await tap(page, 'Get code');
  await see(page, 'Enter a mobile number');
  await page.reload();
  await see(page, 'Get code');
  expect(await page.locator('html').getAttribute('lang')).toBe('en');
});

test('with the server out of reach, sign-in says that it is unavailable', async () => {
  const page = await browser.open('/sign-in', { locale: 'de' });
  await page.getByLabel('Phone number').fill(lab.newPhone());
  await page.route('**/auth/code', (route) => route.abort());
  await tap(page, 'Get code');
  await see(page, 'Sign-in unavailable');
});
