import type { SampleAnalyte } from '../sample-test';

export const answeredAs = {
  notDetected: {
    expected: ['не обнаружено', 'not detected'],
    answers: ['не обнаружено', 'обнаружено'],
  },
  screening: {
    expected: ['не обнаружено', 'not detected'],
    answers: ['не обнаружено', 'требует подтверждения', 'обнаружено'],
  },
  dipstick: {
    expected: ['не обнаружено', 'not detected'],
    answers: ['не обнаружено', 'следы', '1+', '2+', '3+'],
  },
  negative: {
    expected: ['отрицательно', 'negative'],
    answers: ['отрицательно', 'сомнительно', 'положительно'],
  },
} as const satisfies Record<string, Pick<SampleAnalyte, 'expected' | 'answers'>>;
