import type { Page } from '@lab/core/api/fields';
import type { Report, Result } from '@lab/core/api/results';
import { deriveReport, resultsOf } from '@lab/core/rules/derive-report';
import { awaitedSlots } from '@lab/core/rules/result-row';
import { preparedQuery, type Database } from '../../infra/database';
import type { DbAndClock } from '../../infra/deps';
import type { Actor } from '../access/actor';
import { noReport, openLedger, type Ledger } from './read-ledger';

const findNames = preparedQuery<{ id: string; name: string; nameEn: string | null }>(
  'select id, name, name_en from analytes where id = any (:ids::bigint[])',
);

export async function toReports(db: Database, ledgers: Ledger[]): Promise<Report[]> {
  const awaited = ledgers.flatMap(({ tests, rows }) => awaitedSlots(tests, rows));
  const ids = awaited.map(({ analyteId }) => analyteId);
  const names = ids.length === 0 ? [] : await findNames(db, { ids });
  const analyteNames = new Map(names.map((analyte) => [analyte.id, analyte]));
  return ledgers.map((ledger) => deriveReport({ ...ledger, analyteNames }));
}

export async function readReport(
  deps: DbAndClock,
  actor: Actor,
  orderId: string,
  action = 'read report',
): Promise<Report> {
  const ledger = await openLedger(deps, actor, orderId, action);
  if (!ledger) throw noReport();
  const [report] = (await toReports(deps.db, [ledger])) as [Report];
  // Whom a patient writes to is not the lab staff's business.
  return actor.role === 'patient' ? report : { ...report, mails: [] };
}

/** For a file that leaves the system, which an empty report is not worth. */
export async function readPublishedReport(
  deps: DbAndClock,
  actor: Actor,
  orderId: string,
  action: string,
): Promise<Report> {
  const report = await readReport(deps, actor, orderId, action);
  if (report.version === 0) throw noReport();
  return report;
}

export async function listResults(
  deps: DbAndClock,
  actor: Actor,
  orderId: string,
): Promise<Page<Result>> {
  const ledger = await openLedger(deps, actor, orderId, 'read results');
  const reports = await toReports(deps.db, ledger ? [ledger] : []);
  return { items: reports.flatMap(resultsOf), next: null };
}
