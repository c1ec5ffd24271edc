import { accessProblems, see, tap } from '../support/browser';
import { ok } from '../support/client';
import { field, publishOnScreen, shows, WIDE_WINDOW } from '../support/desk';
import { atOffice } from '../support/orders';
import { currentResults, reportOf } from '../support/results';
import { questionOnClosing, useDeskScene } from './desk-scene';

const { lab, browser, scene, newOrder, openSheet, displays, draftHolds } = useDeskScene();

test('acceptance check 7: 5.2 published with the range 3.0–5.0 is pushed, and shows "High" in red', async () => {
  const patient = await lab.patient({ locale: 'en' });
  await ok(patient.post('/me/devices', { token: 'her-phone', platform: 'ios' }));
  const order = await ok(patient.post('/orders', atOffice(lab.office, [scene.panel])));

  const desk = await browser.open('/desk', { as: scene.operator });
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
  expect((await reportOf(scene.operator, order)).groups).toMatchObject([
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
  expect(await currentResults(scene.operator, order)).toMatchObject([{ flag: 'high' }]);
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

test('the browser asks before text typed in a dialog is lost', async () => {
  const desk = await openSheet(await newOrder());
  await tap(desk, 'Range, comment and more: Glucose');
  await field(desk, 'Comment').fill('Repeated');
  expect(await questionOnClosing(desk)).toBe('beforeunload');
  await shows(desk, 'Comment', 'Repeated');
});
