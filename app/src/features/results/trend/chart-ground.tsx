import { Fragment, memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { G, Line, Rect, Text } from 'react-native-svg';
import { useFormat } from '../../../i18n/use-format';
import { fonts, typography, useColors } from '../../../ui/theme';
import { GLYPH, type ChartLayout } from './chart-layout';

const TICK = 5;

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
  const { width, height, plot, bands, valueTicks, timeTicks, timeUnit } = layout;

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
      {valueTicks.map(({ y }) => (
        <Line key={y} x1={plot.left} x2={plot.right} y1={y} y2={y} stroke={colors.hairline} />
      ))}
      <G stroke={colors.rangeBand}>
        {bands.map(({ left, right, top, bottom, range }, index) => (
          <Fragment key={index}>
            {range.high !== null && <Line x1={left} x2={right} y1={top} y2={top} />}
            {range.low !== null && <Line x1={left} x2={right} y1={bottom} y2={bottom} />}
          </Fragment>
        ))}
      </G>
      <G stroke={colors.border}>
        <Line x1={plot.left} x2={plot.right} y1={plot.bottom} y2={plot.bottom} />
        {timeTicks.map(({ x }) => (
          <Line key={x} x1={x} x2={x} y1={plot.bottom} y2={plot.bottom + TICK} />
        ))}
      </G>
      <G fontFamily={fonts.regular} fontSize={typography.label.fontSize} fill={colors.muted}>
        {valueTicks.map(({ y, digits, isBound }) => (
          <Text
            key={y}
            x={plot.left - TICK}
            y={y + 4}
            textAnchor="end"
            {...(isBound && { fontFamily: fonts.strong, fill: colors.normal })}
          >
            {format.decimal(digits)}
          </Text>
        ))}
        {timeTicks.flatMap(({ x, time }) => {
          const lines = timeLabel(time);
          const half = (Math.max(...lines.map((line) => line.length)) * GLYPH.width) / 2;
          return lines.map((line, row) => (
            <Text
              key={`${x} ${row}`}
              x={Math.min(x, width - half)}
              y={plot.bottom + TICK + (row + 1) * (GLYPH.height + 2)}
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
