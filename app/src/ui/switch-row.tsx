import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, Switch, View } from 'react-native';
import { ListRow } from './list-row';
import { palettes, useColors } from './theme';
import { Touchable } from './touchable';

interface Props {
  title: string;
  subtitle: string;
  icon: LucideIcon;
  value: boolean;
  onChange: (value: boolean) => unknown;
}

/** The whole row is the control; the switch only shows its state. */
export function SwitchRow({ value, onChange, ...row }: Props): ReactNode {
  const { accent, border } = useColors();
  const state = (
    <View aria-hidden style={styles.inert}>
      <Switch
        value={value}
        trackColor={{ true: accent, false: border }}
        thumbColor={palettes.light.surface}
      />
    </View>
  );
  return (
    <Touchable
      role="switch"
      aria-label={row.title}
      aria-checked={value}
      onPress={() => void onChange(!value)}
    >
      <ListRow {...row} trailing={state} />
    </Touchable>
  );
}

const styles = StyleSheet.create({ inert: { pointerEvents: 'none' } });
