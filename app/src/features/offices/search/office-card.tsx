import type { FoundOffice } from '@lab/core/rules/find-offices';
import { router } from 'expo-router';
import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormat } from '../../../i18n/use-format';
import { useMe } from '../../../infra/use-me';
import { Badge } from '../../../ui/badge';
import { Card } from '../../../ui/card';
import { Row } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { space } from '../../../ui/theme';
import { Touchable } from '../../../ui/touchable';
import { useCity } from '../../cities/use-cities';
import { allowsRoutes } from '../location/use-location';
import { OfficeActions } from '../office-actions';
import { OpeningStatusLine } from '../opening-status';
import type { Search } from './use-office-search';

export function OfficeCard({ found, search }: { found: FoundOffice; search: Search }): ReactNode {
  const { office, distanceMeters } = found;
  const { t } = useTranslation('offices');
  const format = useFormat();
  const me = useMe();
  const city = useCity(office.cityId);
  const address = format.address(office);
  const distance = distanceMeters !== null && format.distance(distanceMeters);
  const offers = [
    ...format.pick(office.services, office.servicesEn),
    ...(office.homeService ? [t('filters.homeService')] : []),
    ...new Set(format.pick(office.doctors, office.doctorsEn).map(({ specialty }) => specialty)),
  ];
  return (
    <Card gap="md">
      <Touchable onPress={() => router.navigate(`/offices/${office.id}`)} style={styles.summary}>
        <Row wrap justify="space-between" align="baseline" style={styles.heading}>
          <Text strong>
            {city && city.id !== me.cityId ? `${format.name(city)}, ${address}` : address}
          </Text>
          {distance && (
            <Text variant="secondary" color="muted">
              {search.area === 'nearUser' ? distance : t('fromCentre', { distance })}
            </Text>
          )}
        </Row>
        <Row wrap justify="space-between">
          <OpeningStatusLine status={search.statusOf(office)} />
          {office.id === me.chosenOfficeId && <Badge icon={Star} label={t('mine.badge')} />}
        </Row>
        {offers.length > 0 && (
          <Text variant="secondary" color="muted" numberOfLines={2}>
            {offers.join('\u00A0· ')}
          </Text>
        )}
      </Touchable>
      <OfficeActions inCard office={office} canRoute={allowsRoutes(search.location)} />
    </Card>
  );
}

const styles = StyleSheet.create({
  // Reaches the card's edges, so that a tap beside the words counts.
  summary: {
    gap: space.sm,
    margin: -space.lg,
    marginBottom: 0,
    padding: space.lg,
    paddingBottom: space.xs,
  },
  heading: { rowGap: 0 },
});
