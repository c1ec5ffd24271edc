export type Text = readonly [ru: string, en: string];

export interface SampleRange {
  sex: 'm' | 'f' | 'any';
  /** Years, both ends included. */
  ages: readonly [from: number, to: number];
  low?: string;
  high?: string;
  condition?: Text;
}

/** Tests that measure the same thing share one of these. */
export interface SampleAnalyte {
  code: string;
  name: Text;
  unit?: Text;
  unitAliases?: readonly string[];
  ucum?: string;
  loinc?: string;
  expected?: Text;
  /** The text answers that an operator picks from. */
  answers?: readonly Text[];
  ranges?: readonly SampleRange[];
  deviationCauses?: Text;
}

export interface SampleTest {
  code: string;
  name: Text;
  category: Text;
  synonyms?: readonly string[];
  description: Text;
  indications: Text;
  /** One short sentence each, so that a cart can merge equal ones. */
  preparation: readonly Text[];
  interpretation: Text;
  specimen: Text;
  turnaroundDays: number;
  /** Higher is ordered more often. */
  popularity?: number;
  sensitive?: boolean;
  /** The Moscow price, from which the other price lists are scaled. */
  roubles: number;
  analytes: readonly SampleAnalyte[];
}
