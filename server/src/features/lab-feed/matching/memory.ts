// What the lab's system has said of an order so far. The results themselves are in `results`.
import type { Intent } from '@lab/core/api/lab-feed';
import { groupBy } from '@lab/core/group-by';
import type { Row } from '../hl7/message';
import type { Specimen } from '../hl7/specimen';

/** Where a row stood in the lab's messages, and the key that its value has in the report. */
export interface Place {
  key: string;
  code: string;
  analyteId: string | null;
  /** OBX-4, after that of the row which a reflex test follows from. */
  subId: string;
  /** OBR-4 and OBR-3. */
  service: string;
  filler: string;
  reflex: boolean;
  /** If the message named it. */
  specimen?: Specimen;
  /** Its OBR's ordered test. */
  testId: string | null;
}

export interface Statement {
  key: string;
  intent: Intent;
  digest: string;
  messageId: number;
  /** When the lab said it, in milliseconds, by each of its stamps. See `timesOf`. */
  times: (number | null)[];
  /** Of a text that came as several OBX: how many. */
  lines?: number;
  /** Of a preliminary row: what a later status U makes final. */
  preliminary?: Row;
}

/** Finds the statements about one value, in their order. */
export function statementFinder(statements: Statement[]): (key?: string) => Statement[] {
  const byKey = groupBy(statements, ({ key }) => key);
  return (key = '') => byKey.get(key) ?? [];
}

export interface Memory {
  places: Place[];
  /** In the order in which they were applied. */
  statements: Statement[];
  /** Digests of the notes on an OBR that were shown or listed. */
  notes: string[];
  /** Values that the lab has announced and not given, and that the order doesn't call for. */
  pending: Pick<Place, 'key' | 'service'>[];
  /** OBR-4 of each request that has come final. */
  finished: string[];
}
