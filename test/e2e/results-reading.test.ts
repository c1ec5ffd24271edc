import { DAY_MS } from '@lab/core/rules/durations';
import { parseValue } from '@lab/core/rules/value';
import { publish } from '@lab/server/features/results/publish';
import { accessProblems, refreshed, see, tap, useBrowser, webApp } from '../support/browser';
import { ok } from '../support/client';
import { eventually } from '../support/eventually';
import { useLab } from '../support/lab';
import { orderInProgress, publishValues, reportOf } from '../support/results';

const lab = useLab({ webApp });
const browser = useBrowser(lab);
let operator, patient, glucose, ferritin, hepatitis;

const testOf = (name, analyte, columns) =>
  lab.add.test(lab.city, { name, analytes: [{ unit: 'mmol/l', ...analyte }], ...columns });

beforeAll(async () => {
  operator = await lab.operator();
  glucose = await testOf(
    'Glucose',
    { ranges: [{ low: '3.0', high: '5.0', deviationCauses: 'A recent meal' }] },
    { description: 'The sugar in blood' },
  );
  ferritin = await testOf('Ferritin', { ranges: [{ low: 15, high: 200 }] });
  hepatitis = await lab.add.test(lab.city, {
    name: 'Hepatitis panel',
    sensitive: true,
    analytes: [{ name: 'Hepatitis load', ranges: [{ high: 15 }] }, glucose.analytes[0]],
  });
});
beforeEach(async () => (patient = await lab.patient()));

/** An order of the tests in `[test, ...values]` rows, with those values published. */
async function visit(rows, { daysAgo = 0, ...more } = {}) {
  lab.clock.set(Date.now() - daysAgo * DAY_MS);
  const order = await orderInProgress(lab, {
    patient,
    operator,
    tests: rows.map(([test]) => test),
    ...more,
  });
  const pairs = rows.flatMap(([{ analytes }, ...values]) =>
    values.map((value, index) => [analytes[index], value]),
  );
  if (pairs.length > 0) await ok(publishValues(operator, order, pairs));
  lab.clock.reset();
  return order;
}

const change = (order, test, entry) =>
  ok(publishValues(operator, order, [[test.analytes[0], entry]], { reason: 'Typing error' }));
const open = (address) => browser.open(address, { as: patient });
const rowText = async (page, name) =>
  (await page.getByRole('button', { name }).innerText()).replace(/\s+/g, ' ');
const everything = (page) => page.locator('#root').innerHTML();

/** The centres of the chart's markers and the corners of its line, on the page. */
const chartPlaces = (page) =>
  page.getByRole('img', { name: /^Chart/ }).evaluate((chart) => {
    const markers = [];
    for (const path of chart.querySelectorAll('[data-testid=chart-markers]')) {
      for (const outline of path.getAttribute('d').match(/M[^M]+/g)) {
        const alone = path.parentNode.appendChild(path.cloneNode());
        alone.setAttribute('d', outline);
        const { x, y, width, height } = alone.getBoundingClientRect();
        markers.push([x + width / 2, y + height / 2]);
        alone.remove();
      }
    }
    markers.sort(([a], [b]) => a - b);
    const line = [...chart.querySelectorAll('path[fill=none]')].at(-1);
    const corners = [...(line?.getAttribute('d').matchAll(/([\d.]+)[ ,]([\d.]+)/g) ?? [])].map(
      ([, x, y]) => {
        const point = new DOMPoint(x, y).matrixTransform(line.getScreenCTM());
        return [point.x, point.y];
      },
    );
    return { markers, corners };
  });

const expectLineThrough = (page, count) =>
  eventually(async () => {
    const { markers, corners } = await chartPlaces(page);
    expect(markers).toHaveLength(count);
    expect(corners).toEqual(markers.map((place) => place.map((at) => expect.closeTo(at, 0))));
  });

test('acceptance check 8: two results give a chart with 2 points and a range band', async () => {
  await visit([[glucose, '4.2']], { daysAgo: 90 });
  const order = await visit([[glucose, '5.20']]);
  const page = await open('/results');
  await see(page, '1 out of range');
  expect(await accessProblems(page)).toEqual([]);
  await tap(page, new RegExp(order.number));
  expect(await rowText(page, /^Glucose/)).toMatch('5.20 mmol/l High Range 3.0–5.0 Previous 4.2');
  expect(await accessProblems(page)).toEqual([]);

  await tap(page, /^Glucose/);
  await expectLineThrough(page, 2);
  await page.getByTestId('range-band').waitFor();
  expect(await page.getByRole('img', { name: /^Chart/ }).getAttribute('aria-label')).toMatch(
    /Glucose: 2 results .* latest 5.20 mmol\/l. Out of range: 1/,
  );
  expect(await accessProblems(page)).toEqual([]);
  await tap(page, 'About this analyte');
  await see(page, 'The sugar in blood');
  await see(page, 'A recent meal');
});

test('a trend keeps to one person and period, and shows each range where it applied', async () => {
  const child = await ok(
    patient.post('/me/dependants', { name: 'Misha', sex: 'm', birthDate: '2015-01-01' }),
  );
  await visit([[glucose, { value: 5.5, rangeLow: 4, rangeHigh: 6 }]], { daysAgo: 500 });
  await visit([[glucose, 5.5]], { daysAgo: 50 });
  await visit([[glucose, 4]]);
  await visit([[glucose, 3.33]], { dependantId: child.id });
  const page = await open('/results');
  await tap(page, 'By analyte', 'radio');
  await tap(page, /^Glucose/);
  await expectLineThrough(page, 3);
  expect(await page.getByTestId('range-band').count()).toBe(2);
  expect(await rowText(page, /Range 4–6/)).toMatch('5.5 Normal');
  await tap(page, 'Year', 'radio');
  await expectLineThrough(page, 2);

  await tap(page, 'Back');
  await tap(page, 'New results: Misha');
  await tap(page, /^Glucose 3.33/);
  await see(page, 'Misha · trend');
  await see(page, 'Need two or more results to chart');
});

test('a long report holds every value in order, and keeps its place behind a trend', async () => {
  const analytes = Array.from({ length: 25 }, (_, index) => ({ name: `Analyte ${index + 1}` }));
  const panel = await lab.add.test(lab.city, { name: 'Long panel', analytes });
  const order = await visit([[panel, ...analytes.map((_, index) => 101 + index)]]);
  const page = await open(`/report/${order.id}`);
  await see(page, 'Open the order');
  expect(await page.getByText(/^Analyte/).allInnerTexts()).toEqual(
    analytes.map(({ name }) => name),
  );

  await tap(page, /^Analyte 24/);
  await see(page, 'Need two or more results to chart');
  await tap(page, 'Back');
  const { y } = await page.getByRole('button', { name: /^Analyte 24/ }).boundingBox();
  expect(y).toBeLessThan(page.viewportSize().height);
});

test('a sensitive test shows in no list, count, earlier value or trend until asked for', async () => {
  await visit([[glucose, 4.1]], { daysAgo: 20 });
  const order = await visit([[hepatitis, 77.707, 19.191]], { daysAgo: 10 });
  const latest = await visit([[glucose, 4.4]]);
  const page = await open('/results');
  const expectVeiled = async () =>
    expect(await everything(page)).not.toMatch(
      /Hepatitis|\b77\.707\b|\b19\.191\b|High|\d out of range/,
    );

  await see(page, 'Confidential test');
  await expectVeiled();
  await tap(page, new RegExp(latest.number));
  await see(page, 'Previous 4.1');
  await tap(page, /^Glucose/);
  await expectLineThrough(page, 2);
  await expectVeiled();

  await page.goto('results');
  await tap(page, 'By analyte', 'radio');
  await see(page, '2 results');
  await page.getByRole('searchbox').fill('hepat');
  await see(page, 'No such analyte');
  await expectVeiled();
  await tap(page, 'Show');
  await tap(page, /^Hepatitis load 77.707/);
  await see(page, 'Need two or more results to chart');
  await page.reload();
  await see(page, 'Confidential results');
  await expectVeiled();

  await page.goto(`report/${order.id}`);
  await tap(page, 'Show');
  await see(page, '2 out of range');
  await tap(page, 'Hide');
  await eventually(expectVeiled);
});

test('a partial report says what is awaited, and is new until it is opened', async () => {
  const order = await visit([[glucose, 4], [ferritin]]);
  const page = await open('/results');
  expect(await rowText(page, order.number)).toMatch(
    /1 of 2 ready .* New Glucose Normal Ferritin Expected \d/,
  );
  await page.getByRole('tab', { name: /Results.*1/ }).waitFor();

  await tap(page, new RegExp(order.number));
  await eventually(async () => expect((await reportOf(patient, order)).isNew).toBe(false));
  await tap(page, 'Back');
  await page.getByRole('tab', { name: 'Results', exact: true }).waitFor();
  await refreshed(page);

  await change(order, ferritin, { notPerformed: 'The sample clotted' });
  await change(order, glucose, { value: 5.4, comment: 'Measured twice' });
  await tap(page, new RegExp(order.number));
  await see(page, 'Reason: The sample clotted');
  expect(await rowText(page, /^Glucose/)).toMatch(
    /5.4 mmol\/l High .* Measured twice Corrected .*, was 4 · Normal Reason: Typing error/,
  );
});

test("the lab's marks, ranges and units are shown as it sent them", async () => {
  const hormone = await testOf('Hormone', {
    ranges: [{ low: 1, high: 9, condition: 'luteal phase' }],
  });
  await visit([[glucose, 4]], { daysAgo: 5 });
  const order = await visit([[glucose], [ferritin], [hormone, 50]]);
  const sent = ({ analytes }, value, more) => ({
    key: analytes[0].id,
    state: 'final',
    value: parseValue(value),
    ...more,
  });
  await lab.db.transaction((db) =>
    publish({ db, now: lab.clock.now }, order, [
      sent(glucose, '900', {
        unit: 'mg/dl',
        marks: ['critical'],
        range: { low: null, high: '99', text: 'up to 99' },
      }),
      sent(ferritin, '20', { marks: ['abnormal'] }),
    ]),
  );
  const page = await open(`/report/${order.id}`);
  await see(page, 'Contact a doctor now');
  expect(await rowText(page, /^Glucose/)).toBe(
    'Glucose 900 mg/dl High Critical value Range up to 99',
  );
  expect(await rowText(page, /^Ferritin/)).toBe('Ferritin 20 mmol/l Abnormal Range 15–200');
  expect(await rowText(page, /^Hormone/)).toMatch(
    /^Hormone 50 mmol\/l The range depends .* 1–9 \(luteal phase\)$/,
  );

  await tap(page, /^Glucose/);
  await see(page, 'Need two or more results to chart');
  await tap(page, /^1 result · mmol\/l/);
  await see(page, '1 result · mg/dl');
});

test('a push waits for the server: no withdrawn value, and no false "no such report"', async () => {
  const order = await visit([[glucose, 19.191]]);
  const page = await open(`/report/${order.id}`);
  await see(page, '19.191');
  await eventually(async () => expect((await reportOf(patient, order)).isNew).toBe(false));

  const held = [];
  await page.route('**/records{,/fetch}', (route) => held.push(route));
  await page.goto(`report/${order.id}`);
  await see(page, 'Updating…');
  await change(order, glucose, { withdraw: true });
  const unknown = await visit([[ferritin, 20]]);

  held.length = 0;
  await page.goto(`report/${unknown.id}?from=push`);
  await eventually(() => expect(held).not.toEqual([]));
  await held.pop().abort();
  await see(page, "Couldn't load");

  held.length = 0;
  await page.goto(`report/${order.id}?from=push`);
  await eventually(() => expect(held).not.toEqual([]));
  await page.getByRole('progressbar', { name: 'Loading' }).waitFor();
  expect(await everything(page)).not.toMatch('19.191');
  await page.unroute('**/records{,/fetch}');
  await see(page, 'The laboratory withdrew a result');
  expect(await everything(page)).not.toMatch('19.191');

  await page.goto('report/00000000-0000-4000-8000-000000000000');
  await see(page, 'There is no such report');
});
