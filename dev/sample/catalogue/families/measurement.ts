import type { Text } from '../sample-test';
import { category, specimen, step } from '../vocabulary';
import { pick, type Template } from './build-family';
import { ofMaterial, withStep } from './materials';
import type { Row } from './read-table';
import { result } from './results';

export const measurement: Template = {
  name: ['{name}', '{name}'],
  category: category.blood,
  description: ['{name} — {fact}.', '{name}: {fact}.'],
  indications: ['{when}.', '{when}.'],
  preparation: [step.fast8],
  interpretation: [
    '{causes}. Значения зависят от метода; врач оценивает их вместе с симптомами и другими анализами.',
    '{causes}. Values depend on the method; a doctor reads them with the symptoms and other tests.',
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
  return unit ? { ...test, result: { unit: readUnit(unit) } } : test;
}

function readUnit(short: string): Text {
  const en = short.replace(/\*$/, ' creatinine');
  return [en.replace(/\p{L}+/gu, (part) => pick(russianUnitParts, part)), en];
}
