import { CellError, quoted, refuse, withPlainDashes, type CellContext } from './cells/cell';
import type { Columns } from './columns';
import { withoutGuard } from './files/formula-guard';
import type { Sheet, SheetLine } from './files/sheet';
import { refusal, type Findings, type Place } from './findings';
import { MAX_HEADER_LINE, readHeader, type Header } from './header';

export interface FileRow<Row> extends Place {
  /** Lacks the fields whose optional columns the file lacks. */
  row: Row;
}

interface Reading<Row> {
  columns: Columns<Row>;
  maxRows: number;
  context: CellContext;
  findings: Findings;
}

const isFilled = (cell: string): boolean => cell.trim() !== '';

function wrongShape<Row>(
  { cells, damage }: SheetLine,
  { line, width }: Header<Row>,
): string | undefined {
  if (damage || cells.length === width) return damage;
  const sizes = `it has ${cells.length} cells where the header has ${width}`;
  if (cells.length < width) return `${sizes}; an empty cell needs its separator too`;
  // Even an empty cell too many may be the end of a row that an unquoted 3,5 has shifted.
  if (cells.length > line.cells.length)
    return `${sizes}; a cell that holds the separator needs quotes`;
  const stray = cells.slice(width).find(isFilled);
  return stray && `${quoted(stray)} stands to the right of the last column`;
}

const FORMULA_ERROR = /^#(#+|N\/A|Н\/Д|[A-ZА-Я/0]+[!?])$/;

function readCell<Row>(
  line: SheetLine,
  column: Header<Row>['columns'][number],
  context: CellContext,
): unknown {
  const text = withoutGuard(line.cells[column.index]?.trim() ?? '');
  const type = line.types?.[column.index];
  if (type === 'covered')
    throw new CellError('it is merged with the cell to its left; unmerge them');
  if (!text) {
    if (column.required) throw new CellError('it is empty');
    return column.empty;
  }
  const isDash = text.length === 1 && withPlainDashes(text) === '-';
  const { holds, dashIsEmpty = holds === 'number' } = column.cell;
  if (isDash && dashIsEmpty && !column.required) return column.empty;
  if (type === 'date' && holds !== 'date') {
    refuse(text, 'is a date cell; format the column as text, and type the value again');
  }
  if (text.startsWith('#') && FORMULA_ERROR.test(text)) {
    throw new CellError('it holds a formula that failed or was never calculated');
  }
  return column.cell.read(text, context);
}

function readLine<Row>(
  line: SheetLine,
  header: Header<Row>,
  { context, findings }: Reading<Row>,
): FileRow<Row> | undefined {
  const shape = wrongShape(line, header);
  if (shape) return void findings.wrong(line, null, shape);
  const row: Partial<Record<keyof Row, unknown>> = {};
  let sound = true;
  for (const column of header.columns) {
    try {
      row[column.field] = readCell(line, column, context);
    } catch (error) {
      if (!(error instanceof CellError)) throw error;
      findings.wrong(line, column.header, error.message);
      sound = false;
    }
  }
  return sound ? { line: line.line, sheetRow: line.sheetRow, row: row as Row } : undefined;
}

function noteNumberedCodes<Row>(lines: SheetLine[], { columns }: Header<Row>, findings: Findings) {
  const code = columns.find(({ header }) => header === 'code');
  if (code && lines.some(({ types }) => types?.[code.index] === 'number')) {
    findings.notes.push('Some codes are number cells. Check that none has lost its leading zeros.');
  }
}

/** Joins the first batches, so that the header is in one. */
async function* withWholeHead({ batches }: Sheet): AsyncGenerator<SheetLine[]> {
  let head: SheetLine[] | undefined = [];
  for await (const batch of batches) {
    if (!head) yield batch;
    else if ((head = head.concat(batch)).length >= MAX_HEADER_LINE) {
      yield head;
      head = undefined;
    }
  }
  if (head) yield head;
}

/** The rows whose every cell is sound, in batches. The others go to the findings. */
export async function* readRows<Row>(
  sheet: Sheet,
  reading: Reading<Row>,
): AsyncGenerator<FileRow<Row>[]> {
  let found: Header<Row> | undefined;
  let total = 0;
  for await (const batch of withWholeHead(sheet)) {
    const header = (found ??= readHeader(batch, reading.columns, reading.findings));
    const { line: headerLine, cells: names } = header.line;
    // Files joined into one repeat the header.
    const isHeader = (cells: readonly string[]) => names.every((name, at) => name === cells[at]);
    const lines = batch.filter(
      ({ line, cells }) => line > headerLine && cells.some(isFilled) && !isHeader(cells),
    );
    total += lines.length;
    if (total > reading.maxRows) {
      throw refusal(`The file has more than ${reading.maxRows} rows. Split it into several.`);
    }
    noteNumberedCodes(lines, header, reading.findings);
    yield lines.map((line) => readLine(line, header, reading)).filter((row) => row !== undefined);
  }
  if (total === 0) reading.findings.notes.push('The file has a header but no rows.');
}
