import { ok } from '../../support/client';
import { useLab } from '../../support/lab';

const lab = useLab();

test('the inbox shows codes and mail, and opens an attachment', async () => {
  await ok(lab.guest.post('/auth/code', { phone: '+79161112233' }));
  const mail = { to: 'doctor@clinic.example', subject: '<b>Анна</b>' };
  const content = Buffer.from('%PDF');
  const attachments = [{ filename: 'report.pdf', contentType: 'application/pdf', content }];
  await lab.deps.mailer.send({ ...mail, text: '', attachments });

  const { codes, ...rest } = await ok(lab.guest.get('/dev/inbox.json'));
  expect(rest).toEqual({ pushes: [], mails: [mail] });
  await ok(lab.guest.post('/auth/verify', codes[0]));
  const { text } = await lab.guest.get('/dev/inbox');
  expect(text).toContain(codes[0].code);
  expect(text).toContain('&lt;b&gt;Анна');
  expect(await ok(lab.guest.get(/href="(.+?)"/.exec(text)[1]))).toEqual(content);
});

test("another site's page can't read it", async () => {
  await lab.guest.get('/dev/inbox.json').set('origin', 'https://site.example').expect(404);
  await lab.guest.get('/dev/inbox.json').set('host', 'site.example').expect(404);
});
