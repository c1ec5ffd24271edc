import { wordsOf } from './words';

interface TextPart {
  text: string;
  isMatch: boolean;
}

/** Cuts a name into the parts that a search matched and those between them. */
export function highlight(name: string, matched: ReadonlySet<string>): TextPart[] {
  const parts: TextPart[] = [];
  let from = 0;
  for (const { text, start, end } of wordsOf(name)) {
    if (!matched.has(text)) continue;
    parts.push({ text: name.slice(from, start), isMatch: false });
    parts.push({ text: name.slice(start, end), isMatch: true });
    from = end;
  }
  parts.push({ text: name.slice(from), isMatch: false });
  return parts.filter((part) => part.text);
}

export const highlightsAlike = (
  name: string,
  one: ReadonlySet<string> | undefined,
  other: ReadonlySet<string> | undefined,
): boolean =>
  one === other || wordsOf(name).every(({ text }) => !one?.has(text) === !other?.has(text));
