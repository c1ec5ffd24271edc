// What the sample's offices are put together from. All names are invented.
import type { Text } from '../catalogue/sample-test';

/** Hours on weekdays, Saturday and Sunday. */
export const WEEKS = [
  ['07:30-19:00', '08:00-16:00', '08:00-14:00'],
  ['07:30-15:00', '08:00-13:00', ''],
  ['07:00-20:00', '07:30-17:00', '09:00-15:00'],
  ['07:30-13:00, 14:00-20:00', '09:00-14:00', ''],
  ['08:00-17:00', '', ''],
  ['07:00-14:00', '07:00-14:00', '07:00-14:00'],
  ['10:00-21:00', '10:00-18:00', '10:00-16:00'],
  ['00:00-24:00', '00:00-24:00', '00:00-24:00'],
  ['08:00-12:30, 13:00-18:00', '08:00-12:00', ''],
  ['07:30-18:00', '08:00-15:00', '09:00-13:00'],
  ['07:00-12:00, 20:00-02:00', '08:00-14:00', ''],
] as const;

export const SAMPLE_COLLECTION: Text = ['Анализы', 'Lab tests'];

export const SERVICES: readonly Text[] = [
  ['УЗИ', 'Ultrasound'],
  ['ЭКГ', 'ECG'],
  ['Взятие крови у детей', 'Blood draws for children'],
  ['Вакцинация', 'Vaccination'],
  ['Рентген', 'X-ray'],
  ['Холтер', 'Holter monitoring'],
];

export const SPECIALTIES: readonly Text[] = [
  ['Терапевт', 'General practitioner'],
  ['Гинеколог', 'Gynaecologist'],
  ['Эндокринолог', 'Endocrinologist'],
  ['Кардиолог', 'Cardiologist'],
  ['Педиатр', 'Paediatrician'],
  ['Уролог', 'Urologist'],
];

export const SURGERY_HOURS: readonly Text[] = [
  ['пн, ср, пт 10:00–12:00', 'Mon, Wed, Fri 10:00–12:00'],
  ['вт, чт 10:00–12:00', 'Tue, Thu 10:00–12:00'],
  ['пн–пт 10:30–12:00', 'Mon–Fri 10:30–12:00'],
  ['ср 10:00–11:30', 'Wed 10:00–11:30'],
  ['по будням, по записи', 'weekdays, by appointment'],
];

export const STREETS = [
  'Садовая',
  'Озёрная',
  'Липовая',
  'Речная',
  'Солнечная',
  'Берёзовая',
  'Парковая',
  'Луговая',
  'Весенняя',
  'Кленовая',
  'Янтарная',
  'Сосновая',
  'Тихая',
].map((name) => `ул. ${name}`);
