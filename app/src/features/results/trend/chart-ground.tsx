import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { G, Path, Rect, Text } from 'react-native-svg';
import { useFormat } from '../../../i18n/use-format';
import { fonts, typography, useColors } from '../../../ui/theme';
import type { ChartLayout } from './chart-layout';

const TICK = 5;

const across = (left: number, right: number, y: number): string => `M${left} ${y}H${right}`;

/** What lies under the line: the range band, the grid and both axes. */
export const ChartGround = memo(function ChartGround({
  layout,
  timezone,
}: {
  layout: ChartLayout;
  timezone: string;
}): ReactNode {
  const colors = useColors();
  const format = useFormat();
  const { width, height, textScale, glyph, plot, bands, valueTicks, timeTicks, timeUnit } = layout;
  const grid = valueTicks.map(({ y }) => across(plot.left, plot.right, y));
  const bandEdges = bands.flatMap(({ left, right, top, bottom, range }) => [
    range.high === null ? '' : across(left, right, top),
    range.low === null ? '' : across(left, right, bottom),
  ]);
  const timeAxis = [
    across(plot.left, plot.right, plot.bottom),
    ...timeTicks.map(({ x }) => `M${x} ${plot.bottom}v${TICK}`),
  ];

  function timeLabel(time: number): string[] {
    const at = new Date(time);
    const year = format.day(at, timezone, 'numeric').slice(-4);
    if (timeUnit === 'year') return [year];
    if (timeUnit === 'month') return [format.day(at, timezone, 'month'), year];
    return [
      format.day(at, timezone, 'short'),
      timeUnit === 'day' ? year : format.time(at, timezone),
    ];
  }

  return (
    <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
      {bands.map(({ left, right, top, bottom }, index) => (
        <Rect
          key={index}
          testID="range-band"
          x={left}
          y={top}
          width={right - left}
          height={bottom - top}
          fill={colors.normalTint}
        />
      ))}
      <Path d={grid.join('')} stroke={colors.hairline} />
      {bandEdges.length > 0 && <Path d={bandEdges.join('')} stroke={colors.rangeBand} />}
      <Path d={timeAxis.join('')} stroke={colors.border} />
      <G
        fontFamily={fonts.regular}
        fontSize={typography.label.fontSize * textScale}
        fill={colors.muted}
      >
        {valueTicks.map(({ y, digits, isBound }) => (
          <Text
            key={y}
            x={plot.left - TICK}
            y={y + 4 * textScale}
            textAnchor="end"
            {...(isBound && { fontFamily: fonts.strong, fill: colors.normal })}
          >
            {format.decimal(digits)}
          </Text>
        ))}
        {timeTicks.flatMap(({ x, time }) => {
          const lines = timeLabel(time);
          const half = (Math.max(...lines.map((line) => line.length)) * glyph.width) / 2;
          return lines.map((line, row) => (
            <Text
              key={`${x} ${row}`}
              x={Math.min(x, width - half)}
              y={plot.bottom + TICK + (row + 1) * (glyph.height + 2)}
              textAnchor="middle"
            >
              {line}
            </Text>
          ));
        })}
      </G>
    </Svg>
  );
});
