import { nameOf, nearMissOf } from '../../infra/look-alikes';
import { quoted } from './cells/cell';
import { listColumns, type Column, type Columns } from './columns';
import type { SheetLine } from './files/sheet';
import { refusal, type Findings } from './findings';

export const MAX_HEADER_LINE = 50;

export interface Header<Row> {
  line: SheetLine;
  columns: (Column & { field: keyof Row; index: number })[];
  /** The number of cells up to the last one that has a name. */
  width: number;
}

/** `name_kk` is no slip for `name_en`. */
const OTHER_LANGUAGE = /[\s_-](ru|kk|kz|be|by|hy|am|ky|kg)$/i;

/** Those of a kind's columns that a line names. */
function columnsNamed<Row>(
  cells: readonly string[],
  columns: Columns<Row>,
): Header<Row>['columns'] {
  const names = cells.map(nameOf);
  return listColumns(columns)
    .map((column) => ({ ...column, index: names.indexOf(nameOf(column.header)) }))
    .filter(({ index }) => index >= 0);
}

export const mostColumnsNamed = <Row>(rows: string[][], columns: Columns<Row>): number =>
  Math.max(0, ...rows.map((cells) => columnsNamed(cells, columns).length));

export function hasWholeHeader<Row>(rows: string[][], columns: Columns<Row>): boolean {
  const requiredOf = (some: Column[]) => some.filter(({ required }) => required).length;
  const needed = requiredOf(listColumns(columns));
  return rows
    .slice(0, MAX_HEADER_LINE)
    .some((cells) => requiredOf(columnsNamed(cells, columns)) === needed);
}

/** Finds the header among a file's first lines, and stops the import if it is wrong. */
export function readHeader<Row>(
  lines: SheetLine[],
  columns: Columns<Row>,
  findings: Findings,
): Header<Row> {
  const all = listColumns(columns);
  const headers = all.map(({ header }) => header);
  const needed = all.filter(({ required }) => required).map(({ header }) => header);
  const filled = lines.slice(0, MAX_HEADER_LINE).filter(({ cells }) => cells.join('').trim());
  const [best] = filled
    .map((line) => ({ line, named: columnsNamed(line.cells, columns) }))
    .sort((a, b) => b.named.length - a.named.length);
  if (!best?.named.length) {
    const cause = best ? `has no header in its first ${MAX_HEADER_LINE} lines` : 'is empty';
    throw refusal(
      `The file ${cause}. It needs a line that names the columns: ${needed.join(', ')}.`,
    );
  }

  const { line, named } = best;
  for (const title of filled.slice(0, filled.indexOf(line))) {
    const text = quoted(title.cells.join(' ').trim());
    findings.notes.push(`Skipped line ${title.line}, above the header: ${text}`);
  }
  if (line.damage) findings.wrong(line, null, line.damage);
  for (const header of needed.filter((each) => !named.some(({ header }) => header === each))) {
    findings.wrong(line, header, 'this required column is missing');
  }
  const cells = line.cells.map((cell) => cell.trim());
  const width = cells.findLastIndex(Boolean) + 1;
  for (const [index, cell] of cells.slice(0, width).entries()) {
    if (named.some((column) => column.index === index)) continue;
    const meant = !OTHER_LANGUAGE.test(cell) && nearMissOf(cell, headers);
    if (!cell) findings.notes.push(`Ignored column ${index + 1}, which has no name.`);
    else if (!meant) findings.notes.push(`Ignored the unknown column ${quoted(cell)}.`);
    else if (nameOf(meant) === nameOf(cell)) findings.wrong(line, meant, 'it is there twice');
    else
      findings.wrong(line, cell, `did you mean "${meant}"? Correct the name or remove the column`);
  }
  findings.stopIfWrong();
  return { line, columns: named, width };
}
