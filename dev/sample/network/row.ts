import type { Text } from '../catalogue/sample-test';

/** A line of one of the lab's files, by column. All rows of a file have the same columns. */
export type Row = Record<string, string | number | undefined>;

export const bothLanguages = (column: string, text: Text | undefined): Row => ({
  [column]: text?.[0],
  [`${column}_en`]: text?.[1],
});

export const joined = (texts: readonly Text[], separator: string): Text => [
  texts.map(([ru]) => ru).join(separator),
  texts.map(([, en]) => en).join(separator),
];

/** The header, then each row's cells, as the importer takes them. */
export function* asCells(rows: Row[]): Generator<string[]> {
  const columns = Object.keys(rows[0] ?? {});
  yield columns;
  for (const row of rows) yield columns.map((column) => String(row[column] ?? ''));
}
