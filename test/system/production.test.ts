import { see, useBrowser } from '../support/browser';
import { client, ok } from '../support/client';
import { createDatabase, oncePerRun } from '../support/database';
import { eventually } from '../support/eventually';
import { advance, atOffice } from '../support/orders';
import { pdfText } from '../support/pdf-text';
import { currentResults, publishValues, reportOf } from '../support/results';
import { run, useProductionLab } from './production-lab';

const lab = useProductionLab();
const site = {};
const browser = useBrowser(site);

async function publishedOrder({ patient, operator, office, ferritin }) {
  const order = await ok(patient.post('/orders', atOffice(office, [ferritin])));
  await advance(operator, order, 'in_progress');
  await ok(publishValues(operator, order, [[ferritin.analytes[0], '7,50']]));
  return order;
}

test('the main job runs on the production build', async () => {
  const server = await lab.start();
  const cast = await lab.cast(server);
  const { patient, operator } = cast;
  await ok(patient.post('/me/devices', { token: 'a1b2', platform: 'ios' }));
  const order = await publishedOrder(cast);

  const aps = { alert: { body: `Results ready for order #${order.number}` } };
  await eventually(() => expect(lab.outside.receivedPushes).toMatchObject([{ aps }]));
  expect(await currentResults(patient, order)).toMatchObject([{ display: '7.50', flag: 'low' }]);
  await ok(patient.post(`/results/${order.id}/email`, { email: 'doctor@clinic.example' }));
  const { recipients, attachments } = lab.outside.mails.at(-1);
  expect(recipients).toEqual(['doctor@clinic.example']);
  expect(await pdfText(attachments[0].content)).toMatch(/Лаборатория «Ока».*7\.50/s);

  site.url = server.url;
  const page = await browser.open('/', {
    as: { ...operator, user: await ok(operator.get('/me')) },
  });
  await see(page, new RegExp(order.number));
});

test('it has no inbox, keeps its metrics apart, says what is off, and stops on SIGTERM', async () => {
  const { url, child, exited, log } = await lab.start(
    { METRICS_PORT: '0' },
    'exec npm start --silent',
  );
  const [{ metricsPort, off }] = await log();
  await client(url).get('/dev/inbox.json').expect(404);
  await client(url).get('/metrics').expect(404);
  await client(`http://127.0.0.1:${metricsPort}`)
    .get('/metrics')
    .expect(200, /http_request_duration/);
  expect(off).toEqual(expect.arrayContaining(['FCM', 'Sentry']));
  child.kill('SIGTERM');
  expect(await exited).toEqual([0, null]);
  expect((await log()).at(-1).msg).toBe('stopped');
});

test('a dump restored into a new database gives the same reports', async () => {
  const cast = await lab.cast(await lab.start());
  const order = await publishedOrder(cast);
  const correction = [[cast.ferritin.analytes[0], '<5']];
  await ok(publishValues(cast.operator, order, correction, { reason: 'Повторное измерение' }));

  const dump = await oncePerRun('dump', (folder) =>
    run('pg_dump', ['--format=custom', `--file=${folder}/lab.dump`, lab.databaseUrl]),
  );
  const restored = await createDatabase('blank');
  await run('pg_restore', [
    '--no-owner',
    '--exit-on-error',
    `--dbname=${restored}`,
    `${dump}/lab.dump`,
  ]);

  const copy = await lab.start({ DATABASE_URL: restored });
  const everything = async (patient) => [
    await ok(patient.get('/orders')),
    await reportOf(patient, order),
    await pdfText(await ok(patient.get(`/results/${order.id}/pdf`))),
  ];
  expect(await everything(cast.patient.at(copy))).toEqual(await everything(cast.patient));
  await publishedOrder(await lab.cast(copy));
});
