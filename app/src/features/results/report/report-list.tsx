import type { Report } from '@lab/core/api/results';
import { previousFinder } from '@lab/core/rules/result-history';
import CircleX from 'lucide-react-native/icons/circle-x';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../../i18n/use-format';
import { Badge } from '../../../ui/badge';
import { CardSlice } from '../../../ui/card';
import { List } from '../../../ui/list';
import { SectionHeader } from '../../../ui/section-header';
import { Text } from '../../../ui/text';
import { space } from '../../../ui/theme';
import { DueDate } from '../due-date';
import { NamedRow } from '../named-row';
import { useMarkSeen } from '../use-new-reports';
import { useIsLifted } from '../veil';
import { VeilRow } from '../veil-row';
import { Corrections } from './corrections';
import { ReportDetails } from './report-details';
import { reportLines, type Entry } from './report-lines';
import { ResultRow } from './result-row';

interface Props {
  report: Report;
  /** All of the account's, for the previous values. */
  reports: Report[];
  header: ReactNode;
  onRefresh: () => Promise<unknown>;
}

export function ReportList({ report, reports, header, onRefresh }: Props): ReactNode {
  const { t } = useTranslation('results');
  const format = useFormat();
  const veil = `report ${report.orderId}` as const;
  const lifted = useIsLifted(veil);
  const lines = useMemo(() => reportLines(report.groups, lifted), [report, lifted]);
  const previousOf = useMemo(() => previousFinder(reports, report), [reports, report]);
  useMarkSeen(report);

  function rowOf(entry: Entry): ReactNode {
    switch (entry.kind) {
      case 'result':
        return (
          <ResultRow
            report={report}
            result={entry.result}
            previous={previousOf(entry.result)}
            testName={entry.test && format.name(entry.test)}
          />
        );
      case 'notPerformed':
        return (
          <View style={styles.row}>
            <NamedRow name={format.name(entry.item)}>
              <Badge tone="neutral" icon={CircleX} label={t('notPerformed')} />
            </NamedRow>
            {!!entry.item.reason && (
              <Text variant="label" color="muted">
                {t('report.reason', { reason: entry.item.reason })}
              </Text>
            )}
            <Corrections corrections={entry.item.corrections} timezone={report.timezone} />
          </View>
        );
      case 'awaited':
        return (
          <View style={styles.row}>
            <NamedRow name={format.name(entry.item)}>
              <DueDate date={entry.expectedOn} timezone={report.timezone} />
            </NamedRow>
          </View>
        );
      case 'veil':
        return (
          <View style={styles.row}>
            <VeilRow veil={veil} title={t('veil.name')} />
          </View>
        );
    }
  }

  return (
    <List
      data={lines}
      keyExtractor={({ key }) => key}
      getItemType={({ kind }) => kind}
      header={header}
      onRefresh={onRefresh}
      renderItem={({ item: line }) =>
        line.kind === 'heading' ? (
          <View style={styles.heading}>
            <SectionHeader
              small
              title={line.test ? format.name(line.test) : t('report.otherValues')}
            />
          </View>
        ) : (
          <View style={line.last && styles.cardEnd}>
            <CardSlice first={line.first} last={line.last}>
              {rowOf(line)}
            </CardSlice>
          </View>
        )
      }
      ListFooterComponent={<ReportDetails report={report} />}
    />
  );
}

const styles = StyleSheet.create({
  row: { gap: space.xs, paddingVertical: space.md },
  heading: { paddingBottom: space.sm },
  cardEnd: { paddingBottom: space.md },
});
