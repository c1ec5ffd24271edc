import type { SampleAnalyte } from '../../sample-test';
import { measuredIn } from '../units';

export const totalIgE: SampleAnalyte = {
  code: 'IGE',
  name: ['Иммуноглобулин E общий', 'Immunoglobulin E, total'],
  ...measuredIn.iuPerMl,
  ranges: [{ sex: 'any', ages: [18, 120], high: '380' }],
  deviationCauses: [
    'Повышение: аллергия, атопический дерматит, паразиты, редкие иммунодефициты.',
    'High: allergy, atopic dermatitis, parasites, rare immune deficiencies.',
  ],
};

export const ecp: SampleAnalyte = {
  code: 'ECP',
  name: ['Эозинофильный катионный белок', 'Eosinophil cationic protein'],
  ...measuredIn.ngPerMl,
  deviationCauses: [
    'Повышение: астма, атопический дерматит, аллергический ринит, паразиты.',
    'High: asthma, atopic dermatitis, allergic rhinitis, parasites.',
  ],
};

export const totalIgA: SampleAnalyte = {
  code: 'IGA',
  name: ['Иммуноглобулин A', 'Immunoglobulin A'],
  ...measuredIn.gPerL,
  ranges: [
    { sex: 'any', ages: [0, 0], low: '0', high: '0.3' },
    { sex: 'any', ages: [1, 2], low: '0', high: '0.9' },
    { sex: 'any', ages: [3, 5], low: '0.3', high: '1.5' },
    { sex: 'any', ages: [6, 13], low: '0.5', high: '2.2' },
    { sex: 'any', ages: [14, 18], low: '0.5', high: '2.9' },
    { sex: 'any', ages: [19, 120], low: '0.9', high: '3.25' },
  ],
  deviationCauses: [
    'Снижение: врождённый дефицит IgA, потеря белка, некоторые лекарства. Повышение: хронические инфекции, болезни печени, аутоиммунные болезни, моноклональный белок.',
    'Low: inherited IgA deficiency, protein loss, some medicines. High: chronic infection, liver disease, autoimmune disease, a monoclonal protein.',
  ],
};

export const totalIgG: SampleAnalyte = {
  code: 'IGG',
  name: ['Иммуноглобулин G', 'Immunoglobulin G'],
  ...measuredIn.gPerL,
  ranges: [
    { sex: 'any', ages: [0, 0.041], low: '3.2', high: '14' },
    { sex: 'any', ages: [0.041, 0], low: '1.1', high: '7' },
    { sex: 'any', ages: [1, 3], low: '3.2', high: '11.5' },
    { sex: 'any', ages: [4, 9], low: '5.4', high: '13.6' },
    { sex: 'any', ages: [10, 18], low: '6.6', high: '15.3' },
    { sex: 'any', ages: [19, 120], low: '8', high: '15' },
  ],
  deviationCauses: [
    'Снижение: иммунодефицит, потеря белка, подавляющее иммунитет лечение. Повышение: хронические инфекции, аутоиммунные болезни, болезни печени, моноклональный белок.',
    'Low: immune deficiency, protein loss, immunosuppressive treatment. High: chronic infection, autoimmune disease, liver disease, a monoclonal protein.',
  ],
};

export const totalIgM: SampleAnalyte = {
  code: 'IGM',
  name: ['Иммуноглобулин M', 'Immunoglobulin M'],
  ...measuredIn.gPerL,
  ranges: [
    { sex: 'any', ages: [0, 0.041], low: '0.1', high: '0.4' },
    { sex: 'any', ages: [0.041, 0.25], low: '0.1', high: '0.7' },
    { sex: 'any', ages: [0.25, 0], low: '0.2', high: '0.9' },
    { sex: 'f', ages: [1, 18], low: '0.5', high: '1.9' },
    { sex: 'm', ages: [1, 18], low: '0.4', high: '1.5' },
    { sex: 'any', ages: [19, 120], low: '0.45', high: '1.5' },
  ],
  deviationCauses: [
    'Снижение: иммунодефицит, подавляющее иммунитет лечение. Повышение: острая инфекция, первичный билиарный холангит, моноклональный белок.',
    'Low: immune deficiency, immunosuppressive treatment. High: acute infection, primary biliary cholangitis, a monoclonal protein.',
  ],
};

export const complementC3: SampleAnalyte = {
  code: 'COMPC3',
  name: ['Компонент комплемента C3', 'Complement C3'],
  ...measuredIn.gPerL,
  ranges: [
    { sex: 'any', ages: [0, 0.041], low: '0.5', high: '1.21' },
    { sex: 'any', ages: [0.041, 0], low: '0.51', high: '1.6' },
    { sex: 'any', ages: [1, 18], low: '0.83', high: '1.52' },
    { sex: 'any', ages: [19, 120], low: '1', high: '2.33' },
  ],
  deviationCauses: [
    'Снижение: активная волчанка, гломерулонефрит, тяжёлые болезни печени. Повышение: воспаление, ожирение.',
    'Low: active lupus, glomerulonephritis, severe liver disease. High: inflammation, obesity.',
  ],
};

export const complementC4: SampleAnalyte = {
  code: 'COMPC4',
  name: ['Компонент комплемента C4', 'Complement C4'],
  ...measuredIn.gPerL,
  ranges: [
    { sex: 'any', ages: [0, 0], low: '0.07', high: '0.3' },
    { sex: 'any', ages: [1, 18], low: '0.13', high: '0.37' },
    { sex: 'any', ages: [19, 120], low: '0.14', high: '0.48' },
  ],
  deviationCauses: [
    'Снижение: волчанка, криоглобулинемия, наследственный ангиоотёк, врождённая особенность. Повышение: воспаление.',
    'Low: lupus, cryoglobulinaemia, hereditary angioedema, an inherited trait. High: inflammation.',
  ],
};
