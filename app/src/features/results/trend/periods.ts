import type { Result } from '@lab/core/api/results';

const YEAR_MS = 365.25 * 24 * 60 * 60 * 1000;
const LENGTHS = { year: YEAR_MS, twoYears: 2 * YEAR_MS, all: Infinity };

export type Period = keyof typeof LENGTHS;
export const PERIODS = Object.keys(LENGTHS) as Period[];

export const within = (period: Period, results: Result[], now: number): Result[] =>
  results.filter(({ takenAt }) => now - Date.parse(takenAt) <= LENGTHS[period]);
