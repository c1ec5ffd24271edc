import type { Database } from '../../infra/database';
import { withLatinLetters } from '../../infra/look-alikes';

export type CodedTable = 'cities' | 'tests' | 'analytes' | 'promotions' | 'offices';

interface Codes {
  idOf: ReadonlyMap<string, string>;
  codeOf: ReadonlyMap<string, string>;
  lookAlikeOf(code: string): string | undefined;
}

export type KnownCodes = Record<CodedTable, Codes>;

/** Equal for codes that differ only in case, in alphabet, or as a number's spellings do. */
export function appearance(code: string): string {
  const number = code.replace(/\s/g, '').replace(',', '.');
  return /^\d{1,15}(\.\d+)?$/.test(number) ? String(Number(number)) : withLatinLetters(code);
}

async function codesOf(db: Database, table: CodedTable): Promise<Codes> {
  const rows = await db<{ id: string; code: string }>(table).select('id', 'code');
  const byAppearance = new Map(rows.map(({ code }) => [appearance(code), code]));
  return {
    idOf: new Map(rows.map(({ id, code }) => [code, id])),
    codeOf: new Map(rows.map(({ id, code }) => [id, code])),
    lookAlikeOf: (code) => byAppearance.get(appearance(code)),
  };
}

export const loadKnownCodes = async (db: Database): Promise<KnownCodes> => ({
  cities: await codesOf(db, 'cities'),
  tests: await codesOf(db, 'tests'),
  analytes: await codesOf(db, 'analytes'),
  promotions: await codesOf(db, 'promotions'),
  offices: await codesOf(db, 'offices'),
});
