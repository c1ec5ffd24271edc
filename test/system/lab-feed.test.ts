import { execFile } from 'node:child_process';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { SAMPLE_PATIENT } from '../../dev/sample/accounts';
import { see, useBrowser, webApp } from '../support/browser';
import { ok } from '../support/client';
import { useLab } from '../support/lab';

const lab = useLab({ content: 'sample', webApp, settings: { MLLP_PORT: '0' } });
const browser = useBrowser(lab);

async function mllpSend(message) {
  const folder = await mkdtemp(path.join(tmpdir(), 'lab-feed-'));
  const file = path.join(folder, 'sample.hl7');
  await writeFile(file, message);
  const options = ['--loose', '--file', file, '--port', String(lab.server.mllpPort), '127.0.0.1'];
  return promisify(execFile)('mllp_send', options).finally(() => rm(folder, { recursive: true }));
}

test("the manual's sample message, sent by python-hl7, completes its order on screen", async () => {
  const { text: message } = await lab.guest.get('/dev/sample.hl7').expect(200);
  const manual = await readFile(path.join(__dirname, '../../docs/lab-feed.md'), 'utf8');
  expect(manual.match(/^OBX.*/gm)).toEqual(message.match(/^OBX.*/gm));

  const patient = await lab.signIn(SAMPLE_PATIENT);
  const order = (await ok(patient.get('/orders'))).items.find(({ number }) =>
    message.includes(number),
  );
  expect(order.status).toBe('sample_taken');
  expect((await mllpSend(message)).stdout).toContain('MSA|AA');
  expect((await ok(patient.get(`/orders/${order.id}`))).status).toBe('completed');

  const page = await browser.open(`/report/${order.id}`, { as: patient });
  for (const text of [/5[.,]20/, '4,0-6,0', '<33', 'проверен повторным']) await see(page, text);
});
