// Each function takes all of an account's reports, and keeps to one person itself.
import type { Report, ReportItem, Result } from '../api/results';
import { groupBy } from '../group-by';
import { resultsOf } from './derive-report';
import { isSameUnit } from './unit';

type Measured = Pick<ReportItem, 'key' | 'analyteId'>;

/** What the results of one trend share. The lab's own key stands in for an unknown analyte. */
export const seriesOf = ({ analyteId, key }: Measured): string => analyteId ?? key;

const oldestFirst = (reports: readonly Report[], dependantId: string | null): Report[] =>
  reports
    .filter((report) => report.dependantId === dependantId)
    .sort((a, b) => Date.parse(a.takenAt) - Date.parse(b.takenAt));

/** In plain loops, since a screen that is opening runs it over a whole history. */
function resultsIn({ groups }: Report, series: string): Result[] {
  const found = [];
  for (const { results } of groups) {
    for (const result of results) if (seriesOf(result) === series) found.push(result);
  }
  return found;
}

/**
 * Finds the person's last result before `report` with the same analyte and unit. A veiled value
 * is never given. Nor is one of several that share an analyte in a report, as a culture's do.
 */
export function previousFinder(
  reports: readonly Report[],
  report: Report,
): (of: Measured & { unit: string }) => Result | null {
  const earlier = oldestFirst(reports, report.dependantId)
    .filter(({ takenAt }) => takenAt < report.takenAt)
    .reverse();
  const grouped = new Map<Report, Map<string, Result[]>>();
  function lookUp(each: Report, series: string): Result[] {
    if (!grouped.has(each)) grouped.set(each, groupBy(resultsOf(each), seriesOf));
    return grouped.get(each)?.get(series) ?? [];
  }
  return (measured) => {
    const series = seriesOf(measured);
    if (lookUp(report, series).length > 1) return null;
    for (const each of earlier) {
      const [only, another] = lookUp(each, series).filter(
        ({ sensitive, unit }) => !sensitive && isSameUnit(unit, measured.unit),
      );
      if (only) return another ? null : only;
    }
    return null;
  };
}

export interface Trend {
  /** The results in one unit, oldest first. Those with a `value` can be charted. */
  results: Result[];
  /** Units that are never plotted with these, with how many results each has. */
  otherUnits: { unit: string; unitEn: string | null; count: number }[];
  /** How many veiled results were left out. */
  veiled: number;
}

interface TrendChoice {
  dependantId: string | null;
  series: string;
  /** The latest result's by default. */
  unit?: string;
  withVeiled?: boolean;
}

export function trendOf(reports: readonly Report[], choice: TrendChoice): Trend {
  const all = oldestFirst(reports, choice.dependantId).flatMap((report) =>
    resultsIn(report, choice.series),
  );
  const shown = all.filter(({ sensitive }) => choice.withVeiled || !sensitive);
  const chosenUnit = choice.unit ?? shown.at(-1)?.unit ?? '';
  const trend: Trend = { results: [], otherUnits: [], veiled: all.length - shown.length };
  for (const result of shown) {
    const { unit, unitEn } = result;
    const other = trend.otherUnits.find((each) => isSameUnit(each.unit, unit));
    if (isSameUnit(unit, chosenUnit)) trend.results.push(result);
    else if (other) other.count += 1;
    else trend.otherUnits.push({ unit, unitEn, count: 1 });
  }
  return trend;
}

export interface LatestResult {
  result: Result;
  /** How many times the analyte was measured. */
  count: number;
}

/** Every analyte ever measured for the person, the most recently measured first. */
export function latestResults(
  reports: readonly Report[],
  dependantId: string | null,
): LatestResult[] {
  const newestFirst = oldestFirst(reports, dependantId).reverse().flatMap(resultsOf);
  return [...groupBy(newestFirst, seriesOf).values()].map((series) => ({
    result: series[0],
    count: series.length,
  }));
}
