import { pipeline } from 'node:stream/promises';
import { from as copyFrom } from 'pg-copy-streams';
import { onConnection, type Database } from '../../../infra/database';
import { withPlainDashes, type Cell } from '../cells/cell';
import { codeOf } from '../cells/codes';
import { date } from '../cells/dates';
import { money, wrongCurrency, type Money } from '../cells/numbers';
import { required, type RowOf } from '../columns';
import type { Importing, Kind } from './kind';
import { noteRepeats } from './merge';

const END_OF_SALE = '-';

const price: Cell<Money | typeof END_OF_SALE> = {
  read: (cell, context) =>
    cell.length === 1 && withPlainDashes(cell) === END_OF_SALE
      ? END_OF_SALE
      : money.read(cell, context),
  write: (value, context) => (value === END_OF_SALE ? value : money.write(value, context)),
};

const columns = {
  testId: required('test', codeOf('tests')),
  cityId: required('city', codeOf('cities')),
  price: required('amount', price),
  validFrom: required('valid_from', date),
};
type Price = RowOf<typeof columns>;

async function* stored(db: Database): AsyncGenerator<Price[]> {
  for (const cityId of await db('cities').orderBy('id').pluck<string[]>('id')) {
    const records = await db<Omit<Price, 'price'> & { amount: string | null }>('prices')
      .where({ cityId })
      .orderBy(['testId', 'validFrom']);
    yield records.map(({ amount, ...key }) => ({
      ...key,
      price: amount ? { amount } : END_OF_SALE,
    }));
  }
}

/** Millions of prices don't fit in memory, so they are compared in a temporary table. */
async function copyFile({ trx, batches, findings }: Importing<Price>): Promise<void> {
  const cities = await trx<{ id: string; country: string }>('cities').select('id', 'country');
  const countryOf = new Map(cities.map(({ id, country }) => [id, country]));
  async function* copyText() {
    for await (const batch of batches) {
      let text = '';
      for (const given of batch) {
        const { cityId, testId, validFrom, price } = given.row;
        const onSale = price !== END_OF_SALE;
        const cause = onSale && wrongCurrency(price, countryOf.get(cityId) ?? '');
        if (cause) findings.wrong(given, 'amount', cause);
        text += `${cityId}\t${testId}\t${validFrom}\t${given.line}\t${onSale ? price.amount : '\\N'}\n`;
      }
      if (text) yield text;
    }
  }
  await trx.raw(`create temporary table file_prices (
    city_id bigint, test_id bigint, valid_from date, line integer, amount numeric
  ) on commit drop`);
  await onConnection(trx, (connection) =>
    pipeline(copyText, connection.query(copyFrom('copy file_prices from stdin'))),
  );
  await trx.raw('analyze file_prices (city_id, test_id, valid_from)');
}

const LISTED_CONFLICTS = 100_000;

async function dropRepeats({ trx, findings }: Importing<Price>): Promise<void> {
  const { rowCount } = await trx.raw<{ rowCount: number }>(`
    create temporary table repeated_prices on commit drop as
    select line, first_line, amount is distinct from first_amount as differs
    from (
      select line, amount, lag(line) over same as first_line, lag(amount) over same as first_amount
      from file_prices
      window same as (partition by city_id, test_id, valid_from order by line)
    ) numbered
    where first_line is not null`);
  if (rowCount === 0) return;
  const conflicts = await trx<{ line: number; firstLine: number; differs: boolean }>(
    'repeatedPrices',
  )
    .where({ differs: true })
    .orderBy('line')
    .limit(LISTED_CONFLICTS);
  for (const { line, firstLine } of conflicts) {
    findings.wrong(
      { line },
      'amount',
      `this test, city and date are also on line ${firstLine}, with another value`,
    );
  }
  findings.stopIfWrong();
  await trx('filePrices').whereIn('line', trx('repeatedPrices').select('line')).delete();
  noteRepeats(findings, rowCount);
}

export const prices: Kind<Price> = {
  columns,
  maxRows: 10_000_000,
  stored,
  async plan(importing) {
    const { trx } = importing;
    await trx.raw(`set local work_mem = '64MB'`);
    await copyFile(importing);
    await dropRepeats(importing);
    const { rows } = await trx.raw<{ rows: [{ total: number; added: number; changed: number }] }>(`
      select count(*)::integer as total,
        count(*) filter (where old.city_id is null)::integer as added,
        count(old.city_id) filter (where old.amount is distinct from file.amount)::integer as changed
      from file_prices file left join prices old using (city_id, test_id, valid_from)`);
    const [{ total, added, changed }] = rows;
    const sameKey = `(old.city_id, old.test_id, old.valid_from)
      = (file.city_id, file.test_id, file.valid_from)`;
    return {
      added,
      changed,
      unchanged: total - added - changed,
      async save() {
        if (changed > 0) {
          await trx.raw(`update prices old set amount = file.amount from file_prices file
            where ${sameKey} and old.amount is distinct from file.amount`);
        }
        if (added > 0) {
          await trx.raw(`insert into prices (city_id, test_id, valid_from, amount)
            select city_id, test_id, valid_from, amount from file_prices file
            ${added < total ? `where not exists (select from prices old where ${sameKey})` : ''}`);
          await trx.raw('analyze prices');
        }
      },
    };
  },
};
