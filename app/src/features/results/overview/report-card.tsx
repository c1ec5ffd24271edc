import type { Report } from '@lab/core/api/results';
import { shownFlag } from '@lab/core/rules/flag';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleX from 'lucide-react-native/icons/circle-x';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Pencil from 'lucide-react-native/icons/pencil';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../i18n/use-format';
import { Badge } from '../../../ui/badge';
import { Card, Divider } from '../../../ui/card';
import { Icon } from '../../../ui/icon';
import { Column, Row } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { Touchable } from '../../../ui/touchable';
import { DueDate } from '../due-date';
import { NamedRow } from '../named-row';
import { Note } from '../note';
import { OutOfRangeBadge } from '../out-of-range-badge';
import { ProgressBar } from '../progress-bar';
import { ResultBadges } from '../result-value';
import { summariseReport, type Summary } from '../summarise-report';
import { useReadingText } from '../use-reading-text';
import { useIsLifted } from '../veil';
import { VeilRow } from '../veil-row';

const ROWS_OF_A_KIND = 3;

function Highlights({ report, summary }: { report: Report; summary: Summary }): ReactNode {
  const { t } = useTranslation('results');
  const format = useFormat();
  const text = useReadingText();
  const { results, outOfRange, notPerformed, awaitedTests } = summary;
  const few = <Item,>(items: Item[]): Item[] => items.slice(0, ROWS_OF_A_KIND);
  const shown = few(
    results.length > ROWS_OF_A_KIND && outOfRange.length > 0 ? outOfRange : results,
  );
  const more =
    results.length -
    shown.length +
    notPerformed.slice(ROWS_OF_A_KIND).length +
    awaitedTests.slice(ROWS_OF_A_KIND).flatMap(({ awaited }) => awaited).length;
  // Rows are keyed by place, so that the list can reuse them for another report.
  return (
    <>
      {shown.map((result, place) => (
        <NamedRow key={place} small name={format.name(result)}>
          {shownFlag(result) === 'none' && (
            <Text variant="secondary" strong numberOfLines={2}>
              {text.amount(result)}
            </Text>
          )}
          <ResultBadges result={result} />
        </NamedRow>
      ))}
      {few(notPerformed).map((item, place) => (
        <NamedRow key={place} small name={format.name(item)}>
          <Note icon={CircleX}>{t('notPerformed')}</Note>
        </NamedRow>
      ))}
      {few(awaitedTests).map(({ name, nameEn, expectedOn }, place) => (
        <NamedRow key={place} small name={format.pick(name, nameEn) ?? ''}>
          <DueDate date={expectedOn} timezone={report.timezone} />
        </NamedRow>
      ))}
      {(more > 0 || summary.hasCorrection || !!report.withdrawnAt) && (
        <Row wrap justify="space-between">
          {more > 0 && (
            <Text variant="secondary" color="muted">
              {t('more', { count: more })}
            </Text>
          )}
          {summary.hasCorrection && (
            <Note icon={Pencil} color="notice">
              {t('hasCorrection')}
            </Note>
          )}
          {!!report.withdrawnAt && (
            <Note icon={Undo2} color="notice">
              {t('report.withdrawn.short')}
            </Note>
          )}
        </Row>
      )}
    </>
  );
}

export const ReportCard = memo(function ReportCard({ report }: { report: Report }): ReactNode {
  const { t } = useTranslation('results');
  const format = useFormat();
  const veil = `report ${report.orderId}` as const;
  const lifted = useIsLifted(veil);
  const summary = summariseReport(report, lifted);
  const { ready, total } = summary;
  const { isPartial } = report;
  const isAllVeiled =
    !lifted && report.sensitive && report.groups.every(({ sensitive }) => sensitive);
  return (
    <Card gap="md">
      <Touchable onPress={() => router.navigate(`/report/${report.orderId}`)}>
        <Column gap="md">
          <Column gap={report.isNew ? 'xs' : undefined}>
            <Row>
              <Row grow wrap gap="xs" justify="space-between">
                <Text strong>{format.day(report.takenAt, report.timezone)}</Text>
                {isPartial ? (
                  <Badge
                    icon={Hourglass}
                    label={
                      ready > 0 && ready < total ? t('ready', { ready, total }) : t('inProgress')
                    }
                  />
                ) : isAllVeiled ? (
                  <Badge tone="neutral" icon={EyeOff} label={t('veil.hidden')} />
                ) : (
                  <OutOfRangeBadge count={summary.outOfRange.length} />
                )}
              </Row>
              <Icon icon={ChevronRight} size={18} />
            </Row>
            <Row wrap>
              <Text variant="secondary" color="muted">
                {t('number', { number: report.orderNumber })}
              </Text>
              {report.isNew && <Badge tone="solid" label={t('new')} />}
            </Row>
          </Column>
          {ready < total ? <ProgressBar ready={ready} total={total} /> : <Divider />}
          {isPartial && <OutOfRangeBadge count={summary.outOfRange.length} />}
          <Highlights report={report} summary={summary} />
        </Column>
      </Touchable>
      {report.sensitive && <VeilRow veil={veil} title={t('veil.name')} />}
    </Card>
  );
});
