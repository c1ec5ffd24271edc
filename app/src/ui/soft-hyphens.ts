const CONSONANT = '[бвгджзклмнпрстфхцчшщ]';
const VOWEL = '[аеёиоуыэюя]';
const RUSSIAN_END = `${VOWEL}(?:${CONSONANT}*[йъь]|${CONSONANT}(?=${CONSONANT}))?(?=${CONSONANT}*${VOWEL})`;
/** Right for medicine's Greek and Latin terms, but not for shorter, everyday English words. */
const LATIN_END = '[aeiouy][^aeiouy]*?(?=(?:[cpst]hr?|[bcfgp]l|[bcdfgpt]r|[^aeiouy])[aeiouy])';
const SYLLABLE_END = new RegExp(`${RUSSIAN_END}|${LATIN_END}`, 'gi');
const WORD = /[а-яё]{6,}|[a-z]{14,}/gi;
const SHORTEST_PART = 3;

const inSyllables = (word: string): string =>
  word.replace(SYLLABLE_END, (letters, start: number) => {
    const end = start + letters.length;
    return Math.min(end, word.length - end) < SHORTEST_PART ? letters : `${letters}\u00ad`;
  });

/** Marks where a text's words of this many letters or more may be broken. */
export function withSoftHyphens(text: string, longFrom: number): string {
  // A hyphen would pass for a part of an e-mail address.
  if (text.includes('@')) return text;
  return text.replace(WORD, (word) => (word.length < longFrom ? word : inSyllables(word)));
}
