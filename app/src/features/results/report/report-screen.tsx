import { router, useLocalSearchParams } from 'expo-router';
import FileQuestionMark from 'lucide-react-native/icons/file-question-mark';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useFormat } from '../../../i18n/use-format';
import { useOnline } from '../../../infra/connection';
import { Badge } from '../../../ui/badge';
import { EmptyState, ErrorState } from '../../../ui/empty-state';
import { OfflineBanner } from '../../../ui/offline-banner';
import { Screen } from '../../../ui/screen';
import { SkeletonCards } from '../../../ui/skeleton';
import { useColors } from '../../../ui/theme';
import { useRoom } from '../../../ui/use-room';
import { givenName } from '../../people/given-name';
import { useRecords } from '../../records/use-records';
import { OutOfRangeBadge } from '../out-of-range-badge';
import { summariseReport } from '../summarise-report';
import { reportsOf } from '../reports-of';
import { useIsLifted } from '../veil';
import { MarkSeen } from './mark-seen';
import { ReportActions } from './report-actions';
import { ReportList } from './report-list';
import { ReportNotices } from './report-notices';

function NoReport({ hasOrder }: { hasOrder: boolean }): ReactNode {
  const { t } = useTranslation('results');
  const reason = hasOrder ? 'notYet' : 'notFound';
  return (
    <EmptyState
      icon={hasOrder ? Hourglass : FileQuestionMark}
      title={t(`report.${reason}.title`)}
      message={t(`report.${reason}.message`)}
      action={{ label: t('allResults'), onPress: () => router.dismissTo('/results') }}
    />
  );
}

export function ReportScreen(): ReactNode {
  const { id, from } = useLocalSearchParams<{ id: string; from?: 'push' }>();
  const { t } = useTranslation('results');
  const format = useFormat();
  const { tight } = useRoom();
  const { muted } = useColors();
  const online = useOnline();
  const records = useRecords();
  const reports = reportsOf(records.data);
  const lifted = useIsLifted(`report ${id}`);
  const report = reports.find(({ orderId }) => orderId === id);

  // Only an answer given since the screen opened proves a copy current, or a report missing.
  const [openedAt] = useState(Date.now);
  const isCurrent = records.dataUpdatedAt >= openedAt;
  const isChecking = !isCurrent && records.errorUpdatedAt < openedAt;
  const isKnownStale = from === 'push' && isChecking && online;

  if (!report || isKnownStale) {
    return (
      <Screen title={t('title')} back="/results">
        {isChecking ? (
          <SkeletonCards cards={4} />
        ) : isCurrent ? (
          <NoReport hasOrder={!!records.data?.some(({ order }) => order.id === id)} />
        ) : (
          <ErrorState error={records.error} onRetry={records.refetch} />
        )}
      </Screen>
    );
  }

  const summary = summariseReport(report, lifted);
  const outOfRange = <OutOfRangeBadge count={summary.outOfRange.length} />;
  return (
    <Screen
      title={t('report.title', { date: format.day(report.takenAt, report.timezone) })}
      subtitle={`${givenName(report.patient.name)} · ${t('number', { number: report.orderNumber })}`}
      back="/results"
      alignStart
      action={
        isChecking && online ? (
          tight ? (
            <ActivityIndicator aria-label={t('report.checking')} color={muted} />
          ) : (
            <Badge tone="neutral" label={t('report.checking')} />
          )
        ) : (
          !tight && outOfRange
        )
      }
      onRefresh={records.refetch}
      footer={report.version > 0 && <ReportActions report={report} />}
    >
      <MarkSeen report={report} />
      {tight && outOfRange}
      <OfflineBanner query={records} />
      <ReportNotices report={report} summary={summary} />
      <ReportList report={report} reports={reports} />
    </Screen>
  );
}
