import type { Range } from '@lab/core/api/results';
import { dateIn } from '@lab/core/rules/calendar';
import type { ReportSource } from '@lab/core/rules/derive-report';
import { chooseRange, subjectOn, type Band, type RangeChoice } from '@lab/core/rules/range-choice';
import { preparedQuery, type Database } from '../../infra/database';
import type { KnownAnswers } from './answer-in-english';

interface AnalyteRow extends KnownAnswers {
  id: string;
  code: string;
  name: string;
  nameEn: string | null;
  unit: string;
  unitEn: string | null;
  unitAliases: string[];
  ucum: string | null;
  loinc: string | null;
  bands: (Band & Omit<Range, 'text'>)[];
}

export type PatientAnalyte = AnalyteRow & { ranges: RangeChoice<Range> };

// A band with no bounds holds only the causes of deviation. Bands far from the patient's age are
// left out for speed alone: `chooseRange` decides among the rest.
const findAnalytes = preparedQuery<{ analytes: AnalyteRow[] }>(
  `select coalesce(json_agg(analyte), '[]') as analytes from (
     select id::text, code, name, name_en as "nameEn", unit, unit_en as "unitEn",
       unit_aliases as "unitAliases", ucum, loinc, expected_text as "expectedText",
       expected_text_en as "expectedTextEn", answers, answers_en as "answersEn",
       (select coalesce(json_agg(band), '[]') from (
          select sex, age_min_years as "ageMinYears", age_max_years as "ageMaxYears",
            low::text, high::text, condition, condition_en as "conditionEn"
          from reference_ranges
          where analyte_id = analytes.id and num_nonnulls(low, high) > 0
            and :age between age_min_years - 2 and age_max_years + 2) band) as bands
     from analytes where id = any (:ids::bigint[])) analyte`,
);

function toRange({ low, high, condition, conditionEn }: Omit<Range, 'text'>): Range {
  return { low, high, text: null, condition, conditionEn };
}

/**
 * Analytes with the ranges for an order's patient on the day of the sample. They are not cached:
 * a range that an import has just replaced must judge nobody.
 */
export async function readAnalytes(
  db: Database,
  ids: readonly (string | null)[],
  { patient, timezone, takenAt }: ReportSource['heading'],
): Promise<Map<string | null, PatientAnalyte>> {
  const subject = subjectOn(patient, dateIn(timezone, takenAt));
  const [found] = await findAnalytes(db, { ids, age: subject.wholeYears });
  return new Map(
    found?.analytes.map((analyte) => {
      const { applied, conditional } = chooseRange(analyte.bands, subject);
      const ranges = {
        applied: applied && toRange(applied),
        conditional: conditional.map(toRange),
      };
      return [analyte.id, { ...analyte, ranges }];
    }),
  );
}
