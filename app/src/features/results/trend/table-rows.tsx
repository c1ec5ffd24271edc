import type { Result } from '@lab/core/api/results';
import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../../i18n/use-format';
import { Text } from '../../../ui/text';
import { size, space } from '../../../ui/theme';
import { Touchable } from '../../../ui/touchable';
import { ResultBadges } from '../result-value';
import { useReadingText } from '../use-reading-text';
import { FLAG_PERCENT, type FlagPlace } from './flag-place';

export function TableHead({ unit, flags }: { unit: string; flags: FlagPlace }): ReactNode {
  const { t } = useTranslation('results');
  return (
    <View style={[styles.cells, styles.head]}>
      <Text variant="label" color="muted" style={styles.date}>
        {t('trend.columns.date')}
      </Text>
      <Text variant="label" color="muted" align="right">
        {unit || t('trend.columns.value')}
      </Text>
      {flags === 'beside' && (
        <Text variant="label" color="muted" style={styles.beside}>
          {t('trend.columns.flag')}
        </Text>
      )}
    </View>
  );
}

interface Props {
  result: Result;
  timezone: string;
  /** Where another sample was taken within a day. */
  withTime: boolean;
  withRange: boolean;
  flags: FlagPlace;
}

export const TableRow = memo(function TableRow({
  result,
  timezone,
  withTime,
  withRange,
  flags,
}: Props): ReactNode {
  const { t } = useTranslation('results');
  const format = useFormat();
  const text = useReadingText();
  const { takenAt, range, corrections } = result;
  const remarks = [
    withTime && format.time(takenAt, timezone),
    withRange && text.range(range),
    corrections.length > 0 && t('hasCorrection'),
  ].filter(Boolean);
  return (
    <Touchable
      style={styles.row}
      accessibilityHint={t('trend.opensReport')}
      onPress={() => router.push(`/report/${result.orderId}`)}
    >
      <View style={styles.cells}>
        <Text variant="secondary" style={styles.date}>
          {format.day(takenAt, timezone, 'numeric')}
        </Text>
        <Text strong align="right">
          {text.value(result)}
        </Text>
        {flags !== 'none' && (
          <View style={styles[flags]}>
            <ResultBadges result={result} />
          </View>
        )}
      </View>
      {remarks.length > 0 && (
        <Text variant="label" color="muted">
          {remarks.join(' · ')}
        </Text>
      )}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: { minHeight: size.touch, justifyContent: 'center', paddingVertical: space.sm },
  head: { paddingVertical: space.sm },
  cells: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
  date: { flexGrow: 1 },
  beneath: { width: '100%', flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
  beside: { minWidth: `${FLAG_PERCENT}%`, maxWidth: '100%', gap: space.xs, paddingLeft: '3%' },
});
