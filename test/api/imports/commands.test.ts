import { importFile } from '@lab/server/features/imports/import-file';
import { importRows } from '@lab/server/features/imports/import-rows';
import { KIND_NAMES } from '@lab/server/features/imports/kinds/kinds';
import { ok } from '../../support/client';
import { labCommand } from '../../support/command-line';
import { eventually } from '../../support/eventually';
import { useLab } from '../../support/lab';
import { exampleFile } from './lab-files';

const lab = useLab();
const run = (...args) => labCommand(lab.databaseUrl, ...args);
const stored = (table, code) => lab.db(table).where({ code }).first();

beforeAll(async () => {
  for (const kind of KIND_NAMES) await importFile(lab.db, kind, exampleFile(kind));
});

test('import prints its counts, or its errors with a failing status', async () => {
  const [dry, wrong] = await Promise.all([
    run('import', 'prices', exampleFile('prices'), '--dry-run'),
    run('import', 'prices', exampleFile('analytes')),
  ]);
  expect(dry).toMatchObject({
    code: 0,
    stdout:
      'prices: 0 added, 0 changed, 0 removed, 6 unchanged.\nThis was a dry run: nothing was saved.\n',
  });
  expect(wrong.code).toBe(1);
  expect(wrong.stderr).toContain('line 1, column amount: this required column is missing');
});

test('export prints nothing but CSV', async () => {
  const { code, stdout } = await run('export', 'prices');
  expect(code).toBe(0);
  expect(stdout).toMatch(
    /^test,city,amount,valid_from\n007,kaluga,290.00,.*obninsk,-,2026-02-01\n$/s,
  );
});

test('a running server sells the example lab’s tests, until they are retired', async () => {
  lab.clock.set('2027-01-13T09:00:00Z');
  const [city, office, glucose] = await Promise.all([
    stored('cities', 'kaluga'),
    stored('offices', '01'),
    stored('tests', '007'),
  ]);
  const onSale = async () => (await ok(lab.guest.get(`/tests?cityId=${city.id}`))).items;
  await eventually(async () => expect(await onSale()).toHaveLength(4));

  const patient = await lab.patient({ cityId: city.id });
  const place = ({ id }) =>
    patient.post('/orders', { testIds: [id], mode: 'office', officeId: office.id });
  const order = await ok(place(glucose));
  expect(order.total).toBe('246.50');

  await importRows(lab.db, 'tests', [
    ['code', 'name', 'retired'],
    ['007', 'Глюкоза', 'да'],
  ]);
  await eventually(async () => expect(await onSale()).toHaveLength(3));
  expect((await place(glucose)).clientError).toBe(true);
  await importRows(lab.db, 'offices', [
    ['code', 'city', 'name', 'address', 'lat', 'lng', 'phone', 'retired'],
    [
      '01',
      'kaluga',
      office.name,
      office.address,
      `${office.lat}`,
      `${office.lng}`,
      office.phone,
      'да',
    ],
  ]);
  expect((await place(await stored('tests', '1045'))).clientError).toBe(true);
  expect(JSON.stringify(await ok(patient.get(`/orders/${order.id}`)))).toMatch(
    /^(?=.*Глюкоза)(?=.*Офис на Кирова)/,
  );
});
