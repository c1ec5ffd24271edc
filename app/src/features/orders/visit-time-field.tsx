import { MAX_PAGE_SIZE } from '@lab/core/api/fields';
import { listHomeSlots } from '@lab/core/api/orders';
import { useQuery } from '@tanstack/react-query';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useErrorText } from '../../i18n/use-error-text';
import { useFormat } from '../../i18n/use-format';
import { useApi } from '../../infra/services';
import { Banner } from '../../ui/banner';
import { Chip } from '../../ui/chip';
import { Field } from '../../ui/field';
import { useBoundField } from '../../ui/form';
import { Row } from '../../ui/layout';
import { Skeleton } from '../../ui/skeleton';
import { size } from '../../ui/theme';

/** With more left, their number is of no use to the patient. */
const FEW_PLACES = 3;

export function VisitTimeField({ cityId, date }: { cityId: string; date: string }): ReactNode {
  const { t } = useTranslation(['orders', 'common']);
  const api = useApi();
  const format = useFormat();
  const errorText = useErrorText();
  const { value, onChange, error } = useBoundField<string>();
  const slots = useQuery({
    queryKey: ['home-slots', cityId, date],
    queryFn: () => api.call(listHomeSlots, { query: { cityId, date, limit: MAX_PAGE_SIZE } }),
    staleTime: 0,
  });
  const isUnavailable =
    value !== '' &&
    slots.data?.items.every(({ slotWindow, available }) => slotWindow !== value || available === 0);
  useEffect(() => {
    if (isUnavailable) onChange('');
  }, [isUnavailable, onChange]);

  if (!slots.data) {
    if (!slots.error) return <Skeleton height={size.touch} />;
    const retry = { label: t('common:tryAgain'), onPress: slots.refetch };
    return <Banner message={errorText(slots.error)} action={retry} />;
  }
  const { items, homeService } = slots.data;
  if (items.every(({ available }) => available === 0)) {
    const message = t(homeService ? 'visit.noSlots' : 'errors.no_home_service');
    return <Banner tone={error ? 'high' : 'notice'} message={message} />;
  }
  return (
    <Field label={t('visit.time')} hideLabel error={error}>
      <Row role="radiogroup" aria-label={t('visit.time')} wrap align="stretch">
        {items.map(({ slotWindow, available }) => {
          const places = available > 0 ? t('visit.places', { count: available }) : t('visit.full');
          return (
            <View key={slotWindow} style={styles.slot}>
              <Chip
                label={format.slot(slotWindow)}
                grow
                caption={available <= FEW_PLACES ? places : undefined}
                aria-label={`${format.slot(slotWindow)}, ${places}`}
                disabled={available === 0}
                selected={slotWindow === value}
                onPress={() => onChange(slotWindow)}
              />
            </View>
          );
        })}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({ slot: { flexGrow: 1, minWidth: '30%' } });
