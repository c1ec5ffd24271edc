import type { Text } from '../sample-test';

export const specialSpecimen = {
  citratePlasma: ['плазма крови с цитратом', 'citrated blood plasma'],
  fluoridePlasma: ['плазма крови с фторидом', 'fluoride blood plasma'],
  venousBlood: ['венозная кровь', 'venous blood'],
  bloodAndUrine: ['венозная кровь и разовая порция мочи', 'venous blood and spot urine'],
  serumAndDailyUrine: ['сыворотка крови и суточная моча', 'blood serum and 24-hour urine'],
  perianalSwab: ['соскоб с перианальных складок', 'perianal swab'],
} as const satisfies Record<string, Text>;

export const specialStep = {
  morning: ['Сдать кровь утром, до 11:00.', 'Have blood drawn in the morning, before 11:00.'],
  earlyMorning: ['Сдать кровь между 7:00 и 9:00.', 'Have blood drawn between 7:00 and 9:00.'],
  rest: [
    'Спокойно посидеть 20 минут перед взятием крови.',
    'Sit quietly for 20 minutes before the draw.',
  ],
  biotin: ['Не принимать добавки с биотином 2 дня.', 'Do not take biotin supplements for 2 days.'],
  iron: ['Приём железа обсудить с врачом.', 'Ask your doctor about any iron that you take.'],
  supplements: [
    'В день анализа принимать витамины и добавки после взятия крови.',
    'On the day, take vitamins and supplements after the draw.',
  ],
  thyroxine: [
    'Если назначен левотироксин, принять его после взятия крови.',
    'If you take levothyroxine, take it after the draw.',
  ],
  noMeat: [
    'Накануне не есть много мяса и не принимать креатин.',
    'Avoid large portions of meat and creatine the day before.',
  ],
  noTraining: ['Не тренироваться 3 дня.', 'Do not work out for 3 days.'],
  usualDiet: [
    '3 дня питаться как обычно, не ограничивая углеводы.',
    'Eat as usual for 3 days, without cutting carbohydrates.',
  ],
  twoHours: ['Запланировать 2 часа в отделении.', 'Plan to spend 2 hours at the office.'],
  anticoagulants: [
    'Сообщить о приёме антикоагулянтов, не отменяя их самостоятельно.',
    'Tell us if you take anticoagulants; do not stop them on your own.',
  ],
  earlyCycle: [
    'Женщинам сдавать на 2–5-й день цикла, если врач не назначил иначе.',
    'Women: test on cycle day 2–5, unless your doctor says otherwise.',
  ],
  lutealPhase: [
    'Женщинам сдавать за 7 дней до менструации, если врач не назначил иначе.',
    'Women: test 7 days before a period is due, unless your doctor says otherwise.',
  ],
  notInPeriod: ['Не сдавать во время менструации.', 'Do not test during a period.'],
  noSexOrSauna: ['Накануне без половых контактов и сауны.', 'No sex or sauna the day before.'],
  prostateRest: [
    '2 дня без эякуляции и езды на велосипеде.',
    'No ejaculation or cycling for 2 days.',
  ],
  afterProstateProcedure: [
    'Подождать неделю после массажа простаты и 6 недель после биопсии.',
    'Wait a week after prostate massage and 6 weeks after a biopsy.',
  ],
  upright: [
    'Встать с постели не позже чем за 2 часа до взятия крови.',
    'Be out of bed for at least 2 hours before the draw.',
  ],
  acidBlockers: [
    'Обсудить с врачом перерыв в приёме омепразола и подобных средств.',
    'Ask your doctor about pausing omeprazole and similar medicines.',
  ],
  painkillers: [
    'Обсудить с врачом приём ибупрофена и подобных обезболивающих.',
    'Ask your doctor about ibuprofen and similar painkillers.',
  ],
  transfusions: [
    'Сообщить о переливаниях крови за последние 3 месяца.',
    'Tell us about any blood transfusion in the past 3 months.',
  ],
  beforeWashing: [
    'Прийти утром, до подмывания и дефекации.',
    'Come in the morning, before washing or opening your bowels.',
  ],
} as const satisfies Record<string, Text>;
