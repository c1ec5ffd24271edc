import { category, specimen, step } from '../vocabulary';
import type { Template } from './build-family';
import { result } from './results';

const pcr: Template = {
  name: ['{name}, {genome} (ПЦР)', '{name} {genome} (PCR)'],
  category: category.infections,
  description: [
    'ПЦР ищет в материале {genome} возбудителя. {fact}.',
    'PCR looks for the {genome} of the microbe in the specimen. {fact}.',
  ],
  indications: ['{when}.', '{when}.'],
  preparation: [step.fast4],
  interpretation: [
    '«Обнаружено» значит, что в образце есть {genome} возбудителя; нужно ли лечение, решает врач. «Не обнаружено» не исключает инфекцию, если возбудителя в образце очень мало.',
    '“Detected” means that its {genome} is in the specimen; a doctor decides whether to treat. “Not detected” does not rule out infection if the specimen holds very little of it.',
  ],
  specimen: specimen.serum,
  turnaroundDays: 2,
  popularity: 16,
  roubles: 540,
  result: result.notDetected,
  causes: [
    'Обнаруживается при инфекции, носительстве и некоторое время после лечения.',
    'Detected in infection, in carriage and for a while after treatment.',
  ],
};

const igg: Template = {
  ...pcr,
  name: ['{name}, антитела IgG', '{name} IgG antibodies'],
  description: [
    'Антитела IgG — поздний и долгий ответ иммунной системы. {fact}.',
    'IgG antibodies are the late, lasting response of the immune system. {fact}.',
  ],
  interpretation: [
    'Положительный результат бывает и при текущей, и при давней инфекции. В первые недели после заражения антител может ещё не быть.',
    'A positive result occurs in both current and past infection. Antibodies may be absent in the first weeks.',
  ],
  turnaroundDays: 3,
  popularity: 20,
  roubles: 850,
  result: result.negative,
  causes: [
    'Антитела находят при текущей или перенесённой инфекции, реже из-за перекрёстной реакции.',
    'Antibodies come from current or past infection, or less often from a cross-reaction.',
  ],
};

const genotype: Template = {
  ...pcr,
  name: ['{name}, генотипирование', '{name} genotyping'],
  description: [
    'Определяет генетическую разновидность вируса. {fact}.',
    'Finds the genetic type of the virus. {fact}.',
  ],
  indications: [
    'Выбор лечения при подтверждённой инфекции.',
    'Choosing treatment for a confirmed infection.',
  ],
  interpretation: [
    'Врач учитывает результат при выборе препаратов. При низкой вирусной нагрузке анализ может не получиться.',
    'A doctor uses the result to choose medicines. The test may fail when the viral load is low.',
  ],
  turnaroundDays: 6,
  popularity: 6,
  roubles: 1900,
  result: result.freeText,
  causes: ['Результат зависит от штамма вируса.', 'The result depends on the strain of the virus.'],
};

export const culture: Template = {
  ...pcr,
  name: ['{name}, посев', '{name} culture'],
  description: [
    'Посев выявляет живого возбудителя и его чувствительность к препаратам. {fact}.',
    'A culture finds the living microbe and the medicines that act on it. {fact}.',
  ],
  interpretation: [
    'Рост оценивают вместе с симптомами: носительство не всегда требует лечения. Недавний приём противомикробных средств может подавить рост.',
    'Growth is read with the symptoms: carriage does not always need treatment. Recent antimicrobials can suppress growth.',
  ],
  turnaroundDays: 5,
  popularity: 12,
  roubles: 1250,
  result: { expected: ['роста нет', 'no growth'] },
  causes: [
    'Рост бывает при инфекции, носительстве или загрязнении образца.',
    'Growth comes from infection, carriage or a contaminated specimen.',
  ],
};

export const infectionMethods: Record<string, Template> = {
  pcr,
  igg,
  genotype,
  culture,
  load: {
    ...pcr,
    name: ['{name}, {genome} количественно (ПЦР)', '{name} {genome}, quantitative (PCR)'],
    description: [
      'ПЦР измеряет, сколько {genome} возбудителя в материале. {fact}.',
      'PCR measures how much {genome} of the microbe the specimen holds. {fact}.',
    ],
    interpretation: [
      'Количество оценивают вместе с симптомами и прошлыми результатами. Сравнивать можно только результаты одного метода.',
      'The amount is read with the symptoms and earlier results. Only results of one method can be compared.',
    ],
    turnaroundDays: 4,
    popularity: 10,
    roubles: 890,
    result: { unit: ['копий/мл', 'copies/mL'], expected: result.notDetected.expected },
  },
  antigen: {
    ...pcr,
    name: ['{name}, антиген', '{name} antigen'],
    description: [
      'Тест ищет в материале молекулы самого возбудителя. {fact}.',
      'The test looks for molecules of the microbe itself. {fact}.',
    ],
    interpretation: [
      'Найденный антиген говорит в пользу текущей инфекции. Отрицательный результат не исключает её полностью.',
      'A detected antigen points to current infection. A negative result does not fully rule it out.',
    ],
    popularity: 14,
    roubles: 1150,
  },
  immunity: {
    ...igg,
    indications: [
      'Проверка того, встречалась ли иммунная система с этим антигеном раньше.',
      'Checking whether the immune system has met this antigen before.',
    ],
    interpretation: [
      'Эти антитела есть у многих здоровых людей и сами по себе не означают болезни. Если их нет, иммунного ответа не было или он угас.',
      'Many healthy people have these antibodies, which alone do not mean illness. If absent, there was no immune response or it has faded.',
    ],
    popularity: 28,
    result: result.eitherWay,
    causes: [
      'Антитела остаются после встречи с антигеном; у младенцев они бывают материнскими.',
      'Antibodies remain after meeting the antigen; in infants they may be the mother’s.',
    ],
  },
  igm: {
    ...igg,
    name: ['{name}, антитела IgM', '{name} IgM antibodies'],
    description: [
      'Антитела IgM появляются в первые недели инфекции. {fact}.',
      'IgM antibodies appear in the first weeks of infection. {fact}.',
    ],
    interpretation: [
      'Положительный результат возможен при недавней инфекции, но бывает ложным, поэтому его подтверждают другим методом или повтором через 2 недели.',
      'A positive result may mean recent infection but can be false, so it is confirmed by another method or a repeat in 2 weeks.',
    ],
    popularity: 15,
    roubles: 890,
  },
  iga: {
    ...igg,
    name: ['{name}, антитела IgA', '{name} IgA antibodies'],
    description: [
      'Антитела IgA дополняют IgG при оценке давности инфекции. {fact}.',
      'IgA antibodies add to IgG in judging how recent an infection is. {fact}.',
    ],
    popularity: 8,
    roubles: 920,
  },
  total: {
    ...igg,
    name: ['{name}, суммарные антитела', '{name} total antibodies'],
    description: [
      'Тест выявляет антитела всех классов вместе. {fact}.',
      'The test finds antibodies of all classes together. {fact}.',
    ],
    popularity: 12,
  },
  avidity: {
    ...igg,
    name: ['{name}, авидность IgG', '{name} IgG avidity'],
    description: [
      'Авидность — прочность связи антител с антигеном; она растёт со временем. {fact}.',
      'Avidity, the strength with which antibodies bind, grows with time. {fact}.',
    ],
    indications: [
      'Оценка давности заражения при положительных IgG и IgM.',
      'Dating an infection when both IgG and IgM are positive.',
    ],
    interpretation: [
      'Высокая авидность говорит против заражения в последние месяцы. Низкая возможна при недавнем заражении, но не доказывает его.',
      'High avidity argues against infection in recent months. Low avidity fits a recent infection but does not prove it.',
    ],
    popularity: 6,
    roubles: 1390,
    result: { unit: ['%', '%'] },
    causes: [
      'Низкая авидность бывает в первые месяцы после заражения.',
      'Avidity is low in the first months after infection.',
    ],
  },
  blot: {
    ...igg,
    name: ['{name}, иммуноблот', '{name} immunoblot'],
    description: [
      'Иммуноблот выявляет антитела к отдельным белкам возбудителя. {fact}.',
      'An immunoblot finds antibodies to single proteins of the microbe. {fact}.',
    ],
    indications: [
      'Проверка положительного или сомнительного скрининга.',
      'Checking a positive or borderline screening result.',
    ],
    interpretation: [
      'Положительный результат подтверждает, что антитела специфичны. Сомнительный требует повтора или ПЦР.',
      'A positive result confirms that the antibodies are specific. A borderline one needs a repeat or PCR.',
    ],
    turnaroundDays: 7,
    popularity: 4,
    roubles: 2900,
  },
  resistance: {
    ...genotype,
    name: ['{name}, мутации лекарственной устойчивости', '{name} drug resistance mutations'],
    description: [
      'Ищет мутации вируса, ослабляющие действие препаратов. {fact}.',
      'Looks for viral mutations that weaken medicines. {fact}.',
    ],
    turnaroundDays: 14,
    popularity: 2,
    roubles: 11900,
  },
};
