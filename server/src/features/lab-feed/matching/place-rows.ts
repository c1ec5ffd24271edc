import type { Request } from '../hl7/message';
import { intentOf, isAttachment } from '../hl7/row-status';
import type { MatchedRequest, MatchedRow } from './match-catalogue';
import type { Memory, Place } from './memory';
import { statementDigest } from './statement';

export interface PlacedRow extends MatchedRow {
  request: Request;
  /** Undefined where the row could be about more than one earlier value. */
  key: string | undefined;
}

type Spot = Omit<Place, 'key'>;
type Entry = MatchedRow & { request: Request; spot: Spot };

function isSameCode(a: Spot, b: Spot): boolean {
  if (a.analyteId && b.analyteId) return a.analyteId === b.analyteId;
  // One code may be our analyte under one test, and something else under another.
  const isNamesake = a.analyteId !== b.analyteId && a.testId && b.testId && a.testId !== b.testId;
  return a.code === b.code && !isNamesake;
}

const isSameSpot = (a: Spot, b: Spot): boolean =>
  isSameCode(a, b) && a.subId === b.subId && a.filler === b.filler && a.service === b.service;

const subIdsAgree = (a: Spot, b: Spot): boolean => !a.subId || !b.subId || a.subId === b.subId;

const entryDigest = ({ row, request }: Entry): string => statementDigest(row, request);

function entriesOf({ request, named, test, rows }: MatchedRequest): Entry[] {
  const { code: service, filler, parent } = request;
  const reflex = request.reflex && !named;
  return rows.map((matched) => {
    const { row, analyte } = matched;
    const subId = parent.subId ? `${parent.subId}/${row.subId}` : row.subId;
    // An attachment often has the code of the value that it illustrates.
    const what = isAttachment(row)
      ? { code: `attachment ${row.code}`, analyteId: null }
      : { code: row.code, analyteId: analyte?.id ?? null };
    const spot = { ...what, subId, service, filler, reflex, testId: test?.id ?? null };
    return { ...matched, request, spot };
  });
}

/**
 * Gives each row the key of its value. A row keeps its key from message to message, whichever
 * other rows come with it, so a correction to one isolate of three changes that one.
 */
export function placeRows(
  requests: MatchedRequest[],
  { places: earlier, statements }: Memory,
): { rows: PlacedRow[]; places: Place[] } {
  const entries = requests.flatMap(entriesOf);
  const places = [...earlier];
  const keys = new Map<Entry, string | undefined>();
  const usedKeys = new Set(earlier.map(({ key }) => key));

  for (const entry of entries) {
    const known = earlier.filter((place) => isSameSpot(place, entry.spot)).map(({ key }) => key);
    const twins = entries.filter(({ spot }) => isSameSpot(spot, entry.spot));
    const inTurn = known[twins.indexOf(entry)];
    if (inTurn === undefined) continue;
    keys.set(entry, inTurn);
    if (twins.length >= known.length) continue;
    // Only their order told these rows apart, and now some are missing.
    const theirs = new Set(known);
    const said = statements.filter(({ key, intent }) => theirs.has(key) && intent !== 'pending');
    if (said.length === 0 && entry.row.status !== 'U') continue;
    const own = entryDigest(entry);
    keys.set(entry, said.find(({ digest }) => digest === own)?.key);
  }
  const claimed = new Set(keys.values());

  function newKey({ analyteId, code }: Spot): string {
    let key = analyteId ?? `lab:${code}`;
    for (let turn = 2; usedKeys.has(key); turn++) key = `lab:${code}:${turn}`;
    return key;
  }

  /** For a row that stands where none stood before. */
  function keyFor(entry: Entry): string | undefined {
    const { spot, row, analyte } = entry;
    const isRelated = (other: Spot): boolean =>
      other.reflex || spot.reflex
        ? other.filler === spot.filler && other.service === spot.service
        : other.service === spot.service || !!analyte?.ordered;
    const free = earlier.filter((place) => isSameCode(place, spot) && !claimed.has(place.key));
    const related = free.filter(isRelated);
    const fitting = new Set(related.filter((at) => subIdsAgree(at, spot)).map(({ key }) => key));
    if (fitting.size > 0) return fitting.size === 1 ? [...fitting][0] : undefined;

    // As a new row, it would leave standing a value that it may be meant to replace.
    if (['C', 'A', 'W', 'D'].includes(row.status) && free.length > 0) return undefined;

    // Two ordered panels that share an analyte each report it.
    const shared = entries.find(
      (other) =>
        analyte?.ordered &&
        other.request !== entry.request &&
        other.spot.analyteId === spot.analyteId &&
        keys.get(other) &&
        subIdsAgree(other.spot, spot) &&
        isRelated(other.spot) &&
        other.spot.service !== spot.service &&
        (intentOf(other.row) === 'pending' ||
          intentOf(row) === 'pending' ||
          entryDigest(other) === entryDigest(entry)),
    );
    return shared ? keys.get(shared) : newKey(spot);
  }

  for (const entry of entries.filter((each) => !keys.has(each))) {
    const key = keyFor(entry);
    keys.set(entry, key);
    if (key === undefined) continue;
    claimed.add(key);
    usedKeys.add(key);
    places.push({ key, ...entry.spot });
  }
  return { rows: entries.map((entry) => ({ ...entry, key: keys.get(entry) })), places };
}
