import { reason } from '@lab/core/api/results-entry';
import { REVISIONS, type Revision } from '@lab/core/rules/draft-entry';
import { z } from 'zod';

/** A value about to be published, at the desk or from the inbox. */
export interface Revised {
  name: string;
  /** What the patient sees in its place. */
  published: string;
  /** What it does to that. With `either` the operator is asked, and with null it needs no reason. */
  revision: Revision | 'either' | null;
}

/** Kept apart, since the patient reads one and the other may name somebody else. */
export type Reasons = Record<Revision, string>;
export const NO_REASONS: Reasons = { correction: '', withdrawal: '' };

/** Why published values change. */
export interface Explanation {
  /** The answer for all the replaced values, or `mixed`. */
  answer: string;
  /** Where it is `mixed`, one for each value. */
  answers: string[];
  reasons: Reasons;
}

/** No answer is preselected: a wrong one would leave another patient's value in view. */
export const unanswered = (revised: Revised[], reasons: Reasons): Explanation => ({
  answer: '',
  answers: revised.map(() => ''),
  reasons,
});

/** One for each value. A new one has none, nor has one that is still to be answered for. */
export const revisionsIn = (
  revised: Revised[],
  { answer, answers }: Explanation,
): (Revision | undefined)[] =>
  revised.map(({ revision: known }, place) => {
    const given = answer === 'mixed' ? answers[place] : answer;
    return REVISIONS.find((each) => each === (known === 'either' ? given : known));
  });

export const explaining = (revised: Revised[]): z.ZodType<Explanation, Explanation> =>
  z.custom<Explanation>().superRefine((explanation, context) => {
    const revisions = revisionsIn(revised, explanation);
    for (const [place, { revision }] of revised.entries()) {
      if (!revision || revisions[place]) continue;
      const path = explanation.answer === 'mixed' ? ['answers', place] : ['answer'];
      context.addIssue({ code: 'custom', message: 'Choose an answer', path });
    }
    for (const revision of REVISIONS.filter((each) => revisions.includes(each))) {
      const message = reason.safeParse(explanation.reasons[revision]).error?.issues[0]?.message;
      if (message) context.addIssue({ code: 'custom', message, path: ['reasons', revision] });
    }
  });
