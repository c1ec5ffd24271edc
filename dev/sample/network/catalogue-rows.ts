import type { SampleAnalyte, SampleRange, SampleTest } from '../catalogue/sample-test';
import { bothLanguages, joined, type Row } from './row';

export const testRows = (tests: SampleTest[]): Row[] =>
  tests.map((test) => ({
    code: test.code,
    ...bothLanguages('name', test.name),
    ...bothLanguages('category', test.category),
    ...bothLanguages('description', test.description),
    ...bothLanguages('indications', test.indications),
    ...bothLanguages('preparation', joined(test.preparation, '\n')),
    ...bothLanguages('interpretation', test.interpretation),
    ...bothLanguages('specimen', test.specimen),
    synonyms: test.synonyms?.join('|'),
    turnaround_days: test.turnaroundDays,
    popularity: test.popularity,
    sensitive: test.sensitive ? 'yes' : 'no',
  }));

export const analyteRows = (tests: SampleTest[]): Row[] =>
  tests.flatMap((test) =>
    test.analytes.map((analyte) => ({
      test: test.code,
      code: analyte.code,
      ...bothLanguages('name', analyte.name),
      ...bothLanguages('unit', analyte.unit),
      ...bothLanguages('expected_text', analyte.expected),
      ...bothLanguages('answers', joined(analyte.answers ?? [], '|')),
      unit_aliases: analyte.unitAliases?.join('|'),
      loinc: analyte.loinc,
      ucum: analyte.ucum,
    })),
  );

/** A band with no bounds judges nobody, and carries the causes of an analyte that has no range. */
const bandsOf = ({ ranges, deviationCauses }: SampleAnalyte): readonly SampleRange[] =>
  ranges?.length ? ranges : deviationCauses ? [{ sex: 'any', ages: [0, 120] }] : [];

export const rangeRows = (tests: SampleTest[]): Row[] =>
  [...new Set(tests.flatMap(({ analytes }) => analytes))].flatMap((analyte) =>
    bandsOf(analyte).map(({ sex, ages, low, high, condition }) => ({
      analyte: analyte.code,
      sex,
      age_min_years: ages[0],
      age_max_years: ages[1],
      low,
      high,
      ...bothLanguages('condition', condition),
      ...bothLanguages('deviation_causes', analyte.deviationCauses),
    })),
  );
