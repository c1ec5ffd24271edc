import { joinLines } from '../hl7/join-lines';
import { blankRow, type Request, type Row } from '../hl7/message';
import { intentOf } from '../hl7/row-status';
import { specimenIn, type Specimen } from '../hl7/specimen';
import type { FedOrder, FedTest, KnownAnalyte } from './fed-order';
import { analyteOf, candidateFinder, hasCode, loincOf } from './find-analyte';

export interface MatchedRow {
  row: Row;
  analyte: KnownAnalyte | undefined;
  specimen: Specimen | undefined;
  /** The ordered test that the report shows it under. With none, it is veiled. */
  testId: string | null;
  /** False where its OBR's notes may give away a sensitive value, or another patient's. */
  takesNotes: boolean;
}

export interface MatchedRequest {
  request: Request;
  /** The ordered test that OBR-4 names. */
  named: FedTest | undefined;
  /** That, or a reflex test's parent. None if it is unveiled and the OBR holds a sensitive value. */
  test: FedTest | undefined;
  rows: MatchedRow[];
}

/** Even a code that is too doubtful to name the value is reason to veil it. */
function mayBeSensitive(row: Row, analytes: KnownAnalyte[], veiled: Set<string>): boolean {
  const loinc = loincOf(row);
  return analytes
    .filter(({ id, sensitive }) => sensitive || veiled.has(id))
    .some((analyte) => analyte.loinc === loinc || hasCode(row, analyte));
}

function testNamed(request: Request, { tests, analytes }: FedOrder): FedTest | undefined {
  const analyte = analyteOf(request, analytes, { specimen: specimenIn(request.specimenText) });
  return (
    tests.find((test) => hasCode(request, test)) ??
    tests.find(({ analyteIds }) => analyteIds.length === 1 && analyteIds[0] === analyte?.id)
  );
}

function testMeasuring(
  analyte: KnownAnalyte | undefined,
  ofRequest: FedTest | undefined,
  tests: FedTest[],
): FedTest | undefined {
  const measuring = tests.filter(({ analyteIds }) => analyte && analyteIds.includes(analyte.id));
  const veiling = measuring.find(({ sensitive }) => sensitive);
  return veiling ?? measuring.find((test) => test === ofRequest) ?? measuring[0];
}

/** A cancelled OBR with no OBX speaks for each value of its test. */
function rowsOf(request: Request, test: FedTest | undefined, { analytes }: FedOrder): Row[] {
  const { rows, status, notes } = request;
  if (rows.length > 0 || status !== 'X') return joinLines(rows);
  const measured = analytes
    .filter(({ id }) => test?.analyteIds.includes(id))
    .map(({ code }) => ({ code, name: '', codes: [{ code, system: 'L' }] }));
  return (measured.length > 0 ? measured : [request]).map((of) => ({
    ...blankRow(of, 'X'),
    notes,
  }));
}

/** A correction need not name the specimen again, if its code has come with only one. */
function specimenFinder(
  request: Request,
  { memory }: FedOrder,
): (row: Row) => Specimen | undefined {
  const named = specimenIn(request.specimenText);
  const earlier = new Map<string, Specimen | undefined>();
  for (const { filler, service, code, specimen } of memory.places) {
    if (filler !== request.filler || service !== request.code) continue;
    earlier.set(code, earlier.has(code) && earlier.get(code) !== specimen ? undefined : specimen);
  }
  return ({ code }) => named ?? earlier.get(code);
}

/** Finds the ordered test of each OBR and the analyte of each OBX, or leaves them unknown. */
export function matchCatalogue(requests: Request[], order: FedOrder): MatchedRequest[] {
  const { tests, analytes, memory } = order;
  const candidatesOf = candidateFinder(analytes);
  const veiled = new Set(tests.flatMap((test) => (test.sensitive ? test.analyteIds : [])));
  const matched: MatchedRequest[] = [];

  function parentOf({ parent, reflex, filler, code }: Request): FedTest | undefined {
    const isParent = (its: { filler: string; code: string }): boolean =>
      !!(parent.filler || parent.code) &&
      [its.filler, ''].includes(parent.filler) &&
      [its.code, ''].includes(parent.code);
    const inMessage = matched.flatMap(({ request, test }) =>
      request.rows.map((row) => ({ filler: request.filler, code: row.code, testId: test?.id })),
    );
    const known =
      memory.places.find((place) => filler && place.filler === filler && place.service === code) ??
      [...memory.places, ...inMessage].findLast(isParent);
    if (known) return tests.find(({ id }) => id === known.testId);
    return reflex ? matched.at(-1)?.test : undefined;
  }

  for (const request of requests) {
    const named = testNamed(request, order);
    const own = named ?? parentOf(request);
    const given = rowsOf(request, named, order);
    const sensitive = new Set(
      given.filter((row) => mayBeSensitive(row, candidatesOf(row), veiled)),
    );
    // What stands beside a sensitive value, or follows from it, may give it away.
    const isTelling = own?.sensitive || sensitive.size > 0;
    const test = isTelling && !own?.sensitive ? undefined : own;
    const isMixUp = given.some(({ status }) => status === 'W');
    const specimenOf = specimenFinder(request, order);
    const rows = given.map((row) => {
      const specimen = specimenOf(row);
      const analyte = analyteOf(row, candidatesOf(row), { specimen, test: own });
      const under =
        testMeasuring(analyte, own, tests) ?? (sensitive.has(row) ? test : (named ?? test));
      const mayGiveAway = isMixUp || (isTelling && under && !under.sensitive);
      // The reason for a withdrawal stays in the lab's record.
      const takesNotes = !mayGiveAway || intentOf(row) === 'withdrawal';
      return { row, analyte, specimen, testId: under?.id ?? null, takesNotes };
    });
    matched.push({ request, named, test, rows });
  }
  return matched;
}
