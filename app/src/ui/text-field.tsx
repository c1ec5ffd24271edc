import type { LucideIcon } from 'lucide-react-native';
import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { Field, useControlStyles, type FieldProps } from './field';
import { Icon } from './icon';
import { makeStyles, size, space, typography, useColors } from './theme';

export interface TextFieldProps extends FieldProps, TextInputProps {
  icon?: LucideIcon;
  trailing?: ReactNode;
  /** For a field whose error is shown elsewhere. */
  invalid?: boolean;
  ref?: Ref<TextInput>;
}

export const EMAIL_INPUT = {
  inputMode: 'email',
  autoCapitalize: 'none',
  autoComplete: 'off',
  autoCorrect: false,
} satisfies TextInputProps;

export function TextField(props: TextFieldProps): ReactNode {
  const { label, hideLabel, hint, error, icon, trailing, style, onFocus, onBlur, ...rest } = props;
  const { invalid = !!error, ...input } = rest;
  const control = useControlStyles();
  const styles = useStyles();
  const colors = useColors();
  const [focused, setFocused] = useState(false);
  return (
    <Field {...{ label, hideLabel, hint, error }}>
      <View style={[control.box, focused && control.focused, invalid && control.invalid]}>
        {icon && <Icon icon={icon} />}
        <TextInput
          aria-label={label}
          aria-invalid={invalid}
          maxFontSizeMultiplier={2}
          placeholderTextColor={colors.muted}
          cursorColor={colors.accent}
          // iOS keeps the caret above the keyboard only in a field that does not itself scroll.
          {...(input.multiline && { scrollEnabled: input.numberOfLines !== undefined })}
          {...input}
          style={[styles.input, input.multiline && styles.multiline, style]}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
        />
        {trailing}
      </View>
    </Field>
  );
}

const useStyles = makeStyles((colors) => ({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: size.touch - 2,
    paddingVertical: space.sm,
    paddingHorizontal: 0,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    color: colors.text,
    // The box around it shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 2 * size.touch, paddingVertical: space.md, textAlignVertical: 'top' },
}));
