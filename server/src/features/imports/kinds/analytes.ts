import { groupBy } from '@lab/core/group-by';
import { isUnitOf } from '@lab/core/rules/unit';
import type { Database, Transaction } from '../../../infra/database';
import { listOf, quoted } from '../cells/cell';
import { code, codeOf, ucum } from '../cells/codes';
import { text, textOrDash } from '../cells/texts';
import { listColumns, optional, required, restating, type RowOf } from '../columns';
import { describePlace, type Findings } from '../findings';
import type { FileRow } from '../read-rows';
import { withKeptTwins, wrongTwins } from './answer-twins';
import type { Kind } from './kind';
import { refuseMangledCodes } from './mangled-codes';
import { byCode, countOutcomes, distinctRows, merge, rowsToSave } from './merge';
import { saveByCode } from './save-by-code';
import { soundsSensitive } from './sensitive-names';

const ownColumns = {
  code: required('code', code),
  name: required('name', text),
  nameEn: optional('name_en', text),
  unit: optional('unit', textOrDash, ''),
  unitEn: optional('unit_en', text),
  unitAliases: optional('unit_aliases', listOf(text), []),
  ucum: optional('ucum', ucum),
  loinc: optional('loinc', code),
  expectedText: optional('expected_text', text),
  expectedTextEn: restating('expectedText', optional('expected_text_en', text)),
  answers: optional('answers', listOf(text), []),
  answersEn: restating('answers', optional('answers_en', listOf(text), [])),
};
const columns = { testId: required('test', codeOf('tests')), ...ownColumns };
type Analyte = RowOf<typeof ownColumns>;
type Link = RowOf<typeof columns>;

const stored = (db: Database): Promise<Link[]> =>
  db('testAnalytes')
    .join('analytes', 'analytes.id', 'analyteId')
    .select<Link[]>(Object.keys(columns))
    .orderBy(['testId', 'position']);

/** One row for each analyte. Among its rows, an empty cell gives way, unless it is the unit. */
function foldShared(links: FileRow<Link>[], findings: Findings): FileRow<Analyte>[] {
  const own = listColumns<Analyte>(ownColumns);
  return [...groupBy(links, ({ row }) => row.code).values()].map((rows) => {
    const cells = own
      .filter(({ field }) => field in rows[0].row)
      .map(({ field, header }) => {
        const shown = ({ row }: FileRow<Link>) => [row[field]].flat().join('|');
        const [first = rows[0], ...others] = rows.filter((each) => field === 'unit' || shown(each));
        for (const other of others.filter((each) => shown(each) !== shown(first))) {
          const there = `${quoted(shown(first))} on ${describePlace(first)}`;
          findings.wrong(
            other,
            header,
            `analyte ${quoted(first.row.code)} has ${there}, but ${quoted(shown(other))} here`,
          );
        }
        return [field, first.row[field]];
      });
    return { ...rows[0], row: Object.fromEntries(cells) as Analyte };
  });
}

const otherSpellings = ({ unitEn, ucum, unitAliases }: Analyte) => [unitEn, ucum, ...unitAliases];

function wrongUnit(
  given: Partial<Analyte>,
  before: Analyte,
  hasRanges: boolean,
): string | undefined {
  const { unit = before.unit, unitAliases } = given;
  if (isUnitOf(before, unit) || unitAliases?.includes(before.unit)) return undefined;
  const change = `the unit of ${quoted(before.code)} would change from ${quoted(before.unit)} to ${quoted(unit)}`;
  if (hasRanges) {
    return `${change} under its ranges; give it a new code or, for another spelling of the same unit, list the old one in unit_aliases`;
  }
  const kept = otherSpellings({ ...before, ...given });
  return otherSpellings(before).some((old) => old && kept.includes(old))
    ? `${change} but keep its old spellings; give unit_en, unit_aliases and ucum anew, or empty`
    : undefined;
}

const codesWithRanges = (db: Database): Promise<string[]> =>
  db('referenceRanges')
    .join('analytes', 'analytes.id', 'analyteId')
    .whereRaw('coalesce(low, high) is not null')
    .pluck<string[]>('code');

/** A panel's own name may not say that it holds HIV. */
async function noteUnveiled(trx: Transaction, links: Link[], findings: Findings): Promise<void> {
  const ids = links.filter(({ name }) => soundsSensitive(name)).map(({ testId }) => testId);
  const codes = await trx('tests')
    .whereRaw('id = any(?) and not sensitive', [ids])
    .orderBy('id')
    .pluck<string[]>('code');
  if (codes.length === 0) return;
  findings.notes.push(
    `These tests seem to measure something sensitive, but are not marked so: ${codes.join(', ')}. Set "sensitive" in a tests file.`,
  );
}

async function saveLists(trx: Transaction, lists: Map<string, Link[]>): Promise<void> {
  const links = [...lists.values()].flatMap((list) =>
    list.map(({ testId, code }, position) => ({ test: testId, code, position })),
  );
  await trx('testAnalytes')
    .whereRaw('test_id = any(?)', [[...lists.keys()]])
    .delete();
  await trx.raw(
    `insert into test_analytes (test_id, analyte_id, position)
     select link.test, analytes.id, link.position
     from json_to_recordset(?) as link (test bigint, code text, position integer)
     join analytes using (code)`,
    [JSON.stringify(links)],
  );
}

export const analytes: Kind<Link> = {
  columns,
  stored,
  async plan(importing) {
    const { trx, context, findings } = importing;
    const describe = ({ testId, code }: Link) =>
      `analyte "${code}" of test "${columns.testId.cell.write(testId, context)}"`;
    const links = await distinctRows(importing, describe);

    const storedAnalytes = byCode(await trx('analytes').select<Analyte[]>(Object.keys(ownColumns)));
    const ranged = new Set(await codesWithRanges(trx));
    const merged = foldShared(links, findings).map((given) => {
      const before = storedAnalytes.get(given.row.code);
      const cause = before && wrongUnit(given.row, before, ranged.has(before.code));
      if (cause) findings.wrong(given, 'unit', cause);
      const twinned = before ? withKeptTwins(given, before, findings) : given;
      return merge<Analyte>({ columns: ownColumns, context, findings }, twinned, before);
    });
    for (const analyte of merged) {
      const cause = wrongTwins(analyte.row, analyte.before);
      if (cause) findings.wrong(analyte, 'answers_en', cause);
    }
    refuseMangledCodes(importing, 'analytes', merged);
    const toSave = rowsToSave(merged);
    const changed = byCode(toSave);

    const rows = links.map(({ row }) => row);
    await noteUnveiled(trx, rows, findings);
    const lists = groupBy(rows, ({ testId }) => testId);
    const replaced = (await stored(trx)).filter(({ testId }) => lists.has(testId));
    const oldLists = groupBy(replaced, ({ testId }) => testId);
    const positionIn = (some: typeof lists, { testId, code }: Link) =>
      some.get(testId)?.findIndex((link) => link.code === code) ?? -1;
    const outcomes = links.map(({ row }) => {
      const position = positionIn(oldLists, row);
      const same = position === positionIn(lists, row) && !changed.has(row.code);
      return { outcome: position < 0 ? 'added' : same ? 'unchanged' : 'changed' } as const;
    });
    return {
      ...countOutcomes(outcomes),
      removals: replaced
        .filter((link) => positionIn(lists, link) < 0)
        .map((link) => `${describe(link)}: ${link.name}`),
      async save() {
        await saveByCode(trx, 'analytes', toSave);
        await saveLists(trx, lists);
      },
    };
  },
};
