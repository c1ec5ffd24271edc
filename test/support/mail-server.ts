import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { localCertificate } from './certificate';

/** A local SMTP server that keeps what it accepts. */
export async function startMailServer(options) {
  const mails = [];
  const smtp = new SMTPServer({
    ...(await localCertificate()),
    authOptional: true,
    disableReverseLookup: true,
    closeTimeout: 50,
    async onData(stream, { envelope }, accept) {
      const recipients = envelope.rcptTo.map(({ address }) => address);
      mails.push({ ...(await simpleParser(stream)), recipients });
      accept();
    },
    ...options,
  });
  // Clients that are killed mid-message reset their connections.
  smtp.on('error', () => undefined);
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  const { port } = smtp.server.address();
  const stop = () => new Promise((stopped) => smtp.close(stopped));
  return { url: `smtp://127.0.0.1:${port}`, port, mails, stop };
}
