function letterMap(from: string, to: string): (text: string) => string {
  const pairs = new Map([...from].map((letter, at) => [letter, to.charAt(at)]));
  return (text) => [...text].map((letter) => pairs.get(letter) ?? letter).join('');
}

const CYRILLIC_TWINS = 'авекмнорстух';
const LATIN_TWINS = 'abekmhopctyx';

export const twinsToLatin = letterMap(CYRILLIC_TWINS, LATIN_TWINS);
const twinsToCyrillic = letterMap(LATIN_TWINS, CYRILLIC_TWINS);

/** In lower case, and with «е» for «ё», which few people type. */
export const foldCase = (text: string): string => text.toLowerCase().replaceAll('ё', 'е');

export const hasLatin = (text: string): boolean => /[a-z]/i.test(text);
export const hasCyrillic = (text: string): boolean => /[а-яё]/i.test(text);

const isMostlyLatin = (text: string): boolean =>
  text.replace(/[^a-z]/g, '').length > text.replace(/[^а-я]/g, '').length;

/** Mends a lower-case word in which a letter was typed as its twin from the other alphabet. */
export function inOneAlphabet(word: string): string {
  if (!hasLatin(word) || !hasCyrillic(word)) return word;
  const spellings = [twinsToCyrillic(word), twinsToLatin(word)];
  if (isMostlyLatin(word)) spellings.reverse();
  return spellings.find((each) => !hasLatin(each) || !hasCyrillic(each)) ?? word;
}

const ENGLISH_KEYS = "qwertyuiop[]asdfghjkl;'zxcvbnm,.`";
const RUSSIAN_KEYS = 'йцукенгшщзхъфывапролджэячсмитьбюё';
const toRussianKeys = letterMap(`${ENGLISH_KEYS}{}:"<>~`, `${RUSSIAN_KEYS}хъжэбюё`);
const toEnglishKeys = letterMap(RUSSIAN_KEYS, ENGLISH_KEYS);

/** What the same keys give in the other keyboard layout. */
export function inOtherLayout(text: string): string {
  const keys = text.toLowerCase();
  return isMostlyLatin(keys) ? toRussianKeys(keys) : toEnglishKeys(keys);
}

function soundMap(table: string): (word: string) => string {
  const sounds = new Map(table.split(' ').map((pair) => pair.split(':') as [string, string]));
  const longestFirst = [...sounds.keys()].sort((a, b) => b.length - a.length);
  const pattern = new RegExp(longestFirst.join('|'), 'g');
  return (word) => word.replace(pattern, (sound) => sounds.get(sound) ?? sound);
}

const soundsToCyrillic = soundMap(
  'shch:щ sch:щ shh:щ sh:ш ch:ч zh:ж kh:х ph:ф th:т ts:ц tz:ц yu:ю ju:ю iu:ю ya:я ja:я yo:е jo:е ' +
    'iya:ия aya:ая uyu:ую iyu:ию yy:ый yj:ый yi:ый iy:ий oy:ой ey:ей ay:ай yod:йод ' +
    'ca:ка co:ко cu:ку cl:кл cr:кр ct:кт ck:к cy:ци qu:кв ' +
    'a:а b:б c:ц d:д e:е f:ф g:г h:х i:и j:й k:к l:л m:м n:н o:о p:п r:р s:с t:т u:у v:в w:в ' +
    'x:кс y:ы z:з',
);
const soundsToLatin = soundMap(
  'кс:x а:a б:b в:v г:g д:d е:e ж:j з:z и:i й:y к:c л:l м:m н:n о:o п:p р:r с:s т:t у:u ф:f х:h ' +
    'ц:c ч:ch ш:sh щ:sch ы:y ь: э:e ю:u я:a',
);

/** A lower-case word spelt by ear in the other alphabet. Near enough for a spelling check. */
export const transliterate = (word: string): string =>
  hasLatin(word) ? soundsToCyrillic(word) : soundsToLatin(word);
