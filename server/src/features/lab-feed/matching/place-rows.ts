import { digestOf } from '../../../infra/digest';
import type { Request } from '../hl7/message';
import { intentOf, oneReplacesOther, replacesValue } from '../hl7/row-status';
import type { MatchedRequest, MatchedRow } from './match-catalogue';
import type { Memory, Place } from './memory';
import { entriesOf, isSameCode, type Entry, type Spot } from './spots';
import { surroundingsFinder, type Surroundings } from './surroundings';

export interface PlacedRow extends MatchedRow {
  request: Request;
  /** Undefined where it would be a guess which value the row is about. */
  key: string | undefined;
}

type Keys = Map<Entry, PlacedRow['key']>;

/** Of the rows that stand where others stood before. Only their order tells twins apart. */
function keysAtKnownPlaces(entries: Entry[], around: (entry: Entry) => Surroundings): Keys {
  const keys: Keys = new Map();
  for (const entry of entries) {
    const { row, digest } = entry;
    const { known, said, twins, twinStatuses } = around(entry);
    if (known.length === 0) continue;
    const inTurn = known[twins.indexOf(entry)];
    const mayRestate =
      twins.length > known.length && twinStatuses.some((twin) => oneReplacesOther(twin, row));
    if (twins.length >= known.length && !mayRestate) {
      if (inTurn) keys.set(entry, inTurn);
    } else if (known.length === 1 && intentOf(row) === 'withdrawal') {
      keys.set(entry, known[0]);
    } else {
      // With some missing or some there twice, a row is known only if it repeats what it said.
      const isFirstWord = said.size === 0 && row.status !== 'U' && !mayRestate;
      keys.set(entry, isFirstWord ? inTurn : said.get(digest)?.[0]?.key);
    }
  }
  return keys;
}

/** Two ordered panels that share an analyte each report it. */
const isSharedWith = (entry: Entry, other: Entry): boolean =>
  other.spot.analyteId === entry.spot.analyteId &&
  (other.digest === entry.digest || [entry, other].some(({ row }) => intentOf(row) === 'pending'));

/** An unknown value's key also names its trend, which urine and blood protein must not share. */
function keyMaker(places: Place[]): (spot: Spot) => string {
  const used = new Set(places.map(({ key }) => key));
  const turns = new Map<string, number>();
  return ({ analyteId, code, testId, service, specimen }) => {
    const name = `lab:${digestOf([code, testId, service, specimen])}`;
    let [key, turn] = [analyteId ?? name, turns.get(name) ?? 1];
    while (used.has(key)) key = `${name}:${++turn}`;
    turns.set(name, turn);
    used.add(key);
    return key;
  };
}

/**
 * Gives each row the key of its value. A row keeps its key from message to message, whichever
 * other rows come with it, so a correction to one isolate of three changes that one.
 */
export function placeRows(
  requests: MatchedRequest[],
  memory: Memory,
): { rows: PlacedRow[]; places: Place[] } {
  const entries = requests.flatMap(entriesOf);
  const around = surroundingsFinder(entries, memory);
  const keys = keysAtKnownPlaces(entries, around);
  const claimed = new Set(keys.values());
  const isFree = ({ key }: Place): boolean => !claimed.has(key);
  const places = [...memory.places];
  const newKey = keyMaker(places);

  function keyAtNewPlace(entry: Entry): PlacedRow['key'] {
    const { spot, row } = entry;
    const { relatedPlaces, relatedStatuses, inOtherTests } = around(entry);
    const key = relatedPlaces.find(isFree)?.key;
    if (key) return relatedPlaces.some((at) => isFree(at) && at.key !== key) ? undefined : key;

    // As a new row, it would stand beside a value that it may replace, or that may replace it.
    const mayReplace =
      replacesValue(row) && memory.places.some((at) => isSameCode(at, spot) && isFree(at));
    if (mayReplace || relatedStatuses.some((other) => oneReplacesOther(other, row))) return;

    const shared = inOtherTests.find((other) => keys.get(other) && isSharedWith(entry, other));
    return shared ? keys.get(shared) : newKey(spot);
  }

  for (const entry of entries.filter((each) => !keys.has(each))) {
    const key = keyAtNewPlace(entry);
    keys.set(entry, key);
    if (key === undefined) continue;
    claimed.add(key);
    places.push({ key, ...entry.spot });
  }
  return { rows: entries.map((entry) => ({ ...entry, key: keys.get(entry) })), places };
}
