import { addTo } from '@lab/core/group-by';
import { isSameUnit } from '@lab/core/rules/unit';
import type { Coded } from '../hl7/message';
import { mayBeBlood, specimenIn, type Specimen } from '../hl7/specimen';
import type { FedTest, KnownAnalyte } from './fed-order';

/** What tells where a value was measured: the message itself, and its OBR's ordered test. */
interface Source {
  specimen?: Specimen;
  test?: FedTest;
}

export const loincOf = ({ codes }: Coded): string | undefined =>
  codes.find(({ code, system }) => /^(LN|LOINC|)$/i.test(system) && /^\d{1,7}-\d$/.test(code))
    ?.code;

export const hasCode = ({ codes }: Coded, ours: { code: string }): boolean =>
  codes.some(({ code }) => code === ours.code);

/** Analysers of urine and other fluids use the codes of blood: GLU, WBC, RBC. */
function fitsSpecimen({ specimens }: KnownAnalyte, { specimen, test }: Source): boolean {
  const listed = specimens.flatMap((text) => specimenIn(text ?? '') ?? []);
  if (specimen && listed.length > 0) return listed.includes(specimen);
  return !test || mayBeBlood(test.specimen) || !specimens.every(mayBeBlood);
}

/** Finds the analytes that have one of a row's codes, as their own or as their LOINC. */
export function candidateFinder(analytes: KnownAnalyte[]): (coded: Coded) => KnownAnalyte[] {
  const byCode = new Map<string, KnownAnalyte[]>();
  for (const analyte of analytes) {
    addTo(byCode, analyte.code, analyte);
    if (analyte.loinc) addTo(byCode, analyte.loinc, analyte);
  }
  return ({ codes }) => [...new Set(codes.flatMap(({ code }) => byCode.get(code) ?? []))];
}

export function analyteOf(
  coded: Coded & { unit?: string },
  analytes: KnownAnalyte[],
  source: Source,
): KnownAnalyte | undefined {
  const { name, unit = '' } = coded;
  const loinc = loincOf(coded);
  const byLoinc = analytes.filter((analyte) => analyte.loinc === loinc);
  const byCode = analytes.filter((each) => hasCode(coded, each) && fitsSpecimen(each, source));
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
