import { twinsToLatin } from '@lab/core/search/alphabets';

/** In lower case, with each Cyrillic letter that passes for a Latin one replaced by it. */
export const withLatinLetters = (text: string): string => twinsToLatin(text.toLowerCase());

/** Whether at most `slips` letters added, dropped, changed or swapped turn one into the other. */
function withinSlips(a: string, b: string, slips: number): boolean {
  if (a === b) return true;
  if (slips === 0 || Math.abs(a.length - b.length) > slips) return false;
  const [restOfA, restOfB] = [a.slice(1), b.slice(1)];
  if (a[0] === b[0]) return withinSlips(restOfA, restOfB, slips);
  return (
    withinSlips(restOfA, b, slips - 1) ||
    withinSlips(a, restOfB, slips - 1) ||
    withinSlips(restOfA, restOfB, slips - 1) ||
    (a[0] === b[1] && a[1] === b[0] && withinSlips(a.slice(2), b.slice(2), slips - 1))
  );
}

export const nameOf = (text: string): string => text.toLowerCase().replace(/[\s_\-\p{Cf}]/gu, '');

/** The one of `names` that was probably meant. */
export function nearMissOf(given: string, names: string[]): string | undefined {
  const typed = withLatinLetters(nameOf(given));
  const within = (slips: number) => names.find((name) => withinSlips(typed, nameOf(name), slips));
  return within(1) ?? (typed.length >= 7 ? within(2) : undefined);
}
