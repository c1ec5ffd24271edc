import { formatNumericDate } from '@lab/core/rules/format';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState, type CSSProperties, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { DateInputProps } from './date-input-props';
import { Field, useControlStyles } from './field';
import { Icon } from './icon';
import { Text } from './text';
import { makeStyles, size, typography, useColors, useScheme } from './theme';

const TYPED: CSSProperties = {
  flex: 1,
  minWidth: 0,
  height: size.touch - 2,
  padding: 0,
  border: 0,
  outline: 0,
  background: 'none',
  fontFamily: typography.body.fontFamily,
  fontSize: typography.body.fontSize,
};
const OVER_ICON: CSSProperties = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  opacity: 0,
  cursor: 'pointer',
};

export function DateInput({ value, onChange, iconOnly, ...field }: DateInputProps): ReactNode {
  const { t } = useTranslation();
  const control = useControlStyles();
  const styles = useStyles();
  const colors = useColors();
  const [focused, setFocused] = useState(false);
  // A browser writes the date in its own language, so that shows only while it is being typed.
  const ink = { color: focused ? colors.text : 'transparent', colorScheme: useScheme() };
  const box = (
    <View
      style={[
        control.box,
        iconOnly && styles.button,
        focused && control.focused,
        !!field.error && control.invalid,
      ]}
    >
      {iconOnly && <Icon icon={CalendarDays} color="accent" size={22} />}
      {!iconOnly && !focused && (
        <Text aria-hidden color={value ? 'text' : 'muted'} style={styles.shown}>
          {value ? formatNumericDate(value) : t('chooseDate')}
        </Text>
      )}
      <input
        type="date"
        aria-label={field.label}
        aria-invalid={!!field.error}
        // Without it, the year takes six digits.
        max="9999-12-31"
        value={value}
        onChange={(event) => onChange(event.target.value)}
        onClick={iconOnly ? (event) => event.currentTarget.showPicker() : undefined}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={{ ...(iconOnly ? OVER_ICON : TYPED), ...ink }}
      />
    </View>
  );
  return iconOnly ? box : <Field {...field}>{box}</Field>;
}

const useStyles = makeStyles((colors) => ({
  shown: { position: 'absolute', pointerEvents: 'none' },
  button: { width: size.touch, borderColor: colors.hairline },
}));
