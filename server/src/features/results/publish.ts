import { isDeepStrictEqual } from 'node:util';
import type { OrderStatus } from '@lab/core/rules/order-status';
import { awaitedSlots, latestByKey, slotsOf, type ResultContent } from '@lab/core/rules/result-row';
import { ApiError } from '../../http/api-error';
import type { Transaction } from '../../infra/database';
import type { InTransaction } from '../../infra/deps';
import type { OrderRow } from '../orders/order-row';
import { queuePush } from '../push/deliver-push';
import { appendRows } from './append-rows';
import { contentOf, nameFor, saysTheSame, type Observation } from './observation';
import { readAnalytes } from './read-analytes';
import { findLedger, type Ledger } from './read-ledger';
import { refuseResults, type Fault } from './refuse-results';

interface PublishOptions {
  /** Ordered tests for which no more values will come. */
  closeTestIds?: readonly string[];
  /**
   * Whether values that the order doesn't call for are still to come. They keep it open. Left out,
   * an order that is open only for such values stays so.
   */
  moreToCome?: boolean;
  /** A withdrawn value too is replaced only with a reason, so a late repeat can't revive it. */
  guardWithdrawn?: boolean;
  /** The ledger as it stands, if the sender has seen it: a withdrawn value is then no repeat. */
  reviewed?: Ledger;
  /** Makes a new version even if no value changes. `rejudge` chooses the ranges again. */
  patientChange?: { reason: string; rejudge: boolean };
}

export interface Publication {
  version: number;
  status: OrderStatus;
  /** How many values were new or different. */
  changed: number;
}

interface Changes {
  rows: ResultContent[];
  /** Whether a value that the patient could already read is affected. */
  revises: boolean;
}

export const notPublishable = ({ status }: Pick<OrderRow, 'status'>): ApiError =>
  new ApiError(
    409,
    'not_publishable',
    status === 'cancelled' ? 'This order is cancelled' : 'The sample is not yet taken',
  );

/** The withdrawn value comes again, with no reason but one that was given before its withdrawal. */
function mayBeRetry({ key, value, reason }: ResultContent, { rows }: Ledger): boolean {
  const earlier = rows.slice(
    0,
    rows.findLastIndex((row) => row.key === key),
  );
  return (
    earlier.some((old) => old.key === key && old.value && isDeepStrictEqual(old.value, value)) &&
    (!reason || earlier.some((old) => old.reason === reason))
  );
}

async function findChanges(
  trx: Transaction,
  ledger: Ledger,
  given: readonly Observation[],
  { guardWithdrawn, reviewed, patientChange }: PublishOptions,
): Promise<Changes> {
  const slots = slotsOf(ledger.tests);
  const latest = latestByKey<ResultContent>(ledger.rows);
  const { reason, rejudge = false } = patientChange ?? {};
  const observations = [...given];
  for (const { key, value } of rejudge ? latest.values() : []) {
    if (value) observations.push({ key, state: 'final', value, reason });
  }
  const analyteIdOf = ({ key, analyteId }: Observation): string | null =>
    analyteId ?? (latest.get(key) ?? slots.get(key))?.analyteId ?? null;
  const analytes = await readAnalytes(trx, observations.map(analyteIdOf), ledger.heading);

  const changes: Changes = { rows: [], revises: false };
  const invalid: Fault[] = [];
  const unexplained: Fault[] = [];
  for (const observation of observations) {
    const { key } = observation;
    const before = latest.get(key);
    const analyte = analytes.get(analyteIdOf(observation));
    const around = { before, analyte, rejudge, slot: slots.get(key) };
    const row = contentOf(observation, around);
    if ('problem' in row) {
      invalid.push({ key, name: nameFor(observation, around)?.name ?? key, ...row });
      continue;
    }
    const nothingStands = !before || before.state === 'withdrawn';
    if (row.state === 'withdrawn' ? nothingStands : before && saysTheSame(before, row)) continue;

    const revises = before?.state === 'final' || row.state === 'withdrawn';
    const mayRevive =
      before?.state === 'withdrawn' &&
      (guardWithdrawn ? !row.reason : !reviewed && mayBeRetry(row, ledger));
    if (mayRevive || (revises && !row.reason)) {
      unexplained.push({ key, name: row.name, problem: 'Say why the published value changes' });
    }
    changes.revises ||= revises;
    changes.rows.push(row);
    latest.set(key, row);
  }
  if (invalid.length > 0) throw refuseResults(400, 'invalid_result', invalid);
  if (unexplained.length > 0) throw refuseResults(409, 'reason_required', unexplained);
  return changes;
}

/**
 * The one way in for results. `db` is a transaction that holds the order's lock. A refusal is an
 * `ApiError`, thrown before anything is written.
 */
export async function publish(
  { db: trx, now }: InTransaction,
  order: Pick<OrderRow, 'id' | 'status'>,
  observations: readonly Observation[],
  options: PublishOptions = {},
): Promise<Publication> {
  const ledger = options.reviewed ?? (await findLedger(trx, order.id));
  if (!ledger) throw notPublishable(order);
  const { rows, revises } = await findChanges(trx, ledger, observations, options);

  const closing = ledger.tests.filter(
    ({ testId, closed }) => !closed && options.closeTestIds?.includes(testId),
  );
  const awaited = awaitedSlots(ledger.tests, [...ledger.rows, ...rows]);
  const givenUp = awaited.filter(({ test }) => closing.includes(test));
  const { moreToCome = awaitedSlots(ledger.tests, ledger.rows).length === 0 } = options;
  const complete = !moreToCome && givenUp.length === awaited.length;
  const isNews = rows.length > 0 || options.patientChange !== undefined;
  // A copy that was saved or mailed is also out of date once it awaits what will not come.
  const isNewVersion = isNews || givenUp.length > 0 || (complete && order.status !== 'completed');
  if (!isNewVersion && closing.length === 0) {
    return { version: ledger.heading.version, status: order.status, changed: 0 };
  }

  const { version, status } = await appendRows(trx, {
    orderId: order.id,
    rows,
    lastSeq: ledger.rows.at(-1)?.seq ?? 0,
    version: ledger.heading.version + Number(isNewVersion),
    closeTestIds: closing.map(({ testId }) => testId),
    complete,
    at: now(),
  });
  if (isNews) {
    const onlyAdds = !revises && rows.some(({ state }) => state === 'final');
    await queuePush(trx, order.id, onlyAdds ? 'results_ready' : 'results_changed');
  }
  return { version, status, changed: rows.length };
}
