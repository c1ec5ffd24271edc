import type { OrderRecord } from '@lab/core/api/records';
import type { Report } from '@lab/core/api/results';

const NO_RECORDS: OrderRecord[] = [];
const sorted = new WeakMap<OrderRecord[], Report[]>();

/** The reports among an account's records, the latest sample first. Sorted once for all screens. */
export function reportsOf(records = NO_RECORDS): Report[] {
  const reports =
    sorted.get(records) ??
    records
      .flatMap(({ report }) => report ?? [])
      .sort((a, b) => Date.parse(b.takenAt) - Date.parse(a.takenAt));
  sorted.set(records, reports);
  return reports;
}
