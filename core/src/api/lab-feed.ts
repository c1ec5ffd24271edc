import { z } from 'zod';
import { endpoint } from './endpoint';
import { catalogueId, optionalText, pageOf, pageQuery, person, recordId, sex } from './fields';
import { reason } from './results-entry';

export const sendLabMessage = endpoint({
  method: 'POST',
  path: '/lab-feed',
  summary: 'Take an HL7 v2 ORU^R01 or a batch, and acknowledge it. Errors: unreadable_message',
  access: 'lab-system',
  upload: 'x-application/hl7-v2+er7',
  file: 'text/plain',
});

export const WAITING_REASONS = [
  'no_order',
  'order_cancelled',
  'patient_differs',
  'patient_missing',
  'sampling_time',
  'conflict',
  'ambiguous',
  'unshowable',
  'unreadable',
  'failed',
] as const;
export type WaitingReason = (typeof WAITING_REASONS)[number];

const intent = z
  .enum(['final', 'correction', 'not_performed', 'withdrawal', 'pending', 'no_result', 'unknown'])
  .describe("What the row's status (OBX-11) asks for.");
export type Intent = z.infer<typeof intent>;

const waitingItem = z.object({
  id: z.string(),
  messageId: z.string(),
  receivedAt: z.string(),
  reason: z.enum(WAITING_REASONS),
  cause: optionalText.describe('What the sender of an unreadable message was told.'),
  numbers: z.array(z.string()).describe('The placer and filler numbers, as sent.'),
  tests: z.array(z.string()),
  patient: z
    .object({ name: z.string(), sex: sex.nullable(), birthDate: optionalText })
    .nullable()
    .describe('As the message has them.'),
  order: z
    .object({
      id: z.string(),
      number: z.string(),
      patient: person,
    })
    .nullable(),
  rows: z.array(
    z.object({
      name: z.string(),
      display: optionalText,
      unit: z.string(),
      intent,
      attachment: z.boolean(),
      critical: z.boolean(),
      published: z
        .object({ display: z.string(), unit: z.string() })
        .nullable()
        .describe("What the patient's report shows in this row's place."),
    }),
  ),
});
export type WaitingItem = z.infer<typeof waitingItem>;

export const waitingId = catalogueId.describe("A waiting item's id.");
const params = z.object({ id: waitingId });

export const listWaiting = endpoint({
  method: 'GET',
  path: '/lab-feed/waiting',
  summary: "What the lab's system sent that waits for an operator, oldest first",
  access: 'operator',
  query: pageQuery,
  response: pageOf(waitingItem),
});

export const countWaiting = endpoint({
  method: 'GET',
  path: '/lab-feed/waiting/count',
  summary: 'How many items wait for this operator',
  access: 'operator',
  response: z.object({ count: z.int() }),
});

const replacement = z.object({
  reason,
  withdraw: z.boolean().optional().describe("The published value was another patient's."),
});
export type Replacement = z.infer<typeof replacement>;

export const releaseWaiting = endpoint({
  method: 'POST',
  path: '/lab-feed/waiting/:id/release',
  summary:
    'Publish a waiting item. Errors: patient_differs, reason_required, not_releasable, ' +
    'not_publishable, already_handled',
  access: 'operator',
  params,
  body: z.object({
    orderId: recordId.optional().describe('Assigns it to this order.'),
    replacement: replacement.optional().describe('Needed for a conflict.'),
  }),
});

export const dismissWaiting = endpoint({
  method: 'POST',
  path: '/lab-feed/waiting/:id/dismiss',
  summary: 'Take a waiting item off the list, unpublished. Errors: already_handled',
  access: 'operator',
  params,
  body: z.object({ reason }),
});
