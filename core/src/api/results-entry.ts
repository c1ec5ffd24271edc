import { z } from 'zod';
import { identity, user } from './account';
import { endpoint } from './endpoint';
import { catalogueId, optionalText, person, recordId, requiredLine, text } from './fields';
import { order } from './orders';
import { range, reportItem, result } from './results';

const MAX_ENTRIES = 2000;
export const MAX_VALUE_LENGTH = 100;
export const MAX_TEXT_LENGTH = 10_000;
export const MAX_REASON_LENGTH = 500;

const params = z.object({ id: recordId });
const key = text(500).min(1);
const typedNumber = z.union([z.number(), text(MAX_VALUE_LENGTH)], 'Enter a number').nullish();

const resultEntry = z.object({
  analyteId: catalogueId.nullish(),
  key: key.optional().describe("A row's key on the entry sheet, in place of analyteId."),
  value: typedNumber.describe('A number, or text as typed: "5,20", "<0.5".'),
  comparator: result.shape.comparator.optional().describe('Stands before `value`.'),
  unit: text(MAX_VALUE_LENGTH)
    .nullish()
    .describe("Left out, the published value's, or else the analyte's."),
  textValue: text(MAX_TEXT_LENGTH).nullish(),
  notPerformed: text(MAX_REASON_LENGTH).nullish().describe('Why there will be no value.'),
  withdraw: z.boolean().optional().describe("Takes back another patient's value. Needs `reason`."),
  rangeLow: typedNumber.describe(
    "Replaces the catalogue's range. A correction keeps a typed range, unless both ends are null.",
  ),
  rangeHigh: typedNumber,
  acceptCondition: text(MAX_TEXT_LENGTH)
    .nullish()
    .describe("Judges by the catalogue's range with this condition."),
  comment: text(MAX_TEXT_LENGTH).nullish().describe('The patient sees it.'),
  reason: text(MAX_REASON_LENGTH).nullish().describe("For this value, in place of the request's."),
});
export type ResultEntry = z.infer<typeof resultEntry>;

export const publishResults = endpoint({
  method: 'POST',
  path: '/orders/:id/results',
  summary:
    'Publish, correct or withdraw values: all or none. Errors, with the `keys` at fault: invalid_result, reason_required. Others: not_publishable, report_changed',
  access: 'operator',
  params,
  body: z.object({
    results: z.array(resultEntry).min(1, 'Enter at least one result').max(MAX_ENTRIES),
    reason: text(MAX_REASON_LENGTH)
      .nullish()
      .describe("Why a published value changes. The patient sees a correction's reason only."),
    expectedSheet: text(100)
      .optional()
      .describe('The `fingerprint` of the entry sheet that the operator reviewed.'),
  }),
  response: z.object({
    version: z.int(),
    status: order.shape.status,
    changed: z.int().describe('How many values were new or different.'),
  }),
});

const draftEntry = z.object({
  key,
  value: text(MAX_VALUE_LENGTH).optional(),
  unit: text(MAX_TEXT_LENGTH).optional().describe("The row's, when `value` was typed."),
  textValue: text(MAX_TEXT_LENGTH).optional(),
  notPerformed: text(MAX_REASON_LENGTH).optional(),
  rangeLow: text(MAX_VALUE_LENGTH).optional(),
  rangeHigh: text(MAX_VALUE_LENGTH).optional(),
  acceptCondition: text(MAX_TEXT_LENGTH).optional(),
  comment: text(MAX_TEXT_LENGTH).optional(),
  confirmed: z.boolean().optional().describe('The operator stands by an implausible value.'),
});
export type DraftEntry = z.infer<typeof draftEntry>;

const draft = z.object({
  version: z.int().describe('0 until the first save.'),
  savedAt: optionalText,
  entries: z.array(draftEntry).describe('What all operators share.'),
  contested: z
    .array(draftEntry)
    .describe(
      'What the caller typed where another value is now typed or published. Ask which stays.',
    ),
  changedIn: z
    .record(z.string(), z.int())
    .describe("By row key, the version that last set or cleared the row's shared entry."),
});
export type Draft = z.infer<typeof draft>;

const draftReceipt = draft.pick({ version: true, savedAt: true });
export type DraftReceipt = z.infer<typeof draftReceipt>;

const sheetRow = reportItem.extend({
  testId: optionalText,
  code: optionalText,
  unit: z.string(),
  unitEn: optionalText,
  answers: z.array(z.string()).describe('The usual text answers.'),
  answersEn: z.array(z.string()).describe('Their English twins, in the same order, or none.'),
  expectedText: optionalText,
  expectedTextEn: optionalText,
  range: range.nullable().describe("The catalogue's, for this patient."),
  conditionalRanges: z.array(range),
  current: result.nullable(),
  ownRange: z.boolean().describe('The current range came with its value, not from the catalogue.'),
  notPerformed: z.object({ reason: optionalText }).nullable(),
  omitted: z.boolean().describe("The lab's system sent its test without it, so it is not awaited."),
  replacedIn: z
    .int()
    .describe('The last report version that gave it a value, even one since withdrawn, or 0.'),
  previous: result.nullable(),
});
export type SheetRow = z.infer<typeof sheetRow>;

const entrySheet = z.object({
  order,
  version: z.int().describe("The report's."),
  fingerprint: z.string().describe('Changes with the report, its patient or its ranges.'),
  rows: z.array(sheetRow),
  draft,
});
export type EntrySheet = z.infer<typeof entrySheet>;

export const getEntrySheet = endpoint({
  method: 'GET',
  path: '/orders/:id/entry-sheet',
  summary: 'All that an operator needs to enter results. Errors: no_report',
  access: 'operator',
  params,
  response: entrySheet,
});

const draftChanges = z.object({
  version: z.int32().min(0).describe('The version of the draft that these changes were made to.'),
  reportVersion: z
    .int32()
    .min(0)
    .optional()
    .describe("The `version` of the entry sheet on the operator's screen. Left out, the latest."),
  entries: z
    .array(draftEntry)
    .max(MAX_ENTRIES)
    .describe('For all operators. One with only a key clears its row, and other rows stay.'),
  contested: z.array(draftEntry).max(MAX_ENTRIES).default([]).describe('For the caller alone.'),
});
export type DraftChanges = z.infer<typeof draftChanges>;

export const saveDraft = endpoint({
  method: 'PUT',
  path: '/orders/:id/draft',
  summary: 'Keep what is typed but not published. Errors: draft_changed, not_publishable',
  access: 'operator',
  params,
  body: draftChanges,
  response: draftReceipt,
});

export const listOrderPeople = endpoint({
  method: 'GET',
  path: '/orders/:id/people',
  summary: "The people of the order's account, to whom it can be moved",
  access: 'operator',
  params,
  response: z.object({
    holder: person.nullable(),
    dependants: user.shape.dependants,
  }),
});

export const reason = requiredLine(MAX_REASON_LENGTH);

export const correctPatient = endpoint({
  method: 'PATCH',
  path: '/orders/:id/patient',
  summary: "Fix a mistake in the patient's name, sex or birth date on this order",
  access: 'operator',
  params,
  body: identity.partial().extend({ reason }),
  response: order,
});

export const moveToPerson = endpoint({
  method: 'POST',
  path: '/orders/:id/person',
  summary:
    'Move the order to another person of its account. Errors: unknown_dependant, no_account, profile_incomplete',
  access: 'operator',
  params,
  body: z.discriminatedUnion('to', [
    z.object({ to: z.literal('holder'), reason }),
    z.object({ to: z.literal('dependant'), dependantId: recordId, reason }),
    identity.extend({ to: z.literal('new'), reason }),
  ]),
  response: order,
});
