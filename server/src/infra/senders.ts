import type { Locale } from '@lab/core/api/fields';

/** Rejects if the code could not be handed over. */
export interface CodeSender {
  send(message: { phone: string; code: string; locale: Locale }): Promise<void>;
}

export interface Mail {
  to: string;
  subject: string;
  text: string;
  attachments?: { filename: string; contentType: string; content: Buffer }[];
}

/** Resolves once the mail server has accepted the message, and rejects within 8 s otherwise. */
export interface Mailer {
  send(mail: Mail): Promise<void>;
}

export type Platform = 'ios' | 'android';

export interface PushMessage {
  to: string;
  title: string;
  body: string;
  data: { orderId: string };
}

export type PushOutcome =
  | { kind: 'sent' }
  | { kind: 'unregistered' }
  | { kind: 'refused'; reason: string }
  | { kind: 'retry'; reason: string; afterSeconds: number };

export interface PushSender {
  send(message: PushMessage, platform: Platform): Promise<PushOutcome>;
}
