import { withSoftHyphens } from './soft-hyphens';

test.each([
  'Пред|ва|ри|тель|ный',
  'Био|ма|те|риал взят',
  'Кон|фи|ден|ци|аль|ный анализ',
  'Имму|но|ло|гия',
  'Объ|яв|ле|ние № 4807-2219',
  'Immu|no|glo|bu|lin 0,004',
  'Alanine ami|no|trans|fe|rase, cancelled',
  'konstantinopolskaya@clinic.example',
])('%s', (marked) => {
  expect(withSoftHyphens(marked.replaceAll('|', ''), 9)).toBe(marked.replaceAll('|', '\u00ad'));
});
