import type { SampleTest } from '../../sample-test';
import { category, specimen, step } from '../../vocabulary';
import {
  folate,
  selenium,
  vitaminA,
  vitaminB12,
  vitaminD,
  vitaminE,
  zinc,
} from '../analytes/vitamins';
import { specialStep } from '../special-vocabulary';

export const vitaminsTests: SampleTest[] = [
  {
    code: '1201',
    name: ['Витамин D, 25-OH', 'Vitamin D, 25-OH'],
    category: category.vitamins,
    synonyms: ['витамин Д', '25(OH)D', '25-гидроксикальциферол', 'кальцидиол'],
    description: [
      'Основная форма витамина D в крови; отражает и поступление с пищей, и образование в коже. Витамин нужен для усвоения кальция.',
      'The main form of vitamin D in the blood, reflecting both diet and production in the skin. The vitamin is needed to absorb calcium.',
    ],
    indications: [
      'Остеопороз, переломы, боль в костях, мышечная слабость. Также болезни кишечника и почек, приём высоких доз витамина.',
      'Osteoporosis, fractures, bone pain or muscle weakness. Also bowel or kidney disease, and high-dose supplements.',
    ],
    preparation: [step.fast4, specialStep.supplements],
    interpretation: [
      'Указан желательный уровень; в части рекомендаций его нижняя граница выше. В конце зимы значения обычно ниже, чем летом.',
      'The range is a desirable level, and some guidelines set its lower limit higher. Values are usually lower in late winter than in summer.',
    ],
    specimen: specimen.serum,
    turnaroundDays: 1,
    popularity: 965,
    roubles: 1990,
    analytes: [vitaminD],
  },
  {
    code: '1202',
    name: ['Витамин B12', 'Vitamin B12'],
    category: category.vitamins,
    synonyms: ['кобаламин', 'цианокобаламин', 'B12', 'cobalamin'],
    description: [
      'Витамин, необходимый для кроветворения и работы нервов. Поступает с животной пищей и запасается в печени на годы.',
      "A vitamin needed for making blood and for the nerves. It comes from animal foods, and the liver stores years' worth.",
    ],
    indications: [
      'Анемия с крупными эритроцитами, онемение, ухудшение памяти. Веганское питание, долгий приём метформина или омепразола.',
      'Anaemia with large red cells, numbness or memory trouble. A vegan diet, or long use of metformin or omeprazole.',
    ],
    preparation: [step.fast8, specialStep.biotin, specialStep.supplements],
    interpretation: [
      'Значение у нижней границы не исключает нехватки; уточнить помогает гомоцистеин. После инъекций уровень долго остаётся высоким.',
      'A value near the lower limit does not rule out a shortage; homocysteine helps to clarify. The level stays high long after injections.',
    ],
    specimen: specimen.serum,
    turnaroundDays: 1,
    popularity: 870,
    roubles: 850,
    analytes: [vitaminB12],
  },
  {
    code: '1203',
    name: ['Фолиевая кислота', 'Folate'],
    category: category.vitamins,
    synonyms: ['витамин B9', 'фолаты', 'folic acid'],
    description: [
      'Витамин группы B, нужный для деления клеток. Особенно важен в первые недели беременности.',
      'A B vitamin that cells need in order to divide. It matters most in the first weeks of pregnancy.',
    ],
    indications: [
      'Анемия с крупными эритроцитами, высокий гомоцистеин. Болезни кишечника и скудное питание.',
      'Anaemia with large red cells, or high homocysteine. Bowel disease and a poor diet.',
    ],
    preparation: [step.fast8, specialStep.biotin, specialStep.supplements],
    interpretation: [
      'Уровень отражает питание последних дней. Его смотрят вместе с витамином B12: приём фолатов может скрыть признаки его нехватки.',
      "The level reflects the last few days' diet. It is read with vitamin B12, since folate supplements can mask signs of its shortage.",
    ],
    specimen: specimen.serum,
    turnaroundDays: 1,
    popularity: 740,
    roubles: 950,
    analytes: [folate],
  },
  {
    code: '1204',
    name: ['Витамин A (ретинол)', 'Vitamin A (retinol)'],
    category: category.vitamins,
    synonyms: ['ретинол', 'retinol'],
    description: [
      'Жирорастворимый витамин, нужный для зрения, кожи и иммунитета. Основной его запас находится в печени.',
      'A fat-soluble vitamin needed for sight, skin and immunity. Most of it is stored in the liver.',
    ],
    indications: [
      'Плохое зрение в сумерках, сухость глаз, нарушенное всасывание жиров. Подозрение на передозировку.',
      'Poor night vision, dry eyes or poor fat absorption. A suspected overdose.',
    ],
    preparation: [step.fast8, step.calmEve, specialStep.supplements],
    interpretation: [
      'Уровень в крови падает, лишь когда запасы почти исчерпаны. Инфекция временно снижает его.',
      'The blood level falls only when stores are nearly spent. Infection lowers it for a time.',
    ],
    specimen: specimen.serum,
    turnaroundDays: 5,
    popularity: 280,
    roubles: 2490,
    analytes: [vitaminA],
  },
  {
    code: '1205',
    name: ['Витамин E (токоферол)', 'Vitamin E (tocopherol)'],
    category: category.vitamins,
    synonyms: ['альфа-токоферол', 'tocopherol'],
    description: [
      'Жирорастворимый витамин, который защищает оболочки клеток от окисления. В крови его переносят липопротеины.',
      'A fat-soluble vitamin that protects cell membranes from oxidation. Lipoproteins carry it in the blood.',
    ],
    indications: [
      'Болезни поджелудочной железы, кишечника и жёлчных путей. Нарушения чувствительности и координации без ясной причины.',
      'Disease of the pancreas, bowel or bile ducts. Unexplained loss of sensation or coordination.',
    ],
    preparation: [step.fast8, specialStep.supplements],
    interpretation: [
      'Результат зависит от холестерина и триглицеридов, поэтому их учитывают. Нехватка из-за одного лишь питания встречается редко.',
      'The result depends on cholesterol and triglycerides, so they are taken into account. A shortage from diet alone is rare.',
    ],
    specimen: specimen.serum,
    turnaroundDays: 5,
    popularity: 235,
    roubles: 2490,
    analytes: [vitaminE],
  },
  {
    code: '1206',
    name: ['Цинк', 'Zinc'],
    category: category.vitamins,
    synonyms: ['Zn', 'цинк в сыворотке'],
    description: [
      'Микроэлемент в составе сотен ферментов. Нужен для роста, заживления ран, иммунитета и ощущения вкуса.',
      'A trace element in hundreds of enzymes. It is needed for growth, wound healing, immunity and taste.',
    ],
    indications: [
      'Выпадение волос, сыпь, медленное заживление, потеря вкуса. Болезни кишечника и операции для снижения веса.',
      'Hair loss, rash, slow healing or loss of taste. Bowel disease and weight-loss surgery.',
    ],
    preparation: [step.fast8, specialStep.morning, specialStep.supplements],
    interpretation: [
      'Уровень снижается после еды, к вечеру и при воспалении. Его полезно сопоставить с альбумином и С-реактивным белком.',
      'The level falls after meals, towards evening and in inflammation. It is best read with albumin and C-reactive protein.',
    ],
    specimen: specimen.serum,
    turnaroundDays: 2,
    popularity: 610,
    roubles: 490,
    analytes: [zinc],
  },
  {
    code: '1207',
    name: ['Селен', 'Selenium'],
    category: category.vitamins,
    synonyms: ['Se', 'селен в сыворотке'],
    description: [
      'Микроэлемент, нужный для обмена гормонов щитовидной железы и защиты клеток от окисления. Вредны и нехватка, и избыток.',
      'A trace element needed for thyroid hormone metabolism and to protect cells from oxidation. Both too little and too much are harmful.',
    ],
    indications: [
      'Плохое всасывание или длительное внутривенное питание. Ломкость ногтей и выпадение волос на фоне добавок.',
      'Poor absorption or long-term intravenous feeding. Brittle nails and hair loss while taking supplements.',
    ],
    preparation: [step.fast8, specialStep.supplements],
    interpretation: [
      'Результат отражает недавнее поступление селена. Во время воспаления он ниже независимо от запасов.',
      'The result reflects recent intake. It is lower during inflammation whatever the stores.',
    ],
    specimen: specimen.serum,
    turnaroundDays: 5,
    popularity: 310,
    roubles: 1290,
    analytes: [selenium],
  },
];
