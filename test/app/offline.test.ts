import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { addDays, dateIn } from '@lab/core/rules/calendar';
import { FORMAT } from '../../app/src/infra/storage/format';
import { ok } from '../support/client';
import { usePhone } from '../support/phone';
import { loadImage, saveImage } from '../support/phone/device-image';
import { orderInProgress, publishValues, startPdfWorker } from '../support/results';

const { lab, phone } = usePhone();

const IMAGES = path.join(__dirname, 'stored-formats');
let operator, iron;

beforeAll(async () => {
  operator = await lab.operator();
  iron = await lab.add.test(lab.city, { name: 'Iron', analytes: [{ ranges: [{ high: 30 }] }] });
  await lab.add.test(lab.city, { name: 'Ferritin', preparation: 'Skip iron tablets.' });
});

async function publishIron(patient, value) {
  const order = await orderInProgress(lab, { patient, operator, tests: [iron] });
  await ok(publishValues(operator, order, [[iron.analytes[0], value]]));
  return order;
}

const stored = (text) => phone.until(() => expect(phone.allItHolds()).toContain(text));
const sessionsOf = ({ user }) => lab.db('sessions').where({ userId: user.id });

async function readIronHistory() {
  await phone.tap(/Results/, 'tab');
  await phone.see('Last updated');
  await phone.tap(/No\. /);
  await phone.see('Range ≤ 30');
  await phone.tap(/18\.625/);
  await phone.layOut('trend-chart');
  const drawn = (part) =>
    phone.screen.queryAllByTestId(part, { includeHiddenElements: true }).length;
  await phone.until(() => expect([drawn('chart-markers'), drawn('range-band')]).toEqual([2, 1]));
  await phone.see('41.875');
}

test('with the server down, all can be read after two restarts, and a sign-out leaves nothing', async () => {
  const first = await lab.patient({ name: 'Канарейкина Аглая Петровна' });
  await publishIron(first, '18.625');
  await publishIron(first, '41.875');
  await ok(first.post('/auth/sign-out'));
  phone.device.push.permission = 'granted';
  phone.launch();
  await phone.signIn(first.user.phone);
  for (const text of ['41.875', 'Skip iron tablets', 'Садовая']) await stored(text);
  await phone.until(async () => expect(await lab.db('deviceTokens')).toHaveLength(1));

  await phone.setNetwork('server down');
  phone.launch();
  await phone.type('Test name or code', 'feritin');
  await phone.tap('Add Ferritin');
  await phone.tap(/Ferritin/, 'link');
  await phone.see('Skip iron tablets');
  const image = path.join(IMAGES, `${FORMAT}.json`);
  if (!existsSync(image)) saveImage(image);

  phone.launch();
  await readIronHistory();
  await phone.tap('Back');
  await phone.tap('Back');
  await phone.tap('Profile', 'tab');
  await phone.tap('Delete account');
  await phone.see('No connection');
  await phone.signOut();
  await phone.until(() => expect([...phone.device.keychain.keys()]).toEqual(['sign-outs']));
  expect(phone.filesWith('/personal/')).toEqual([]);
  expect(await sessionsOf(first)).toHaveLength(1);

  phone.launch();
  await phone.see('Get code');
  await phone.setNetwork('up');
  await phone.until(() => expect(phone.device.keychain.size).toBe(0));
  expect([...(await sessionsOf(first)), ...(await lab.db('deviceTokens'))]).toEqual([]);

  await phone.signIn((await lab.patient()).user.phone);
  await phone.see('Categories');
  expect(phone.screen.queryByText(/View cart/)).toBeNull();
  await phone.tap('Results', 'tab');
  await phone.see('No results yet');
  await stored('Соколова');
  for (const trace of [first.user.name, first.user.phone, first.user.id, '41.875'])
    expect(phone.allItHolds()).not.toContain(trace);
});

// The test above adds an image for each new format. That of a released format must never change.
test('a phone that was last online in any stored format opens whole', async () => {
  const images = readdirSync(IMAGES);
  expect(images).toHaveLength(FORMAT);
  for (const image of images) {
    await phone.onAnother(async () => {
      loadImage(path.join(IMAGES, image));
      await phone.setNetwork('none');
      phone.launch('/cart');
      await phone.see('Skip iron tablets');
      await phone.tap(/^Place order/);
      await phone.see('No connection');
      await phone.tap('Back');
      await readIronHistory();
    });
  }
});

test('a saved PDF opens offline, and a withdrawal takes it and its value off the phone', async () => {
  const patient = await lab.patient({ locale: 'en' });
  const order = await publishIron(patient, '27.125');
  await startPdfWorker(patient, order);
  phone.launch();
  await phone.signIn(patient.user.phone);
  await phone.see('Categories');
  await phone.tapPush({ data: { orderId: order.id } });
  const downloaded = await phone.savePdf();
  await phone.until(() => expect(phone.filesWith('/downloads/')).toHaveLength(1));

  await phone.setNetwork('none');
  phone.launch(`/report/${order.id}`);
  await phone.see('27.125');
  expect(phone.filesWith('%PDF')).toEqual([]);
  expect((await phone.savePdf()).content.equals(downloaded.content)).toBe(true);

  await phone.setNetwork('up');
  await phone.seeNo(/Last updated|Updating/);
  const withdrawal = [[iron.analytes[0], { withdraw: true }]];
  await ok(publishValues(operator, order, withdrawal, { reason: "Another patient's sample" }));
  await phone.receivePush({ data: { orderId: order.id } });
  await phone.see('The laboratory withdrew a result');
  await phone.until(() => expect(phone.allItHolds().match(/27\.125|%PDF/g)).toBeNull());
});

test('a cart and its address outlive a restart, sealed, and become a home visit', async () => {
  const inDays = (days) => addDays(dateIn(lab.city.timezone, new Date()), days);
  const { user } = await lab.patient();
  phone.device.push.permission = 'denied';
  phone.launch();
  await phone.signIn(user.phone);
  await phone.type('Test name or code', 'iron');
  await phone.tap('Add Iron');
  await phone.tap(/View cart/);
  await phone.tap('At home', 'radio');
  await phone.type(/^Address/, 'Linden Street 8');
  await phone.pickDate('Another date', inDays(20));
  await phone.see('Date within 14 days');
  const slotDate = inDays(5);
  await phone.pickDate('Another date', slotDate);
  await stored(slotDate);

  phone.launch('/cart');
  await phone.tap(/^08:00/, 'radio');
  await phone.tap(/^Place order/);
  await phone.see('Show this code to the nurse');
  expect(await lab.db('orders').where({ slotDate })).toMatchObject([
    { homeAddress: 'Linden Street 8' },
  ]);
  expect(phone.filesWith('Linden')).toEqual([]);
});
