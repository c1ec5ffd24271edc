import { createHash } from 'node:crypto';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@lab/core/rules/durations';
import { grantOperator } from '@lab/server/features/account/operator-role';
import { registerDevice } from '@lab/server/features/account/register-device';
import { authenticate } from '@lab/server/features/auth/authenticate';
import { removeExpired } from '@lab/server/features/auth/remove-expired';
import { ok } from '../../support/client';
import { useLab } from '../../support/lab';

const lab = useLab();

const askCode = (phone) => lab.guest.post('/auth/code', { phone });
const verify = (phone, code, more) => lab.guest.post('/auth/verify', { phone, code, ...more });
const wrong = (code) => String((Number(code) + 1) % 1e6).padStart(6, '0');
async function codeFor(phone) {
  await ok(askCode(phone));
  return lab.lastCode(phone);
}

describe('phone numbers', () => {
  test.each([
    ['8 916 123-45-67', '+79161234567'],
    ['+7 (916) 1234567', '+79161234567'],
    ['79161234567', '+79161234567'],
    ['9161234567', '+79161234567'],
    ['8 701 123 45 67', '+77011234567'],
    ['8 029 123-45-67', '+375291234567'],
    ['+374 91 123456', '+37491123456'],
    ['0555 123 456', '+996555123456'],
  ])('%s is %s', async (typed, phone) => {
    await ok(askCode(typed));
    expect((await ok(verify(typed, lab.lastCode(phone)))).user.phone).toBe(phone);
    expect(await lab.db('users').where({ phone })).toHaveLength(1);
  });

  test.each([
    ['+49 1512 3456789', 'unsupported_country'],
    ['+7 495 123-45-67', 'invalid_phone'],
    ['12345', 'invalid_phone'],
  ])('%s gets no code', async (typed, error) => {
    const sent = lab.inbox.codes.length;
    expect((await askCode(typed).expect(400)).body.error).toBe(error);
    expect(lab.inbox.codes).toHaveLength(sent);
  });
});

describe('a code', () => {
  test('is six digits, stored only as a keyed hash', async () => {
    const phone = lab.newPhone();
    const code = await codeFor(phone);
    expect(code).toMatch(/^\d{6}$/);
    const { codeHash } = await lab.db('signInAttempts').where({ phone }).first();
    for (const plain of [code, `${phone}\n${code}`]) {
      expect(codeHash).not.toEqual(createHash('sha256').update(plain).digest());
    }
    const secret = jest.replaceProperty(lab.deps.settings, 'AUTH_SECRET', 'another secret');
    await verify(phone, code).expect(401);
    secret.restore();
    await verify(phone, code).expect(200);
  });

  test('works once, also for parallel callers', async () => {
    const phone = lab.newPhone();
    const code = await codeFor(phone);
    const answers = await Promise.all([1, 2, 3].map(() => verify(phone, code)));
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 401, 401]);
  });

  test('is replaced by the next, and ends after five minutes', async () => {
    const phone = lab.newPhone();
    const first = await codeFor(phone);
    const second = await codeFor(phone);
    expect((await verify(phone, first).expect(401)).body.message).toBe('Code incorrect');
    lab.clock.advance(5 * MINUTE_MS + 1000);
    await verify(phone, second).expect(401);
  });

  test('does not tell whether the number has an account', async () => {
    const answers = [];
    for (const phone of [(await lab.signIn()).user.phone, lab.newPhone()]) {
      const asked = await askCode(phone);
      const missed = await verify(phone, wrong(lab.lastCode(phone)));
      answers.push([asked.status, Object.keys(asked.body), missed.status, missed.body]);
    }
    expect(answers[0]).toEqual(answers[1]);
  });
});

describe('guessing', () => {
  test('of 20 parallel guesses five count; the code is void and the number waits 60 s', async () => {
    const phone = lab.newPhone();
    lab.clock.advance(0);
    const code = await codeFor(phone);
    const guesses = await Promise.all(Array.from({ length: 20 }, () => verify(phone, wrong(code))));
    expect(guesses.filter(({ status }) => status === 401)).toHaveLength(5);
    expect(guesses.filter(({ status }) => status === 429)).toHaveLength(15);

    lab.clock.advance(59_000);
    await verify(phone, code).expect(429).expect('retry-after', '1');
    await askCode(phone).expect(429);
    lab.clock.advance(1000);
    await verify(phone, code).expect(401);
    await verify(phone, await codeFor(phone)).expect(200);
  });

  test('misses count with no code pending too, so the lock tells nothing of the number', async () => {
    const phone = lab.newPhone();
    for (let miss = 0; miss < 5; miss++) await verify(phone, '000000').expect(401);
    await verify(phone, '000000').expect(429);
  });

  test('a new code does not reset the count of misses', async () => {
    const phone = lab.newPhone();
    for (let miss = 0; miss < 5; miss++)
      await verify(phone, wrong(await codeFor(phone))).expect(401);
    await verify(phone, lab.lastCode(phone)).expect(429);
  });

  test('a number gets ten codes a day, counted from its last sign-in', async () => {
    const phone = lab.newPhone();
    for (let sent = 0; sent < 10; sent++) await codeFor(phone);
    await askCode(phone).expect(429);
    await verify(phone, lab.lastCode(phone)).expect(200);
    for (let sent = 0; sent < 10; sent++) await codeFor(phone);
    await askCode(phone).expect(429);
    lab.clock.advance(DAY_MS + 1000);
    await askCode(phone).expect(200);
  });

  test('a code that could not be sent neither counts nor works', async () => {
    const phone = lab.newPhone();
    const send = jest.spyOn(lab.deps.codeSender, 'send').mockRejectedValue(new Error('down'));
    for (let sent = 0; sent < 11; sent++) await askCode(phone).expect(503);
    await verify(phone, send.mock.lastCall[0].code).expect(401);
    send.mockRestore();
    expect(lab.errors.splice(0)).toHaveLength(11);
    await askCode(phone).expect(200);
  });

  test('a client address has an hourly cap across instances', async () => {
    const other = await lab.startInstance();
    const cap = jest.replaceProperty(lab.deps.settings, 'CODES_PER_ADDRESS_HOUR', 2);
    lab.clock.advance(3 * DAY_MS);
    await askCode(lab.newPhone()).expect(200);
    await lab.guest.at(other).post('/auth/code', { phone: lab.newPhone() }).expect(200);
    await askCode(lab.newPhone()).set('x-forwarded-for', '203.0.113.9').expect(429);
    lab.clock.advance(HOUR_MS);
    await askCode(lab.newPhone()).expect(200);
    cap.restore();
  });
});

test("an operator's number that was unused for 90 days waits for the lab's word", async () => {
  const { phone } = (await lab.operator()).user;
  lab.clock.advance(91 * DAY_MS);
  const code = await codeFor(phone);
  expect((await verify(phone, code).expect(403)).body.error).toBe('operator_idle');
  await grantOperator(lab.deps, phone);
  await verify(phone, code).expect(200);
});

describe('a session', () => {
  test('is stored hashed', async () => {
    const { token, user } = await lab.signIn();
    const { tokenHash } = await lab.db('sessions').where({ userId: user.id }).first();
    expect(tokenHash).toEqual(createHash('sha256').update(token).digest());
  });

  test("of a patient ends after an idle year, an operator's after 12 hours", async () => {
    const [patient, operator] = [await lab.signIn(), await lab.operator()];
    lab.clock.advance(11 * HOUR_MS);
    await operator.get('/me').expect(200);
    lab.clock.advance(HOUR_MS + 1000);
    await operator.get('/me').expect(401);
    for (const days of [360, 360]) {
      lab.clock.advance(days * DAY_MS);
      await patient.get('/me').expect(200);
    }
    lab.clock.advance(366 * DAY_MS);
    await patient.get('/me').expect(401);
  });

  test('ends at sign-out with its device token, and can end the others', async () => {
    const first = await lab.signIn();
    const second = await lab.signIn(first.user.phone);
    await ok(second.post('/me/devices', { token: 'second-phone', platform: 'ios' }));
    await ok(second.post('/auth/sign-out-others'));
    await first.get('/me').expect(401);
    await ok(second.post('/auth/sign-out').type('json'));
    await second.get('/me').expect(401);
    expect(await lab.db('deviceTokens')).toEqual([]);
  });

  test('that ends while a device is being registered takes no device', async () => {
    const patient = await lab.signIn();
    const actor = await authenticate(lab.deps, `Bearer ${patient.token}`);
    await ok(patient.post('/auth/sign-out'));
    const late = registerDevice(lab.deps, actor, { token: 'late', platform: 'ios' });
    await expect(late).rejects.toMatchObject({ status: 401 });
  });

  test('is deleted once it has expired, as are old codes', async () => {
    await lab.operator();
    await codeFor(lab.newPhone());
    const patient = await lab.signIn();
    lab.clock.advance(200 * DAY_MS);
    await removeExpired(lab.deps);
    expect(await lab.db('signInAttempts')).toEqual([]);
    expect(await lab.db('clientCodeCounts')).toEqual([]);
    const roles = await lab.db('sessions').join('users', 'users.id', 'userId').pluck('role');
    expect(roles).not.toContain('operator');
    await patient.get('/me').expect(200);
  });
});
