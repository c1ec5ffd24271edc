import { readOrderNumber } from '@lab/core/rules/order-number';
import type { OrderStatus } from '@lab/core/rules/order-status';
import type { Knex } from 'knex';
import type { Database } from '../../infra/database';
import { normalisePhone } from '../auth/phone-number';

interface Search {
  /** The orders to look among. */
  orders: Knex.QueryBuilder;
  /** What `orders` is already limited to, which decides the index to read. */
  limitedTo: { oneAccount: boolean; officeId?: string; status?: OrderStatus };
  /** The id of the previous page's last order. */
  after: string | undefined;
  count: number;
}

// A shorter beginning fits too many names to be of use, so it must be a whole word: "Ли".
const SHORTEST_BEGINNING = 3;
/** What the column order_name_words.beside holds of a word. */
const BESIDE = /[^ ]{3}/u;
const LAST_CHARACTER = '\u{10FFFF}';

/** One page, read from an index that ends with the columns of `key`. */
function newest({ orders, after, count }: Search, key = ['orders.createdAt', 'orders.id']) {
  if (after) {
    orders.whereRaw('(??, ??) < (select created_at, id from orders where id = ?)', [...key, after]);
  }
  return orders
    .orderBy(key.map((column) => ({ column, order: 'desc' })))
    .limit(count)
    .select<{ id: string }[]>('orders.id', 'orders.createdAt');
}

function phoneOrNull(typed: string): string | null {
  try {
    return normalisePhone(typed);
  } catch {
    return null;
  }
}

/** Ten digits may be either. */
function byNumberOrPhone(typed: string, search: Search) {
  search.orders.whereRaw(
    `orders.id = any (array(
       select id from orders where number = ?
       union all select id from orders where user_id = (select id from users where phone = ?)))`,
    [readOrderNumber(typed), phoneOrNull(typed)],
  );
  return newest(search);
}

function withNames(db: Database, { orders, limitedTo: { status } }: Search): Knex.QueryBuilder {
  // Few orders have these statuses. This lets their index be read side by side with the name's.
  if (status && status !== 'completed') {
    return orders
      .join('orderNameWords as named', 'named.orderId', 'orders.id')
      .whereRaw('named.created_at = orders.created_at');
  }
  // Given a plain join, PostgreSQL may choose to read all of an office's orders for each word.
  const order = orders.whereRaw('orders.id = named.order_id').select('id', 'createdAt').limit(1);
  return db('orderNameWords as named').crossJoin(db.raw('lateral ? as orders', [order]));
}

interface TypedName {
  /** The least and the greatest word that the first typed one may stand for. */
  between: [string, string];
  others: string[];
}

function withOtherWords(query: Knex.QueryBuilder, { others }: TypedName): void {
  for (const other of others) query.whereRaw('strpos(other_words, ?) > 0', [` ${other}`]);
}

/** An account has few orders, and the network's index would lead through all of its namesakes. */
function namedInAccount(db: Database, name: TypedName, search: Search) {
  const words = db
    .from(db.raw('name_pairs(patient_name)'))
    .whereRaw('word collate "C" between ? and ?', name.between);
  search.orders.whereExists(words.modify(withOtherWords, name));
  return newest(search);
}

/**
 * Steps through the distinct words that begin as typed, and takes the newest orders of each. The
 * work depends on how many such words there are, not on how many orders bear them.
 */
async function namedInIndex(db: Database, name: TypedName, search: Search) {
  const { officeId } = search.limitedTo;
  const [first, last] = name.between;
  const inOffice = officeId ? { 'named.officeId': officeId, 'named.beside': '' } : undefined;
  const nextWord = db('orderNameWords as named')
    .where(inOffice ?? {})
    .where('named.word', '<=', last)
    .orderBy('named.word')
    .limit(1)
    .select('named.word');

  const beside = BESIDE.exec(name.others.join(' '))?.[0] ?? '';
  const orders = withNames(db, search)
    .whereRaw('named.word = words.word')
    .where(inOffice ?? { 'named.beside': beside })
    .modify(withOtherWords, name);
  const { rows } = await db.raw<{ rows: { id: string }[] }>(
    `with recursive words (word) as (
       select ? union all select ? from words where words.word is not null)
     select distinct found.created_at, found.id from words cross join lateral ? as found
     order by found.created_at desc, found.id desc limit ?`,
    [
      nextWord.clone().where('named.word', '>=', first),
      nextWord.clone().whereRaw('named.word > words.word'),
      newest({ ...search, orders }, ['named.createdAt', 'named.orderId']),
      search.count,
    ],
  );
  return rows;
}

async function byName(db: Database, typed: string, search: Search) {
  const [first, ...others] = await db
    .from(db.raw('unnest(name_words(?)) as word', [typed]))
    .pluck<string[]>('word');
  if (!first) return [];
  const last = first.length < SHORTEST_BEGINNING ? first : first + LAST_CHARACTER;
  const find = search.limitedTo.oneAccount ? namedInAccount : namedInIndex;
  return find(db, { between: [first, last], others }, search);
}

/** The ids of the newest orders that fit what was typed: a number, a phone, a name or nothing. */
export async function searchOrders(
  db: Database,
  typed: string | undefined,
  search: Search,
): Promise<string[]> {
  const found = !typed
    ? await newest(search)
    : /\p{L}/u.test(typed)
      ? await byName(db, typed, search)
      : await byNumberOrPhone(typed, search);
  return found.map(({ id }) => id);
}
