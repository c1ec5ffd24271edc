// Words, codes of HL7's tables 0070 and 0487, and SNOMED CT's.
const SIGNS = {
  blood:
    /(?<!\p{L})(кров|сыворот|плазм)|\b(blood|serum|plasma|BLD[ACV]?|WB|SER|PLAS|119297000|119364003|119361006)\b/iu,
  urine: /моч[аиеу](?!\p{L})|\b(urine|UR[CT]?|122575003)\b/iu,
  stool: /(?<!\p{L})кала?(?!\p{L})|\b(stool|fa?eces|STL|119339001)\b/iu,
  spinalFluid: /ликвор|спинномозгов|\b(cerebrospinal|CSF|258450006)\b/iu,
  saliva: /слюн[аы]|\b(saliva|SAL|119342007)\b/iu,
  semen: /сперм[аы]|эякулят|\b(semen|SMN|119347001)\b/iu,
};

export type Specimen = keyof typeof SIGNS;

/** The kind that a message's or the catalogue's text names. Undefined for none, or for several. */
export function specimenIn(text: string): Specimen | undefined {
  const named = (Object.keys(SIGNS) as Specimen[]).filter((kind) => SIGNS[kind].test(text));
  return named.length === 1 ? named[0] : undefined;
}

export const mayBeBlood = (text: string | null): boolean => !text || SIGNS.blood.test(text);
