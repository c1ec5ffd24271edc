import type { Report, Result } from '@lab/core/api/results';
import { seriesOf } from '@lab/core/rules/result-history';
import { router } from 'expo-router';
import { liftVeil, type Veil } from '../veil';

export const trendVeil = (dependantId: string | null, series: string): Veil =>
  `trend ${dependantId} ${series}`;

/** The order in the address tells whose trend it is, and in which unit. */
export function openTrend({ orderId, dependantId }: Report, result: Result): void {
  const analyte = seriesOf(result);
  // A sensitive result can be tapped only once it is uncovered.
  if (result.sensitive) liftVeil(trendVeil(dependantId, analyte));
  router.push({ pathname: '/trend/[analyte]', params: { analyte, order: orderId } });
}
