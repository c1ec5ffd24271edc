import { ExplainedError } from '../../infra/explained-error';

export interface Place {
  line: number;
  /** Falls behind `line` after a cell with line breaks, which a spreadsheet shows as one row. */
  sheetRow?: number;
}

/** What an import has to say about a file. */
export interface Findings {
  notes: string[];
  wrong(place: Place, column: string | null, cause: string): void;
  stopIfWrong(): void;
}

const MAX_LISTED = 100_000;

export const counted = (number: number, noun: string): string =>
  `${number} ${noun}${number === 1 ? '' : 's'}`;

export const describePlace = ({ line, sheetRow = line }: Place): string =>
  sheetRow === line ? `line ${line}` : `line ${line} (row ${sheetRow} in a spreadsheet)`;

export const refusal = (...lines: string[]): ExplainedError =>
  new ExplainedError([...lines, 'Nothing was changed.'].join('\n'));

export function createFindings(): Findings {
  const notes: string[] = [];
  const listed: { line: number; text: string }[] = [];
  let total = 0;
  return {
    notes,
    wrong(place, column, cause) {
      if (++total > MAX_LISTED) return;
      const where = describePlace(place) + (column ? `, column ${column}` : '');
      listed.push({ line: place.line, text: `${where}: ${cause}` });
    },
    stopIfWrong() {
      if (total === 0) return;
      const errors = listed.sort((a, b) => a.line - b.line).map(({ text }) => text);
      const shown = total > MAX_LISTED ? `; the first ${MAX_LISTED} are listed` : '';
      throw refusal(
        ...notes,
        errors.join('\n'),
        `The file has ${counted(total, 'error')}${shown}.`,
      );
    },
  };
}
