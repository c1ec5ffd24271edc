import { isDeepStrictEqual } from 'node:util';
import type { InputOf } from '@lab/core/api/endpoint';
import type { publishResults, ResultEntry } from '@lab/core/api/results-entry';
import { readRange } from '@lab/core/rules/range-in-force';
import { latestByKey, slotsOf } from '@lab/core/rules/result-row';
import { parseValue } from '@lab/core/rules/value';
import { ApiError } from '../../http/api-error';
import type { Transaction } from '../../infra/database';
import type { DbAndClock, InTransaction } from '../../infra/deps';
import type { Actor } from '../access/actor';
import { lockOrder } from '../access/order-access';
import type { OrderRow } from '../orders/order-row';
import { nameFor, type Observation } from './observation';
import { notPublishable, publish, type Publication } from './publish';
import { readLedger } from './read-ledger';
import { refuseResults, type Fault } from './refuse-results';
import { readSheetAnalytes, sheetFingerprint } from './sheet-fingerprint';

type Unreadable = Omit<Fault, 'name'>;

// 0 is a value, and an empty field is not.
const isFilled = <Field>(field: Field | '' | null | undefined): field is Field =>
  field != null && field !== '';

function readEntry(entry: ResultEntry, commonReason?: string | null): Observation | Unreadable {
  const { value, textValue, notPerformed, withdraw, rangeLow, rangeHigh, comment } = entry;
  const key = entry.key ?? entry.analyteId;
  const reason = entry.reason || commonReason;
  if (!key) return { key: 'analyteId', problem: 'Fill in this field' };
  if ([value, textValue, notPerformed, withdraw || null].filter(isFilled).length > 1) {
    return { key, problem: 'Give only one of value, textValue, notPerformed and withdraw' };
  }
  if (withdraw) return { key, reason, state: 'withdrawn' };
  if (notPerformed) return { key, reason, state: 'not_performed', comment: notPerformed };

  const sign = entry.comparator ?? '';
  const given = sign && isFilled(value) ? sign + value : (value ?? '');
  const read = textValue ? ({ kind: 'text', text: sign + textValue } as const) : parseValue(given);
  if (read.kind === 'refused') {
    return { key, problem: isFilled(given) ? `${read.message} (got ${given})` : read.message };
  }
  const typed = readRange(rangeLow, rangeHigh);
  if ('problem' in typed) return { key, ...typed };
  const acceptCondition = entry.acceptCondition || undefined;
  const unit = entry.unit || undefined;
  return { key, reason, state: 'final', value: read, unit, ...typed, acceptCondition, comment };
}

async function refuseByName(
  trx: Transaction,
  orderId: string,
  unreadable: Unreadable[],
): Promise<ApiError> {
  const ledger = await readLedger(trx, orderId);
  const [slots, latest] = [slotsOf(ledger.tests), latestByKey(ledger.rows)];
  const analytes = await readSheetAnalytes(trx, ledger);
  const faults = unreadable.map(({ key, problem }) => {
    const around = { analyte: analytes.get(key), before: latest.get(key), slot: slots.get(key) };
    return { key, problem, name: nameFor({}, around)?.name ?? key };
  });
  return refuseResults(400, 'invalid_result', faults);
}

/** The sheet is compared last, so that an import during `publish` can't slip past the check. */
async function publishAsReviewed(
  deps: InTransaction,
  order: OrderRow,
  observations: Observation[],
  expectedSheet: string,
): Promise<Publication> {
  const reviewed = await readLedger(deps.db, order.id);
  const publishing = publish(deps, order, observations, { reviewed });
  const published = await publishing.catch((error: unknown) => {
    if (!(error instanceof ApiError)) throw error;
  });
  // A repeat of a request whose answer was lost changes nothing, so it succeeds.
  if (published?.changed === 0) return published;
  const analytes = await readSheetAnalytes(deps.db, reviewed);
  if (sheetFingerprint(reviewed, analytes) === expectedSheet) return publishing;
  throw new ApiError(409, 'report_changed', 'The report, its patient or its ranges have changed');
}

/** The operator's door to `publish`. */
export function enterResults(
  { db, now }: DbAndClock,
  actor: Actor,
  orderId: string,
  { results, reason, expectedSheet }: InputOf<typeof publishResults>['body'],
): Promise<Publication> {
  const observations = new Map<string, Observation>();
  const unreadable: Unreadable[] = [];
  for (const entry of results) {
    const read = readEntry(entry, reason);
    const { key } = read;
    if ('problem' in read) unreadable.push(read);
    else if (isDeepStrictEqual(read, observations.get(key) ?? read)) observations.set(key, read);
    else unreadable.push({ key, problem: 'It is listed twice, with different values' });
  }

  return db.transaction(async (trx) => {
    const deps = { db: trx, now };
    const order = await lockOrder(deps, actor, orderId, 'publish results');
    if (!order.takenAt) throw notPublishable(order);
    if (unreadable.length > 0) throw await refuseByName(trx, orderId, unreadable);
    const given = [...observations.values()];
    return expectedSheet === undefined
      ? publish(deps, order, given)
      : publishAsReviewed(deps, order, given, expectedSheet);
  });
}
