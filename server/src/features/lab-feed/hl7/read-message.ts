import type { Sex } from '@lab/core/api/fields';
import { CHARSET_NAMES, charsetNamed, decode, type Charset } from './charset';
import type { LabPatient, Part, Request, Row } from './message';
import { nameIsolates } from './name-isolates';
import { joinSubId, readCoded, readRow } from './read-row';
import { readTime, stampMs } from './read-time';
import { releasesValue } from './row-status';
import { segmentReader, type Segment } from './segment';
import { overLimit, Unreadable } from './unreadable';

const MAX_HEADER_BYTES = 4096;
const MAX_SEGMENTS = 5000;
const MAX_ROWS = 1000;
const MAX_REQUESTS = 200;
/** Not counting an attachment. Notes that follow each other count as one segment. */
const MAX_SEGMENT_LENGTH = 65_536;
/** What an OBR says is kept with each of its rows, so a small message could fill much memory. */
const MAX_REPEATED_LENGTH = 4_000_000;
const SEXES: Record<string, Sex> = { M: 'm', F: 'f', М: 'm', Ж: 'f' };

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

function checkLength(length: number): void {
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
    checkLength(line.length - (name === 'OBX' && type === 'ED' ? value.length : 0));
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

const readPatient = (pid: Segment): LabPatient => ({
  name: [pid.get(5), pid.get(5, 2), pid.get(5, 3)].filter(Boolean).join(' '),
  sex: SEXES[pid.get(8).toUpperCase()] ?? null,
  birthDate: readTime(pid.get(7), 'utc')?.toISODate() ?? null,
});

function readRequest(obr: Segment, orc: Segment | undefined, line: number): Request {
  const sampledAt = obr.get(7);
  if (sampledAt && !readTime(sampledAt, 'utc')) {
    throw new Unreadable('bad_time', 'OBR-7 is not a time such as 202703050815', line);
  }
  const parent = {
    filler: obr.subcomponents(29, 2)[0] ?? '',
    code: obr.subcomponents(26, 1)[0] ?? '',
    subId: joinSubId(obr.subcomponents(26, 2)),
    text: obr.get(26, 3),
  };
  return {
    ...readCoded(obr, 4),
    placers: [...new Set([obr.get(2), orc?.get(2) ?? ''])].filter(Boolean),
    filler: obr.get(3) || (orc?.get(3) ?? ''),
    status: obr.get(25).toUpperCase(),
    sampledAt,
    reportedAt: obr.get(22),
    reportedMs: stampMs(obr.get(22)),
    reflex: obr.get(11) === 'G' || !!parent.code,
    parent,
    notes: [],
    rows: [],
  };
}

function readCheckedRow(obx: Segment, position: number, line: number): Row {
  if (position > MAX_ROWS) throw overLimit(`${MAX_ROWS} OBX in a message`);
  const { fault, ...row } = readRow(obx, position);
  if (!row.code) throw new Unreadable('no_code', 'OBX-3 is empty', line);
  if (fault && releasesValue(row)) {
    const named = /^[\w.-]{1,30}$/.test(row.code) ? ` of ${row.code}` : '';
    throw new Unreadable('bad_number', `OBX-5${named} can't be read. ${fault}`, line);
  }
  return row;
}

function checkRepeatedLength(parts: Part[]): void {
  let length = 0;
  for (const { requests, ...heading } of parts) {
    for (const { rows, ...request } of requests) {
      length += JSON.stringify([heading, request]).length * (rows.length + 1);
      if (length <= MAX_REPEATED_LENGTH) continue;
      throw overLimit(`${MAX_REPEATED_LENGTH} characters of OBR and its notes, counted per OBX`);
    }
  }
}

/** Reads one message of `splitBatch`, whole or not at all: it throws `Unreadable`. */
export function readMessage(bytes: Buffer, fallback: Charset): Part[] {
  const segments = readSegments(bytes, fallback);
  const sender = [3, 4].map((field) => segments[0]?.text(field)).join('|');
  const parts: Part[] = [];
  let patient: LabPatient = { name: '', sex: null, birthDate: null };
  let orc: Segment | undefined;
  let request: Request | undefined;
  // Those of the last PID, ORC, OBR or OBX.
  let notes: string[] = [];
  const count = { requests: 0, rows: 0 };

  for (const [index, segment] of segments.entries()) {
    const line = index + 1;
    if (segment.name === 'PID') {
      [patient, orc, request, notes] = [readPatient(segment), undefined, undefined, []];
    } else if (segment.name === 'ORC') {
      [orc, request, notes] = [segment, undefined, []];
    } else if (segment.name === 'OBR') {
      if (++count.requests > MAX_REQUESTS) throw overLimit(`${MAX_REQUESTS} OBR in a message`);
      if (!orc) notes = [];
      [request, orc] = [{ ...readRequest(segment, orc, line), notes }, undefined];
      if (parts.at(-1)?.patient !== patient) parts.push({ sender, patient, requests: [] });
      parts.at(-1)?.requests.push(request);
    } else if (segment.name === 'OBX') {
      if (!request) throw new Unreadable('no_request', 'OBX has no OBR', line);
      const row = readCheckedRow(segment, ++count.rows, line);
      request.rows.push(row);
      notes = row.notes;
    } else if (segment.name === 'NTE') {
      notes.push(segment.text(3));
      checkLength(notes.reduce((length, note) => length + note.length, 0));
    }
  }
  if (parts.length === 0) throw new Unreadable('no_request', 'The message has no OBR');
  parts.forEach(nameIsolates);
  checkRepeatedLength(parts);
  return parts;
}
