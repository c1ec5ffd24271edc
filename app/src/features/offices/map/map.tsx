import type { Position } from '@lab/core/rules/distance';
import Constants from 'expo-constants';
import { useIsFocused } from 'expo-router';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import {
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import MapView, { Marker, Polyline, type LatLng, type Region } from 'react-native-maps';
import { IconButton } from '../../../ui/icon-button';
import { Column } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { space, useColors, useScheme } from '../../../ui/theme';
import { spanOf, zoomOf } from './camera';
import type { Camera, MapProps, MapSize, Pin } from './map-props';
import { PinFace } from './pin-face';
import { useNewestLast } from './use-newest-last';

const CENTRE = { x: 0.5, y: 0.5 };

const coordinate = ({ lat, lng }: Position): LatLng => ({ latitude: lat, longitude: lng });

function regionOf(camera: Camera, size: MapSize): Region {
  const span = spanOf(camera, size);
  return {
    ...coordinate(camera.centre),
    // Apple's map throws on a region that reaches past a pole.
    latitudeDelta: Math.min(span.lat, 2 * (90 - Math.abs(camera.centre.lat))),
    longitudeDelta: Math.min(span.lng, 359),
  };
}

const markerOf = (pin: Pin): ReactElement => (
  <Marker
    key={pin.key}
    coordinate={coordinate(pin.position)}
    anchor={CENTRE}
    // Android draws the face into a bitmap, so TalkBack has only the title to read.
    title={Platform.select({ android: pin.label })}
    onPress={pin.onPress}
  >
    <PinFace pin={pin} />
  </Marker>
);

const polylineOf = (line: readonly Position[], color: string): ReactElement => (
  <Polyline key="line" coordinates={line.map(coordinate)} strokeColor={color} strokeWidth={5} />
);

function PhoneMap({ size, camera, onMoved, pins, line, still }: MapProps): ReactNode {
  const { accent } = useColors();
  const scheme = useScheme();
  const isFocused = useIsFocused();
  const map = useRef<MapView>(null);
  // Android drops a move that comes before the map is ready.
  const [ready, setReady] = useState(false);
  const [left, setLeft] = useState<{ camera: Camera; region: Region }>();
  const features = useNewestLast([
    ...(line ? [polylineOf(line, accent)] : []),
    ...pins.map(markerOf),
  ]);

  const moveTo = useEffectEvent((to: Camera) => map.current?.animateToRegion(regionOf(to, size)));
  useEffect(() => {
    if (ready) moveTo(camera);
  }, [ready, camera]);

  function report(region: Region): void {
    setLeft({ camera, region });
    const { latitude, longitude, longitudeDelta } = region;
    // Android's span is negative across the date line.
    const degrees = longitudeDelta > 0 ? longitudeDelta : longitudeDelta + 360;
    onMoved?.({ centre: { lat: latitude, lng: longitude }, zoom: zoomOf(degrees, size) });
  }

  // Android loses track of what is added to or taken from the map of a covered screen.
  if (!isFocused && Platform.OS === 'android') return null;
  return (
    <MapView
      // Android reads the colour scheme only when it creates the map.
      key={scheme}
      ref={map}
      style={StyleSheet.absoluteFill}
      initialRegion={left?.camera === camera ? left.region : regionOf(camera, size)}
      userInterfaceStyle={scheme}
      onMapReady={() => setReady(true)}
      onRegionChangeComplete={report}
      scrollEnabled={!still}
      zoomEnabled={!still}
      // The zoom is worked out from the region's width, which turning or tilting would change.
      rotateEnabled={false}
      pitchEnabled={false}
      moveOnMarkerPress={false}
      toolbarEnabled={false}
    >
      {features}
    </MapView>
  );
}

export function StreetMap(props: MapProps): ReactNode {
  const { t } = useTranslation('offices');
  // Google's map ends the whole app if the build has no key.
  if (Platform.OS === 'android' && Constants.expoConfig?.extra?.lacksGoogleMapsKey) {
    return (
      <Column grow justify="center">
        <Text color="muted" align="center">
          {t('map.unavailable')}
        </Text>
      </Column>
    );
  }
  return (
    <>
      <PhoneMap {...props} />
      {props.onLocate && (
        <View style={styles.corner}>
          <IconButton
            variant="outline"
            icon={LocateFixed}
            label={t('map.toMe')}
            onPress={props.onLocate}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  corner: { position: 'absolute', top: space.md, right: space.lg },
});
