import type { Request } from '../hl7/message';
import { isAttachment } from '../hl7/row-status';
import type { MatchedRequest, MatchedRow } from './match-catalogue';
import type { Place } from './memory';
import { statementDigest } from './statement';

/** Where a row stands in a message. It becomes a place once it has a key. */
export type Spot = Omit<Place, 'key'>;
export type Entry = MatchedRow & { request: Request; spot: Spot; digest: string };

export function isSameCode(a: Spot, b: Spot): boolean {
  if (a.analyteId && b.analyteId) return a.analyteId === b.analyteId;
  // One code may be our analyte under one test, and something else under another.
  const isNamesake = a.analyteId !== b.analyteId && a.testId && b.testId && a.testId !== b.testId;
  return a.code === b.code && !isNamesake;
}

const specimensAgree = (a: Spot, b: Spot): boolean =>
  !a.specimen || !b.specimen || a.specimen === b.specimen;

export const isSameSpot = (a: Spot, b: Spot): boolean =>
  isSameCode(a, b) &&
  specimensAgree(a, b) &&
  a.subId === b.subId &&
  a.filler === b.filler &&
  a.service === b.service;

/** Whether a row may speak of the value at another spot, such as under a new filler number. */
export function mayBeAbout({ spot, analyte }: Entry, other: Spot): boolean {
  const subIdsAgree = !spot.subId || !other.subId || spot.subId === other.subId;
  if (!subIdsAgree || !specimensAgree(other, spot) || !isSameCode(other, spot)) return false;
  return other.reflex || spot.reflex
    ? other.filler === spot.filler && other.service === spot.service
    : other.service === spot.service || !!analyte?.ordered;
}

export function entriesOf({ request, named, test, rows }: MatchedRequest): Entry[] {
  const { code: service, filler, parent } = request;
  const reflex = request.reflex && !named;
  return rows.map((matched) => {
    const { row, analyte, specimen } = matched;
    const subId = parent.subId ? `${parent.subId}/${row.subId}` : row.subId;
    // An attachment often has the code of the value that it illustrates.
    const what = isAttachment(row)
      ? { code: `attachment ${row.code}`, analyteId: null }
      : { code: row.code, analyteId: analyte?.id ?? null };
    const spot = { ...what, subId, service, filler, reflex, specimen, testId: test?.id ?? null };
    return { ...matched, request, spot, digest: statementDigest(row, request) };
  });
}
