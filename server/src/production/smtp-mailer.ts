import { Socket } from 'node:net';
import { createTransport } from 'nodemailer';
import { isLoopback } from '../infra/loopback';
import type { Mailer } from '../infra/senders';

/** The deadline leaves the app, which waits 10 s, time to hear of a failure. */
export function smtpMailer(address: string, from: string, deadlineMs = 8000): Mailer {
  const { protocol, hostname, port, username, password } = new URL(address);
  const host = hostname.replace(/^\[|\]$/g, '');
  const server = {
    host,
    port: port ? Number(port) : undefined,
    secure: protocol === 'smtps:',
    requireTLS: !isLoopback(host),
    ignoreTLS: isLoopback(host),
    auth: username
      ? { user: decodeURIComponent(username), pass: decodeURIComponent(password) }
      : undefined,
  };
  return {
    async send({ to, ...mail }) {
      // Cutting the socket, and not just the wait, keeps a mail that "failed" from leaving later.
      const socket = new Socket().setNoDelay();
      let timer: NodeJS.Timeout | undefined;
      const deadline = new Promise<never>((_resolve, reject) => {
        timer = setTimeout(() => {
          // A destroyed socket can still be connected, once a slow name look-up ends.
          socket.destroy().once('connect', () => socket.destroy());
          reject(Object.assign(new Error('The mail server is silent'), { code: 'ETIMEDOUT' }));
        }, deadlineMs);
      });
      const sending = createTransport({ ...server, socket }).sendMail({
        ...mail,
        from,
        to: { name: '', address: to },
      });
      await Promise.race([sending, deadline]).finally(() => clearTimeout(timer));
    },
  };
}
