import { resultsOf } from '@lab/core/rules/derive-report';
import { seriesOf, trendOf } from '@lab/core/rules/result-history';
import { router, useLocalSearchParams } from 'expo-router';
import ChartLineIcon from 'lucide-react-native/icons/chart-line';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../ui/card';
import { EmptyState } from '../../../ui/empty-state';
import { OfflineBanner } from '../../../ui/offline-banner';
import { QueryState } from '../../../ui/query-state';
import { Screen } from '../../../ui/screen';
import { useChosenPerson } from '../../people/use-people';
import { useRecords } from '../../records/use-records';
import { reportsOf } from '../reports-of';
import { useIsLifted } from '../veil';
import { VeilRow } from '../veil-row';
import { trendVeil } from './open-trend';
import { TrendView } from './trend-view';

export function TrendScreen(): ReactNode {
  const { analyte: series, order } = useLocalSearchParams<{ analyte: string; order?: string }>();
  const { t } = useTranslation('results');
  const records = useRecords();
  const reports = reportsOf(records.data);
  const chosen = useChosenPerson('results');
  const origin = reports.find(({ orderId }) => orderId === order);
  const { dependantId } = origin ?? chosen;
  const veil = trendVeil(dependantId, series);
  const withVeiled = useIsLifted(veil);
  const [pickedUnit, setPickedUnit] = useState<string>();
  const unit =
    pickedUnit ?? (origin && resultsOf(origin).find((result) => seriesOf(result) === series)?.unit);

  const trend = useMemo(() => {
    const choice = { dependantId, series, withVeiled };
    const inUnit = trendOf(reports, { ...choice, unit });
    return inUnit.results.length > 0 ? inUnit : trendOf(reports, choice);
  }, [reports, dependantId, series, unit, withVeiled]);

  const result = trend.results.at(-1);
  const report = reports.find(({ orderId }) => orderId === result?.orderId);
  const hasVeil = trend.veiled > 0 || trend.results.some(({ sensitive }) => sensitive);
  const header = (
    <>
      <OfflineBanner query={records} />
      {hasVeil && (
        <Card>
          <VeilRow veil={veil} title={t('veil.several')} />
        </Card>
      )}
    </>
  );

  if (result && report) {
    return (
      <TrendView
        trend={trend}
        latest={{ result, report }}
        reports={reports}
        header={header}
        onUnit={setPickedUnit}
        onRefresh={records.refetch}
      />
    );
  }
  return (
    <Screen title={t('trend.title')} back="/results">
      {header}
      <QueryState query={records}>
        {() =>
          !hasVeil && (
            <EmptyState
              icon={ChartLineIcon}
              title={t('trend.none')}
              action={{ label: t('allResults'), onPress: () => router.dismissTo('/results') }}
            />
          )
        }
      </QueryState>
    </Screen>
  );
}
