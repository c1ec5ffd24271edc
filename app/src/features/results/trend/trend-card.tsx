import type { Result } from '@lab/core/api/results';
import ChartLineIcon from 'lucide-react-native/icons/chart-line';
import { memo, useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../i18n/use-format';
import { Banner } from '../../../ui/banner';
import { Card } from '../../../ui/card';
import { Column, Row } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { RangeBar } from '../range-bar';
import { ResultValue } from '../result-value';
import { useReadingText } from '../use-reading-text';
import { isMeasured } from './chart-layout';
import { TrendChart } from './trend-chart';

interface Props {
  /** In one unit, oldest first. */
  results: Result[];
  timezoneOf: (result: Result) => string;
}

/** The chart, under the latest result or the one that was touched. */
export const TrendCard = memo(function TrendCard({ results, timezoneOf }: Props): ReactNode {
  const { t } = useTranslation('results');
  const format = useFormat();
  const text = useReadingText();
  const [touched, setTouched] = useState<Result>();
  const measured = useMemo(() => results.filter(isMeasured), [results]);
  const picked = results.find(({ id }) => id === touched?.id);
  const latest = results.at(-1);
  if (!latest)
    return <Banner tone="neutral" icon={ChartLineIcon} message={t('trend.noneInPeriod')} />;

  const shown = picked ?? latest;
  const hasOnlyAnswers = results.length > 1 && measured.length === 0;
  return (
    <Card>
      <Column gap="xs">
        <Row wrap gap="xs" justify="space-between">
          <Text variant="label" color="muted">
            {format.day(shown.takenAt, timezoneOf(shown), 'long')}
          </Text>
          <Text variant="label" color="muted">
            {text.reference(shown)}
          </Text>
        </Row>
        <ResultValue result={shown} />
      </Column>
      {measured.length > 1 ? (
        <TrendChart
          results={measured}
          timezone={timezoneOf(latest)}
          picked={picked}
          onPick={setTouched}
        />
      ) : (
        <>
          <RangeBar result={shown} />
          <Banner
            tone="neutral"
            icon={ChartLineIcon}
            message={t(hasOnlyAnswers ? 'trend.notNumbers' : 'trend.tooFew')}
          />
        </>
      )}
    </Card>
  );
});
