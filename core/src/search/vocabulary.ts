import { addTo } from '../group-by';
import { countBits, lettersOf, nearestWord } from './nearest-word';
import { stem } from './stem';
import { weightOf, type Term } from './terms';

export interface Entry {
  id: number;
  text: string;
  stem: string;
  weight: number;
  /** Positions of the tests that have it. Empty for a word that only the dictionary knows. */
  tests: number[];
}

/** How well each word answers a term, from 0 to 1. */
export type Matches = ReadonlyMap<Entry, number>;

const MIN_ROOT = 5;
/** Leads from «токсоплазмоз» to «токсоплазма», and from «фолатный» to «фолат». */
const DERIVING_SUFFIX = /(?:и?озн?|ез|ийн|н|ов|ев)$/;

/** Every distinct word of a catalogue. */
export class Vocabulary {
  readonly entries: Entry[] = [];
  private readonly byText = new Map<string, Entry>();
  private readonly byStem = new Map<string, Entry[]>();
  /** By the first letter, and by the first two. */
  private readonly byStart = new Map<string, Entry[]>();
  /** By word id. Apart from the entries, it is scanned many times faster. */
  private readonly letters: number[] = [];

  add(text: string): Entry {
    let entry = this.byText.get(text);
    if (!entry) {
      const base = stem(text);
      const id = this.entries.length;
      entry = { id, text, stem: base, weight: weightOf(base), tests: [] };
      this.entries.push(entry);
      this.byText.set(text, entry);
      addTo(this.byStem, base, entry);
      addTo(this.byStart, text.charAt(0), entry);
      if (text.length > 1) addTo(this.byStart, text.slice(0, 2), entry);
      this.letters.push(lettersOf(text));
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
    return this.byStart.get(start.slice(0, 2))?.filter(({ text }) => text.startsWith(start)) ?? [];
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
    return this.withLettersOf(part, 0).filter(
      ({ text }) => text.includes(part) && !text.startsWith(`не${part}`),
    );
  }

  private withLettersOf(text: string, mayLack: number): Entry[] {
    const wanted = lettersOf(text);
    const found: Entry[] = [];
    for (let id = 0; id < this.letters.length; id++) {
      const lacking = wanted & ~this.letters[id]!;
      if (!lacking || (mayLack > 0 && countBits(lacking) <= mayLack)) found.push(this.entries[id]!);
    }
    return found;
  }

  /** The word that a misspelt one most likely stands for. */
  nearest(typed: string): string | undefined {
    return nearestWord(typed, (text, mayLack) => this.withLettersOf(text, mayLack));
  }
}
