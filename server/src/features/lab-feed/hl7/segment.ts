import { decode, type Charset } from './charset';
import { Unreadable } from './unreadable';

/** Fields and components count from 1, as the standard's do. Text is unescaped and trimmed. */
export interface Segment {
  name: string;
  /** One component of a field's first repetition. */
  get(field: number, component?: number): string;
  subcomponents(field: number, component: number): string[];
  /** Each repetition, as its components. */
  repetitions(field: number): string[][];
  /** A whole field, a line for each repetition: senders forget to escape `^` and `&` in text. */
  text(field: number): string;
}

const NULL = '""';
const DELIMITERS = /^MSH([^\w\s])((?:(?!\1)[^\w\s]){3,5})\1/;

function delimitersOf(header: string): [string, string, string, string, string] {
  const [, field, declared = ''] = DELIMITERS.exec(header) ?? [];
  // A sender that keeps its template in a program's string loses the backslash.
  const others = declared === '^~&' ? '^~\\&' : declared;
  const all = [...new Set([field, ...others.slice(0, 4)])];
  if (all.length < 5) {
    throw new Unreadable('no_header', 'A message begins with MSH and its delimiters');
  }
  return all as ReturnType<typeof delimitersOf>;
}

/** Reads the lines of the message that begins with `header`. */
export function segmentReader(header: string, charset: Charset): (line: string) => Segment {
  const [F, S, R, E, T] = delimitersOf(header);
  const delimiters: Record<string, string> = { F, S, R, E, T };
  const escapes = new RegExp(
    `\\${E}([FSRETPHN]|X(?:[\\dA-Fa-f]{2})+|\\.(?:br|sp|ce|fi|nf|in|ti|sk)[ +\\-\\d]{0,5})\\${E}`,
    'g',
  );

  function meaningOf(_escape: string, code: string): string {
    if (code.startsWith('X')) return decode(Buffer.from(code.slice(1), 'hex'), charset);
    if (/^\.(br|sp|ce)/.test(code)) return '\n';
    if (code.startsWith('.sk')) return ' ';
    return code === 'P' ? '#' : (delimiters[code] ?? '');
  }
  const plain = (raw = ''): string => (raw === NULL ? '' : raw.replace(escapes, meaningOf).trim());

  return (line) => {
    const fields = line.split(F);
    const [name = ''] = fields;
    // MSH-1 is the separator itself.
    if (name === 'MSH') fields.splice(1, 0, F);
    const repeats = (field: number): string[] => (fields[field] ?? '').split(R);
    const raw = (field: number, component: number): string =>
      repeats(field)[0]?.split(S)[component - 1] ?? '';
    return {
      name,
      get: (field, component = 1) => plain(raw(field, component)),
      subcomponents: (field, component) => raw(field, component).split(T).map(plain),
      repetitions: (field) => repeats(field).map((each) => each.split(S).map(plain)),
      text: (field) => repeats(field).map(plain).join('\n').trim(),
    };
  };
}
