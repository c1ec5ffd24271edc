import type { Database, Transaction } from '../../../infra/database';
import { listOf, type Cell } from '../cells/cell';
import { code, codeOf } from '../cells/codes';
import { date } from '../cells/dates';
import { percent } from '../cells/numbers';
import { text } from '../cells/texts';
import { optional, required, type RowOf } from '../columns';
import type { Kind } from './kind';
import { byCode, countOutcomes, mergeByCode, rowsToSave } from './merge';
import { saveByCode } from './save-by-code';

const testList = listOf(codeOf('tests'));
const testSet: Cell<string[]> = {
  ...testList,
  read: (cell, context) =>
    [...new Set(testList.read(cell, context))].sort((a, b) => Number(a) - Number(b)),
};

const ownColumns = {
  code: required('code', code),
  title: required('title', text),
  titleEn: optional('title_en', text),
  body: optional('body', text),
  bodyEn: optional('body_en', text),
  startsAt: required('starts_at', date),
  endsAt: required('ends_at', date),
  discountPercent: optional('discount_percent', percent),
};
const columns = { ...ownColumns, testIds: optional('tests', testSet, []) };
type Promotion = RowOf<typeof columns>;

const stored = (db: Database): Promise<Promotion[]> =>
  db('promotions')
    .select<Promotion[]>(
      ...Object.keys(ownColumns),
      db.raw(`array(
        select test_id from promotion_tests where promotion_id = promotions.id order by test_id
      ) as test_ids`),
    )
    .orderBy('id');

async function save(trx: Transaction, rows: Promotion[]): Promise<void> {
  const parts = rows.map(({ testIds, ...record }) => ({
    record,
    links: testIds.map((test) => ({ code: record.code, test })),
  }));
  await saveByCode(
    trx,
    'promotions',
    parts.map(({ record }) => record),
  );
  const saved = trx('promotions').whereRaw('code = any(?)', [rows.map((row) => row.code)]);
  await trx('promotionTests').whereIn('promotionId', saved.select('id')).delete();
  await trx.raw(
    `insert into promotion_tests (promotion_id, test_id)
     select promotions.id, link.test
     from json_to_recordset(?) as link (code text, test bigint) join promotions using (code)`,
    [JSON.stringify(parts.flatMap(({ links }) => links))],
  );
}

export const promotions: Kind<Promotion> = {
  columns,
  stored,
  async plan(importing) {
    const { trx, findings } = importing;
    const rows = await mergeByCode(importing, 'promotions', byCode(await stored(trx)));
    for (const merged of rows) {
      const { startsAt, endsAt } = merged.row;
      if (endsAt < startsAt)
        findings.wrong(merged, 'ends_at', `${endsAt} is before starts_at ${startsAt}`);
    }
    return { ...countOutcomes(rows), save: () => save(trx, rowsToSave(rows)) };
  },
};
