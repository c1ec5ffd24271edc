import type { Sex } from '../api/fields';
import type { WaitingItem, WaitingReason } from '../api/lab-feed';
import type { Revision } from './draft-entry';

/** Names are spelt too many ways to compare, so the lab's patient is known by sex and birth date. */
export function comparePatients(
  sent: { sex: Sex | null; birthDate: string | null },
  ordered: { sex: Sex; birthDate: string },
): 'same' | 'different' | 'unknown' {
  const { sex, birthDate } = sent;
  if ((sex && sex !== ordered.sex) || (birthDate && birthDate !== ordered.birthDate)) {
    return 'different';
  }
  return sex && birthDate ? 'same' : 'unknown';
}

/** Publishing on the item's own order, on another, or over a published value. */
type WayOut = 'release' | 'assign' | 'replace';

const WAYS_OUT: Partial<Record<WaitingReason, WayOut[]>> = {
  no_order: ['assign'],
  order_cancelled: ['assign'],
  patient_differs: ['release', 'assign'],
  patient_missing: ['release', 'assign'],
  sampling_time: ['release', 'assign'],
  conflict: ['replace'],
};

/** What an operator can do with a waiting item, besides dismissing it. */
export const waysOut = (reason: WaitingReason): WayOut[] => WAYS_OUT[reason] ?? [];

type Row = WaitingItem['rows'][number];

/** The rows that accepting a conflict applies. Older ones wait until they are all that is left. */
export function rowsOnOffer({ rows }: WaitingItem): Row[] {
  const standing = rows.filter(({ superseded }) => !superseded);
  const newer = standing.filter(({ older }) => !older);
  return newer.length > 0 ? newer : standing;
}

/** What a row in conflict would do to the report. Of a new value, only the operator can tell. */
export function revisionBy({ intent, display, published }: Row): Revision | 'either' {
  if (intent === 'withdrawal') return 'withdrawal';
  const replaces = published && (intent === 'not_performed' || display !== published.display);
  return replaces ? 'either' : 'correction';
}
