import type { Text } from '../sample-test';

export type Row = Record<string, Text>;

/**
 * Cells are split by `|`, and a cell is `Russian~English` or one text for both. The first line
 * names the columns. Those after its `#` are filled by heading lines, which start with `#` and
 * hold for the rows below them, unless a row has that cell of its own.
 */
export function readTable(table: string): Row[] {
  const [header = '', ...lines] = table.trim().split('\n');
  const [columns = '', headingColumns = ''] = header.split(' # ');
  const rows: Row[] = [];
  let heading: Row = {};
  for (const line of lines) {
    if (line.startsWith('# ')) heading = readLine(line.slice(2), headingColumns);
    else rows.push({ ...heading, ...readLine(line, columns) });
  }
  return rows;
}

function readLine(line: string, header: string): Row {
  const columns = header.split('|');
  const row: Row = {};
  for (const [index, cell] of line.split('|').entries()) {
    const column = columns[index];
    if (!column) throw new Error(`More cells than columns (${header}) in: ${line}`);
    const [ru = '', en = ru] = cell.split('~');
    if (cell) row[column] = [ru, en];
  }
  return row;
}
