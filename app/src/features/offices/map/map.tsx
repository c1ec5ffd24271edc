import type { Position } from '@lab/core/rules/distance';
import Constants from 'expo-constants';
import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import MapView, { Marker, Polyline, type LatLng, type Region } from 'react-native-maps';
import { Column } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { useColors, useScheme } from '../../../ui/theme';
import { spanOf, zoomOf } from './camera';
import type { Camera, MapProps, MapSize } from './map-props';
import { PinFace } from './pin-face';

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

function PhoneMap({ size, camera, onMoved, pins, line, still }: MapProps): ReactNode {
  const colors = useColors();
  const map = useRef<MapView>(null);
  // Android drops a move that comes before the map is ready.
  const [ready, setReady] = useState(false);

  const moveTo = useEffectEvent((to: Camera) => map.current?.animateToRegion(regionOf(to, size)));
  useEffect(() => {
    if (ready) moveTo(camera);
  }, [ready, camera]);

  function report({ latitude, longitude, longitudeDelta }: Region): void {
    // Android's span is negative across the date line.
    const degrees = longitudeDelta > 0 ? longitudeDelta : longitudeDelta + 360;
    onMoved?.({ centre: { lat: latitude, lng: longitude }, zoom: zoomOf(degrees, size) });
  }

  return (
    <MapView
      ref={map}
      style={StyleSheet.absoluteFill}
      initialRegion={regionOf(camera, size)}
      userInterfaceStyle={useScheme()}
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
      {line && (
        <Polyline coordinates={line.map(coordinate)} strokeColor={colors.accent} strokeWidth={5} />
      )}
      {pins.map((pin) => (
        <Marker
          key={pin.key}
          coordinate={coordinate(pin.position)}
          anchor={CENTRE}
          // Android draws the face into a bitmap, so TalkBack has only the title to read.
          title={Platform.select({ android: pin.label })}
          zIndex={pin.kind === 'selected' ? 1 : 0}
          onPress={pin.onPress}
        >
          <PinFace pin={pin} />
        </Marker>
      ))}
    </MapView>
  );
}

export function StreetMap(props: MapProps): ReactNode {
  const { t } = useTranslation('offices');
  const scheme = useScheme();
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
  // Android reads the colour scheme only when it creates the map.
  return <PhoneMap key={scheme} {...props} />;
}
