import { transliterate } from './alphabets';
import { otherWordings, wordingsOfUnfinished, type Wording } from './dictionary/dictionary';
import { allRequired, MAX_TERMS, termsOf, type Term } from './terms';
import type { Vocabulary } from './vocabulary';

const MAX_PHRASE_TERMS = 6;
const MAX_WORDINGS = 24;

/** "TTG" may be ТТГ even where the catalogue has a tTG of its own. */
function asRussianAbbreviation({ text }: Term): Wording[] {
  return /^[a-z]{3,4}$/.test(text) ? (otherWordings(termsOf(transliterate(text))) ?? []) : [];
}

/** The ways to say the longest phrase that `terms` begin with. The first is as typed. */
function leadingPhrase(vocabulary: Vocabulary, terms: Term[]): [Wording, ...Wording[]] {
  for (let length = Math.min(terms.length, MAX_PHRASE_TERMS); length > 0; length--) {
    const phrase = terms.slice(0, length);
    if (phrase[0]?.isPreposition || phrase.at(-1)?.isPreposition || terms[length]?.glued) continue;
    const others = otherWordings(phrase);
    if (others) {
      return [{ terms: length > 1 ? allRequired(phrase) : phrase, certainty: 1 }, ...others];
    }
    const joined = phrase.map((term) => term.text).join('');
    if (length === 2 && !/\d/.test(joined) && vocabulary.has(joined)) {
      const asOne = termsOf(joined);
      const wordings = [{ terms: asOne, certainty: 0.98 }, ...(otherWordings(asOne) ?? [])];
      return [{ terms: phrase, certainty: 1 }, ...wordings];
    }
  }
  const word = terms.slice(0, 1);
  const guesses = word.flatMap((term) => {
    if (vocabulary.has(term.text)) return asRussianAbbreviation(term);
    return terms.length === 1 ? wordingsOfUnfinished(term) : [];
  });
  return [{ terms: word, certainty: 1 }, ...guesses];
}

/** The query as typed, then the likeliest other ways in which this catalogue may say it. */
export function reword(
  vocabulary: Vocabulary,
  query: Term[],
  isInCatalogue: (term: Term) => boolean,
): Wording[] {
  let wordings: Wording[] = [{ terms: [], certainty: 1 }];
  for (let at = 0; at < query.length;) {
    const phrases = leadingPhrase(vocabulary, query.slice(at));
    at += phrases[0].terms.length;
    const usable = phrases.filter(({ terms }) =>
      terms.every((term) => !term.required || isInCatalogue(term)),
    );
    wordings = wordings
      .flatMap((start) =>
        usable.map((phrase) => ({
          terms: [...start.terms, ...phrase.terms].slice(0, MAX_TERMS),
          certainty: start.certainty * phrase.certainty,
        })),
      )
      .sort((a, b) => b.certainty - a.certainty)
      .slice(0, MAX_WORDINGS);
  }
  return wordings;
}
