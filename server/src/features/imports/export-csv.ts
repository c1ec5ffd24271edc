import Papa from 'papaparse';
import type { Database } from '../../infra/database';
import { listColumns, writeCell } from './columns';
import { withGuard } from './files/formula-guard';
import { kindNamed, type KindName } from './kinds/kinds';
import { loadKnownCodes } from './known-codes';

const NUMBER_THAT_SURVIVES = /^[1-9]\d{0,10}$/;

/**
 * Every stored row of a kind, as pieces of CSV. `excel` writes it as a Russian Excel needs it:
 * a byte order mark, semicolons, decimal commas, and an apostrophe before codes such as 007.
 */
export async function* exportCsv(
  db: Database,
  name: KindName,
  { excel = false }: { excel?: boolean } = {},
): AsyncGenerator<string> {
  const kind = kindNamed(name);
  const columns = listColumns(kind.columns);
  const csv = (rows: string[][]) =>
    Papa.unparse(rows, {
      delimiter: excel ? ';' : ',',
      newline: '\n',
      // A spreadsheet may split at any of these, and find a formula in the second half.
      quotes: (cell: string) => /[,;\t](?!\d)/.test(cell),
    }) + '\n';

  const trx = await db.transaction({ isolationLevel: 'repeatable read', readOnly: true });
  try {
    const context = { codes: await loadKnownCodes(trx), decimalComma: excel };
    const cellsOf = (row: object) =>
      columns.map((column) => {
        const cell = withGuard(writeCell(column, row[column.field], context));
        const fragile = column.cell.holds === 'code' && /^\d/.test(cell);
        return excel && fragile && !NUMBER_THAT_SURVIVES.test(cell) ? `'${cell}` : cell;
      });
    yield (excel ? Papa.BYTE_ORDER_MARK : '') + csv([columns.map(({ header }) => header)]);
    const stored = await kind.stored(trx);
    for await (const rows of Array.isArray(stored) ? [stored] : stored) {
      if (rows.length > 0) yield csv(rows.map(cellsOf));
    }
  } finally {
    await trx.rollback();
  }
}
