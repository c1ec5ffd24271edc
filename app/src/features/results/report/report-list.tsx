import type { Report } from '@lab/core/api/results';
import { previousFinder } from '@lab/core/rules/result-history';
import CircleX from 'lucide-react-native/icons/circle-x';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../../i18n/use-format';
import { Badge } from '../../../ui/badge';
import { CardSlice } from '../../../ui/card';
import { SectionHeader } from '../../../ui/section-header';
import { Text } from '../../../ui/text';
import { space } from '../../../ui/theme';
import { DueDate } from '../due-date';
import { GrowingRows } from '../growing-rows';
import { NamedRow } from '../named-row';
import { useIsLifted } from '../veil';
import { VeilRow } from '../veil-row';
import { Corrections } from './corrections';
import { ReportDetails } from './report-details';
import { reportLines, type Entry, type Line } from './report-lines';
import { ResultRow } from './result-row';

const HEIGHTS = { bars: 128, withRangeBar: 112, result: 90, other: 40 };

function leastHeightOf(line: Line): number {
  if (line.kind !== 'result') return HEIGHTS.other;
  return line.result.value !== null && line.result.range ? HEIGHTS.withRangeBar : HEIGHTS.result;
}

interface Props {
  report: Report;
  /** All of the account's, for the previous values. */
  reports: Report[];
}

export function ReportList({ report, reports }: Props): ReactNode {
  const { t } = useTranslation('results');
  const format = useFormat();
  const veil = `report ${report.orderId}` as const;
  const lifted = useIsLifted(veil);
  const lines = useMemo(() => reportLines(report.groups, lifted), [report, lifted]);
  const previousOf = useMemo(() => previousFinder(reports, report), [reports, report]);

  function rowOf(entry: Entry): ReactNode {
    switch (entry.kind) {
      case 'result':
        return (
          <ResultRow
            report={report}
            result={entry.result}
            previousOf={previousOf}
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
    <GrowingRows
      items={lines}
      keyOf={({ key }) => key}
      leastHeightOf={leastHeightOf}
      heightTaken={HEIGHTS.bars}
      rowOf={(line) =>
        line.kind === 'heading' ? (
          <View style={styles.heading}>
            <SectionHeader
              small
              title={line.test ? format.name(line.test) : t('report.otherValues')}
            />
          </View>
        ) : (
          <>
            <CardSlice first={line.first} last={line.last}>
              {rowOf(line)}
            </CardSlice>
            {line.last && line !== lines.at(-1) && <View style={styles.cardEnd} />}
          </>
        )
      }
      footer={<ReportDetails report={report} />}
    />
  );
}

const styles = StyleSheet.create({
  row: { gap: space.xs, paddingVertical: space.md },
  heading: { paddingBottom: space.sm },
  cardEnd: { height: space.md },
});
