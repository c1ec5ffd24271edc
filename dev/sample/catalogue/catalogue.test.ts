import { commonTests } from './common/common-tests';
import { familyTests } from './families/family-tests';
import type { SampleTest } from './sample-test';
import { category } from './vocabulary';

const tests = [...commonTests, ...familyTests];

function repeated(values: string[]) {
  const seen = new Set();
  return values.filter((value) => seen.has(value) || !seen.add(value));
}

function textsOf(test: SampleTest) {
  return [
    test.name,
    test.description,
    test.indications,
    test.interpretation,
    test.specimen,
    ...test.preparation,
    ...test.analytes.flatMap(({ name, unit, expected, answers = [], deviationCauses }) => [
      ...answers,
      name,
      unit,
      expected,
      deviationCauses,
    ]),
  ].filter((text) => text !== undefined);
}

const namesOf = (wrong: (test: SampleTest) => boolean) =>
  tests.filter(wrong).map(({ name }) => name[1]);

describe('the sample catalogue', () => {
  it('has more than 3,000 tests', () => {
    expect(tests.length).toBeGreaterThan(3000);
  });

  it('repeats no code, and no name in either language', () => {
    expect(repeated(tests.map(({ code }) => code))).toEqual([]);
    expect(repeated(tests.map(({ name }) => name[0].toLowerCase()))).toEqual([]);
    expect(repeated(tests.map(({ name }) => name[1].toLowerCase()))).toEqual([]);
  });

  it('has every text in both languages, with nothing of a template left in it', () => {
    const texts = tests.flatMap(textsOf).flat();
    expect(texts.filter((text) => !text.trim() || /[{}|~]|undefined/.test(text))).toEqual([]);
  });

  it('keeps Cyrillic out of English, and writes the Russian prose in Russian', () => {
    const prose = tests.flatMap((test) => [
      test.description,
      test.indications,
      test.interpretation,
      ...test.preparation,
    ]);
    expect(tests.flatMap(textsOf).filter(([, en]) => /[а-яё]/i.test(en))).toEqual([]);
    expect(prose.filter(([ru]) => !/[а-яё]/i.test(ru))).toEqual([]);
  });

  it('gives every test a preparation, an analyte, a price and a turnaround', () => {
    expect(namesOf((test) => !test.preparation.length || !test.analytes.length)).toEqual([]);
    expect(namesOf((test) => !(test.roubles > 0 && test.turnaroundDays > 0))).toEqual([]);
  });

  it('uses every category and no other', () => {
    expect(new Set(tests.map((test) => test.category))).toEqual(new Set(Object.values(category)));
  });

  it('means one analyte by one analyte code', () => {
    const analytes = tests.flatMap((test) => test.analytes);
    const distinct = new Map(analytes.map((analyte) => [JSON.stringify(analyte), analyte.code]));
    expect(repeated([...distinct.values()])).toEqual([]);
  });

  it('marks every HIV, hepatitis and genetic test as sensitive', () => {
    const discreet: string[] = [category.hiv[1], category.hepatitis[1], category.genetics[1]];
    expect(namesOf((test) => discreet.includes(test.category[1]) && !test.sensitive)).toEqual([]);
  });
});
