import type { SampleAnalyte } from '../../sample-test';
import { measuredIn } from '../units';

export const crp: SampleAnalyte = {
  code: 'CRP',
  name: ['С-реактивный белок', 'C-reactive protein'],
  ...measuredIn.mgPerL,
  loinc: '1988-5',
  ranges: [{ sex: 'any', ages: [18, 120], high: '5' }],
  deviationCauses: [
    'Повышение: инфекции, травма, операция, аутоиммунное воспаление, ожирение.',
    'High: infection, injury, surgery, autoimmune inflammation, obesity.',
  ],
};

export const procalcitonin: SampleAnalyte = {
  code: 'PROCT',
  name: ['Прокальцитонин', 'Procalcitonin'],
  ...measuredIn.ngPerMl,
  ranges: [{ sex: 'any', ages: [18, 120], high: '0.1' }],
  deviationCauses: [
    'Повышение: тяжёлая бактериальная инфекция, большая операция, ожоги, снижение функции почек.',
    'High: severe bacterial infection, major surgery, burns, reduced kidney function.',
  ],
};

export const antistreptolysin: SampleAnalyte = {
  code: 'ASO',
  name: ['Антистрептолизин-О', 'Antistreptolysin O'],
  ...measuredIn.iuPerMl,
  ranges: [
    { sex: 'any', ages: [0.5, 0], low: '0', high: '30' },
    { sex: 'any', ages: [1, 5], low: '0', high: '104' },
    { sex: 'any', ages: [6, 18], low: '0', high: '331' },
  ],
  deviationCauses: [
    'Повышение: стрептококковая инфекция в последние недели или месяцы.',
    'High: a streptococcal infection in recent weeks or months.',
  ],
};

export const rheumatoidFactor: SampleAnalyte = {
  code: 'RF',
  name: ['Ревматоидный фактор', 'Rheumatoid factor'],
  ...measuredIn.iuPerMl,
  deviationCauses: [
    'Повышение: ревматоидный артрит, синдром Шёгрена, хронические инфекции, пожилой возраст.',
    'High: rheumatoid arthritis, Sjögren syndrome, chronic infections, older age.',
  ],
};

export const ccpAntibodies: SampleAnalyte = {
  code: 'ACCP',
  name: [
    'Антитела к циклическому цитруллинированному пептиду (АЦЦП)',
    'Cyclic citrullinated peptide antibodies (anti-CCP)',
  ],
  ...measuredIn.unitsPerMl,
  deviationCauses: [
    'Повышение: ревматоидный артрит, реже другие аутоиммунные болезни.',
    'High: rheumatoid arthritis, less often other autoimmune disease.',
  ],
};

export const dsDnaAntibodies: SampleAnalyte = {
  code: 'DSDNA',
  name: ['Антитела к двуспиральной ДНК', 'dsDNA antibodies'],
  ...measuredIn.iuPerMl,
  ranges: [{ sex: 'any', ages: [18, 120], low: '0', high: '7' }],
  deviationCauses: [
    'Повышение: системная красная волчанка, аутоиммунный гепатит, некоторые лекарства.',
    'High: systemic lupus erythematosus, autoimmune hepatitis, some medicines.',
  ],
};

export const ace: SampleAnalyte = {
  code: 'ACE',
  name: ['Ангиотензинпревращающий фермент', 'Angiotensin-converting enzyme'],
  ...measuredIn.unitsPerL,
  ranges: [{ sex: 'any', ages: [18, 120], low: '8', high: '53' }],
  deviationCauses: [
    'Снижение: ингибиторы АПФ, глюкокортикоиды. Повышение: саркоидоз, гипертиреоз, болезнь Гоше.',
    'Low: ACE inhibitors, corticosteroids. High: sarcoidosis, an overactive thyroid, Gaucher disease.',
  ],
};
