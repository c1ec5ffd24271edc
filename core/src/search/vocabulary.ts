import { MAX_CHECKED_LENGTH, spellingDistance } from './spelling-distance';
import { stem } from './stem';
import { weightOf, type Term } from './terms';

export interface Entry {
  id: number;
  text: string;
  stem: string;
  weight: number;
  /** One bit for each letter that it has, to skip most words in a spelling check. */
  letters: number;
  /** Positions of the tests that have it. Empty for a word that only the dictionary knows. */
  tests: number[];
}

/** How well each word answers a term, from 0 to 1. */
export type Matches = ReadonlyMap<Entry, number>;

const MIN_ROOT = 5;
/** Leads from «токсоплазмоз» to «токсоплазма», and from «фолатный» to «фолат». */
const DERIVING_SUFFIX = /(?:и?озн?|ез|ийн|н|ов|ев)$/;

function lettersOf(text: string): number {
  let letters = 0;
  for (let at = 0; at < text.length; at++) letters |= 1 << (text.charCodeAt(at) & 31);
  return letters;
}

function countBits(bits: number): number {
  let count = 0;
  for (let rest = bits; rest; rest &= rest - 1) count++;
  return count;
}

/** Nothing for abbreviations: one letter is all that tells АЛТ from АСТ. */
function allowedSlips({ length }: string): number {
  if (length < 4 || length > MAX_CHECKED_LENGTH) return 0;
  if (length < 5) return 0.5;
  if (length < 8) return 1;
  if (length < 10) return 1.5;
  return length < 13 ? 2 : 3;
}

function addTo(groups: Map<string, Entry[]>, key: string, entry: Entry): void {
  const group = groups.get(key);
  if (group) group.push(entry);
  else groups.set(key, [entry]);
}

/** Every distinct word of a catalogue. */
export class Vocabulary {
  readonly entries: Entry[] = [];
  private readonly byText = new Map<string, Entry>();
  private readonly byStem = new Map<string, Entry[]>();
  private readonly byInitial = new Map<string, Entry[]>();

  add(text: string): Entry {
    let entry = this.byText.get(text);
    if (!entry) {
      const base = stem(text);
      const id = this.entries.length;
      entry = { id, text, stem: base, weight: weightOf(base), letters: lettersOf(text), tests: [] };
      this.entries.push(entry);
      this.byText.set(text, entry);
      addTo(this.byStem, base, entry);
      addTo(this.byInitial, text.charAt(0), entry);
    }
    return entry;
  }

  /** Whether it has the word in any form. */
  has(text: string): boolean {
    return this.byStem.has(stem(text));
  }

  /** About how many tests have the word in some form; undefined for an unknown word. */
  frequency(text: string): number | undefined {
    return this.byStem.get(stem(text))?.reduce((sum, { tests }) => sum + tests.length, 0);
  }

  startingWith(start: string): Entry[] {
    return this.byInitial.get(start.charAt(0))?.filter(({ text }) => text.startsWith(start)) ?? [];
  }

  matches(term: Term): Matches {
    const found = new Map<Entry, number>();
    const offer = (entries: Entry[] | undefined, quality: (entry: Entry) => number): void => {
      for (const entry of entries ?? []) {
        if (entry.tests.length > 0 && !found.has(entry)) found.set(entry, quality(entry));
      }
    };
    const forms = this.byStem.get(term.stem);
    const otherForm = term.stem.length > 3 || term.text.length === 1 ? 0.98 : 0.9;
    offer(forms, ({ text }) => (text === term.text ? 1 : otherForm));
    if (term.part === 'whole') return found;

    const root = term.stem.replace(DERIVING_SUFFIX, '');
    if (root.length >= MIN_ROOT) offer(this.byStem.get(root), () => 0.8);
    // A finished word is less likely to be the start of another.
    const isFinished = term.text.length > 3 ? this.byText.has(term.text) : forms !== undefined;
    const unfinished = isFinished ? 0.42 : 0.7;
    offer(
      this.startingWith(term.text),
      ({ text }) => unfinished + (0.1 * term.text.length) / text.length,
    );
    if (root.length >= MIN_ROOT) offer(this.startingWith(root), () => 0.42);
    if (term.part === 'anywhere') offer(this.containing(term), () => 0.35);
    return found;
  }

  private containing(term: Term): Entry[] {
    const part = term.stem.length >= MIN_ROOT ? term.stem : term.text;
    const wanted = lettersOf(part);
    return this.entries.filter(
      ({ text, letters }) =>
        (letters & wanted) === wanted && text.includes(part) && !text.startsWith(`не${part}`),
    );
  }

  /** The word that a misspelt one most likely stands for. */
  nearest(typed: string): string | undefined {
    const limit = allowedSlips(typed);
    if (limit === 0) return undefined;
    const typedStem = stem(typed);
    const byStem = typedStem.length >= MIN_ROOT;
    const letters = lettersOf(byStem ? typedStem : typed);
    const alphabet = typed.charCodeAt(0) >> 8;
    const opening = typed.slice(0, 2);
    let best: { text: string; cost: number } | undefined;
    for (const { text, stem: base, letters: has, tests } of this.entries) {
      if (text.charCodeAt(0) >> 8 !== alphabet || text.length < typedStem.length - limit) continue;
      if (!opening.includes(text.charAt(0)) && !opening.includes(text.charAt(1))) continue;
      if (countBits(letters & ~has) > Math.min(2, limit * 2)) continue;
      const distance = Math.min(
        spellingDistance(typed, text, limit),
        byStem && typedStem !== typed ? spellingDistance(typedStem, base, limit) + 0.25 : Infinity,
      );
      // People seldom miss the first letter.
      const slips = distance + (text[0] === typed[0] ? 0 : 0.25);
      const cost = slips + Math.abs(text.length - typed.length) / 50 + 0.2 / (2 + tests.length);
      if (slips <= limit && (!best || cost < best.cost)) best = { text, cost };
    }
    return best?.text;
  }
}
