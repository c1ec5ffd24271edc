import { answeredAs } from '../common/answers';
import type { Template } from './build-family';

export const result = {
  ...answeredAs,
  /** For answers of which neither is the healthy one, such as antibodies left by a vaccine. */
  eitherWay: { answers: answeredAs.negative.answers },
  freeText: {},
} as const satisfies Record<string, Template['result']>;
