import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from './icon';
import { Column } from './layout';
import { Text } from './text';
import { space } from './theme';
import { Touchable } from './touchable';
import { useNetworkAction } from './use-network-action';
import { useRoom } from './use-room';

interface Props {
  title: string;
  subtitle?: string | null;
  /** A short muted text at the right. */
  value?: string | null;
  icon?: LucideIcon;
  /** Replaces the chevron; null leaves it out. */
  trailing?: ReactNode;
  /** Makes the row one of a set of choices. */
  selected?: boolean;
  danger?: boolean;
  needsNetwork?: boolean;
  onPress?: () => unknown;
}

export function ListRow(props: Props): ReactNode {
  const { title, trailing, selected, danger, onPress } = props;
  const { icon, subtitle, value }: Partial<Props> = useRoom().cramped
    ? { subtitle: [props.subtitle, props.value].filter(Boolean).join('\n') }
    : props;
  const { blocked, press } = useNetworkAction(onPress, props.needsNetwork);
  const isChoice = selected !== undefined;
  const ink = blocked ? 'muted' : danger ? 'high' : undefined;
  const content = (
    <>
      {icon && <Icon icon={icon} color={ink ?? 'accent'} size={22} />}
      <Column grow>
        <Text color={ink} strong={selected}>
          {title}
        </Text>
        {!!subtitle && (
          <Text variant="secondary" color="muted">
            {subtitle}
          </Text>
        )}
      </Column>
      {!!value && (
        <Text variant="secondary" color="muted" align="right" style={styles.value}>
          {value}
        </Text>
      )}
      {trailing}
      {selected && <Icon icon={Check} color="accent" />}
      {onPress && !isChoice && trailing === undefined && <Icon icon={ChevronRight} size={18} />}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      role={isChoice ? 'radio' : 'button'}
      aria-checked={selected}
      onPress={press}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.md,
  },
  value: { maxWidth: '50%' },
});
