import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Gutter } from '../../../ui/gutter';
import { space } from '../../../ui/theme';

/** Stands under a map and not over it, where it would hide the credit of the map's maker. */
export function MapPanel({ children }: { children: ReactNode }): ReactNode {
  return (
    <ScrollView alwaysBounceVertical={false} style={styles.panel}>
      <Gutter style={styles.content}>{children}</Gutter>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  panel: { flexGrow: 0, maxHeight: '60%' },
  content: { gap: space.md, paddingVertical: space.md },
});
