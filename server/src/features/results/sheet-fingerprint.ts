import type { Database } from '../../infra/database';
import { digestOf } from '../../infra/digest';
import { readAnalytes, type PatientAnalyte } from './read-analytes';
import type { Ledger } from './read-ledger';

type Analytes = Map<string | null, PatientAnalyte>;

/** The analytes of every row that an order's entry sheet can have. */
export function readSheetAnalytes(db: Database, ledger: Ledger): Promise<Analytes> {
  const ordered = ledger.tests.flatMap(({ analyteIds }) => analyteIds);
  const published = ledger.rows.map(({ analyteId }) => analyteId);
  return readAnalytes(db, [...ordered, ...published], ledger.heading);
}

/**
 * Changes with all that decides what a typed value is published as: the patient, the report's
 * version, and the catalogue's names, units and ranges.
 */
export function sheetFingerprint({ heading }: Ledger, analytes: Analytes): string {
  const listed = [...analytes.values()].flatMap(({ id, name, unit, expectedText, ranges }) =>
    [ranges.applied, ...ranges.conditional].map((range) =>
      JSON.stringify([id, name, unit, expectedText, range]),
    ),
  );
  return digestOf([heading, listed.sort()]);
}
