import type { Cell, CellContext } from './cells/cell';

export interface Column<Value = unknown> {
  header: string;
  cell: Cell<NonNullable<Value>>;
  required: boolean;
  /** What an empty cell stands for. */
  empty?: Value;
  /** The field whose meaning this one repeats. */
  restates?: string;
}

/** A file's columns in the order of an export, each under the name of the field that holds it. */
export type Columns<Row> = { [Field in keyof Row]: Column<Row[Field]> };

export type RowOf<Declared> = {
  [Field in keyof Declared]: Declared[Field] extends Column<infer Value> ? Value : never;
};

export const required = <Value>(header: string, cell: Cell<NonNullable<Value>>): Column<Value> => ({
  header,
  cell,
  required: true,
});

export function optional<Value>(header: string, cell: Cell<Value>): Column<Value | null>;
export function optional<Value>(
  header: string,
  cell: Cell<Value>,
  empty: NoInfer<Value>,
): Column<Value>;
export function optional(header: string, cell: Column['cell'], empty: unknown = null): Column {
  return { header, cell, required: false, empty };
}

/** A translation that would misstate a result if it outlived its original. */
export const restating = <Value>(field: string, column: Column<Value>): Column<Value> => ({
  ...column,
  restates: field,
});

export const listColumns = <Row>(columns: Columns<Row>): (Column & { field: keyof Row })[] =>
  Object.entries(columns as Record<string, Column>).map(([field, column]) => ({
    ...column,
    field: field as keyof Row,
  }));

/** What a new row holds in the columns that its file lacks. */
export const emptyRow = <Row>(columns: Columns<Row>): Row =>
  Object.fromEntries(listColumns(columns).map(({ field, empty }) => [field, empty])) as Row;

export const writeCell = ({ cell }: Column, value: unknown, context: CellContext): string =>
  value == null ? '' : cell.write(value, context);
