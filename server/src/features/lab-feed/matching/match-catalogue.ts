import { addTo } from '@lab/core/group-by';
import { isSameUnit } from '@lab/core/rules/unit';
import { joinLines } from '../hl7/join-lines';
import { blankRow, type Coded, type Request, type Row } from '../hl7/message';
import { intentOf } from '../hl7/row-status';
import type { FedOrder, FedTest, KnownAnalyte } from './fed-order';

export interface MatchedRow {
  row: Row;
  analyte: KnownAnalyte | undefined;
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

export const loincOf = ({ codes }: Coded): string | undefined =>
  codes.find(({ code, system }) => /^(LN|LOINC|)$/i.test(system) && /^\d{1,7}-\d$/.test(code))
    ?.code;

const hasCode = ({ codes }: Coded, ours: { code: string }): boolean =>
  codes.some(({ code }) => code === ours.code);

const mayBeBlood = (specimen: string | null): boolean =>
  !specimen || /кров|сыворот|плазм|blood|serum|plasma/i.test(specimen);

/** Analysers of urine and other fluids use the codes of blood: GLU, WBC, RBC. */
const fitsSpecimen = ({ specimens }: KnownAnalyte, under: FedTest | undefined): boolean =>
  !under || mayBeBlood(under.specimen) || !specimens.every(mayBeBlood);

/** Finds the analytes that have one of a row's codes, as their own or as their LOINC. */
function candidateFinder(analytes: KnownAnalyte[]): (coded: Coded) => KnownAnalyte[] {
  const byCode = new Map<string, KnownAnalyte[]>();
  for (const analyte of analytes) {
    addTo(byCode, analyte.code, analyte);
    if (analyte.loinc) addTo(byCode, analyte.loinc, analyte);
  }
  return ({ codes }) => [...new Set(codes.flatMap(({ code }) => byCode.get(code) ?? []))];
}

function analyteOf(
  coded: Coded & { unit?: string },
  analytes: KnownAnalyte[],
  under?: FedTest,
): KnownAnalyte | undefined {
  const { name, unit = '' } = coded;
  const loinc = loincOf(coded);
  const byLoinc = analytes.filter((analyte) => analyte.loinc === loinc);
  const byCode = analytes.filter((each) => hasCode(coded, each) && fitsSpecimen(each, under));
  const agreeing = byCode.filter((analyte) => !loinc || !analyte.loinc || analyte.loinc === loinc);
  // Its code names one of ours and its LOINC another.
  if (byLoinc.length > 0 && byCode.length > 0 && agreeing.length === 0) return undefined;
  const choices = [
    byCode.filter(({ ordered }) => ordered),
    byLoinc.filter(({ ordered }) => ordered),
    // A code of the lab's may be one of ours by chance, so the unit has to bear it out.
    agreeing.filter(({ units }) => (unit || !name) && units.some((own) => isSameUnit(own, unit))),
    byLoinc,
  ];
  return choices.find(({ length }) => length === 1)?.[0];
}

/** Even a code that is too doubtful to name the value is reason to veil it. */
function mayBeSensitive(row: Row, analytes: KnownAnalyte[], veiled: Set<string>): boolean {
  const loinc = loincOf(row);
  return analytes
    .filter(({ id, sensitive }) => sensitive || veiled.has(id))
    .some((analyte) => analyte.loinc === loinc || hasCode(row, analyte));
}

function testNamed(request: Request, { tests, analytes }: FedOrder): FedTest | undefined {
  const analyte = analyteOf(request, analytes);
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
    const rows = given.map((row) => {
      const analyte = analyteOf(row, candidatesOf(row), own);
      const under =
        testMeasuring(analyte, own, tests) ?? (sensitive.has(row) ? test : (named ?? test));
      const mayGiveAway = isMixUp || (isTelling && under && !under.sensitive);
      // The reason for a withdrawal stays in the lab's record.
      const takesNotes = !mayGiveAway || intentOf(row) === 'withdrawal';
      return { row, analyte, testId: under?.id ?? null, takesNotes };
    });
    matched.push({ request, named, test, rows });
  }
  return matched;
}
