import { overLimit } from './unreadable';

const MAX_MESSAGES = 1000;
const BYTE_ORDER_MARK = '\xef\xbb\xbf';

export interface Batch {
  /** Never empty. Each is one message's bytes, with CR between its segments. */
  messages: Buffer[];
  /** They came between batch or file headers. */
  wrapped: boolean;
  markedUtf8: boolean;
}

/** Works on bytes, as each message names its own character set. All of those extend ASCII. */
export function splitBatch(bytes: Buffer): Batch {
  const whole = bytes.toString('latin1');
  const markedUtf8 = whole.startsWith(BYTE_ORDER_MARK);
  const messages: string[][] = [];
  let wrapped = false;
  for (const [line] of whole.slice(markedUtf8 ? 3 : 0).matchAll(/[!-\xff][^\r\n]*/g)) {
    if (/^[FB][HT]S([^\w\s]|$)/.test(line)) wrapped = true;
    else if (/^MSH[^\w\s]/.test(line) || messages.length === 0) messages.push([line]);
    else messages.at(-1)?.push(line);
    if (messages.length > MAX_MESSAGES) throw overLimit(`${MAX_MESSAGES} messages in a batch`);
  }
  if (messages.length === 0) messages.push([]);
  return {
    messages: messages.map((lines) => Buffer.from(lines.join('\r'), 'latin1')),
    wrapped,
    markedUtf8,
  };
}
