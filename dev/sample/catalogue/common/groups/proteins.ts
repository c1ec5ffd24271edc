import type { SampleTest } from '../../sample-test';
import { category, specimen, step } from '../../vocabulary';
import {
  albumin,
  antitrypsin,
  ceruloplasmin,
  prealbumin,
  totalProtein,
} from '../analytes/proteins';

export const proteinsTests: SampleTest[] = [
  {
    code: '1090',
    name: ['Общий белок', 'Total protein'],
    category: category.blood,
    synonyms: ['белок крови', 'serum protein'],
    description: [
      'Сумма альбумина и глобулинов сыворотки. Эти белки удерживают воду в сосудах, переносят вещества и защищают от инфекций.',
      'Serum albumin and globulins together. These proteins hold water in the vessels, carry substances and fight infection.',
    ],
    indications: [
      'Отёки, потеря веса, болезни печени и почек. Входит в обычный биохимический анализ.',
      'Swelling, weight loss, or liver and kidney disease. It is part of routine blood chemistry.',
    ],
    preparation: [step.fast8],
    interpretation: [
      'Анализ не показывает, какой именно белок изменился. При отклонении измеряют альбумин и белковые фракции.',
      'It does not show which protein has changed. If it is out of range, albumin and protein fractions are measured.',
    ],
    specimen: specimen.serum,
    turnaroundDays: 1,
    popularity: 845,
    roubles: 290,
    analytes: [totalProtein],
  },
  {
    code: '1091',
    name: ['Альбумин', 'Albumin'],
    category: category.blood,
    synonyms: ['сывороточный альбумин', 'ALB'],
    description: [
      'Основной белок крови, который вырабатывает печень. Переносит кальций, гормоны и многие лекарства.',
      'The main blood protein, made by the liver. It carries calcium, hormones and many medicines.',
    ],
    indications: [
      'Отёки, белок в моче, хронические болезни печени и кишечника. Нужен для верной оценки общего кальция.',
      'Swelling, protein in the urine, or chronic liver and bowel disease. It is needed to judge total calcium.',
    ],
    preparation: [step.fast8],
    interpretation: [
      'Альбумин снижается при любом серьёзном воспалении. Поэтому по нему одному нельзя судить о питании.',
      'Albumin falls in any serious inflammation. It cannot be used alone to judge nutrition.',
    ],
    specimen: specimen.serum,
    turnaroundDays: 1,
    popularity: 650,
    roubles: 350,
    analytes: [albumin],
  },
  {
    code: '1092',
    name: ['Преальбумин', 'Prealbumin'],
    category: category.blood,
    synonyms: ['транстиретин', 'transthyretin'],
    description: [
      'Белок печени, который переносит тироксин и участвует в переносе витамина A. Обновляется за несколько дней.',
      'A liver protein that carries thyroxine and helps to carry vitamin A. It turns over within days.',
    ],
    indications: [
      'Наблюдение при лечебном питании. Оценка риска перед большой операцией у ослабленных людей.',
      'Following nutritional support. Estimating risk before major surgery in frail people.',
    ],
    preparation: [step.fast8],
    interpretation: [
      'Реагирует на перемены быстрее альбумина. Воспаление снижает его независимо от питания, поэтому нужен и С-реактивный белок.',
      'It responds faster than albumin. Inflammation lowers it whatever the diet, so C-reactive protein is needed too.',
    ],
    specimen: specimen.serum,
    turnaroundDays: 3,
    popularity: 110,
    roubles: 990,
    analytes: [prealbumin],
  },
  {
    code: '1093',
    name: ['Церулоплазмин', 'Ceruloplasmin'],
    category: category.blood,
    synonyms: ['медьсодержащий белок', 'caeruloplasmin'],
    description: [
      'Белок, в котором находится большая часть меди крови. Участвует и в обмене железа.',
      "The protein that holds most of the blood's copper. It also takes part in iron metabolism.",
    ],
    indications: [
      'Болезнь печени или дрожь без ясной причины в молодом возрасте. Болезнь Вильсона у родственников.',
      'Unexplained liver disease or tremor at a young age. Wilson disease in relatives.',
    ],
    preparation: [step.fast8],
    interpretation: [
      'Низкий результат дополняют анализом меди в крови и суточной моче. Воспаление и эстрогены могут скрыть снижение.',
      'A low result is followed by copper in blood and 24-hour urine. Inflammation and oestrogens can hide a fall.',
    ],
    specimen: specimen.serum,
    turnaroundDays: 2,
    popularity: 245,
    roubles: 850,
    analytes: [ceruloplasmin],
  },
  {
    code: '1094',
    name: ['Альфа-1-антитрипсин', 'Alpha-1 antitrypsin'],
    category: category.blood,
    synonyms: ['А1АТ', 'AAT', 'антитрипсин'],
    description: [
      'Белок печени, который защищает лёгкие от собственных ферментов воспаления. Его дефицит наследуется.',
      "A liver protein that shields the lungs from the body's own inflammatory enzymes. Its deficiency is inherited.",
    ],
    indications: [
      'Эмфизема или ХОБЛ, особенно у молодых и некурящих. Болезнь печени без ясной причины.',
      'Emphysema or COPD, especially in the young and in non-smokers. Unexplained liver disease.',
    ],
    preparation: [step.fast8],
    interpretation: [
      'При низком уровне исследуют ген SERPINA1. Во время воспаления белок растёт, и дефицит можно пропустить.',
      'A low level is followed by a test of the SERPINA1 gene. The protein rises in inflammation, when a deficiency can be missed.',
    ],
    specimen: specimen.serum,
    turnaroundDays: 2,
    popularity: 145,
    roubles: 1390,
    analytes: [antitrypsin],
  },
];
