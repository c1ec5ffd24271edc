import type { SampleTest } from '../../sample-test';
import { category, specimen, step } from '../../vocabulary';
import { lipidProfile } from '../analyte-sets';
import { aptt, fibrinogen, inr, prothrombinTime, thrombinTime } from '../analytes/coagulation';
import { potassium, sodium } from '../analytes/electrolytes';
import { glucose, hba1c, homaIndex, insulin } from '../analytes/glucose';
import { hsCrp } from '../analytes/heart';
import { creatinine, egfr, uricAcid } from '../analytes/kidneys';
import { apoB, lipoproteinA } from '../analytes/lipids';
import { alt, ast } from '../analytes/liver';
import { antithrombin, lupusAnticoagulant, proteinC, proteinS } from '../analytes/thrombosis';
import { tsh } from '../analytes/thyroid';
import { albuminCreatinineRatio } from '../analytes/urine';
import { vitaminB12 } from '../analytes/vitamins';
import { specialSpecimen, specialStep } from '../special-vocabulary';

export const heartAndMetabolismPanels: SampleTest[] = [
  {
    code: '7120',
    name: ['Липидный профиль', 'Lipid profile'],
    category: category.checkUps,
    synonyms: ['липидограмма', 'липидный спектр', 'lipid panel'],
    description: [
      'Общий холестерин, две его основные фракции и триглицериды. На этих числах строится оценка риска атеросклероза.',
      'Total cholesterol, its two main fractions and triglycerides. Atherosclerosis risk estimates are built on these numbers.',
    ],
    indications: [
      'Профилактическая проверка у взрослых. Контроль диеты и лечения статинами.',
      'A preventive check for adults. Following diet and statin treatment.',
    ],
    preparation: [step.fast8, step.calmEve],
    interpretation: [
      'Главный ориентир — холестерин ЛПНП. Цель для него врач выбирает с учётом возраста, давления, курения и перенесённых болезней.',
      'LDL cholesterol is the main guide. The doctor sets its target from age, blood pressure, smoking and past illness.',
    ],
    specimen: specimen.serum,
    turnaroundDays: 1,
    popularity: 890,
    roubles: 1090,
    analytes: [...lipidProfile],
  },
  {
    code: '7121',
    name: ['Риск болезней сердца и сосудов', 'Cardiovascular risk panel'],
    category: category.checkUps,
    synonyms: ['кардиориск', 'атеросклероз', 'heart check'],
    description: [
      'Дополняет липидный профиль аполипопротеином B, липопротеином (a) и маркером воспаления. Учитывает также сахар и работу почек.',
      'Adds apolipoprotein B, lipoprotein(a) and an inflammation marker to the lipid profile. It also covers sugar and kidney function.',
    ],
    indications: [
      'Ранний инфаркт или инсульт у родственников. Решение о начале лечения при пограничном риске.',
      'An early heart attack or stroke in relatives. Deciding on treatment when risk is borderline.',
    ],
    preparation: [step.fast8, step.calmEve, specialStep.noMeat],
    interpretation: [
      'Анализы описывают вероятность будущих событий, а не состояние сосудов сейчас. Общий риск рассчитывает врач.',
      'The tests describe the chance of future events, not the present state of the arteries. The doctor calculates overall risk.',
    ],
    specimen: specialSpecimen.venousBlood,
    turnaroundDays: 2,
    popularity: 582,
    roubles: 3890,
    analytes: [...lipidProfile, apoB, lipoproteinA, hsCrp, hba1c, creatinine, egfr],
  },
  {
    code: '7122',
    name: ['Обследование при повышенном давлении', 'High blood pressure panel'],
    category: category.checkUps,
    synonyms: ['гипертония', 'гипертензия', 'hypertension'],
    description: [
      'Проверяет почки, электролиты и сопутствующие факторы риска. Эти данные нужны для выбора лекарств от давления.',
      'Checks the kidneys, electrolytes and accompanying risk factors. They are needed to choose blood pressure medicines.',
    ],
    indications: [
      'Впервые выявленная гипертония. Ежегодный контроль на фоне лечения.',
      'Newly found high blood pressure. A yearly check on treatment.',
    ],
    preparation: [
      step.fast8,
      step.calmEve,
      specialStep.noMeat,
      specialStep.biotin,
      step.morningUrine,
    ],
    interpretation: [
      'Альбумин в моче может быть первым признаком влияния давления на почки. Низкий калий — повод обсудить обследование надпочечников.',
      'Albumin in urine can be the first sign of strain on the kidneys. Low potassium is a reason to discuss adrenal tests.',
    ],
    specimen: specialSpecimen.bloodAndUrine,
    turnaroundDays: 1,
    popularity: 472,
    roubles: 3390,
    analytes: [
      sodium,
      potassium,
      creatinine,
      egfr,
      uricAcid,
      glucose,
      ...lipidProfile,
      tsh,
      albuminCreatinineRatio,
    ],
  },
  {
    code: '7123',
    name: ['Риск сахарного диабета', 'Diabetes risk panel'],
    category: category.checkUps,
    synonyms: ['преддиабет', 'скрининг диабета', 'prediabetes'],
    description: [
      'Глюкоза показывает сахар сегодня утром, а гликированный гемоглобин — в среднем за три месяца. Вместе они выявляют больше нарушений, чем по отдельности.',
      "Glucose shows this morning's sugar, and HbA1c the three-month average. Together they find more than either alone.",
    ],
    indications: [
      'Возраст старше 35–45 лет, лишний вес, диабет у родственников. Диабет во время прошлой беременности.',
      'Age over 35 to 45, excess weight or diabetes in relatives. Diabetes in a past pregnancy.',
    ],
    preparation: [step.fast8, step.calmEve, step.noSmoking],
    interpretation: [
      'Если показатели расходятся, повышенный повторяют. При пограничных значениях врач может назначить тест с нагрузкой.',
      'If the two disagree, the raised one is repeated. With borderline values the doctor may order a tolerance test.',
    ],
    specimen: specialSpecimen.venousBlood,
    turnaroundDays: 1,
    popularity: 742,
    roubles: 850,
    analytes: [glucose, hba1c],
  },
  {
    code: '7124',
    name: ['Контроль сахарного диабета', 'Diabetes follow-up panel'],
    category: category.checkUps,
    synonyms: ['наблюдение при диабете', 'diabetes review'],
    description: [
      'Оценивает сахар, холестерин, печень и почки. Витамин B12 включён, потому что метформин может его снижать.',
      'Assesses sugar, cholesterol, the liver and the kidneys. Vitamin B12 is included because metformin can lower it.',
    ],
    indications: [
      'Ежегодное обследование при диабете. Заранее обсудите с врачом, как принимать сахароснижающие препараты натощак.',
      'The yearly review in diabetes. Ask your doctor beforehand how to take glucose-lowering medicines while fasting.',
    ],
    preparation: [
      step.fast8,
      step.calmEve,
      specialStep.noMeat,
      specialStep.biotin,
      step.medicines,
      step.morningUrine,
    ],
    interpretation: [
      'При диабете результаты сравнивают с личными целями, а не только с интервалами. Осмотр глаз и стоп нужен отдельно.',
      'In diabetes, results are compared with personal targets as well as ranges. Eye and foot checks are needed separately.',
    ],
    specimen: specialSpecimen.bloodAndUrine,
    turnaroundDays: 1,
    popularity: 442,
    roubles: 3790,
    analytes: [
      glucose,
      hba1c,
      ...lipidProfile,
      creatinine,
      egfr,
      alt,
      vitaminB12,
      albuminCreatinineRatio,
    ],
  },
  {
    code: '7125',
    name: ['Обследование при лишнем весе', 'Weight management panel'],
    category: category.checkUps,
    synonyms: ['ожирение', 'метаболический синдром', 'obesity'],
    description: [
      'Показывает, как вес сказывается на сахаре, липидах и печени. ТТГ проверяет, не участвует ли в наборе веса щитовидная железа.',
      'Shows how weight affects sugar, lipids and the liver. TSH checks whether the thyroid plays a part.',
    ],
    indications: [
      'Набор веса или увеличение талии. Начало программы снижения веса.',
      'Weight gain or a growing waist. Starting a weight-loss programme.',
    ],
    preparation: [step.fast8, specialStep.morning, step.calmEve, specialStep.biotin],
    interpretation: [
      'Анализы чаще показывают последствия лишнего веса, чем его причину. Многие показатели меняются уже при потере 5–10% массы.',
      'The tests more often show the effects of excess weight than its cause. Many values shift after losing just 5 to 10% of body weight.',
    ],
    specimen: specialSpecimen.venousBlood,
    turnaroundDays: 1,
    popularity: 542,
    roubles: 3690,
    analytes: [glucose, insulin, homaIndex, hba1c, ...lipidProfile, alt, ast, uricAcid, tsh],
  },
  {
    code: '7126',
    name: ['Коагулограмма', 'Coagulation screen'],
    category: category.checkUps,
    synonyms: ['гемостазиограмма', 'свёртываемость крови', 'coagulogram'],
    description: [
      'Основные тесты свёртывания плазмы в одной пробе. Вместе они охватывают все этапы образования фибрина.',
      'The main plasma clotting tests from one sample. Together they cover every step of fibrin formation.',
    ],
    indications: [
      'Подготовка к операции или родам. Синяки, долгие кровотечения, болезни печени.',
      'Preparing for surgery or birth. Bruising, prolonged bleeding or liver disease.',
    ],
    preparation: [step.fast4, specialStep.anticoagulants],
    interpretation: [
      'По сочетанию удлинённых тестов врач понимает, какие факторы проверить. Работу тромбоцитов и риск тромбоза набор не оценивает.',
      'The pattern of long times tells the doctor which factors to check. The set does not assess platelets or the risk of thrombosis.',
    ],
    specimen: specialSpecimen.citratePlasma,
    turnaroundDays: 1,
    popularity: 875,
    roubles: 1190,
    analytes: [prothrombinTime, inr, aptt, thrombinTime, fibrinogen],
  },
  {
    code: '7127',
    name: ['Склонность к тромбозам', 'Thrombophilia screen'],
    category: category.checkUps,
    synonyms: ['тромбофилия', 'clotting tendency'],
    description: [
      'Проверяет три природных антикоагулянта и волчаночный антикоагулянт. Генетические тесты в набор не входят.',
      'Checks three natural anticoagulants and lupus anticoagulant. Genetic tests are not included.',
    ],
    indications: [
      'Венозный тромбоз без явной причины в молодом возрасте или у близких родственников. Время обследования выбирает врач.',
      'Unprovoked venous thrombosis at a young age or in close relatives. The doctor chooses when to test.',
    ],
    preparation: [step.fast8, specialStep.anticoagulants],
    interpretation: [
      'Свежий тромбоз, беременность и антикоагулянты искажают результаты. Любое отклонение подтверждают повторно.',
      'A recent clot, pregnancy and anticoagulants distort the results. Any finding is confirmed by a repeat test.',
    ],
    specimen: specialSpecimen.citratePlasma,
    turnaroundDays: 4,
    popularity: 232,
    roubles: 5690,
    analytes: [antithrombin, proteinC, proteinS, lupusAnticoagulant, prothrombinTime, inr, aptt],
  },
];
