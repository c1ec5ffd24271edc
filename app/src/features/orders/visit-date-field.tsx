import { OUTSIDE_VISIT_DATES, visitDates } from '@lab/core/rules/home-visits';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useValidationText } from '../../i18n/use-error-text';
import { useFormat } from '../../i18n/use-format';
import { Chip } from '../../ui/chip';
import { DateInput } from '../../ui/date-input';
import { Field } from '../../ui/field';
import { useBoundField } from '../../ui/form';
import { Row } from '../../ui/layout';
import { size } from '../../ui/theme';
import { useRoom } from '../../ui/use-room';

/** The days that can be booked, beside a calendar that takes any date. */
export function VisitDateField({ today }: { today: string }): ReactNode {
  const { t } = useTranslation('orders');
  const format = useFormat();
  const translate = useValidationText();
  const { value, onChange, error } = useBoundField<string>();
  const { wide } = useRoom();
  const strip = useRef<ScrollView>(null);
  const [offsets, setOffsets] = useState<Record<string, number>>({});
  const chosenOffset = offsets[value] ?? 0;
  useEffect(() => {
    strip.current?.scrollTo({ x: Math.max(0, chosenOffset - 2 * size.touch) });
  }, [chosenOffset]);

  const dates = visitDates(today);
  const outside = value !== '' && !dates.includes(value);
  const days = (
    <Row role="radiogroup" aria-label={t('visit.date')} wrap={wide} grow={wide}>
      {(outside ? [value, ...dates] : dates).map((date, place) => (
        <View
          // A browser reports no layout for a view that only moves, so a moved one is new.
          key={`${place} ${date}`}
          style={wide && styles.inGrid}
          onLayout={({ nativeEvent: { layout } }) =>
            setOffsets((known) => ({ ...known, [date]: layout.x }))
          }
        >
          <Chip
            caption={format.date(date, 'weekday')}
            label={format.date(date, 'short')}
            aria-label={`${format.date(date, 'weekdayLong')}, ${format.date(date)}`}
            selected={date === value}
            onPress={() => date !== value && onChange(date)}
          />
        </View>
      ))}
    </Row>
  );
  return (
    <Field
      label={t('visit.date')}
      hideLabel
      error={outside ? translate(OUTSIDE_VISIT_DATES) : error}
    >
      <Row>
        {/* A mouse can't swipe. */}
        {wide ? (
          days
        ) : (
          <ScrollView
            ref={strip}
            horizontal
            showsHorizontalScrollIndicator={false}
            keyboardShouldPersistTaps="handled"
          >
            {days}
          </ScrollView>
        )}
        <DateInput iconOnly label={t('visit.otherDate')} value={value} onChange={onChange} />
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({ inGrid: { minWidth: 82 } });
