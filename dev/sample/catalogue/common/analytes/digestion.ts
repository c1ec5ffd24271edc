import type { SampleAnalyte } from '../../sample-test';
import { answeredAs } from '../answers';
import { measuredIn } from '../units';

export const amylase: SampleAnalyte = {
  code: 'AMY',
  name: ['Амилаза', 'Amylase'],
  ...measuredIn.unitsPerL,
  loinc: '1798-8',
  ranges: [
    { sex: 'any', ages: [0, 0.041], low: '3', high: '10' },
    { sex: 'any', ages: [0.041, 0.25], low: '2', high: '22' },
    { sex: 'any', ages: [0.25, 0], low: '3', high: '50' },
    { sex: 'any', ages: [1, 18], low: '25', high: '101' },
    { sex: 'any', ages: [19, 120], low: '28', high: '100' },
  ],
  deviationCauses: [
    'Снижение: утрата ткани поджелудочной железы, муковисцидоз. Повышение: панкреатит, болезни слюнных желёз, снижение функции почек, макроамилаземия.',
    'Low: loss of pancreatic tissue, cystic fibrosis. High: pancreatitis, salivary gland disease, reduced kidney function, macroamylasaemia.',
  ],
};

export const pancreaticAmylase: SampleAnalyte = {
  code: 'PAMY',
  name: ['Амилаза панкреатическая', 'Pancreatic amylase'],
  ...measuredIn.unitsPerL,
  deviationCauses: [
    'Снижение: поздняя стадия хронического панкреатита, операции на железе. Повышение: панкреатит, закупорка протока железы, снижение функции почек.',
    'Low: late chronic pancreatitis, pancreatic surgery. High: pancreatitis, a blocked pancreatic duct, reduced kidney function.',
  ],
};

export const lipase: SampleAnalyte = {
  code: 'LIP',
  name: ['Липаза', 'Lipase'],
  ...measuredIn.unitsPerL,
  loinc: '3040-3',
  ranges: [
    { sex: 'any', ages: [0, 18], low: '4', high: '39' },
    { sex: 'any', ages: [19, 120], low: '13', high: '60' },
  ],
  deviationCauses: [
    'Снижение: утрата ткани поджелудочной железы. Повышение: панкреатит, болезни жёлчных путей и кишечника, снижение функции почек, лекарства.',
    'Low: loss of pancreatic tissue. High: pancreatitis, bile duct and bowel disease, reduced kidney function, medicines.',
  ],
};

export const gastrin: SampleAnalyte = {
  code: 'GAST',
  name: ['Гастрин', 'Gastrin'],
  ...measuredIn.pgPerMl,
  ranges: [{ sex: 'any', ages: [18, 120], high: '100' }],
  deviationCauses: [
    'Повышение: омепразол и подобные препараты, атрофический гастрит, снижение функции почек, гастринома.',
    'High: omeprazole and similar medicines, atrophic gastritis, reduced kidney function, gastrinoma.',
  ],
};

export const occultBlood: SampleAnalyte = {
  code: 'FOB',
  name: ['Скрытая кровь в кале', 'Faecal occult blood'],
  ...answeredAs.notDetected,
  deviationCauses: [
    'Кровь находят при геморрое, трещине, полипах, воспалении и опухолях толстой кишки.',
    'Blood is found with haemorrhoids, a fissure, polyps, inflammation and tumours of the colon.',
  ],
};

export const calprotectin: SampleAnalyte = {
  code: 'CALPRO',
  name: ['Кальпротектин в кале', 'Faecal calprotectin'],
  ...measuredIn.mcgPerG,
  deviationCauses: [
    'Повышение: воспалительные болезни кишечника, кишечные инфекции, обезболивающие, полипы и опухоли.',
    'High: inflammatory bowel disease, gut infections, painkillers, polyps and tumours.',
  ],
};

export const elastase: SampleAnalyte = {
  code: 'ELAST',
  name: ['Панкреатическая эластаза в кале', 'Faecal pancreatic elastase'],
  ...measuredIn.mcgPerG,
  deviationCauses: [
    'Снижение: хронический панкреатит, муковисцидоз, операции на железе, водянистый стул.',
    'Low: chronic pancreatitis, cystic fibrosis, pancreatic surgery, watery stool.',
  ],
};

export const helminthEggs: SampleAnalyte = {
  code: 'OVA',
  name: ['Яйца гельминтов', 'Helminth eggs'],
  ...answeredAs.notDetected,
  deviationCauses: [
    'Яйца находят при заражении аскаридами, власоглавом, описторхами или ленточными червями.',
    'Eggs are found in infection with roundworm, whipworm, liver fluke or tapeworm.',
  ],
};

export const pinwormEggs: SampleAnalyte = {
  code: 'PINW',
  name: ['Яйца остриц', 'Pinworm eggs'],
  ...answeredAs.notDetected,
  deviationCauses: [
    'Яйца находят при заражении острицами, которые передаются через руки и общие предметы.',
    'Eggs are found in pinworm infection, which spreads by hands and shared objects.',
  ],
};
