import type { SampleAnalyte } from '../../sample-test';
import { measuredIn } from '../units';

export const creatineKinase: SampleAnalyte = {
  code: 'CK',
  name: ['Креатинкиназа', 'Creatine kinase'],
  ...measuredIn.unitsPerL,
  loinc: '2157-6',
  ranges: [
    { sex: 'f', ages: [18, 120], low: '35', high: '210' },
    { sex: 'm', ages: [18, 49], low: '50', high: '400' },
    { sex: 'm', ages: [50, 120], low: '40', high: '280' },
  ],
  deviationCauses: [
    'Снижение: малая мышечная масса, постельный режим. Повышение: тренировка, травма, укол в мышцу, статины, гипотиреоз, болезни мышц и сердца.',
    'Low: low muscle mass, bed rest. High: exercise, injury, an injection into muscle, statins, an underactive thyroid, muscle or heart disease.',
  ],
};

export const ckMb: SampleAnalyte = {
  code: 'CKMB',
  name: ['Креатинкиназа-MB', 'Creatine kinase MB'],
  ...measuredIn.unitsPerL,
  deviationCauses: [
    'Повышение: повреждение сердечной или скелетных мышц, макроформы фермента.',
    'High: heart or skeletal muscle injury, macro forms of the enzyme.',
  ],
};

export const ldh: SampleAnalyte = {
  code: 'LDH',
  name: ['Лактатдегидрогеназа (ЛДГ)', 'LDH'],
  ...measuredIn.unitsPerL,
  loinc: '2532-0',
  ranges: [
    { sex: 'any', ages: [0, 0.041], low: '309', high: '1222' },
    { sex: 'any', ages: [0.041, 0], low: '163', high: '452' },
    { sex: 'any', ages: [1, 9], low: '192', high: '321' },
    { sex: 'f', ages: [10, 14], low: '157', high: '272' },
    { sex: 'm', ages: [10, 14], low: '170', high: '283' },
    { sex: 'any', ages: [15, 18], low: '130', high: '250' },
    { sex: 'f', ages: [19, 120], low: '135', high: '214' },
    { sex: 'm', ages: [19, 120], low: '135', high: '225' },
  ],
  deviationCauses: [
    'Снижение: редкая наследственная особенность. Повышение: разрушение эритроцитов, повреждение печени, мышц или лёгких, опухоли, гемолиз в пробирке.',
    'Low: a rare inherited trait. High: red cell breakdown, liver, muscle or lung injury, tumours, a haemolysed sample.',
  ],
};

export const myoglobin: SampleAnalyte = {
  code: 'MYO',
  name: ['Миоглобин', 'Myoglobin'],
  ...measuredIn.mcgPerL,
  ranges: [{ sex: 'any', ages: [18, 120], high: '100' }],
  deviationCauses: [
    'Повышение: травма мышц, тяжёлая нагрузка, повреждение сердца, снижение функции почек.',
    'High: muscle injury, hard exercise, heart injury, reduced kidney function.',
  ],
};

export const troponin: SampleAnalyte = {
  code: 'TNI',
  name: ['Тропонин I высокочувствительный', 'Troponin I, high sensitivity'],
  ...measuredIn.pgPerMl,
  deviationCauses: [
    'Повышение: инфаркт, миокардит, сердечная недостаточность, эмболия лёгких, болезни почек, марафон.',
    'High: heart attack, myocarditis, heart failure, pulmonary embolism, kidney disease, endurance exercise.',
  ],
};

export const bnp: SampleAnalyte = {
  code: 'BNP',
  name: ['Мозговой натрийуретический пептид (BNP)', 'BNP'],
  ...measuredIn.pgPerMl,
  ranges: [{ sex: 'any', ages: [18, 120], high: '100' }],
  deviationCauses: [
    'Повышение: сердечная недостаточность, мерцательная аритмия, лёгочная гипертензия, болезни почек.',
    'High: heart failure, atrial fibrillation, pulmonary hypertension, kidney disease.',
  ],
};

export const ntProBnp: SampleAnalyte = {
  code: 'NTBNP',
  name: ['NT-proBNP', 'NT-proBNP'],
  ...measuredIn.pgPerMl,
  deviationCauses: [
    'Повышение: сердечная недостаточность, аритмия, снижение функции почек, пожилой возраст.',
    'High: heart failure, arrhythmia, reduced kidney function, older age.',
  ],
};

export const homocysteine: SampleAnalyte = {
  code: 'HCY',
  name: ['Гомоцистеин', 'Homocysteine'],
  ...measuredIn.mcmolPerL,
  ranges: [{ sex: 'any', ages: [18, 120], low: '5', high: '15' }],
  deviationCauses: [
    'Снижение: беременность, приём фолиевой кислоты. Повышение: нехватка витаминов B12, B6 или фолатов, болезни почек, гипотиреоз, курение.',
    'Low: pregnancy, folic acid supplements. High: lack of vitamin B12, B6 or folate, kidney disease, an underactive thyroid, smoking.',
  ],
};

export const hsCrp: SampleAnalyte = {
  code: 'HSCRP',
  name: ['С-реактивный белок высокочувствительный', 'C-reactive protein, high sensitivity'],
  ...measuredIn.mgPerL,
  ranges: [
    { sex: 'any', ages: [0, 0.041], low: '0.3', high: '6.1' },
    { sex: 'any', ages: [0.041, 14], low: '0.1', high: '1' },
    { sex: 'any', ages: [15, 18], low: '0.1', high: '1.7' },
    { sex: 'any', ages: [19, 120], high: '1' },
  ],
  deviationCauses: [
    'Повышение: ожирение, курение, недавняя инфекция или травма, хроническое воспаление.',
    'High: obesity, smoking, a recent infection or injury, chronic inflammation.',
  ],
};
