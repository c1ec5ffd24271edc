import { emptyRow, listColumns, writeCell } from '../columns';
import { counted, describePlace, type Findings } from '../findings';
import type { CodedTable } from '../known-codes';
import type { FileRow } from '../read-rows';
import type { Counts, Importing } from './kind';
import { refuseMangledCodes } from './mangled-codes';

/** A file's row, completed from the stored one if there is one. */
export interface Merged<Row> extends FileRow<Row> {
  before?: Row;
  outcome: keyof Counts;
}

type Merging<Row> = Pick<Importing<Row>, 'columns' | 'context' | 'findings'>;

/** The fields in which an export of the two rows would differ. */
function differences<Row>({ columns, context }: Merging<Row>, a: Row, b: Row): (keyof Row)[] {
  return (Object.keys(columns) as (keyof Row)[]).filter((field) => {
    const written = (row: Row) => writeCell(columns[field], row[field], context);
    return a[field] !== b[field] && written(a) !== written(b);
  });
}

export function noteRepeats(findings: Findings, repeats: number): void {
  if (repeats > 0) findings.notes.push(`Skipped ${counted(repeats, 'exact duplicate')} of a row.`);
}

/** The whole file, with one row for each key. Rows of one key must agree. */
export async function distinctRows<Row>(
  importing: Importing<Row>,
  keyOf: (row: Row) => string,
): Promise<FileRow<Row>[]> {
  const { batches, columns, findings } = importing;
  const rows = new Map<string, FileRow<Row>>();
  let repeats = 0;
  for await (const batch of batches) {
    for (const given of batch) {
      const key = keyOf(given.row);
      const first = rows.get(key);
      const [field] = first ? differences(importing, first.row, given.row) : [];
      if (!first) rows.set(key, given);
      else if (!field) repeats++;
      else {
        const cause = `${key} is also on ${describePlace(first)}, with another value`;
        findings.wrong(given, columns[field].header, cause);
      }
    }
  }
  noteRepeats(findings, repeats);
  return [...rows.values()];
}

export function merge<Row>(merging: Merging<Row>, given: FileRow<Row>, before?: Row): Merged<Row> {
  const row = { ...(before ?? emptyRow(merging.columns)), ...given.row };
  if (!before) return { ...given, row, outcome: 'added' };
  const changed = differences(merging, before, row);
  if (changed.length === 0) return { ...given, row, before, outcome: 'unchanged' };

  for (const column of listColumns(merging.columns)) {
    const { field, header, restates, empty } = column;
    const isStale = changed.includes(restates as keyof Row) && given.row[field] === undefined;
    if (!isStale || !writeCell(column, row[field], merging.context)) continue;
    Object.assign(row as object, { [field]: empty });
    merging.findings.notes.push(
      `Cleared ${header} for ${describePlace(given)}, which changes its original. Add that column to keep one.`,
    );
  }
  return { ...given, row, before, outcome: 'changed' };
}

export const byCode = <Row extends { code: string }>(rows: Row[]): Map<string, Row> =>
  new Map(rows.map((row) => [row.code, row]));

/** `adjust` may change each of the file's rows first. */
export async function mergeByCode<Row extends { code: string }>(
  importing: Importing<Row>,
  table: CodedTable,
  stored: ReadonlyMap<string, Row>,
  adjust?: (row: Row, before?: Row) => void,
): Promise<Merged<Row>[]> {
  const rows = await distinctRows(importing, ({ code }) => `code ${JSON.stringify(code)}`);
  refuseMangledCodes(importing, table, rows);
  return rows.map((given) => {
    const before = stored.get(given.row.code);
    adjust?.(given.row, before);
    return merge(importing, given, before);
  });
}

export function countOutcomes(rows: Pick<Merged<unknown>, 'outcome'>[]): Counts {
  const counts = { added: 0, changed: 0, unchanged: 0 };
  for (const { outcome } of rows) counts[outcome]++;
  return counts;
}

export const rowsToSave = <Row>(rows: Merged<Row>[]): Row[] =>
  rows.filter(({ outcome }) => outcome !== 'unchanged').map(({ row }) => row);
