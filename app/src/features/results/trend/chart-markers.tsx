import { shownFlag } from '@lab/core/rules/flag';
import { Fragment, memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { G, Path, Text } from 'react-native-svg';
import { useFormat } from '../../../i18n/use-format';
import { fonts, typography, useColors } from '../../../ui/theme';
import { flagColor } from '../flag-badge';
import type { ChartLayout, Measured, Point } from './chart-layout';
import { pointLabels } from './point-labels';

/** Each flag has a shape, so that none is told by colour alone. */
function outline({ x, y, result }: Point, r: number): string {
  switch (shownFlag(result)) {
    case 'normal':
      return `M${x - r} ${y}a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0z`;
    case 'high':
      return `M${x} ${y - r}l${r * 1.15} ${2 * r}h${-r * 2.3}z`;
    case 'low':
      return `M${x} ${y + r}l${r * 1.15} ${-2 * r}h${-r * 2.3}z`;
    case 'abnormal':
      return `M${x} ${y - r}l${r} ${r}l${-r} ${r}l${-r} ${-r}z`;
    case 'none':
      return `M${x - r * 0.8} ${y - r * 0.8}h${r * 1.6}v${r * 1.6}h${-r * 1.6}z`;
  }
}

export const ChartMarkers = memo(function ChartMarkers({
  layout,
  small,
}: {
  layout: ChartLayout;
  small: boolean;
}): ReactNode {
  const colors = useColors();
  const format = useFormat();
  // One path for all markers that look alike: hundreds of views would be slow to open.
  const alike = new Map<string, { result: Measured; path: string }>();
  for (const point of layout.points) {
    const { result } = point;
    const kind = `${shownFlag(result)} ${result.comparator}`;
    alike.set(kind, {
      result,
      path: (alike.get(kind)?.path ?? '') + outline(point, small ? 2 : 4.5),
    });
  }
  return (
    <Svg width={layout.width} height={layout.height} style={StyleSheet.absoluteFill}>
      <G strokeWidth={small ? 1 : 2} strokeLinejoin="round">
        {[...alike].map(([kind, { result, path }]) => {
          const ink = colors[flagColor(result)];
          return (
            <Path
              key={kind}
              testID="chart-markers"
              d={path}
              stroke={ink}
              fill={result.comparator ? colors.surface : ink}
            />
          );
        })}
      </G>
      <G
        fontFamily={fonts.strong}
        fontSize={typography.label.fontSize * layout.textScale}
        textAnchor="middle"
      >
        {pointLabels(layout).map(({ x, y, result }) => {
          const label = {
            x,
            y: y + 4 * layout.textScale,
            children: format.decimal(result.display),
          };
          const isOnBand = layout.bands.some(
            (band) => x >= band.left && x <= band.right && y >= band.top && y <= band.bottom,
          );
          return (
            <Fragment key={result.id}>
              {/* A halo, so that no line runs through the digits. */}
              <Text
                {...label}
                stroke={isOnBand ? colors.normalTint : colors.surface}
                strokeWidth={5}
                strokeLinejoin="round"
              />
              <Text
                {...label}
                fill={shownFlag(result) === 'normal' ? colors.text : colors[flagColor(result)]}
              />
            </Fragment>
          );
        })}
      </G>
    </Svg>
  );
});
