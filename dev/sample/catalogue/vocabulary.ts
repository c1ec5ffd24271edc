import type { Text } from './sample-test';

export const category = {
  blood: ['Анализы крови', 'Blood tests'],
  urine: ['Анализы мочи', 'Urine tests'],
  stool: ['Анализы кала', 'Stool tests'],
  hormones: ['Гормоны', 'Hormones'],
  vitamins: ['Витамины и микроэлементы', 'Vitamins and trace elements'],
  tumourMarkers: ['Онкомаркеры', 'Tumour markers'],
  infections: ['Инфекции', 'Infections'],
  hiv: ['ВИЧ', 'HIV'],
  hepatitis: ['Гепатиты', 'Hepatitis'],
  immunology: ['Иммунология', 'Immunology'],
  allergy: ['Аллергия', 'Allergy'],
  genetics: ['Генетика', 'Genetics'],
  drugs: ['Лекарства и токсикология', 'Medicines and toxicology'],
  cytology: ['Цитология и гистология', 'Cytology and histology'],
  checkUps: ['Комплексные обследования', 'Check-up panels'],
} as const satisfies Record<string, Text>;

export const specimen = {
  serum: ['сыворотка крови', 'blood serum'],
  plasma: ['плазма крови', 'blood plasma'],
  wholeBlood: ['цельная кровь с ЭДТА', 'whole blood with EDTA'],
  urine: ['разовая порция мочи', 'spot urine'],
  dailyUrine: ['суточная моча', '24-hour urine'],
  stool: ['кал', 'stool'],
} as const satisfies Record<string, Text>;

export const step = {
  none: ['Специальная подготовка не нужна.', 'No special preparation is needed.'],
  fast8: ['Не есть 8 часов, воду пить можно.', 'Do not eat for 8 hours; water is fine.'],
  fast4: ['Не есть 4 часа, воду пить можно.', 'Do not eat for 4 hours; water is fine.'],
  calmEve: ['Накануне без алкоголя и тренировок.', 'No alcohol or hard exercise the day before.'],
  noSmoking: [
    'Не курить 30 минут до взятия крови.',
    'Do not smoke for 30 minutes before the draw.',
  ],
  medicines: ['Приём лекарств обсудить с врачом.', 'Ask your doctor about the medicines you take.'],
  morningUrine: [
    'Собрать среднюю порцию утренней мочи в стерильный контейнер.',
    'Collect midstream morning urine in a sterile container.',
  ],
  dailyUrine: [
    'Собирать мочу 24 часа, хранить в холодильнике и записать общий объём.',
    'Collect urine for 24 hours, keep it in the fridge and note the total volume.',
  ],
  stool: [
    'Собрать кал в стерильный контейнер без клизмы и слабительных.',
    'Collect stool in a sterile container, without enemas or laxatives.',
  ],
} as const satisfies Record<string, Text>;
