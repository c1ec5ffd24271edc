import type { SampleAnalyte } from '../../sample-test';
import { measuredIn } from '../units';

export const pth: SampleAnalyte = {
  code: 'PTH',
  name: ['Паратгормон', 'Parathyroid hormone, intact'],
  ...measuredIn.pgPerMl,
  loinc: '2731-8',
  ranges: [{ sex: 'any', ages: [18, 120], low: '10', high: '65' }],
  deviationCauses: [
    'Снижение: операции на шее, высокий кальций по другой причине, выраженная нехватка магния. Повышение: нехватка витамина D, болезни почек, первичный гиперпаратиреоз.',
    'Low: neck surgery, high calcium from another cause, marked lack of magnesium. High: lack of vitamin D, kidney disease, primary hyperparathyroidism.',
  ],
};

export const osteocalcin: SampleAnalyte = {
  code: 'OSTEO',
  name: ['Остеокальцин', 'Osteocalcin'],
  ...measuredIn.ngPerMl,
  ranges: [
    { sex: 'f', ages: [18, 120], low: '7.2', high: '27.9' },
    { sex: 'm', ages: [18, 120], low: '11.3', high: '35.4' },
  ],
  deviationCauses: [
    'Снижение: глюкокортикоиды, бисфосфонаты, гипопаратиреоз. Повышение: рост, заживление перелома, менопауза, гиперпаратиреоз, болезни почек.',
    'Low: corticosteroids, bisphosphonates, underactive parathyroids. High: growth, a healing fracture, menopause, overactive parathyroids, kidney disease.',
  ],
};

export const betaCtx: SampleAnalyte = {
  code: 'BCTX',
  name: ['С-концевой телопептид коллагена (Beta-CrossLaps)', 'Collagen C-telopeptide (beta-CTX)'],
  ...measuredIn.ngPerMl,
  deviationCauses: [
    'Снижение: лечение остеопороза, еда перед анализом. Повышение: менопауза, недавний перелом, гиперпаратиреоз, гипертиреоз.',
    'Low: osteoporosis treatment, eating before the test. High: menopause, a recent fracture, overactive parathyroids or thyroid.',
  ],
};
