import type { Text } from '../sample-test';
import { category, specimen, step } from '../vocabulary';
import { pick, type Template } from './build-family';
import { isBlood, ofMaterial, withStep } from './materials';
import type { Row } from './read-table';
import { result } from './results';

export const measurement: Template = {
  name: ['{name}', '{name}'],
  category: category.blood,
  description: ['{name} — {fact}.', '{name}: {fact}.'],
  indications: ['{when}.', '{when}.'],
  preparation: [step.fast8],
  interpretation: [
    '{causes}. Врач оценивает результат с учётом метода, симптомов и других анализов.',
    '{causes}. A doctor reads the result in light of the method, the symptoms and other tests.',
  ],
  specimen: specimen.serum,
  turnaroundDays: 5,
  popularity: 7,
  roubles: 1500,
  result: result.freeText,
  causes: ['{causes}.', '{causes}.'],
};

const russianUnitParts = {
  g: 'г',
  mg: 'мг',
  µg: 'мкг',
  ng: 'нг',
  pg: 'пг',
  kg: 'кг',
  L: 'л',
  mL: 'мл',
  µL: 'мкл',
  mol: 'моль',
  mmol: 'ммоль',
  µmol: 'мкмоль',
  nmol: 'нмоль',
  pmol: 'пмоль',
  mOsm: 'мОсм',
  U: 'Ед',
  IU: 'МЕ',
  BU: 'БЕ',
  cells: 'кл',
  s: 'с',
  min: 'мин',
  h: 'ч',
  day: 'сут',
  creatinine: 'креатинина',
};

/** An offer is `material:unit`; a unit that ends in `*` is per that amount of creatinine. */
export function measuredIn(template: Template, offer: string, row: Row): Template {
  const [material = '', unit] = offer.split(':');
  const test = withStep(ofMaterial(template, material), row.preparation);
  const goesWithoutSaying = isBlood(material) && offer === pick(row, 'offers')[0];
  return {
    ...test,
    name: goesWithoutSaying ? template.name : test.name,
    result: unit ? { unit: readUnit(unit) } : test.result,
  };
}

function readUnit(short: string): Text {
  const en = short.replace(/\*$/, ' creatinine');
  return [en.replace(/\p{L}+/gu, (part) => pick(russianUnitParts, part)), en];
}
