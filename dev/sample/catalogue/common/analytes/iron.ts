import type { SampleAnalyte } from '../../sample-test';
import { measuredIn } from '../units';

export const ferritin: SampleAnalyte = {
  code: 'FERR',
  name: ['Ферритин', 'Ferritin'],
  ...measuredIn.mcgPerL,
  loinc: '2276-4',
  ranges: [
    { sex: 'any', ages: [0, 0.041], low: '100', high: '717' },
    { sex: 'any', ages: [0.041, 0.5], low: '14', high: '647' },
    { sex: 'any', ages: [0.5, 0], low: '8', high: '182' },
    { sex: 'any', ages: [1, 4], low: '5', high: '100' },
    { sex: 'any', ages: [5, 13], low: '14', high: '79' },
    { sex: 'f', ages: [14, 17], low: '6', high: '67' },
    { sex: 'm', ages: [14, 15], low: '13', high: '83' },
    { sex: 'm', ages: [16, 18], low: '11', high: '172' },
    { sex: 'f', ages: [18, 45], low: '15', high: '200' },
    { sex: 'f', ages: [46, 120], low: '15', high: '200' },
    { sex: 'm', ages: [19, 120], low: '15', high: '300' },
  ],
  deviationCauses: [
    'Снижение: кровопотеря, обильные менструации, мало железа в пище, плохое всасывание, беременность. Повышение: воспаление, болезни печени, алкоголь, ожирение, перегрузка железом.',
    'Low: blood loss, heavy periods, little iron in the diet, poor absorption, pregnancy. High: inflammation, liver disease, alcohol, obesity, iron overload.',
  ],
};

export const iron: SampleAnalyte = {
  code: 'FE',
  name: ['Железо', 'Iron'],
  ...measuredIn.mcmolPerL,
  loinc: '14798-3',
  ranges: [
    { sex: 'any', ages: [0, 13], low: '2.8', high: '22.9' },
    { sex: 'f', ages: [14, 18], low: '3.5', high: '29' },
    { sex: 'm', ages: [14, 18], low: '5.5', high: '30' },
    { sex: 'f', ages: [19, 120], low: '9', high: '30.4' },
    { sex: 'm', ages: [19, 120], low: '11.6', high: '31.3' },
  ],
  deviationCauses: [
    'Снижение: нехватка железа, кровопотеря, воспаление. Повышение: недавний приём железа, гемохроматоз, разрушение эритроцитов, повреждение печени.',
    'Low: lack of iron, blood loss, inflammation. High: a recent iron dose, haemochromatosis, red cell breakdown, liver injury.',
  ],
};

export const transferrin: SampleAnalyte = {
  code: 'TRF',
  name: ['Трансферрин', 'Transferrin'],
  ...measuredIn.gPerL,
  ranges: [
    { sex: 'any', ages: [0, 0.173], low: '1.04', high: '2.24' },
    { sex: 'any', ages: [0.173, 0], low: '1.07', high: '3.24' },
    { sex: 'any', ages: [1, 18], low: '2.2', high: '3.37' },
    { sex: 'f', ages: [19, 120], low: '2.5', high: '3.8' },
    { sex: 'm', ages: [19, 120], low: '2.15', high: '3.65' },
  ],
  deviationCauses: [
    'Снижение: воспаление, болезни печени, потеря белка, перегрузка железом. Повышение: нехватка железа, беременность, приём эстрогенов.',
    'Low: inflammation, liver disease, protein loss, iron overload. High: lack of iron, pregnancy, oestrogen therapy.',
  ],
};

export const tibc: SampleAnalyte = {
  code: 'TIBC',
  name: ['Общая железосвязывающая способность (ОЖСС)', 'Total iron-binding capacity'],
  ...measuredIn.mcmolPerL,
  ranges: [{ sex: 'any', ages: [18, 120], low: '49', high: '83' }],
  deviationCauses: [
    'Снижение: хроническое воспаление, недоедание, болезни печени. Повышение: нехватка железа, поздние сроки беременности, оральные контрацептивы.',
    'Low: chronic inflammation, undernutrition, liver disease. High: lack of iron, late pregnancy, oral contraceptives.',
  ],
};

export const uibc: SampleAnalyte = {
  code: 'UIBC',
  name: ['Латентная железосвязывающая способность (ЛЖСС)', 'Unsaturated iron-binding capacity'],
  ...measuredIn.mcmolPerL,
  deviationCauses: [
    'Снижение: перегрузка железом, воспаление, потеря белка. Повышение: нехватка железа, беременность.',
    'Low: iron overload, inflammation, protein loss. High: lack of iron, pregnancy.',
  ],
};

export const transferrinSaturation: SampleAnalyte = {
  code: 'TSAT',
  name: ['Насыщение трансферрина железом', 'Transferrin saturation'],
  ...measuredIn.percent,
  ranges: [
    { sex: 'f', ages: [18, 49], low: '10', high: '50' },
    { sex: 'm', ages: [18, 120], low: '15', high: '57' },
    { sex: 'f', ages: [50, 120], low: '15', high: '50' },
  ],
  deviationCauses: [
    'Снижение: нехватка железа, хроническое воспаление. Повышение: гемохроматоз, приём железа, частые переливания крови.',
    'Low: lack of iron, chronic inflammation. High: haemochromatosis, iron supplements, repeated transfusions.',
  ],
};

export const haptoglobin: SampleAnalyte = {
  code: 'HAPT',
  name: ['Гаптоглобин', 'Haptoglobin'],
  ...measuredIn.gPerL,
  ranges: [
    { sex: 'any', ages: [0, 0.041], low: '0', high: '0.1' },
    { sex: 'any', ages: [0.041, 0], low: '0.07', high: '2.21' },
    { sex: 'any', ages: [1, 11], low: '0.07', high: '1.63' },
    { sex: 'any', ages: [12, 18], low: '0.07', high: '1.79' },
    { sex: 'any', ages: [19, 120], low: '0.83', high: '2.67' },
  ],
  deviationCauses: [
    'Снижение: разрушение эритроцитов, болезни печени, наследственная особенность. Повышение: воспаление, травма, глюкокортикоиды.',
    'Low: red cell breakdown, liver disease, an inherited trait. High: inflammation, injury, corticosteroids.',
  ],
};

export const erythropoietin: SampleAnalyte = {
  code: 'EPO',
  name: ['Эритропоэтин', 'Erythropoietin'],
  ...measuredIn.milliUnitsPerMl,
  ranges: [{ sex: 'any', ages: [18, 120], low: '4', high: '26' }],
  deviationCauses: [
    'Снижение: хроническая болезнь почек, истинная полицитемия. Повышение: анемия, нехватка кислорода, некоторые опухоли почек.',
    'Low: chronic kidney disease, polycythaemia vera. High: anaemia, lack of oxygen, some kidney tumours.',
  ],
};
