import { readFile } from 'node:fs/promises';
import { Decimal } from 'decimal.js';
import readWorkbook from 'read-excel-file/node';
import { ExplainedError } from '../../../infra/explained-error';
import { refusal } from '../findings';
import type { CellType, Sheet, SheetLine } from './sheet';
import { readSheetDetails, unpackedSize, type SheetDetails } from './xlsx-details';

interface Table {
  sheet: string;
  data: unknown[][];
}

// Reading takes about fifteen times this much memory.
const MAX_UNPACKED_MEGABYTES = 80;
// A spreadsheet stores 8.7 as 8.6999999999999993, and shows no more digits than this.
const SHOWN_DIGITS = 15;

const parseNumber = (stored: string): Decimal =>
  new Decimal(stored).toSignificantDigits(SHOWN_DIGITS);

/** With the zeros and the percent sign that its format shows (007, 3.0, 15%), but never rounded. */
function asShown(number: Decimal, format: string): string {
  const pattern = format.replace(/"[^"]*"|\[[^\]]*\]|[\\_*].|;.*/g, '');
  const [, zeros = '', decimalZeros = ''] = /(0+)(?:\.(0+))?/.exec(pattern) ?? [];
  const sign = pattern.includes('%') ? '%' : '';
  const value = sign ? number.times(100) : number;
  const digits = value.toFixed(Math.max(value.decimalPlaces(), decimalZeros.length));
  return digits.replace(/\d+/, (whole) => whole.padStart(zeros.length, '0')) + sign;
}

function indexesOf(cell = ''): [row: number, column: number] {
  const letters = [...cell.replace(/\d/g, '')];
  const column = letters.reduce((sum, letter) => sum * 26 + parseInt(letter, 36) - 9, 0);
  return [Number(cell.slice(letters.length)) - 1, column - 1];
}

function textOf(value: unknown): string {
  if (value instanceof Decimal) return value.toFixed();
  if (value instanceof Date) return value.toISOString().replace(/T00:00:00.000Z|\.\d+Z/, '');
  return typeof value === 'string' || typeof value === 'boolean' ? String(value) : '';
}

const typeOf = (value: unknown): CellType =>
  value instanceof Decimal ? 'number' : value instanceof Date ? 'date' : 'text';

function linesOf({ data }: Table, { formats, failed, merged }: SheetDetails): SheetLine[] {
  const lines = data.map((values, index) => ({
    line: index + 1,
    cells: values.map(textOf),
    types: values.map(typeOf),
  }));
  function put(row: number, column: number, text: string, type: CellType = 'text') {
    const line = lines[row];
    if (line && column < line.cells.length) [line.cells[column], line.types[column]] = [text, type];
  }
  for (const [cell, format] of formats) {
    const [row, column] = indexesOf(cell);
    const value = data[row]?.[column];
    if (value instanceof Decimal && format.includes('0')) put(row, column, asShown(value, format));
  }
  for (const cell of failed) put(...indexesOf(cell), '#N/A');
  for (const [first, last] of merged.map((range) => range.split(':'))) {
    const [[top, left], [bottom, right]] = [indexesOf(first), indexesOf(last)];
    const text = lines[top]?.cells[left];
    // Downwards, a merged cell belongs to each of its rows. Sideways it may be a mere heading.
    for (let row = top; text && row <= Math.min(bottom, lines.length); row++) {
      put(row, left, text, lines[top]?.types[left]);
      lines[row]?.types.fill('covered', left + 1, right + 1);
    }
  }
  return lines;
}

const namesOf = (tables: Table[]): string => tables.map(({ sheet }) => `"${sheet}"`).join(', ');

type Fits = (rows: string[][]) => boolean;

function chooseTable(tables: Table[], fits: Fits, wanted?: string): Table | undefined {
  const fitting = tables.filter(({ sheet, data }) =>
    wanted === undefined ? fits(data.map((values) => values.map(textOf))) : sheet === wanted,
  );
  if (wanted !== undefined && fitting.length === 0) {
    throw refusal(`The workbook has no filled sheet "${wanted}", only ${namesOf(tables)}.`);
  }
  const choice = fitting.length > 0 ? fitting : tables;
  if (choice.length > 1) {
    throw refusal(`The workbook has the sheets ${namesOf(choice)}. Choose one with --sheet NAME.`);
  }
  return choice[0];
}

/** Takes the sheet of that name, or else the only one whose header fits. */
export async function readXlsx(file: string, fits: Fits, wanted?: string): Promise<Sheet> {
  const workbook = await readFile(file);
  try {
    if (unpackedSize(workbook) > MAX_UNPACKED_MEGABYTES * 1e6) {
      throw refusal(
        `The workbook unpacks to more than ${MAX_UNPACKED_MEGABYTES} MB. Save it as CSV.`,
      );
    }
    const tables = (await readWorkbook(workbook, { parseNumber })).filter(
      ({ data }) => data.length > 0,
    );
    const table = chooseTable(tables, fits, wanted);
    return {
      batches: table ? [linesOf(table, readSheetDetails(workbook, table.sheet))] : [],
      decimalComma: true,
      notes: tables.length > 1 ? [`Read only the sheet "${table?.sheet}".`] : [],
    };
  } catch (error) {
    if (error instanceof ExplainedError) throw error;
    const cause = `The file can't be read as a workbook (${(error as Error).message})`;
    throw refusal(`${cause}. Save it again as .xlsx, with no password.`);
  }
}
