import type { SampleTest } from '../../sample-test';
import { category, specimen, step } from '../../vocabulary';
import {
  creatinine,
  creatinineClearance,
  cystatinC,
  egfr,
  urea,
  uricAcid,
} from '../analytes/kidneys';
import { specialSpecimen, specialStep } from '../special-vocabulary';

export const kidneysTests: SampleTest[] = [
  {
    code: '1070',
    name: ['Креатинин', 'Creatinine'],
    category: category.blood,
    synonyms: ['креатинин крови', 'почечные пробы', 'serum creatinine'],
    description: [
      'Продукт обмена в мышцах, который выводят почки. Когда фильтрация замедляется, он накапливается в крови.',
      'A waste product of muscle that the kidneys remove. It builds up in the blood when filtration slows.',
    ],
    indications: [
      'Гипертония, диабет, отёки, изменения в анализе мочи. Нужен перед исследованием с контрастом и для подбора доз лекарств.',
      'High blood pressure, diabetes, swelling or urine changes. It is needed before contrast scans and for choosing drug doses.',
    ],
    preparation: [step.fast8, step.calmEve, specialStep.noMeat],
    interpretation: [
      'Уровень зависит от мышечной массы. Работу почек точнее описывает скорость фильтрации, рассчитанная по креатинину, полу и возрасту.',
      'The level depends on muscle mass. The filtration rate calculated from creatinine, sex and age describes kidney function more exactly.',
    ],
    specimen: specimen.serum,
    turnaroundDays: 1,
    popularity: 925,
    roubles: 290,
    analytes: [creatinine],
  },
  {
    code: '1071',
    name: ['Мочевина', 'Urea'],
    category: category.blood,
    synonyms: ['карбамид', 'мочевина крови', 'blood urea'],
    description: [
      'Конечный продукт распада белков. Образуется в печени и выводится почками.',
      'The end product of protein breakdown. The liver makes it and the kidneys remove it.',
    ],
    indications: [
      'Оценка работы почек вместе с креатинином. Контроль при обезвоживании и диализе.',
      'Checking the kidneys together with creatinine. Monitoring dehydration and dialysis.',
    ],
    preparation: [step.fast8, specialStep.noMeat],
    interpretation: [
      'Мочевина сильнее креатинина зависит от питания и питья. Её повышение при обычном креатинине часто не связано с болезнью почек.',
      'Urea depends on food and drink more than creatinine does. A rise with an ordinary creatinine often has a cause outside the kidneys.',
    ],
    specimen: specimen.serum,
    turnaroundDays: 1,
    popularity: 840,
    roubles: 290,
    analytes: [urea],
  },
  {
    code: '1072',
    name: ['Мочевая кислота', 'Uric acid'],
    category: category.blood,
    synonyms: ['ураты', 'анализ на подагру', 'urate'],
    description: [
      'Образуется при распаде пуринов из пищи и собственных клеток. Её избыток может откладываться кристаллами в суставах и почках.',
      "Formed when purines from food and the body's cells break down. An excess can crystallise in joints and kidneys.",
    ],
    indications: [
      'Внезапная боль и отёк сустава, камни в почках. Контроль лечения подагры.',
      'Sudden pain and swelling in a joint, or kidney stones. Following gout treatment.',
    ],
    preparation: [step.fast8, step.calmEve, specialStep.noMeat],
    interpretation: [
      'Высокий уровень сам по себе не означает подагру, а во время приступа он может быть обычным. Цель лечения бывает ниже верхней границы интервала.',
      'A high level alone does not mean gout, and it can be in range during an attack. A treatment target may lie below the upper limit.',
    ],
    specimen: specimen.serum,
    turnaroundDays: 1,
    popularity: 800,
    roubles: 290,
    analytes: [uricAcid],
  },
  {
    code: '1073',
    name: ['Скорость клубочковой фильтрации (СКФ)', 'Estimated glomerular filtration rate (eGFR)'],
    category: category.blood,
    synonyms: ['СКФ', 'рСКФ', 'CKD-EPI', 'eGFR'],
    description: [
      'Оценка объёма крови, который почки очищают за минуту. Рассчитывается для взрослых по креатинину, полу и возрасту.',
      'An estimate of how much blood the kidneys clear each minute. It is calculated for adults from creatinine, sex and age.',
    ],
    indications: [
      'Ежегодная проверка при диабете и гипертонии. Наблюдение при болезни почек.',
      'A yearly check in diabetes and high blood pressure. Following kidney disease.',
    ],
    preparation: [step.fast8, step.calmEve, specialStep.noMeat],
    interpretation: [
      'О хроническом снижении говорят, если оно держится не менее трёх месяцев. Расчёт неточен при беременности и необычной мышечной массе.',
      'A fall is called chronic when it lasts at least three months. The estimate is unreliable in pregnancy and with unusual muscle mass.',
    ],
    specimen: specimen.serum,
    turnaroundDays: 1,
    popularity: 590,
    roubles: 390,
    analytes: [creatinine, egfr],
  },
  {
    code: '1074',
    name: ['Цистатин C', 'Cystatin C'],
    category: category.blood,
    synonyms: ['цистатин', 'CysC'],
    description: [
      'Небольшой белок, который равномерно вырабатывают клетки и фильтруют почки. Мало зависит от мышечной массы и питания.',
      'A small protein that cells make steadily and the kidneys filter. It depends little on muscle mass or diet.',
    ],
    indications: [
      'Пограничная скорость фильтрации по креатинину. Оценка почек у спортсменов, пожилых и истощённых людей.',
      'A borderline filtration rate by creatinine. Checking the kidneys of athletes and of elderly or frail people.',
    ],
    preparation: [step.fast8, step.medicines],
    interpretation: [
      'Чем выше цистатин C, тем медленнее фильтрация. На него влияют также глюкокортикоиды и работа щитовидной железы.',
      'The higher the cystatin C, the slower the filtration. Corticosteroids and thyroid function affect it too.',
    ],
    specimen: specimen.serum,
    turnaroundDays: 2,
    popularity: 270,
    roubles: 1190,
    analytes: [cystatinC],
  },
  {
    code: '1075',
    name: ['Клиренс креатинина (проба Реберга)', 'Creatinine clearance'],
    category: category.urine,
    synonyms: ['проба Реберга', 'проба Реберга — Тареева', 'CrCl'],
    description: [
      'Сравнивает креатинин в крови и суточной моче, чтобы измерить фильтрацию в почках. Для расчёта нужны рост, вес и объём мочи.',
      'Compares creatinine in blood and 24-hour urine to measure kidney filtration. The calculation needs your height, weight and urine volume.',
    ],
    indications: [
      'Случаи, когда расчёт по одной крови ненадёжен, например беременность. Подбор доз лекарств, которые выводят почки.',
      'Cases where an estimate from blood alone is unreliable, such as pregnancy. Dosing medicines that the kidneys remove.',
    ],
    preparation: [step.fast8, specialStep.noMeat, step.dailyUrine],
    interpretation: [
      'Даже одна пропущенная порция мочи занижает результат. С возрастом клиренс постепенно снижается.',
      'Even one missed portion of urine lowers the result. Clearance falls gradually with age.',
    ],
    specimen: specialSpecimen.serumAndDailyUrine,
    turnaroundDays: 1,
    popularity: 250,
    roubles: 490,
    analytes: [creatinine, creatinineClearance],
  },
];
