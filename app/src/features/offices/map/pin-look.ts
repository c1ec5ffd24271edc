import type { ColorName } from '../../../ui/theme';
import type { Pin } from './map-props';

export const PIN_RIM = 3;
export const PIN_DOT = 10;

/** A pin is a disc with a rim. A cluster's holds its count, and an office's a dot. */
export const PIN_LOOKS: Record<Pin['kind'], { diameter: number; ground: ColorName; dot: boolean }> =
  {
    office: { diameter: 30, ground: 'accent', dot: true },
    selected: { diameter: 40, ground: 'text', dot: true },
    cluster: { diameter: 44, ground: 'accent', dot: false },
    user: { diameter: 22, ground: 'low', dot: false },
  };
