import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from './icon';
import { Text } from './text';
import { makeStyles, radius, size, space } from './theme';
import { Touchable } from './touchable';

interface Props {
  label: string;
  /** A small line above the label, such as a date's weekday. */
  caption?: string;
  icon?: LucideIcon;
  selected: boolean;
  onPress: () => void;
  /** `checkbox` for a filter that is switched by itself. */
  role?: 'radio' | 'checkbox';
  disabled?: boolean;
  grow?: boolean;
  'aria-label'?: string;
}

export function Chip({
  label,
  caption,
  icon,
  selected,
  role = 'radio',
  grow,
  ...rest
}: Props): ReactNode {
  const styles = useStyles();
  const ink = selected ? 'accent' : rest.disabled ? 'muted' : 'text';
  return (
    <Touchable
      {...rest}
      role={role}
      aria-checked={selected}
      style={[
        styles.chip,
        rest.disabled && styles.disabled,
        selected && styles.selected,
        grow && styles.grow,
      ]}
    >
      {icon && <Icon icon={icon} color={ink} size={18} />}
      <View style={styles.words}>
        {!!caption && (
          <Text
            variant="label"
            color={selected ? 'accent' : 'muted'}
            strong={selected}
            align="center"
          >
            {caption}
          </Text>
        )}
        <Text variant="secondary" color={ink} strong={selected} align="center">
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = makeStyles((colors) => ({
  chip: {
    minHeight: size.touch,
    minWidth: size.touch,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.surface,
  },
  selected: {
    borderWidth: 2,
    paddingHorizontal: space.md - 1,
    paddingVertical: space.xs - 1,
    borderColor: colors.accent,
    backgroundColor: colors.accentTint,
  },
  disabled: { backgroundColor: colors.sunken, borderColor: colors.sunken },
  grow: { flexGrow: 1 },
  words: { flexShrink: 1 },
}));
