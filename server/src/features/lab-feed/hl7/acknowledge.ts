import { randomBytes } from 'node:crypto';
import type { MessageFault } from '@lab/core/api/lab-feed';
import { readHeader } from './read-segments';
import { Unreadable } from './unreadable';

const OUT_OF_SEQUENCE = [100, 'Segment sequence error'] as const;
const WRONG_TYPE = [102, 'Data type error'] as const;

/** HL7's table 0357. From 200 on, the kind of message is refused rather than its content. */
const ERRORS: Record<MessageFault, readonly [number, string]> = {
  no_header: OUT_OF_SEQUENCE,
  broken_segment: OUT_OF_SEQUENCE,
  no_request: OUT_OF_SEQUENCE,
  no_code: [101, 'Required field missing'],
  wrong_charset: WRONG_TYPE,
  bad_time: WRONG_TYPE,
  bad_number: WRONG_TYPE,
  unknown_charset: [103, 'Table value not found'],
  message_type: [200, 'Unsupported message type'],
  version: [203, 'Unsupported version id'],
  too_large: [207, 'Application internal error'],
};

const ESCAPES: Record<string, string> = { '|': 'F', '^': 'S', '~': 'R', '\\': 'E', '&': 'T' };
const ECHOED_FIELDS = [3, 4, 5, 6, 10, 11, 12, 18];

const escaped = (text: string): string =>
  text.replace(/[|^~\\&]/g, (sign) => `\\${ESCAPES[sign]}\\`).replace(/[^ -\xff]/g, ' ');

/** The header's fields by number, in the sender's own bytes. None if there is no header. */
function echoesOf(message: Buffer): Record<number, string | undefined> {
  try {
    const msh = readHeader(message);
    const echo = (field: number): string | undefined =>
      msh.repetitions(field)[0]?.map(escaped).join('^');
    return Object.fromEntries(ECHOED_FIELDS.map((field) => [field, echo(field)]));
  } catch (error) {
    if (error instanceof Unreadable) return {};
    throw error;
  }
}

const toBytes = (segments: (string | undefined)[][]): Buffer =>
  Buffer.from(
    segments
      .map((fields) => `${fields.slice(0, fields.findLastIndex(Boolean) + 1).join('|')}\r`)
      .join(''),
    'latin1',
  );

/** An acknowledgement in HL7's original mode: AA, or with a refusal AE or AR. */
export function acknowledge(message: Buffer, at: Date, refusal?: Unreadable): Buffer {
  const msh = echoesOf(message);
  const time = `${at.toISOString().replace(/\D/g, '').slice(0, 14)}+0000`;
  const header = [
    ...['MSH', '^~\\&', msh[5], msh[6], msh[3], msh[4], time, '', 'ACK^R01^ACK'],
    ...[randomBytes(10).toString('hex'), msh[11] || 'P', msh[12] || '2.5.1'],
    ...['', '', '', '', '', msh[18]],
  ];
  if (!refusal) return toBytes([header, ['MSA', 'AA', msh[10]]]);

  const [[code, name], cause] = [ERRORS[refusal.fault], escaped(refusal.message)];
  return toBytes([
    header,
    // Before version 2.5 the cause is read from MSA-3.
    ['MSA', code < 200 ? 'AE' : 'AR', msh[10], cause],
    ['ERR', '', '', `${code}^${name}^HL70357`, 'E', '', '', '', cause],
  ]);
}

export const asBatch = (acknowledgements: Buffer[]): Buffer =>
  Buffer.concat([
    toBytes([['BHS', '^~\\&']]),
    ...acknowledgements,
    toBytes([['BTS', String(acknowledgements.length)]]),
  ]);
