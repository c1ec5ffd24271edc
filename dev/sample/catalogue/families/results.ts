import type { Template } from './build-family';

export const result = {
  notDetected: {
    expected: ['не обнаружено', 'not detected'],
    answers: ['не обнаружено', 'обнаружено'],
  },
  negative: {
    expected: ['отрицательно', 'negative'],
    answers: ['отрицательно', 'сомнительно', 'положительно'],
  },
  /** For answers of which neither is the healthy one, such as antibodies left by a vaccine. */
  eitherWay: { answers: ['отрицательно', 'сомнительно', 'положительно'] },
  freeText: {},
} as const satisfies Record<string, Template['result']>;
