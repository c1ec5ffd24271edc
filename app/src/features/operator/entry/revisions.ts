import { reason } from '@lab/core/api/results-entry';
import { revisionOf, REVISIONS, type Change, type Revision } from '@lab/core/rules/draft-entry';
import { z } from 'zod';

/** Kept apart, since the patient reads one and the other may name somebody else. */
export type Reasons = Record<Revision, string>;
export const NO_REASONS: Reasons = { correction: '', withdrawal: '' };

/** Why published values change. */
export interface Explanation {
  /** The answer for all the replaced values, or `mixed`. */
  answer: string;
  /** Where it is `mixed`, one for each change. */
  answers: string[];
  reasons: Reasons;
}

/** No answer is preselected: a wrong one would leave another patient's value in view. */
export const unanswered = (changes: Change[], reasons: Reasons): Explanation => ({
  answer: '',
  answers: changes.map(() => ''),
  reasons,
});

/** One for each change. A new value has none, nor has one that is still to be answered for. */
export const revisionsIn = (
  changes: Change[],
  { answer, answers }: Explanation,
): (Revision | undefined)[] =>
  changes.map((change, place) => {
    const known = revisionOf(change);
    const given = answer === 'mixed' ? answers[place] : answer;
    return REVISIONS.find((each) => each === (known === 'either' ? given : known));
  });

export const explaining = (changes: Change[]): z.ZodType<Explanation, Explanation> =>
  z.custom<Explanation>().superRefine((explanation, context) => {
    const revisions = revisionsIn(changes, explanation);
    for (const [place, { row }] of changes.entries()) {
      if (!row.current || revisions[place]) continue;
      const path = explanation.answer === 'mixed' ? ['answers', place] : ['answer'];
      context.addIssue({ code: 'custom', message: 'Choose an answer', path });
    }
    for (const revision of REVISIONS.filter((each) => revisions.includes(each))) {
      const message = reason.safeParse(explanation.reasons[revision]).error?.issues[0]?.message;
      if (message) context.addIssue({ code: 'custom', message, path: ['reasons', revision] });
    }
  });
