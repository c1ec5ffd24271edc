import { analytes } from './analytes';
import { cities } from './cities';
import type { Kind } from './kind';
import { offices } from './offices';
import { prices } from './prices';
import { promotions } from './promotions';
import { ranges } from './ranges';
import { tests } from './tests';

const KINDS = { cities, tests, analytes, ranges, prices, promotions, offices };

export type KindName = keyof typeof KINDS;

/** In the order in which a new lab loads them. */
export const KIND_NAMES = Object.keys(KINDS) as KindName[];

export const kindNamed = (name: KindName): Kind<object> => KINDS[name];
