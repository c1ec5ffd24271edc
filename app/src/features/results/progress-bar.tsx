import type { ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles, space } from '../../ui/theme';

const MAX_SEGMENTS = 12;

/** A segment for each value, or two stretches where there are many. */
export function ProgressBar({ ready, total }: { ready: number; total: number }): ReactNode {
  const styles = useStyles();
  const segments =
    total <= MAX_SEGMENTS
      ? Array.from({ length: total }, (_, index) => ({ flex: 1, done: index < ready }))
      : [
          { flex: ready, done: true },
          { flex: total - ready, done: false },
        ].filter(({ flex }) => flex > 0);
  return (
    <View aria-hidden style={styles.bar}>
      {segments.map(({ flex, done }, index) => (
        <View key={index} style={[styles.segment, done && styles.done, { flex }]} />
      ))}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  bar: { flexDirection: 'row', gap: space.xs },
  segment: { height: 4, borderRadius: 2, backgroundColor: colors.hairline },
  done: { backgroundColor: colors.accent },
}));
