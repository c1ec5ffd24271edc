import { readFile } from 'node:fs/promises';
import { refreshed, see, tap, useBrowser, webApp } from '../support/browser';
import { ok } from '../support/client';
import { useLab } from '../support/lab';
import { pdfText } from '../support/pdf-text';
import { currentResults, orderInProgress, publishValues } from '../support/results';

const lab = useLab({ webApp });
const browser = useBrowser(lab);
const DOCTOR = 'doc@example.com';
let operator;

beforeAll(async () => (operator = await lab.operator()));
beforeEach(() => void (lab.inbox.mails.length = 0));

/** Publishes `[analyte's columns, entry]` rows as one test of a new patient, and opens the report. */
async function openReport(rows, { profile, ...columns } = {}) {
  const patient = await lab.patient({ locale: 'en', ...profile });
  const test = await lab.add.test(lab.city, {
    analytes: rows.map(([analyte]) => analyte),
    ...columns,
  });
  const order = await orderInProgress(lab, { patient, operator, tests: [test] });
  await ok(
    publishValues(
      operator,
      order,
      rows.map(([, entry], index) => [test.analytes[index], entry]),
    ),
  );
  const page = await browser.open(`/report/${order.id}`, {
    as: patient,
    height: 844 + 100 * rows.slice(4).length,
  });
  return { page, patient, order, analytes: test.analytes };
}

async function download(page, button) {
  const [file] = await Promise.all([page.waitForEvent('download'), tap(page, button)]);
  return readFile(await file.path());
}

const recipients = () => lab.inbox.mails.map(({ to }) => to);

test('acceptance check 9: Save PDF gives a file with all analytes, and again offline', async () => {
  const names = ['Haemoglobin', 'Platelets', 'Ферритин'];
  const { page } = await openReport(names.map((name) => [{ name }, 5]));
  const pdf = await download(page, 'Save PDF');
  const text = await pdfText(pdf);
  for (const name of names) expect(text).toContain(name);

  await page.context().setOffline(true);
  await see(page, 'Sending to a doctor needs a connection');
  expect(await download(page, 'Save PDF')).toEqual(pdf);
});

test('acceptance check 10: a bad address is refused, and a valid one gives "Sent"', async () => {
  const { page } = await openReport([[{}, 5]]);
  await tap(page, 'Send to doctor');
  const field = page.getByRole('textbox', { name: "Doctor's e-mail" });
  await field.fill('doc@example');
  await tap(page, 'Send');
  await see(page, 'Enter a valid e-mail address');

  await field.fill(DOCTOR);
  jest.spyOn(lab.deps.mailer, 'send').mockRejectedValueOnce(new Error('Refused'));
  await tap(page, 'Send');
  await see(page, "Couldn't send, try again");
  expect(recipients()).toEqual([]);

  await tap(page, 'Send');
  await see(page, /^Sent$/);
  expect(recipients()).toEqual([DOCTOR]);
  await see(page, new RegExp(`^Sent on .* to ${DOCTOR}`));
  await see(page, `Doctor: ${DOCTOR}`);
});

test('a report that changed after it was sent offers to go again, and its PDF is new', async () => {
  const { page, order, analytes } = await openReport([[{}, 5.111]], {
    profile: { doctorEmail: DOCTOR },
  });
  await download(page, 'Save PDF');
  await tap(page, 'Send to doctor');
  await see(page, /^Sent on/);
  await tap(page, 'Back');
  await refreshed(page);
  await ok(publishValues(operator, order, [[analytes[0], 6.222]], { reason: 'Typing error' }));

  await tap(page, /Results/, 'tab');
  await tap(page, new RegExp(order.number));
  await tap(page, 'Send again');
  await page.getByText('The report has changed since it was sent').waitFor({ state: 'detached' });
  expect(recipients()).toEqual([DOCTOR, DOCTOR]);
  expect(await pdfText(await download(page, 'Save PDF'))).toContain('6.222');
});

test('sending a sensitive report asks first, naming the address', async () => {
  const { page } = await openReport([[{}, 5]], {
    sensitive: true,
    profile: { doctorEmail: DOCTOR },
  });
  await tap(page, 'Send to doctor');
  await see(page, `All of it will go to ${DOCTOR}`);
  await tap(page, 'Cancel');
  await tap(page, 'Send to doctor');
  await tap(page, 'Send');
  await see(page, /^Sent$/);
  expect(recipients()).toEqual([DOCTOR]);
});

test('"Sent" leaves the back button in view', async () => {
  const { page } = await openReport([[{}, 5]], { profile: { doctorEmail: DOCTOR } });
  await see(page, DOCTOR);
  const back = await page.getByRole('button', { name: 'Back' }).boundingBox();
  await tap(page, 'Send to doctor');
  const toast = await page.getByRole('alert').boundingBox();
  expect(toast.y).toBeGreaterThanOrEqual(back.y + back.height);
});

const AWKWARD = [
  // typed, shown, unit, low, high, the range in words, flag
  ['5,20', '5.20', 'mmol/l', '3.0', '5.0', '3.0–5.0', 'high'],
  ['0', '0', '%', '0', '1', '0–1', 'normal'],
  ['0.004', '0.004', 'мМЕ/л', '0.40', '4.00', '0.40–4.00', 'low'],
  ['< 0,5', '<0.5', 'mg/l', null, '5', '≤ 5', 'normal'],
  ['≥90', '≥90', 'ml/min', '60', null, '≥ 60', 'normal'],
  ['<10', '<10', 'µg/l', '3', '8', '3–8', 'none'],
  ['-2.5', '-2.5', 'mmol/l', '-2', '2', '-2 … 2', 'low'],
  ['1.5e3', '1.5e3', '10^9/l', '150', '400', '150–400', 'high'],
  ['1:320', '1:320', 'titre', null, null, null, 'none'],
].map(([typed, shown, unit, low, high, range, flag], index) => {
  return { name: `Analyte ${'ABCDEFGHI'[index]}`, typed, shown, unit, low, high, range, flag };
});
const WORDS = { low: 'Low', normal: 'Normal', high: 'High' };
const PRINTED = { low: '↓ Low', normal: '✓ Normal', high: '↑ High', none: '—' };
const words = (...parts) => parts.filter(Boolean).join(' ');

test('awkward values read the same in the API, on screen, in the PDF, the mail and the export', async () => {
  const { page, patient, order } = await openReport(
    AWKWARD.map(({ name, unit, typed, low, high }) => [
      { name, unit },
      { value: typed, rangeLow: low, rangeHigh: high },
    ]),
    { profile: { doctorEmail: DOCTOR } },
  );
  const api = await currentResults(patient, order);
  const saved = await pdfText(await download(page, 'Save PDF'));
  const exported = String(await download(page, /^Export/));
  // Numbers are read as text, since parsing would turn 5.20 into 5.2.
  const { entry } = JSON.parse(exported.replace(/"value":(-?\d[^,}]*)/g, '"value":"$1"'));
  await tap(page, 'Send to doctor');
  await see(page, /^Sent$/);
  const mailed = await pdfText(lab.inbox.mails[0].attachments[0].content);

  for (const { name, shown, unit, low, high, range, flag } of AWKWARD) {
    const display = shown.replace('≥', '>=');
    expect(api.find((result) => result.name === name)).toMatchObject({
      display,
      unit,
      flag,
      range: range && { low, high },
    });

    const row = await page.getByRole('button', { name }).innerText();
    expect(row.replace(/\s+/g, ' ')).toBe(
      words(name, shown, unit, WORDS[flag], range ? `Range ${range}` : 'No range given'),
    );

    // PDF.js reads the micro sign as the Greek letter.
    const printed = words(name, shown, PRINTED[flag], unit, range ?? 'Not set').replace(
      '\u00b5',
      '\u03bc',
    );
    expect(saved).toContain(printed);
    expect(mailed).toContain(printed);

    const {
      valueQuantity: quantity,
      valueString,
      referenceRange,
      interpretation,
    } = entry.find(({ resource }) => resource.code?.text === name).resource;
    expect(
      quantity ? [(quantity.comparator ?? '') + quantity.value, quantity.unit] : [valueString],
    ).toEqual(range ? [display, unit] : [display]);
    expect(['low', 'high'].map((end) => referenceRange?.[0][end]?.value ?? null)).toEqual([
      low,
      high,
    ]);
    expect(interpretation?.[0].coding[0].code).toBe(WORDS[flag]?.[0]);
  }
});
