import type { SampleAnalyte } from '../../sample-test';
import { measuredIn } from '../units';

export const afp: SampleAnalyte = {
  code: 'AFP',
  name: ['Альфа-фетопротеин (АФП)', 'AFP'],
  ...measuredIn.ngPerMl,
  ranges: [{ sex: 'any', ages: [18, 120], high: '10' }],
  deviationCauses: [
    'Повышение: беременность, гепатит, цирроз, опухоли печени, яичек или яичников.',
    'High: pregnancy, hepatitis, cirrhosis, tumours of the liver, testes or ovaries.',
  ],
};

export const cea: SampleAnalyte = {
  code: 'CEA',
  name: ['Раково-эмбриональный антиген (РЭА)', 'CEA'],
  ...measuredIn.ngPerMl,
  ranges: [{ sex: 'any', ages: [18, 120], high: '2.5' }],
  deviationCauses: [
    'Повышение: курение, болезни печени, воспаление кишечника, опухоли кишечника и других органов.',
    'High: smoking, liver disease, bowel inflammation, tumours of the bowel and other organs.',
  ],
};

export const ca199: SampleAnalyte = {
  code: 'CA199',
  name: ['CA 19-9', 'CA 19-9'],
  ...measuredIn.unitsPerMl,
  ranges: [{ sex: 'any', ages: [18, 120], low: '0', high: '37' }],
  deviationCauses: [
    'Повышение: застой жёлчи, панкреатит, диабет, опухоли поджелудочной железы и жёлчных путей.',
    'High: poor bile flow, pancreatitis, diabetes, pancreatic and bile duct tumours.',
  ],
};

export const ca724: SampleAnalyte = {
  code: 'CA724',
  name: ['CA 72-4', 'CA 72-4'],
  ...measuredIn.unitsPerMl,
  deviationCauses: [
    'Повышение: гастрит, подагра, некоторые лекарства, опухоли желудка и яичников.',
    'High: gastritis, gout, some medicines, stomach and ovarian tumours.',
  ],
};

export const chromogranin: SampleAnalyte = {
  code: 'CGA',
  name: ['Хромогранин A', 'Chromogranin A'],
  ...measuredIn.ngPerMl,
  ranges: [{ sex: 'any', ages: [18, 120], high: '93' }],
  deviationCauses: [
    'Повышение: омепразол и подобные препараты, атрофический гастрит, болезни почек, нейроэндокринные опухоли.',
    'High: omeprazole and similar medicines, atrophic gastritis, kidney disease, neuroendocrine tumours.',
  ],
};

export const beta2Microglobulin: SampleAnalyte = {
  code: 'B2M',
  name: ['Бета-2-микроглобулин', 'Beta-2 microglobulin'],
  ...measuredIn.mgPerL,
  ranges: [{ sex: 'any', ages: [18, 120], low: '0.54', high: '2.75' }],
  deviationCauses: [
    'Повышение: снижение функции почек, вирусные инфекции, аутоиммунные болезни, миелома, лимфомы.',
    'High: reduced kidney function, viral infections, autoimmune disease, myeloma, lymphoma.',
  ],
};
