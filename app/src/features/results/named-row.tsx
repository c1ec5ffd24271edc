import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../ui/text';
import { space } from '../../ui/theme';

interface Props {
  name: string;
  small?: boolean;
  children: ReactNode;
}

/** A name with its state at the right, or beneath where there is no room. */
export function NamedRow({ name, small, children }: Props): ReactNode {
  return (
    <View style={styles.row}>
      <Text variant={small ? 'secondary' : 'body'} style={styles.name}>
        {name}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: space.xl,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: space.sm,
    rowGap: space.xs,
  },
  name: { flexGrow: 1 },
});
