import { z } from 'zod';
import { MAX_QUERY_LENGTH } from '../search/query-length';
import { endpoint } from './endpoint';
import { catalogueId, currency, optionalText, pageOf, pageQuery, sex, text } from './fields';

export const referenceRange = z.object({
  sex: z.enum([...sex.options, 'any']),
  ageMinYears: z.number(),
  ageMaxYears: z.number(),
  low: z.number().nullable(),
  high: z.number().nullable(),
  lowDisplay: optionalText.describe("The bound in the lab's own digits, such as 3.0."),
  highDisplay: optionalText,
  condition: optionalText.describe('What the range assumes, such as a cycle phase.'),
  conditionEn: optionalText,
  deviationCauses: optionalText,
  deviationCausesEn: optionalText,
});
export type CatalogueRange = z.infer<typeof referenceRange>;

export const analyte = z.object({
  id: z.string(),
  code: z.string(),
  name: z.string(),
  nameEn: optionalText,
  unit: z.string(),
  unitEn: optionalText,
  expectedText: optionalText,
  expectedTextEn: optionalText,
  ranges: z.array(referenceRange),
});
export type CatalogueAnalyte = z.infer<typeof analyte>;

export const testSummary = z.object({
  id: z.string(),
  code: z.string(),
  name: z.string(),
  nameEn: optionalText,
  category: optionalText,
  categoryEn: optionalText,
  turnaroundDays: z.int(),
  sensitive: z.boolean(),
  analyteIds: z.array(z.string()),
});
export type TestSummary = z.infer<typeof testSummary>;

export const testTexts = z.object({
  description: optionalText,
  descriptionEn: optionalText,
  indications: optionalText,
  indicationsEn: optionalText,
  preparation: optionalText,
  preparationEn: optionalText,
  interpretation: optionalText,
  interpretationEn: optionalText,
  specimen: optionalText,
  specimenEn: optionalText,
});
export type TestTexts = z.infer<typeof testTexts>;

const pricedTest = testSummary.extend({
  price: optionalText.describe('Before any discount. Null with no city, or where it is not sold.'),
  discountPercent: z.int().nullable(),
  discountedPrice: optionalText.describe('What the patient pays.'),
  currency: currency.nullable(),
});
export type PricedTest = z.infer<typeof pricedTest>;

export const promotion = z.object({
  id: z.string(),
  code: z.string(),
  title: z.string(),
  titleEn: optionalText,
  body: optionalText,
  bodyEn: optionalText,
  startsAt: z.string(),
  endsAt: z.string(),
  testIds: z.array(z.string()),
  discountPercent: z.int().nullable(),
});
export type Promotion = z.infer<typeof promotion>;

const correction = z.object({
  query: z.string().describe('What was searched for instead.'),
  kind: z.enum(['layout', 'transliteration', 'spelling', 'fewer-words']),
});
export type Correction = z.infer<typeof correction>;

const inCity = { cityId: catalogueId.optional() };

export const listTests = endpoint({
  method: 'GET',
  path: '/tests',
  summary: 'Tests, best match first; with no query, most ordered first',
  access: 'public',
  query: pageQuery.extend({
    ...inCity,
    q: text(MAX_QUERY_LENGTH).optional().describe('Finds nothing below two characters.'),
    category: text(500).optional().describe('Its name in either language.'),
  }),
  response: pageOf(pricedTest).extend({ correction: correction.nullable() }),
});

export const getTest = endpoint({
  method: 'GET',
  path: '/tests/:id',
  summary: 'A test with its texts, analytes and ranges',
  access: 'public',
  params: z.object({ id: catalogueId }),
  query: z.object(inCity),
  response: pricedTest.extend({
    ...testTexts.shape,
    retired: z.boolean(),
    analytes: z.array(
      analyte.extend({
        testId: z.string().describe('This test. Others may measure the analyte too.'),
        ranges: z.array(referenceRange.extend({ analyteId: z.string() })),
      }),
    ),
  }),
});

export const listPromotions = endpoint({
  method: 'GET',
  path: '/promotions',
  summary: "Promotions that are active today in the city, else in the network's largest",
  access: 'public',
  query: pageQuery.extend(inCity),
  response: pageOf(promotion),
});
