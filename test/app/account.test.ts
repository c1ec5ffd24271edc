import { dateIn } from '@lab/core/rules/calendar';
import { ok } from '../support/client';
import { usePhone } from '../support/phone';
import { orderInProgress, publishValues } from '../support/results';

const { lab, phone } = usePhone();

const NAME = 'Канарейкина Аглая Петровна';

async function openProfile(patient) {
  phone.launch();
  await phone.signIn(patient.user.phone);
  await phone.tap('Profile', 'tab');
  await phone.see(NAME);
}

test('a sheet takes a date picker and a question over it, and a session ended elsewhere wipes all', async () => {
  const patient = await lab.patient({ name: NAME });
  await openProfile(patient);
  await phone.tap('Call support');
  expect(phone.device.openedLinks).toEqual(['tel:+70000000000']);

  await phone.tap(new RegExp(NAME));
  await phone.pickDate('Birth date', '1990-01-31');
  await phone.see('31.01.1990');
  await phone.tap('Close');
  await phone.see('Discard what you typed?');

  await ok(patient.post('/auth/sign-out-others'));
  await phone.leave();
  await phone.comeBack();
  await phone.see('Get code');
  await phone.seeNo(/Discard/);
  await phone.until(() =>
    expect([...phone.device.keychain.keys(), ...phone.filesWith('/personal/')]).toEqual([]),
  );
});

test("an empty date opens its picker at the phone's own today, whatever the hour", async () => {
  await openProfile(await lab.patient({ name: NAME }));
  await phone.tap(/^Add a person/);
  const noonToday = () => `${dateIn('system', new Date())}T12:00:00.000Z`;
  const beforeTap = noonToday();
  await phone.tap('Birth date');
  const { value } =
    phone.device.datePicker ?? phone.screen.UNSAFE_getByType('DateTimePicker').props;
  expect([beforeTap, noonToday()]).toContain(value.toISOString());
});

if (process.env.EXPO_OS === 'android') {
  test('the back button leaves the code for the number, and the search for the catalogue', async () => {
    const pressBack = () =>
      jest.requireActual('react-native').DeviceEventEmitter.emit('hardwareBackPress');
    phone.launch();
    await phone.type('Phone number', lab.newPhone());
    await phone.tap('Get code');
    await phone.see('Enter the code');
    pressBack();
    await phone.signIn((await lab.patient()).user.phone);
    await phone.type('Test name or code', 'zzz');
    await phone.see('No tests found');
    pressBack();
    await phone.seeNo('No tests found');
  });
}

test('the right code is taken even if the field has yet to drop the wrong one', async () => {
  const number = lab.newPhone();
  phone.launch();
  await phone.type('Phone number', number);
  await phone.tap('Get code');
  await phone.see('Enter the code');
  const code = lab.lastCode(number);
  const wrong = code === '000000' ? '111111' : '000000';
  await phone.type('Code', wrong);
  await phone.see('Code incorrect');
  for (let digits = 1; digits <= code.length; digits++)
    await phone.type('Code', wrong + code.slice(0, digits));
  await phone.see('About you');
});

test('a link to a report is followed after signing in', async () => {
  const [patient, operator] = [await lab.patient(), await lab.operator()];
  const ferritin = await lab.add.test(lab.city);
  const order = await orderInProgress(lab, { patient, operator, tests: [ferritin] });
  await ok(publishValues(operator, order, [[ferritin.analytes[0], '41.7']]));
  phone.launch(`/report/${order.id}`);
  await phone.signIn(patient.user.phone);
  await phone.see('41.7');
  await phone.tap('Back');
  await phone.see('Categories');
});

test("a push opens its report clear of another report's sheet, which keeps what was typed", async () => {
  const [patient, operator] = [await lab.patient({ name: NAME }), await lab.operator()];
  const ferritin = await lab.add.test(lab.city);
  async function published(value) {
    const order = await orderInProgress(lab, { patient, operator, tests: [ferritin] });
    await ok(publishValues(operator, order, [[ferritin.analytes[0], value]]));
    return { data: { orderId: order.id } };
  }
  const [first, second] = [await published('41.7'), await published('88.9')];
  await openProfile(patient);
  await phone.tapPush(first);
  await phone.tap('Send to doctor');
  await phone.type("Doctor's e-mail", 'doctor@exa');

  await phone.tapPush(second);
  await phone.see('88.9');
  await phone.seeNo('We will send the PDF');
  await phone.tap('Back');
  await phone.until(() => phone.screen.getByDisplayValue('doctor@exa'));
});

test('a link brings no waiting sheet above the app lock', async () => {
  await openProfile(await lab.patient({ name: NAME }));
  await phone.tap('App lock', 'switch');
  await phone.until(() => expect(phone.device.hiddenFromSwitcher).toBe(true));
  await phone.tap(new RegExp(NAME));
  await phone.see('Personal data');
  await phone.openLink('labresults://orders');
  await phone.see('No orders yet');

  phone.device.lock.passes = false;
  await phone.leave();
  await phone.comeBack();
  await phone.openLink('labresults://profile');
  const evenHidden = { includeHiddenElements: true };
  const openTab = () => phone.screen.getByRole('tab', { selected: true, ...evenHidden });
  await phone.until(() => expect(openTab()).toHaveTextContent('Profile'));
  expect(phone.screen.queryByText('Personal data', evenHidden)).toBeNull();

  phone.device.lock.passes = true;
  await phone.tap('Unlock');
  await phone.see('Personal data');
});

test('a link that arrives at sign-in is followed once, and by one account', async () => {
  const [patient, next, operator] = [
    await lab.patient(),
    await lab.patient(),
    await lab.operator(),
  ];
  const tests = [await lab.add.test(lab.city)];
  const order = await orderInProgress(lab, { patient, operator, tests });
  const link = `labresults://orders/${order.id}`;
  phone.launch();
  await phone.see('Get code');
  await phone.openLink(link);
  await phone.signIn(patient.user.phone);
  await phone.see('Call office');
  await phone.tap('Back');
  await phone.seeNo('Call office');
  await phone.see(order.number);

  async function nextStartsAfresh() {
    await phone.signIn(next.user.phone);
    await phone.see('Categories');
    await phone.tap('Profile', 'tab');
  }
  await phone.openLink(link);
  await phone.see('Call office');
  await phone.tap('Profile', 'tab');
  await phone.signOut();
  await nextStartsAfresh();

  await phone.signOut();
  await phone.signIn(lab.newPhone());
  await phone.see('Sign out');
  await phone.openLink(link);
  await phone.tap('Sign out');
  await nextStartsAfresh();
});

test("leaving veils a sensitive result, and the app lock hides all until the phone's own unlock", async () => {
  const [patient, operator] = [await lab.patient({ name: NAME }), await lab.operator()];
  const load = await lab.add.test(lab.city, { name: 'Viral load', sensitive: true });
  const order = await orderInProgress(lab, { patient, operator, tests: [load] });
  await ok(publishValues(operator, order, [[load.analytes[0], '240']]));
  await openProfile(patient);
  await phone.tap(/Results/, 'tab');
  await phone.tap('By analyte', 'radio');
  await phone.tap('Show');
  await phone.tap(/Viral load/);
  await phone.see('Need two or more results');
  await phone.leave();
  await phone.comeBack();
  await phone.seeNo(/Viral load/);
  await phone.tap('Back');
  await phone.tap('Profile', 'tab');

  await phone.tap('App lock', 'switch');
  await phone.until(() => expect(phone.device.hiddenFromSwitcher).toBe(true));
  await phone.openSwitcher();
  expect(phone.screen.queryAllByTestId('cover').length).toBe(1);
  await phone.comeBack();
  expect(phone.screen.queryAllByTestId('cover').length).toBe(0);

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
