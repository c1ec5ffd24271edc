import { see, tap } from '../support/browser';
import { ok } from '../support/client';
import { field, publishOnScreen, shows, WIDE_WINDOW } from '../support/desk';
import { labSystem, obr, obx, oru } from '../support/hl7';
import { currentResults, publishValues } from '../support/results';
import { cutOff, useDeskScene } from './desk-scene';

const { lab, scene, newOrder, openSheet, displays, draftHolds } = useDeskScene();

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

test("a typed correction outlasts a fix of the patient's sex, and a reload", async () => {
  const ranges = [
    { sex: 'f', low: '120' },
    { sex: 'm', low: '130' },
  ];
  const blood = await lab.add.test(lab.city, { analytes: [{ name: 'Haemoglobin', ranges }] });
  const order = await newOrder([blood]);
  await ok(publishValues(scene.operator, order, [[blood.analytes[0], '125']]));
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
      await ok(publishValues(scene.operator, order, [[scene.panel.analytes[1], '4.9']]));
      await route.continue();
    },
    { times: 1 },
  );
  await tap(other, 'Review, then publish');
  await tap(other, 'Publish');
  await see(other, 'The order or its ranges have changed');
  expect(await displays(order)).toEqual(['4.9']);
  await tap(other, 'Back to entry');
  await see(other, /Published: 4\.9[^]*Yours: 4\.4 ммоль\/л/);
  await tap(other, 'Keep published');
  await publishOnScreen(other);
  expect(await displays(order)).toEqual(['5.5', '4.9']);
});

test('values typed in rows that a colleague publishes outlast reloads, as questions', async () => {
  const [order, colleague] = [await newOrder(), await lab.operator()];
  const desk = await openSheet(order);
  await field(desk, 'Glucose').fill('5.5');
  await see(desk, 'Draft saved');
  // The colleague publishes after one value is saved, and while the other is on its way.
  const values = scene.panel.analytes.map((analyte) => [analyte, '4.9']);
  let publishing;
  await desk.route('**/draft', async (route) => {
    await (publishing ??= ok(publishValues(colleague, order, values)));
    await route.fallback();
  });
  await Promise.all([desk.waitForResponse('**/draft'), field(desk, 'Urea').fill('4.4')]);

  await desk.reload();
  await see(desk, /Published: 4\.9[^\n]*\sYours: 5\.5/);
  await see(desk, /Published: 4\.9[^\n]*\sYours: 4\.4/);
  await desk.getByRole('button', { name: 'Review, then publish', disabled: true }).waitFor();
  await Promise.all([desk.waitForResponse('**/draft'), tap(desk, 'Keep published')]);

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
  await ok(publishValues(scene.operator, order, [[scene.panel.analytes[0], '4.9']]));
  const sheet = await ok(scene.operator.get(`/orders/${order.id}/entry-sheet`));
  await field(desk, 'Glucose').fill('5.5');
  await see(desk, 'Draft saved');
  answer(sheet);
  await see(desk, '4.9');
  await tap(desk, 'Review, then publish');
  await see(desk, 'The order or its ranges have changed');
});

test('a typed value can still be published when the lab closes its test without it', async () => {
  const analytes = ['Sodium', 'Potassium', 'Chloride'].map((name) => ({ name }));
  const salts = await lab.add.test(lab.city, { analytes });
  const order = await newOrder([salts]);
  const desk = await openSheet(order);
  await field(desk, 'Potassium').fill('4.4');
  await see(desk, 'Draft saved');
  const message = oru(order.patient, [obr(order, salts), obx(salts.analytes[0], '140')]);
  await (await labSystem(lab)).send(message).expect(200);

  await desk.reload();
  await shows(desk, 'Potassium', '4.4');
  await see(desk, "The lab's system sent the test without this value");
  expect(await field(desk, 'Chloride').count()).toBe(0);
  await field(desk, 'Potassium').fill('');
  await field(desk, 'Potassium').fill('4.5');
  await publishOnScreen(desk);
  await see(desk, 'Results published');
  expect(await displays(order)).toEqual(['140', '4.5']);
});

test("a colleague's value in a row that the lab omitted can be cleared and typed again", async () => {
  const order = await newOrder();
  const [glucose, urea] = scene.panel.analytes;
  const message = oru(order.patient, [obr(order, scene.panel), obx(glucose, '5')]);
  await (await labSystem(lab)).send(message).expect(200);
  const desk = await openSheet(order);
  await shows(desk, 'Glucose', '5');
  const typed = { version: 0, entries: [{ key: urea.id, value: '4.4' }] };
  await ok((await lab.operator()).put(`/orders/${order.id}/draft`, typed));

  // The refusal of this save brings the colleague's draft.
  await field(desk, 'Glucose').fill('5.1');
  await shows(desk, 'Urea', '4.4');
  await field(desk, 'Urea').fill('');
  await field(desk, 'Urea').fill('4.5');
  await draftHolds(order, ['4.5', '5.1']);
});

test('a number is never published in another unit than it was typed in', async () => {
  const order = await newOrder();
  const desk = await openSheet(order);
  await field(desk, 'Glucose').fill('5.2');
  await see(desk, 'Draft saved');
  const inMilligrams = obx({ ...scene.panel.analytes[0], unit: 'mg/dL' }, '90');
  const message = oru(order.patient, [obr(order, scene.panel), inMilligrams]);
  await (await labSystem(lab)).send(message).expect(200);

  await desk.reload();
  await see(desk, /Published: 90 mg\/dL\sYours: 5\.2 ммоль\/л/);
  await tap(desk, 'Keep mine');
  await see(desk, 'The unit has changed');
  await desk.getByRole('button', { name: 'Review, then publish', disabled: true }).waitFor();

  // Without the lab's value, the row returns to the catalogue's unit.
  await field(desk, 'Glucose').fill('94');
  await publishOnScreen(desk, { kind: 'Withdrawal', reason: "Petrov's tube" });
  await see(desk, 'The unit has changed');
  await field(desk, 'Glucose').fill('5.2');
  await publishOnScreen(desk);
  expect(await currentResults(scene.operator, order)).toMatchObject([
    { display: '5.2', unit: 'ммоль/л' },
  ]);
});
