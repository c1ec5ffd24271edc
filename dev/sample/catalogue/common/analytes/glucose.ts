import type { SampleAnalyte } from '../../sample-test';
import { measuredIn } from '../units';

export const glucose: SampleAnalyte = {
  code: 'GLU',
  name: ['Глюкоза', 'Glucose'],
  ...measuredIn.mmolPerL,
  ranges: [{ sex: 'any', ages: [18, 120], low: '4', high: '6' }],
  deviationCauses: [
    'Снижение: долгое голодание, сахароснижающие препараты, алкоголь, избыток инсулина. Повышение: еда перед анализом, преддиабет и диабет, острая болезнь, глюкокортикоиды.',
    'Low: long fasting, glucose-lowering medicines, alcohol, excess insulin. High: eating before the test, prediabetes and diabetes, acute illness, corticosteroids.',
  ],
};

export const hba1c: SampleAnalyte = {
  code: 'HBA1C',
  name: ['Гликированный гемоглобин (HbA1c)', 'HbA1c'],
  ...measuredIn.percent,
  ranges: [{ sex: 'any', ages: [18, 120], low: '4', high: '5.6' }],
  deviationCauses: [
    'Снижение: кровопотеря, разрушение эритроцитов, переливание крови, беременность. Повышение: длительно повышенная глюкоза, нехватка железа.',
    'Low: blood loss, red cell breakdown, a transfusion, pregnancy. High: glucose that has been high for weeks, lack of iron.',
  ],
};

export const glucoseAfterLoad: SampleAnalyte = {
  code: 'GLU2H',
  name: ['Глюкоза через 2 часа после нагрузки', 'Glucose, 2 hours after load'],
  ...measuredIn.mmolPerL,
  deviationCauses: [
    'Снижение: избыточный выброс инсулина, операции на желудке. Повышение: нарушенная толерантность к глюкозе, диабет, острая болезнь.',
    'Low: an excessive insulin response, stomach surgery. High: impaired glucose tolerance, diabetes, acute illness.',
  ],
};

export const insulin: SampleAnalyte = {
  code: 'INS',
  name: ['Инсулин натощак', 'Insulin, fasting'],
  ...measuredIn.microUnitsPerMl,
  ranges: [{ sex: 'any', ages: [18, 120], high: '20' }],
  deviationCauses: [
    'Снижение: сниженная работа бета-клеток, долгое голодание. Повышение: инсулинорезистентность, ожирение, еда перед анализом, инсулинома.',
    'Low: reduced beta cell function, long fasting. High: insulin resistance, obesity, eating before the test, insulinoma.',
  ],
};

export const homaIndex: SampleAnalyte = {
  code: 'HOMA',
  name: ['Индекс HOMA-IR', 'HOMA-IR'],
  deviationCauses: [
    'Повышение: ожирение, малая подвижность, поликистоз яичников, жировая болезнь печени.',
    'High: obesity, inactivity, polycystic ovary syndrome, fatty liver disease.',
  ],
};

export const cPeptide: SampleAnalyte = {
  code: 'CPEP',
  name: ['С-пептид', 'C-peptide'],
  ...measuredIn.ngPerMl,
  ranges: [{ sex: 'any', ages: [18, 120], low: '0.8', high: '3.1' }],
  deviationCauses: [
    'Снижение: диабет 1-го типа, операции на поджелудочной железе, введение инсулина. Повышение: инсулинорезистентность, снижение функции почек, инсулинома.',
    'Low: type 1 diabetes, pancreatic surgery, injected insulin. High: insulin resistance, reduced kidney function, insulinoma.',
  ],
};

export const proinsulin: SampleAnalyte = {
  code: 'PROINS',
  name: ['Проинсулин', 'Proinsulin'],
  ...measuredIn.pmolPerL,
  ranges: [{ sex: 'any', ages: [18, 120], low: '3', high: '20' }],
  deviationCauses: [
    'Снижение: утрата бета-клеток поджелудочной железы. Повышение: диабет 2-го типа, инсулинома, снижение функции почек.',
    'Low: loss of pancreatic beta cells. High: type 2 diabetes, insulinoma, reduced kidney function.',
  ],
};

export const fructosamine: SampleAnalyte = {
  code: 'FRUC',
  name: ['Фруктозамин', 'Fructosamine'],
  ...measuredIn.mcmolPerL,
  deviationCauses: [
    'Снижение: потеря белка, гипертиреоз. Повышение: повышенная глюкоза в последние недели.',
    'Low: protein loss, an overactive thyroid. High: high glucose in recent weeks.',
  ],
};

export const lactate: SampleAnalyte = {
  code: 'LACT',
  name: ['Лактат', 'Lactate'],
  ...measuredIn.mmolPerL,
  ranges: [{ sex: 'any', ages: [18, 120], low: '0.7', high: '2.1' }],
  deviationCauses: [
    'Повышение: физическая нагрузка, нехватка кислорода в тканях, болезни печени, лекарства. Низкое значение само по себе мало о чём говорит.',
    'High: exertion, lack of oxygen in tissues, liver disease, medicines. A low value means little by itself.',
  ],
};

export const leptin: SampleAnalyte = {
  code: 'LEP',
  name: ['Лептин', 'Leptin'],
  ...measuredIn.ngPerMl,
  deviationCauses: [
    'Снижение: голодание, малая масса жира, редкий врождённый дефицит. Повышение: избыток жировой ткани, беременность.',
    'Low: fasting, little body fat, a rare inherited deficiency. High: excess body fat, pregnancy.',
  ],
};
