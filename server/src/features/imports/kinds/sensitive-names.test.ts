import { soundsSensitive } from './sensitive-names';

test.each([
  'Антитела к ВИЧ-1/2 и антиген p24',
  'HBsAg, качественный',
  'Anti-HCV',
  'Сифилис RPR',
  'Микрореакция (РМП)',
  'Chlamydia trachomatis, ДНК',
  'ВПЧ 16/18',
  'Мутации в гене BRCA1',
  'Кариотип',
  'РНК ВГС',
  'T. pallidum, РПГА',
  'Герпес 1, 2 типа',
  'Этилглюкуронид',
  'Госпитальный комплекс',
  '\u041d\u0412sAg',
  'Гепа\u00adтит',
  'Наркотики в моче, скрининг',
])('%s is sensitive', (name) => expect(soundsSensitive(name)).toBe(true));

test.each([
  'Первичный посев',
  'Чечевица, IgE',
  'Раковый антиген 125',
  'Фибриноген',
  'Гликированный гемоглобин HbA1c',
  'Mycoplasma pneumoniae, IgG',
  'Бета-эндорфин',
])('%s is not', (name) => expect(soundsSensitive(name)).toBe(false));
