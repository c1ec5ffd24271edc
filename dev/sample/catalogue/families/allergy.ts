import type { SampleTest } from '../sample-test';
import { category, specimen, step } from '../vocabulary';
import { buildFamily, pick, type Template } from './build-family';
import { allergenComponents } from './tables/allergen-components';
import { allergenMixes } from './tables/allergen-mixes';
import { environmentalAllergens } from './tables/environmental-allergens';
import { foodAllergens } from './tables/food-allergens';

const ige: Template = {
  name: ['{Name}, аллерген, IgE', '{Name} allergen, IgE'],
  category: category.allergy,
  description: [
    'Антитела IgE к аллергену «{name}», хемилюминесцентный метод. {fact}.',
    'IgE antibodies to {name}, by chemiluminescent assay. {fact}.',
  ],
  indications: ['{when}.', '{when}.'],
  preparation: [step.fast4],
  interpretation: [
    'Уровень выше 0,35 кЕд/л говорит о сенсибилизации. Есть ли аллергия, врач решает с учётом симптомов; низкий уровень её не исключает.',
    'A level above 0.35 kU/L shows sensitisation. A doctor judges from the symptoms whether there is an allergy; a low level does not rule one out.',
  ],
  specimen: specimen.serum,
  turnaroundDays: 3,
  popularity: 8,
  roubles: 690,
  result: { unit: ['кЕд/л', 'kU/L'], ranges: [{ sex: 'any', ages: [0, 120], high: '0.35' }] },
  causes: [
    'Повышение: сенсибилизация к аллергену «{name}» или перекрёстная реакция со сходным аллергеном.',
    'Raised by sensitisation to {name}, or by a cross-reaction with a similar allergen.',
  ],
};

const extracts: Record<string, Template> = {
  ige,
  cap: {
    ...ige,
    name: ['{Name}, аллерген, IgE (ImmunoCAP)', '{Name} allergen, IgE (ImmunoCAP)'],
    description: [
      'Антитела IgE к аллергену «{name}», иммунофлуоресцентный метод ImmunoCAP. {fact}.',
      'IgE antibodies to {name}, by ImmunoCAP fluorescence immunoassay. {fact}.',
    ],
    turnaroundDays: 5,
    popularity: 5,
    roubles: 1150,
  },
  igg: {
    ...ige,
    name: ['{Name}, специфические IgG', '{Name}, specific IgG'],
    description: [
      'Антитела IgG к антигену «{name}». Они образуются, когда человек долго его вдыхает.',
      'IgG antibodies to {name}, which form after long exposure through the air.',
    ],
    indications: [
      'Кашель и одышка при подозрении на гиперчувствительный пневмонит.',
      'Cough and breathlessness when hypersensitivity pneumonitis is suspected.',
    ],
    interpretation: [
      'Антитела подтверждают контакт, а не болезнь. Их оценивают вместе с КТ лёгких.',
      'The antibodies confirm exposure, not disease. They are read together with a lung CT.',
    ],
    turnaroundDays: 7,
    popularity: 1,
    roubles: 1350,
    result: { unit: ['мг/л', 'mg/L'] },
    causes: [
      'Повышение: длительный контакт с антигеном.',
      'Raised by long exposure to the antigen.',
    ],
  },
};

const component: Template = {
  ...ige,
  name: ['{Source}, аллергокомпонент {name}, IgE', '{Source} allergen component {name}, IgE'],
  description: [
    'Антитела IgE к отдельной молекуле {name} аллергена «{source}». {fact}.',
    'IgE antibodies to {name}, a single molecule of {source} allergen. {fact}.',
  ],
  indications: [
    'Уточнение сенсибилизации к аллергену «{source}»: первичная она или перекрёстная.',
    'Telling primary sensitisation to {source} from a cross-reaction.',
  ],
  turnaroundDays: 5,
  popularity: 3,
  roubles: 2450,
};

const mix: Template = {
  ...ige,
  name: ['Смесь аллергенов: {name}, IgE', 'Allergen mix: {name}, IgE'],
  description: [
    'Один общий результат для нескольких аллергенов: {name}. На какой из них есть реакция, покажут отдельные тесты.',
    'One combined result for several allergens: {name}. Single tests show which of them reacts.',
  ],
  popularity: 4,
  roubles: 1490,
  causes: [
    'Повышение: сенсибилизация хотя бы к одному аллергену смеси.',
    'Raised by sensitisation to at least one allergen of the mix.',
  ],
};

export const allergyTests: SampleTest[] = [
  ...buildFamily({
    firstCode: 10001,
    table: foodAllergens,
    template: (offer) => ({
      ...pick(extracts, offer),
      indications: [
        'Зуд во рту, крапивница, отёк или рвота вскоре после еды, в которой есть {name}.',
        'An itchy mouth, hives, swelling or vomiting soon after a meal that contains {name}.',
      ],
    }),
  }),
  ...buildFamily({
    firstCode: 11001,
    table: environmentalAllergens,
    template: (offer) => pick(extracts, offer),
  }),
  ...buildFamily({ firstCode: 12001, table: allergenComponents, template: () => component }),
  ...buildFamily({ firstCode: 13001, table: allergenMixes, template: () => mix }),
];
