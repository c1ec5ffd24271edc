import type { Locale } from '@lab/core/api/fields';
import type { Observation } from '../results/observation';
import { marksOf } from './hl7/marks';
import type { Request } from './hl7/message';
import { loincOf } from './matching/find-analyte';
import type { Judged, Release } from './matching/judge-row';

const NO_REASON_GIVEN: Record<Locale, string> = {
  ru: 'Изменено лабораторией',
  en: 'Changed by the laboratory',
};

export const joinNotes = (notes: string[]): string =>
  notes
    .join('\n')
    .replace(/\n{3,}/g, '\n\n')
    .trim();

/** A report has no note on a whole test, so the first new value that may carries those. */
export const carrierOf = (request: Request, judged: Judged[]): Judged | undefined =>
  judged.find(
    (each) =>
      each.request === request &&
      each.takesNotes &&
      each.verdict === 'publish' &&
      each.statement.intent !== 'withdrawal',
  );

/** What `publish` takes. */
export function toObservations(releases: Release[], locale: Locale): Observation[] {
  const requests = [...new Set(releases.map(({ request }) => request))];
  const carriers = new Set(requests.map((request) => carrierOf(request, releases)));
  return releases.flatMap((release): Observation[] => {
    const { row, request, analyte, testId, statement, revises, takesNotes, replacement } = release;
    const [ofRow, ofTest] = [joinNotes(row.notes), takesNotes ? joinNotes(request.notes) : ''];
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
    const carriesNote = !value || carriers.has(release);
    const notes = new Set([takesNotes && request.parent.text, ofRow, carriesNote && ofTest]);
    const comment = [...notes].filter(Boolean).join('\n');
    const { unit, range } = row;
    const reading = { unit, range, marks: marksOf(row), method: row.method || null };
    const observation: Observation = value
      ? { ...subject, ...reading, state: 'final', value, comment }
      : { ...subject, state: 'not_performed', marks: [], comment };
    return replacement?.withdraw ? [withdrawn, observation] : [observation];
  });
}
