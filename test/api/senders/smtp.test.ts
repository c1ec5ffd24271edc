import { isLoopback } from '@lab/server/infra/loopback';
import { smsGateway } from '@lab/server/production/sms-gateway';
import { smtpMailer } from '@lab/server/production/smtp-mailer';
import { eventually } from '../../support/eventually';
import { startMailServer } from '../../support/mail-server';

// Lets a server on loopback play a distant one.
jest.mock('@lab/server/infra/loopback', () => ({
  isLoopback: jest.fn(),
}));
const real = jest.requireActual('@lab/server/infra/loopback');

const FROM = 'Лаборатория <lab@lab.example>';
const mail = { to: 'doctor@clinic.example', subject: 'Результаты', text: 'Текст' };

let server;
beforeEach(() => isLoopback.mockImplementation(real.isLoopback));
afterEach(() => server.stop());

test('a report arrives whole, for one recipient, with no header smuggled in', async () => {
  server = await startMailServer();
  const content = Buffer.from('%PDF-1.3');
  await smtpMailer(server.url, FROM).send({
    ...mail,
    subject: 'Анна\r\nBcc: other@clinic.example',
    attachments: [{ filename: 'отчёт.pdf', contentType: 'application/pdf', content }],
  });
  const [arrived] = server.mails;
  expect(arrived.recipients).toEqual([mail.to]);
  expect(arrived.subject).toBe('Анна Bcc: other@clinic.example');
  expect(arrived.attachments).toMatchObject([{ filename: 'отчёт.pdf', content }]);
});

test.each([
  ['{phone}@sms.example', '+79161234567@sms.example'],
  ['sms-{digits}@sms.example', 'sms-79161234567@sms.example'],
])('a code goes through the gateway %s', async (pattern, recipient) => {
  server = await startMailServer();
  const gateway = smsGateway(smtpMailer(server.url, FROM), pattern);
  await gateway.send({ phone: '+79161234567', code: '012345', locale: 'ru' });
  expect(server.mails[0].recipients).toEqual([recipient]);
  expect(server.mails[0].text).toMatch(/^012345 — ваш код/);
});

test('the address gives the user and the password', async () => {
  const onAuth = jest.fn((_auth, _session, done) => done(null, { user: 1 }));
  server = await startMailServer({ allowInsecureAuth: true, onAuth });
  await smtpMailer(`smtp://lab%40x:p%3Ass@127.0.0.1:${server.port}`, FROM).send(mail);
  expect(onAuth.mock.lastCall[0]).toMatchObject({ username: 'lab@x', password: 'p:ss' });
});

test('a refused recipient is a failure', async () => {
  const refusal = Object.assign(new Error('No such user'), { responseCode: 550 });
  server = await startMailServer({ onRcptTo: (_to, _session, done) => done(refusal) });
  await expect(smtpMailer(server.url, FROM).send(mail)).rejects.toMatchObject({
    responseCode: 550,
  });
});

test('a silent server is hung up on at the deadline', async () => {
  const onClose = jest.fn();
  server = await startMailServer({ onRcptTo: () => undefined, onClose });
  const sending = smtpMailer(server.url, FROM, 500).send(mail);
  await expect(sending).rejects.toMatchObject({ code: 'ETIMEDOUT' });
  await eventually(() => expect(onClose).toHaveBeenCalled());
});

test.each([
  ['offers no TLS', { disabledCommands: ['STARTTLS'] }, 'smtp', /STARTTLS/],
  ['has an untrusted certificate', {}, 'smtp', /certificate/],
  ['has one on a TLS port', { secure: true }, 'smtps', /certificate/],
])('a distant server that %s gets nothing', async (_case, options, scheme, error) => {
  server = await startMailServer(options);
  isLoopback.mockReturnValue(false);
  const mailer = smtpMailer(`${scheme}://127.0.0.1:${server.port}`, FROM);
  await expect(mailer.send(mail)).rejects.toThrow(error);
  expect(server.mails).toEqual([]);
  expect(['127.0.0.1.example.com', 'mail.example.com'].filter(real.isLoopback)).toEqual([]);
});
