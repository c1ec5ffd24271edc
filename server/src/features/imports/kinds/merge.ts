import { emptyRow, writeCell, type Column } from '../columns';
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

type Spelling<Row> = Pick<Importing<Row>, 'columns' | 'context'>;

/** The header of the first column in which an export of the two rows would differ. */
function difference<Row>({ columns, context }: Spelling<Row>, a: Row, b: Row): string | undefined {
  for (const field in columns) {
    if (a[field] === b[field]) continue;
    const column = columns[field] as Column;
    const written = (row: Row) => writeCell(column, row[field], context);
    if (written(a) !== written(b)) return column.header;
  }
  return undefined;
}

export function noteRepeats(findings: Findings, repeats: number): void {
  if (repeats > 0) findings.notes.push(`Skipped ${counted(repeats, 'exact duplicate')} of a row.`);
}

/** The whole file, with one row for each key. Rows of one key must agree. */
export async function distinctRows<Row>(
  importing: Importing<Row>,
  keyOf: (row: Row) => string,
): Promise<FileRow<Row>[]> {
  const { batches, findings } = importing;
  const rows = new Map<string, FileRow<Row>>();
  let repeats = 0;
  for await (const batch of batches) {
    for (const given of batch) {
      const key = keyOf(given.row);
      const first = rows.get(key);
      const column = first && difference(importing, first.row, given.row);
      if (!first) rows.set(key, given);
      else if (!column) repeats++;
      else
        findings.wrong(
          given,
          column,
          `${key} is also on ${describePlace(first)}, with another value`,
        );
    }
  }
  noteRepeats(findings, repeats);
  return [...rows.values()];
}

export function merge<Row>(
  spelling: Spelling<Row>,
  given: FileRow<Row>,
  before?: Row,
): Merged<Row> {
  const row = { ...(before ?? emptyRow(spelling.columns)), ...given.row };
  if (!before) return { ...given, row, outcome: 'added' };
  const outcome = difference(spelling, before, row) ? 'changed' : 'unchanged';
  return { ...given, row, before, outcome };
}

export const byCode = <Row extends { code: string }>(rows: Row[]): Map<string, Row> =>
  new Map(rows.map((row) => [row.code, row]));

export const describeCode = ({ code }: { code: string }): string => `code ${JSON.stringify(code)}`;

export async function mergeByCode<Row extends { code: string }>(
  importing: Importing<Row>,
  table: CodedTable,
  stored: ReadonlyMap<string, Row>,
): Promise<Merged<Row>[]> {
  const rows = await distinctRows(importing, describeCode);
  refuseMangledCodes(importing, table, rows);
  return rows.map((given) => merge(importing, given, stored.get(given.row.code)));
}

export function countOutcomes(rows: Pick<Merged<unknown>, 'outcome'>[]): Counts {
  const counts = { added: 0, changed: 0, unchanged: 0 };
  for (const { outcome } of rows) counts[outcome]++;
  return counts;
}

export const rowsToSave = <Row>(rows: Merged<Row>[]): Row[] =>
  rows.filter(({ outcome }) => outcome !== 'unchanged').map(({ row }) => row);
