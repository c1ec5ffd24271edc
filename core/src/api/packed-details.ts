// Tests of one family differ in a sentence or two, so the download stores each sentence once.
import { testTexts, type CatalogueAnalyte, type TestTexts } from './catalogue';
import type { PackedDetails } from './catalogue-download';

const SENTENCE = /[^]+?(?:[.!?\n]\s+|$)/g;

export function packDetails(
  tests: readonly (TestTexts & { id: string })[],
  analytes: readonly CatalogueAnalyte[],
): PackedDetails {
  const positions = new Map<string, number>();
  const pack = (text: string | null): number[] =>
    (text?.match(SENTENCE) ?? []).map((sentence) => {
      const position = positions.get(sentence) ?? positions.size;
      positions.set(sentence, position);
      return position;
    });
  const fields = testTexts.keyof().options;
  const packedTests = tests.map(
    (test) => [test.id, fields.map((field) => pack(test[field]))] as const,
  );
  const packedAnalytes = analytes.map(({ id, ...analyte }) => {
    const ranges = analyte.ranges.map((range) => ({
      ...range,
      deviationCauses: pack(range.deviationCauses),
      deviationCausesEn: pack(range.deviationCausesEn),
    }));
    return [id, { ...analyte, ranges }] as const;
  });
  return {
    sentences: [...positions.keys()],
    fields,
    tests: Object.fromEntries(packedTests),
    analytes: Object.fromEntries(packedAnalytes),
  };
}

const unpack = ({ sentences }: PackedDetails, text: number[] = []): string | null =>
  text.map((position) => sentences[position]).join('') || null;

export function unpackTexts(details: PackedDetails, testId: string): TestTexts | undefined {
  const texts = details.tests[testId];
  const entries = details.fields.map((field, at) => [field, unpack(details, texts?.[at])]);
  return texts && (Object.fromEntries(entries) as TestTexts);
}

export function unpackAnalyte(details: PackedDetails, id: string): CatalogueAnalyte | undefined {
  const analyte = details.analytes[id];
  if (!analyte) return undefined;
  const ranges = analyte.ranges.map((range) => ({
    ...range,
    deviationCauses: unpack(details, range.deviationCauses),
    deviationCausesEn: unpack(details, range.deviationCausesEn),
  }));
  return { ...analyte, id, ranges };
}
