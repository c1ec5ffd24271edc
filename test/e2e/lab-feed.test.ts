import { accessProblems, see, tap, useBrowser, webApp } from '../support/browser';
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
