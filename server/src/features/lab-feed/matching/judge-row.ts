import { isDeepStrictEqual } from 'node:util';
import type { Replacement } from '@lab/core/api/lab-feed';
import type { Arrival } from '../arrival';
import { correctsWholeText } from '../hl7/join-lines';
import type { Row } from '../hl7/message';
import { intentOf, releasesValue } from '../hl7/row-status';
import type { Statement } from './memory';
import type { PlacedRow } from './place-rows';
import {
  isLater,
  isOvertaken,
  isRevisedAfter,
  isRevision,
  statementDigest,
  timesOf,
} from './statement';

/** `row` is what to publish. Unless it `revises`, it may not change what is published. */
export type Release = PlacedRow & {
  verdict: 'publish';
  statement: Statement;
  revises: boolean;
  replacement?: Replacement;
};

export type Judged =
  | Release
  | (PlacedRow & { verdict: 'remember'; statement: Statement })
  | (PlacedRow & { verdict: 'unshowable'; statement?: Statement })
  | (PlacedRow & { verdict: 'old news' | 'nothing' | 'ambiguous' | 'conflict'; statement?: never });

/** Status U makes the last preliminary value final, and need not repeat it. */
function madeFinal(row: Row, said: Statement[]): Row | undefined {
  const { preliminary } =
    said.findLast(({ intent }) => intent === 'pending' || intent === 'withdrawal') ?? {};
  if (!preliminary) return row;
  if (row.value && !isDeepStrictEqual({ ...row.value }, { ...preliminary.value })) return undefined;
  return {
    ...row,
    value: preliminary.value,
    showable: preliminary.showable,
    lineStatuses: preliminary.lineStatuses,
    unit: row.unit || preliminary.unit,
    range: row.range ?? preliminary.range,
    flags: row.flags.length > 0 ? row.flags : preliminary.flags,
  };
}

/**
 * What a row means, given `all` that the lab's system has said of its value before. `overruled`:
 * an operator has said that the row replaces what is published.
 */
export function judgeRow(
  placed: PlacedRow,
  all: Statement[],
  arrival: Arrival,
  overruled: boolean,
): Judged {
  const { key, request } = placed;
  const intent = intentOf(placed.row);
  if (intent === 'no_result' || (intent === 'pending' && !(key && placed.row.value))) {
    return { ...placed, verdict: 'nothing' };
  }
  const row = placed.row.status === 'U' ? madeFinal(placed.row, all) : placed.row;
  if (!key || !row) return { ...placed, verdict: 'ambiguous' };

  const times = timesOf(row, request, arrival);
  const digest = statementDigest(row, request);
  const lines = releasesValue(row) ? row.lineStatuses?.length : undefined;
  const statement = { key, intent, digest, messageId: arrival.id, times, lines };
  if (intent === 'unknown' || (releasesValue(row) && !(row.showable && row.value))) {
    // A corrected file waits too, and puts the one before it out of date.
    const isNewerFile = row.fileDigest && isRevision(intent) && !isOvertaken(all, statement);
    const firstSaid = { ...statement, messageId: arrival.firstId };
    return { ...placed, verdict: 'unshowable', statement: isNewerFile ? firstSaid : undefined };
  }

  const said = all.filter((each) => (each.intent === 'pending') === (intent === 'pending'));
  const last = said.at(-1);
  const stillStands =
    last?.digest === digest || (intent === 'withdrawal' && last?.intent === intent);
  // Said again later, it overtakes whatever the lab said in between that is still on its way.
  if (stillStands && isRevision(intent) && isLater(statement, last)) {
    return { ...placed, verdict: 'remember', statement: { ...last, times } };
  }
  if (stillStands || isRevisedAfter(all, statement)) return { ...placed, verdict: 'old news' };

  // A late repeat, or the lab going back to what it once said: nothing in a message tells which.
  const saidBefore =
    said.some((each) => each.digest === digest) ||
    isRevisedAfter(all, { key, messageId: arrival.firstId });
  const wasOvertaken = isOvertaken(said, statement);
  if (intent === 'pending') {
    const isDoubtful = saidBefore || wasOvertaken || (!!last && last.messageId > arrival.id);
    const preliminary = isDoubtful ? undefined : row;
    return { ...placed, verdict: 'remember', statement: { ...statement, preliminary } };
  }
  const isRepeat = arrival.firstId < arrival.id;
  if (saidBefore && isRepeat && !isRevision(intent)) return { ...placed, verdict: 'old news' };
  const isUnclear = intent === 'correction' && !correctsWholeText(row, last?.lines ?? 1);
  if (isUnclear && !overruled) return { ...placed, verdict: 'conflict' };
  const revises = overruled || (isRevision(intent) && !saidBefore && !wasOvertaken);
  // If the withdrawal came before any value, the report holds no trace of it to stop this one.
  if (!revises && last?.intent === 'withdrawal') return { ...placed, verdict: 'conflict' };
  return { ...placed, row, verdict: 'publish', statement, revises };
}
