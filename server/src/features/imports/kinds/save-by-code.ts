import type { Transaction } from '../../../infra/database';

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
