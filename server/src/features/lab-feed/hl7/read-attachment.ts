import { isUtf8 } from 'node:buffer';
import type { Charset } from './charset';
import { readSegments } from './read-segments';

export interface Attachment {
  content: Buffer;
  type: string;
  extension: string;
}

/** Known by their first bytes. A sender's word for the type could make a page or a program of it. */
const DOCUMENTS = [
  { start: '%PDF-', type: 'application/pdf', extension: 'pdf' },
  { start: '\x89PNG', type: 'image/png', extension: 'png' },
  { start: '\xff\xd8\xff', type: 'image/jpeg', extension: 'jpg' },
];
const TEXT = { type: 'text/plain; charset=utf-8', extension: 'txt' };
const UNKNOWN = { type: 'application/octet-stream', extension: 'bin' };

/** By HL7's table 0299. Node skips what it can't decode, which would give a damaged file. */
function decodeData([, , , encoding = '', ...rest]: string[]): Buffer | undefined {
  const data = rest.join('^');
  const packed = data.replace(/\s+/g, '');
  if (/^A$/i.test(encoding)) return Buffer.from(data);
  if (/^Hex$/i.test(encoding) && packed.length % 2 === 0 && !/[^\da-f]/i.test(packed)) {
    return Buffer.from(packed, 'hex');
  }
  if (/^Base64$/i.test(encoding) && !/[^\w+/=-]|=[^=]/.test(packed)) {
    return Buffer.from(packed, 'base64');
  }
  return undefined;
}

/** The file in a message's OBX of type ED, unless it is damaged. Repetitions are its pieces. */
export function readAttachment(
  bytes: Buffer,
  charset: Charset,
  position: number,
): Attachment | undefined {
  const obx = readSegments(bytes, charset).filter(({ name }) => name === 'OBX')[position - 1];
  const pieces = obx?.repetitions(5).map(decodeData);
  if (!pieces?.every((piece) => piece !== undefined)) return undefined;
  const content = Buffer.concat(pieces);
  const beginning = content.toString('latin1', 0, 8);
  const { type, extension } =
    DOCUMENTS.find(({ start }) => beginning.startsWith(start)) ??
    (isUtf8(content) ? TEXT : UNKNOWN);
  return { content, type, extension };
}
