import { SAMPLE_PATIENT } from '../../dev/sample/accounts';
import { accessProblems, see, tap, useBrowser, webApp } from '../support/browser';
import { useLab } from '../support/lab';
import { overflowingTexts, scaleText, smallTargets } from '../support/layout';

const lab = useLab({ webApp, content: 'sample' });
const browser = useBrowser(lab);

/** The smallest phone, in the language with the longer words. */
const open = (address, as) => browser.open(address, { as, locale: 'ru', width: 320, height: 640 });
const openAsPatient = async (address) => open(address, await lab.signIn(SAMPLE_PATIENT));

/** Checks the screen that shows this text. */
async function check(page, text) {
  await see(page, text);
  // Half-way through a sheet's fade, its contrast is too low.
  await page.waitForFunction(() =>
    document.getAnimations().every(({ playState }) => playState !== 'running'),
  );
  const problems = [
    ...(await accessProblems(page)),
    ...(await smallTargets(page)),
    ...(await overflowingTexts(page)),
  ];
  await scaleText(page, 2);
  const withLargeText = await overflowingTexts(page);
  await scaleText(page, 1);
  expect({ text, problems, withLargeText }).toEqual({ text, problems: [], withLargeText: [] });
}

test('signing in is accessible, errors included', async () => {
  const phone = lab.newPhone();
  const page = await open('/sign-in');
  await check(page, 'Номер телефона');
  await page.getByLabel('Номер телефона').fill(phone);
  await tap(page, 'Получить код');
  await check(page, 'Введите код');
  await page.getByLabel('Код', { exact: true }).fill(lab.lastCode(phone));
  await tap(page, 'Продолжить');
  await check(page, 'Выберите пол');
});

test('choosing tests is accessible', async () => {
  const page = await openAsPatient('/catalogue');
  await check(page, 'Категории');
  await tap(page, 'Все акции');
  await check(page, 'Фолиевая кислота');
  await tap(page, 'Назад');
  await page.getByLabel('Название или код анализа').fill('7100');
  await check(page, 'Код 7100');
  await tap(page, /Код 7100/, 'link');
  await tap(page, /Добавить в заказ/);
  await check(page, 'В составе');
  await tap(page, /^Добавлен/);
  await check(page, 'Как подготовиться');
  await tap(page, 'На дому', 'radio');
  await check(page, 'Адрес');
});

test('results are accessible', async () => {
  const page = await openAsPatient('/results');
  await check(page, 'Готово 2 из 3');
  await tap(page, /2 вне нормы/);
  await check(page, 'было указано');
  await tap(page, /^Ферритин/);
  await check(page, 'Отметка');
  await tap(page, 'Назад');
  await tap(page, 'Отправить врачу');
  await check(page, 'Эл. почта врача');
});

test('orders, offices and the profile are accessible', async () => {
  const page = await openAsPatient('/orders');
  await check(page, 'Подтверждён');
  await tap(page, /Подтверждён/);
  await check(page, 'Как подготовиться');
  await tap(page, 'Офисы', 'tab');
  await check(page, 'от центра');
  await tap(page, /Мой офис/);
  await check(page, 'Часы работы');
  await tap(page, 'Назад');
  await tap(page, 'Профиль', 'tab');
  await check(page, 'Семья');
  // A button that is merely covered by another tab could still be pressed from the keyboard.
  expect(await page.getByText('Отменить заказ').isVisible()).toBe(false);
  await tap(page, 'Удалить аккаунт');
  await check(page, 'Удалить аккаунт?');
});

test('no pin of the map lies under a button or another pin, at any zoom', async () => {
  const page = await browser.open('/offices', {
    as: await lab.signIn(SAMPLE_PATIENT),
    geolocation: { latitude: 55.757, longitude: 37.617 },
    permissions: ['geolocation'],
  });
  await tap(page, 'Map', 'radio');
  await tap(page, 'Show where I am');
  for (let zoom = 14; zoom > 2; zoom--) {
    await tap(page, 'Zoom out');
    const boxes = await page
      .locator('.leaflet-marker-icon[role=button]')
      .evaluateAll((pins) => pins.map((pin) => pin.getBoundingClientRect()));
    const covered = boxes.filter((a) =>
      boxes.some((b) => a !== b && Math.hypot(a.x - b.x, a.y - b.y) < 44),
    );
    expect([zoom, ...covered, ...(await accessProblems(page))]).toEqual([zoom]);
  }
});

test('a word too long for its line breaks between syllables', async () => {
  const page = await openAsPatient('/catalogue');
  await page.getByRole('searchbox').fill('АЛТ');
  const name = await page.getByText('Аланинаминотрансфераза').first().textContent();
  expect(name.replaceAll('\u00ad', '|')).toContain('Ала|ни|на|ми');
});

test('on a phone held sideways, a failed list scrolls to its "Try again"', async () => {
  const page = await browser.open('/nowhere', {
    as: await lab.signIn(SAMPLE_PATIENT),
    width: 640,
    height: 320,
  });
  await page.route('**/offices/all', (route) => route.fulfill({ status: 500, json: {} }));
  await page.goto('offices');
  await see(page, 'Try again');
  const failure = page.getByRole('button', { name: 'Try again' }).locator('..');
  await page.unrouteAll();
  await page.mouse.move(320, (await failure.boundingBox()).y + 10);
  await page.mouse.wheel(0, 1000);
  await page.waitForFunction(
    (box) => box.getBoundingClientRect().bottom < innerHeight,
    await failure.elementHandle(),
  );
  await tap(page, 'Try again');
  await see(page, 'My office');
});

test("the browser's Back stays in the app after the sidebar has closed a test", async () => {
  const page = await browser.open('/catalogue/all', {
    as: await lab.signIn(SAMPLE_PATIENT),
    width: 1440,
  });
  await tap(page, /Code 1045/, 'link');
  await see(page, 'Add to order');
  await tap(page, 'Profile', 'tab');
  await page.waitForURL('**/profile');
  await page.goBack();
  await see(page, /^3,\d{3} tests/);
});

test("in a wide window, a short message leaves the title's action in sight", async () => {
  const as = await lab.signIn(SAMPLE_PATIENT);
  const page = await browser.open('/catalogue', { as, width: 1440 });
  const city = page.getByRole('button', { name: /^City:/ });
  const { x, width } = await city.boundingBox();
  await see(page, 'Categories');
  await page.context().setOffline(true);
  await see(page, 'No connection');
  await city.click();
  expect((await page.getByRole('alert').last().boundingBox()).x).toBeGreaterThan(x + width);
});

test('a wide window keeps the tabs beside a report, and a double click opens one screen', async () => {
  const as = await lab.signIn(SAMPLE_PATIENT);
  const page = await browser.open('/results', { as, width: 1440, height: 900 });
  await page
    .getByRole('button', { name: /2 out of range/ })
    .first()
    .click();
  await page.getByRole('button', { name: /^Ferritin/ }).hover();
  await page.mouse.down({ clickCount: 2 });
  await page.mouse.up({ clickCount: 2 });
  await check(page, 'Save PDF');
  expect(page.url()).toContain('/report/');
  await tap(page, 'Profile', 'tab');
  await see(page, 'Family');
});
