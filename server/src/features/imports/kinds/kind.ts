import type { Database, Transaction } from '../../../infra/database';
import type { CellContext } from '../cells/cell';
import type { Columns } from '../columns';
import type { Findings } from '../findings';
import type { FileRow } from '../read-rows';

export interface Importing<Row> {
  trx: Transaction;
  batches: AsyncIterable<FileRow<Row>[]>;
  columns: Columns<Row>;
  context: CellContext;
  findings: Findings;
}

export interface Counts {
  added: number;
  changed: number;
  unchanged: number;
}

interface Plan extends Counts {
  /** A description of each stored row that would go. */
  removals?: string[];
  save(): Promise<void>;
}

/** One kind of the lab's files. */
export interface Kind<Row> {
  columns: Columns<Row>;
  /** For a kind that doesn't hold its file in memory. */
  maxRows?: number;
  /** Checks the file against what is stored, and changes nothing. */
  plan(importing: Importing<Row>): Promise<Plan>;
  /** Every stored row, at once or in batches. */
  stored(db: Database): Promise<Row[]> | AsyncIterable<Row[]>;
}
