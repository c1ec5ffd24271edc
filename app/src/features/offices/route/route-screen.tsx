import type { Office } from '@lab/core/api/offices';
import type { TravelMode } from '@lab/core/api/route';
import { metersBetween, type Position } from '@lab/core/rules/distance';
import Car from 'lucide-react-native/icons/car';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Footprints from 'lucide-react-native/icons/footprints';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../i18n/use-format';
import { openMaps } from '../../../infra/open-link';
import { Button } from '../../../ui/button';
import { Column } from '../../../ui/layout';
import { Screen } from '../../../ui/screen';
import { Segmented } from '../../../ui/segmented';
import { LocationBanner } from '../location/location-banner';
import { useLocation } from '../location/use-location';
import { cameraAround } from '../map/camera';
import { StreetMap } from '../map/map';
import { MapFrame } from '../map/map-frame';
import { MapPanel } from '../map/map-panel';
import type { MapSize } from '../map/map-props';
import { usePins } from '../map/use-pins';
import { WithOffice } from '../with-office';
import { RouteSummary } from './route-summary';
import { useRoute } from './use-route';

const WALKABLE_METERS = 2000;

interface RouteMapProps {
  size: MapSize;
  office: Office;
  from: Position | undefined;
  line: Position[] | undefined;
}

function RouteMap({ size, office, from, line }: RouteMapProps): ReactNode {
  const pinOf = usePins();
  const camera = useMemo(
    () => cameraAround([office, from ?? office, ...(line ?? [])], size),
    [office, from, line, size],
  );
  const pins = [...pinOf.user(from), pinOf.office(office)];
  return <StreetMap size={size} camera={camera} pins={pins} line={line} />;
}

function RouteTo({ office }: { office: Office }): ReactNode {
  const { t } = useTranslation('offices');
  const address = useFormat().address(office);
  const location = useLocation();
  const from = location.position;
  const [chosenMode, setMode] = useState<TravelMode>();
  const isFar = from && metersBetween(from, office) > WALKABLE_METERS;
  const mode = chosenMode ?? (isFar ? 'driving' : 'walking');
  const route = useRoute(from, office, mode);
  return (
    <Screen
      title={t('route.title')}
      subtitle={address}
      back={`/offices/${office.id}`}
      scroll={false}
      pinned={
        <Segmented<TravelMode>
          label={t('route.mode')}
          value={mode}
          onChange={setMode}
          options={[
            { value: 'walking', label: t('route.walking'), icon: Footprints },
            { value: 'driving', label: t('route.driving'), icon: Car },
          ]}
        />
      }
    >
      <MapFrame>
        {(size) => <RouteMap size={size} office={office} from={from} line={route.data} />}
      </MapFrame>
      <MapPanel>
        <Column gap="xs" aria-live="polite">
          {from ? (
            <RouteSummary route={route} mode={mode} />
          ) : (
            <LocationBanner location={location} />
          )}
        </Column>
        <Button
          variant={route.isError ? 'primary' : 'tinted'}
          icon={ExternalLink}
          label={t('route.openMaps')}
          onPress={() => openMaps(office, address)}
        />
      </MapPanel>
    </Screen>
  );
}

export const RouteScreen = (): ReactNode => (
  <WithOffice>{(office) => <RouteTo office={office} />}</WithOffice>
);
