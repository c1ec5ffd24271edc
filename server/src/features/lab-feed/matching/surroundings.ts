import { addTo, groupBy } from '@lab/core/group-by';
import type { Row } from '../hl7/message';
import { statementFinder, type Memory, type Place, type Statement } from './memory';
import { isSameSpot, mayBeAbout, type Entry, type Spot } from './spots';

/** All that decides the keys of the rows at one spot. */
export interface Surroundings {
  /** The keys of the values that stood at it before. */
  known: string[];
  /** What the lab has said of those, by digest. Preliminary values don't count. */
  said: Map<string, Statement[]>;
  /** The rows that stand at it now, and one of them for each status. */
  twins: Entry[];
  twinStatuses: Row[];
  /** The earlier values that its rows may speak of. */
  relatedPlaces: Place[];
  /** Of this message's rows that they may speak of: one for each status, and other tests' ones. */
  relatedStatuses: Row[];
  inOtherTests: Entry[];
}

const namesOf = ({ code, analyteId }: Spot): string[] =>
  analyteId ? [`code ${code}`, `analyte ${analyteId}`] : [`code ${code}`];

/** Narrows `items`, in their order, to those whose code and sub-id may agree with a spot's. */
function nearbyFinder<Item>(items: Item[], spotOf: (item: Item) => Spot): (spot: Spot) => Item[] {
  const positions = new Map<string, number[]>();
  for (const [position, spot] of items.map(spotOf).entries()) {
    for (const name of namesOf(spot)) {
      addTo(positions, name, position);
      addTo(positions, `${name}|${spot.subId}`, position);
    }
  }
  return (spot) => {
    const found = namesOf(spot)
      .flatMap((name) => (spot.subId ? [`${name}|${spot.subId}`, `${name}|`] : name))
      .flatMap((label) => positions.get(label) ?? []);
    return [...new Set(found)].sort((a, b) => a - b).map((position) => items[position]!);
  };
}

const oneOfEachStatus = (entries: Entry[]): Row[] => [
  ...new Map(entries.map(({ row }) => [row.status, row])).values(),
];

/** Works each spot out once, and from its neighbours alone, so a long message stays cheap. */
export function surroundingsFinder(
  entries: Entry[],
  memory: Memory,
): (entry: Entry) => Surroundings {
  const placesNear = nearbyFinder(memory.places, (place) => place);
  const entriesNear = nearbyFinder(entries, ({ spot }) => spot);
  const saidOf = statementFinder(memory.statements);

  function survey(entry: Entry): Surroundings {
    const { spot } = entry;
    const [places, others] = [placesNear(spot), entriesNear(spot)];
    const known = places.filter((place) => isSameSpot(place, spot)).map(({ key }) => key);
    const said = known.flatMap(saidOf).filter(({ intent }) => intent !== 'pending');
    const twins = others.filter((other) => isSameSpot(other.spot, spot));
    const related = others.filter((other) => mayBeAbout(entry, other.spot));
    return {
      known,
      said: groupBy(said, ({ digest }) => digest),
      twins,
      twinStatuses: oneOfEachStatus(twins),
      relatedPlaces: places.filter((place) => mayBeAbout(entry, place)),
      relatedStatuses: oneOfEachStatus(related),
      inOtherTests: related.filter((other) => other.spot.service !== spot.service),
    };
  }

  const surveyed = new Map<string, Surroundings>();
  return (entry) => {
    const spot = JSON.stringify(entry.spot);
    const surroundings = surveyed.get(spot) ?? survey(entry);
    surveyed.set(spot, surroundings);
    return surroundings;
  };
}
