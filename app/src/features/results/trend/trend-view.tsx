import type { Report, Result } from '@lab/core/api/results';
import type { Trend } from '@lab/core/rules/result-history';
import Info from 'lucide-react-native/icons/info';
import Ruler from 'lucide-react-native/icons/ruler';
import { useCallback, useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../i18n/use-format';
import { RowsCard } from '../../../ui/card';
import { IconButton } from '../../../ui/icon-button';
import { ListRow } from '../../../ui/list-row';
import { Screen } from '../../../ui/screen';
import { Segmented } from '../../../ui/segmented';
import { Sheet } from '../../../ui/sheet';
import { givenName } from '../../people/given-name';
import { useReadingText } from '../use-reading-text';
import { AnalyteExplanation, useExplanation } from './analyte-explanation';
import { PERIODS, within, type Period } from './periods';
import { TrendCard } from './trend-card';
import { TrendTable } from './trend-table';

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
  const timezoneOf = useCallback(
    ({ orderId }: Result) =>
      (reports.find((report) => report.orderId === orderId) ?? latest.report).timezone,
    [reports, latest.report],
  );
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
      onRefresh={onRefresh}
    >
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
      <TrendTable results={results} timezoneOf={timezoneOf} topics={topics} />
      {explaining && (
        <Sheet title={name} onClose={() => setExplaining(false)}>
          <AnalyteExplanation topics={topics} />
        </Sheet>
      )}
    </Screen>
  );
}
