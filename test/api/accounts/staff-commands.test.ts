import { ok } from '../../support/client';
import { labCommand } from '../../support/command-line';
import { createDatabase } from '../../support/database';
import { useLab } from '../../support/lab';
import { advance, atOffice } from '../../support/orders';

const lab = useLab();
let tests;
beforeAll(async () => void (tests = [await lab.add.test(lab.city)]));

const place = (patient) => ok(patient.post('/orders', atOffice(lab.office, tests)));
const command = (...args) => labCommand(lab.databaseUrl, ...args);
const failure = (text) => ({ code: 1, stderr: expect.stringMatching(text) });

test('operator add, list and remove', async () => {
  await command('operator', 'add', '8 925 000-11-22', '--office', lab.office.code);
  const operator = await lab.signIn('+79250001122');
  expect(operator.user).toMatchObject({ role: 'operator', officeId: lab.office.id });
  expect(await command('operator', 'add', '+79250001122', '--office', 'nowhere')).toMatchObject(
    failure('nowhere'),
  );
  expect((await command('operator', 'list')).stdout).toContain(
    `+79250001122\toffice ${lab.office.code}`,
  );

  await command('operator', 'remove', '+79250001122');
  await operator.get('/orders').expect(401);
  expect((await lab.signIn('+79250001122')).user.role).toBe('patient');
});

test('account move gives an account a new number, unless that one has orders', async () => {
  const [patient, other] = [await lab.patient(), await lab.patient()];
  const [order] = [await place(patient), await place(other)];
  expect(await command('account', 'move', order.number, other.user.phone)).toMatchObject(
    failure('with orders'),
  );

  const { phone } = (await lab.signIn()).user;
  await command('account', 'move', order.number, phone);
  await patient.get('/me').expect(401);
  expect((await lab.signIn(phone)).user.id).toBe(patient.user.id);
  expect((await lab.signIn(patient.user.phone)).user.name).toBeNull();
});

test("audit prints an order's or an operator's entries", async () => {
  const [patient, operator] = [await lab.patient(), await lab.operator()];
  const [first, second] = [await place(patient), await place(patient)];
  await advance(operator, first, 'confirmed');
  await ok(operator.get(`/orders/${second.id}`));
  await ok(patient.get(`/orders/${first.id}`));
  const entries = async (...filter) =>
    (await command('audit', ...filter)).stdout
      .trim()
      .split('\n')
      .map((line) => line.split('\t').slice(1));
  const { phone } = operator.user;
  expect(await entries('--order', first.number)).toEqual([
    [phone, 'set status confirmed', first.number],
  ]);
  expect((await entries('--operator', phone)).map((entry) => entry[2])).toEqual([
    first.number,
    second.number,
  ]);
});

test('a database that is not migrated, or not there, is explained', async () => {
  const blank = await createDatabase('blank');
  expect(await labCommand(blank, 'operator', 'list')).toMatchObject(
    failure('npm run lab -- migrate'),
  );
  const absent = 'postgres://lab:hidden@localhost/lab?host=/no/such/folder';
  const { stderr } = await labCommand(absent, 'migrate');
  expect(stderr).toContain(absent.replace('hidden', '***'));
  expect(stderr).toContain('export DATABASE_URL=');
});
