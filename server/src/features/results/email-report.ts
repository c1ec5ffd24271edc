import type { Report } from '@lab/core/api/results';
import { lastRevisedAt } from '@lab/core/rules/derive-report';
import { DAY_MS, secondsUntil, shifted } from '@lab/core/rules/durations';
import { ApiError } from '../../http/api-error';
import type { Deps } from '../../infra/deps';
import type { Mail } from '../../infra/senders';
import type { Actor } from '../access/actor';
import { lockUser } from '../account/read-user';
import { labName } from '../lab/lab-name';
import { printReport } from './print-report';
import { readPublishedReport } from './read-report';
import { REPORT_WORDS } from './report-words';

const MAILS_A_DAY = 20;

interface Attempt {
  userId: string;
  orderId: string;
  reportVersion: number;
  recipient: string;
  at: Date;
}

/** Takes one of the day's places before the mail leaves, so parallel sends can't exceed them. */
function logAttempt({ db }: Deps, attempt: Attempt): Promise<string> {
  const { userId, at } = attempt;
  return db.transaction(async (trx) => {
    await lockUser(trx, userId);
    const lastToLapse = await trx<Attempt>('reportMails')
      .where({ userId })
      .whereNot('outcome', 'failed')
      .orderBy('at', 'desc')
      .offset(MAILS_A_DAY - 1)
      .first('at');
    const retryAfterSeconds = lastToLapse ? secondsUntil(shifted(lastToLapse.at, DAY_MS), at) : 0;
    if (retryAfterSeconds > 0) {
      throw new ApiError(429, 'too_many_mails', `At most ${MAILS_A_DAY} e-mails a day`, {
        retryAfterSeconds,
      });
    }
    const [{ id }] = (await trx('reportMails').insert(attempt).returning('id')) as [{ id: string }];
    return id;
  });
}

function logSuccess({ db }: Deps, id: string, attempt: Attempt): Promise<void> {
  const { userId, orderId, recipient } = attempt;
  return db.transaction(async (trx) => {
    // Also locks the account, which comes before its order.
    await trx('users')
      .where({ id: userId })
      .update({ doctorEmail: trx.raw('coalesce(doctor_email, ?)', [recipient]) });
    await trx('reportMails').where({ id }).update({ outcome: 'sent' });
    await trx('orders').where({ id: orderId }).increment('revision');
  });
}

async function mailOf(deps: Deps, actor: Actor, report: Report, to: string): Promise<Mail> {
  const words = REPORT_WORDS[actor.locale];
  const { SUPPORT_PHONE } = deps.settings;
  const lab = labName(deps.settings, actor.locale);
  const number = words.number(report.orderNumber);
  const title = lastRevisedAt(report) ? words.correctedReport : words.title;
  return {
    to,
    subject: `${title}, ${words.order} ${number}`,
    text: `${words.mail(report.patient.name, number)}\n\n${lab}\n${SUPPORT_PHONE}\n`,
    attachments: [{ ...(await printReport(deps, actor, report)), contentType: 'application/pdf' }],
  };
}

export async function emailReport(
  deps: Deps,
  actor: Actor,
  orderId: string,
  to: string,
): Promise<Report['mails'][number]> {
  const report = await readPublishedReport(deps, actor, orderId, 'mail report');
  const mail = await mailOf(deps, actor, report, to);
  const at = deps.now();
  const attempt = { userId: actor.id, orderId, reportVersion: report.version, recipient: to, at };
  const id = await logAttempt(deps, attempt);
  try {
    await deps.mailer.send(mail);
  } catch (error) {
    deps.log.warn({ code: (error as NodeJS.ErrnoException).code }, 'report not mailed');
    await deps.db('reportMails').where({ id }).update({ outcome: 'failed' });
    throw new ApiError(502, 'mail_failed', "Couldn't send, try again");
  }
  await logSuccess(deps, id, attempt);
  return { to, sentAt: at.toISOString(), changedSince: false };
}
