/** HL7's table 0357. From 200 on, the kind of message is refused rather than its content. */
export const ERROR_CODES = {
  'Segment sequence error': 100,
  'Required field missing': 101,
  'Data type error': 102,
  'Table value not found': 103,
  'Unsupported message type': 200,
  'Unsupported version id': 203,
  'Application internal error': 207,
} as const;

/** Why a message gets a negative acknowledgement. The text is ASCII and quotes no content. */
export class Unreadable extends Error {
  constructor(
    readonly kind: keyof typeof ERROR_CODES,
    message: string,
  ) {
    super(message);
  }
}

export const overLimit = (limit: string): Unreadable =>
  new Unreadable('Application internal error', `Too large: the limit is ${limit}`);
