import type { SampleTest } from '../../sample-test';
import { category, specimen, step } from '../../vocabulary';
import { bloodCount } from '../analyte-sets';
import { reticulocytes } from '../analytes/blood-count';
import { betaCtx, pth } from '../analytes/bones';
import { calcium, magnesium, phosphate } from '../analytes/electrolytes';
import { homocysteine } from '../analytes/heart';
import { crp } from '../analytes/inflammation';
import { ferritin, iron, transferrin, transferrinSaturation } from '../analytes/iron';
import { creatinine } from '../analytes/kidneys';
import { alkalinePhosphatase } from '../analytes/liver';
import { albumin, totalProtein } from '../analytes/proteins';
import { tsh } from '../analytes/thyroid';
import { folate, vitaminB12, vitaminD, zinc } from '../analytes/vitamins';
import { specialSpecimen, specialStep } from '../special-vocabulary';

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
  {
    code: '7109',
    name: ['Обследование при анемии', 'Anaemia panel'],
    category: category.checkUps,
    synonyms: ['причины анемии', 'малокровие', 'anemia'],
    description: [
      'Общий анализ крови, ретикулоциты, обмен железа, витамин B12 и фолаты. Охватывает самые частые причины низкого гемоглобина.',
      'A blood count, reticulocytes, iron studies, vitamin B12 and folate. It covers the commonest causes of low haemoglobin.',
    ],
    indications: [
      'Впервые найденный низкий гемоглобин, бледность, одышка. Лучше сдать до начала приёма железа и витаминов.',
      'A newly found low haemoglobin, pallor or breathlessness. It is best taken before starting iron or vitamins.',
    ],
    preparation: [step.fast8, specialStep.morning, specialStep.iron, specialStep.biotin],
    interpretation: [
      'Размер эритроцитов подсказывает направление поиска, а ретикулоциты — ответ костного мозга. С-реактивный белок помогает верно прочитать ферритин.',
      "Red cell size suggests where to look, and reticulocytes show the marrow's response. C-reactive protein helps to read ferritin correctly.",
    ],
    specimen: specialSpecimen.venousBlood,
    turnaroundDays: 1,
    popularity: 562,
    roubles: 4590,
    analytes: [
      ...bloodCount,
      reticulocytes,
      ferritin,
      iron,
      transferrin,
      transferrinSaturation,
      vitaminB12,
      folate,
      crp,
    ],
  },
  {
    code: '7113',
    name: ['Витамины и минералы: основной набор', 'Essential vitamins and minerals'],
    category: category.checkUps,
    synonyms: ['анализ на витамины', 'дефициты', 'vitamin panel'],
    description: [
      'Витамины D и B12, фолаты, запас железа, кальций, магний и цинк. Помогает обсуждать добавки с врачом на основе измерений.',
      'Vitamins D and B12, folate, iron stores, calcium, magnesium and zinc. It gives you measurements to discuss supplements with a doctor.',
    ],
    indications: [
      'Ограниченное питание, болезни кишечника, операции для снижения веса. Контроль долгого приёма добавок.',
      'A restricted diet, bowel disease or weight-loss surgery. Monitoring long-term supplements.',
    ],
    preparation: [
      step.fast8,
      specialStep.morning,
      specialStep.supplements,
      specialStep.iron,
      specialStep.biotin,
    ],
    interpretation: [
      'Добавки, принятые в последние дни, повышают результаты. Кальций и магний крови лишь отчасти отражают их запасы.',
      'Supplements taken in recent days raise the results. Blood calcium and magnesium only partly reflect their stores.',
    ],
    specimen: specimen.serum,
    turnaroundDays: 2,
    popularity: 612,
    roubles: 4890,
    analytes: [vitaminD, vitaminB12, folate, ferritin, calcium, magnesium, zinc],
  },
  {
    code: '7114',
    name: ['Обследование для вегетарианцев и веганов', 'Vegetarian and vegan check-up'],
    category: category.checkUps,
    synonyms: ['растительное питание', 'plant-based diet'],
    description: [
      'Проверяет вещества, которые труднее получить из растительной пищи. Гомоцистеин помогает заметить скрытую нехватку витамина B12.',
      'Checks the nutrients that are harder to get from plants. Homocysteine helps to reveal a hidden lack of vitamin B12.',
    ],
    indications: [
      'Питание без мяса или без всех животных продуктов дольше года. Усталость или онемение на такой диете.',
      'Over a year without meat or without any animal food. Tiredness or numbness on such a diet.',
    ],
    preparation: [
      step.fast8,
      specialStep.morning,
      specialStep.supplements,
      specialStep.iron,
      specialStep.biotin,
    ],
    interpretation: [
      'Запас витамина B12 расходуется годами. Поэтому результат в интервале не означает, что веган может обойтись без добавки.',
      'Vitamin B12 stores take years to run down. A result in range does not mean a vegan can do without a supplement.',
    ],
    specimen: specialSpecimen.venousBlood,
    turnaroundDays: 2,
    popularity: 302,
    roubles: 5790,
    analytes: [
      ...bloodCount,
      ferritin,
      vitaminB12,
      homocysteine,
      vitaminD,
      calcium,
      zinc,
      totalProtein,
    ],
  },
  {
    code: '7115',
    name: ['Обследование при выпадении волос', 'Hair loss panel'],
    category: category.checkUps,
    synonyms: ['алопеция', 'анализы для трихолога', 'alopecia'],
    description: [
      'Проверяет кровь, запас железа, цинк, белок, витамин D и щитовидную железу. Их изменения могут усиливать выпадение волос.',
      'Checks the blood count, iron stores, zinc, protein, vitamin D and the thyroid. Changes in them can worsen hair shedding.',
    ],
    indications: [
      'Равномерное выпадение волос дольше трёх месяцев. Подготовка к приёму дерматолога.',
      'Diffuse shedding for more than three months. Preparing to see a dermatologist.',
    ],
    preparation: [
      step.fast8,
      specialStep.morning,
      specialStep.supplements,
      specialStep.iron,
      specialStep.biotin,
    ],
    interpretation: [
      'Волосы реагируют на болезнь или дефицит с задержкой в два-три месяца. При наследственном облысении анализы обычно не изменены.',
      'Hair responds to illness or a shortage two to three months late. In hereditary hair loss the tests are usually unchanged.',
    ],
    specimen: specialSpecimen.venousBlood,
    turnaroundDays: 2,
    popularity: 522,
    roubles: 3790,
    analytes: [...bloodCount, ferritin, tsh, vitaminD, zinc, totalProtein],
  },
  {
    code: '7116',
    name: ['Здоровье костей', 'Bone health panel'],
    category: category.checkUps,
    synonyms: ['остеопороз', 'обмен кальция', 'osteoporosis'],
    description: [
      'Оценивает обмен кальция и фосфора и скорость разрушения кости. Помогает найти устранимые причины потери костной массы.',
      'Assesses calcium and phosphate balance and the rate of bone breakdown. It helps to find treatable causes of bone loss.',
    ],
    indications: [
      'Перелом от небольшой травмы или низкая плотность костей. Подготовка к лечению остеопороза.',
      'A fracture from a minor injury, or low bone density. Preparing for osteoporosis treatment.',
    ],
    preparation: [
      step.fast8,
      specialStep.earlyMorning,
      specialStep.supplements,
      specialStep.biotin,
    ],
    interpretation: [
      'При остеопорозе анализы крови часто не изменены. Плотность костей измеряет только денситометрия.',
      'Blood tests are often unchanged in osteoporosis. Only a bone scan measures density.',
    ],
    specimen: specimen.serum,
    turnaroundDays: 2,
    popularity: 332,
    roubles: 4690,
    analytes: [
      calcium,
      phosphate,
      albumin,
      alkalinePhosphatase,
      creatinine,
      vitaminD,
      pth,
      betaCtx,
    ],
  },
];
