import type { SampleTest } from '../../sample-test';
import { category, specimen, step } from '../../vocabulary';
import { urinalysis } from '../analyte-sets';
import {
  albuminCreatinineRatio,
  countedRedCells,
  countedWhiteCells,
  dailyAlbumin,
  dailyCalcium,
  dailyProtein,
  urineAmylase,
} from '../analytes/urine';
import { specialStep } from '../special-vocabulary';

export const urineTests: SampleTest[] = [
  {
    code: '5001',
    name: ['Общий анализ мочи', 'Urinalysis'],
    category: category.urine,
    synonyms: ['ОАМ', 'клинический анализ мочи', 'urine test'],
    description: [
      'Оценивает внешний вид и химический состав мочи, а также осадок под микроскопом. Даёт первое представление о почках и мочевых путях.',
      'Checks the look and chemistry of urine, and its sediment under a microscope. It gives a first view of the kidneys and urinary tract.',
    ],
    indications: [
      'Боль или частые позывы при мочеиспускании, боль в пояснице, отёки. Также профилактический осмотр и беременность.',
      'Painful or frequent urination, flank pain or swelling. Also routine check-ups and pregnancy.',
    ],
    preparation: [step.morningUrine, specialStep.notInPeriod],
    interpretation: [
      'Результат сильно зависит от того, как собрана проба и как быстро она доставлена. Неожиданное отклонение сначала перепроверяют.',
      'The result depends greatly on how the sample was collected and how soon it arrived. An unexpected finding is rechecked first.',
    ],
    specimen: specimen.urine,
    turnaroundDays: 1,
    popularity: 990,
    roubles: 390,
    analytes: [...urinalysis],
  },
  {
    code: '5002',
    name: ['Анализ мочи по Нечипоренко', 'Urine cell count (Nechiporenko)'],
    category: category.urine,
    synonyms: ['проба Нечипоренко', 'Nechiporenko test'],
    description: [
      'Подсчёт лейкоцитов и эритроцитов в одном миллилитре мочи. Он точнее, чем оценка по полям зрения в общем анализе.',
      'Counts white and red cells in one millilitre of urine. It is more exact than the per-field estimate in urinalysis.',
    ],
    indications: [
      'Пограничное число клеток в общем анализе мочи. Контроль после лечения воспаления мочевых путей.',
      'A borderline cell count in urinalysis. A check after treating urinary inflammation.',
    ],
    preparation: [step.morningUrine, specialStep.notInPeriod],
    interpretation: [
      'Врач смотрит, каких клеток больше. Возбудителя анализ не определяет: для этого нужен посев.',
      'The doctor looks at which cells predominate. It does not identify a pathogen, which takes a culture.',
    ],
    specimen: specimen.urine,
    turnaroundDays: 1,
    popularity: 645,
    roubles: 390,
    analytes: [countedWhiteCells, countedRedCells],
  },
  {
    code: '5003',
    name: ['Альбумин-креатининовое соотношение в моче', 'Urine albumin-to-creatinine ratio (ACR)'],
    category: category.urine,
    synonyms: ['микроальбумин', 'МАУ', 'ACR'],
    description: [
      'Находит малые количества альбумина, которые не видит общий анализ мочи. Поправка на креатинин позволяет обойтись без суточного сбора.',
      'Finds small amounts of albumin that urinalysis misses. Adjusting for creatinine makes a 24-hour collection unnecessary.',
    ],
    indications: [
      'Ежегодная проверка почек при диабете и гипертонии. Наблюдение при хронической болезни почек.',
      'A yearly kidney check in diabetes and high blood pressure. Following chronic kidney disease.',
    ],
    preparation: [step.morningUrine, step.calmEve, specialStep.notInPeriod],
    interpretation: [
      'Повышение бывает временным. Стойким его считают, если оно есть в двух пробах из трёх за три-шесть месяцев.',
      'A rise can be temporary. It counts as persistent when two of three samples over three to six months show it.',
    ],
    specimen: specimen.urine,
    turnaroundDays: 1,
    popularity: 450,
    roubles: 650,
    analytes: [albuminCreatinineRatio],
  },
  {
    code: '5004',
    name: ['Альбумин в суточной моче', 'Albumin, 24-hour urine'],
    category: category.urine,
    synonyms: ['суточная альбуминурия', 'микроальбуминурия'],
    description: [
      'Измеряет потерю альбумина с мочой за сутки. Здоровый почечный фильтр почти не пропускает этот белок.',
      'Measures the albumin lost in urine over a day. A healthy kidney filter lets almost none through.',
    ],
    indications: [
      'Уточнение результата разовой пробы. Контроль лечения, защищающего почки.',
      "Confirming a spot sample's result. Following kidney-protecting treatment.",
    ],
    preparation: [step.dailyUrine, step.calmEve, specialStep.notInPeriod],
    interpretation: [
      'Точность зависит от полноты сбора. Температура, инфекция и тренировка временно увеличивают потерю.',
      'Accuracy depends on a complete collection. Fever, infection and exercise increase the loss for a time.',
    ],
    specimen: specimen.dailyUrine,
    turnaroundDays: 1,
    popularity: 272,
    roubles: 490,
    analytes: [dailyAlbumin],
  },
  {
    code: '5005',
    name: ['Белок в суточной моче', 'Protein, 24-hour urine'],
    category: category.urine,
    synonyms: ['суточная протеинурия', 'суточная потеря белка'],
    description: [
      'Измеряет все белки, которые выводятся с мочой за сутки. Показывает величину потери точнее тест-полоски.',
      'Measures all the protein passed in urine over a day. It sizes the loss more exactly than a dipstick.',
    ],
    indications: [
      'Белок в общем анализе мочи, отёки, пенистая моча. Повышенное давление при беременности.',
      'Protein on urinalysis, swelling or foamy urine. High blood pressure in pregnancy.',
    ],
    preparation: [step.dailyUrine, step.calmEve, specialStep.notInPeriod],
    interpretation: [
      'Чем больше стойкая потеря, тем важнее обследование почек. При беременности действует другой порог.',
      'The larger a lasting loss, the more a kidney work-up matters. A different cut-off applies in pregnancy.',
    ],
    specimen: specimen.dailyUrine,
    turnaroundDays: 1,
    popularity: 395,
    roubles: 320,
    analytes: [dailyProtein],
  },
  {
    code: '5006',
    name: ['Кальций в суточной моче', 'Calcium, 24-hour urine'],
    category: category.urine,
    synonyms: ['кальциурия', 'calciuria'],
    description: [
      'Показывает, сколько кальция почки выводят за сутки. Его избыток в моче способствует образованию камней.',
      'Shows how much calcium the kidneys pass in a day. An excess in urine encourages stones.',
    ],
    indications: [
      'Повторные камни в почках, остеопороз. Поиск причины высокого кальция крови.',
      'Recurrent kidney stones or osteoporosis. Finding the cause of high blood calcium.',
    ],
    preparation: [step.dailyUrine, step.medicines],
    interpretation: [
      'Результат зависит от кальция и соли в пище. Его оценивают с учётом массы тела и кальция крови.',
      'The result depends on calcium and salt in the diet. It is read against body weight and blood calcium.',
    ],
    specimen: specimen.dailyUrine,
    turnaroundDays: 1,
    popularity: 225,
    roubles: 350,
    analytes: [dailyCalcium],
  },
  {
    code: '5007',
    name: ['Амилаза в моче', 'Urine amylase'],
    category: category.urine,
    synonyms: ['диастаза мочи', 'urine diastase'],
    description: [
      'Фермент поджелудочной и слюнных желёз, который выводится почками. В моче он остаётся повышенным дольше, чем в крови.',
      'An enzyme of the pancreas and salivary glands that the kidneys pass. It stays high in urine longer than in blood.',
    ],
    indications: [
      'Боль в животе, перенесённая несколько дней назад. Стойко высокая амилаза крови без жалоб.',
      'Abdominal pain a few days earlier. A persistently high blood amylase without symptoms.',
    ],
    preparation: [step.morningUrine, step.calmEve],
    interpretation: [
      'Значение зависит от концентрации мочи. Его сопоставляют с амилазой и липазой крови.',
      'The value depends on how concentrated the urine is. It is compared with blood amylase and lipase.',
    ],
    specimen: specimen.urine,
    turnaroundDays: 1,
    popularity: 278,
    roubles: 350,
    analytes: [urineAmylase],
  },
];
