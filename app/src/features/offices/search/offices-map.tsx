import type { FoundOffice } from '@lab/core/rules/find-offices';
import { useMemo, useState, type ReactNode } from 'react';
import { cameraAround } from '../map/camera';
import { clusterPlaces } from '../map/clusters';
import { StreetMap } from '../map/map';
import { MapFrame } from '../map/map-frame';
import { MapPanel } from '../map/map-panel';
import type { MapSize, Pin } from '../map/map-props';
import { usePins } from '../map/use-pins';
import { OfficeCard } from './office-card';
import { SearchNotice } from './search-notice';
import type { Search } from './use-office-search';

const OFFICES_IN_FIRST_VIEW = 5;
const DISTRICT_ZOOM = 14;

interface Props {
  /** At least one. */
  found: FoundOffice[];
  search: Search;
}

interface ClusteredProps extends Props {
  size: MapSize;
  selectedId: string | undefined;
  onSelect: (id: string | undefined) => void;
}

function ClusteredMap({ found, search, size, selectedId, onSelect }: ClusteredProps): ReactNode {
  const pinOf = usePins();
  const { position } = search.location;
  const offices = useMemo(() => found.map(({ office }) => office), [found]);
  const groupsIn = useMemo(() => clusterPlaces(offices), [offices]);
  const [camera, setCamera] = useState(() => {
    const nearest = offices
      .slice(0, OFFICES_IN_FIRST_VIEW)
      .filter(({ cityId }) => cityId === offices[0]?.cityId);
    return cameraAround(search.origin ? [search.origin, ...nearest] : nearest, size);
  });
  const [shown, setShown] = useState(camera);

  const pins = groupsIn(shown, size).map((group): Pin => {
    if ('opened' in group) {
      const { id, count, opened } = group;
      return { ...pinOf.cluster(id, opened.centre, count), onPress: () => setCamera(opened) };
    }
    const office = group.place;
    if (office.id === selectedId)
      return { ...pinOf.office(office, 'selected'), onPress: () => onSelect(undefined) };
    return {
      ...pinOf.office(office),
      onPress() {
        onSelect(office.id);
        setCamera({ centre: office, zoom: shown.zoom });
      },
    };
  });

  return (
    <StreetMap
      size={size}
      camera={camera}
      onMoved={setShown}
      pins={[...pinOf.user(position), ...pins]}
      onLocate={
        position &&
        (() => setCamera({ centre: position, zoom: Math.max(shown.zoom, DISTRICT_ZOOM) }))
      }
    />
  );
}

export function OfficesMap({ found, search }: Props): ReactNode {
  const [selectedId, setSelectedId] = useState<string>();
  const selected = found.find(({ office }) => office.id === selectedId);
  return (
    <>
      <MapFrame>
        {(size) => (
          <ClusteredMap {...{ found, search, size, selectedId }} onSelect={setSelectedId} />
        )}
      </MapFrame>
      {(selected || search.area !== 'nearUser') && (
        <MapPanel>
          {selected ? (
            <OfficeCard found={selected} search={search} />
          ) : (
            <SearchNotice search={search} />
          )}
        </MapPanel>
      )}
    </>
  );
}
