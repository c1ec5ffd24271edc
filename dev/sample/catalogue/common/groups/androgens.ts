import type { SampleTest } from '../../sample-test';
import { category, specimen, step } from '../../vocabulary';
import {
  androstenedione,
  dheas,
  dht,
  freeTestosterone,
  hydroxyprogesterone,
  shbg,
  testosterone,
} from '../analytes/androgens';
import { specialStep } from '../special-vocabulary';

export const androgensTests: SampleTest[] = [
  {
    code: '2080',
    name: ['Тестостерон общий', 'Total testosterone'],
    category: category.hormones,
    synonyms: ['тестостерон', 'мужской гормон', 'testosterone'],
    description: [
      'Главный мужской половой гормон; в меньшем количестве он есть и у женщин. Влияет на влечение, мышцы, кости и рост волос.',
      'The main male sex hormone, which women have in smaller amounts. It affects libido, muscle, bone and hair growth.',
    ],
    indications: [
      'У мужчин — снижение влечения, нарушение эрекции, бесплодие. У женщин — акне, избыточный рост волос, редкие менструации.',
      'In men, low libido, erectile trouble or infertility. In women, acne, excess hair or infrequent periods.',
    ],
    preparation: [step.fast8, specialStep.morning, step.calmEve, specialStep.biotin],
    interpretation: [
      'Уровень выше всего утром и снижается после еды и при болезни. Низкий результат подтверждают второй утренней пробой.',
      'The level peaks in the morning and falls after food and in illness. A low result is confirmed on a second morning sample.',
    ],
    specimen: specimen.serum,
    turnaroundDays: 1,
    popularity: 825,
    roubles: 590,
    analytes: [testosterone],
  },
  {
    code: '2081',
    name: ['Тестостерон свободный', 'Free testosterone'],
    category: category.hormones,
    synonyms: ['несвязанный тестостерон', 'free T'],
    description: [
      'Небольшая часть тестостерона, не связанная с белками. Она легче всего проникает в ткани.',
      'The small part of testosterone that is not bound to proteins. It enters tissues most readily.',
    ],
    indications: [
      'Общий тестостерон не согласуется с жалобами. Ожирение, пожилой возраст и другие состояния, меняющие ГСПГ.',
      'A total testosterone that does not fit the symptoms. Obesity, older age and other states that change SHBG.',
    ],
    preparation: [step.fast8, specialStep.morning, step.calmEve],
    interpretation: [
      'Разные методы дают несопоставимые числа. Результат оценивают вместе с общим тестостероном и ГСПГ.',
      'Different methods give numbers that cannot be compared. It is read with total testosterone and SHBG.',
    ],
    specimen: specimen.serum,
    turnaroundDays: 3,
    popularity: 515,
    roubles: 1250,
    analytes: [freeTestosterone],
  },
  {
    code: '2082',
    name: ['Глобулин, связывающий половые гормоны (ГСПГ)', 'Sex hormone-binding globulin (SHBG)'],
    category: category.hormones,
    synonyms: ['ГСПГ', 'секс-связывающий глобулин', 'SHBG'],
    description: [
      'Белок печени, который переносит тестостерон и эстрадиол. От него зависит, сколько гормона остаётся свободным.',
      'A liver protein that carries testosterone and estradiol. It determines how much hormone stays free.',
    ],
    indications: [
      'Пограничный общий тестостерон. Признаки избытка андрогенов у женщин.',
      'A borderline total testosterone. Signs of androgen excess in women.',
    ],
    preparation: [step.fast8, specialStep.biotin, step.medicines],
    interpretation: [
      'Чем выше ГСПГ, тем меньше доля свободного тестостерона. Оральные контрацептивы могут повысить его в несколько раз.',
      'The higher the SHBG, the smaller the share of free testosterone. Oral contraceptives can raise it severalfold.',
    ],
    specimen: specimen.serum,
    turnaroundDays: 1,
    popularity: 565,
    roubles: 590,
    analytes: [shbg],
  },
  {
    code: '2083',
    name: ['Дигидротестостерон', 'Dihydrotestosterone'],
    category: category.hormones,
    synonyms: ['ДГТ', 'DHT'],
    description: [
      'Самый сильный андроген, который образуется из тестостерона в коже и простате. Влияет на волосяные фолликулы и сальные железы.',
      'The strongest androgen, made from testosterone in the skin and prostate. It acts on hair follicles and oil glands.',
    ],
    indications: [
      'Нарушения полового развития. Контроль лечения финастеридом или дутастеридом.',
      'Differences of sexual development. Following finasteride or dutasteride treatment.',
    ],
    preparation: [step.fast8, specialStep.morning, step.medicines],
    interpretation: [
      'Уровень в крови слабо отражает действие гормона в коже. Его оценивают в соотношении с тестостероном.',
      "The blood level says little about the hormone's action in the skin. It is read as a ratio with testosterone.",
    ],
    specimen: specimen.serum,
    turnaroundDays: 4,
    popularity: 320,
    roubles: 1690,
    analytes: [dht],
  },
  {
    code: '2084',
    name: ['ДГЭА-сульфат', 'DHEA sulfate (DHEA-S)'],
    category: category.hormones,
    synonyms: ['ДГЭА-С', 'ДЭА-SO4', 'дегидроэпиандростерон-сульфат', 'DHEAS'],
    description: [
      'Предшественник половых гормонов, который почти целиком образуется в надпочечниках. Его уровень мало меняется в течение дня.',
      'A precursor of sex hormones made almost entirely by the adrenals. Its level varies little through the day.',
    ],
    indications: [
      'Избыточный рост волос и акне у женщин. Раннее оволосение у детей.',
      'Excess hair and acne in women. Early body hair in children.',
    ],
    preparation: [step.fast4, specialStep.biotin, step.medicines],
    interpretation: [
      'Помогает понять, исходит ли избыток андрогенов из надпочечников. После 30 лет уровень постепенно снижается.',
      'It helps to show whether excess androgen comes from the adrenals. The level falls gradually after the age of 30.',
    ],
    specimen: specimen.serum,
    turnaroundDays: 1,
    popularity: 575,
    roubles: 590,
    analytes: [dheas],
  },
  {
    code: '2085',
    name: ['Андростендион', 'Androstenedione'],
    category: category.hormones,
    synonyms: ['дельта-4-андростендион', 'A4'],
    description: [
      'Гормон надпочечников и половых желёз. Из него образуются тестостерон и эстрон.',
      'A hormone of the adrenals and gonads. Testosterone and estrone are made from it.',
    ],
    indications: [
      'Признаки избытка андрогенов при обычном тестостероне. Контроль лечения врождённой гиперплазии надпочечников.',
      'Signs of androgen excess with testosterone in range. Following treatment of congenital adrenal hyperplasia.',
    ],
    preparation: [step.fast8, specialStep.morning, specialStep.earlyCycle],
    interpretation: [
      'Уровень выше утром и в середине цикла. Источник повышения уточняют по ДГЭА-сульфату и 17-ОН-прогестерону.',
      'The level is higher in the morning and at mid-cycle. DHEA sulfate and 17-hydroxyprogesterone help to find the source of a rise.',
    ],
    specimen: specimen.serum,
    turnaroundDays: 2,
    popularity: 335,
    roubles: 1250,
    analytes: [androstenedione],
  },
  {
    code: '2086',
    name: ['17-ОН-прогестерон', '17-hydroxyprogesterone'],
    category: category.hormones,
    synonyms: ['17-ОП', '17-гидроксипрогестерон', '17-OHP'],
    description: [
      'Промежуточный продукт синтеза кортизола. Накапливается, если надпочечникам не хватает фермента 21-гидроксилазы.',
      'An intermediate in making cortisol. It builds up when the adrenals lack the enzyme 21-hydroxylase.',
    ],
    indications: [
      'Избыточный рост волос, нерегулярный цикл, бесплодие. Проверка на врождённую гиперплазию надпочечников.',
      'Excess hair, irregular periods or infertility. A check for congenital adrenal hyperplasia.',
    ],
    preparation: [step.fast8, specialStep.earlyMorning, specialStep.earlyCycle, step.medicines],
    interpretation: [
      'После овуляции уровень растёт и у здоровых женщин. Пограничный результат уточняют пробой со стимуляцией.',
      'The level rises after ovulation in healthy women too. A borderline result is followed by a stimulation test.',
    ],
    specimen: specimen.serum,
    turnaroundDays: 3,
    popularity: 525,
    roubles: 790,
    analytes: [hydroxyprogesterone],
  },
];
