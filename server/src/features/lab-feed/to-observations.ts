import type { Locale } from '@lab/core/api/fields';
import type { Replacement } from '@lab/core/api/lab-feed';
import type { Observation } from '../results/observation';
import { marksOf } from './hl7/marks';
import type { Release } from './matching/judge-row';
import { loincOf } from './matching/match-catalogue';

const NO_REASON_GIVEN: Record<Locale, string> = {
  ru: 'Изменено лабораторией',
  en: 'Changed by the laboratory',
};

const joined = (notes: string[]): string =>
  notes
    .join('\n')
    .replace(/\n{3,}/g, '\n\n')
    .trim();

/** What `publish` takes. A report has no note on a whole test, so its first value carries those. */
export function toObservations(
  releases: Release[],
  locale: Locale,
  replacement?: Replacement,
): Observation[] {
  const shown = releases.filter(({ statement }) => statement.intent !== 'withdrawal');
  return releases.flatMap((release): Observation[] => {
    const { row, request, analyte, testId, statement, revises } = release;
    const [ofRow, ofTest] = [joined(row.notes), joined(request.notes)];
    const reason = replacement?.reason ?? (ofRow || ofTest || NO_REASON_GIVEN[locale]);
    const subject = {
      key: statement.key,
      testId,
      analyteId: analyte?.id,
      name: row.name || row.code,
      loinc: loincOf(row),
      reason: revises ? reason : null,
    };
    const withdrawn = { ...subject, state: 'withdrawn' } as const;
    if (statement.intent === 'withdrawal') return [withdrawn];

    const value = statement.intent === 'not_performed' ? null : row.value;
    const carriesNote = !value || release === shown.find((each) => each.request === request);
    const notes = new Set([request.parent.text, ofRow, carriesNote ? ofTest : '']);
    const comment = [...notes].filter(Boolean).join('\n');
    const { unit, range } = row;
    const reading = { unit, range, marks: marksOf(row), method: row.method || null };
    const observation: Observation = value
      ? { ...subject, ...reading, state: 'final', value, comment }
      : { ...subject, state: 'not_performed', marks: [], comment };
    return replacement?.withdraw ? [withdrawn, observation] : [observation];
  });
}
