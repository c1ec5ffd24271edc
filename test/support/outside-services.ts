import { generateKeyPairSync } from 'node:crypto';
import { EventEmitter } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { createSecureServer } from 'node:http2';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { localCertificate } from './certificate';
import { startMailServer, type MailServer } from './mail-server';
import { startRecordingServer } from './recording-server';

interface ApplePush {
  body: { orderId: string };
}

/** A mail server and an APNs on loopback, for the production senders to talk to. */
export interface OutsideServices extends Pick<MailServer, 'mails' | 'stop'> {
  settings: Record<string, string>;
  /** The last one sent to that number. */
  takeCode: (phone: string) => string;
  /** Emits an order's id when a push about it arrives. */
  pushes: EventEmitter;
  receivedPushes: ApplePush[];
}

export async function startOutsideServices(): Promise<OutsideServices> {
  const folder = await mkdtemp(path.join(tmpdir(), 'lab-senders-'));
  const [certificateFile, keyFile] = [path.join(folder, 'ca.pem'), path.join(folder, 'apns.p8')];
  const tls = await localCertificate();
  const { privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  await writeFile(certificateFile, tls.cert);
  await writeFile(keyFile, privateKey.export({ type: 'pkcs8', format: 'pem' }));

  const smtp = await startMailServer();
  const pushes = new EventEmitter();
  const receivedPushes: ApplePush[] = [];
  const apns = await startRecordingServer(({ body }) => {
    // A sender that is killed mid-request leaves no body.
    if (!body) return undefined;
    const push = JSON.parse(body) as ApplePush;
    receivedPushes.push(push);
    pushes.emit(push.body.orderId);
    return [200];
  }, createSecureServer(tls));

  return {
    settings: {
      SMTP_URL: smtp.url,
      MAIL_FROM: 'lab@lab.example',
      SMS_GATEWAY_ADDRESS: '{phone}@sms.example',
      APNS_URL: `https://127.0.0.1:${apns.port}`,
      APNS_KEY_FILE: keyFile,
      APNS_KEY_ID: 'KEY',
      APNS_TEAM_ID: 'TEAM',
      APNS_TOPIC: 'example.lab.results',
      NODE_EXTRA_CA_CERTS: certificateFile,
    },
    mails: smtp.mails,
    pushes,
    receivedPushes,
    takeCode(phone) {
      const sms = smtp.mails.findLast(({ recipients }) => recipients[0] === `${phone}@sms.example`);
      return sms?.text?.match(/\d{6}/)?.[0] ?? '';
    },
    async stop() {
      apns.stop();
      await smtp.stop();
      await rm(folder, { recursive: true });
    },
  };
}
