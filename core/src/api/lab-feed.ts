import { z } from 'zod';
import { endpoint } from './endpoint';
import { catalogueId, optionalText, pageOf, pageQuery, person, recordId, sex } from './fields';
import { range } from './results';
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

const MESSAGE_FAULTS = [
  'no_header',
  'message_type',
  'version',
  'unknown_charset',
  'wrong_charset',
  'broken_segment',
  'no_request',
  'bad_time',
  'no_code',
  'bad_number',
  'too_large',
] as const;
export type MessageFault = (typeof MESSAGE_FAULTS)[number];

const intent = z
  .enum(['final', 'correction', 'not_performed', 'withdrawal', 'pending', 'no_result', 'unknown'])
  .describe("What the row's status (OBX-11) asks for.");
export type Intent = z.infer<typeof intent>;

const waitingItem = z.object({
  id: z.string(),
  messageId: z.string(),
  receivedAt: z.string(),
  reason: z.enum(WAITING_REASONS),
  cause: z
    .object({ fault: z.enum(MESSAGE_FAULTS), line: z.int().optional() })
    .nullable()
    .describe('Why a message is unreadable.'),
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
      reportVersion: z.int(),
    })
    .nullable(),
  rows: z.array(
    z.object({
      position: z.int().describe("Among the message's OBX, from 1."),
      name: z.string(),
      display: optionalText,
      unit: z.string(),
      range: optionalText.describe('As the lab wrote it.'),
      comment: z.string(),
      intent,
      attachment: z.boolean().describe('It holds a file.'),
      critical: z.boolean(),
      superseded: z.boolean().describe('A later message has corrected or withdrawn it.'),
      older: z.boolean().describe("In a conflict: by the lab's time stamps, the report is newer."),
      published: z
        .object({ display: z.string(), unit: z.string(), range: range.nullable() })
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

export const getAttachment = endpoint({
  method: 'GET',
  path: '/lab-feed/waiting/:id/attachments/:position',
  summary: "The file in a waiting item's row. Errors: unreadable_attachment",
  access: 'operator',
  params: params.extend({ position: z.coerce.number<string>().int() }),
  file: 'application/octet-stream',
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
    'not_publishable, already_handled, value_changed',
  access: 'operator',
  params,
  body: z.object({
    orderId: recordId.optional().describe('Assigns it to this order.'),
    replacements: z
      .array(replacement.nullable())
      .optional()
      .describe(
        'For a conflict: one for each of its `rows`. Null leaves a row waiting, unless it is superseded.',
      ),
    expectedVersion: z.int32().optional().describe('The `reportVersion` that the operator saw.'),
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
