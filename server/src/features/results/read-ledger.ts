import type { ReportSource } from '@lab/core/rules/derive-report';
import { ApiError } from '../../http/api-error';
import { isoInstant, preparedQuery, type Database } from '../../infra/database';
import { orderOpener } from '../access/order-access';
import { PACKED_ROW, unpackRow, type PackedRow } from './stored-rows';

/** All that the lab holds on a sampled order's results, withdrawn values included. */
export type Ledger = Omit<ReportSource, 'analyteNames'>;

type PackedLedger = Omit<Ledger, 'rows'> & { rows: PackedRow[] };

const list = (query: string): string =>
  `(select coalesce(json_agg(item), '[]') from (${query}) item)`;

const TESTS = `
  select test_id::text as "testId", line.name, line.name_en as "nameEn", closed,
    (select sensitive from tests where id = test_id),
    turnaround_days as "turnaroundDays", analyte_ids::text[] as "analyteIds"
  from order_lines line where order_id = orders.id order by position`;

const ROWS = `select ${PACKED_ROW} from results where order_id = orders.id order by seq`;

const MAILS = `
  select recipient as to, ${isoInstant('at')} as "sentAt", report_version as version
  from report_mails where order_id = orders.id and outcome = 'sent' order by id desc`;

// One statement, so that a report's patient and version always agree with its values.
const LEDGER = `
    seen_report_version as seen_version, status = 'completed' as completed,
    (select ${isoInstant('max(at)')} from patient_corrections where order_id = orders.id)
      as patient_corrected_at,
    json_build_object(
      'orderId', id, 'orderNumber', number, 'dependantId', dependant_id,
      'patient', json_build_object(
        'name', patient_name, 'sex', patient_sex, 'birthDate', patient_birth_date),
      'timezone', (select timezone from cities where id = orders.city_id),
      'orderedAt', ${isoInstant('created_at')}, 'takenAt', ${isoInstant('taken_at')},
      'version', report_version) as heading,
    ${list(TESTS)} as tests, to_json(array(${ROWS})) as rows, ${list(MAILS)} as mails`;

const LEDGERS = `select ${LEDGER} from orders where taken_at is not null`;

// PostgreSQL keeps the plan of the first, and plans the second anew for each list.
const findOne = preparedQuery<PackedLedger>(`${LEDGERS} and id = :orderId`);
const findMany = preparedQuery<PackedLedger>(`${LEDGERS} and id = any (:orderIds::uuid[])`);
const open = orderOpener<PackedLedger>(LEDGER);

const unpack = (packed: PackedLedger): Ledger => ({ ...packed, rows: packed.rows.map(unpackRow) });

export const noReport = (): ApiError =>
  new ApiError(404, 'no_report', 'This order has no results yet');

/** Undefined until the sample is taken. The caller has checked access. */
export async function findLedger(db: Database, orderId: string): Promise<Ledger | undefined> {
  return (await findOne(db, { orderId })).map(unpack)[0];
}

/** `openOrder` and `findLedger` in one round trip. */
export async function openLedger(...call: Parameters<typeof open>): Promise<Ledger | undefined> {
  const packed = await open(...call);
  return packed.heading.takenAt ? unpack(packed) : undefined;
}

export async function readLedger(db: Database, orderId: string): Promise<Ledger> {
  const ledger = await findLedger(db, orderId);
  if (!ledger) throw noReport();
  return ledger;
}

export async function readLedgers(db: Database, orderIds: readonly string[]): Promise<Ledger[]> {
  return orderIds.length === 0 ? [] : (await findMany(db, { orderIds })).map(unpack);
}
