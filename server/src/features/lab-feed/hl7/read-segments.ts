import { CHARSET_NAMES, charsetNamed, decode, type Charset } from './charset';
import { segmentReader, type Segment } from './segment';
import { overLimit, Unreadable } from './unreadable';

const MAX_HEADER_BYTES = 4096;
const MAX_SEGMENTS = 5000;
/** Not counting an attachment. Notes that follow each other count as one segment. */
const MAX_SEGMENT_LENGTH = 65_536;

/** MSH with a character for each byte, since it must be read to learn the character set. */
export function readHeader(bytes: Buffer): Segment {
  const [line = ''] = bytes.toString('latin1', 0, MAX_HEADER_BYTES).split(/[\r\n]/, 1);
  return segmentReader(line, 'utf-8')(line);
}

function checkKind(msh: Segment): void {
  if (msh.get(9) !== 'ORU' || !['R01', ''].includes(msh.get(9, 2))) {
    throw new Unreadable('message_type', 'MSH-9: only ORU R01 is accepted');
  }
  if (!/^2\.[3-6](\.\d)?$/.test(msh.get(12))) {
    throw new Unreadable('version', 'MSH-12: the version must be 2.3 to 2.6');
  }
}

function charsetOf(msh: Segment, fallback: Charset): Charset {
  const charset = msh.get(18) ? charsetNamed(msh.get(18)) : fallback;
  if (charset) return charset;
  const cause = `MSH-18: the character set must be one of ${CHARSET_NAMES.join(', ')}`;
  throw new Unreadable('unknown_charset', cause);
}

export function checkSegmentLength(length: number): void {
  if (length > MAX_SEGMENT_LENGTH) throw overLimit(`${MAX_SEGMENT_LENGTH} characters in a segment`);
}

/** The lines of one message of `splitBatch`. `fallback` applies if MSH-18 is empty. */
export function readSegments(bytes: Buffer, fallback: Charset): Segment[] {
  const msh = readHeader(bytes);
  checkKind(msh);
  const charset = charsetOf(msh, fallback);
  const text = decode(bytes, charset);
  const lines = text.split('\r', MAX_SEGMENTS + 1);
  if (lines.length > MAX_SEGMENTS) throw overLimit(`${MAX_SEGMENTS} segments in a message`);
  const read = segmentReader(text, charset);
  return lines.map((line, index) => {
    const [name, , type, , , value = ''] = line.split(text.charAt(3), 6);
    checkSegmentLength(line.length - (name === 'OBX' && type === 'ED' ? value.length : 0));
    const segment = read(line);
    const isContinued = ['ADD', 'DSC'].includes(segment.name);
    // Skipping either would cut a value short.
    if (isContinued || !/^[A-Z][A-Z\d]{2}$/.test(segment.name)) {
      const advice = isContinued
        ? 'Send it without ADD or DSC'
        : 'Escape line breaks inside a field';
      throw new Unreadable('broken_segment', `not a whole segment. ${advice}`, index + 1);
    }
    return segment;
  });
}
