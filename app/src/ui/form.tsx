import { createFormHook, createFormHookContexts, useStore } from '@tanstack/react-form';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useValidationText } from '../i18n/use-error-text';
import { Button } from './button';
import { Chip } from './chip';
import { DateInput } from './date-input';
import type { DateInputProps } from './date-input-props';
import { Field, FieldError, type FieldProps } from './field';
import { Row } from './layout';
import type { Option } from './option';
import { Sheet } from './sheet';
import { TextField, type TextFieldProps } from './text-field';

const { fieldContext, formContext, useFieldContext, useFormContext } = createFormHookContexts();

/** The value, setter and translated error of the `form.AppField` around a control. */
export function useBoundField<Value>(): {
  value: Value;
  onChange: (value: Value) => void;
  error: string | undefined;
} {
  const field = useFieldContext<Value>();
  const translate = useValidationText();
  const [problem] = field.state.meta.errors as (string | { message: string } | undefined)[];
  return {
    value: field.state.value,
    onChange: (value) => field.handleChange(value),
    error: problem && translate(typeof problem === 'string' ? problem : problem.message),
  };
}

function BoundText(props: TextFieldProps): ReactNode {
  const { value, onChange, error } = useBoundField<string>();
  return (
    <TextField {...props} value={value} onChangeText={onChange} error={error ?? props.error} />
  );
}

function BoundDate(props: Omit<DateInputProps, 'value' | 'onChange'>): ReactNode {
  const bound = useBoundField<string>();
  return <DateInput {...props} {...bound} error={bound.error ?? props.error} />;
}

function BoundChoice({
  options,
  ...field
}: FieldProps & { options: readonly Option<string>[] }): ReactNode {
  const { value: chosen, onChange, error } = useBoundField<string>();
  return (
    <Field {...field} error={error}>
      <Row role="radiogroup" aria-label={field.label} wrap>
        {options.map(({ value, ...option }) => (
          <Chip
            key={value}
            {...option}
            grow
            selected={value === chosen}
            onPress={() => onChange(value)}
          />
        ))}
      </Row>
    </Field>
  );
}

function Submit(props: Omit<ComponentProps<typeof Button>, 'onPress'>): ReactNode {
  const form = useFormContext();
  return (
    <form.Subscribe selector={(state) => state.isSubmitting}>
      {(submitting) => (
        <Button
          needsNetwork
          {...props}
          loading={submitting || props.loading}
          onPress={() => form.handleSubmit()}
        />
      )}
    </form.Subscribe>
  );
}

/** Stands by a pinned button: of several fields, the one at fault may be scrolled out of sight. */
function Refusal(): ReactNode {
  const { t } = useTranslation();
  const refused = useStore(
    useFormContext().store,
    ({ isValid, fieldMeta }) => !isValid && Object.keys(fieldMeta).length > 1,
  );
  return refused && <FieldError message={t('errors.invalid_input')} />;
}

interface FormSheetProps {
  title: string;
  saving: boolean;
  /** Saves without the network. */
  local?: boolean;
  /** The button's label, where it does more than save. */
  action?: string;
  /** Says why the last save failed. */
  failure: ReactNode;
  onClose: () => void;
  children: ReactNode;
}

/** A form in a sheet, with a Save button. It asks before it drops what was typed. */
function FormSheet({ saving, local, action, failure, ...sheet }: FormSheetProps): ReactNode {
  const { t } = useTranslation();
  const form = useFormContext();
  const footer = (
    <>
      {failure}
      <Refusal />
      <Submit label={action ?? t('save')} loading={saving} needsNetwork={!local} />
    </>
  );
  return (
    <form.Subscribe selector={(state) => !state.isDefaultValue}>
      {(dirty) => <Sheet {...sheet} dirty={dirty} footer={footer} />}
    </form.Subscribe>
  );
}

export const { useAppForm, withFieldGroup } = createFormHook({
  fieldContext,
  formContext,
  fieldComponents: { Text: BoundText, Date: BoundDate, Choice: BoundChoice },
  formComponents: { Submit, Refusal, Sheet: FormSheet },
});
