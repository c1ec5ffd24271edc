import 'leaflet/dist/leaflet.css';
import { Map as Leaflet } from 'leaflet';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useLab } from '../../../infra/use-lab';
import { IconButton } from '../../../ui/icon-button';
import { Column } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { makeStyles, radius, size as sizes, space } from '../../../ui/theme';
import { Line, PinMarker, Tiles } from './leaflet-layers';
import type { Camera, MapProps } from './map-props';

const CANVAS = { position: 'absolute', inset: 0, zIndex: 0, background: 'none' } as const;

// Tiles are sharp only at whole zooms. An animated move would miss if the map were resized meanwhile.
const show = (map: Leaflet, { centre, zoom }: Camera): Leaflet =>
  map.setView([centre.lat, centre.lng], Math.floor(zoom), { animate: false });

export function LeafletMap(props: MapProps): ReactNode {
  const { size, camera, onMoved, onLocate, pins, line, still } = props;
  const { t } = useTranslation('offices');
  const styles = useStyles();
  const lab = useLab();
  const canvas = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<Leaflet>();

  const report = useEffectEvent((moved: Leaflet) =>
    onMoved?.({ centre: moved.getCenter(), zoom: moved.getZoom() }),
  );
  const showFirstView = useEffectEvent((created: Leaflet) => setMap(show(created, camera)));

  useEffect(() => {
    const created = new Leaflet(canvas.current!, {
      // Leaflet's own credit takes HTML, and its zoom buttons are too small for a thumb.
      attributionControl: false,
      zoomControl: false,
      // A zoom animation that outlives its map throws when it ends.
      zoomAnimation: false,
      trackResize: false,
      keyboard: !still,
      worldCopyJump: true,
      minZoom: 2,
      maxZoom: 18,
    });
    created.on('moveend', () => report(created));
    showFirstView(created);
    return () => void created.remove();
  }, [still]);

  useEffect(() => void map?.invalidateSize(), [map, size]);
  useEffect(() => void (map && show(map, camera)), [map, camera]);

  const controls = [
    ...(onLocate ? [{ icon: LocateFixed, label: t('map.toMe'), onPress: onLocate }] : []),
    { icon: Plus, label: t('map.zoomIn'), onPress: () => map?.zoomIn() },
    { icon: Minus, label: t('map.zoomOut'), onPress: () => map?.zoomOut() },
  ];
  const corner = {
    width: space.sm + sizes.touch,
    height: space.sm + controls.length * sizes.touch,
  };
  return (
    <Column grow>
      <div
        ref={canvas}
        role="group"
        aria-label={t('map.label')}
        style={{ ...CANVAS, pointerEvents: still ? 'none' : 'auto' }}
      />
      {map && line && <Line map={map} points={line} />}
      {map && pins.map((pin) => <PinMarker key={pin.key} map={map} pin={pin} corner={corner} />)}
      {map && !!lab?.mapTileUrl && (
        <>
          <Tiles map={map} url={lab.mapTileUrl} />
          <Text variant="label" color="muted" style={styles.credit}>
            {lab.mapCredit}
          </Text>
        </>
      )}
      {!still && (
        <View style={styles.controls}>
          {controls.map((control) => (
            <IconButton key={control.label} {...control} />
          ))}
        </View>
      )}
    </Column>
  );
}

const useStyles = makeStyles((colors) => ({
  controls: {
    position: 'absolute',
    top: space.sm,
    right: space.sm,
    borderRadius: radius.card,
    boxShadow: `0 0 0 1px ${colors.hairline}`,
    backgroundColor: colors.surface,
  },
  credit: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    paddingHorizontal: space.sm,
    borderTopLeftRadius: radius.chip,
    backgroundColor: colors.surface,
  },
}));
