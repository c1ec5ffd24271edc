import { foldCase } from '../search/alphabets';

// A lab writes a test's preparation as free text: sentences, lines or a list.

const BULLET = /^(?:[•·*]\s*|[-–—]\s+|\d{1,2}[.)]\s+)/;

// A full stop ends a sentence only before a capital, and not after "т. е." or "e.g.".
const SENTENCE_END = /([.!?]["»)]?)\s+(?=["«]?\p{Lu})/gu;
const ABBREVIATION =
  /(?:^|[\s(])(?:т\.\s?[екч]|напр|вит|см|им|ул|e\.g|i\.e|incl|vit|vs|dr|\p{Lu})\.$/u;

// Such a sentence means nothing, or something else, apart from the one before it.
const CONTINUATION =
  /^(?:эт(?:о|от|а|и|у|ого)|иначе|затем|потом|исключение|при этом|после этого|если это|в этом случае|this|it|they|then|otherwise|except|after that|if (?:this|that|not|so))(?!\p{L})/iu;

function sentencesOf(line: string): string[] {
  const sentences: string[] = [];
  for (const part of line.replace(SENTENCE_END, '$1\n').split('\n')) {
    const previous = sentences.at(-1);
    const joins = previous && (ABBREVIATION.test(previous) || CONTINUATION.test(part));
    sentences.push(joins ? `${sentences.pop()} ${part}` : part);
  }
  return sentences;
}

/** Each instruction of a text. The items of a list keep its heading ("Do not:"). */
export function instructionsOf(text: string | null | undefined): string[] {
  const instructions: string[] = [];
  let list: 'opened' | 'bulleted' | 'plain' | null = null;
  for (const rawLine of (text ?? '').split(/\r\n?|\n/)) {
    const line = rawLine.replace(/\s+/g, ' ').trim();
    const item = line.replace(BULLET, '');
    const kind = item === line ? 'plain' : 'bulleted';
    if (!item) {
      if (list === 'plain') list = null;
    } else if (list === 'opened' || list === kind) {
      const start = instructions.pop() ?? '';
      instructions.push(`${start}${/[:;,.]$/.test(start) ? '' : ';'} ${item}`);
      list = item.endsWith(':') ? 'opened' : kind;
    } else {
      instructions.push(...sentencesOf(item));
      list = item.endsWith(':') ? 'opened' : null;
    }
  }
  return instructions;
}

const wordingOf = (instruction: string): string =>
  foldCase(instruction)
    .replace(/\s*[-–—]\s*/g, '-')
    .replace(/[.;!\s]+$/, '');

// A whole instruction that sets only the least length of a fast. Any other word ("8-12", "no
// longer", "children") may set a limit or a condition that a longer fast would break.
const PLAIN_FAST =
  /^(?:не есть|не принимать пищу|do not eat for|fast for) (\d+) (?:час(?:а|ов)?|hours?)([,;] (?:воду пить можно|water is fine))?$/;

/** Instructions of one kind ask the same thing, and the one with the most hours covers them all. */
function demandOf(instruction: string): { kind: string; hours: number } {
  const wording = wordingOf(instruction);
  const [, hours, water = ''] = PLAIN_FAST.exec(wording) ?? [];
  return hours ? { kind: `FAST${water}`, hours: Number(hours) } : { kind: wording, hours: 0 };
}

interface InstructionGroup<Test> {
  tests: Test[];
  instructions: string[];
}

/**
 * Each distinct instruction once, grouped by the tests that it is for, the most widely shared
 * first. None is reworded, and none is dropped but a plain fast that a longer one includes.
 */
export function mergePreparation<Test>(
  tests: readonly Test[],
  preparationOf: (test: Test) => string | null | undefined,
): InstructionGroup<Test>[] {
  const distinct = new Map<string, { text: string; hours: number; places: Set<number> }>();
  tests.forEach((test, place) => {
    for (const text of instructionsOf(preparationOf(test))) {
      const { kind, hours } = demandOf(text);
      const known = distinct.get(kind);
      const places = (known?.places ?? new Set<number>()).add(place);
      if (!known || hours > known.hours) distinct.set(kind, { text, hours, places });
    }
  });
  const groups = new Map<string, InstructionGroup<Test>>();
  for (const { text, places } of distinct.values()) {
    const key = [...places].join();
    const group = groups.get(key) ?? {
      tests: tests.filter((_, place) => places.has(place)),
      instructions: [],
    };
    group.instructions.push(text);
    groups.set(key, group);
  }
  return [...groups.values()].sort((a, b) => b.tests.length - a.tests.length);
}
