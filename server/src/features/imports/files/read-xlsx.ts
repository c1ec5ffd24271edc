import { Decimal } from 'decimal.js';
import readWorkbook from 'read-excel-file/node';
import { refusal } from '../findings';
import type { Sheet, SheetLine } from './sheet';

// A spreadsheet stores 8.7 as 8.6999999999999993, and shows no more digits than this.
const SHOWN_DIGITS = 15;

const parseNumber = (stored: string): Decimal =>
  new Decimal(stored).toSignificantDigits(SHOWN_DIGITS);

function textOf(value: unknown): string {
  if (value instanceof Decimal) return value.toFixed();
  if (value instanceof Date) return value.toISOString().replace(/T00:00:00.000Z|\.\d+Z/, '');
  return typeof value === 'string' || typeof value === 'boolean' ? String(value) : '';
}

const lineOf = (values: unknown[], index: number): SheetLine => ({
  line: index + 1,
  cells: values.map(textOf),
  types: values.map((value) =>
    value instanceof Decimal ? 'number' : value instanceof Date ? 'date' : 'text',
  ),
});

const namesOf = (sheets: { name: string }[]): string =>
  sheets.map(({ name }) => `"${name}"`).join(', ');

/** Takes the sheet of that name, or else the only one whose header fits. */
export async function readXlsx(
  file: string,
  fits: (lines: SheetLine[]) => boolean,
  wanted?: string,
): Promise<Sheet> {
  const workbook = await readWorkbook(file, { parseNumber }).catch((error: Error) => {
    throw refusal(
      `The file can't be read as a workbook (${error.message}). Save it again as .xlsx, with no password.`,
    );
  });
  const sheets = workbook.map(({ sheet, data }) => ({ name: sheet, lines: data.map(lineOf) }));
  const fitting = sheets.filter(({ name, lines }) =>
    wanted === undefined ? fits(lines) : name === wanted,
  );
  const filled = sheets.filter(({ lines }) => lines.length > 0);
  const choice = fitting.length > 0 ? fitting : filled;
  if (wanted !== undefined && fitting.length === 0) {
    throw refusal(`The workbook has no sheet "${wanted}", only ${namesOf(sheets)}.`);
  }
  if (choice.length > 1) {
    throw refusal(`The workbook has the sheets ${namesOf(choice)}. Choose one with --sheet NAME.`);
  }
  return {
    batches: choice.map(({ lines }) => lines),
    decimalComma: true,
    notes: filled.length > 1 ? [`Read only the sheet ${namesOf(choice)}.`] : [],
  };
}
