import type { Report } from '@lab/core/api/results';
import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import FileChartColumn from 'lucide-react-native/icons/file-chart-column';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RowsCard } from '../../../ui/card';
import { EmptyState } from '../../../ui/empty-state';
import { List } from '../../../ui/list';
import { ListRow } from '../../../ui/list-row';
import { OfflineBanner } from '../../../ui/offline-banner';
import { QueryState } from '../../../ui/query-state';
import { Screen } from '../../../ui/screen';
import { Segmented } from '../../../ui/segmented';
import { givenName } from '../../people/given-name';
import { PersonChips } from '../../people/person-chips';
import { choosePerson, useChosenPerson, usePeople } from '../../people/use-people';
import { useRecords } from '../../records/use-records';
import { reportsOf } from '../reports-of';
import { AnalyteList } from './analyte-list';
import { ReportCard } from './report-card';

const VIEWS = ['reports', 'analytes'] as const;

/** The tab's badge counts the whole family, so the way to the others' news is shown. */
function OthersNews({ reports }: { reports: Report[] }): ReactNode {
  const { t } = useTranslation('results');
  const chosen = useChosenPerson('results');
  const others = usePeople('results').filter(
    ({ dependantId }) =>
      dependantId !== chosen.dependantId &&
      reports.some((report) => report.isNew && report.dependantId === dependantId),
  );
  if (others.length === 0) return null;
  return (
    <RowsCard>
      {others.map(({ dependantId, name }) => (
        <ListRow
          key={dependantId ?? 'holder'}
          icon={Bell}
          title={t('newFor', { name: givenName(name) })}
          onPress={() => choosePerson(dependantId)}
        />
      ))}
    </RowsCard>
  );
}

export function ResultsScreen(): ReactNode {
  const { t } = useTranslation('results');
  const records = useRecords();
  const everyones = reportsOf(records.data);
  const { dependantId } = useChosenPerson('results');
  const reports = useMemo(
    () => everyones.filter((report) => report.dependantId === dependantId),
    [everyones, dependantId],
  );
  const [view, setView] = useState<(typeof VIEWS)[number]>('reports');
  const header = (
    <>
      <OfflineBanner query={records} />
      <OthersNews reports={everyones} />
      {reports.length > 0 && (
        <Segmented
          label={t('views.label')}
          options={VIEWS.map((value) => ({ value, label: t(`views.${value}`) }))}
          value={view}
          onChange={setView}
        />
      )}
    </>
  );
  const empty = (
    <EmptyState
      icon={FileChartColumn}
      title={t('empty.title')}
      message={t('empty.message')}
      action={{ label: t('empty.action'), onPress: () => router.navigate('/catalogue') }}
    />
  );
  return (
    <Screen title={t('title')} scroll={false} pinned={<PersonChips purpose="results" />}>
      <QueryState query={records}>
        {() =>
          view === 'analytes' && reports.length > 0 ? (
            <AnalyteList
              key={dependantId}
              reports={reports}
              dependantId={dependantId}
              header={header}
              onRefresh={records.refetch}
            />
          ) : (
            <List
              key={dependantId}
              spaced
              data={reports}
              keyExtractor={({ orderId }) => orderId}
              renderItem={({ item }) => <ReportCard report={item} />}
              header={header}
              ListEmptyComponent={empty}
              onRefresh={records.refetch}
            />
          )
        }
      </QueryState>
    </Screen>
  );
}
