import type { Position } from '@lab/core/rules/distance';
import { bounds, divIcon, marker, polyline, tileLayer, type Map as Leaflet } from 'leaflet';
import { useEffect, useEffectEvent } from 'react';
import { fonts, size, typography, useColors, useScheme, type Colors } from '../../../ui/theme';
import type { MapSize, Pin } from './map-props';
import { PIN_DOT, PIN_LOOKS, PIN_RIM } from './pin-look';

const TILE_FILTERS = {
  light: 'saturate(0.6)',
  dark: 'invert(1) hue-rotate(180deg) saturate(0.4) brightness(0.9)',
};

export function Tiles({ map, url }: { map: Leaflet; url: string }): null {
  const scheme = useScheme();
  useEffect(() => {
    // Our pages send no referrer, and OpenStreetMap's servers refuse a request without one.
    const layer = tileLayer(url, { referrerPolicy: 'strict-origin' }).addTo(map);
    layer.getContainer()?.style.setProperty('filter', TILE_FILTERS[scheme]);
    return () => void layer.remove();
  }, [map, url, scheme]);
  return null;
}

export function Line({ map, points }: { map: Leaflet; points: readonly Position[] }): null {
  const color = useColors().accent;
  useEffect(() => {
    const layer = polyline([...points], { color, weight: 5, interactive: false }).addTo(map);
    return () => void layer.remove();
  }, [map, points, color]);
  return null;
}

function drawFace(kind: Pin['kind'], count: number | undefined, colors: Colors): HTMLElement {
  const { diameter, ground, dot } = PIN_LOOKS[kind];
  const face = document.createElement('div');
  face.textContent = count?.toString() ?? '';
  face.style.cssText = `
    position: absolute; inset: ${(size.touch - diameter) / 2}px; display: grid; place-content: center;
    border: ${PIN_RIM}px solid ${colors.surface}; border-radius: 50%; background: ${colors[ground]};
    box-shadow: 0 1px 4px ${colors.scrim};
    color: ${colors.onAccent}; font: ${typography.label.fontSize}px ${fonts.strong}`;
  if (dot) {
    face.appendChild(document.createElement('div')).style.cssText =
      `padding: ${PIN_DOT / 2}px; border-radius: 50%; background: ${colors.surface}`;
  }
  return face;
}

interface PinProps {
  map: Leaflet;
  pin: Pin;
  /** What the controls take of the top right corner. */
  corner: MapSize;
}

export function PinMarker({ map, pin, corner: { width, height } }: PinProps): null {
  const colors = useColors();
  const { kind, label, count } = pin;
  const { lat, lng } = pin.position;
  const interactive = pin.onPress !== undefined;
  const press = useEffectEvent(() => {
    // A pressed pin is replaced, and the keyboard's place on the page would go with it.
    map.getContainer().focus({ preventScroll: true });
    pin.onPress?.();
  });

  useEffect(() => {
    const html = drawFace(kind, count, colors);
    const layer = marker([lat, lng], {
      icon: divIcon({ html, className: '', iconSize: [size.touch, size.touch] }),
      interactive,
      keyboard: interactive,
      zIndexOffset: kind === 'selected' ? 1000 : 0,
    })
      .on('click', () => press())
      .on('keypress', ({ originalEvent }) => {
        if (['Enter', ' '].includes(originalEvent.key)) press();
      })
      .addTo(map);
    const element = layer.getElement()!;
    element.setAttribute('role', interactive ? 'button' : 'img');
    element.setAttribute('aria-label', label);
    // A sliver of a pin is no target for a thumb, and no stop for the keyboard.
    function restOutOfSight(): void {
      const { x, y } = map.getSize();
      const centre = map.latLngToContainerPoint([lat, lng]);
      element.inert =
        !bounds([0, 0], [x, y]).contains(centre) ||
        bounds([x - width, 0], [x, height]).contains(centre);
    }
    restOutOfSight();
    map.on('moveend', restOutOfSight);
    return () => {
      map.off('moveend', restOutOfSight);
      layer.remove();
    };
  }, [map, kind, label, count, lat, lng, interactive, colors, width, height]);
  return null;
}
