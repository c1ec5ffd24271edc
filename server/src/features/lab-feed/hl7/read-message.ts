import type { Sex } from '@lab/core/api/fields';
import type { Charset } from './charset';
import type { LabPatient, Part, Request, Row } from './message';
import { nameIsolates } from './name-isolates';
import { joinSubId, readCoded, readRow } from './read-row';
import { checkSegmentLength, readSegments } from './read-segments';
import { readTime, stampMs } from './read-time';
import { releasesValue } from './row-status';
import type { Segment } from './segment';
import { overLimit, Unreadable } from './unreadable';

const MAX_ROWS = 1000;
const MAX_REQUESTS = 200;
/** What an OBR says is kept with each of its rows, so a small message could fill much memory. */
const MAX_REPEATED_LENGTH = 4_000_000;
const SEXES: Record<string, Sex> = { M: 'm', F: 'f', М: 'm', Ж: 'f' };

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
    specimenText: obr.get(15),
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
    } else if (segment.name === 'SPM' && request) {
      request.specimenText += `\n${segment.text(4)}`;
    } else if (segment.name === 'NTE') {
      notes.push(segment.text(3));
      checkSegmentLength(notes.reduce((length, note) => length + note.length, 0));
    }
  }
  if (parts.length === 0) throw new Unreadable('no_request', 'The message has no OBR');
  parts.forEach(nameIsolates);
  checkRepeatedLength(parts);
  return parts;
}
