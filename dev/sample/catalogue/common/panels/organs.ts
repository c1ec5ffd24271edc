import type { SampleTest } from '../../sample-test';
import { category, specimen, step } from '../../vocabulary';
import { bloodCount, urinalysis } from '../analyte-sets';
import { esr } from '../analytes/blood-count';
import { lipase, pancreaticAmylase } from '../analytes/digestion';
import { chloride, potassium, sodium } from '../analytes/electrolytes';
import { glucose } from '../analytes/glucose';
import { totalIgA, totalIgG, totalIgM } from '../analytes/immunity';
import { ccpAntibodies, crp, rheumatoidFactor } from '../analytes/inflammation';
import { creatinine, egfr, urea, uricAcid } from '../analytes/kidneys';
import { triglycerides } from '../analytes/lipids';
import {
  alkalinePhosphatase,
  alt,
  ast,
  directBilirubin,
  ggt,
  totalBilirubin,
} from '../analytes/liver';
import { albumin } from '../analytes/proteins';
import { freeT4, tpoAntibodies, tsh } from '../analytes/thyroid';
import { albuminCreatinineRatio } from '../analytes/urine';
import { specialSpecimen, specialStep } from '../special-vocabulary';

export const organsPanels: SampleTest[] = [
  {
    code: '7130',
    name: ['Обследование щитовидной железы', 'Thyroid panel'],
    category: category.checkUps,
    synonyms: ['щитовидка', 'гормоны щитовидной железы', 'thyroid function tests'],
    description: [
      'ТТГ и свободный Т4 показывают, как работает железа. Антитела к тиреопероксидазе указывают на самую частую причину нарушений.',
      'TSH and free T4 show how the gland works. Thyroid peroxidase antibodies point to the commonest cause of trouble.',
    ],
    indications: [
      'Изменение веса, зябкость или потливость, сердцебиение, зоб. Болезни щитовидной железы в семье.',
      'Weight change, feeling cold or sweaty, palpitations or a goitre. Thyroid disease in the family.',
    ],
    preparation: [step.fast4, specialStep.morning, specialStep.biotin, specialStep.thyroxine],
    interpretation: [
      'Первым смотрят ТТГ, а Т4 уточняет степень изменения. Узлы анализы не выявляют: для этого нужно УЗИ.',
      'TSH is read first, and T4 shows the degree of change. The tests do not find nodules, which takes ultrasound.',
    ],
    specimen: specimen.serum,
    turnaroundDays: 1,
    popularity: 878,
    roubles: 1390,
    analytes: [tsh, freeT4, tpoAntibodies],
  },
  {
    code: '7131',
    name: ['Печёночные пробы', 'Liver function tests'],
    category: category.checkUps,
    synonyms: ['обследование печени', 'печёночный профиль', 'LFT'],
    description: [
      'Ферменты печени, билирубин и альбумин. Отражают повреждение клеток, отток жёлчи и выработку белка.',
      'Liver enzymes, bilirubin and albumin. They reflect cell injury, bile flow and protein production.',
    ],
    indications: [
      'Тяжесть в правом подреберье, желтуха, зуд. Регулярное употребление алкоголя или долгий приём лекарств.',
      'Discomfort under the right ribs, jaundice or itching. Regular drinking or long-term medicines.',
    ],
    preparation: [step.fast8, step.calmEve, step.medicines],
    interpretation: [
      'АЛТ и АСТ относятся к клеткам печени, ГГТ и щелочная фосфатаза — к жёлчным путям. Результаты в интервалах не исключают фиброз.',
      'ALT and AST relate to liver cells, GGT and alkaline phosphatase to the bile ducts. Results in range do not rule out fibrosis.',
    ],
    specimen: specimen.serum,
    turnaroundDays: 1,
    popularity: 812,
    roubles: 1790,
    analytes: [alt, ast, ggt, alkalinePhosphatase, totalBilirubin, directBilirubin, albumin],
  },
  {
    code: '7132',
    name: ['Обследование почек', 'Kidney panel'],
    category: category.checkUps,
    synonyms: ['почечные пробы', 'почечный профиль', 'renal panel'],
    description: [
      'Анализы крови показывают скорость фильтрации, а анализы мочи — целость почечного фильтра. Для полной картины нужны оба.',
      'The blood tests show the filtration rate, and the urine tests show whether the filter leaks. A full picture needs both.',
    ],
    indications: [
      'Диабет, гипертония, отёки, болезни почек в семье. Частый приём обезболивающих.',
      'Diabetes, high blood pressure, swelling or kidney disease in the family. Frequent use of painkillers.',
    ],
    preparation: [
      step.fast8,
      step.calmEve,
      specialStep.noMeat,
      step.morningUrine,
      specialStep.notInPeriod,
    ],
    interpretation: [
      'Главные показатели — скорость фильтрации и альбумин в моче. Хроническими считают изменения, которые держатся три месяца и дольше.',
      'The key values are the filtration rate and urine albumin. Changes count as chronic when they last three months or more.',
    ],
    specimen: specialSpecimen.bloodAndUrine,
    turnaroundDays: 1,
    popularity: 622,
    roubles: 2190,
    analytes: [
      creatinine,
      egfr,
      urea,
      uricAcid,
      sodium,
      potassium,
      albuminCreatinineRatio,
      ...urinalysis,
    ],
  },
  {
    code: '7133',
    name: ['Обследование поджелудочной железы', 'Pancreas panel'],
    category: category.checkUps,
    synonyms: ['панкреатит', 'поджелудочная', 'pancreatitis'],
    description: [
      'Ферменты железы, сахар, триглицериды и показатели жёлчных путей. Помогает оценить её состояние и частые причины воспаления.',
      'Pancreatic enzymes, sugar, triglycerides and bile duct markers. It helps to assess the gland and common causes of its inflammation.',
    ],
    indications: [
      'Повторяющаяся боль в верхней части живота, наблюдение после панкреатита. При сильной боли нужна скорая помощь.',
      'Recurring upper abdominal pain, or follow-up after pancreatitis. Severe pain needs emergency care.',
    ],
    preparation: [step.fast8, step.calmEve],
    interpretation: [
      'Вне обострения ферменты часто не изменены. Достаточно ли их для пищеварения, показывает эластаза в кале.',
      'Between attacks the enzymes are often unchanged. Faecal elastase shows whether there is enough for digestion.',
    ],
    specimen: specialSpecimen.venousBlood,
    turnaroundDays: 1,
    popularity: 432,
    roubles: 1990,
    analytes: [pancreaticAmylase, lipase, glucose, triglycerides, alt, ggt, totalBilirubin],
  },
  {
    code: '7134',
    name: ['Обследование при боли в суставах', 'Joint pain panel'],
    category: category.checkUps,
    synonyms: ['ревмопробы', 'артрит', 'arthritis panel'],
    description: [
      'Маркеры воспаления, антитела ревматоидного артрита и мочевая кислота. Помогают отличить воспаление сустава от его износа.',
      'Inflammation markers, rheumatoid arthritis antibodies and uric acid. They help to tell an inflamed joint from a worn one.',
    ],
    indications: [
      'Припухлость суставов или утренняя скованность дольше получаса. Подготовка к приёму ревматолога.',
      'Swollen joints, or morning stiffness for over half an hour. Preparing to see a rheumatologist.',
    ],
    preparation: [step.fast8, step.calmEve, specialStep.noMeat],
    interpretation: [
      'Ранний артрит возможен и при неизменённых анализах. Со стойко припухшим суставом к врачу обращаются при любом результате.',
      'Early arthritis is possible with unchanged tests. A joint that stays swollen needs a doctor whatever the results.',
    ],
    specimen: specialSpecimen.venousBlood,
    turnaroundDays: 2,
    popularity: 552,
    roubles: 2890,
    analytes: [...bloodCount, esr, crp, rheumatoidFactor, ccpAntibodies, uricAcid],
  },
  {
    code: '7135',
    name: ['Иммуноглобулины A, M и G', 'Immunoglobulins A, M and G'],
    category: category.checkUps,
    synonyms: ['гуморальный иммунитет', 'antibody levels'],
    description: [
      'Три основных класса антител крови. С них начинают проверку на дефицит антител.',
      'The three main classes of antibody in the blood. A check for antibody deficiency starts with them.',
    ],
    indications: [
      'Повторные пневмонии, синуситы или отиты. Наблюдение при подавляющем иммунитет лечении.',
      'Repeated pneumonia, sinusitis or ear infections. Follow-up during immunosuppressive treatment.',
    ],
    preparation: [step.fast4],
    interpretation: [
      'Результаты сравнивают с возрастными интервалами. Они показывают количество антител, но не то, как те защищают.',
      'The results are compared with ranges for age. They show how much antibody there is, not how well it protects.',
    ],
    specimen: specimen.serum,
    turnaroundDays: 1,
    popularity: 362,
    roubles: 990,
    analytes: [totalIgA, totalIgM, totalIgG],
  },
  {
    code: '7136',
    name: ['Электролиты: калий, натрий, хлор', 'Electrolytes: potassium, sodium, chloride'],
    category: category.checkUps,
    synonyms: ['ионограмма', 'K/Na/Cl', 'lytes'],
    description: [
      'Три иона, от которых зависят баланс воды и работа сердца и нервов. Их уровень поддерживают почки.',
      'Three ions on which water balance, the heart and the nerves depend. The kidneys maintain their levels.',
    ],
    indications: [
      'Приём мочегонных и лекарств от давления. Рвота, диарея, слабость, перебои в сердце.',
      'Taking diuretics or blood pressure medicines. Vomiting, diarrhoea, weakness or an irregular heartbeat.',
    ],
    preparation: [step.fast4, step.medicines],
    interpretation: [
      'Организм держит эти значения в узких пределах. Заметное отклонение калия или натрия нужно быстро обсудить с врачом.',
      "The body holds these values within narrow limits. A marked change in potassium or sodium needs a doctor's prompt attention.",
    ],
    specimen: specimen.serum,
    turnaroundDays: 1,
    popularity: 702,
    roubles: 590,
    analytes: [potassium, sodium, chloride],
  },
];
