import type { Text } from '../sample-test';

export const specialSpecimen = {
  fluoridePlasma: ['плазма крови с фторидом', 'fluoride blood plasma'],
  venousBlood: ['венозная кровь', 'venous blood'],
  serumAndDailyUrine: ['сыворотка крови и суточная моча', 'blood serum and 24-hour urine'],
} as const satisfies Record<string, Text>;

export const specialStep = {
  morning: ['Сдать кровь утром, до 11:00.', 'Have blood drawn in the morning, before 11:00.'],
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
  usualDiet: [
    '3 дня питаться как обычно, не ограничивая углеводы.',
    'Eat as usual for 3 days, without cutting carbohydrates.',
  ],
  twoHours: ['Запланировать 2 часа в отделении.', 'Plan to spend 2 hours at the office.'],
  acidBlockers: [
    'Обсудить с врачом перерыв в приёме омепразола и подобных средств.',
    'Ask your doctor about pausing omeprazole and similar medicines.',
  ],
  transfusions: [
    'Сообщить о переливаниях крови за последние 3 месяца.',
    'Tell us about any blood transfusion in the past 3 months.',
  ],
} as const satisfies Record<string, Text>;
