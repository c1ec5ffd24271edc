import { see, tap } from '../support/browser';
import { ok } from '../support/client';
import { field, publishOnScreen, shows } from '../support/desk';
import { currentResults, publishValues, reportOf } from '../support/results';
import { cutOff, questionOnClosing, useDeskScene } from './desk-scene';

const { lab, browser, scene, newOrder, openSheet } = useDeskScene();

test("a partial report, a correction and a withdrawal reach the patient's screen", async () => {
  const patient = await lab.patient();
  const order = await newOrder([scene.panel], patient);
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
  const order = await newOrder([scene.panel], patient);
  const [glucose, urea] = scene.panel.analytes;
  await ok(
    publishValues(scene.operator, order, [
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

test('Back leads from the review to the entry, and a typed reason outlasts leaving the order', async () => {
  const order = await newOrder();
  await ok(publishValues(scene.operator, order, [[scene.panel.analytes[0], '4.71']]));
  const desk = await browser.open('/desk', { as: scene.operator });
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
  const values = scene.panel.analytes.map((analyte) => [analyte, '4.71']);
  await ok(publishValues(scene.operator, order, values));
  const desk = await openSheet(order);
  await field(desk, 'Glucose').fill('4.17');
  await tap(desk, 'Review, then publish');
  await tap(desk, /^Correction/, 'radio');
  await field(desk, 'Reason for the correction').fill('Digits swapped');
  await tap(desk, 'Back to entry');
  await see(desk, 'Draft saved');
  expect(await questionOnClosing(desk)).toBe('beforeunload');

  await field(desk, 'Glucose').fill('4.71');
  await field(desk, 'Urea').fill('5');
  await tap(desk, 'Review, then publish');
  await tap(desk, /^Correction/, 'radio');
  await shows(desk, 'Reason for the correction', '');
});

test('the browser asks nothing once a correction is published', async () => {
  const order = await newOrder();
  await ok(publishValues(scene.operator, order, [[scene.panel.analytes[0], '4.71']]));
  const desk = await openSheet(order);
  await field(desk, 'Glucose').fill('4.17');
  await see(desk, 'Draft saved');
  await cutOff(desk, '**/draft');
  await publishOnScreen(desk, { kind: 'Correction', reason: 'Digits swapped' });
  const asked = jest.fn((question) => question.accept());
  await desk.on('dialog', asked).reload();
  expect(asked).not.toHaveBeenCalled();
});
