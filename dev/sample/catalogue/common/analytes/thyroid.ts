import type { SampleAnalyte } from '../../sample-test';
import { measuredIn } from '../units';

export const tsh: SampleAnalyte = {
  code: 'TSH',
  name: ['Тиреотропный гормон (ТТГ)', 'TSH'],
  ...measuredIn.milliIuPerL,
  ranges: [
    { sex: 'any', ages: [0, 0], low: '0.7', high: '11' },
    { sex: 'any', ages: [1, 6], low: '0.7', high: '6' },
    { sex: 'any', ages: [7, 120], low: '0.3', high: '4.2' },
  ],
  deviationCauses: [
    'Снижение: гипертиреоз, избыточная доза левотироксина, первый триместр беременности, болезни гипофиза. Повышение: гипотиреоз, недостаточная доза левотироксина, выздоровление после тяжёлой болезни.',
    'Low: an overactive thyroid, too much levothyroxine, early pregnancy, pituitary disease. High: an underactive thyroid, too little levothyroxine, recovery from severe illness.',
  ],
};

export const freeT4: SampleAnalyte = {
  code: 'FT4',
  name: ['Тироксин свободный (Т4 св.)', 'Free T4'],
  ...measuredIn.pmolPerL,
  ranges: [{ sex: 'any', ages: [0, 120], low: '12', high: '22' }],
  deviationCauses: [
    'Снижение: гипотиреоз, болезни гипофиза, тиреостатики. Повышение: гипертиреоз, тиреоидит, приём левотироксина перед анализом, амиодарон.',
    'Low: an underactive thyroid, pituitary disease, antithyroid medicines. High: an overactive thyroid, thyroiditis, levothyroxine taken before the test, amiodarone.',
  ],
};

export const freeT3: SampleAnalyte = {
  code: 'FT3',
  name: ['Трийодтиронин свободный (Т3 св.)', 'Free T3'],
  ...measuredIn.pmolPerL,
  ranges: [
    { sex: 'any', ages: [0, 0], low: '3', high: '9.3' },
    { sex: 'any', ages: [1, 20], low: '3.9', high: '8' },
    { sex: 'any', ages: [21, 120], low: '3.1', high: '6.8' },
  ],
  deviationCauses: [
    'Снижение: тяжёлая болезнь, голодание, выраженный гипотиреоз. Повышение: гипертиреоз, приём лиотиронина.',
    'Low: severe illness, fasting, a markedly underactive thyroid. High: an overactive thyroid, liothyronine.',
  ],
};

export const totalT4: SampleAnalyte = {
  code: 'TT4',
  name: ['Тироксин общий (Т4)', 'Total T4'],
  ...measuredIn.nmolPerL,
  ranges: [{ sex: 'any', ages: [18, 120], low: '58', high: '160' }],
  deviationCauses: [
    'Снижение: гипотиреоз, потеря белка, андрогены. Повышение: гипертиреоз, беременность, эстрогены.',
    'Low: an underactive thyroid, protein loss, androgens. High: an overactive thyroid, pregnancy, oestrogens.',
  ],
};

export const totalT3: SampleAnalyte = {
  code: 'TT3',
  name: ['Трийодтиронин общий (Т3)', 'Total T3'],
  ...measuredIn.nmolPerL,
  ranges: [{ sex: 'any', ages: [18, 120], low: '1.2', high: '2.7' }],
  deviationCauses: [
    'Снижение: тяжёлая болезнь, недоедание, гипотиреоз. Повышение: гипертиреоз, беременность, эстрогены.',
    'Low: severe illness, undernutrition, an underactive thyroid. High: an overactive thyroid, pregnancy, oestrogens.',
  ],
};

export const tpoAntibodies: SampleAnalyte = {
  code: 'ATPO',
  name: ['Антитела к тиреопероксидазе (АТ-ТПО)', 'Thyroid peroxidase antibodies'],
  ...measuredIn.unitsPerMl,
  ranges: [{ sex: 'any', ages: [18, 120], high: '2' }],
  deviationCauses: [
    'Повышение: аутоиммунный тиреоидит, болезнь Грейвса, носительство без болезни.',
    'High: autoimmune thyroiditis, Graves disease, antibodies without disease.',
  ],
};

export const thyroglobulinAntibodies: SampleAnalyte = {
  code: 'ATG',
  name: ['Антитела к тиреоглобулину (АТ-ТГ)', 'Thyroglobulin antibodies'],
  ...measuredIn.unitsPerMl,
  ranges: [{ sex: 'any', ages: [18, 120], high: '20' }],
  deviationCauses: [
    'Повышение: аутоиммунные болезни щитовидной железы, носительство без болезни.',
    'High: autoimmune thyroid disease, antibodies without disease.',
  ],
};

export const tshReceptorAntibodies: SampleAnalyte = {
  code: 'TRAB',
  name: ['Антитела к рецепторам ТТГ', 'TSH receptor antibodies'],
  ...measuredIn.iuPerL,
  deviationCauses: [
    'Повышение: болезнь Грейвса, у новорождённых — антитела матери.',
    "High: Graves disease, or the mother's antibodies in a newborn.",
  ],
};

export const thyroglobulin: SampleAnalyte = {
  code: 'THYG',
  name: ['Тиреоглобулин', 'Thyroglobulin'],
  ...measuredIn.ngPerMl,
  deviationCauses: [
    'Снижение: удалённая щитовидная железа, приём её гормонов. Повышение: зоб, тиреоидит, недавняя пункция, оставшаяся после операции ткань железы.',
    'Low: a removed thyroid, thyroid hormone therapy. High: goitre, thyroiditis, a recent biopsy, thyroid tissue left after surgery.',
  ],
};

export const calcitonin: SampleAnalyte = {
  code: 'CALCT',
  name: ['Кальцитонин', 'Calcitonin'],
  ...measuredIn.pgPerMl,
  ranges: [
    { sex: 'f', ages: [18, 120], high: '5' },
    { sex: 'm', ages: [18, 120], high: '10' },
  ],
  deviationCauses: [
    'Повышение: разрастание С-клеток, медуллярный рак, снижение функции почек, омепразол, курение.',
    'High: C-cell hyperplasia, medullary cancer, reduced kidney function, omeprazole, smoking.',
  ],
};
