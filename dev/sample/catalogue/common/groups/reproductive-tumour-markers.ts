import type { SampleTest } from '../../sample-test';
import { category, specimen, step } from '../../vocabulary';
import {
  ca125,
  ca153,
  freePsa,
  freePsaShare,
  he4,
  psa,
} from '../analytes/reproductive-tumour-markers';
import { specialStep } from '../special-vocabulary';

export const reproductiveTumourMarkersTests: SampleTest[] = [
  {
    code: '6001',
    name: ['ПСА общий (простатспецифический антиген)', 'Total prostate-specific antigen (PSA)'],
    category: category.tumourMarkers,
    synonyms: ['ПСА', 'PSA', 'онкомаркер простаты'],
    description: [
      'Белок, который вырабатывает предстательная железа. В кровь его попадает больше при её увеличении, воспалении или опухоли.',
      'A protein made by the prostate. More reaches the blood when the gland is enlarged, inflamed or has a tumour.',
    ],
    indications: [
      'Раннее выявление рака простаты после 45–50 лет, по решению с врачом. Нарушения мочеиспускания и наблюдение после лечения.',
      'Early detection of prostate cancer after 45 to 50, as agreed with a doctor. Urinary symptoms and follow-up after treatment.',
    ],
    preparation: [specialStep.prostateRest, specialStep.afterProstateProcedure, specialStep.biotin],
    interpretation: [
      'Повышение не означает рак; обычно анализ сначала повторяют. Финастерид снижает ПСА примерно вдвое, а после удаления простаты интервал не применим.',
      'A rise does not mean cancer, and the test is usually repeated first. Finasteride roughly halves PSA, and the range does not apply once the prostate is removed.',
    ],
    specimen: specimen.serum,
    turnaroundDays: 1,
    popularity: 782,
    roubles: 690,
    analytes: [psa],
  },
  {
    code: '6002',
    name: ['ПСА свободный и общий с расчётом доли', 'Free and total PSA with ratio'],
    category: category.tumourMarkers,
    synonyms: ['свободный ПСА', 'индекс ПСА', 'free PSA'],
    description: [
      'Показывает, какая часть ПСА не связана с белками. При доброкачественном увеличении простаты эта доля обычно больше.',
      'Shows how much PSA is not bound to proteins. The share is usually larger in benign enlargement.',
    ],
    indications: [
      'Умеренно повышенный общий ПСА. Помогает урологу решить, нужны ли МРТ и биопсия.',
      'A moderately high total PSA. It helps a urologist to decide on MRI and biopsy.',
    ],
    preparation: [specialStep.prostateRest, specialStep.afterProstateProcedure, specialStep.biotin],
    interpretation: [
      'Чем меньше доля, тем больше оснований для дальнейшего обследования. При низком или очень высоком общем ПСА она малоинформативна.',
      'The smaller the share, the stronger the case for further tests. It tells little when total PSA is low or very high.',
    ],
    specimen: specimen.serum,
    turnaroundDays: 1,
    popularity: 495,
    roubles: 1290,
    analytes: [psa, freePsa, freePsaShare],
  },
  {
    code: '6003',
    name: ['CA 125', 'CA 125'],
    category: category.tumourMarkers,
    synonyms: ['СА 125', 'CA-125', 'онкомаркер яичников'],
    description: [
      'Белок клеток, выстилающих брюшную полость и женские половые органы. Растёт при их раздражении и при опухолях яичников.',
      'A protein of the cells that line the abdomen and female organs. It rises when they are irritated and with ovarian tumours.',
    ],
    indications: [
      'Образование в яичнике по данным УЗИ. Контроль лечения рака яичников.',
      'An ovarian mass on ultrasound. Following ovarian cancer treatment.',
    ],
    preparation: [step.fast4, specialStep.notInPeriod, specialStep.biotin],
    interpretation: [
      'До менопаузы повышение чаще связано с доброкачественными причинами. Результат в интервале не исключает раннюю опухоль.',
      'Before menopause a rise more often has a benign cause. A result in range does not rule out an early tumour.',
    ],
    specimen: specimen.serum,
    turnaroundDays: 1,
    popularity: 635,
    roubles: 850,
    analytes: [ca125],
  },
  {
    code: '6004',
    name: ['Белок HE4', 'Human epididymis protein 4 (HE4)'],
    category: category.tumourMarkers,
    synonyms: ['HE4', 'НЕ-4', 'эпидидимальный белок 4'],
    description: [
      'Маркер эпителиальных опухолей яичников. В отличие от CA 125, редко растёт при эндометриозе.',
      'A marker of epithelial ovarian tumours. Unlike CA 125, it seldom rises in endometriosis.',
    ],
    indications: [
      'Оценка образования в яичнике перед операцией, вместе с CA 125. Наблюдение после лечения.',
      'Assessing an ovarian mass before surgery, with CA 125. Follow-up after treatment.',
    ],
    preparation: [step.fast4, specialStep.biotin],
    interpretation: [
      'Пороги до и после менопаузы различаются. При болезнях почек маркер повышен и без опухоли.',
      'Cut-offs differ before and after menopause. Kidney disease raises it without any tumour.',
    ],
    specimen: specimen.serum,
    turnaroundDays: 2,
    popularity: 385,
    roubles: 1390,
    analytes: [he4],
  },
  {
    code: '6005',
    name: ['CA 15-3', 'CA 15-3'],
    category: category.tumourMarkers,
    synonyms: ['СА 15-3', 'онкомаркер молочной железы'],
    description: [
      'Фрагмент белка, который выделяют клетки молочной железы. Его уровень связан с объёмом опухолевой ткани.',
      'A fragment of a protein shed by breast cells. Its level is related to the amount of tumour tissue.',
    ],
    indications: [
      'Контроль лечения распространённого рака молочной железы. Маммографию анализ не заменяет.',
      'Following treatment of advanced breast cancer. It does not replace mammography.',
    ],
    preparation: [step.fast4, specialStep.biotin],
    interpretation: [
      'На ранних стадиях маркер обычно не повышен. Врач оценивает ряд результатов вместе со снимками.',
      'The marker is usually not raised in early disease. The doctor reads a series of results alongside scans.',
    ],
    specimen: specimen.serum,
    turnaroundDays: 1,
    popularity: 445,
    roubles: 890,
    analytes: [ca153],
  },
];
