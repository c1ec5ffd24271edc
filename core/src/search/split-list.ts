import { QUALIFIERS } from './dictionary/minor-words';
import { termsOf } from './terms';

/** A comma inside brackets or between digits («1,25-OH») separates nothing. */
const SEPARATOR = /[\n\r\t;•]|(?:,(?!\d)|(?<!\d),|\s\+\s)(?![^()]*\))|\s(?=\d{1,2}[.)]\s+\D)/;
const BULLET = /^(?:\d{1,2}[.)](?!\d)|[-–—*·])\s*/;

const onlyQualifies = (item: string): boolean =>
  termsOf(item).every((term) => term.isPreposition || QUALIFIERS.has(term.stem));

/** The items of a doctor's list, without numbering, headings or repeats. */
export function splitList(text: string): string[] {
  const items: string[] = [];
  for (const piece of text.split(SEPARATOR)) {
    const item = piece.trim().replace(BULLET, '').replace(/\.$/, '');
    if (item.endsWith(':') || termsOf(item).length === 0) continue;
    if (items.length > 0 && onlyQualifies(item)) items.push(`${items.pop()}, ${item}`);
    else items.push(item);
  }
  return [...new Set(items)];
}
