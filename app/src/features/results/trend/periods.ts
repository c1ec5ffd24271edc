import type { Result } from '@lab/core/api/results';
import { DAY_MS, DAYS_A_YEAR } from '@lab/core/rules/durations';

const YEAR_MS = DAYS_A_YEAR * DAY_MS;
const LENGTHS = { year: YEAR_MS, twoYears: 2 * YEAR_MS, all: Infinity };

export type Period = keyof typeof LENGTHS;
export const PERIODS = Object.keys(LENGTHS) as Period[];

export const within = (period: Period, results: Result[], now: number): Result[] =>
  results.filter(({ takenAt }) => now - Date.parse(takenAt) <= LENGTHS[period]);
