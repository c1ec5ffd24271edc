import type { SampleTest } from '../../sample-test';
import { category, specimen, step } from '../../vocabulary';
import {
  ace,
  antistreptolysin,
  ccpAntibodies,
  crp,
  dsDnaAntibodies,
  procalcitonin,
  rheumatoidFactor,
} from '../analytes/inflammation';
import { specialStep } from '../special-vocabulary';

export const inflammationTests: SampleTest[] = [
  {
    code: '1043',
    name: ['С-реактивный белок', 'C-reactive protein (CRP)'],
    category: category.blood,
    synonyms: ['СРБ', 'ЦРБ', 'CRP', 'белок острой фазы'],
    description: [
      'Белок, который печень вырабатывает в ответ на воспаление. Начинает расти в течение нескольких часов и быстро снижается, когда оно стихает.',
      'A protein that the liver makes in response to inflammation. It starts rising within hours and falls quickly as inflammation settles.',
    ],
    indications: [
      'Температура, подозрение на инфекцию, боль в суставах. Контроль лечения и восстановления после операции.',
      'Fever, suspected infection or joint pain. Following treatment and recovery from surgery.',
    ],
    preparation: [step.fast4],
    interpretation: [
      'Показывает силу воспаления, но не его место и причину. Изменение за несколько дней говорит больше, чем одно значение.',
      'It shows how strong inflammation is, not where or why. The change over a few days says more than one value.',
    ],
    specimen: specimen.serum,
    turnaroundDays: 1,
    popularity: 935,
    roubles: 490,
    analytes: [crp],
  },
  {
    code: '1101',
    name: ['Прокальцитонин', 'Procalcitonin'],
    category: category.blood,
    synonyms: ['ПКТ', 'маркер сепсиса'],
    description: [
      'Белок, уровень которого резко растёт при тяжёлой бактериальной инфекции. При вирусных инфекциях он обычно меняется мало.',
      'A protein that rises sharply in severe bacterial infection. It usually changes little in viral infections.',
    ],
    indications: [
      'Пневмония и другие тяжёлые инфекции под наблюдением врача. Решение о длительности приёма антибиотиков.',
      "Pneumonia and other severe infections under a doctor's care. Deciding how long to give antibiotics.",
    ],
    preparation: [step.fast4, specialStep.biotin],
    interpretation: [
      'Низкий результат не исключает местную или только начавшуюся инфекцию. При тяжёлом самочувствии нужна скорая помощь, не дожидаясь анализа.',
      'A low result does not rule out a local or very early infection. If you feel severely ill, get emergency care without waiting for the test.',
    ],
    specimen: specimen.serum,
    turnaroundDays: 1,
    popularity: 290,
    roubles: 2390,
    analytes: [procalcitonin],
  },
  {
    code: '1102',
    name: ['Антистрептолизин-О', 'Antistreptolysin O (ASO)'],
    category: category.immunology,
    synonyms: ['АСЛО', 'АСЛ-О', 'ASO'],
    description: [
      'Антитела к токсину стрептококка группы A. Говорят о недавно перенесённой инфекции, например ангине или скарлатине.',
      'Antibodies to a toxin of group A streptococcus. They point to a recent infection such as strep throat or scarlet fever.',
    ],
    indications: [
      'Боль в суставах, отёки или жалобы на сердце через несколько недель после ангины. Для диагностики самой ангины не подходит.',
      'Joint pain, swelling or heart symptoms a few weeks after a sore throat. It does not diagnose the sore throat itself.',
    ],
    preparation: [step.fast4],
    interpretation: [
      'Уровень достигает пика через три-пять недель и снижается месяцами. Рост в двух пробах информативнее одного значения.',
      'The level peaks at three to five weeks and falls over months. A rise between two samples tells more than one value.',
    ],
    specimen: specimen.serum,
    turnaroundDays: 1,
    popularity: 540,
    roubles: 490,
    analytes: [antistreptolysin],
  },
  {
    code: '1103',
    name: ['Ревматоидный фактор', 'Rheumatoid factor'],
    category: category.immunology,
    synonyms: ['РФ', 'ревмофактор', 'RF'],
    description: [
      'Антитела к собственным иммуноглобулинам G. Есть у большинства людей с ревматоидным артритом, но не только у них.',
      "Antibodies to the body's own immunoglobulin G. Most people with rheumatoid arthritis have them, but so do others.",
    ],
    indications: [
      'Припухлость суставов и утренняя скованность. Стойкая сухость глаз и рта.',
      'Swollen joints and morning stiffness. Persistently dry eyes and mouth.',
    ],
    preparation: [step.fast4],
    interpretation: [
      'Повышение не доказывает артрит, а низкий результат его не исключает. Анализ читают вместе с АЦЦП и данными осмотра.',
      'A rise does not prove arthritis, and a low result does not rule it out. It is read with anti-CCP and an examination.',
    ],
    specimen: specimen.serum,
    turnaroundDays: 1,
    popularity: 630,
    roubles: 490,
    analytes: [rheumatoidFactor],
  },
  {
    code: '1104',
    name: [
      'Антитела к циклическому цитруллинированному пептиду (АЦЦП)',
      'Cyclic citrullinated peptide antibodies (anti-CCP)',
    ],
    category: category.immunology,
    synonyms: ['АЦЦП', 'анти-ЦЦП', 'anti-CCP', 'ACPA'],
    description: [
      'Антитела к изменённым собственным белкам. Для ревматоидного артрита они специфичнее ревматоидного фактора.',
      "Antibodies to the body's own altered proteins. They are more specific to rheumatoid arthritis than rheumatoid factor is.",
    ],
    indications: [
      'Боль и припухлость мелких суставов кистей и стоп. Оценка прогноза при раннем артрите.',
      'Pain and swelling in the small joints of the hands and feet. Judging the outlook in early arthritis.',
    ],
    preparation: [step.fast4],
    interpretation: [
      'Антитела могут появиться за годы до симптомов, а у части больных их нет. По их уровню не судят об эффекте лечения.',
      'They can appear years before symptoms, and some patients never have them. Their level is not used to judge treatment.',
    ],
    specimen: specimen.serum,
    turnaroundDays: 2,
    popularity: 420,
    roubles: 1550,
    analytes: [ccpAntibodies],
  },
  {
    code: '1105',
    name: ['Антитела к двуспиральной ДНК', 'Double-stranded DNA antibodies'],
    category: category.immunology,
    synonyms: ['анти-дсДНК', 'антитела к нативной ДНК', 'anti-dsDNA'],
    description: [
      'Антитела к собственной ДНК. Один из лабораторных критериев системной красной волчанки.',
      "Antibodies to the body's own DNA. They are one of the laboratory criteria of systemic lupus.",
    ],
    indications: [
      'Положительный антинуклеарный фактор с сыпью, артритом или изменениями в моче. Наблюдение при волчанке.',
      'A positive antinuclear antibody test with rash, arthritis or urine changes. Following lupus.',
    ],
    preparation: [step.fast4],
    interpretation: [
      'Уровень оценивают в динамике вместе с компонентами комплемента C3 и C4. Слабое повышение подтверждают другим методом.',
      'The level is followed over time with complement C3 and C4. A weak rise is confirmed by another method.',
    ],
    specimen: specimen.serum,
    turnaroundDays: 3,
    popularity: 255,
    roubles: 850,
    analytes: [dsDnaAntibodies],
  },
  {
    code: '1106',
    name: ['Ангиотензинпревращающий фермент', 'Angiotensin-converting enzyme (ACE)'],
    category: category.blood,
    synonyms: ['АПФ', 'ACE', 'маркер саркоидоза'],
    description: [
      'Фермент, который участвует в регуляции давления. Его выделяют и клетки воспалительных узелков — гранулём.',
      'An enzyme that helps to regulate blood pressure. The cells of inflammatory nodules called granulomas release it too.',
    ],
    indications: [
      'Подозрение на саркоидоз по снимкам лёгких. Наблюдение за его активностью.',
      'Sarcoidosis suspected on chest imaging. Following its activity.',
    ],
    preparation: [step.fast8, step.medicines],
    interpretation: [
      'Анализ сам по себе не подтверждает и не исключает саркоидоз. Эналаприл и подобные препараты резко занижают результат.',
      'The test alone neither confirms nor rules out sarcoidosis. Enalapril and similar medicines lower the result sharply.',
    ],
    specimen: specimen.serum,
    turnaroundDays: 4,
    popularity: 150,
    roubles: 2290,
    analytes: [ace],
  },
];
