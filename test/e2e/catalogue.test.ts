import { downloadTestDetails } from '@lab/core/api/catalogue-download';
import { addDays, dateIn } from '@lab/core/rules/calendar';
import { accessProblems, downloaded, see, tap, useBrowser, webApp } from '../support/browser';
import { ok } from '../support/client';
import { useLab } from '../support/lab';

const lab = useLab({ webApp });
const browser = useBrowser(lab);
let ferritin;

const bornYearsAgo = (years) =>
  addDays(dateIn('UTC', new Date()), -Math.round(years * 365.25) - 60);
const open = async (address) => browser.open(address, { as: await lab.patient() });
const search = (page, text) => page.getByRole('searchbox').fill(text);
const bands = (page, text) => page.getByRole('row').filter({ hasText: text }).allTextContents();

beforeAll(async () => {
  const ranges = [
    { sex: 'any', ageMinYears: 0.041, ageMaxYears: 0.5, low: '14', high: '647' },
    { sex: 'any', ageMinYears: 1, ageMaxYears: 17, low: '7', high: '140' },
    { sex: 'f', ageMinYears: 18, ageMaxYears: 45, low: '15', high: '150' },
    { sex: 'f', ageMinYears: 46, low: '15', high: '200' },
    { sex: 'm', ageMinYears: 18, low: '30', high: '400' },
  ].map((range) => ({ ...range, deviationCauses: 'Снижен при дефиците железа.' }));
  ferritin = await lab.add.test(lab.city, {
    code: '1045',
    name: 'Ферритин',
    category: 'Кровь / железо 100%',
    preparation: 'Не есть 8 часов.',
    price: '790.00',
    analytes: [{ ranges }],
  });
  await lab.add.test(lab.city, { name: 'Ферритин и витамин D', price: null });
  const thyroid = await lab.add.test(lab.city, { name: 'Тиреотропный гормон' });
  await lab.add.promotion([thyroid], { title: 'Месяц щитовидной железы', discountPercent: 20 });
});

test('acceptance check 2: «ферритин» finds its tests, and "zzz" finds none', async () => {
  const page = await open('/catalogue');
  await search(page, 'ферритин');
  await see(page, 'Code 1045');
  const found = page.getByRole('link', { name: /Code/ });
  expect((await found.allTextContents()).sort()).toEqual([
    expect.stringMatching(/^Ферритин и витамин D.*Not available/),
    expect.stringMatching(/^Ферритин.*790\s₽/),
  ]);
  await search(page, 'zzz');
  await see(page, 'No tests found');
  expect(await found.count()).toBe(0);
});

test('acceptance check 3: a woman of 34 sees the female 18–45 band highlighted', async () => {
  const woman = await lab.patient({ birthDate: bornYearsAgo(34) });
  const page = await browser.open(`/test/${ferritin.id}`, { as: woman });
  await see(page, 'For you');
  expect(await bands(page, /./)).toEqual([
    'Children, 15 days up to 6 months14–647',
    'Children, 1–17 years7–140',
    'Female, 18–45 yearsFor you15–150',
    'Female, from 46 years15–200',
    'Male, from 18 years30–400',
  ]);
  expect(await accessProblems(page)).toEqual([]);
});

test("the highlight moves to a chosen dependant's band, and names them", async () => {
  const parent = await lab.patient();
  await ok(parent.post('/me/dependants', { name: 'Миша', sex: 'm', birthDate: bornYearsAgo(6) }));
  const page = await browser.open(`/test/${ferritin.id}`, { as: parent });
  await tap(page, /Миша/, 'radio');
  await page.getByRole('row').getByText('Миша').waitFor();
  expect(await bands(page, /Миша|For you/)).toEqual(['Children, 1–17 yearsМиша7–140']);
});

test('a pasted list is reviewed and added to the cart together', async () => {
  const page = await open('/catalogue');
  await page.getByRole('searchbox').click();
  await tap(page, /Paste a doctor's list/);
  await page.getByRole('textbox', { name: 'Tests' }).fill('1. ферритин\n2. абракадабра\n3. ТТГ');
  await tap(page, 'Find tests');
  await see(page, 'Found 2 of 3');
  await see(page, 'No match');
  expect(await accessProblems(page)).toEqual([]);
  await tap(page, 'Ферритин', 'checkbox');
  await see(page, /Add 1 test · 400/);
  await tap(page, 'Ферритин', 'checkbox');
  await tap(page, /Add 2 tests/);
  await see(page, /^2 tests · 1,190/);
});

test('all tests can be browsed together, whatever their categories', async () => {
  const page = await open('/catalogue');
  await tap(page, /^All tests/);
  await see(page, '3 tests');
  await see(page, 'Тиреотропный гормон');
  await tap(page, /Code 1045/, 'link');
  await see(page, 'Не есть 8 часов.');
});

test('a promotion leads to its test, at the lower price', async () => {
  const page = await open('/catalogue');
  await tap(page, /Месяц щитовидной железы/);
  await see(page, 'Until 31 December 2099');
  await tap(page, /Тиреотропный гормон/, 'link');
  await tap(page, /Add to order · 400/);
  await see(page, 'Added');
});

test('offline, a test that was never opened can be found and read', async () => {
  const page = await open('/catalogue');
  await see(page, 'Categories');
  await downloaded(page, downloadTestDetails);
  await page.context().setOffline(true);

  await search(page, 'athhbnby');
  await see(page, 'Keyboard layout corrected · 2 found');
  await tap(page, 'Close the search');
  await tap(page, /Кровь \/ железо 100%/);
  await tap(page, /Ферритин/, 'link');
  await see(page, 'Не есть 8 часов.');
  await tap(page, 'Causes of deviation');
  await see(page, 'Снижен при дефиците железа.');
  await see(page, /Last updated/);
});
