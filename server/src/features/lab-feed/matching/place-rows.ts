import type { Request } from '../hl7/message';
import { intentOf, oneReplacesOther, replacesValue } from '../hl7/row-status';
import type { MatchedRequest, MatchedRow } from './match-catalogue';
import type { Memory, Place } from './memory';
import { entriesOf, isSameCode, isSameSpot, mayBeAbout, type Entry, type Spot } from './spots';
import { statementDigest } from './statement';

export interface PlacedRow extends MatchedRow {
  request: Request;
  /** Undefined where it would be a guess which value the row is about. */
  key: string | undefined;
}

type Keys = Map<Entry, PlacedRow['key']>;

const entryDigest = ({ row, request }: Entry): string => statementDigest(row, request);

/** Of the rows that stand where others stood before. Only their order tells twins apart. */
function keysAtKnownPlaces(entries: Entry[], { places, statements }: Memory): Keys {
  const keys: Keys = new Map();
  for (const entry of entries) {
    const { row, spot } = entry;
    const known = places.filter((place) => isSameSpot(place, spot)).map(({ key }) => key);
    if (known.length === 0) continue;
    const twins = entries.filter((other) => isSameSpot(other.spot, spot));
    const inTurn = known[twins.indexOf(entry)];
    const mayRestate =
      twins.length > known.length && twins.some((twin) => oneReplacesOther(twin.row, row));
    if (twins.length >= known.length && !mayRestate) {
      if (inTurn) keys.set(entry, inTurn);
    } else if (known.length === 1 && intentOf(row) === 'withdrawal') {
      keys.set(entry, known[0]);
    } else {
      // With some missing or some there twice, a row is known only if it repeats what it said.
      const theirs = new Set(known);
      const said = statements.filter(({ key, intent }) => theirs.has(key) && intent !== 'pending');
      const isFirstWord = said.length === 0 && row.status !== 'U' && !mayRestate;
      const own = entryDigest(entry);
      keys.set(entry, isFirstWord ? inTurn : said.find(({ digest }) => digest === own)?.key);
    }
  }
  return keys;
}

/** Two ordered panels that share an analyte each report it. */
const isSharedWith = (entry: Entry, other: Entry): boolean =>
  other.spot.service !== entry.spot.service &&
  other.spot.analyteId === entry.spot.analyteId &&
  ([entry, other].some(({ row }) => intentOf(row) === 'pending') ||
    entryDigest(other) === entryDigest(entry));

function newKey({ analyteId, code }: Spot, usedKeys: Set<string>): string {
  let key = analyteId ?? `lab:${code}`;
  for (let turn = 2; usedKeys.has(key); turn++) key = `lab:${code}:${turn}`;
  return key;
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
  const keys = keysAtKnownPlaces(entries, memory);
  const claimed = new Set(keys.values());
  const places = [...memory.places];
  const usedKeys = new Set(places.map(({ key }) => key));

  function keyAtNewPlace(entry: Entry): PlacedRow['key'] {
    const { spot, row } = entry;
    const free = memory.places.filter((at) => isSameCode(at, spot) && !claimed.has(at.key));
    const fitting = new Set(free.filter((at) => mayBeAbout(entry, at)).map(({ key }) => key));
    if (fitting.size > 0) return fitting.size === 1 ? [...fitting][0] : undefined;

    // As a new row, it would stand beside a value that it may replace, or that may replace it.
    if (replacesValue(row) && free.length > 0) return undefined;
    const related = entries.filter((other) => mayBeAbout(entry, other.spot));
    if (related.some((other) => oneReplacesOther(other.row, row))) return undefined;

    const shared = related.find((other) => keys.get(other) && isSharedWith(entry, other));
    return shared ? keys.get(shared) : newKey(spot, usedKeys);
  }

  for (const entry of entries.filter((each) => !keys.has(each))) {
    const key = keyAtNewPlace(entry);
    keys.set(entry, key);
    if (key === undefined) continue;
    claimed.add(key);
    usedKeys.add(key);
    places.push({ key, ...entry.spot });
  }
  return { rows: entries.map((entry) => ({ ...entry, key: keys.get(entry) })), places };
}
