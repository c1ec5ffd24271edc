import * as records from '@lab/core/api/records';
import * as api from '@lab/core/api/results';
import * as entry from '@lab/core/api/results-entry';
import { etagOf, isUnchanged } from '../../http/download';
import { route } from '../../http/route';
import { labName } from '../lab/lab-name';
import { correctPatient, listOrderPeople, moveToPerson } from './change-patient';
import { saveDraft } from './drafts';
import { emailReport } from './email-report';
import { enterResults } from './enter-results';
import { fhirBundle } from './fhir-bundle';
import { markReportSeen } from './mark-report-seen';
import { printReport } from './print-report';
import { readEntrySheet } from './read-entry-sheet';
import { listResults, readPublishedReport, readReport } from './read-report';
import { fetchRecords, readManifest } from './sync-records';

export const resultRoutes = [
  route(api.listResults, (deps, { actor, query }) => listResults(deps, actor, query.orderId)),
  route(api.getReport, (deps, { actor, params }) => readReport(deps, actor, params.id)),
  route(api.markReportSeen, (deps, { actor, params, body }) =>
    markReportSeen(deps, actor, params.id, body.version),
  ),
  route(api.getReportPdf, async (deps, { actor, params }) =>
    printReport(deps, actor, await readPublishedReport(deps, actor, params.id, 'print report')),
  ),
  route(api.emailReport, (deps, { actor, params, body }) =>
    emailReport(deps, actor, params.id, body.email),
  ),
  route(api.getReportFhir, async (deps, { actor, params }) => {
    const report = await readPublishedReport(deps, actor, params.id, 'export report');
    return fhirBundle(report, actor.locale, labName(deps.settings, actor.locale));
  }),

  route(records.getRecordManifest, async ({ db }, call) => {
    const manifest = await readManifest(db, call.actor);
    const etag = etagOf(JSON.stringify(manifest));
    return isUnchanged(call, etag) ? call.reply.code(304).send() : manifest;
  }),
  route(records.fetchRecords, ({ db }, { actor, body }) => fetchRecords(db, actor, body.ids)),

  route(entry.publishResults, (deps, { actor, params, body }) =>
    enterResults(deps, actor, params.id, body),
  ),
  route(entry.getEntrySheet, (deps, { actor, params }) => readEntrySheet(deps, actor, params.id)),
  route(entry.saveDraft, (deps, { actor, params, body }) =>
    saveDraft(deps, actor, params.id, body),
  ),
  route(entry.listOrderPeople, (deps, { actor, params }) =>
    listOrderPeople(deps, actor, params.id),
  ),
  route(entry.correctPatient, (deps, { actor, params, body }) =>
    correctPatient(deps, actor, params.id, body),
  ),
  route(entry.moveToPerson, (deps, { actor, params, body }) =>
    moveToPerson(deps, actor, params.id, body),
  ),
];
