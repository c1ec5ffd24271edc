import type { Position } from '@lab/core/rules/distance';

export interface Pin {
  /** A pin is drawn once, so whatever changes its look or name must change its key. */
  key: string;
  kind: 'office' | 'selected' | 'cluster' | 'user';
  position: Position;
  /** Its accessible name. */
  label: string;
  /** Written on a cluster. */
  count?: number;
  onPress?: () => void;
}

/** What a map shows. At zoom 0 the world is 256 points wide, and each step doubles that. */
export interface Camera {
  centre: Position;
  zoom: number;
}

export interface MapSize {
  width: number;
  height: number;
}

/** What the phone's map and the browser's have in common. */
export interface MapProps {
  size: MapSize;
  /** The map goes here whenever this is a new object. In between, the user moves it. */
  camera: Camera;
  onMoved?: (camera: Camera) => void;
  pins: readonly Pin[];
  line?: readonly Position[];
  /** Gives the map a button that goes to the user's position. */
  onLocate?: () => void;
  /** A picture, which leaves gestures to the screen around it. */
  still?: boolean;
}
