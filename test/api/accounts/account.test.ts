import { DAY_MS } from '@lab/core/rules/durations';
import { grantOperator } from '@lab/server/features/account/operator-role';
import { ok, refusal } from '../../support/client';
import { useLab } from '../../support/lab';
import { advance, atOffice } from '../../support/orders';
import { currentResults, orderInProgress, publishValues } from '../../support/results';

const misha = { name: 'Миша', sex: 'm', birthDate: '2020-09-01' };

const lab = useLab();
let tests, operator;
beforeAll(async () => {
  tests = [await lab.add.test(lab.city)];
  operator = await lab.operator();
});

const place = (patient, more) => ok(patient.post('/orders', atOffice(lab.office, tests, more)));
const stored = ({ id }) => ok(operator.get(`/orders/${id}`));
async function withResult(patient, more) {
  const order = await orderInProgress(lab, { patient, operator, tests, ...more });
  await ok(publishValues(operator, order, [[tests[0].analytes[0], 5]]));
  return order;
}

describe('the profile', () => {
  test('takes a fixed list of fields', async () => {
    const patient = await lab.patient({ email: 'anna@mail.example' });
    const forged = { role: 'operator', phone: '+79160009999', officeId: lab.office.id, id: '1' };
    const changed = await ok(patient.patch('/me', { ...forged, locale: 'ru', email: '' }));
    expect(changed).toEqual({ ...patient.user, locale: 'ru', email: null });
    expect(await ok(patient.patch('/me', forged))).toEqual(changed);
  });

  test.each([
    { doctorEmail: 'doc@example' },
    { birthDate: '2999-01-01' },
    { birthDate: '1990-02-30' },
    { name: '  ' },
    { sex: 'x' },
    { cityId: '999' },
  ])('refuses %j by name', async (change) => {
    const { body } = await (await lab.patient()).patch('/me', change).expect(400);
    expect(body.message).toMatch(`${Object.keys(change)[0]}: `);
  });

  test('is followed by an order until its sample is taken', async () => {
    const patient = await lab.patient();
    const child = await ok(patient.post('/me/dependants', misha));
    const [open, ofChild] = [await place(patient), await place(patient, { dependantId: child.id })];
    const sampled = await advance(operator, await place(patient), 'sample_taken');
    const identity = { name: 'Иванов Иван', sex: 'm', birthDate: '1960-01-01' };
    await ok(patient.patch('/me', identity));
    expect((await stored(open)).patient).toEqual(identity);
    expect((await stored(sampled)).patient).toEqual(sampled.patient);
    expect((await stored(ofChild)).patient).toEqual(misha);
    await ok(patient.patch(`/me/dependants/${child.id}`, { name: 'Михаил' }));
    expect((await stored(ofChild)).patient.name).toBe('Михаил');
  });
});

test('a removed dependant takes no orders, keeps their results, and returns with them', async () => {
  const patient = await lab.patient();
  const { id: dependantId } = await ok(patient.post('/me/dependants', misha));
  const [open, done] = [
    await place(patient, { dependantId }),
    await withResult(patient, { dependantId }),
  ];
  const own = await place(patient);
  await ok(patient.delete(`/me/dependants/${dependantId}`));
  expect((await stored(own)).status).toBe('preliminary');
  expect((await stored(open)).status).toBe('cancelled');
  expect((await stored(done)).dependantId).toBe(dependantId);
  expect(await currentResults(patient, done)).toHaveLength(1);
  await patient.post('/orders', atOffice(lab.office, tests, { dependantId })).expect(404);
  expect(await ok(patient.post('/me/dependants', misha))).toMatchObject({
    id: dependantId,
    removed: false,
  });
});

test('deleting an account leaves its orders with the lab, and its contacts nowhere', async () => {
  const patient = await lab.patient({ email: 'gone@mail.example' });
  const { phone, id } = patient.user;
  const child = await ok(patient.post('/me/dependants', misha));
  await ok(patient.post('/me/devices', { token: 'gone-device', platform: 'ios' }));
  const [open, done] = [await place(patient), await withResult(patient, { dependantId: child.id })];
  await ok(patient.post(`/results/${done.id}/email`, { email: 'gone@clinic.example' }));
  await ok(operator.get('/orders', { q: phone }));
  await ok(lab.guest.post('/auth/code', { phone }));

  await ok(patient.delete('/me'));

  const tables = await lab.db('pg_tables').whereIn('schemaname', ['public', 'graphile_worker']);
  expect(tables.length).toBeGreaterThan(20);
  for (const { schemaname, tablename } of tables) {
    const { rows } = await lab.db.raw(
      `select t::text from ${schemaname}.${tablename} t where t::text ~ ?`,
      [`${phone.slice(2)}|gone[@-]|${id}`],
    );
    expect({ tablename, rows }).toEqual({ tablename, rows: [] });
  }
  await patient.get('/me').expect(401);
  expect(await stored(open)).toMatchObject({ status: 'cancelled', userId: null });
  expect(await currentResults(operator, done)).toHaveLength(1);
  const returned = await lab.signIn(phone);
  expect(returned.user).toMatchObject({ name: null, dependants: [] });
  expect((await ok(returned.get('/orders'))).items).toEqual([]);
});

describe('an account with orders that was unused for 90 days', () => {
  async function idleAccount(days = 91) {
    const patient = await lab.patient();
    const order = await place(patient);
    const { phone } = patient.user;
    lab.clock.advance(days * DAY_MS);
    await ok(lab.guest.post('/auth/code', { phone }));
    const verify = (more) =>
      lab.guest.post('/auth/verify', { phone, code: lab.lastCode(phone), ...more });
    return { patient, order, verify };
  }

  test('asks for its birth date after a right code', async () => {
    const { patient, verify } = await idleAccount();
    expect(await refusal(verify({ code: 'wrong' }))).toBe('401 code_incorrect');
    expect(await refusal(verify())).toBe('401 birth_date_required');
    expect((await ok(verify({ birthDate: '1992-06-14' }))).user).toEqual(patient.user);
  });

  test("with no birth date of its own takes its patient's", async () => {
    const { patient, verify } = await idleAccount();
    await lab.db('users').where({ id: patient.user.id }).update({ birthDate: null });
    await verify({ birthDate: '1992-06-13' }).expect(401);
    await verify({ birthDate: '1992-06-14' }).expect(200);
  });

  test('counts wrong birth dates as misses', async () => {
    const { verify } = await idleAccount();
    for (let day = 1; day <= 5; day++) await verify({ birthDate: `1992-06-0${day}` }).expect(401);
    await verify({ birthDate: '1992-06-14' }).expect(429);
  });

  test('stays whole when the number has a new owner', async () => {
    const { patient, order, verify } = await idleAccount();
    const { user } = await ok(verify({ notMine: true }));
    expect(user).toMatchObject({ phone: patient.user.phone, name: null });
    expect(user.id).not.toBe(patient.user.id);
    await patient.get(`/orders/${order.id}`).expect(200);
  });

  test("keeps no operator's role that was granted to the number's new owner", async () => {
    const { patient, verify } = await idleAccount();
    await grantOperator(lab.deps, patient.user.phone);
    await ok(verify({ notMine: true }));
    expect(await ok(patient.get('/me'))).toMatchObject({ role: 'patient' });
  });

  test('is not one whose app was opened meanwhile', async () => {
    const { patient, verify } = await idleAccount();
    await ok(patient.get('/me'));
    expect((await ok(verify({ notMine: true }))).user.id).toBe(patient.user.id);
  });

  test('is not one unused for 89 days, which nobody can disown', async () => {
    const { patient, verify } = await idleAccount(89);
    expect((await ok(verify({ notMine: true }))).user.id).toBe(patient.user.id);
  });
});
