import type { SampleTest } from '../../sample-test';
import { category, specimen, step } from '../../vocabulary';
import { bloodCount, lipidProfile, urinalysis } from '../analyte-sets';
import {
  androstenedione,
  dheas,
  hydroxyprogesterone,
  shbg,
  testosterone,
} from '../analytes/androgens';
import { aboGroup, rhFactor } from '../analytes/blood-group';
import { calcium } from '../analytes/electrolytes';
import { glucose, hba1c } from '../analytes/glucose';
import {
  hbsAntigen,
  hcvAntibodies,
  hivScreen,
  treponemalAntibodies,
} from '../analytes/infection-screening';
import { ferritin } from '../analytes/iron';
import { creatinine, uricAcid } from '../analytes/kidneys';
import { alt, ggt } from '../analytes/liver';
import { albumin } from '../analytes/proteins';
import { estradiol, fsh, lh, prolactin } from '../analytes/reproduction';
import { psa } from '../analytes/reproductive-tumour-markers';
import { tsh } from '../analytes/thyroid';
import { vitaminD } from '../analytes/vitamins';
import { specialSpecimen, specialStep } from '../special-vocabulary';

export const womenAndMenPanels: SampleTest[] = [
  {
    code: '7140',
    name: ['Женские половые гормоны', 'Female hormone panel'],
    category: category.checkUps,
    synonyms: ['женский гормональный профиль', 'нарушение цикла'],
    description: [
      'Гормоны гипофиза и яичников, которые управляют циклом, и ТТГ. Помогают понять, на каком уровне возник сбой.',
      'The pituitary and ovarian hormones that govern the cycle, with TSH. They help to show at which level it is disrupted.',
    ],
    indications: [
      'Нерегулярные или пропавшие менструации. Беременность не наступает в течение года, а после 35 лет — полугода.',
      'Irregular or absent periods. No pregnancy after a year of trying, or six months over the age of 35.',
    ],
    preparation: [
      step.fast8,
      specialStep.morning,
      specialStep.earlyCycle,
      specialStep.rest,
      specialStep.noSexOrSauna,
      specialStep.biotin,
    ],
    interpretation: [
      'Результаты читают с учётом дня цикла. Гормональные контрацептивы меняют большинство из них.',
      'The results are read against the cycle day. Hormonal contraceptives change most of them.',
    ],
    specimen: specimen.serum,
    turnaroundDays: 1,
    popularity: 695,
    roubles: 2890,
    analytes: [fsh, lh, estradiol, prolactin, testosterone, tsh],
  },
  {
    code: '7141',
    name: ['Избыток андрогенов у женщин', 'Androgen excess panel for women'],
    category: category.checkUps,
    synonyms: ['СПКЯ', 'поликистоз', 'гиперандрогения', 'PCOS'],
    description: [
      'Андрогены яичников и надпочечников. Пролактин, ТТГ и 17-ОН-прогестерон помогают исключить состояния, похожие на поликистоз яичников.',
      'Ovarian and adrenal androgens. Prolactin, TSH and 17-hydroxyprogesterone help to exclude conditions that mimic polycystic ovary syndrome.',
    ],
    indications: [
      'Рост жёстких волос на лице и теле, упорное акне. Редкие менструации.',
      'Coarse hair on the face and body, or stubborn acne. Infrequent periods.',
    ],
    preparation: [
      step.fast8,
      specialStep.earlyMorning,
      specialStep.earlyCycle,
      specialStep.rest,
      specialStep.noSexOrSauna,
      specialStep.biotin,
    ],
    interpretation: [
      'Диагноз не ставят по одним анализам: учитывают цикл, осмотр и УЗИ. На фоне контрацептивов андрогены занижены.',
      'No diagnosis rests on the tests alone: the cycle, an examination and ultrasound count too. Contraceptives make androgens read low.',
    ],
    specimen: specimen.serum,
    turnaroundDays: 3,
    popularity: 402,
    roubles: 4190,
    analytes: [testosterone, shbg, dheas, androstenedione, hydroxyprogesterone, prolactin, tsh],
  },
  {
    code: '7142',
    name: ['Планирование беременности', 'Pre-pregnancy panel'],
    category: category.checkUps,
    synonyms: ['прегравидарная подготовка', 'preconception'],
    description: [
      'Кровь, моча, запас железа, сахар, ТТГ, группа крови и скрининг на ВИЧ, гепатиты и сифилис. Ищет то, что лучше исправить до зачатия.',
      'Blood, urine, iron stores, sugar, TSH, blood group and screens for HIV, hepatitis and syphilis. It looks for what is best dealt with before conception.',
    ],
    indications: [
      'За три-шесть месяцев до планируемой беременности. Подготовка к приёму гинеколога.',
      'Three to six months before a planned pregnancy. Preparing to see a gynaecologist.',
    ],
    preparation: [
      step.fast8,
      specialStep.morning,
      specialStep.biotin,
      specialStep.iron,
      step.morningUrine,
      specialStep.notInPeriod,
    ],
    interpretation: [
      'При планировании врач может выбрать более строгие цели для ТТГ и ферритина. Иммунитет к краснухе проверяют отдельно.',
      'When planning a pregnancy the doctor may set stricter targets for TSH and ferritin. Rubella immunity is checked separately.',
    ],
    specimen: specialSpecimen.bloodAndUrine,
    turnaroundDays: 2,
    popularity: 592,
    sensitive: true,
    roubles: 4590,
    analytes: [
      ...bloodCount,
      ferritin,
      glucose,
      tsh,
      aboGroup,
      rhFactor,
      hivScreen,
      hbsAntigen,
      hcvAntibodies,
      treponemalAntibodies,
      ...urinalysis,
    ],
  },
  {
    code: '7143',
    name: ['Чекап для женщин после 45', 'Check-up for women over 45'],
    category: category.checkUps,
    synonyms: ['женское здоровье', 'менопауза', 'климакс', 'menopause'],
    description: [
      'Проверяет холестерин, сахар, щитовидную железу, железо и обмен кальция. Эти показатели часто меняются в годы вокруг менопаузы.',
      'Checks cholesterol, sugar, the thyroid, iron and calcium balance. These often shift in the years around menopause.',
    ],
    indications: [
      'Плановое обследование после 45 лет. Подготовка к разговору о гормональной терапии.',
      'A planned check after 45. Preparing to discuss hormone therapy.',
    ],
    preparation: [
      step.fast8,
      specialStep.morning,
      step.calmEve,
      specialStep.biotin,
      specialStep.supplements,
    ],
    interpretation: [
      'Менопаузу в этом возрасте определяют по циклу и самочувствию, а не по анализам. Маммография и скрининг шейки матки нужны отдельно.',
      'At this age menopause is recognised from periods and symptoms, not tests. Mammography and cervical screening are needed separately.',
    ],
    specimen: specialSpecimen.venousBlood,
    turnaroundDays: 1,
    popularity: 532,
    roubles: 5690,
    analytes: [
      ...bloodCount,
      ...lipidProfile,
      glucose,
      hba1c,
      alt,
      creatinine,
      tsh,
      ferritin,
      calcium,
      vitaminD,
    ],
  },
  {
    code: '7144',
    name: ['Мужские половые гормоны', 'Male hormone panel'],
    category: category.checkUps,
    synonyms: ['мужской гормональный профиль', 'андрогенный статус'],
    description: [
      'Тестостерон, связывающие его белки и гормоны гипофиза, которые им управляют. Данных достаточно для расчёта свободного тестостерона.',
      'Testosterone, the proteins that bind it and the pituitary hormones that control it. They are enough to calculate free testosterone.',
    ],
    indications: [
      'Снижение влечения, нарушение эрекции, бесплодие. Увеличение грудных желёз.',
      'Low libido, erectile trouble or infertility. Breast enlargement.',
    ],
    preparation: [
      step.fast8,
      specialStep.morning,
      step.calmEve,
      specialStep.rest,
      specialStep.noSexOrSauna,
      specialStep.biotin,
    ],
    interpretation: [
      'При низком тестостероне ЛГ и ФСГ подсказывают, где причина: в яичках или гипофизе. Недосып и острая болезнь временно снижают его.',
      'When testosterone is low, LH and FSH suggest whether the cause lies in the testes or the pituitary. Poor sleep and acute illness lower it for a time.',
    ],
    specimen: specimen.serum,
    turnaroundDays: 1,
    popularity: 512,
    roubles: 3290,
    analytes: [testosterone, shbg, albumin, lh, fsh, prolactin, estradiol],
  },
  {
    code: '7145',
    name: ['Чекап для мужчин после 45', 'Check-up for men over 45'],
    category: category.checkUps,
    synonyms: ['мужское здоровье', "men's health"],
    description: [
      'Проверяет холестерин, сахар, печень, почки, мочевую кислоту и ПСА. Охватывает частые риски мужчин среднего возраста.',
      'Checks cholesterol, sugar, the liver, kidneys, uric acid and PSA. It covers the common risks of men in middle age.',
    ],
    indications: [
      'Плановое обследование после 45 лет. Пользу и ограничения теста на ПСА стоит заранее обсудить с врачом.',
      'A planned check after 45. The benefits and limits of PSA testing are worth discussing with a doctor first.',
    ],
    preparation: [
      step.fast8,
      step.calmEve,
      specialStep.biotin,
      specialStep.prostateRest,
      specialStep.afterProstateProcedure,
    ],
    interpretation: [
      'Результаты оценивают вместе с давлением, весом и курением. Скрининг рака кишечника проводят отдельно.',
      'The results are weighed with blood pressure, weight and smoking. Bowel cancer screening is done separately.',
    ],
    specimen: specialSpecimen.venousBlood,
    turnaroundDays: 1,
    popularity: 528,
    roubles: 3890,
    analytes: [...bloodCount, ...lipidProfile, glucose, hba1c, alt, ggt, creatinine, uricAcid, psa],
  },
];
