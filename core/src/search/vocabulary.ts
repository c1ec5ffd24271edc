import { lettersOf, nearestWord } from './nearest-word';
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

  /** The word that a misspelt one most likely stands for. People seldom miss the first letter. */
  nearest(typed: string): string | undefined {
    return (
      nearestWord(typed, this.byInitial.get(typed.charAt(0)) ?? []) ??
      nearestWord(typed, this.entries)
    );
  }
}
