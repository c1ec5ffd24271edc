import { getMe } from '@lab/core/api/account';
import { accessProblems, downloaded, see, tap, useBrowser, webApp } from '../support/browser';
import { ok } from '../support/client';
import { eventually } from '../support/eventually';
import { useLab } from '../support/lab';

const lab = useLab({ webApp });
const browser = useBrowser(lab);

async function openProfile() {
  const patient = await lab.patient();
  const page = await browser.open('/profile', { as: patient });
  await see(page, 'Call support');
  await downloaded(page, getMe);
  return { patient, page, me: () => ok(patient.get('/me')) };
}

const storedInTab = (page) =>
  page.evaluate(() => Object.keys(sessionStorage).filter((key) => key !== 'seeded'));

test("a patient sets the doctor's e-mail, their office and the language", async () => {
  const { page, me } = await openProfile();
  expect(await accessProblems(page)).toEqual([]);
  await tap(page, /^Doctor's e-mail/);
  await page.getByRole('textbox').fill('doc@example');
  await tap(page, 'Save');
  await see(page, 'Enter a valid e-mail address');
  // The evening's switch to dark must not close the form.
  await page.emulateMedia({ colorScheme: 'dark' });
  await eventually(async () => expect(await accessProblems(page)).toEqual([]));
  await tap(page, 'Close');
  await tap(page, 'Keep editing');
  await page.getByRole('textbox').fill('doc@example.com');
  await tap(page, 'Save');

  await tap(page, /^My office/);
  await tap(page, /Садовая/, 'radio');
  await see(page, 'Call my office');
  await tap(page, /^Language/);
  await tap(page, 'Русский', 'radio');
  await see(page, 'Позвонить в мой офис');
  await eventually(async () =>
    expect(await me()).toMatchObject({
      doctorEmail: 'doc@example.com',
      chosenOfficeId: lab.office.id,
      locale: 'ru',
    }),
  );
});

test('a dependant is added, edited and removed', async () => {
  const { page, me } = await openProfile();
  await tap(page, /^Add a person/);
  await page.getByLabel('Full name').fill('Соколов Миша');
  await tap(page, 'Male', 'radio');
  await page.getByLabel('Birth date').fill('2020-03-01');
  await tap(page, 'Save');

  await tap(page, /^Соколов Миша/);
  await page.getByLabel('Full name').fill('Соколов Михаил');
  await tap(page, 'Save');
  await tap(page, /^Соколов Михаил/);
  expect((await me()).dependants).toMatchObject([
    { name: 'Соколов Михаил', sex: 'm', birthDate: '2020-03-01' },
  ]);

  await tap(page, 'Remove from family');
  await tap(page, 'Remove');
  await see(page, 'Order for a child or a parent');
  expect((await me()).dependants).toEqual([]);
});

test('a save gives up after 10 s of silence, and keeps what was typed for another try', async () => {
  const { page, me } = await openProfile();
  await tap(page, /^Соколова Анна/);
  await page.getByLabel('Full name').fill('Орлова Анна Игоревна');
  await page.clock.install();
  await page.route('**/me', () => undefined, { times: 1 });
  await Promise.all([page.waitForRequest('**/me'), tap(page, 'Save')]);
  await page.clock.fastForward(10_000);
  await see(page, 'Try again');

  await tap(page, 'Save');
  await see(page, 'Орлова Анна Игоревна');
  expect((await me()).name).toBe('Орлова Анна Игоревна');
});

test('signing out ends the other sessions, or this one with all that the tab held', async () => {
  const { patient, page } = await openProfile();
  const otherDevice = await lab.signIn(patient.user.phone);
  await tap(page, 'Sign out other devices');
  await tap(page, 'Sign them out');
  await see(page, 'Other devices are signed out');
  await otherDevice.get('/me').expect(401);

  await tap(page, 'Sign out');
  await see(page, 'Sign out?');
  await tap(page, 'Sign out');
  await see(page, 'Get code');
  await eventually(() => patient.get('/me').expect(401));
  await eventually(async () => expect(await storedInTab(page)).toEqual([]));
});

test('deleting the account says what the lab keeps, and needs the network', async () => {
  const { patient, page } = await openProfile();
  await page.context().setOffline(true);
  await page.waitForFunction(() => !navigator.onLine);
  await tap(page, 'Delete account');
  await see(page, 'No connection');
  await Promise.all([page.waitForResponse('**/me'), page.context().setOffline(false)]);

  await tap(page, 'Delete account');
  await see(page, 'The lab keeps past orders and results');
  await tap(page, 'Delete');
  await see(page, 'Your account is deleted');
  expect(await lab.db('users').where({ id: patient.user.id })).toEqual([]);
  await eventually(async () => expect(await storedInTab(page)).toEqual([]));
});

test("a patient can't open the desk, nor an operator a patient's screens", async () => {
  const patient = await browser.open('/desk', { as: await lab.patient() });
  await patient.getByRole('heading', { name: 'Catalogue' }).waitFor();
  const operator = await browser.open('/profile', { as: await lab.operator() });
  await operator.waitForURL(/\/app\/desk/);
  expect(await storedInTab(operator)).toEqual(['session.token']);
});
