import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, labelIconSize } from './icon';
import { Text } from './text';
import { makeStyles, radius, space, tones, type Tone } from './theme';

interface Props {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
}

export function Badge({ label, tone = 'accent', icon }: Props): ReactNode {
  const { ink } = tones[tone];
  const grounds = useGrounds();
  return (
    <View style={styles.hug}>
      <View style={[styles.badge, grounds[tone]]}>
        {icon && <Icon icon={icon} color={ink} size={labelIconSize()} />}
        <Text variant="label" strong color={ink} style={styles.words}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const useGrounds = makeStyles((colors) =>
  Object.fromEntries(
    Object.entries(tones).map(([tone, { ground }]) => [tone, { backgroundColor: colors[ground] }]),
  ),
);

const styles = StyleSheet.create({
  // As wide as its words, in a row and in a column alike.
  hug: { flexDirection: 'row', maxWidth: '100%' },
  words: { minWidth: 0 },
  badge: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: 3,
    borderRadius: radius.chip,
  },
});
