import type { TravelMode } from '@lab/core/api/route';
import type { Member, Tags } from './decode-block';

/** Bits for the directions in which a way may be used, relative to the order of its nodes. */
export const FORWARD = 1;
export const BACKWARD = 2;
const CLOSED = 0;
const BOTH_WAYS = FORWARD | BACKWARD;

export interface TurnRestriction {
  /** `no` bans this turn, `only` bans the others. */
  kind: 'no' | 'only';
  fromWays: number[];
  viaNode: number | undefined;
  viaWays: number[];
  toWays: number[];
}

const setOf = (words: string): ReadonlySet<string | undefined> => new Set(words.split(/\s+/));

const STREETS = `trunk trunk_link primary primary_link secondary secondary_link tertiary
  tertiary_link unclassified residential living_street service road`;
const HIGHWAYS = {
  walking: setOf(
    `${STREETS} track pedestrian footway path steps cycleway bridleway corridor platform`,
  ),
  driving: setOf(`${STREETS} motorway motorway_link`),
};
const ACCESS_KEYS = {
  walking: ['foot', 'access'],
  driving: ['motorcar', 'motor_vehicle', 'vehicle', 'access'],
};
const NO_ACCESS = setOf(
  'no private permit military emergency delivery agricultural forestry use_sidepath',
);
const STOPS_WALKERS = setOf('wall fence');
const LETS_CARS_PASS = setOf(`gate lift_gate swing_gate sliding_gate toll_booth border_control
  cattle_grid entrance height_restrictor kerb no`);
const YES = setOf('yes true 1');
const ROUNDABOUTS = setOf('roundabout circular');

function access(tags: Tags, mode: TravelMode): string | undefined {
  const key = ACCESS_KEYS[mode].find((each) => tags.has(each));
  return key && tags.get(key);
}

function drivingDirections(tags: Tags): number {
  if (tags.get('area') === 'yes' || tags.get('service') === 'emergency_access') return CLOSED;
  const oneway = tags.get('oneway');
  if (oneway === undefined) {
    const implied = ROUNDABOUTS.has(tags.get('junction')) || tags.get('highway') === 'motorway';
    return implied ? FORWARD : BOTH_WAYS;
  }
  if (oneway === 'reversible') return CLOSED;
  if (oneway === '-1') return BACKWARD;
  return YES.has(oneway) ? FORWARD : BOTH_WAYS;
}

export function wayDirections(tags: Tags, mode: TravelMode): number {
  if (!HIGHWAYS[mode].has(tags.get('highway')) || NO_ACCESS.has(access(tags, mode))) return CLOSED;
  if (mode === 'driving') return drivingDirections(tags);
  return tags.get('motorroad') === 'yes' ? CLOSED : BOTH_WAYS;
}

export function nodeBlocks(tags: Tags, mode: TravelMode): boolean {
  const barrier = tags.get('barrier');
  if (barrier === undefined) return false;
  const value = access(tags, mode);
  if (value !== undefined) return NO_ACCESS.has(value);
  return mode === 'walking' ? STOPS_WALKERS.has(barrier) : !LETS_CARS_PASS.has(barrier);
}

/** What a relation forbids to cars, if anything. */
export function turnRestriction(tags: Tags, members: Member[]): TurnRestriction | undefined {
  if (tags.get('type') !== 'restriction') return undefined;
  const kind = (tags.get('restriction:motorcar') ?? tags.get('restriction'))?.split('_')[0];
  if (kind !== 'no' && kind !== 'only') return undefined;
  if (/\bmotorcar\b/.test(tags.get('except') ?? '')) return undefined;

  const ids = (role: string, type: Member['type']): number[] =>
    members.filter((member) => member.role === role && member.type === type).map(({ id }) => id);
  const [viaNode] = ids('via', 'node');
  const viaWays = ids('via', 'way');
  if (viaNode === undefined && viaWays.length === 0) return undefined;
  return { kind, fromWays: ids('from', 'way'), viaNode, viaWays, toWays: ids('to', 'way') };
}
