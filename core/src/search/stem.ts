import { hasCyrillic, twinsToLatin } from './alphabets';

const ENDING =
  /^(.{3,}?)(?:ого|его|ому|ему|ыми|ими|ами|ями|ая|яя|ое|ее|ые|ый|ой|ей|ую|юю|ых|их|ым|ом|ем|ов|ев|ам|ям|ах|ях|ью|[аеиоуыьюяй])$/;
const ENDING_AFTER_I = /^(.{4,}|..[жчшщ])и(?:ями|ям|ях|ем|ей|[еийюя])$/;
const SHORT_SOFT_NOUN = /^(..[^аеиоуыэюягкхжчшщ])(?:ь|и|ью)$/;

/** «Витамин Д» and «гепатит Б» name Latin letters by their sound. */
const LETTER_NAMES: Record<string, string> = {
  б: 'b',
  бэ: 'b',
  г: 'g',
  д: 'd',
  дэ: 'd',
  ц: 'c',
  цэ: 'c',
};

function russianStem(word: string): string {
  // Keeps «медь» apart from «мёд», and «корь» from «кора».
  if (SHORT_SOFT_NOUN.test(word)) return `${word.slice(0, 3)}ь`;
  if (word === 'время') return 'времен';
  const base = ENDING_AFTER_I.exec(word)?.[1] ?? ENDING.exec(word)?.[1] ?? word;
  // «Антимюллеров» has just lost this suffix as an ending, so «антимюллерова» must too.
  if (base.length > 7 && base.endsWith('ов')) return base.slice(0, -2);
  // The vowel that «белок» loses in «белка».
  return base.length > 4 ? base.replace(/[ое]([кц])$/, '$1') : base;
}

/** What all the forms of a lower-case word share. «СА» and "CA" share theirs too. */
export function stem(word: string): string {
  if (!hasCyrillic(word)) {
    return word.length > 4 ? word.replace(/ies$/, 'y').replace(/([^isu])s$/, '$1') : word;
  }
  const base = russianStem(word);
  // The commonest query of all is no oak.
  if (base.length > 3 || base === 'оак') return base;
  const latin = LETTER_NAMES[base] ?? twinsToLatin(base);
  return hasCyrillic(latin) ? base : latin;
}
