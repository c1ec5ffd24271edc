import type { Replacement, WaitingReason } from '@lab/core/api/lab-feed';
import { groupBy } from '@lab/core/group-by';
import { comparePatients } from '@lab/core/rules/waiting-result';
import { ApiError } from '../../http/api-error';
import type { InTransaction } from '../../infra/deps';
import type { Arrival } from './arrival';
import type { Part, Row } from './hl7/message';
import { intentOf } from './hl7/row-status';
import { looseNotes } from './loose-notes';
import { readFedOrder, type FedOrder } from './matching/fed-order';
import { judgeRow, type Judged } from './matching/judge-row';
import { matchCatalogue } from './matching/match-catalogue';
import { statementFinder, type Statement } from './matching/memory';
import { placeRows, type PlacedRow } from './matching/place-rows';
import { saveMemory } from './matching/save-memory';
import { timesOf } from './matching/statement';
import { progressAfter } from './progress';
import { publishRows } from './publish-rows';
import { awaitsWork, samplingTime, startWork } from './start-work';
import { addWaiting, type HeldRow } from './waiting/add-waiting';

interface Delivery {
  arrival: Arrival;
  part: Part;
  /** An operator has checked that these results are this order's. */
  vouched?: boolean;
  /** Only these rows, which an operator lets replace the published ones. */
  overrule?: { row: HeldRow; replacement?: Replacement | null }[];
}

function obstacleTo({ part, vouched }: Delivery, order: FedOrder, now: Date): WaitingReason | null {
  const patients = comparePatients(part.patient, order);
  if (order.status === 'cancelled') return 'order_cancelled';
  if (patients === 'different') return 'patient_differs';
  if (vouched) return null;
  if (patients === 'unknown') return 'patient_missing';
  return awaitsWork(order) && !samplingTime(part, order, now) ? 'sampling_time' : null;
}

/** What applies even while its message waits: taking a value away can mislead nobody. */
function despiteObstacle(each: Judged): Judged[] {
  if (intentOf(each.row) === 'withdrawal') return [each];
  if (each.verdict !== 'remember' || intentOf(each.row) !== 'pending') return [];
  // The last preliminary value is no longer known, so a status U must not release an older one.
  return [{ ...each, statement: { ...each.statement, digest: '', preliminary: undefined } }];
}

const rowId = ({ position, code }: Row): string => `${position} ${code}`;

function judgeRows(
  rows: PlacedRow[],
  statements: Statement[],
  { arrival, overrule }: Delivery,
): Judged[] {
  const saidOf = statementFinder(statements);
  if (!overrule) return rows.map((row) => judgeRow(row, saidOf(row.key), arrival, false));
  const overruled = groupBy(overrule, ({ row }) => rowId(row));
  return rows.flatMap((placed) => {
    const held = overruled.get(rowId(placed.row))?.[0];
    if (!held) return [];
    const judged = judgeRow(placed, saidOf(placed.key), arrival, true);
    if (judged.verdict !== 'publish') return judged;
    if (held.replacement) return { ...judged, replacement: held.replacement };
    if (held.replacement === null) return { ...placed, verdict: 'conflict' };
    throw new ApiError(409, 'reason_required', 'Say why each published value changes');
  });
}

/** Applies what a message says of one locked order. What it can't apply goes to the operators. */
export async function applyPart(
  deps: InTransaction,
  orderId: string,
  delivery: Delivery,
): Promise<void> {
  const { arrival, part, overrule } = delivery;
  const [trx, now] = [deps.db, deps.now()];
  const order = await readFedOrder(trx, orderId, part);
  const { statements } = order.memory;
  const requests = matchCatalogue(part.requests, order);
  const { rows, places } = placeRows(requests, order.memory);
  let judged = judgeRows(rows, statements, delivery);

  const obstacle = obstacleTo(delivery, order, now);
  if (obstacle) {
    // Such as a first report that comes again after its patient was corrected.
    const isSpentRepeat =
      arrival.firstId < arrival.id && judged.every(({ verdict }) => verdict === 'old news');
    if (!isSpentRepeat) {
      await addWaiting(trx, arrival, { reason: obstacle, orderId, part });
    }
    judged = judged.flatMap(despiteObstacle);
  } else if (awaitsWork(order)) {
    await startWork(trx, orderId, samplingTime(part, order, now) ?? order.takenAt ?? now, now);
  }

  // What an OBR itself says counts only together with all of its rows.
  const whole = obstacle || overrule ? [] : requests;
  const progress = progressAfter(order.memory, whole, judged);
  if (!obstacle || order.takenAt) {
    const moreToCome = progress.pending.length > 0;
    judged = await publishRows(deps, order, judged, { requests: whole, moreToCome });
  }

  const notes = looseNotes(whole, judged, order.memory.notes);
  for (const reason of ['conflict', 'ambiguous', 'unshowable'] as const) {
    const held: HeldRow[] = judged.flatMap(({ verdict, row, request, key }) =>
      verdict === reason ? { ...row, key, times: timesOf(row, request, arrival) } : [],
    );
    if (reason === 'unshowable') held.push(...notes.rows);
    if (held.length > 0) await addWaiting(trx, arrival, { reason, orderId, part, rows: held });
  }
  await saveMemory(trx, orderId, part, {
    places,
    statements: [...statements, ...judged.flatMap(({ statement }) => statement ?? [])],
    notes: notes.seen,
    ...progress,
  });
}
