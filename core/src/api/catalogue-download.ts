import { z } from 'zod';
import { analyte, promotion, referenceRange, testSummary } from './catalogue';
import { endpoint } from './endpoint';
import { catalogueId, currency } from './fields';

// The catalogue as a phone keeps it, in three parts that change and are needed at different times.
// Each has an ETag, and answers 304 to a matching If-None-Match.

const indexedTest = testSummary.extend({
  synonyms: z.array(z.string()),
  popularity: z.int(),
});
export type IndexedTest = z.infer<typeof indexedTest>;

export const downloadTestIndex = endpoint({
  method: 'GET',
  path: '/catalogue/index',
  summary: 'What it takes to list and search every test offline, most ordered first',
  access: 'public',
  response: z.object({ tests: z.array(indexedTest) }),
});

const priceList = z.object({
  currency,
  timezone: z.string(),
  prices: z.record(z.string(), z.string()).describe("Today's price by test id."),
  promotions: z.array(promotion).describe('Those that have not ended.'),
});
export type PriceList = z.infer<typeof priceList>;

export const downloadPriceList = endpoint({
  method: 'GET',
  path: '/catalogue/prices',
  summary: "A city's prices and promotions",
  access: 'public',
  query: z.object({ cityId: catalogueId }),
  response: priceList,
});

const packedText = z.array(z.int()).describe('Positions in `sentences`, to be joined as they are.');

const packedDetails = z.object({
  sentences: z.array(z.string()),
  fields: z.array(z.string()).describe("The names of each test's texts, in order."),
  tests: z.record(z.string(), z.array(packedText)),
  analytes: z.record(
    z.string(),
    analyte.omit({ id: true }).extend({
      ranges: z.array(
        referenceRange.extend({ deviationCauses: packedText, deviationCausesEn: packedText }),
      ),
    }),
  ),
});
export type PackedDetails = z.infer<typeof packedDetails>;

export const downloadTestDetails = endpoint({
  method: 'GET',
  path: '/catalogue/details',
  summary: 'The texts, analytes and ranges of every test, each repeated sentence stored once',
  access: 'public',
  response: packedDetails,
});
