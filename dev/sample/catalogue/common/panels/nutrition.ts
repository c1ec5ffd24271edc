import type { SampleTest } from '../../sample-test';
import { category, specimen, step } from '../../vocabulary';
import { ferritin, iron, transferrin } from '../analytes/iron';
import { vitaminD } from '../analytes/vitamins';
import { specialStep } from '../special-vocabulary';

export const nutritionPanels: SampleTest[] = [
  {
    code: '7108',
    name: ['Ферритин, железо, трансферрин', 'Ferritin, iron and transferrin'],
    category: category.checkUps,
    synonyms: ['обмен железа', 'дефицит железа', 'iron studies'],
    description: [
      'Три стороны обмена железа: запас, количество в крови и белок-переносчик. Вместе они надёжнее, чем каждый по отдельности.',
      'Three sides of iron metabolism: the store, the amount in the blood and the carrier protein. Together they are more reliable than any one alone.',
    ],
    indications: [
      'Усталость, выпадение волос, обильные менструации. Подходит донорам и тем, кто не ест мяса.',
      'Tiredness, hair loss or heavy periods. It suits blood donors and people who eat no meat.',
    ],
    preparation: [step.fast8, specialStep.morning, specialStep.iron],
    interpretation: [
      'Когда железа не хватает, ферритин снижается, а трансферрин растёт. При воспалении они обычно меняются наоборот.',
      'When iron is short, ferritin falls and transferrin rises. In inflammation they usually move the other way.',
    ],
    specimen: specimen.serum,
    turnaroundDays: 1,
    popularity: 700,
    roubles: 1590,
    analytes: [ferritin, iron, transferrin],
  },
  {
    code: '7112',
    name: ['Ферритин и витамин D', 'Ferritin and vitamin D'],
    category: category.checkUps,
    synonyms: ['частые дефициты', 'common deficiencies'],
    description: [
      'Проверка двух самых частых дефицитов по одной пробе крови. Оба долго остаются незаметными.',
      'Checks the two commonest deficiencies from one blood sample. Both can go unnoticed for a long time.',
    ],
    indications: [
      'Утомляемость и мышечная слабость, особенно в конце зимы. Контроль через два-три месяца приёма добавок.',
      'Tiredness and muscle weakness, especially in late winter. A check after two to three months of supplements.',
    ],
    preparation: [step.fast8, specialStep.iron, specialStep.supplements],
    interpretation: [
      'Показатели независимы, и каждый сравнивают со своим интервалом. Недавняя инфекция может временно повысить ферритин.',
      'The two values are independent, and each has its own range. A recent infection can raise ferritin for a time.',
    ],
    specimen: specimen.serum,
    turnaroundDays: 1,
    popularity: 690,
    roubles: 2490,
    analytes: [ferritin, vitaminD],
  },
];
