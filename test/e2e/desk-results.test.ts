import { accessProblems, see, tap, useBrowser, webApp } from '../support/browser';
import { ok } from '../support/client';
import { field, publishOnScreen, shows, WIDE_WINDOW } from '../support/desk';
import { eventually } from '../support/eventually';
import { useLab } from '../support/lab';
import { atOffice } from '../support/orders';
import { currentResults, orderInProgress, publishValues, reportOf } from '../support/results';

const lab = useLab({ webApp });
const browser = useBrowser(lab);
let operator, panel;

beforeAll(async () => {
  operator = await lab.operator();
  const ranges = [{ low: '3.0', high: '6.0' }];
  const analytes = ['Glucose', 'Urea'].map((name) => ({ name, ranges }));
  panel = await lab.add.test(lab.city, { analytes });
});

const newOrder = async (tests = [panel], patient) =>
  orderInProgress(lab, { patient: patient ?? (await lab.patient()), operator, tests });
const openSheet = (order, options) =>
  browser.open(`/desk/order/${order.id}`, { as: operator, ...options });
const displays = async (order) =>
  (await currentResults(operator, order)).map(({ display }) => display);
const draftHolds = (order, values) =>
  eventually(async () => {
    const { draft } = await ok(operator.get(`/orders/${order.id}/entry-sheet`));
    expect(draft.entries.map(({ value }) => value).sort()).toEqual(values);
  });
/** Fails these requests until the function that it gives is called. */
async function cutOff(page, addresses) {
  let isCut = true;
  await page.route(addresses, (route) => (isCut ? route.abort() : route.fallback()));
  return () => void (isCut = false);
}

test('acceptance check 7: 5.2 published with the range 3.0–5.0 is pushed, and shows "High" in red', async () => {
  const patient = await lab.patient({ locale: 'en' });
  await ok(patient.post('/me/devices', { token: 'her-phone', platform: 'ios' }));
  const order = await ok(patient.post('/orders', atOffice(lab.office, [panel])));

  const desk = await browser.open('/desk', { as: operator });
  await tap(desk, new RegExp(order.number));
  for (const step of ['Confirm order', 'Take sample', 'All correct, sample taken', 'Start work'])
    await tap(desk, step);
  await field(desk, 'Glucose').fill('5.2');
  await see(desk, 'Normal');
  await tap(desk, 'Range, comment and more: Glucose');
  await field(desk, 'Range from').fill('3.0');
  await field(desk, 'Range to').fill('5.0');
  await tap(desk, 'Save');
  await see(desk, 'High');
  await publishOnScreen(desk);

  await lab.jobsDone();
  const [push, ...others] = lab.inbox.pushes.filter(({ to }) => to === 'her-phone');
  expect([push.title, push.body]).toContain(`Results ready for order #${order.number}`);
  expect([push.data.orderId, others]).toEqual([order.id, []]);

  const phone = await browser.open(`/report/${order.id}`, { as: patient });
  const result = phone.getByRole('button', { name: /Glucose/ });
  expect(await result.innerText()).toMatch(/5\.2[^]*3\.0–5\.0/);
  const flag = result.getByText('High', { exact: true });
  expect(await flag.evaluate((text) => getComputedStyle(text).color)).toBe('rgb(185, 35, 31)');
});

test("a partial report, a correction and a withdrawal reach the patient's screen", async () => {
  const patient = await lab.patient();
  const order = await newOrder([panel], patient);
  const desk = await openSheet(order);
  await field(desk, 'Glucose').fill('4,70');
  await see(desk, 'Draft saved');
  await publishOnScreen(desk);
  const phone = await browser.open(`/report/${order.id}`, { as: patient });
  await see(phone, '4.70');
  await see(phone, '1 of 2 ready');

  await field(desk, 'Glucose').fill('5.83');
  await see(desk, 'Draft saved');
  await tap(desk, 'Review, then publish');
  await tap(desk, 'Publish');
  await see(desk, 'Choose an answer');
  await tap(desk, 'Back to entry');
  await publishOnScreen(desk, { kind: 'Correction', reason: 'Measured again' });
  await phone.reload();
  for (const text of ['5.83', /Corrected .*was 4\.70/, 'Measured again']) await see(phone, text);

  await field(desk, 'Glucose').fill('3.91');
  await see(desk, 'Draft saved');
  await publishOnScreen(desk, { kind: 'Withdrawal', reason: "Petrov's tube" });
  await phone.reload();
  await see(phone, 'The laboratory withdrew a result');
  expect(await phone.locator('body').innerText()).not.toMatch(/4\.70|5\.83|3\.91|Petrov/);

  await publishOnScreen(desk);
  expect(await currentResults(patient, order)).toMatchObject([
    { display: '3.91', corrections: [] },
  ]);
});

test('one review corrects a value and withdraws another, each for its own reason', async () => {
  const patient = await lab.patient();
  const order = await newOrder([panel], patient);
  const [glucose, urea] = panel.analytes;
  await ok(
    publishValues(operator, order, [
      [glucose, '4.71'],
      [urea, '<5.93'],
    ]),
  );
  const desk = await openSheet(order);
  await field(desk, 'Glucose').fill('4.17');
  await field(desk, 'Urea').fill('3.5');
  await tap(desk, 'Review, then publish');
  await tap(desk, 'Some of each', 'radio');
  await tap(desk, 'Publish');
  await see(desk, 'Choose an answer');
  const answersFor = (name) => desk.getByRole('radiogroup', { name });
  await tap(answersFor('Glucose'), 'Wrong', 'radio');
  await tap(answersFor('Urea'), "Another patient's", 'radio');
  await field(desk, 'Reason for the correction').fill('Digits swapped');
  await field(desk, 'Reason for the withdrawal').fill("Petrov's tube");
  await tap(desk, 'Publish');
  await shows(desk, 'Urea', '3.5');
  expect(await currentResults(patient, order)).toMatchObject([
    { display: '4.17', corrections: [{ reason: 'Digits swapped', was: { display: '4.71' } }] },
  ]);
  expect(JSON.stringify(await reportOf(patient, order))).not.toMatch(/<5\.93|Petrov/);
});

test("a typed correction outlasts a fix of the patient's sex, and a reload", async () => {
  const ranges = [
    { sex: 'f', low: '120' },
    { sex: 'm', low: '130' },
  ];
  const blood = await lab.add.test(lab.city, { analytes: [{ name: 'Haemoglobin', ranges }] });
  const order = await newOrder([blood]);
  await ok(publishValues(operator, order, [[blood.analytes[0], '125']]));
  const desk = await openSheet(order);
  await field(desk, 'Haemoglobin').fill('152');
  await see(desk, 'Draft saved');
  await tap(desk, 'Order details');
  await tap(desk, 'Fix a typo');
  await tap(desk, 'Male', 'radio');
  await field(desk, 'Reason').fill('Checked with the passport');
  await tap(desk, 'Save');
  await tap(desk, 'View results');
  await see(desk, /130/);
  await see(desk, 'Draft saved');
  await desk.reload();
  await shows(desk, 'Haemoglobin', '152');
});

test('a range that changes during the review is published only once it is reviewed', async () => {
  const iron = await lab.add.test(lab.city, {
    analytes: [{ name: 'Iron', ranges: [{ high: 30 }] }],
  });
  const order = await newOrder([iron]);
  const desk = await openSheet(order);
  await field(desk, 'Iron').fill('28');
  await desk.route(
    '**/results',
    async (route) => {
      await lab
        .db('referenceRanges')
        .where({ analyteId: iron.analytes[0].id })
        .update({ high: 27 });
      await route.continue();
    },
    { times: 1 },
  );
  await tap(desk, 'Review, then publish');
  await tap(desk, 'Publish');
  await see(desk, 'The order or its ranges have changed');
  expect(await displays(order)).toEqual([]);
  await tap(desk, 'Back to entry');
  await see(desk, 'High');
  await publishOnScreen(desk);
  expect(await currentResults(operator, order)).toMatchObject([{ flag: 'high' }]);
});

test('Back leads from the review to the entry, and a typed reason outlasts leaving the order', async () => {
  const order = await newOrder();
  await ok(publishValues(operator, order, [[panel.analytes[0], '4.71']]));
  const desk = await browser.open('/desk', { as: operator });
  await tap(desk, new RegExp(order.number));
  await field(desk, 'Glucose').fill('4.17');
  await tap(desk, 'Review, then publish');
  await tap(desk, /^Correction/, 'radio');
  await field(desk, 'Reason for the correction').fill('Digits swapped');
  await tap(desk, 'Back');
  await shows(desk, 'Glucose', '4.17');
  await tap(desk, 'Back');
  await tap(desk, new RegExp(order.number));
  await tap(desk, 'Review, then publish');
  await tap(desk, /^Correction/, 'radio');
  await shows(desk, 'Reason for the correction', 'Digits swapped');
});

test('the browser asks before a typed reason is lost, and no other change inherits it', async () => {
  const order = await newOrder();
  const values = panel.analytes.map((analyte) => [analyte, '4.71']);
  await ok(publishValues(operator, order, values));
  const desk = await openSheet(order);
  await field(desk, 'Glucose').fill('4.17');
  await tap(desk, 'Review, then publish');
  await tap(desk, /^Correction/, 'radio');
  await field(desk, 'Reason for the correction').fill('Digits swapped');
  await tap(desk, 'Back to entry');
  await see(desk, 'Draft saved');
  const [question] = await Promise.all([
    desk.waitForEvent('dialog'),
    desk.close({ runBeforeUnload: true }),
  ]);
  expect(question.type()).toBe('beforeunload');
  await question.dismiss();

  await field(desk, 'Glucose').fill('4.71');
  await field(desk, 'Urea').fill('5');
  await tap(desk, 'Review, then publish');
  await tap(desk, /^Correction/, 'radio');
  await shows(desk, 'Reason for the correction', '');
});

test('the browser asks nothing once a correction is published', async () => {
  const order = await newOrder();
  await ok(publishValues(operator, order, [[panel.analytes[0], '4.71']]));
  const desk = await openSheet(order);
  await field(desk, 'Glucose').fill('4.17');
  await see(desk, 'Draft saved');
  await cutOff(desk, '**/draft');
  await publishOnScreen(desk, { kind: 'Correction', reason: 'Digits swapped' });
  const asked = jest.fn((question) => question.accept());
  await desk.on('dialog', asked).reload();
  expect(asked).not.toHaveBeenCalled();
});

test('a keyboard can scroll the review in a small window', async () => {
  const desk = await openSheet(await newOrder(), { width: 320, height: 400 });
  await field(desk, 'Glucose').fill('5');
  await tap(desk, 'Review, then publish');
  await see(desk, 'Review before publishing');
  expect(await accessProblems(desk)).toEqual([]);
});

test('a sheet keeps what is typed in it when a tablet turns', async () => {
  const desk = await openSheet(await newOrder(), { width: 768, height: 1024 });
  await tap(desk, 'Range, comment and more: Glucose');
  await field(desk, 'Comment').fill('Repeated');
  await desk.setViewportSize({ width: 1366, height: 768 });
  await see(desk, 'Order queue');
  await shows(desk, 'Comment', 'Repeated');
});

test('a scan never leaves the last order open, even in a narrow window or with no match', async () => {
  const [first, second] = [await newOrder(), await newOrder()];
  const desk = await openSheet(first, { width: 900 });
  await shows(desk, 'Glucose', '');
  await desk.keyboard.type(`${second.number}\n`);
  await see(desk, `No. ${second.number}`);
  await field(desk, 'Glucose').focus();
  await desk.keyboard.type('5.10000-0000\n');
  await see(desk, 'No orders found');
  await field(desk, 'Glucose').waitFor({ state: 'detached' });
  await draftHolds(second, ['5.1']);
});

test('an implausible value blocks the review until it is retyped or confirmed', async () => {
  const order = await newOrder();
  const desk = await openSheet(order, WIDE_WINDOW);
  await field(desk, 'Glucose').fill('49');
  await desk.keyboard.press('Control+Enter');
  await see(desk, 'First fix or confirm the value: Glucose');
  expect(await accessProblems(desk)).toEqual([]);
  await tap(desk, 'Retype');
  await desk.keyboard.type('49\n0.4');
  await see(desk, 'First fix or confirm the value: Urea');
  await tap(desk, 'Confirm 0.4');
  await publishOnScreen(desk);
  expect(await displays(order)).toEqual(['49', '0.4']);
});

test('a text answer, an accepted condition, a comment and "not performed" complete an order', async () => {
  const analytes = [
    {
      name: 'Rhesus',
      unit: '',
      answers: ['Положительный', 'Отрицательный'],
      answersEn: ['Positive', 'Negative'],
    },
    { name: 'LH', ranges: [{ low: '1', high: '11', condition: 'Luteal phase' }] },
    { name: 'Potassium' },
  ];
  const order = await newOrder([await lab.add.test(lab.city, { analytes })]);
  const desk = await openSheet(order);
  await field(desk, 'Rhesus').focus();
  await desk.keyboard.type('neg\n14');
  await shows(desk, 'Rhesus', 'Negative');
  await see(desk, 'Depends on a condition');
  await tap(desk, 'Range, comment and more: LH');
  await tap(desk, /Luteal phase/, 'radio');
  await field(desk, 'Comment').fill('Day 21');
  await tap(desk, 'Save');
  await tap(desk, 'Range, comment and more: Potassium');
  await tap(desk, 'Not performed', 'radio');
  await field(desk, 'Reason').fill('Haemolysis');
  await tap(desk, 'Save');
  await publishOnScreen(desk);
  await see(desk, 'Completed');
  expect((await reportOf(operator, order)).groups).toMatchObject([
    {
      results: [{ textValue: 'Отрицательный' }, { display: '14', flag: 'high', comment: 'Day 21' }],
      notPerformed: [{ reason: 'Haemolysis' }],
    },
  ]);

  await tap(desk, 'Order details');
  const [download] = await Promise.all([desk.waitForEvent('download'), tap(desk, 'Save PDF')]);
  expect([download.suggestedFilename(), await download.failure()]).toEqual([
    expect.stringMatching(/\.pdf$/),
    null,
  ]);
});

test('a draft stays with its own order through a scan, a lost connection and a reload', async () => {
  const [first, second] = [await newOrder(), await newOrder()];
  const desk = await openSheet(first, WIDE_WINDOW);
  const reconnect = await cutOff(desk, '**/draft');
  await field(desk, 'Glucose').focus();
  await desk.keyboard.type('5,20\n4');
  await see(desk, 'The draft is not saved yet');

  await desk.keyboard.press('Shift+Enter');
  await desk.keyboard.type(`${second.number}\n`);
  await see(desk, '0 of 2 filled in');
  await shows(desk, 'Glucose', '');
  await field(desk, 'Urea').fill('3.3');
  await tap(desk, new RegExp(first.number));
  await shows(desk, 'Urea', '4');

  reconnect();
  await draftHolds(second, ['3.3']);
  await see(desk, 'Draft saved');
  await desk.reload();
  await shows(desk, 'Glucose', '5,20');
  expect(await displays(first)).toEqual([]);

  const tabStorage = await desk.evaluate(() => ({ ...sessionStorage }));
  const stored = [tabStorage, await desk.context().storageState({ indexedDB: true })];
  expect(JSON.stringify(stored)).not.toMatch(/Соколова|Glucose|5,20/);
});

test('two operators on one order overwrite nothing of each other', async () => {
  const order = await newOrder();
  const [one, other] = [
    await openSheet(order),
    await openSheet(order, { as: await lab.operator() }),
  ];
  await shows(other, 'Glucose', '');
  const reconnect = await cutOff(other, '**/{draft,entry-sheet}');
  await field(other, 'Glucose').fill('5.5');
  await field(other, 'Urea').fill('4.4');
  await field(one, 'Glucose').fill('5.1');
  await draftHolds(order, ['5.1']);
  reconnect();

  await see(other, /Theirs: 5\.1[^]*Yours: 5\.5/);
  await draftHolds(order, ['4.4', '5.1']);
  await tap(other, 'Keep mine');
  await draftHolds(order, ['4.4', '5.5']);

  await other.route(
    '**/results',
    async (route) => {
      await ok(publishValues(operator, order, [[panel.analytes[1], '4.9']]));
      await route.continue();
    },
    { times: 1 },
  );
  await tap(other, 'Review, then publish');
  await tap(other, 'Publish');
  await see(other, 'The order or its ranges have changed');
  expect(await displays(order)).toEqual(['4.9']);
  await tap(other, 'Back to entry');
  await see(other, /Theirs: 4\.9[^]*Yours: 4\.4/);
  await tap(other, 'Take theirs');
  await publishOnScreen(other);
  expect(await displays(order)).toEqual(['5.5', '4.9']);
});

test('values typed in rows that a colleague publishes outlast reloads, as questions', async () => {
  const [order, colleague] = [await newOrder(), await lab.operator()];
  const desk = await openSheet(order);
  await field(desk, 'Glucose').fill('5.5');
  await see(desk, 'Draft saved');
  // The colleague publishes after one value is saved, and while the other is on its way.
  const values = panel.analytes.map((analyte) => [analyte, '4.9']);
  let publishing;
  await desk.route('**/draft', async (route) => {
    await (publishing ??= ok(publishValues(colleague, order, values)));
    await route.fallback();
  });
  await Promise.all([desk.waitForResponse('**/draft'), field(desk, 'Urea').fill('4.4')]);

  await desk.reload();
  await see(desk, /Theirs: 4\.9[^\n]*\sYours: 5\.5/);
  await see(desk, /Theirs: 4\.9[^\n]*\sYours: 4\.4/);
  await desk.getByRole('button', { name: 'Review, then publish', disabled: true }).waitFor();
  await Promise.all([desk.waitForResponse('**/draft'), tap(desk, 'Take theirs')]);

  await desk.reload();
  await shows(desk, 'Urea', '4.9');
  await tap(desk, 'Keep mine');
  await publishOnScreen(desk, { kind: 'Correction', reason: 'Measured again' });
  expect(await displays(order)).toEqual(['5.5', '4.9']);
});

test('a value is not published over a newer one that the draft has yet to be compared with', async () => {
  const order = await newOrder();
  const desk = await openSheet(order);
  await field(desk, 'Glucose').fill('5');
  await see(desk, 'Draft saved');
  // The refresh that brings the newer value is overtaken by a save.
  let answer;
  const refresh = new Promise((resolve) => (answer = resolve));
  await desk.route('**/entry-sheet', async (route) => route.fulfill({ json: await refresh }));
  await tap(desk, 'Review, then publish');
  await tap(desk, 'Back to entry');
  await ok(publishValues(operator, order, [[panel.analytes[0], '4.9']]));
  const sheet = await ok(operator.get(`/orders/${order.id}/entry-sheet`));
  await field(desk, 'Glucose').fill('5.5');
  await see(desk, 'Draft saved');
  answer(sheet);
  await see(desk, '4.9');
  await tap(desk, 'Review, then publish');
  await see(desk, 'The order or its ranges have changed');
});
