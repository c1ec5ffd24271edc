import type { Transaction } from '../../../infra/database';
import { quoted } from '../cells/cell';
import { emptyRow, writeCell, type Column } from '../columns';
import { count, describePlace, type Findings } from '../findings';
import { appearance, type CodedTable } from '../known-codes';
import type { FileRow } from '../read-rows';
import type { Counts, Importing } from './kind';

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

/** Node 20 has no Map.groupBy. */
export function groupBy<Item>(
  items: Item[],
  keyOf: (item: Item) => string,
): Map<string, [Item, ...Item[]]> {
  const groups = new Map<string, [Item, ...Item[]]>();
  for (const item of items) {
    const group = groups.get(keyOf(item));
    if (group) group.push(item);
    else groups.set(keyOf(item), [item]);
  }
  return groups;
}

export function noteRepeats(findings: Findings, repeats: number): void {
  if (repeats > 0) findings.notes.push(`Skipped ${count(repeats, 'exact duplicate')} of a row.`);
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

export const codeKey = ({ code }: { code: string }): string => `code ${JSON.stringify(code)}`;

export async function mergeByCode<Row extends { code: string }>(
  importing: Importing<Row>,
  table: CodedTable,
  stored: ReadonlyMap<string, Row>,
): Promise<Merged<Row>[]> {
  const rows = await distinctRows(importing, codeKey);
  refuseMangledCodes(importing, table, rows);
  return rows.map((given) => merge(importing, given, stored.get(given.row.code)));
}

/** A spreadsheet that saves 007 as 7 must not make a second record of it. */
export function refuseMangledCodes<Row extends { code: string }>(
  { context, findings }: Importing<Row>,
  table: CodedTable,
  rows: FileRow<{ code: string }>[],
): void {
  const known = context.codes[table];
  const inFile = new Set(rows.map(({ row }) => row.code));
  const added = rows.filter(({ row }) => !known.idOf.has(row.code));
  for (const given of added) {
    const similar = known.lookAlikeOf(given.row.code);
    if (!similar || inFile.has(similar)) continue;
    const cause = `${quoted(given.row.code)} is new, but looks like the stored ${quoted(similar)}`;
    findings.wrong(given, 'code', `${cause}; write that as text, or list both if they are two`);
  }
  for (const alike of groupBy(
    added.map(({ row }) => row.code),
    appearance,
  ).values()) {
    if (alike.length === 1) continue;
    findings.notes.push(`${alike.map(quoted).join(' and ')} look alike, but are different codes.`);
  }
}

export function countOutcomes(rows: Pick<Merged<unknown>, 'outcome'>[]): Counts {
  const counts = { added: 0, changed: 0, unchanged: 0 };
  for (const { outcome } of rows) counts[outcome]++;
  return counts;
}

export const rowsToSave = <Row>(rows: Merged<Row>[]): Row[] =>
  rows.filter(({ outcome }) => outcome !== 'unchanged').map(({ row }) => row);

const ROWS_PER_STATEMENT = 500;

export async function saveByCode(
  trx: Transaction,
  table: string,
  records: object[],
): Promise<void> {
  // Setting a key, even to the value that it has, would hold up the orders that refer to its row.
  const fields = Object.keys(records[0] ?? {}).filter((field) => field !== 'code');
  for (let start = 0; start < records.length; start += ROWS_PER_STATEMENT) {
    const some = records.slice(start, start + ROWS_PER_STATEMENT);
    await trx(table).insert(some).onConflict('code').merge(fields);
  }
}
