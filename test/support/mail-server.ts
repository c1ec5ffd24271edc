import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser, type ParsedMail } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { localCertificate } from './certificate';

export interface MailServer {
  url: string;
  port: number;
  mails: (ParsedMail & { recipients: string[] })[];
  stop: () => Promise<void>;
}

/** A local SMTP server that keeps what it accepts. */
export async function startMailServer(
  options?: ConstructorParameters<typeof SMTPServer>[0],
): Promise<MailServer> {
  const mails: MailServer['mails'] = [];
  const smtp = new SMTPServer({
    ...(await localCertificate()),
    authOptional: true,
    disableReverseLookup: true,
    closeTimeout: 50,
    onData(stream, { envelope }, accept) {
      const recipients = envelope.rcptTo.map(({ address }) => address);
      simpleParser(stream).then((mail) => {
        mails.push({ ...mail, recipients });
        accept();
      }, accept);
    },
    ...options,
  });
  // Clients that are killed mid-message reset their connections.
  smtp.on('error', () => undefined);
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  const { port } = smtp.server.address() as AddressInfo;
  const stop = () => new Promise<void>((stopped) => smtp.close(stopped));
  return { url: `smtp://127.0.0.1:${port}`, port, mails, stop };
}
