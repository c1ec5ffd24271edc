import { DAYS_A_YEAR } from '@lab/core/rules/durations';
import type { Band } from '@lab/core/rules/range-choice';
import type { TFunction } from 'i18next';

export const ADULT_AGE = 18;
/** Labs write "no upper age" as 99, 120 or more. */
const NO_UPPER_AGE = 99;

type Translate = TFunction<'catalogue'>;

/** An age as it follows "from" or "up to", in the unit that suits it. */
function exactAge(t: Translate, years: number): string {
  if (Math.abs(years - Math.round(years)) < 0.005 && years > 0.5) {
    return t('band.years', { count: Math.round(years) });
  }
  const months = years * 12;
  const isWholeMonths = months > 0.5 && Math.abs(months - Math.round(months)) < 0.07;
  return isWholeMonths || years > 1
    ? t('band.months', { count: Math.round(months) })
    : t('band.days', { count: Math.round(years * DAYS_A_YEAR) });
}

function ages(t: Translate, { ageMinYears: from, ageMaxYears: to }: Band): string {
  if (to >= NO_UPPER_AGE) {
    return from > 0 ? t('band.from', { age: exactAge(t, from) }) : t('band.anyAge');
  }
  if (Number.isInteger(from) && Number.isInteger(to) && to > 0) {
    return t('band.span', { ages: from === to ? to : `${from}–${to}`, count: to });
  }
  // A whole upper age lasts until the next birthday.
  const end = exactAge(t, Number.isInteger(to) ? to + 1 : to);
  return from > 0 ? t('band.between', { from: exactAge(t, from), end }) : t('band.under', { end });
}

export function ageGroup({ ageMinYears, ageMaxYears }: Band): 'children' | 'adults' | 'all' {
  if (ageMinYears >= ADULT_AGE) return 'adults';
  return ageMaxYears <= ADULT_AGE ? 'children' : 'all';
}

/** Such as "Women, 18–45 years". */
export const bandLabel = (t: Translate, band: Band): string =>
  `${t(`band.${ageGroup(band)}.${band.sex}`)}, ${ages(t, band)}`;
