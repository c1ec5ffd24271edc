import { groupBy } from '@lab/core/group-by';
import { quoted } from '../cells/cell';
import { appearance, type CodedTable } from '../known-codes';
import type { FileRow } from '../read-rows';
import type { Importing } from './kind';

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
  const addedCodes = added.map(({ row }) => row.code);
  for (const alike of groupBy(addedCodes, appearance).values()) {
    if (alike.length === 1) continue;
    findings.notes.push(`${alike.map(quoted).join(' and ')} look alike, but are different codes.`);
  }
}
