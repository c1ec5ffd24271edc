import type { Report, ReportItem } from '@lab/core/api/results';
import type { EntrySheet, SheetRow } from '@lab/core/api/results-entry';
import { previousFinder } from '@lab/core/rules/result-history';
import { inCatalogueOrder, latestByKey } from '@lab/core/rules/result-row';
import { isUnitOf } from '@lab/core/rules/unit';
import type { DbAndClock } from '../../infra/deps';
import type { Actor } from '../access/actor';
import { openOrder } from '../access/order-access';
import { readOrder } from '../orders/read-orders';
import { readDraft } from './drafts';
import { earlierReports } from './earlier-reports';
import { readAnalytes } from './read-analytes';
import { readLedger, type Ledger } from './read-ledger';
import { toReports } from './read-report';

type Item = ReportItem & Pick<SheetRow, 'testId' | 'current' | 'notPerformed'>;

function itemsOf({ groups }: Report, { tests }: Ledger): Item[] {
  return groups.flatMap(({ testId, results, notPerformed, awaited }) => {
    const blank = { testId, current: null, notPerformed: null };
    const items: Item[] = [
      ...results.map((current) => ({ ...current, ...blank, current })),
      ...notPerformed.map((item) => ({ ...item, ...blank, notPerformed: item })),
      ...awaited.map((item) => ({ ...item, ...blank })),
    ];
    return inCatalogueOrder(items, tests.find((test) => test.testId === testId)?.analyteIds ?? []);
  });
}

export async function readEntrySheet(
  deps: DbAndClock,
  actor: Actor,
  orderId: string,
): Promise<EntrySheet> {
  const { db } = deps;
  await openOrder(deps, actor, orderId, 'read entry sheet');
  const ledger = await readLedger(db, orderId);
  const [report] = (await toReports(db, [ledger])) as [Report];
  const items = itemsOf(report, ledger);
  const analyteIds = items.map(({ analyteId }) => analyteId);
  const [order, draft, analytes] = await Promise.all([
    readOrder(db, orderId),
    readDraft(db, ledger),
    readAnalytes(db, analyteIds, ledger.heading),
  ]);

  const latest = latestByKey(ledger.rows);
  const rows = items.map(({ key, analyteId, testId, name, nameEn, current, notPerformed }) => {
    const analyte = analytes.get(analyteId);
    const { unit = '', unitEn = null } = current ?? analyte ?? {};
    const ranges = analyte && isUnitOf(analyte, unit) ? analyte.ranges : null;
    return {
      key,
      analyteId,
      testId,
      code: analyte?.code ?? null,
      name,
      nameEn,
      unit,
      unitEn,
      answers: analyte?.answers ?? [],
      expectedText: analyte?.expectedText ?? null,
      expectedTextEn: analyte?.expectedTextEn ?? null,
      range: ranges?.applied ?? null,
      conditionalRanges: ranges?.conditional ?? [],
      current,
      ownRange: latest.get(key)?.ownRange ?? false,
      notPerformed,
    };
  });
  const previousOf = previousFinder(await earlierReports(deps, actor, report, rows), report);
  return {
    order,
    version: report.version,
    rows: rows.map((row) => ({ ...row, previous: previousOf(row) })),
    draft,
  };
}
