import type { Report, Result } from '@lab/core/api/results';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../../i18n/use-format';
import { Text } from '../../../ui/text';
import { space } from '../../../ui/theme';
import { Touchable } from '../../../ui/touchable';
import { Note } from '../note';
import { RangeBar } from '../range-bar';
import { ResultValue } from '../result-value';
import { openTrend } from '../trend/open-trend';
import { useReadingText } from '../use-reading-text';
import { Corrections } from './corrections';

/** An earlier answer that is longer is left to the trend's table. */
const MAX_PREVIOUS_LENGTH = 45;

interface Props {
  report: Report;
  result: Result;
  previousOf: (result: Result) => Result | null;
  /** Where neither a heading nor the analyte's own name tells it. */
  testName: string | null;
}

export const ResultRow = memo(function ResultRow({
  report,
  result,
  previousOf,
  testName,
}: Props): ReactNode {
  const { t } = useTranslation('results');
  const format = useFormat();
  const text = useReadingText();
  const { comment, corrections } = result;
  const previous = previousOf(result);
  return (
    <Touchable
      style={styles.row}
      accessibilityHint={t('report.opensTrend')}
      onPress={() => openTrend(report, result)}
    >
      {!!testName && (
        <Text variant="label" color="muted">
          {testName}
        </Text>
      )}
      <Text>{format.name(result)}</Text>
      <ResultValue result={result} />
      <RangeBar result={result} />
      <View style={styles.context}>
        <Text variant="label" color="muted">
          {text.reference(result)}
        </Text>
        {previous && previous.display.length <= MAX_PREVIOUS_LENGTH && (
          <Text variant="label" color="muted">
            {t('report.previous', {
              value: text.value(previous),
              date: format.day(previous.takenAt, report.timezone, 'monthYear'),
            })}
          </Text>
        )}
      </View>
      {(!!comment || corrections.length > 0) && (
        <View style={styles.notes}>
          {!!comment && (
            <Note icon={MessageSquareText} color="text">
              {t('report.comment', { comment })}
            </Note>
          )}
          <Corrections corrections={corrections} current={result} timezone={report.timezone} />
        </View>
      )}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: { paddingVertical: space.md },
  context: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.md,
  },
  notes: { gap: space.xs, paddingTop: space.xs },
});
