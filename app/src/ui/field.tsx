import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { Icon } from './icon';
import { Column, Row } from './layout';
import { Text } from './text';
import { makeStyles, radius, size, space } from './theme';

export interface FieldProps {
  label: string;
  /** Keeps the label for screen readers only, where an icon or a column's title says it. */
  hideLabel?: boolean;
  hint?: string;
  error?: string;
}

/** A control with its label above, and its error or hint beneath. */
export function Field({
  label,
  hideLabel,
  hint,
  error,
  children,
}: FieldProps & { children: ReactNode }): ReactNode {
  return (
    <Column gap="xs">
      {!hideLabel && (
        <Text aria-hidden variant="secondary" color="muted">
          {label}
        </Text>
      )}
      {children}
      {error ? (
        <FieldError message={error} />
      ) : (
        !!hint && (
          <Text variant="label" color="muted">
            {hint}
          </Text>
        )
      )}
    </Column>
  );
}

export function FieldError({ message }: { message: string }): ReactNode {
  return (
    <Row gap="xs">
      <Icon icon={CircleAlert} color="high" size={16} />
      <Text role="alert" aria-live="polite" variant="secondary" color="high" grow>
        {message}
      </Text>
    </Row>
  );
}

/** The outline that every input shares. */
export const useControlStyles = makeStyles((colors) => ({
  box: {
    minHeight: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.accent, boxShadow: `inset 0 0 0 1px ${colors.accent}` },
  invalid: { borderColor: colors.high, boxShadow: `inset 0 0 0 1px ${colors.high}` },
}));
