import { useState, type ReactNode } from 'react';
import { RowsCard } from './card';
import { ListRow } from './list-row';
import type { ChoiceProps } from './option';
import { PickerField, type PickerFieldProps } from './picker-field';
import { Sheet } from './sheet';

export function OptionsSheet<Value>(
  props: ChoiceProps<Value> & { onClose: () => void },
): ReactNode {
  return (
    <Sheet title={props.label} onClose={props.onClose}>
      <RowsCard>
        {props.options.map(({ value, label, icon }, index) => (
          <ListRow
            key={index}
            title={label}
            icon={icon}
            selected={value === props.value}
            onPress={() => {
              props.onClose();
              props.onChange(value);
            }}
          />
        ))}
      </RowsCard>
    </Sheet>
  );
}

type Props<Value> = ChoiceProps<Value> & Omit<PickerFieldProps, 'text' | 'onPress'>;

export function Select<Value>({ options, value, onChange, ...field }: Props<Value>): ReactNode {
  const [open, setOpen] = useState(false);
  const chosen = options.find((option) => option.value === value);
  return (
    <>
      <PickerField {...field} text={chosen?.label} onPress={() => setOpen(true)} />
      {open && (
        <OptionsSheet
          label={field.label}
          {...{ options, value, onChange }}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
