import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { LineChart } from 'react-native-gifted-charts';
import { useColors } from '../../../ui/theme';
import type { ChartLayout } from './chart-layout';

const noLabel = (): null => null;

/**
 * The line alone. The library can label the time axis only under points, and it misplaces custom
 * markers once points have an `x`, so those are layers of their own in the same coordinates.
 */
export const ChartLine = memo(function ChartLine({
  layout,
  thin,
}: {
  layout: ChartLayout;
  thin: boolean;
}): ReactNode {
  const colors = useColors();
  const { width, plot, points } = layout;
  const height = plot.bottom - plot.top;
  const line = points.map(({ x, y }) => ({ x, value: plot.bottom - y, labelComponent: noLabel }));
  return (
    <View style={styles.layer}>
      <LineChart
        // The library mounts label views for each point of its first line, and none for the second.
        data={line.slice(0, 1)}
        data2={line}
        width={width}
        height={height}
        maxValue={height}
        xOffset={0}
        xScale={1}
        initialSpacing={0}
        // The library starts its plot one point above this.
        yAxisExtraHeight={plot.top + 1}
        yAxisLabelWidth={0}
        yAxisThickness={0}
        color2={thin ? colors.border : colors.text}
        thickness2={thin ? 1 : 2}
        interpolateMissingValues={false}
        animationDuration={0}
        hideAxesAndRules
        hideDataPoints
        disableScroll
      />
    </View>
  );
});

// The index keeps the library's own stacking inside this layer.
const styles = StyleSheet.create({
  layer: { ...StyleSheet.absoluteFill, overflow: 'hidden', zIndex: 0 },
});
