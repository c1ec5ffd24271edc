import type { Coded, Request, Row } from '../hl7/message';
import type { FedOrder, FedTest, KnownAnalyte } from './fed-order';

export interface MatchedRow {
  row: Row;
  analyte: KnownAnalyte | undefined;
  /** The ordered test that the report shows it under. With none, it is veiled. */
  testId: string | null;
}

export interface MatchedRequest {
  request: Request;
  /** The ordered test that OBR-4 names. */
  named: FedTest | undefined;
  /** That, or a reflex test's parent. */
  test: FedTest | undefined;
  rows: MatchedRow[];
}

export const loincOf = ({ codes }: Coded): string | undefined =>
  codes.find(({ code, system }) => /^(LN|LOINC|)$/i.test(system) && /^\d{1,7}-\d$/.test(code))
    ?.code;

const hasCode = ({ codes }: Coded, ours: { code: string }): boolean =>
  codes.some(({ code }) => code === ours.code);

function analyteOf(coded: Coded, analytes: KnownAnalyte[]): KnownAnalyte | undefined {
  const loinc = loincOf(coded);
  const byCode = analytes.filter((analyte) => hasCode(coded, analyte));
  const byLoinc = analytes.filter((analyte) => analyte.loinc === loinc);
  const choices = [
    byCode.filter(({ ordered }) => ordered),
    byLoinc.filter(({ ordered }) => ordered),
    // A code of the lab's may be one of ours by chance.
    byCode.filter((analyte) => !loinc || !analyte.loinc || analyte.loinc === loinc),
    byLoinc,
  ];
  return choices.find(({ length }) => length === 1)?.[0];
}

function testNamed(request: Request, { tests, analytes }: FedOrder): FedTest | undefined {
  const analyte = analyteOf(request, analytes);
  return (
    tests.find((test) => hasCode(request, test)) ??
    tests.find(({ analyteIds }) => analyteIds.length === 1 && analyteIds[0] === analyte?.id)
  );
}

function testOfRow(
  analyte: KnownAnalyte | undefined,
  ofRequest: FedTest | undefined,
  tests: FedTest[],
): FedTest | undefined {
  const measuring = tests.filter(({ analyteIds }) => analyte && analyteIds.includes(analyte.id));
  if (measuring.length === 0) {
    return analyte?.sensitive && !ofRequest?.sensitive ? undefined : ofRequest;
  }
  const veiling = measuring.find(({ sensitive }) => sensitive);
  return veiling ?? measuring.find((test) => test === ofRequest) ?? measuring[0];
}

const NOT_PERFORMED = {
  ...{ position: 0, type: '', subId: '', value: null, showable: true, unit: '', range: null },
  ...{ flags: [], status: 'X', observedAt: '', method: '' },
};

/** A cancelled OBR with no OBX speaks for each value of its test. */
function rowsOf(request: Request, test: FedTest | undefined, { analytes }: FedOrder): Row[] {
  const { rows, status, notes } = request;
  if (rows.length > 0 || status !== 'X') return rows;
  const measured = analytes
    .filter(({ id }) => test?.analyteIds.includes(id))
    .map(({ code }) => ({ code, name: '', codes: [{ code, system: 'L' }] }));
  return (measured.length > 0 ? measured : [request]).map(({ code, name, codes }) => ({
    ...NOT_PERFORMED,
    ...{ code, name, codes, notes },
  }));
}

/** Finds the ordered test of each OBR and the analyte of each OBX, or leaves them unknown. */
export function matchCatalogue(requests: Request[], order: FedOrder): MatchedRequest[] {
  const { tests, analytes, memory } = order;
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
    const test = named ?? parentOf(request);
    const rows = rowsOf(request, named, order).map((row) => {
      const analyte = analyteOf(row, analytes);
      return { row, analyte, testId: testOfRow(analyte, test, tests)?.id ?? null };
    });
    matched.push({ request, named, test, rows });
  }
  return matched;
}
