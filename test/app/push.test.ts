import { ok } from '../support/client';
import { usePhone } from '../support/phone';
import { orderInProgress, publishValues } from '../support/results';

const { lab, phone } = usePhone();

const registeredTokens = () => lab.db('deviceTokens').pluck('token');

test('a phone registers its token, follows its changes, and opens a tapped report from a cold start', async () => {
  const [patient, operator] = [await lab.patient(), await lab.operator()];
  const glucose = await lab.add.test(lab.city, { name: 'Глюкоза' });
  const order = await orderInProgress(lab, { patient, operator, tests: [glucose] });

  phone.launch();
  await phone.signIn(patient.user.phone);
  await phone.tap('Profile', 'tab');
  await phone.tap(/^Notifications/);
  await phone.until(async () => expect(await registeredTokens()).toEqual(['device-token']));
  await phone.renewPushToken('second-token');
  await phone.until(async () => expect(await registeredTokens()).toContain('second-token'));

  phone.kill();
  await ok(publishValues(operator, order, [[glucose.analytes[0], '7.531']]));
  await lab.jobsDone();
  await phone.tapPush(lab.inbox.pushes.find(({ to }) => to === 'second-token'));
  await phone.see('7.531');
  expect(['7.531', order.number].flatMap(phone.filesWith)).toEqual([]);
});

test('a push refreshes the open app, and a saved PDF is shared offline too, until sign-out', async () => {
  const [patient, operator] = [await lab.patient(), await lab.operator()];
  const iron = await lab.add.test(lab.city, { name: 'Железо' });
  const order = await orderInProgress(lab, { patient, operator, tests: [iron] });
  phone.launch();
  await phone.signIn(patient.user.phone);
  await phone.see('Catalogue');
  phone.launch(`/report/${order.id}`);
  await phone.see('Железо');

  await ok(publishValues(operator, order, [[iron.analytes[0], '18.62']]));
  await phone.receivePush({ data: { orderId: order.id } });
  await phone.see('18.62');
  await phone.tap('Save PDF');
  await phone.until(() => expect(phone.device.shared).toHaveLength(1));
  await phone.setOnline(false);
  await phone.tap('Save PDF');
  await phone.until(() => expect(phone.device.shared).toHaveLength(2));
  expect(phone.filesWith('%PDF')).toEqual([phone.device.shared[1].uri]);

  phone.launch('/profile');
  await phone.signOut();
  await phone.until(() => expect(phone.filesWith('%PDF')).toEqual([]));
});

test('pushes are offered after the first order, from a cart that outlived a restart', async () => {
  const patient = await lab.patient({ chosenOfficeId: lab.office.id });
  const { id } = await lab.add.test(lab.city);
  phone.device.push.token = 'offered-token';
  phone.launch();
  await phone.signIn(patient.user.phone);
  await phone.see('Catalogue');
  phone.launch(`/test/${id}`);
  await phone.tap(/^Add to order/);
  await phone.until(() => expect(phone.filesWith('/personal/state')).toHaveLength(1));

  phone.launch('/cart');
  await phone.see('Садовая');
  await phone.tap(/^Place order/);
  await phone.see('Tell you when results are ready?');
  expect(phone.device.push.permission).toBe('undetermined');
  await phone.tap('Notify me');
  await phone.until(async () => expect(await registeredTokens()).toContain('offered-token'));
});
