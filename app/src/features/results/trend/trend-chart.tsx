import type { Result } from '@lab/core/api/results';
import { isOutOfRange } from '@lab/core/rules/flag';
import { useMemo, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type GestureResponderEvent } from 'react-native';
import { useFormat } from '../../../i18n/use-format';
import { Column } from '../../../ui/layout';
import { Text, textScale } from '../../../ui/text';
import { makeStyles, space } from '../../../ui/theme';
import { useReadingText } from '../use-reading-text';
import { ChartGround } from './chart-ground';
import { hasOneRange, layOutChart, type Measured } from './chart-layout';
import { ChartLine } from './chart-line';
import { ChartMarkers } from './chart-markers';
import { useCardWidth } from './use-card-width';

/** The width that a full-size marker needs. */
const MARKER_ROOM = 10;

interface Props {
  /** Two or more, oldest first. */
  results: Measured[];
  timezone: string;
  picked: Result | undefined;
  onPick: (result: Result) => void;
}

function useSpokenSummary(results: Measured[], timezone: string): string {
  const { t } = useTranslation('results');
  const format = useFormat();
  const text = useReadingText();
  const [first, latest] = [results[0], results.at(-1)];
  if (!first || !latest) return '';
  return t('trend.summary', {
    name: format.name(latest),
    results: t('measured', { count: results.length }),
    from: format.day(first.takenAt, timezone, 'long'),
    to: format.day(latest.takenAt, timezone, 'long'),
    lowest: text.amount(results.reduce((a, b) => (b.value < a.value ? b : a))),
    highest: text.amount(results.reduce((a, b) => (b.value > a.value ? b : a))),
    latest: text.amount(latest),
    outOfRange: results.filter(isOutOfRange).length,
  });
}

export function TrendChart({ results, timezone, picked, onPick }: Props): ReactNode {
  const { t } = useTranslation('results');
  const styles = useStyles();
  const summary = useSpokenSummary(results, timezone);
  const scale = textScale();
  // Waiting to be measured would leave the first frame without its chart.
  const [width, setWidth] = useState(useCardWidth());
  const layout = useMemo(() => layOutChart(results, width, scale), [results, width, scale]);
  const touchStart = useRef({ pageX: 0, pageY: 0 });
  const isCrowded = results.length * MARKER_ROOM > width;
  const cursor = layout.points.find(({ result }) => result === picked);
  const notes = [
    !hasOneRange(results) && t('trend.rangeChanged'),
    results.some(({ comparator }) => comparator) && t('trend.hollow'),
    layout.logarithmic && t('trend.logarithmic'),
  ].filter(Boolean);

  function pickNearest({ nativeEvent: { locationX, locationY } }: GestureResponderEvent): void {
    // Height counts a little, to tell apart the results of one day.
    const distance = ({ x, y }: { x: number; y: number }): number =>
      Math.hypot(x - locationX, (y - locationY) / 10);
    const nearest = layout.points.reduce((a, b) => (distance(b) < distance(a) ? b : a));
    onPick(nearest.result);
  }

  function pickIfSideways(event: GestureResponderEvent): void {
    const { pageX, pageY } = event.nativeEvent;
    const start = touchStart.current;
    if (Math.abs(pageX - start.pageX) > Math.abs(pageY - start.pageY) + space.xs)
      pickNearest(event);
  }

  return (
    <Column gap="xs">
      <View
        accessible
        role="img"
        aria-label={summary}
        testID="trend-chart"
        style={[styles.frame, { height: layout.height }]}
        // A screen further back in a browser's stack has no width.
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}
        onStartShouldSetResponder={() => true}
        onResponderGrant={({ nativeEvent: { pageX, pageY } }) =>
          void (touchStart.current = { pageX, pageY })
        }
        onResponderMove={pickIfSideways}
        onResponderRelease={pickNearest}
      >
        <View aria-hidden style={styles.layers}>
          <ChartGround layout={layout} timezone={timezone} />
          {cursor && (
            <View
              style={[
                styles.cursor,
                {
                  left: cursor.x - 1,
                  top: layout.plot.top,
                  height: layout.plot.bottom - layout.plot.top,
                },
              ]}
            />
          )}
          <ChartLine layout={layout} thin={isCrowded} />
          <ChartMarkers layout={layout} small={isCrowded} />
        </View>
      </View>
      {notes.length > 0 && (
        <Text variant="label" color="muted">
          {notes.join(' ')}
        </Text>
      )}
    </Column>
  );
}

const useStyles = makeStyles((colors) => ({
  frame: { userSelect: 'none' },
  layers: { flex: 1, pointerEvents: 'none' },
  cursor: { position: 'absolute', width: 2, opacity: 0.5, backgroundColor: colors.accent },
}));
