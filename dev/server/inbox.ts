import type { Services } from '@lab/server/infra/deps';
import type { Mail, PushMessage } from '@lab/server/infra/senders';

/** What the stand-ins caught, oldest first. */
export interface Inbox {
  codes: { phone: string; code: string }[];
  pushes: PushMessage[];
  mails: Mail[];
}

type Senders = Pick<Services, 'codeSender' | 'pushSender' | 'mailer'>;

export function createInbox(announce?: (line: string) => void): { inbox: Inbox; senders: Senders } {
  const inbox: Inbox = { codes: [], pushes: [], mails: [] };
  function keep<Item>(list: Item[], item: Item, line: string): Promise<void> {
    list.push(item);
    announce?.(line);
    return Promise.resolve();
  }
  const senders: Senders = {
    codeSender: {
      send: ({ phone, code }) =>
        keep(inbox.codes, { phone, code }, `Sign-in code for ${phone}: ${code}`),
    },
    pushSender: {
      send: (push) => keep(inbox.pushes, push, `Push: ${push.body}`).then(() => ({ kind: 'sent' })),
    },
    mailer: { send: (mail) => keep(inbox.mails, mail, `Mail to ${mail.to}: ${mail.subject}`) },
  };
  return { inbox, senders };
}
