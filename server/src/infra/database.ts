import { createHash } from 'node:crypto';
import { userInfo } from 'node:os';
import knex, { type Knex } from 'knex';
import pg from 'pg';
import { camelCaseRows, toSnakeCase } from './column-names';
import { ExplainedError } from './explained-error';

/** The pool or a transaction. Names are camelCase in the query builder and in every row. */
export type Database = Knex;
export type Transaction = Knex.Transaction;

const { builtins, getTypeParser, setTypeParser } = pg.types;
const ARRAY_OF: Record<'text' | 'date' | 'numeric', number> = {
  text: 1009,
  date: 1182,
  numeric: 1231,
};
// By default a date becomes a local midnight and a numeric array becomes binary fractions.
setTypeParser(builtins.DATE, (date) => date);
for (const type of [ARRAY_OF.date, ARRAY_OF.numeric]) {
  setTypeParser(type, getTypeParser(ARRAY_OF.text) as (array: string) => string[]);
}

function openDatabase(url: string, poolSize = 10): Database {
  // As psql does; pg alone looks no further than $USER.
  pg.defaults.user ??= process.env.PGUSER ?? (new URL(url).username || userInfo().username);
  return knex({
    client: 'pg',
    connection: { connectionString: url, connectionTimeoutMillis: 5000 },
    pool: {
      min: 0,
      max: poolSize,
      // On large tables, compiling one of our short queries takes far longer than running it.
      afterCreate: (connection: pg.Client, done: (error: Error) => void) =>
        connection.query('set jit = off', done),
    },
    acquireConnectionTimeout: 8000,
    // Otherwise an error's message holds the query's values, and knex prints its own warnings.
    compileSqlOnError: false,
    log: { warn: () => undefined, error: () => undefined },
    wrapIdentifier: (name, quote) => quote(toSnakeCase(name)),
    postProcessResponse: camelCaseRows,
  });
}

export function withoutPassword(url: string): string {
  const address = new URL(url);
  if (address.password) address.password = '***';
  return address.href.replace(/(?<=[?&]password=)[^&]*/, '***');
}

/** Opens the database, or says which address failed and how to give another. */
export async function connectDatabase(url: string, poolSize?: number): Promise<Database> {
  const db = openDatabase(url, poolSize);
  try {
    await db.raw('select 1');
    return db;
  } catch (cause) {
    await db.destroy();
    const { message, code } = cause as NodeJS.ErrnoException;
    throw new ExplainedError(
      `Could not use PostgreSQL at ${withoutPassword(url)}: ${message || code}\n` +
        'Start it, or give another address, such as\n' +
        '  export DATABASE_URL=postgres://user:password@localhost:5432/medical_lab',
      { cause },
    );
  }
}

/** Lends the driver's own connection: the transaction's, or else one from the pool. */
export async function onConnection<Result>(
  db: Database,
  use: (connection: pg.Client) => Promise<Result>,
): Promise<Result> {
  const pool = db.client as Knex.Client;
  const connection = (await pool.acquireConnection()) as pg.Client;
  try {
    // Its connection may be serving someone else by now.
    if (db.isTransaction && (db as Transaction).isCompleted()) {
      throw new Error('The transaction has ended');
    }
    return await use(connection);
  } finally {
    await pool.releaseConnection(connection);
  }
}

/**
 * SQL that each connection parses and plans once, for the busiest paths.
 * Its parameters are written `:name`.
 */
export function preparedQuery<Result>(
  sql: string,
): (db: Database, parameters: Record<string, unknown>) => Promise<Result[]> {
  const name = createHash('sha1').update(sql).digest('hex');
  const keys: string[] = [];
  const text = sql.replace(/'[^']*'|(?<!:):([a-z]\w*)/g, (quoted, key?: string) =>
    key ? `$${keys.push(key)}` : quoted,
  );
  return async (db, parameters) => {
    const values = keys.map((key) => parameters[key]);
    if (values.includes(undefined)) throw new Error(`No :${keys[values.indexOf(undefined)]} given`);
    const { rows } = await onConnection(db, (client) => client.query({ name, text, values }));
    return camelCaseRows(rows) as Result[];
  };
}

/** SQL for a timestamp as `toISOString` would write it. */
export const isoInstant = (column: string): string =>
  `to_char(${column} at time zone 'UTC', 'YYYY-MM-DD"T"HH24":"MI":"SS.MS"Z"')`;
