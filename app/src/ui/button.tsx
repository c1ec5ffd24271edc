import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode, Ref } from 'react';
import { ActivityIndicator, type StyleProp, type View, type ViewStyle } from 'react-native';
import { Icon } from './icon';
import { Text } from './text';
import { makeStyles, radius, size, space, useColors } from './theme';
import { Touchable } from './touchable';
import { useNetworkAction } from './use-network-action';

const INKS = {
  primary: 'onAccent',
  tinted: 'accent',
  outline: 'text',
  destructive: 'high',
  text: 'accent',
  danger: 'high',
} as const;

interface Props {
  label: string;
  onPress: () => unknown;
  /** `text` and `danger` have no ground. */
  variant?: keyof typeof INKS;
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
  loading?: boolean;
  disabled?: boolean;
  needsNetwork?: boolean;
  /** Smaller text, for buttons side by side or inside a card. */
  compact?: boolean;
  /** Shares a row's width with its neighbours. */
  grow?: boolean;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<View>;
}

export function Button({ ref, ...props }: Props): ReactNode {
  const { label, variant = 'primary', icon, trailingIcon, loading, disabled, compact } = props;
  const styles = useStyles();
  const colors = useColors();
  const { blocked, press } = useNetworkAction(props.onPress, props.needsNetwork);
  const dimmed = disabled || blocked;
  const ink = dimmed ? 'muted' : INKS[variant];
  const ground = variant !== 'text' && variant !== 'danger' && styles[dimmed ? 'dimmed' : variant];
  return (
    <Touchable
      ref={ref}
      aria-label={props['aria-label']}
      aria-busy={loading}
      disabled={disabled || loading}
      onPress={press}
      style={[
        styles.button,
        ground,
        compact && styles.compact,
        props.grow && styles.grow,
        props.style,
      ]}
    >
      {loading ? (
        <ActivityIndicator aria-hidden color={colors[ink]} />
      ) : (
        icon && <Icon icon={icon} color={ink} />
      )}
      <Text variant={compact ? 'secondary' : 'body'} strong={!dimmed} color={ink} align="center">
        {label}
      </Text>
      {trailingIcon && <Icon icon={trailingIcon} color={ink} />}
    </Touchable>
  );
}

const useStyles = makeStyles((colors) => ({
  button: {
    minHeight: size.touch,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.card,
  },
  compact: { paddingHorizontal: space.md },
  grow: { flexGrow: 1, flexShrink: 1 },
  primary: { backgroundColor: colors.accent },
  tinted: { backgroundColor: colors.accentTint },
  outline: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border },
  destructive: { backgroundColor: colors.highTint },
  dimmed: { backgroundColor: colors.sunken },
}));
