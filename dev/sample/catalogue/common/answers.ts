import type { SampleAnalyte } from '../sample-test';

export const answeredAs = {
  notDetected: {
    expected: ['не обнаружено', 'not detected'],
    answers: [
      ['не обнаружено', 'not detected'],
      ['обнаружено', 'detected'],
    ],
  },
  screening: {
    expected: ['не обнаружено', 'not detected'],
    answers: [
      ['не обнаружено', 'not detected'],
      ['требует подтверждения', 'needs confirmation'],
      ['обнаружено', 'detected'],
    ],
  },
  dipstick: {
    expected: ['не обнаружено', 'not detected'],
    answers: [
      ['не обнаружено', 'not detected'],
      ['следы', 'trace'],
      ['1+', '1+'],
      ['2+', '2+'],
      ['3+', '3+'],
    ],
  },
  negative: {
    expected: ['отрицательно', 'negative'],
    answers: [
      ['отрицательно', 'negative'],
      ['сомнительно', 'equivocal'],
      ['положительно', 'positive'],
    ],
  },
} as const satisfies Record<string, Pick<SampleAnalyte, 'expected' | 'answers'>>;
