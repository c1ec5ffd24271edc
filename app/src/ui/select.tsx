import { useState, type ReactNode } from 'react';
import { RowsCard } from './card';
import { ListRow } from './list-row';
import type { ChoiceProps } from './option';
import { PickerField, type PickerFieldProps } from './picker-field';
import { Sheet } from './sheet';

type Props<Value> = ChoiceProps<Value> & Omit<PickerFieldProps, 'text' | 'onPress'>;

export function Select<Value>({ options, value, onChange, ...field }: Props<Value>): ReactNode {
  const [open, setOpen] = useState(false);
  const chosen = options.find((option) => option.value === value);
  return (
    <>
      <PickerField {...field} text={chosen?.label} onPress={() => setOpen(true)} />
      {open && (
        <Sheet title={field.label} onClose={() => setOpen(false)}>
          <RowsCard>
            {options.map((option, index) => (
              <ListRow
                key={index}
                title={option.label}
                icon={option.icon}
                selected={option === chosen}
                onPress={() => {
                  setOpen(false);
                  onChange(option.value);
                }}
              />
            ))}
          </RowsCard>
        </Sheet>
      )}
    </>
  );
}
