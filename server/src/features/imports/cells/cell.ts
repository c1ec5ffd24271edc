import type { KnownCodes } from '../known-codes';

export interface CellContext {
  codes: KnownCodes;
  /** Whether the file's own separators leave the comma free to mark decimals. */
  decimalComma: boolean;
}

/** How one type of value is spelled in a file. */
export interface Cell<Value> {
  /** Takes trimmed text that is not empty. */
  read(text: string, context: CellContext): Value;
  write(value: Value, context: CellContext): string;
  /** Spreadsheets, and the people who fill them, treat these apart from text. */
  holds?: 'code' | 'date' | 'number';
  /** A lone dash stands for an empty cell, as it does among numbers. */
  dashIsEmpty?: boolean;
}

/** Its message says what is wrong with a cell and how to mend it. */
export class CellError extends Error {}

const QUOTED_CHARACTERS = 60;

export const quoted = (text: string): string =>
  JSON.stringify(text.length > QUOTED_CHARACTERS ? `${text.slice(0, QUOTED_CHARACTERS)}…` : text);

export function refuse(text: string, cause: string): never {
  throw new CellError(`${quoted(text)} ${cause}`);
}

/** A word processor turns a typed hyphen into any of these. */
export const withPlainDashes = (text: string): string =>
  text.replace(/[\u2010-\u2015\u2212]/g, '-');

export function listOf<Item>(item: Cell<Item>): Cell<Item[]> {
  return {
    holds: item.holds,
    read: (text, context) =>
      text
        .split('|')
        .map((part) => part.trim())
        .filter(Boolean)
        .map((part) => item.read(part, context)),
    write: (items, context) => items.map((each) => item.write(each, context)).join('|'),
  };
}
