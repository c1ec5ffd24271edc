import type { SampleAnalyte } from '../../sample-test';
import { measuredIn } from '../units';

export const alt: SampleAnalyte = {
  code: 'ALT',
  name: ['Аланинаминотрансфераза (АЛТ)', 'ALT'],
  ...measuredIn.unitsPerL,
  loinc: '1742-6',
  ranges: [
    { sex: 'any', ages: [0, 0], low: '5', high: '33' },
    { sex: 'any', ages: [1, 12], low: '9', high: '25' },
    { sex: 'f', ages: [13, 18], low: '8', high: '22' },
    { sex: 'm', ages: [13, 18], low: '9', high: '24' },
    { sex: 'f', ages: [19, 120], high: '34' },
    { sex: 'm', ages: [19, 120], high: '45' },
  ],
  deviationCauses: [
    'Снижение: нехватка витамина B6, малая мышечная масса. Повышение: жировая болезнь печени, гепатиты, алкоголь, лекарства, тяжёлая нагрузка.',
    'Low: lack of vitamin B6, low muscle mass. High: fatty liver, hepatitis, alcohol, medicines, hard exercise.',
  ],
};

export const ast: SampleAnalyte = {
  code: 'AST',
  name: ['Аспартатаминотрансфераза (АСТ)', 'AST'],
  ...measuredIn.unitsPerL,
  loinc: '1920-8',
  ranges: [
    { sex: 'any', ages: [0, 0.041], low: '32', high: '162' },
    { sex: 'any', ages: [0.041, 0], low: '20', high: '67' },
    { sex: 'any', ages: [1, 6], low: '21', high: '44' },
    { sex: 'any', ages: [7, 11], low: '18', high: '36' },
    { sex: 'f', ages: [12, 18], low: '13', high: '26' },
    { sex: 'm', ages: [12, 18], low: '14', high: '35' },
    { sex: 'f', ages: [19, 120], high: '31' },
    { sex: 'm', ages: [19, 120], high: '35' },
  ],
  deviationCauses: [
    'Снижение: нехватка витамина B6, диализ. Повышение: повреждение печени, мышц или сердца, алкоголь, лекарства.',
    'Low: lack of vitamin B6, dialysis. High: liver, muscle or heart injury, alcohol, medicines.',
  ],
};

export const ggt: SampleAnalyte = {
  code: 'GGT',
  name: ['Гамма-глутамилтрансфераза (ГГТ)', 'GGT'],
  ...measuredIn.unitsPerL,
  loinc: '2324-2',
  ranges: [
    { sex: 'any', ages: [0, 0.041], low: '23', high: '219' },
    { sex: 'any', ages: [0.041, 0], low: '8', high: '127' },
    { sex: 'any', ages: [1, 10], low: '6', high: '16' },
    { sex: 'any', ages: [11, 18], low: '7', high: '21' },
    { sex: 'f', ages: [19, 120], low: '6', high: '42' },
    { sex: 'm', ages: [19, 120], low: '10', high: '71' },
  ],
  deviationCauses: [
    'Повышение: застой жёлчи, алкоголь, жировая болезнь печени, противосудорожные препараты. Низкое значение само по себе мало о чём говорит.',
    'High: poor bile flow, alcohol, fatty liver, anti-seizure medicines. A low value means little by itself.',
  ],
};

export const alkalinePhosphatase: SampleAnalyte = {
  code: 'ALP',
  name: ['Щелочная фосфатаза', 'Alkaline phosphatase'],
  ...measuredIn.unitsPerL,
  loinc: '6768-6',
  ranges: [
    { sex: 'any', ages: [0, 0.041], low: '90', high: '273' },
    { sex: 'any', ages: [0.041, 0], low: '134', high: '518' },
    { sex: 'any', ages: [1, 9], low: '156', high: '369' },
    { sex: 'any', ages: [10, 12], low: '141', high: '460' },
    { sex: 'f', ages: [13, 14], low: '62', high: '280' },
    { sex: 'm', ages: [13, 14], low: '127', high: '517' },
    { sex: 'f', ages: [15, 16], low: '54', high: '128' },
    { sex: 'm', ages: [15, 16], low: '89', high: '365' },
    { sex: 'f', ages: [17, 18], low: '48', high: '95' },
    { sex: 'm', ages: [17, 18], low: '59', high: '164' },
    { sex: 'any', ages: [19, 120], low: '30', high: '130' },
  ],
  deviationCauses: [
    'Снижение: нехватка цинка или магния, гипотиреоз, гипофосфатазия. Повышение: застой жёлчи, рост костей, заживление перелома, нехватка витамина D, беременность.',
    'Low: lack of zinc or magnesium, an underactive thyroid, hypophosphatasia. High: poor bile flow, bone growth, a healing fracture, lack of vitamin D, pregnancy.',
  ],
};

export const totalBilirubin: SampleAnalyte = {
  code: 'TBIL',
  name: ['Билирубин общий', 'Bilirubin, total'],
  ...measuredIn.mcmolPerL,
  loinc: '14631-6',
  ranges: [
    { sex: 'any', ages: [0, 0.041], low: '3.3', high: '283.8' },
    { sex: 'any', ages: [0.041, 0], low: '0.8', high: '11.7' },
    { sex: 'any', ages: [1, 8], low: '0.8', high: '6.8' },
    { sex: 'any', ages: [9, 11], low: '0.8', high: '9.4' },
    { sex: 'any', ages: [12, 14], low: '1.7', high: '11.9' },
    { sex: 'any', ages: [15, 18], low: '1.7', high: '14.4' },
    { sex: 'any', ages: [19, 120], high: '21' },
  ],
  deviationCauses: [
    'Повышение: синдром Жильбера, голодание, болезни печени, нарушение оттока жёлчи, разрушение эритроцитов.',
    'High: Gilbert syndrome, fasting, liver disease, blocked bile flow, red cell breakdown.',
  ],
};

export const directBilirubin: SampleAnalyte = {
  code: 'DBIL',
  name: ['Билирубин прямой', 'Bilirubin, direct'],
  ...measuredIn.mcmolPerL,
  ranges: [
    { sex: 'any', ages: [0, 0.041], low: '5.7', high: '12.1' },
    { sex: 'any', ages: [0.041, 0], low: '0.8', high: '5.2' },
    { sex: 'any', ages: [1, 8], low: '0.8', high: '3.4' },
    { sex: 'any', ages: [9, 12], low: '0.8', high: '5' },
    { sex: 'f', ages: [13, 18], low: '1.7', high: '6.7' },
    { sex: 'm', ages: [13, 18], low: '1.9', high: '7.1' },
    { sex: 'any', ages: [19, 120], low: '1.7', high: '5.1' },
  ],
  deviationCauses: [
    'Повышение: камни в жёлчных протоках, гепатиты, лекарственное повреждение печени. Низкие значения часто бывают у здоровых людей.',
    'High: bile duct stones, hepatitis, liver injury from medicines. Low values are common in healthy people.',
  ],
};

export const indirectBilirubin: SampleAnalyte = {
  code: 'IBIL',
  name: ['Билирубин непрямой', 'Bilirubin, indirect'],
  ...measuredIn.mcmolPerL,
  loinc: '14630-8',
  ranges: [{ sex: 'any', ages: [18, 120], low: '3.4', high: '12' }],
  deviationCauses: [
    'Повышение: синдром Жильбера, разрушение эритроцитов, рассасывание крупной гематомы. Низкие значения часто бывают у здоровых людей.',
    'High: Gilbert syndrome, red cell breakdown, a large bruise being absorbed. Low values are common in healthy people.',
  ],
};

export const cholinesterase: SampleAnalyte = {
  code: 'CHE',
  name: ['Холинэстераза', 'Cholinesterase'],
  ...measuredIn.unitsPerL,
  ranges: [
    { sex: 'any', ages: [0, 0.041], low: '4421', high: '9722' },
    { sex: 'any', ages: [0.041, 0], low: '5182', high: '16027' },
    { sex: 'any', ages: [1, 16], low: '7769', high: '15206' },
    { sex: 'f', ages: [17, 18], low: '7511', high: '10904' },
    { sex: 'm', ages: [17, 18], low: '8186', high: '12639' },
  ],
  deviationCauses: [
    'Снижение: болезни печени, фосфорорганические пестициды, беременность, наследственный вариант. Повышение: ожирение, диабет, нефротический синдром.',
    'Low: liver disease, organophosphate pesticides, pregnancy, an inherited variant. High: obesity, diabetes, nephrotic syndrome.',
  ],
};

export const bileAcids: SampleAnalyte = {
  code: 'TBA',
  name: ['Жёлчные кислоты', 'Bile acids, total'],
  ...measuredIn.mcmolPerL,
  deviationCauses: [
    'Повышение: холестаз беременных, болезни печени и жёлчных путей, недавняя еда.',
    'High: cholestasis of pregnancy, liver and bile duct disease, a recent meal.',
  ],
};
