interface ValueAxis {
  /** A value's height, from 0 at the bottom of the plot to 1 at its top. */
  share: (value: number) => number;
  ticks: number[];
  logarithmic: boolean;
}

/** On an even scale, a value this many times the usual one would flatten all the others. */
const OUTLIER = 15;
const MARGIN = 0.1;
const TICKS = 6;

const tidy = (value: number): number => Number(value.toPrecision(12));

function multiples(step: number, min: number, max: number): number[] {
  const first = Math.ceil(min / step);
  const length = Math.floor(max / step) - first + 1;
  return Array.from({ length }, (_, index) => tidy((first + index) * step));
}

/** The ends of an axis that holds `numbers`. It passes zero only if one of them does. */
function extent(numbers: number[]): [number, number] {
  const [min, max] = [Math.min(...numbers), Math.max(...numbers)];
  const margin = (max - min || Math.abs(max) || 1) * MARGIN;
  return [min < 0 ? min - margin : Math.max(0, min - margin), max + margin];
}

function evenAxis(numbers: number[]): ValueAxis {
  const [min, max] = extent(numbers);
  const rough = (max - min) / TICKS;
  const power = 10 ** Math.floor(Math.log10(rough));
  const step = power * ([1, 2, 5].find((each) => each * power >= rough) ?? 10);
  return {
    share: (value) => (value - min) / (max - min),
    ticks: multiples(step, min, max),
    logarithmic: false,
  };
}

/** Even below `smallest`, so that a zero or a negative value still has a place. */
function logarithmicAxis(numbers: number[], smallest: number): ValueAxis {
  const squeeze = (value: number): number => Math.asinh(value / smallest);
  const [min, max] = extent(numbers.map(squeeze));
  const share = (value: number): number => (squeeze(value) - min) / (max - min);
  const [from, to] = [Math.log10(smallest), Math.log10(Math.max(...numbers.map(Math.abs))) + 1];
  const powers = multiples(Math.ceil((to - from) / TICKS), from, to).map((power) =>
    tidy(10 ** power),
  );
  const ticks = [0, ...powers, ...powers.map((power) => -power)];
  return {
    share,
    ticks: ticks.filter((tick) => share(tick) >= 0 && share(tick) <= 1),
    logarithmic: true,
  };
}

/** Holds the ends of the ranges too, so that a small change within one looks small. */
export function valueAxis(values: number[], bounds: number[]): ValueAxis {
  const sizes = values
    .map(Math.abs)
    .filter(Boolean)
    .sort((a, b) => a - b);
  const usual = sizes[Math.floor((sizes.length - 1) / 2)] ?? 0;
  const numbers = [...values, ...bounds];
  return sizes.length > 2 && Math.max(...sizes) >= usual * OUTLIER
    ? logarithmicAxis(numbers, Math.min(...sizes))
    : evenAxis(numbers);
}
