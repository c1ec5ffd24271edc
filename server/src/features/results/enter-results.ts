import { isDeepStrictEqual } from 'node:util';
import type { InputOf } from '@lab/core/api/endpoint';
import type { publishResults, ResultEntry } from '@lab/core/api/results-entry';
import { readRange } from '@lab/core/rules/range-in-force';
import { latestByKey, slotsOf } from '@lab/core/rules/result-row';
import { parseValue } from '@lab/core/rules/value';
import { ApiError } from '../../http/api-error';
import type { Transaction } from '../../infra/database';
import type { DbAndClock } from '../../infra/deps';
import type { Actor } from '../access/actor';
import { lockOrder } from '../access/order-access';
import { nameFor, type Observation } from './observation';
import { notPublishable, publish, type Publication } from './publish';
import { readAnalytes } from './read-analytes';
import { readLedger } from './read-ledger';
import { refuseResults, type Fault } from './refuse-results';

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

  const read = textValue ? ({ kind: 'text', text: textValue } as const) : parseValue(value ?? '');
  if (read.kind === 'refused') {
    return { key, problem: isFilled(value) ? `${read.message} (got ${value})` : read.message };
  }
  const typed = readRange(rangeLow, rangeHigh);
  if ('problem' in typed) return { key, ...typed };
  const acceptCondition = entry.acceptCondition || undefined;
  return { key, reason, state: 'final', value: read, ...typed, acceptCondition, comment };
}

async function refuseByName(
  trx: Transaction,
  orderId: string,
  unreadable: Unreadable[],
): Promise<ApiError> {
  const { heading, tests, rows } = await readLedger(trx, orderId);
  const [slots, latest] = [slotsOf(tests), latestByKey(rows)];
  const ids = unreadable.map(({ key }) => slots.get(key)?.analyteId ?? null);
  const analytes = await readAnalytes(trx, ids, heading);
  const faults = unreadable.map(({ key, problem }) => {
    const around = { analyte: analytes.get(key), before: latest.get(key), slot: slots.get(key) };
    return { key, problem, name: nameFor({}, around)?.name ?? key };
  });
  return refuseResults(400, 'invalid_result', faults);
}

/** The operator's door to `publish`. */
export function enterResults(
  { db, now }: DbAndClock,
  actor: Actor,
  orderId: string,
  { results, reason, expectedVersion, expectedPatient }: InputOf<typeof publishResults>['body'],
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
    const order = await lockOrder({ db: trx, now }, actor, orderId, 'publish results');
    if (!order.takenAt) throw notPublishable(order);
    if (unreadable.length > 0) throw await refuseByName(trx, orderId, unreadable);
    const { patientName: name, patientSex: sex, patientBirthDate: birthDate, dependantId } = order;
    const sawPatient =
      !expectedPatient || isDeepStrictEqual(expectedPatient, { name, sex, birthDate, dependantId });
    const sawReport = expectedVersion === order.reportVersion;
    const publishing = publish({ db: trx, now }, order, [...observations.values()], { sawReport });
    if (sawPatient && (sawReport || expectedVersion === undefined)) return publishing;

    // A repeat of a request whose answer was lost changes nothing, so it succeeds.
    const repeat = await publishing.catch((error: unknown) => {
      if (!(error instanceof ApiError)) throw error;
    });
    if (repeat?.changed === 0) return repeat;
    throw new ApiError(
      409,
      'report_changed',
      'Someone else has changed this report or its patient',
    );
  });
}
