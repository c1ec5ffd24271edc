import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../ui/text';
import { space } from '../../ui/theme';
import { useRoom } from '../../ui/use-room';

interface Props {
  name: string;
  small?: boolean;
  children: ReactNode;
}

/** A name with its state at the right, or beneath where there is no room. */
export function NamedRow({ name, small, children }: Props): ReactNode {
  const { cramped } = useRoom();
  return (
    <View style={[styles.row, !cramped && styles.atRight]}>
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
    columnGap: space.sm,
    rowGap: space.xs,
  },
  atRight: { justifyContent: 'flex-end' },
  name: { flexGrow: 1 },
});
