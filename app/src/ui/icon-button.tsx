import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Icon } from './icon';
import { makeStyles, radius, size, type ColorName } from './theme';
import { Touchable } from './touchable';

interface Props {
  icon: LucideIcon;
  /** Its accessible name. */
  label: string;
  onPress: () => unknown;
  variant?: 'plain' | 'tinted' | 'primary' | 'outline';
  color?: ColorName;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  color,
  disabled,
}: Props): ReactNode {
  const styles = useStyles();
  const ink = color ?? (variant === 'primary' ? 'onAccent' : 'accent');
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => void onPress()}
      style={[styles.button, variant !== 'plain' && styles[disabled ? 'dimmed' : variant]]}
    >
      <Icon icon={icon} color={disabled ? 'muted' : ink} size={22} />
    </Touchable>
  );
}

const useStyles = makeStyles((colors) => ({
  button: {
    width: size.touch,
    height: size.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
  },
  tinted: { backgroundColor: colors.accentTint },
  primary: { backgroundColor: colors.accent },
  outline: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.hairline },
  dimmed: { backgroundColor: colors.sunken },
}));
