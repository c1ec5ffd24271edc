import { ok } from '../support/client';
import { atOffice } from '../support/orders';
import { usePhone } from '../support/phone';

const { lab, phone } = usePhone();

const NAME = 'Канарейкина Аглая Петровна';
const personalFiles = () => phone.filesWith('/personal/');

async function openProfileAs(patient) {
  phone.launch();
  await phone.signIn(patient.user.phone);
  await phone.tap('Profile', 'tab');
  await phone.see(patient.user.name);
}

test('a new profile is stored encrypted, opens offline after a restart, and is wiped at sign-out', async () => {
  const number = lab.newPhone();
  phone.launch();
  await phone.signIn(number);
  await phone.type('Full name', NAME);
  await phone.tap('Female', 'radio');
  await phone.pickDate('Birth date', '1992-06-14');
  await phone.tap('City');
  await phone.tap(/Russia/, 'radio');
  await phone.tap('Continue');
  await phone.tap('Profile', 'tab');
  await phone.see('14.06.1992');

  const token = JSON.parse(phone.device.keychain.get('token'));
  expect(personalFiles()).not.toEqual([]);
  expect([NAME, number, '1992-06-14', token].flatMap(phone.filesWith)).toEqual([]);
  expect(phone.device.push.permission).toBe('undetermined');

  await phone.setOnline(false);
  phone.launch('/profile');
  await phone.see(NAME);
  await phone.tap('Call support');
  expect(phone.device.openedLinks).toEqual(['tel:+70000000000']);
  await phone.tap('Delete account');
  await phone.see('No connection');

  await phone.signOut();
  await phone.until(() =>
    expect([...phone.device.keychain.keys(), ...personalFiles()]).toEqual([]),
  );
});

test('a session that was ended elsewhere wipes the phone, and an operator then stores only a token', async () => {
  const patient = await lab.patient();
  await openProfileAs(patient);
  await ok(patient.post('/auth/sign-out-others'));
  await phone.leave();
  await phone.comeBack();
  await phone.see('Get code');
  await phone.until(() =>
    expect([...phone.device.keychain.keys(), ...personalFiles()]).toEqual([]),
  );

  const operator = await lab.operator();
  const order = await ok(
    patient.post('/orders', atOffice(lab.office, [await lab.add.test(lab.city)])),
  );
  phone.device.disk.clear();
  await phone.signIn(operator.user.phone);
  await phone.see(order.number);
  expect([...phone.device.keychain.keys(), ...phone.device.disk.keys()]).toEqual(['token']);
});

test("the app lock hides everything until the phone's own unlock succeeds", async () => {
  await openProfileAs(await lab.patient({ name: NAME }));
  await phone.tap('App lock', 'switch');
  await phone.until(() => expect(phone.device.hiddenFromSwitcher).toBe(true));

  phone.device.lock.passes = false;
  await phone.leave();
  await phone.comeBack();
  await phone.see('The app is locked');
  expect(phone.screen.queryByText(NAME)).toBeNull();

  phone.launch('/profile');
  await phone.see('The app is locked');
  await phone.until(() => expect(phone.device.lock.prompts).toBe(3));
  expect(phone.screen.queryByText(NAME)).toBeNull();

  phone.device.lock.passes = true;
  await phone.tap('Unlock');
  await phone.see(NAME);
});
