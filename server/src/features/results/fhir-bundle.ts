import { createHash, randomUUID } from 'node:crypto';
import type { Locale } from '@lab/core/api/fields';
import type { NotPerformed, Range, Report, Result } from '@lab/core/api/results';
import { lastRevisedAt } from '@lab/core/rules/derive-report';
import { shownFlag } from '@lab/core/rules/flag';
import { inLanguage } from '@lab/core/rules/language';
import type { FileAnswer } from '../../http/route';
import { REPORT_WORDS } from './report-words';

const TERMINOLOGY = 'http://terminology.hl7.org/CodeSystem';
const LOINC = 'http://loinc.org';
const UCUM = 'http://unitsofmeasure.org';
const LABORATORY_REPORT = '11502-2';
const INTERPRETATIONS = {
  low: 'L',
  normal: 'N',
  high: 'H',
  abnormal: 'A',
  critical: 'AA',
  susceptible: 'S',
  intermediate: 'I',
  resistant: 'R',
};

/** In FHIR 5.20 is more precise than 5.2, and a JavaScript number can't tell them apart. */
class ExactNumber {
  constructor(readonly digits: string) {}
}

/** FHIR's JSON has no nulls, empty texts or empty lists. */
function toFhirJson(resource: object): string {
  const marker = randomUUID();
  const json = JSON.stringify(resource, (_, value: unknown) => {
    if (value instanceof ExactNumber)
      return marker + value.digits.replace(/^\+?(-?)0*(?=\d)/, '$1');
    const isEmpty = value === null || value === '' || (Array.isArray(value) && value.length === 0);
    return isEmpty ? undefined : value;
  });
  return json.replace(new RegExp(`"${marker}([^"]+)"`, 'g'), '$1');
}

/** The same UUID in every export, so a system that imports two versions keeps one resource. */
function stableId(orderId: string, name: string): string {
  const hash = createHash('sha256').update(`${orderId}/${name}`).digest('hex');
  return hash.replace(/^(.{8})(.{4}).(.{3}).(.{3})(.{12}).*/, '$1-$2-8$3-8$4-$5');
}

const coded = (system: string, code: string): object => ({ coding: [{ system, code }] });

function measurement(locale: Locale, result: Result): object {
  const { range, comparator, comment, method, ucum } = result;
  const unit = inLanguage(locale, result.unit, result.unitEn);
  const unitCode = ucum ? { system: UCUM, code: ucum } : {};
  const quantity = (digits: string | null): object | null =>
    digits === null ? null : { value: new ExactNumber(digits), unit, ...unitCode };
  const referenceRange = ({ low, high, text, condition, conditionEn }: Range): object => ({
    low: quantity(low),
    high: quantity(high),
    appliesTo: condition && [{ text: inLanguage(locale, condition, conditionEn) }],
    text,
  });
  const isText = result.value === null;
  const expected = isText && inLanguage(locale, result.expectedText, result.expectedTextEn);
  const digits = result.display.slice(comparator?.length ?? 0);
  return {
    status: result.corrections.length > 0 ? 'corrected' : 'final',
    issued: result.publishedAt,
    valueQuantity: isText ? null : { ...quantity(digits), comparator },
    valueString: inLanguage(locale, result.textValue, result.displayEn),
    interpretation: [...new Set([shownFlag(result), ...result.marks])]
      .filter((flag) => flag !== 'none')
      .map((flag) => coded(`${TERMINOLOGY}/v3-ObservationInterpretation`, INTERPRETATIONS[flag])),
    note: comment && [{ text: comment }],
    method: method && { text: method },
    referenceRange: [
      ...(range ? [range] : result.conditionalRanges).map(referenceRange),
      ...(expected ? [{ text: expected }] : []),
    ],
  };
}

const absence = ({ reason }: NotPerformed): object => ({
  status: 'cancelled',
  dataAbsentReason: {
    ...coded(`${TERMINOLOGY}/data-absent-reason`, 'not-performed'),
    text: reason,
  },
});

/** A report as a FHIR R4 Bundle of Patient, DiagnosticReport and Observations. */
export function fhirBundle(report: Report, locale: Locale, labName: string): FileAnswer {
  const { orderId, orderNumber, isPartial, publishedAt } = report;
  const { name, sex, birthDate } = report.patient;
  const urlOf = ({ id }: { id: string }): string => `urn:uuid:${id}`;
  const patient = {
    resourceType: 'Patient',
    id: stableId(orderId, 'patient'),
    name: [{ text: name }],
    gender: sex === 'f' ? 'female' : 'male',
    birthDate,
  };
  const shared = {
    subject: { reference: urlOf(patient) },
    effectiveDateTime: report.takenAt,
    performer: [{ display: labName }],
  };
  const observations = report.groups
    .flatMap(({ results, notPerformed }) => [...results, ...notPerformed])
    .map((item) => ({
      resourceType: 'Observation',
      id: stableId(orderId, `observation/${item.key}`),
      category: [coded(`${TERMINOLOGY}/observation-category`, 'laboratory')],
      code: {
        ...('loinc' in item && item.loinc ? coded(LOINC, item.loinc) : {}),
        text: inLanguage(locale, item.name, item.nameEn),
      },
      ...shared,
      ...('display' in item ? measurement(locale, item) : absence(item)),
    }));
  const revisedAt = lastRevisedAt(report);
  const whenComplete = revisedAt ? 'corrected' : 'final';
  const diagnosticReport = {
    resourceType: 'DiagnosticReport',
    id: orderId,
    identifier: [{ value: orderNumber }],
    status: isPartial ? 'partial' : whenComplete,
    category: [coded(`${TERMINOLOGY}/v2-0074`, 'LAB')],
    code: { ...coded(LOINC, LABORATORY_REPORT), text: REPORT_WORDS[locale].title },
    ...shared,
    issued: [publishedAt, revisedAt].filter(Boolean).sort().at(-1),
    result: observations.map((observation) => ({ reference: urlOf(observation) })),
  };
  const entry = [patient, diagnosticReport, ...observations].map((resource) => ({
    fullUrl: urlOf(resource),
    resource,
  }));
  return {
    filename: `results-${orderNumber}.fhir.json`,
    content: toFhirJson({ resourceType: 'Bundle', type: 'collection', entry }),
  };
}
