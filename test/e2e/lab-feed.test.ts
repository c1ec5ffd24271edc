import { readFile } from 'node:fs/promises';
import { accessProblems, see, tap, useBrowser, webApp } from '../support/browser';
import { ok } from '../support/client';
import { field } from '../support/desk';
import { obx } from '../support/hl7';
import { useLab } from '../support/lab';
import { useLabFeed } from '../support/lab-feed';

const lab = useLab({ webApp });
const feed = useLabFeed(lab);
const browser = useBrowser(lab);

test('an operator works through the inbox', async () => {
  const panel = await lab.add.test(lab.city);
  const value = (digits, more) => [obx(panel.analytes[0], digits, more)];
  const [mistyped, lost] = [
    await feed.order([panel]),
    await feed.order([panel], { name: 'Ким Вера' }),
  ];
  await feed.send(mistyped.message(value('5'), {}, { sex: 'm' }));
  await feed.send(lost.message(value('6'), { 2: 'X', 3: 'F1' }));
  await feed.send(lost.message(value('7'), { 2: 'X', 3: 'F1' }));
  await feed.system.send(lost.message(value('5..2'))).expect(400);

  const page = await browser.open('/desk', { as: feed.operator });
  const giveReason = () => page.getByRole('textbox', { name: 'Reason' }).fill('Checked');
  const handled = (title) => page.getByText(title).waitFor({ state: 'detached' });
  await tap(page, /Inbox/, 'tab');
  await see(page, 'Male (differs)');
  expect(await accessProblems(page)).toEqual([]);

  await tap(page, 'Correct patient');
  await tap(page, 'Male', 'radio');
  await giveReason();
  await tap(page, 'Save');
  await tap(page, 'Publish results');
  await tap(page, 'Publish');
  await handled('The patient now matches');
  expect(await mistyped.shown()).toEqual(['5']);

  await page.getByRole('button', { name: 'Assign to an order' }).first().click();
  await tap(page, new RegExp(lost.number));
  await see(page, new RegExp(`Ordered on .*: ${panel.name}`));
  await tap(page, 'Assign and publish');
  await see(page, 'The patient now sees 6');
  await tap(page, 'Use the new value');
  await tap(page, /^Correction/, 'radio');
  await giveReason();
  await tap(page, 'Publish');
  await handled('Differs from the report');
  expect(await lost.shown()).toEqual(['7']);

  await tap(page, 'Dismiss');
  await giveReason();
  await tap(page, 'Take off the list');
  await see(page, 'Nothing is waiting');
});

test("one item's values are corrected and withdrawn, each by its own answer", async () => {
  const panel = await lab.add.test(lab.city, { analytes: [{ name: 'Glucose' }, { name: 'Urea' }] });
  const order = await feed.order([panel]);
  for (const value of ['5', '6']) {
    await feed.send(
      order.message(
        panel.analytes.map(({ code, name, unit }) => obx({ code: `${code}^${name}`, unit }, value)),
      ),
    );
  }
  const page = await browser.open('/desk/feed', { as: feed.operator });
  await tap(page, 'Use the new value');
  await tap(page, 'Some of each', 'radio');
  await tap(page.getByRole('radiogroup', { name: 'Glucose' }), 'Wrong', 'radio');
  await tap(page.getByRole('radiogroup', { name: 'Urea' }), "Another patient's", 'radio');
  await field(page, 'Reason for the correction').fill('Measured again');
  await field(page, 'Reason for the withdrawal').fill("Petrov's tube");
  await tap(page, 'Publish');
  await see(page, 'Nothing is waiting');
  expect(await order.results()).toMatchObject([
    { display: '6', corrections: [{ reason: 'Measured again' }] },
    { display: '6', corrections: [] },
  ]);
});

test('a late value that is older than the published one is called the older', async () => {
  const panel = await lab.add.test(lab.city);
  const order = await feed.order([panel]);
  await feed.send(order.message([obx(panel.analytes[0], '7')], { 22: '202001011200' }));
  await feed.send(order.message([obx(panel.analytes[0], '6')], { 22: '202001011100' }));
  const page = await browser.open('/desk/feed', { as: feed.operator });
  await see(page, 'An older value came late');
  await tap(page, 'Use the older value');
  await see(page.getByRole('dialog'), 'Older than the report');
});

test("using an item's newer value leaves its older one waiting", async () => {
  const panel = await lab.add.test(lab.city, { analytes: [{ code: 'NA' }, { code: 'K' }] });
  const order = await feed.order([panel]);
  const analysed = (value, hours) =>
    panel.analytes.map((each, place) => obx(each, value, { 19: `20200101${hours[place]}00` }));
  await feed.send(order.message(analysed('7', [12, 12])));
  await feed.send(order.message(analysed('6', [11, 13])));
  const page = await browser.open('/desk/feed', { as: feed.operator });
  for (const text of ['Differs from the report', 'Older than the report']) await see(page, text);
  await tap(page, 'Use the new value');
  await tap(page, /^Correction/, 'radio');
  await field(page, 'Reason for the correction').fill('Measured again');
  await tap(page, 'Publish');
  await see(page, 'An older value came late');
  expect(await order.shown()).toEqual(['7', '6']);
});

test('a late withdrawal is offered as one, and a value that follows it says what the patient sees', async () => {
  const panel = await lab.add.test(lab.city);
  const order = await feed.order([panel]);
  const send = (status, value, hour) =>
    feed.send(
      order.message([obx(panel.analytes[0], value, { 11: status })], { 22: `20200101${hour}00` }),
    );
  await send('C', '7', 12);
  await send('W', '', 11);
  const page = await browser.open('/desk/feed', { as: feed.operator });
  await tap(page, 'Withdraw the value');
  await see(page, `${order.patient.name}, order ${order.number}`);
  await field(page, 'Reason for the withdrawal').fill("Petrov's tube");
  await tap(page, 'Withdraw the value');
  await see(page, 'Nothing is waiting');
  expect(await order.shown()).toEqual([]);

  await send('F', '5', 13);
  await page.reload();
  await see(page, 'The patient sees no value');
});

test('in Russian, the inbox says why a message is unreadable, and saves an attachment', async () => {
  const order = await feed.order([await lab.add.test(lab.city)]);
  await feed.system.send(order.message([obx({ code: 'A' }, '5..2')])).expect(400);
  await feed.send(
    order.message([obx({ code: 'SCAN' }, `^AP^pdf^Base64^${btoa('%PDF-1.7')}`, { 2: 'ED' })]),
  );
  const operator = await lab.operator();
  await ok(operator.patch('/me', { locale: 'ru' }));
  const page = await browser.open('/desk/feed', { as: operator, locale: 'ru' });
  await see(page, 'Строка 4');
  await see(page, 'Число не читается');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    tap(page, 'Сохранить файл'),
  ]);
  expect([download.suggestedFilename(), await readFile(await download.path(), 'utf8')]).toEqual([
    expect.stringMatching(/\.pdf$/),
    '%PDF-1.7',
  ]);
});

test('a critical value is named in words, and never folded away', async () => {
  const order = await feed.order([await lab.add.test(lab.city)]);
  const rows = [...'ABCDE'].map((code) => obx({ code }, '1'));
  await feed.send(
    order.message([...rows, obx({ code: 'K^Potassium' }, '7.9', { 8: 'HH' })], { 2: 'lost' }),
  );
  const page = await browser.open('/desk/feed', { as: feed.operator });
  await see(page, 'Show all 6');
  expect(await page.locator('body').innerText()).toMatch(/Potassium\s+7\.9\s+Critical value/);
});

test('a report that the lab keeps open for a value of its own does not look complete', async () => {
  const panel = await lab.add.test(lab.city);
  const order = await feed.order([panel]);
  await feed.send(
    order.message([obx(panel.analytes[0], '5'), obx({ code: 'X' }, '', { 11: 'I' })]),
  );
  const page = await browser.open('/results', { as: order.owner });
  await see(page, 'In progress');
  await tap(page, new RegExp(order.number));
  await see(page, 'More values are still to come');
  expect(await accessProblems(page)).toEqual([]);
});
