import type { Office } from '@lab/core/api/offices';
import { useMemo, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useOnline } from '../../../infra/connection';
import { useLab } from '../../../infra/use-lab';
import { radius } from '../../../ui/theme';
import { STREET_ZOOM } from '../map/camera';
import { StreetMap } from '../map/map';
import { MapFrame } from '../map/map-frame';
import { usePins } from '../map/use-pins';

export function MapPreview({ office }: { office: Office }): ReactNode {
  const pin = usePins().office(office);
  const camera = useMemo(() => ({ centre: office, zoom: STREET_ZOOM }), [office]);
  const hasStreets = !!useLab()?.mapTileUrl || Platform.OS !== 'web';
  // A lone pin says nothing, and the screen's own banner already says "No connection".
  if (!useOnline() || !hasStreets) return null;
  return (
    <View style={styles.preview}>
      <MapFrame>{(size) => <StreetMap still size={size} camera={camera} pins={[pin]} />}</MapFrame>
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { height: 160, borderRadius: radius.card, overflow: 'hidden' },
});
