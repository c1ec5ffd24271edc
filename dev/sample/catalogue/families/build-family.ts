import type { SampleAnalyte, SampleTest, Text } from '../sample-test';
import { readTable, type Row } from './read-table';

/** A test whose texts name cells of a row: `{name}`, or `{Name}` to begin with a capital. */
export interface Template extends Omit<SampleTest, 'code' | 'analytes'> {
  result: Pick<SampleAnalyte, 'unit' | 'expected' | 'answers' | 'ranges'>;
  causes: Text;
}

interface Family {
  /** Codes follow the order of the rows, so a new row goes last. */
  firstCode: number;
  /** The columns `synonyms` and `roubles` add to or replace what the template says. */
  table: string;
  /** Called for each word in the row's `offers` cell, or once if it has none. */
  template: (offer: string, row: Row) => Template;
}

export function buildFamily({ firstCode, table, template }: Family): SampleTest[] {
  return readTable(table)
    .flatMap((row) => (row.offers?.[0] ?? '').split(' ').map((offer) => ({ row, offer })))
    .map(({ row, offer }, index) => buildTest(`${firstCode + index}`, template(offer, row), row));
}

export function pick<T>(options: Record<string, T>, key = ''): T {
  const option = options[key];
  if (option === undefined) {
    throw new Error(`"${key}" is not one of: ${Object.keys(options).join(', ')}`);
  }
  return option;
}

function buildTest(code: string, { result, causes, ...test }: Template, row: Row): SampleTest {
  const name = fill(test.name, row);
  const synonyms = (row.synonyms ?? []).flatMap((list) => list.split(', '));
  return {
    ...test,
    code,
    name,
    synonyms: [...new Set([...synonyms, ...(test.synonyms ?? [])])],
    description: fill(test.description, row),
    indications: fill(test.indications, row),
    interpretation: fill(test.interpretation, row),
    roubles: row.roubles ? Number(row.roubles[0]) : test.roubles,
    analytes: [{ code, name, ...result, deviationCauses: fill(causes, row) }],
  };
}

function fill(text: Text, row: Row): Text {
  const inLanguage = (language: 0 | 1) =>
    text[language].replace(/\{(\w+)\}/g, (_, column: string) => {
      const cell = pick(row, column.toLowerCase())[language];
      return /^[A-Z]/.test(column) ? cell.charAt(0).toUpperCase() + cell.slice(1) : cell;
    });
  return [inLanguage(0), inLanguage(1)];
}
