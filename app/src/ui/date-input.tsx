import { dateIn } from '@lab/core/rules/calendar';
import { formatNumericDate } from '@lab/core/rules/format';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Button } from './button';
import type { DateInputProps } from './date-input-props';
import { IconButton } from './icon-button';
import { Column } from './layout';
import { PickerField } from './picker-field';
import { Sheet } from './sheet';
import { useColors } from './theme';

// The system's pickers deal in instants. Held in UTC, no phone's zone can shift the day.
const toInstant = (date: string): Date => new Date(`${date}T12:00:00Z`);
const toDate = (instant: Date): string => instant.toISOString().slice(0, 10);

export function DateInput({
  value,
  onChange,
  startAt,
  yearFirst,
  iconOnly,
  ...field
}: DateInputProps): ReactNode {
  const { t, i18n } = useTranslation();
  const colors = useColors();
  const [draft, setDraft] = useState<Date>();

  function open(): void {
    const first = toInstant(value || (startAt ?? dateIn('system', new Date())));
    if (Platform.OS === 'ios') return setDraft(first);
    DateTimePickerAndroid.open({
      value: first,
      mode: 'date',
      timeZoneName: 'UTC',
      startOnYearSelection: yearFirst,
      onValueChange: (_event, picked) => onChange(toDate(picked)),
    });
  }

  function accept(picked: Date): void {
    setDraft(undefined);
    onChange(toDate(picked));
  }

  return (
    <>
      {iconOnly ? (
        <IconButton variant="outline" icon={CalendarDays} label={field.label} onPress={open} />
      ) : (
        <PickerField
          {...field}
          icon={CalendarDays}
          text={value ? formatNumericDate(value) : undefined}
          placeholder={t('chooseDate')}
          onPress={open}
        />
      )}
      {draft && (
        <Sheet
          title={field.label}
          onClose={() => setDraft(undefined)}
          footer={<Button label={t('done')} onPress={() => accept(draft)} />}
        >
          <Column align="center">
            <DateTimePicker
              value={draft}
              mode="date"
              display={yearFirst ? 'spinner' : 'inline'}
              timeZoneName="UTC"
              locale={i18n.language}
              accentColor={colors.accent}
              onValueChange={(_event, picked) => setDraft(picked)}
            />
          </Column>
        </Sheet>
      )}
    </>
  );
}
