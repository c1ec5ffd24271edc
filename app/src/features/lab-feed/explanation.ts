import { reason } from '@lab/core/api/results-entry';
import { z } from 'zod';

/** Why published values change. */
export const explained = z.object({ kind: z.string().min(1, 'Choose an answer'), reason });
export type Explanation = z.infer<typeof explained>;

/** Neither kind is preselected: a wrong one would leave another patient's value in view. */
export const NO_EXPLANATION: Explanation = { kind: '', reason: '' };
