import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode, Ref } from 'react';
import { Keyboard, type View } from 'react-native';
import { Field, useControlStyles, type FieldProps } from './field';
import { Icon } from './icon';
import { Text } from './text';
import { makeStyles, space } from './theme';
import { Touchable } from './touchable';

export interface PickerFieldProps extends FieldProps {
  text: string | undefined;
  placeholder?: string;
  icon?: LucideIcon;
  /** Marks a filter that is in force. */
  active?: boolean;
  /** One line of smaller text, for filters side by side. */
  compact?: boolean;
  onPress: () => void;
  ref?: Ref<View>;
}

/** Looks like an input, and opens a picker. */
export function PickerField({
  text,
  placeholder,
  icon,
  active,
  compact,
  onPress,
  ref,
  ...field
}: PickerFieldProps): ReactNode {
  const control = useControlStyles();
  const styles = useStyles();
  return (
    <Field {...field}>
      <Touchable
        ref={ref}
        aria-label={text ? `${field.label}: ${text}` : field.label}
        onPress={() => {
          Keyboard.dismiss();
          onPress();
        }}
        style={[
          control.box,
          styles.box,
          active && [control.focused, styles.active],
          !!field.error && control.invalid,
        ]}
      >
        {icon && <Icon icon={icon} />}
        <Text
          grow
          variant={compact ? 'secondary' : 'body'}
          numberOfLines={compact ? 1 : undefined}
          strong={active}
          color={active ? 'accent' : text ? 'text' : 'muted'}
        >
          {text ?? placeholder}
        </Text>
        <Icon icon={ChevronDown} color={active ? 'accent' : 'muted'} />
      </Touchable>
    </Field>
  );
}

const useStyles = makeStyles((colors) => ({
  box: { paddingVertical: space.sm },
  active: { backgroundColor: colors.accentTint },
}));
