import type { Row } from './message';
import { intentOf, releasesValue, replacesValue } from './row-status';

const isLine = ({ type }: Row): boolean => type === 'TX' || type === 'FT';

const continues = (row: Row, first: Row): boolean =>
  [first, row].every(isLine) &&
  (['code', 'name', 'subId', 'unit'] as const).every((field) => row[field] === first[field]) &&
  (row.status === first.status || [first, row].every(releasesValue));

function asOne(lines: [Row, ...Row[]]): Row {
  const texts = lines.map(({ value }) => (value?.kind === 'text' ? value.text : ''));
  const text = texts.join('\n').trim();
  return {
    ...(lines.find((line) => intentOf(line) === 'correction') ?? lines[0]),
    value: text ? { kind: 'text', text } : null,
    lineStatuses: lines.map(({ status }) => status),
    flags: [...new Set(lines.flatMap(({ flags }) => flags))],
    notes: lines.flatMap(({ notes }) => notes),
  };
}

/** A written report comes as an OBX for each line. It is one value, and is corrected as a whole. */
export function joinLines(rows: Row[]): Row[] {
  const values: [Row, ...Row[]][] = [];
  for (const row of rows) {
    const lines = values.at(-1);
    if (lines && continues(row, lines[0])) lines.push(row);
    else values.push([row]);
  }
  return values.map((lines) => (lines.length > 1 ? asOne(lines) : lines[0]));
}

/**
 * Whether a correction can stand for all of a text. With fewer lines it may hold the changed ones
 * alone. With more, and final ones among them, it may hold an old line beside its correction.
 */
export function correctsWholeText(row: Row, linesBefore: number): boolean {
  const { lineStatuses = [row.status] } = row;
  if (!lineStatuses.includes('F')) return lineStatuses.length >= linesBefore;
  return !replacesValue(row) || lineStatuses.length <= linesBefore;
}
