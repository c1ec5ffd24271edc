import type { SampleTest, Text } from '../sample-test';
import { category, step } from '../vocabulary';
import { buildFamily, type Template } from './build-family';
import { ofMaterial, withStep } from './materials';
import { measuredIn, measurement } from './measurement';
import { result } from './results';
import { medicines } from './tables/medicines';
import { psychoactiveSubstances } from './tables/psychoactive-substances';
import { workplaceChemicals } from './tables/workplace-chemicals';

const chemical: Template = {
  ...measurement,
  category: category.drugs,
  preparation: [step.fast4],
  popularity: 2,
  roubles: 2300,
};

const medicineLevel: Template = {
  ...chemical,
  name: ['{name}, концентрация', '{name} level'],
  synonyms: ['лекарственный мониторинг', 'drug monitoring'],
  indications: [
    'Подбор дозы, слабый эффект или признаки передозировки препарата.',
    'Adjusting the dose, a weak effect or signs of too much of the medicine.',
  ],
  preparation: [
    [
      'Время взятия крови согласовать с врачом: обычно её берут перед очередной дозой.',
      'Agree the time of the draw with your doctor: it is usually just before a dose.',
    ],
    [
      'Записать дозу и время последнего приёма препарата.',
      'Note the dose and when you last took it.',
    ],
  ],
  interpretation: [
    'Целевой уровень зависит от диагноза и времени после приёма, его задаёт лечащий врач. Не меняйте дозу самостоятельно.',
    'The target level depends on the condition and the time since the dose, and your doctor sets it. Do not change the dose yourself.',
  ],
  causes: [
    'На уровень влияют доза, пропуски приёма, время взятия крови, скорость выведения и другие лекарства.',
    'The level is affected by the dose, missed doses, the time of the draw, clearance and other medicines.',
  ],
};

const substance: Template = {
  ...chemical,
  name: ['{name}, выявление', '{name} detection'],
  synonyms: ['психоактивные вещества', 'drug test'],
  indications: [
    'Добровольная проверка на употребление или контроль отказа от вещества.',
    'A voluntary check for use of the substance, or monitoring abstinence.',
  ],
  interpretation: [
    '«Обнаружено» говорит о поступлении вещества, но не о зависимости. Кровь и моча отражают недавний приём, волосы — прошлые месяцы. Тест не заменяет медицинское освидетельствование.',
    '“Detected” shows exposure, not dependence. Blood and urine reflect recent use; hair reflects past months. The test does not replace an official examination.',
  ],
  sensitive: true,
  result: result.notDetected,
  causes: [
    'Обнаруживается после поступления самого вещества или соединения, из которого оно образуется.',
    'Detected after exposure to the substance itself or to a compound that turns into it.',
  ],
};

const listMedicines: Text = [
  'Сообщить, какие лекарства вы недавно принимали.',
  'Tell us which medicines you have taken lately.',
];

function substanceTest(material: string): Template {
  const test = withStep(ofMaterial(substance, material), listMedicines);
  return material === 'hair' ? { ...test, roubles: 7900, turnaroundDays: 10 } : test;
}

export const toxicologyTests: SampleTest[] = [
  ...buildFamily({
    firstCode: 60001,
    table: medicines,
    template: (offer, row) => measuredIn(medicineLevel, offer, row),
  }),
  ...buildFamily({ firstCode: 61001, table: psychoactiveSubstances, template: substanceTest }),
  ...buildFamily({
    firstCode: 62001,
    table: workplaceChemicals,
    template: (offer, row) => measuredIn(chemical, offer, row),
  }),
];
