import { z } from 'zod';
import { FLAGS, MARKS } from '../rules/flag';
import { COMPARATORS } from '../rules/value';
import { endpoint } from './endpoint';
import { email, optionalText, pageOf, person, recordId } from './fields';

export const range = z.object({
  low: optionalText.describe("The lab's digits, such as 3.0. Null is an open end."),
  high: optionalText,
  text: optionalText.describe("The range as the lab's system wrote it."),
  condition: optionalText.describe('What the range assumes, such as a cycle phase.'),
  conditionEn: optionalText,
});
export type Range = z.infer<typeof range>;

export const reportItem = z.object({
  key: z.string().describe('Names this value within its order, through all its versions.'),
  analyteId: optionalText.describe("Null if the catalogue doesn't know it."),
  name: z.string(),
  nameEn: optionalText,
});
export type ReportItem = z.infer<typeof reportItem>;

const reading = z.object({
  display: z.string().describe("The lab's digits with a point and any comparator, or the text."),
  displayEn: optionalText.describe("The catalogue's English twin of a text answer."),
  unit: z.string(),
  unitEn: optionalText,
  range: range.nullable(),
  flag: z.enum(FLAGS),
  marks: z.array(z.enum(MARKS)).describe('What the lab itself says of the value.'),
});
export type Reading = z.infer<typeof reading>;

const correction = z.object({
  at: z.string(),
  reason: optionalText,
  was: reading,
});
export type Correction = z.infer<typeof correction>;
const corrections = z.array(correction).describe('Newest first.');

export const result = z.object({
  id: z.string(),
  orderId: z.string(),
  ...reportItem.shape,
  ...reading.shape,
  value: z.number().nullable(),
  comparator: z.enum(COMPARATORS).nullable(),
  textValue: optionalText,
  rangeLow: z.number().nullable(),
  rangeHigh: z.number().nullable(),
  conditionalRanges: z.array(range).describe('Shown where no range applies. They give no flag.'),
  expectedText: optionalText,
  expectedTextEn: optionalText,
  loinc: optionalText,
  ucum: optionalText.describe("The unit's UCUM code, where the catalogue gives one."),
  method: optionalText,
  comment: optionalText,
  sensitive: z.boolean().describe('Veiled in lists until the patient asks.'),
  corrections,
  takenAt: z.string(),
  publishedAt: z.string(),
});
export type Result = z.infer<typeof result>;

const notPerformed = reportItem.extend({ reason: optionalText, corrections });
export type NotPerformed = z.infer<typeof notPerformed>;

const reportGroup = z.object({
  testId: optionalText.describe('Null, like the name, for values that belong to no ordered test.'),
  name: optionalText,
  nameEn: optionalText,
  sensitive: z.boolean(),
  results: z.array(result),
  notPerformed: z.array(notPerformed),
  awaited: z.array(reportItem),
  expectedOn: optionalText.describe('The date by which the awaited values are due.'),
});
export type ReportGroup = z.infer<typeof reportGroup>;

const sentMail = z.object({
  to: z.string(),
  sentAt: z.string(),
  changedSince: z.boolean(),
});

export const report = z.object({
  orderId: z.string(),
  orderNumber: z.string(),
  dependantId: optionalText.describe("Null if the patient is the account's holder."),
  patient: person,
  timezone: z.string(),
  orderedAt: z.string(),
  takenAt: z.string(),
  version: z.int().describe('How many publications there have been.'),
  isNew: z.boolean().describe('The patient has not seen this version.'),
  publishedAt: optionalText.describe('When a value was last added.'),
  correctedAt: optionalText,
  withdrawnAt: optionalText.describe('When the lab last took a value back.'),
  groups: z.array(reportGroup).describe('By test. A value shared by two tests is under one.'),
  isPartial: z.boolean().describe('More values will come, be they awaited or added by the lab.'),
  progress: z.object({ ready: z.int(), total: z.int() }),
  outOfRange: z.int().describe('Veiled values are not counted.'),
  sensitive: z.boolean().describe('Whether any group is.'),
  mails: z.array(sentMail).describe('The last mail to each address, newest first.'),
});
export type Report = z.infer<typeof report>;

const params = z.object({
  id: z
    .string()
    .overwrite((id) => id.replace(/\.\d+$/, ''))
    .pipe(recordId)
    .describe("An order's id, or that of any of its results."),
});

export const listResults = endpoint({
  method: 'GET',
  path: '/results',
  summary: "An order's current results, whole on one page",
  access: 'signed-in',
  query: z.object({ orderId: recordId }),
  response: pageOf(result),
});

export const getReport = endpoint({
  method: 'GET',
  path: '/results/:id',
  summary: "An order's report. Errors: no_report, until the sample is taken",
  access: 'signed-in',
  params,
  response: report,
});

export const markReportSeen = endpoint({
  method: 'POST',
  path: '/results/:id/seen',
  summary: 'Mark the report as no longer new',
  access: 'patient',
  params,
  body: z.object({
    version: z.int32().min(0).optional().describe('The version on screen; else the latest.'),
  }),
});

export const getReportPdf = endpoint({
  method: 'GET',
  path: '/results/:id/pdf',
  summary: "The report as a PDF, in the user's language. Errors: no_report",
  access: 'signed-in',
  params,
  file: 'application/pdf',
});

export const emailReport = endpoint({
  method: 'POST',
  path: '/results/:id/email',
  summary: 'Mail the PDF to a doctor. Errors: no_report, too_many_mails, mail_failed',
  access: 'patient',
  params,
  body: z.object({ email }),
  response: sentMail,
});

export const getReportFhir = endpoint({
  method: 'GET',
  path: '/results/:id/fhir',
  summary: 'The report as a FHIR R4 Bundle. Errors: no_report',
  access: 'signed-in',
  params,
  file: 'application/fhir+json',
});
