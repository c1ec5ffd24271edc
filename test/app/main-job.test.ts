import { pdfText } from '../support/pdf-text';
import { usePhone } from '../support/phone';
import { startPdfWorker } from '../support/results';

const { lab, phone } = usePhone();

const NAME = 'Канарейкина Аглая Петровна';
const DOCTOR = 'doctor@example.com';
const registeredTokens = () => lab.db('deviceTokens').pluck('token');

async function signUp(number) {
  await phone.signIn(number);
  await phone.type('Full name', NAME);
  await phone.tap('Female', 'radio');
  await phone.pickDate('Birth date', '1992-06-14');
  await phone.tap('City');
  await phone.tap(/Russia/, 'radio');
  await phone.tap('Continue');
}

async function findAndOrder() {
  await phone.type('Test name or code', 'blood');
  await phone.tap('Add Blood count');
  await phone.tap(/View cart/);
  await phone.tap(/Садовая/);
  await phone.tap(/Садовая/, 'radio');
  await phone.tap(/^Place order/);
  await phone.see('Get notified when results are ready?');
  expect(phone.device.push.permission).toBe('undetermined');
  await phone.tap('Notify me');
  await phone.see('Preliminary');
  return lab.db('orders').first();
}

async function publishAtDesk(order) {
  const operator = await lab.operator();
  phone.launch();
  await phone.signIn(operator.user.phone);
  await phone.tap(new RegExp(order.number));
  for (const step of ['Confirm order', 'Take sample', 'All correct, sample taken', 'Start work'])
    await phone.tap(step);
  await phone.type('Haemoglobin', '161,375');
  await phone.type('Platelets', '250');
  await phone.tap('Review, then publish');
  await phone.tap('Publish');
  await phone.see('Results published');

  await startPdfWorker(operator, order);
  await phone.tap('Order details');
  await phone.savePdf();
  await phone.letMinutesPass(2);
  expect([...phone.device.keychain.keys(), ...phone.filesWith('')]).toEqual(['token']);
}

test('a new patient orders, the desk publishes, and the push leads to the flag, the PDF and the doctor', async () => {
  await lab.add.test(lab.city, {
    name: 'Blood count',
    analytes: [
      { name: 'Haemoglobin', ranges: [{ low: 117, high: 155 }] },
      { name: 'Platelets', ranges: [{ low: 150, high: 400 }] },
    ],
  });
  const number = lab.newPhone();
  phone.launch();
  await signUp(number);
  const order = await findAndOrder();
  await phone.until(async () => expect(await registeredTokens()).toEqual(['device-token']));
  await phone.renewPushToken('second-token');
  await phone.until(async () => expect(await registeredTokens()).toContain('second-token'));

  await phone.onAnother(() => publishAtDesk(order));
  await lab.jobsDone();
  await phone.tapPush(lab.inbox.pushes.findLast(({ to }) => to === 'second-token'));
  await phone.see('161.375');
  await phone.see(/^High$/);
  await phone.see('Range 117–155');

  await phone.tap('Send to doctor');
  await phone.type("Doctor's e-mail", DOCTOR);
  await phone.tap('Send');
  await phone.see(/^Sent on/);
  expect(lab.inbox.mails.map(({ to }) => to)).toEqual([DOCTOR]);

  const { uri, mimeType, content } = await phone.savePdf();
  expect(mimeType).toBe('application/pdf');
  expect(await pdfText(content)).toMatch(/Haemoglobin 161\.375 ↑ High.*Platelets 250/);
  expect(phone.filesWith('%PDF')).toEqual([uri]);
  await phone.letMinutesPass(2);
  const [, token] = phone.device.keychain.get('token').split('"');
  const secrets = [NAME, number, '1992-06-14', '161.375', order.number, DOCTOR, token, '%PDF'];
  expect(secrets.flatMap(phone.filesWith)).toEqual([]);
});
