import type { SampleAnalyte } from '../../sample-test';
import { measuredIn } from '../units';

export const haemoglobin: SampleAnalyte = {
  code: 'HGB',
  name: ['Гемоглобин', 'Haemoglobin'],
  ...measuredIn.gPerL,
  loinc: '718-7',
  ranges: [
    { sex: 'any', ages: [0.083, 0.167], low: '100', high: '140' },
    { sex: 'any', ages: [0.167, 0.5], low: '95', high: '135' },
    { sex: 'any', ages: [0.5, 0], low: '105', high: '135' },
    { sex: 'any', ages: [1, 1], low: '111', high: '141' },
    { sex: 'any', ages: [2, 5], low: '110', high: '140' },
    { sex: 'any', ages: [6, 11], low: '115', high: '155' },
    { sex: 'f', ages: [18, 120], low: '120', high: '150' },
    { sex: 'm', ages: [18, 120], low: '130', high: '170' },
  ],
  deviationCauses: [
    'Снижение: нехватка железа, витамина B12 или фолатов, кровопотеря, хронические болезни, беременность. Повышение: обезвоживание, курение, жизнь в горах, болезни лёгких, эритроцитоз.',
    'Low: lack of iron, vitamin B12 or folate, blood loss, chronic illness, pregnancy. High: dehydration, smoking, living at altitude, lung disease, erythrocytosis.',
  ],
};

export const redCells: SampleAnalyte = {
  code: 'RBC',
  name: ['Эритроциты', 'Red blood cells'],
  ...measuredIn.trillionsPerL,
  ranges: [
    { sex: 'any', ages: [1, 1], low: '3.9', high: '5.1' },
    { sex: 'any', ages: [2, 5], low: '4', high: '5.2' },
    { sex: 'any', ages: [6, 11], low: '4', high: '5.2' },
    { sex: 'f', ages: [18, 120], low: '3.8', high: '4.8' },
    { sex: 'm', ages: [18, 120], low: '4.5', high: '5.5' },
  ],
  deviationCauses: [
    'Снижение: кровопотеря, разрушение эритроцитов, нехватка витамина B12, болезни почек или костного мозга. Повышение: обезвоживание, длительная нехватка кислорода, носительство талассемии, полицитемия.',
    'Low: blood loss, red cell breakdown, lack of vitamin B12, kidney or bone marrow disease. High: dehydration, long-term lack of oxygen, thalassaemia trait, polycythaemia.',
  ],
};

export const haematocrit: SampleAnalyte = {
  code: 'HCT',
  name: ['Гематокрит', 'Haematocrit'],
  ...measuredIn.percent,
  loinc: '20570-8',
  ranges: [
    { sex: 'any', ages: [1, 1], low: '30', high: '38' },
    { sex: 'any', ages: [2, 5], low: '34', high: '40' },
    { sex: 'any', ages: [6, 11], low: '35', high: '45' },
    { sex: 'f', ages: [18, 120], low: '36', high: '46' },
    { sex: 'm', ages: [18, 120], low: '40', high: '50' },
  ],
  deviationCauses: [
    'Снижение: анемия, беременность, избыток жидкости. Повышение: обезвоживание, курение, приём тестостерона, полицитемия.',
    'Low: anaemia, pregnancy, fluid overload. High: dehydration, smoking, testosterone therapy, polycythaemia.',
  ],
};

export const mcv: SampleAnalyte = {
  code: 'MCV',
  name: ['Средний объём эритроцита (MCV)', 'MCV'],
  ...measuredIn.femtolitres,
  loinc: '787-2',
  ranges: [
    { sex: 'any', ages: [1, 1], low: '72', high: '84' },
    { sex: 'any', ages: [2, 5], low: '75', high: '87' },
    { sex: 'any', ages: [6, 11], low: '77', high: '95' },
    { sex: 'any', ages: [18, 120], low: '83', high: '101' },
  ],
  deviationCauses: [
    'Снижение: нехватка железа, талассемия, длительное воспаление. Повышение: нехватка витамина B12 или фолатов, алкоголь, болезни печени, гипотиреоз.',
    'Low: lack of iron, thalassaemia, long-term inflammation. High: lack of vitamin B12 or folate, alcohol, liver disease, an underactive thyroid.',
  ],
};

export const mch: SampleAnalyte = {
  code: 'MCH',
  name: ['Среднее содержание гемоглобина в эритроците (MCH)', 'MCH'],
  ...measuredIn.picograms,
  loinc: '28539-5',
  ranges: [
    { sex: 'any', ages: [1, 1], low: '25', high: '29' },
    { sex: 'any', ages: [2, 5], low: '24', high: '30' },
    { sex: 'any', ages: [6, 11], low: '25', high: '33' },
    { sex: 'any', ages: [18, 120], low: '27', high: '32' },
  ],
  deviationCauses: [
    'Снижение: нехватка железа, талассемия. Повышение: нехватка витамина B12 или фолатов, болезни печени.',
    'Low: lack of iron, thalassaemia. High: lack of vitamin B12 or folate, liver disease.',
  ],
};

export const mchc: SampleAnalyte = {
  code: 'MCHC',
  name: ['Средняя концентрация гемоглобина в эритроците (MCHC)', 'MCHC'],
  ...measuredIn.gPerL,
  loinc: '28540-3',
  ranges: [
    { sex: 'any', ages: [1, 1], low: '320', high: '360' },
    { sex: 'any', ages: [2, 5], low: '310', high: '370' },
    { sex: 'any', ages: [6, 11], low: '310', high: '370' },
    { sex: 'any', ages: [18, 120], low: '315', high: '345' },
  ],
  deviationCauses: [
    'Снижение: выраженная нехватка железа, талассемия. Повышение: сфероцитоз, холодовые агглютинины, гемолиз или избыток жиров в пробе.',
    'Low: marked lack of iron, thalassaemia. High: spherocytosis, cold agglutinins, a haemolysed or fatty sample.',
  ],
};

export const rdw: SampleAnalyte = {
  code: 'RDW',
  name: ['Ширина распределения эритроцитов (RDW)', 'RDW'],
  ...measuredIn.percent,
  ranges: [{ sex: 'any', ages: [18, 120], low: '10', high: '20' }],
  deviationCauses: [
    'Повышение: нехватка железа, витамина B12 или фолатов, начало лечения анемии, переливание крови. Низкое значение само по себе мало о чём говорит.',
    'High: lack of iron, vitamin B12 or folate, newly treated anaemia, a transfusion. A low value means little by itself.',
  ],
};

export const platelets: SampleAnalyte = {
  code: 'PLT',
  name: ['Тромбоциты', 'Platelets'],
  ...measuredIn.billionsPerL,
  loinc: '26515-7',
  ranges: [
    { sex: 'any', ages: [1, 1], low: '200', high: '550' },
    { sex: 'any', ages: [2, 5], low: '200', high: '490' },
    { sex: 'any', ages: [6, 11], low: '170', high: '450' },
    { sex: 'any', ages: [18, 120], low: '150', high: '410' },
  ],
  deviationCauses: [
    'Снижение: вирусные инфекции, лекарства, иммунное разрушение, болезни печени, склеивание клеток в пробирке. Повышение: воспаление, нехватка железа, кровопотеря, удалённая селезёнка, болезни костного мозга.',
    'Low: viral infections, medicines, immune destruction, liver disease, clumping in the tube. High: inflammation, lack of iron, blood loss, a removed spleen, bone marrow disease.',
  ],
};

export const mpv: SampleAnalyte = {
  code: 'MPV',
  name: ['Средний объём тромбоцита (MPV)', 'MPV'],
  ...measuredIn.femtolitres,
  ranges: [{ sex: 'any', ages: [18, 120], low: '7', high: '9' }],
  deviationCauses: [
    'Снижение: замедленное образование тромбоцитов в костном мозге. Повышение: ускоренное обновление тромбоцитов, долгое хранение пробы.',
    'Low: slow platelet production in the bone marrow. High: fast platelet turnover, a sample that stood for long.',
  ],
};

export const whiteCells: SampleAnalyte = {
  code: 'WBC',
  name: ['Лейкоциты', 'White blood cells'],
  ...measuredIn.billionsPerL,
  loinc: '26464-8',
  ranges: [
    { sex: 'any', ages: [1, 1], low: '6', high: '16' },
    { sex: 'any', ages: [2, 5], low: '5', high: '15' },
    { sex: 'any', ages: [6, 11], low: '5', high: '13' },
    { sex: 'any', ages: [18, 120], low: '4', high: '10' },
  ],
  deviationCauses: [
    'Снижение: вирусные инфекции, лекарства, аутоиммунные болезни, угнетение костного мозга. Повышение: инфекции, воспаление, стресс, курение, глюкокортикоиды, болезни крови.',
    'Low: viral infections, medicines, autoimmune disease, bone marrow suppression. High: infection, inflammation, stress, smoking, corticosteroids, blood disorders.',
  ],
};

export const reticulocytes: SampleAnalyte = {
  code: 'RETIC',
  name: ['Ретикулоциты, абс.', 'Reticulocytes, absolute'],
  ...measuredIn.billionsPerL,
  ranges: [
    { sex: 'any', ages: [1, 1], low: '30', high: '100' },
    { sex: 'any', ages: [2, 5], low: '30', high: '100' },
    { sex: 'any', ages: [6, 11], low: '30', high: '100' },
    { sex: 'any', ages: [18, 120], low: '50', high: '100' },
  ],
  deviationCauses: [
    'Снижение: нехватка железа или витамина B12, болезни почек, угнетение костного мозга. Повышение: кровопотеря, разрушение эритроцитов, ответ на лечение анемии.',
    'Low: lack of iron or vitamin B12, kidney disease, bone marrow suppression. High: blood loss, red cell breakdown, a response to anaemia treatment.',
  ],
};

export const esr: SampleAnalyte = {
  code: 'ESR',
  name: ['СОЭ по Вестергрену', 'ESR (Westergren)'],
  ...measuredIn.mmPerHour,
  loinc: '30341-2',
  ranges: [
    { sex: 'f', ages: [18, 120], low: '0', high: '20' },
    { sex: 'm', ages: [18, 120], low: '0', high: '15' },
  ],
  deviationCauses: [
    'Повышение: инфекции, аутоиммунное воспаление, анемия, беременность, пожилой возраст.',
    'High: infection, autoimmune inflammation, anaemia, pregnancy, older age.',
  ],
};
