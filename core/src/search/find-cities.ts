import type { City } from '../api/cities';
import { foldCase } from './alphabets';

const fold = (text: string | null): string =>
  foldCase(text ?? '')
    .replace(/[\s-]+/g, ' ')
    .trim();

/** Whole names first, then beginnings, then other matches; equals keep their order. */
export function findCities<C extends City>(cities: readonly C[], query: string): readonly C[] {
  const wanted = fold(query);
  if (!wanted) return cities;
  const ranks: [C[], C[], C[]] = [[], [], []];
  for (const city of cities) {
    const names = [city.name, city.nameEn, city.code].map(fold);
    if (names.includes(wanted)) ranks[0].push(city);
    else if (names.some((name) => name.startsWith(wanted))) ranks[1].push(city);
    else if (names.some((name) => `${name} ${fold(city.region)}`.includes(wanted))) {
      ranks[2].push(city);
    }
  }
  return ranks.flat();
}
