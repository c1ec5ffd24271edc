import { ok } from '../../support/client';
import { useLab } from '../../support/lab';
import { publishValues } from '../../support/results';
import { MISHA, reason, setDeskScene } from './desk-scene';

const lab = useLab();
let operator, patient, haemoglobin, glucose, newOrder, published, sheetOf;

beforeEach(async () => {
  ({ operator, patient, haemoglobin, glucose, newOrder, published, sheetOf } =
    await setDeskScene(lab));
});

test('lists each analyte in order, with its ranges and its present value', async () => {
  const order = await newOrder();
  await ok(publishValues(operator, order, [[glucose, 5]]));
  expect(await sheetOf(order)).toMatchObject({
    version: 1,
    rows: [
      {
        code: haemoglobin.code,
        unit: 'г/л',
        range: { low: '120' },
        conditionalRanges: [{ low: '105' }],
        current: null,
      },
      { name: 'Глюкоза', current: { display: '5' }, previous: null },
    ],
  });
});

test("the previous value skips what is withdrawn, veiled, later or another's", async () => {
  await published(121);
  await published(122);
  const wrong = await published(123);
  await ok(publishValues(operator, wrong, [[haemoglobin, { withdraw: true }]], { reason }));
  const veiled = await lab.add.test(lab.city, { sensitive: true, analytes: [haemoglobin] });
  await published(124, { tests: [veiled] });
  await published(125, { dependantId: (await ok(patient.post('/me/dependants', MISHA))).id });
  await published(126, { patient: await lab.patient() });
  const order = await newOrder();
  await published(127);
  expect((await sheetOf(order)).rows[0].previous.display).toBe('122');
});

test('the previous value is found behind many later orders', async () => {
  await ok(publishValues(operator, await newOrder(), [[glucose, 4.8]]));
  for (let value = 121; value <= 131; value += 1) await published(value);
  const { rows } = await sheetOf(await newOrder());
  expect(rows.map(({ previous }) => previous.display)).toEqual(['131', '4.8']);
});

test("an office's operator sees no value from another office", async () => {
  await published(121);
  await published(122, { officeId: (await lab.add.office(lab.city)).id });
  const sheet = await sheetOf(await newOrder(), await lab.operator(lab.office));
  expect(sheet.rows[0].previous.display).toBe('121');
});
