import { queuePush } from '@lab/server/features/push/deliver-push';
import { ok } from '../../support/client';
import { useLab } from '../../support/lab';
import { orderInProgress, publishValues } from '../../support/results';

const lab = useLab();
let tests, operator;
beforeAll(async () => {
  tests = [await lab.add.test(lab.city, { name: 'ВИЧ' })];
  operator = await lab.operator();
});
beforeEach(() => void (lab.inbox.pushes.length = 0));
afterEach(() => jest.restoreAllMocks());

const register = (patient, token) => ok(patient.post('/me/devices', { token, platform: 'ios' }));
const tokensOf = ({ user }) => lab.db('deviceTokens').where({ userId: user.id }).pluck('token');

async function publishFor(patient) {
  const order = await orderInProgress(lab, { patient, operator, tests });
  await ok(publishValues(operator, order, [[tests[0].analytes[0], 5.2]]));
  await lab.jobsDone();
  return order;
}

test.each([
  ['en', 'Results ready', 'Results ready for order #'],
  ['ru', 'Результаты готовы', 'Готовы результаты по заказу № '],
])('a push in %s names the order and nothing else', async (locale, title, body) => {
  const patient = await lab.patient({ locale });
  await register(patient, locale);
  const { id, number } = await publishFor(patient);
  expect(lab.inbox.pushes).toEqual([
    { to: locale, title, body: body + number, data: { orderId: id } },
  ]);
});

test('a token belongs to the last account that registered it', async () => {
  const [first, second] = [await lab.patient(), await lab.patient()];
  await register(first, 'shared');
  await register(second, 'shared');
  await publishFor(first);
  const { id } = await publishFor(second);
  expect(lab.inbox.pushes).toMatchObject([{ data: { orderId: id } }]);
});

test('a push whose transaction fails is never sent', async () => {
  const patient = await lab.patient();
  const order = await publishFor(patient);
  await register(patient, 'unsent');
  const trx = await lab.db.transaction();
  await queuePush(trx, order.id, 'results_ready');
  await trx.rollback();
  await lab.jobsDone();
  expect(lab.inbox.pushes).toEqual([]);
});

test('a failing device is retried three times, a dead one deleted, the rest told once', async () => {
  const outcomes = {
    failing: { kind: 'retry', reason: 'UNAVAILABLE', afterSeconds: 0 },
    dead: { kind: 'unregistered' },
    refused: { kind: 'refused', reason: 'BadDeviceToken' },
    working: { kind: 'sent' },
  };
  const send = jest
    .spyOn(lab.deps.pushSender, 'send')
    .mockImplementation(async ({ to }) => outcomes[to]);
  const patient = await lab.patient();
  for (const token of Object.keys(outcomes)) await register(patient, token);
  await publishFor(patient);
  expect(
    send.mock.calls
      .map(([{ to }]) => to)
      .sort()
      .join(),
  ).toBe('dead,failing,failing,failing,failing,refused,working');
  expect((await tokensOf(patient)).sort()).toEqual(['failing', 'refused', 'working']);
});
