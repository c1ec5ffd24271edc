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
const MARKER = 18;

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
    <View aria-hidden style={styles.frame}>
      <View style={styles.track}>
        <View style={[styles.band, { left: `${bandStart}%`, right: `${100 - bandEnd}%` }]} />
      </View>
      <View style={[styles.halo, { left: `${marker}%` }]}>
        <View style={[styles.dot, { borderColor: ink }, !comparator && { backgroundColor: ink }]} />
      </View>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  frame: { height: MARKER, justifyContent: 'center' },
  track: {
    height: BAR,
    borderRadius: BAR / 2,
    overflow: 'hidden',
    backgroundColor: colors.hairline,
  },
  band: { position: 'absolute', top: 0, bottom: 0, backgroundColor: colors.rangeBand },
  halo: {
    position: 'absolute',
    width: MARKER,
    height: MARKER,
    marginLeft: -MARKER / 2,
    padding: 2,
    borderRadius: MARKER / 2,
    backgroundColor: colors.surface,
  },
  dot: { flex: 1, borderWidth: 2.5, borderRadius: MARKER / 2 },
}));
