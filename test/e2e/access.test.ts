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
  await tap(page, 'Профиль', 'tab');
  await check(page, 'Семья');
  // A button that is merely covered by another tab could still be pressed from the keyboard.
  expect(await page.getByText('Отменить заказ').isVisible()).toBe(false);
  await tap(page, 'Удалить аккаунт');
  await check(page, 'Удалить аккаунт?');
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
