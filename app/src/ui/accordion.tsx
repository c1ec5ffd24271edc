import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from './icon';
import { Text } from './text';
import { space } from './theme';
import { Touchable } from './touchable';

interface Props {
  title: string;
  children: ReactNode;
}

/** A row of a `RowsCard` that unfolds. */
export function Accordion({ title, children }: Props): ReactNode {
  const [open, setOpen] = useState(false);
  return (
    <View>
      <Touchable aria-expanded={open} onPress={() => setOpen(!open)} style={styles.header}>
        <Text grow strong={open}>
          {title}
        </Text>
        <Icon icon={open ? ChevronUp : ChevronDown} size={18} />
      </Touchable>
      {open && <View style={styles.body}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.md,
  },
  body: { gap: space.sm, paddingBottom: space.lg },
});
