import type { Report, Result } from '@lab/core/api/results';
import { DAY_MS } from '@lab/core/rules/durations';
import type { Trend } from '@lab/core/rules/result-history';
import Info from 'lucide-react-native/icons/info';
import Ruler from 'lucide-react-native/icons/ruler';
import { useCallback, useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormat } from '../../../i18n/use-format';
import { CardSlice, RowsCard } from '../../../ui/card';
import { IconButton } from '../../../ui/icon-button';
import { List } from '../../../ui/list';
import { ListRow } from '../../../ui/list-row';
import { Screen } from '../../../ui/screen';
import { Segmented } from '../../../ui/segmented';
import { Sheet } from '../../../ui/sheet';
import { space } from '../../../ui/theme';
import { givenName } from '../../people/given-name';
import { useReadingText } from '../use-reading-text';
import { AnalyteExplanation, useExplanation } from './analyte-explanation';
import { hasOneRange } from './chart-layout';
import { PERIODS, within, type Period } from './periods';
import { TrendCard } from './trend-card';
import { TableHead, TableRow } from './trend-table';

type TableLine = Result | 'head';

const areClose = (a: Result, b: TableLine | undefined): boolean =>
  typeof b === 'object' && Math.abs(Date.parse(a.takenAt) - Date.parse(b.takenAt)) < DAY_MS;

interface Props {
  trend: Trend;
  latest: { result: Result; report: Report };
  reports: Report[];
  header: ReactNode;
  onUnit: (unit: string) => void;
  onRefresh: () => Promise<unknown>;
}

export function TrendView({ trend, latest, reports, header, onUnit, onRefresh }: Props): ReactNode {
  const { t } = useTranslation('results');
  const format = useFormat();
  const text = useReadingText();
  const topics = useExplanation(latest.result.analyteId, latest.report);
  const [explaining, setExplaining] = useState(false);
  const [period, setPeriod] = useState<Period>('all');
  const [now] = useState(Date.now);
  const results = useMemo(() => within(period, trend.results, now), [period, trend, now]);
  const lines = useMemo(
    (): TableLine[] => (results.length > 0 ? ['head', ...[...results].reverse()] : []),
    [results],
  );
  const timezoneOf = useCallback(
    ({ orderId }: Result) =>
      (reports.find((report) => report.orderId === orderId) ?? latest.report).timezone,
    [reports, latest.report],
  );
  const withRange = !hasOneRange(results);
  const withFlags = results.some(({ flag, marks }) => flag !== 'none' || marks.length > 0);
  const name = format.name(latest.result);

  return (
    <Screen
      title={name}
      subtitle={t('trend.subtitle', { name: givenName(latest.report.patient.name) })}
      back="/results"
      action={
        topics.length > 0 && (
          <IconButton icon={Info} label={t('trend.about')} onPress={() => setExplaining(true)} />
        )
      }
      scroll={false}
    >
      <List
        data={lines}
        keyExtractor={(line) => (line === 'head' ? line : line.id)}
        getItemType={(line) => typeof line}
        onRefresh={onRefresh}
        header={
          <>
            {header}
            <Segmented
              label={t('trend.periods.label')}
              options={PERIODS.map((value) => ({ value, label: t(`trend.periods.${value}`) }))}
              value={period}
              onChange={setPeriod}
            />
            <TrendCard results={results} timezoneOf={timezoneOf} />
            {trend.otherUnits.length > 0 && (
              <RowsCard>
                {trend.otherUnits.map((other) => (
                  <ListRow
                    key={other.unit}
                    icon={Ruler}
                    title={`${t('measured', { count: other.count })} · ${text.unit(other) || t('trend.noUnit')}`}
                    subtitle={t('trend.otherUnit')}
                    onPress={() => onUnit(other.unit)}
                  />
                ))}
              </RowsCard>
            )}
          </>
        }
        renderItem={({ item: line, index }) => (
          <CardSlice first={index === 0} last={index === lines.length - 1}>
            {line === 'head' ? (
              <TableHead unit={text.unit(latest.result)} withFlags={withFlags} />
            ) : (
              <TableRow
                result={line}
                timezone={timezoneOf(line)}
                withTime={areClose(line, lines[index - 1]) || areClose(line, lines[index + 1])}
                withRange={withRange}
                withFlags={withFlags}
              />
            )}
          </CardSlice>
        )}
        ListFooterComponent={<AnalyteExplanation topics={topics} />}
        ListFooterComponentStyle={styles.footer}
      />
      {explaining && (
        <Sheet title={name} onClose={() => setExplaining(false)}>
          <AnalyteExplanation topics={topics} />
        </Sheet>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ footer: { paddingTop: space.md } });
