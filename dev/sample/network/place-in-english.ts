import createTransliterator from 'cyrillic-to-translit-js';

const transliterator = createTransliterator();

const KINDS: Record<string, string> = {
  'автономный округ': 'Autonomous Okrug',
  область: 'Oblast',
  край: 'Krai',
  республика: 'Republic',
  улица: 'Street',
  'ул.': 'Street',
  проспект: 'Avenue',
  переулок: 'Lane',
  проезд: 'Drive',
  бульвар: 'Boulevard',
  набережная: 'Embankment',
  площадь: 'Square',
  шоссе: 'Highway',
};
const KIND = new RegExp(`(?<=^| )(${Object.keys(KINDS).join('|')})(?= |$)`, 'i');

/** "ул. Садовая" is "Sadovaya Street". */
export function placeInEnglish(name: string): string {
  const kind = KINDS[KIND.exec(name)?.[0].toLowerCase() ?? ''] ?? '';
  return `${transliterator.transform(name.replace(KIND, ''))} ${kind}`.replace(/ +/g, ' ').trim();
}
