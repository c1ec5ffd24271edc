import type { CatalogueAnalyte } from '@lab/core/api/catalogue';
import { preparedQuery } from '../../infra/database';

const analytesQuery = (rest: string) =>
  preparedQuery<CatalogueAnalyte>(
    `select id, code, name, name_en, unit, unit_en, expected_text, expected_text_en, coalesce((
       select json_agg(json_build_object(
         'sex', sex, 'ageMinYears', age_min_years, 'ageMaxYears', age_max_years,
         'low', low, 'high', high, 'lowDisplay', low::text, 'highDisplay', high::text,
         'condition', condition, 'conditionEn', condition_en,
         'deviationCauses', deviation_causes, 'deviationCausesEn', deviation_causes_en
       ) order by sex, age_min_years, condition nulls first)
       from reference_ranges where analyte_id = analytes.id
     ), '[]') as ranges
     from analytes ${rest}`,
  );

/** Those of retired tests too: old results still show their ranges and causes. */
export const readAllAnalytes = analytesQuery('order by id');

export const readAnalytesOfTest = analytesQuery(
  'join test_analytes on analyte_id = id where test_id = :testId order by position',
);
