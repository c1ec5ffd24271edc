import { dateIn } from '@lab/core/rules/calendar';
import { importRows } from '@lab/server/features/imports/import-rows';
import type { Database } from '@lab/server/infra/database';
import { SAMPLE_OPERATOR } from './accounts';
import { commonTests } from './catalogue/common/common-tests';
import { familyTests } from './catalogue/families/family-tests';
import { loadHistory } from './load-history';
import { analyteRows, rangeRows, testRows } from './network/catalogue-rows';
import { officeRows } from './network/office-rows';
import { cityRows, priceRows } from './network/price-lists';
import { promotionRows } from './network/promotion-rows';
import { asCells } from './network/row';

/** Fills an empty database through the importer. On later calls it only renews what would expire. */
export function loadSample(db: Database, announce?: (line: string) => void): Promise<void> {
  const now = new Date();
  const tests = [...commonTests, ...familyTests];
  const promotions = promotionRows(tests, dateIn('UTC', now));
  return db.transaction(async (trx) => {
    if (await trx('cities').first('id')) {
      // A lab that is trying out its own files gets no sample promotions.
      const isSample: unknown = await trx('promotions')
        .where({ code: promotions[0]?.code })
        .first();
      if (!isSample) return;
      await importRows(trx, 'promotions', asCells(promotions));
      await trx('users').where({ phone: SAMPLE_OPERATOR }).update({ roleGrantedAt: now });
      return;
    }
    announce?.('Loading the sample network…');
    await importRows(trx, 'cities', asCells(cityRows()));
    await importRows(trx, 'tests', asCells(testRows(tests)));
    await importRows(trx, 'analytes', asCells(analyteRows(tests)));
    await importRows(trx, 'ranges', asCells(rangeRows(tests)));
    await importRows(trx, 'prices', asCells(priceRows(tests)));
    await importRows(trx, 'offices', asCells(officeRows(now.getFullYear())));
    await importRows(trx, 'promotions', asCells(promotions));
    await loadHistory(trx, now);
  });
}
