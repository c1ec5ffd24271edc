import { ALTERNATIVES, PREPOSITIONS, QUALIFIERS } from './dictionary/minor-words';
import { stem } from './stem';
import { termsOf } from './terms';

/** A comma inside brackets or between digits («1,25-OH») separates nothing. */
const SEPARATOR = /[\n\r\t;•]|(?:,(?!\d)|(?<!\d),|\s\+\s)(?![^()]*\))|\s(?=\d{1,2}[.)]\s+\D)/;
const BULLET = /^(?:\d{1,2}[.)](?!\d)|[-–—*·])\s*/;

const onlyQualifies = (item: string): boolean =>
  termsOf(item).every((term) => term.isPreposition || QUALIFIERS.has(term.stem));

const areAlternatives = (...words: string[]): boolean =>
  ALTERNATIVES.some((set) => words.every((word) => set.has(stem(word.toLowerCase()))));

/** Parts «общий и прямой», and leaves every other «и» inside its name. */
function splitAlternatives(item: string): string[] {
  const words = item.split(/\s+/);
  const [one = '', connector = '', other = ''] = words.slice(-3);
  const isPair = /^(?:и|and)$/i.test(connector) && areAlternatives(one, other);
  return isPair ? [words.slice(0, -2).join(' '), other] : [item];
}

/** The items of a doctor's list, without numbering, headings or repeats. */
export function splitList(text: string): string[] {
  const items: string[] = [];
  const pieces = text
    .split(SEPARATOR)
    .flatMap((piece) => splitAlternatives(piece.trim().replace(BULLET, '').replace(/\.$/, '')));
  for (const item of pieces) {
    const before = items.at(-1)?.split(' ') ?? [];
    if (areAlternatives(before.pop() ?? '', item)) items.push([...before, item].join(' '));
    else if (item.endsWith(':') || termsOf(item).every((term) => PREPOSITIONS.has(term.text)))
      continue;
    else if (items.length > 0 && onlyQualifies(item)) items.push(`${items.pop()}, ${item}`);
    else items.push(item);
  }
  return [...new Set(items)];
}
