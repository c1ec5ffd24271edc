import { text } from '@lab/core/api/fields';
import {
  MAX_REASON_LENGTH,
  MAX_TEXT_LENGTH,
  MAX_VALUE_LENGTH,
  type DraftEntry,
  type SheetRow,
} from '@lab/core/api/results-entry';
import { outcomeOf, rangeOf, rangeProblem } from '@lab/core/rules/draft-entry';
import { z } from 'zod';

/** All that can be said of a row besides a number. */
export const rowDetails = z
  .object({
    kind: z.enum(['number', 'text', 'notPerformed']),
    text: text(MAX_TEXT_LENGTH),
    notPerformed: text(MAX_REASON_LENGTH),
    rangeLow: text(MAX_VALUE_LENGTH),
    rangeHigh: text(MAX_VALUE_LENGTH),
    acceptCondition: z.string(),
    comment: text(MAX_TEXT_LENGTH),
  })
  .superRefine((details, context) => {
    const { kind } = details;
    const message =
      kind === 'number' ? rangeProblem(details) : !details[kind] && 'Fill in this field';
    if (message)
      context.addIssue({ code: 'custom', message, path: [kind === 'number' ? 'rangeLow' : kind] });
  });
type RowDetails = z.infer<typeof rowDetails>;

export function detailsOf(row: SheetRow, entry: DraftEntry | undefined): RowDetails {
  const outcome = outcomeOf(row, entry);
  const measured = outcome.kind === 'value' ? outcome : undefined;
  const range = rangeOf(row, entry);
  const isListed =
    range?.condition ?? (range?.low === row.range?.low && range?.high === row.range?.high);
  const own = isListed ? null : range;
  return {
    kind: outcome.kind === 'not_performed' ? 'notPerformed' : (measured?.value.kind ?? 'number'),
    text: measured?.value.kind === 'text' ? measured.value.text : '',
    notPerformed: (outcome.kind === 'not_performed' && outcome.reason) || '',
    rangeLow: entry?.rangeLow ?? own?.low ?? '',
    rangeHigh: entry?.rangeHigh ?? own?.high ?? '',
    acceptCondition: range?.condition ?? '',
    comment: entry?.comment ?? measured?.comment ?? '',
  };
}

/** Only what the operator changed, since a field left out keeps what is published. */
export function amendments(before: RowDetails, after: RowDetails): Partial<DraftEntry> {
  const differs = (field: keyof RowDetails): boolean => before[field] !== after[field];
  const { kind, rangeLow, rangeHigh, acceptCondition, comment } = after;
  return {
    ...((differs('kind') || (kind !== 'number' && differs(kind))) && {
      value: undefined,
      unit: undefined,
      confirmed: undefined,
      textValue: kind === 'text' ? after.text : undefined,
      notPerformed: kind === 'notPerformed' ? after.notPerformed : undefined,
    }),
    ...(kind === 'number' &&
      (differs('rangeLow') || differs('rangeHigh') || differs('acceptCondition')) && {
        rangeLow,
        rangeHigh,
        acceptCondition,
      }),
    ...(differs('comment') && { comment }),
  };
}
