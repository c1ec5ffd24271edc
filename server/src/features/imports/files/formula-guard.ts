const FORMULA = /^[=+\-@\t\r＝＋－＠]/;
const HARMLESS = /^-(\d+([.,]\d+)?)?$/;
const GUARDED = /^'+[=+\-@\t\r＝＋－＠\d]/;

/**
 * An apostrophe in front keeps a spreadsheet from running a cell as a formula. Text that only
 * looks guarded gets one too, so that `withoutGuard` gives back exactly what was there.
 */
export const withGuard = (cell: string): string =>
  (FORMULA.test(cell) && !HARMLESS.test(cell)) || GUARDED.test(cell) ? `'${cell}` : cell;

export const withoutGuard = (cell: string): string =>
  cell.startsWith("'") && GUARDED.test(cell) ? cell.slice(1) : cell;
