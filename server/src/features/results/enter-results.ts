import type { InputOf } from '@lab/core/api/endpoint';
import type { publishResults } from '@lab/core/api/results-entry';
import { latestByKey, slotsOf } from '@lab/core/rules/result-row';
import { ApiError } from '../../http/api-error';
import type { Transaction } from '../../infra/database';
import type { DbAndClock, InTransaction } from '../../infra/deps';
import type { Actor } from '../access/actor';
import { audit, lockOrder } from '../access/order-access';
import type { OrderRow } from '../orders/order-row';
import { nameFor, type Observation } from './observation';
import { notPublishable, publish, type Publication } from './publish';
import { readEntries, type Unreadable } from './read-entries';
import { readLedger } from './read-ledger';
import { refuseResults } from './refuse-results';
import { readSheetAnalytes, sheetFingerprint } from './sheet-fingerprint';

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
  const { observations, unreadable } = readEntries(results, reason);
  const entering = db.transaction(async (trx) => {
    const deps = { db: trx, now };
    const order = await lockOrder(deps, actor, orderId, 'publish results');
    if (!order.takenAt) throw notPublishable(order);
    if (unreadable.length > 0) throw await refuseByName(trx, orderId, unreadable);
    return expectedSheet === undefined
      ? publish(deps, order, observations)
      : publishAsReviewed(deps, order, observations, expectedSheet);
  });
  return entering.catch(async (error: unknown) => {
    // A refusal undoes the audit entry, yet tells what the order holds.
    if (error instanceof ApiError && error.status !== 404) {
      await audit({ db, now }, actor, 'try to publish results', [orderId]);
    }
    throw error;
  });
}
