import { z } from 'zod';
import { endpoint } from './endpoint';
import { pageOf, recordId } from './fields';
import { order } from './orders';
import { report } from './results';

export const MAX_RECORDS_A_FETCH = 100;

const orderRecord = z.object({
  order,
  report: report.nullable().describe('Null until the sample is taken.'),
});
export type OrderRecord = z.infer<typeof orderRecord>;

export const getRecordManifest = endpoint({
  method: 'GET',
  path: '/records',
  summary: 'Every order of the account with its revision, newest first. Honours If-None-Match',
  access: 'patient',
  response: pageOf(z.object({ id: z.string(), revision: z.int() })),
});

export const fetchRecords = endpoint({
  method: 'POST',
  path: '/records/fetch',
  summary: "Orders with their reports. An id that is not the account's is left out",
  access: 'patient',
  body: z.object({ ids: z.array(recordId).max(MAX_RECORDS_A_FETCH) }),
  response: pageOf(orderRecord),
});
