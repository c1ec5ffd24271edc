import { DAY_MS } from '@lab/core/rules/durations';

export interface TimeTicks {
  unit: 'hour' | 'day' | 'month' | 'year';
  times: number[];
}

const MONTH_STEPS = [1, 2, 3, 6, 12, 24, 60, 120];

function monthOf(time: number): number {
  const date = new Date(time);
  return date.getUTCFullYear() * 12 + date.getUTCMonth();
}

/** Midday, which is the first of the month in every time zone of the network. */
const startOf = (month: number): number => Date.UTC(Math.floor(month / 12), month % 12, 1, 12);

/** At most `room` round months or years; over a shorter time, the samples' own `times`. */
export function timeTicks(times: number[], room: number): TimeTicks {
  const [first, last] = [Math.min(...times), Math.max(...times)];
  const months = Array.from(
    { length: monthOf(last) - monthOf(first) + 1 },
    (_, index) => monthOf(first) + index,
  ).filter((month) => startOf(month) >= first && startOf(month) <= last);
  if (months.length < 3) return { unit: last - first < 2 * DAY_MS ? 'hour' : 'day', times };

  const every = (step: number): number[] => months.filter((month) => month % step === 0);
  const step = MONTH_STEPS.find((each) => every(each).length <= room) ?? Math.max(...MONTH_STEPS);
  return { unit: step < 12 ? 'month' : 'year', times: every(step).map(startOf) };
}
