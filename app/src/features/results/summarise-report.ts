import type { NotPerformed, Report, ReportGroup, Result } from '@lab/core/api/results';
import { resultsOf } from '@lab/core/rules/derive-report';
import { isOutOfRange } from '@lab/core/rules/flag';

export interface Summary {
  results: Result[];
  /** The critical ones first. */
  outOfRange: Result[];
  notPerformed: NotPerformed[];
  awaitedTests: ReportGroup[];
  ready: number;
  total: number;
  hasCorrection: boolean;
}

export const isCritical = ({ marks }: Result): boolean => marks.includes('critical');

/** While veiled, all sensitive tests count as one item and give away nothing else. */
export function summariseReport(report: Report, veilLifted: boolean): Summary {
  const groups = report.groups.filter(({ sensitive }) => veilLifted || !sensitive);
  const veiled = report.groups.filter((group) => !groups.includes(group));
  const results = resultsOf({ groups });
  const notPerformed = groups.flatMap((group) => group.notPerformed);
  const settled = [...results, ...notPerformed];
  const veiledItems = Math.min(veiled.length, 1);
  return {
    results,
    outOfRange: results
      .filter(isOutOfRange)
      .sort((a, b) => Number(isCritical(b)) - Number(isCritical(a))),
    notPerformed,
    awaitedTests: groups.filter(({ awaited }) => awaited.length > 0),
    ready: settled.length + (veiled.some(({ awaited }) => awaited.length > 0) ? 0 : veiledItems),
    total: settled.length + groups.flatMap(({ awaited }) => awaited).length + veiledItems,
    hasCorrection: settled.some(({ corrections }) => corrections.length > 0),
  };
}
