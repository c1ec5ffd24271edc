import { inOneAlphabet } from './alphabets';

/** A run of letters or of digits, folded for comparing, and where it stands in its text. */
export interface Word {
  text: string;
  start: number;
  end: number;
}

const LETTER = 'a-zà-öø-ɏЀ-ӿա-ֆ';
const INVISIBLE = '\\u00ad\\u200b-\\u200f\\u2060\\ufeff';
const ACCENT = '[\\u0300-\\u036f]';
const WORD = new RegExp(
  `\\d+|[₀-₉]+|[α-ω]|[${LETTER}](?:[${LETTER}${INVISIBLE}]|${ACCENT})*`,
  'gi',
);
const UNSEEN = new RegExp(`[${INVISIBLE}]|${ACCENT}`, 'g');
const PLAIN = /^(?:[а-я]+|[a-z]+|\d+)$/;

const GREEK: Record<string, string> = {
  α: 'альфа',
  β: 'бета',
  ß: 'бета',
  γ: 'гамма',
  δ: 'дельта',
  κ: 'каппа',
  λ: 'лямбда',
  ω: 'омега',
};

function fold(written: string): string {
  const word = written.toLowerCase();
  if (PLAIN.test(word)) return word;
  return (
    GREEK[word] ?? inOneAlphabet(word.normalize('NFKC').replace(UNSEEN, '').replaceAll('ё', 'е'))
  );
}

/** Letters and digits come apart, so "CA125", "CA-125" and "CA 125" are the same two words. */
export function wordsOf(text: string): Word[] {
  const words: Word[] = [];
  for (let match = WORD.exec(text); match; match = WORD.exec(text)) {
    words.push({ text: fold(match[0]), start: match.index, end: WORD.lastIndex });
  }
  return words;
}
