import { isDeepStrictEqual } from 'node:util';
import type { Report, ReportItem } from '@lab/core/api/results';
import type { EntrySheet, SheetRow } from '@lab/core/api/results-entry';
import { previousFinder } from '@lab/core/rules/result-history';
import { inCatalogueOrder, latestByKey, slotsOf, type ResultRow } from '@lab/core/rules/result-row';
import { isUnitOf } from '@lab/core/rules/unit';
import type { DbAndClock } from '../../infra/deps';
import type { Actor } from '../access/actor';
import { openOrder } from '../access/order-access';
import { readOrder } from '../orders/read-orders';
import { findDraft, refreshDraft } from './drafts';
import { earlierReports } from './earlier-reports';
import { readLedger, type Ledger } from './read-ledger';
import { toReports } from './read-report';
import { readSheetAnalytes, sheetFingerprint } from './sheet-fingerprint';

type Item = ReportItem & Pick<SheetRow, 'testId' | 'current' | 'notPerformed' | 'omitted'>;

/** The report's values, and those omitted or withdrawn from it, since one may yet be typed. */
function itemsOf({ groups }: Report, { tests, rows }: Ledger): Item[] {
  const blank = { current: null, notPerformed: null, omitted: false };
  const ordered = [...slotsOf(tests).values()].map(({ test, ...slot }): Item => ({
    ...test,
    ...slot,
    ...blank,
    omitted: true,
  }));
  const everPublished = rows.map((row): Item => ({ ...row, ...blank }));
  const reported = groups.flatMap(({ testId, results, notPerformed, awaited }): Item[] => [
    ...results.map((current) => ({ ...current, ...blank, testId, current })),
    ...notPerformed.map((item) => ({ ...item, ...blank, testId, notPerformed: item })),
    ...awaited.map((item) => ({ ...item, ...blank, testId })),
  ]);
  const items = latestByKey([...ordered, ...everPublished, ...reported]);
  return [...tests, { testId: null, analyteIds: [] }].flatMap(({ testId, analyteIds }) =>
    inCatalogueOrder(
      [...items.values()].filter((item) => item.testId === testId),
      analyteIds,
    ),
  );
}

/** New ranges and withdrawals are published too, but contest no typed value. */
function lastReplacements({ rows }: Ledger): Map<string, ResultRow> {
  const [latest, replacements] = [new Map<string, ResultRow>(), new Map<string, ResultRow>()];
  for (const row of rows) {
    const stays = row.value && isDeepStrictEqual(row.value, latest.get(row.key)?.value);
    if (!stays && row.state !== 'withdrawn') replacements.set(row.key, row);
    latest.set(row.key, row);
  }
  return replacements;
}

export async function readEntrySheet(
  deps: DbAndClock,
  actor: Actor,
  orderId: string,
): Promise<EntrySheet> {
  const { db } = deps;
  await openOrder(deps, actor, orderId, 'read entry sheet');
  // Before the ledger, or it could hold entries of newer rows, which would be dropped as strays.
  const stored = await findDraft(db, orderId);
  const ledger = await readLedger(db, orderId);
  const [report] = (await toReports(db, [ledger])) as [Report];
  const items = itemsOf(report, ledger);
  const [order, analytes] = await Promise.all([
    readOrder(db, orderId),
    readSheetAnalytes(db, ledger),
  ]);

  const [latest, replacements] = [latestByKey(ledger.rows), lastReplacements(ledger)];
  const rows = items.map((item) => {
    const { key, analyteId, testId, current, notPerformed, omitted } = item;
    const analyte = analytes.get(analyteId);
    const { name, nameEn } = (omitted && analyte) || item;
    const { unit = '', unitEn = null } = current ?? analyte ?? latest.get(key) ?? {};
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
      answersEn: analyte?.answersEn ?? [],
      expectedText: analyte?.expectedText ?? null,
      expectedTextEn: analyte?.expectedTextEn ?? null,
      range: ranges?.applied ?? null,
      conditionalRanges: ranges?.conditional ?? [],
      current,
      ownRange: latest.get(key)?.ownRange ?? false,
      notPerformed,
      omitted,
      replacedIn: replacements.get(key)?.version ?? 0,
    };
  });
  const previousOf = previousFinder(await earlierReports(deps, actor, report, rows), report);
  const sheetRows = rows.map((row) => ({ ...row, previous: previousOf(row) }));
  return {
    order,
    version: report.version,
    fingerprint: sheetFingerprint(ledger, analytes),
    rows: sheetRows,
    draft: await refreshDraft(db, actor, stored, ledger, sheetRows),
  };
}
