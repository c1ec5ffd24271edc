import { groupBy } from '@lab/core/group-by';
import { isInverted } from '@lab/core/rules/flag';
import { bandsTie } from '@lab/core/rules/range-choice';
import type { Database } from '../../../infra/database';
import { codeOf } from '../cells/codes';
import { bound, years } from '../cells/numbers';
import { sex, text, textOrDash } from '../cells/texts';
import { optional, required, restating, type RowOf } from '../columns';
import { describePlace, type Findings } from '../findings';
import type { FileRow } from '../read-rows';
import type { Importing, Kind } from './kind';
import { countOutcomes, distinctRows, merge, type Merged } from './merge';

const columns = {
  analyteId: required('analyte', codeOf('analytes')),
  sex: required('sex', sex),
  ageMinYears: required('age_min_years', years),
  ageMaxYears: required('age_max_years', years),
  low: optional('low', bound),
  high: optional('high', bound),
  condition: optional('condition', textOrDash),
  conditionEn: restating('condition', optional('condition_en', text)),
  deviationCauses: optional('deviation_causes', text),
  deviationCausesEn: optional('deviation_causes_en', text),
};
type Band = RowOf<typeof columns>;

const stored = (db: Database): Promise<Band[]> =>
  db('referenceRanges')
    .join('analytes', 'analytes.id', 'analyteId')
    .select<Band[]>(Object.keys(columns))
    .orderBy(['analytes.code', 'sex', 'ageMinYears', 'ageMaxYears', 'condition']);

const peopleOf = (band: Band): string =>
  `sex ${band.sex}, ages ${Number(band.ageMinYears)}-${Number(band.ageMaxYears)}`;

/** By its condition or, in a file without that column, by its bounds. */
const isSameBand = (
  old: Band,
  { condition, low = old.low, high = old.high }: Partial<Band>,
): boolean =>
  condition === undefined ? low === old.low && high === old.high : condition === old.condition;

/** Pairs one analyte's bands with the stored ones for the same people, where that is no guess. */
function mergeBands(importing: Importing<Band>, given: FileRow<Band>[], storedBands: Band[]) {
  const left = new Set(storedBands);
  const take = (band: Band, choose: (theirs: Band[]) => Band | undefined) => {
    const old = choose([...left].filter((each) => peopleOf(each) === peopleOf(band)));
    if (old) left.delete(old);
    return old;
  };
  const exact = given.map(({ row }) =>
    take(row, (theirs) => theirs.find((old) => isSameBand(old, row))),
  );
  const bands = given.map(({ row, ...place }, index) => {
    const before = exact[index] ?? take(row, ([only, other]) => (other ? undefined : only));
    const { conditionEn } =
      [before, ...storedBands].find((old) => old?.condition === row.condition) ?? {};
    const twinned = { ...(conditionEn && { conditionEn }), ...row };
    return merge(importing, { ...place, row: twinned }, before);
  });
  return { bands, left: [...left] };
}

const withNumericAges = ({ row }: FileRow<Band>) => ({
  ...row,
  ageMinYears: Number(row.ageMinYears),
  ageMaxYears: Number(row.ageMaxYears),
});

function checkBands(bands: Merged<Band>[], findings: Findings): void {
  for (const given of bands) {
    const band = withNumericAges(given);
    const { low, high, ageMinYears: from, ageMaxYears: to } = band;
    if (isInverted(band)) {
      findings.wrong(given, 'low', `low ${low} is above high ${high}`);
    }
    // A whole upper age covers that whole year.
    if (Number.isInteger(to) ? from >= to + 1 : from > to) {
      findings.wrong(given, 'age_min_years', `${from} is above age_max_years ${to}`);
    }
    const first = bands.find((other) => bandsTie(band, withNumericAges(other))) ?? given;
    if (first !== given) {
      const both = `both are for sex ${band.sex} from age ${from}, and no condition tells them apart`;
      findings.wrong(
        given,
        'age_min_years',
        `this range ties with the one on ${describePlace(first)}: ${both}`,
      );
    }
  }
}

export const ranges: Kind<Band> = {
  columns,
  stored,
  async plan(importing) {
    const { trx, context, findings } = importing;
    const describe = (band: Band) =>
      `the range of "${columns.analyteId.cell.write(band.analyteId, context)}" for ${peopleOf(band)}` +
      (band.condition ? ` (${band.condition})` : '');
    const given = groupBy(
      await distinctRows(importing, JSON.stringify),
      ({ row }) => row.analyteId,
    );
    const before = groupBy(await stored(trx), ({ analyteId }) => analyteId);
    const analytes = [...given].map(([id, rows]) =>
      mergeBands(importing, rows, before.get(id) ?? []),
    );
    for (const { bands } of analytes) checkBands(bands, findings);
    const bands = analytes.flatMap((analyte) => analyte.bands);
    return {
      ...countOutcomes(bands),
      removals: analytes
        .flatMap(({ left }) => left)
        .map((band) => `${describe(band)}: low ${band.low ?? 'none'}, high ${band.high ?? 'none'}`),
      async save() {
        await trx('referenceRanges')
          .whereRaw('analyte_id = any(?)', [[...given.keys()]])
          .delete();
        await trx.batchInsert(
          'referenceRanges',
          bands.map(({ row }) => row),
        );
      },
    };
  },
};
