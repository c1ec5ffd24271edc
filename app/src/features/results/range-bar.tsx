import type { Bounds } from '@lab/core/rules/flag';
import type { Comparator } from '@lab/core/rules/value';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles, useColors } from '../../ui/theme';
import { flagColor, type Judged } from './flag-badge';
import { rangeBarGeometry } from './range-bar-geometry';

interface Props {
  result: Judged & { value: number | null; comparator: Comparator | null; range: Bounds | null };
}

const BAR = 6;
const MARKER = 14;

/** Where a value lies against its range. Draws nothing for a text, or with no numeric range. */
export function RangeBar({ result }: Props): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const { value, comparator, range } = result;
  const geometry = value !== null && range && rangeBarGeometry(value, range);
  if (!geometry) return null;
  const { bandStart, bandEnd, marker } = geometry;
  const ink = colors[flagColor(result)];
  return (
    <View aria-hidden style={styles.track}>
      <View
        style={[
          styles.band,
          { left: `${bandStart}%`, right: `${100 - bandEnd}%` },
          bandStart === 0 && styles.openBelow,
          bandEnd === 100 && styles.openAbove,
        ]}
      />
      <View style={[styles.marker, { left: `${marker}%`, backgroundColor: ink }]}>
        {!!comparator && <View style={styles.hollow} />}
      </View>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  track: {
    height: BAR,
    marginVertical: BAR,
    borderRadius: BAR / 2,
    backgroundColor: colors.hairline,
  },
  band: { position: 'absolute', top: 0, bottom: 0, backgroundColor: colors.rangeBand },
  openBelow: { borderTopLeftRadius: BAR / 2, borderBottomLeftRadius: BAR / 2 },
  openAbove: { borderTopRightRadius: BAR / 2, borderBottomRightRadius: BAR / 2 },
  marker: {
    position: 'absolute',
    top: (BAR - MARKER) / 2,
    width: MARKER,
    height: MARKER,
    marginLeft: -MARKER / 2,
    padding: 2.5,
    borderRadius: MARKER / 2,
    outlineWidth: 2,
    outlineStyle: 'solid',
    outlineColor: colors.surface,
  },
  hollow: { flex: 1, borderRadius: MARKER / 2, backgroundColor: colors.surface },
}));
