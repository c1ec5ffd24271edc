import type { Office } from '@lab/core/api/offices';
import { findOffices } from '@lab/core/rules/find-offices';
import { openingStatusAt } from '@lab/core/rules/opening-hours';
import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../i18n/use-format';
import { useMe } from '../../../infra/use-me';
import { Badge } from '../../../ui/badge';
import { Button } from '../../../ui/button';
import { Card } from '../../../ui/card';
import { OfflineBanner } from '../../../ui/offline-banner';
import { Screen } from '../../../ui/screen';
import { Text } from '../../../ui/text';
import { useCity } from '../../cities/use-cities';
import { spacedPhone } from '../../sign-in/spaced-phone';
import { LocationBanner } from '../location/location-banner';
import { allowsRoutes, useLocation } from '../location/use-location';
import { OfficeActions } from '../office-actions';
import { OpeningStatusLine } from '../opening-status';
import { useChooseOffice } from '../use-choose-office';
import { useMinute } from '../use-minute';
import { useOffices } from '../use-offices';
import { WithOffice } from '../with-office';
import { MapPreview } from './map-preview';
import { Doctors, Services } from './office-offers';
import { WeeklyHours } from './weekly-hours';

function MyOffice({ office }: { office: Office }): ReactNode {
  const { t } = useTranslation('offices');
  const { choose, saving } = useChooseOffice();
  if (useMe().chosenOfficeId === office.id) return <Badge icon={Star} label={t('mine.badge')} />;
  return (
    <Button
      compact
      needsNetwork
      variant="outline"
      icon={Star}
      label={t('mine.choose')}
      loading={saving}
      onPress={() => choose(office)}
    />
  );
}

function OfficeDetail({ office }: { office: Office }): ReactNode {
  const { t } = useTranslation('offices');
  const format = useFormat();
  const offices = useOffices();
  const city = useCity(office.cityId);
  const location = useLocation();
  const now = useMinute();
  const { position } = location;
  const meters = findOffices([office], { position, city }, now)[0]?.distanceMeters;
  const whereabouts = [
    city && format.name(city),
    meters != null && t(position ? 'fromYou' : 'fromCentre', { distance: format.distance(meters) }),
  ];
  return (
    <Screen
      title={format.name(office)}
      back="/offices"
      footer={<OfficeActions office={office} canRoute={allowsRoutes(location)} />}
    >
      <OfflineBanner query={offices} />
      <MapPreview office={office} />
      <Card>
        <Text selectable variant="heading">
          {format.address(office)}
        </Text>
        <Text variant="secondary" color="muted">
          {whereabouts.filter(Boolean).join(' · ')}
        </Text>
        <OpeningStatusLine status={openingStatusAt(now)(office)} />
        <Text selectable>{spacedPhone(office.phone)}</Text>
        <MyOffice office={office} />
      </Card>
      <LocationBanner location={location} />
      <WeeklyHours office={office} now={now} />
      <Services office={office} />
      <Doctors office={office} />
    </Screen>
  );
}

export const OfficeScreen = (): ReactNode => (
  <WithOffice>{(office) => <OfficeDetail office={office} />}</WithOffice>
);
