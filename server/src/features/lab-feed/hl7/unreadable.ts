import type { MessageFault } from '@lab/core/api/lab-feed';

/** Why a message gets a negative acknowledgement. The text is ASCII and quotes no content. */
export class Unreadable extends Error {
  constructor(
    readonly fault: MessageFault,
    text: string,
    readonly line?: number,
  ) {
    super(line ? `Line ${line}: ${text}` : text);
  }
}

export const overLimit = (limit: string): Unreadable =>
  new Unreadable('too_large', `Too large: the limit is ${limit}`);
