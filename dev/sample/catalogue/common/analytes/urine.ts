import type { SampleAnalyte } from '../../sample-test';
import { answeredAs } from '../answers';
import { measuredIn } from '../units';

export const urineColour: SampleAnalyte = {
  code: 'UCOL',
  name: ['Цвет мочи', 'Urine colour'],
  expected: ['оттенки жёлтого', 'shades of yellow'],
  answers: [
    ['светло-жёлтый', 'pale yellow'],
    ['жёлтый', 'yellow'],
    ['тёмно-жёлтый', 'dark yellow'],
    ['бесцветный', 'colourless'],
    ['красный', 'red'],
    ['коричневый', 'brown'],
  ],
  deviationCauses: [
    'Цвет меняют количество питья, свёкла, лекарства, кровь и билирубин.',
    'Fluid intake, beetroot, medicines, blood and bilirubin change the colour.',
  ],
};

export const urineClarity: SampleAnalyte = {
  code: 'UCLAR',
  name: ['Прозрачность мочи', 'Urine clarity'],
  expected: ['прозрачная', 'clear'],
  answers: [
    ['прозрачная', 'clear'],
    ['слегка мутная', 'slightly cloudy'],
    ['мутная', 'cloudy'],
  ],
  deviationCauses: [
    'Мутность дают соли, слизь, клетки и бактерии.',
    'Salts, mucus, cells and bacteria make urine cloudy.',
  ],
};

export const urineGravity: SampleAnalyte = {
  code: 'USG',
  name: ['Относительная плотность мочи', 'Urine specific gravity'],
  loinc: '2965-2',
  ranges: [{ sex: 'any', ages: [18, 120], low: '1.005', high: '1.03' }],
  deviationCauses: [
    'Снижение: обильное питьё, мочегонные, сниженная концентрационная способность почек. Повышение: обезвоживание, глюкоза или контрастное вещество в моче.',
    'Low: drinking a lot, diuretics, kidneys that concentrate poorly. High: dehydration, glucose or contrast dye in the urine.',
  ],
};

export const urinePh: SampleAnalyte = {
  code: 'UPH',
  name: ['pH мочи', 'Urine pH'],
  loinc: '2756-5',
  ranges: [{ sex: 'any', ages: [18, 120], low: '5', high: '7' }],
  deviationCauses: [
    'Снижение: мясная пища, голодание, диарея. Повышение: растительная пища, некоторые инфекции, долгое хранение пробы.',
    'Low: a meat-rich diet, fasting, diarrhoea. High: a plant-based diet, some infections, a sample that stood for long.',
  ],
};

export const urineProtein: SampleAnalyte = {
  code: 'UPRO',
  name: ['Белок в моче', 'Urine protein'],
  ...answeredAs.dipstick,
  deviationCauses: [
    'Белок появляется при температуре, нагрузке, инфекциях мочевых путей и болезнях почек.',
    'Protein appears with fever, exertion, urinary infection and kidney disease.',
  ],
};

export const urineGlucose: SampleAnalyte = {
  code: 'UGLU',
  name: ['Глюкоза в моче', 'Urine glucose'],
  ...answeredAs.dipstick,
  deviationCauses: [
    'Глюкоза появляется при высоком сахаре крови, беременности и приёме глифлозинов.',
    'Glucose appears with high blood sugar, in pregnancy and on SGLT2 inhibitors.',
  ],
};

export const urineKetones: SampleAnalyte = {
  code: 'UKET',
  name: ['Кетоны в моче', 'Urine ketones'],
  ...answeredAs.dipstick,
  deviationCauses: [
    'Кетоны появляются при голодании, рвоте, низкоуглеводной диете и нехватке инсулина.',
    'Ketones appear with fasting, vomiting, a low-carbohydrate diet and lack of insulin.',
  ],
};

export const urineBilirubin: SampleAnalyte = {
  code: 'UBIL',
  name: ['Билирубин в моче', 'Urine bilirubin'],
  ...answeredAs.dipstick,
  deviationCauses: [
    'Билирубин появляется при болезнях печени и нарушении оттока жёлчи.',
    'Bilirubin appears in liver disease and blocked bile flow.',
  ],
};

export const urineNitrite: SampleAnalyte = {
  code: 'UNITR',
  name: ['Нитриты в моче', 'Urine nitrite'],
  ...answeredAs.notDetected,
  deviationCauses: [
    'Нитриты образуют бактерии в мочевых путях или в долго стоявшей пробе.',
    'Bacteria make nitrite in the urinary tract or in a sample that stood for long.',
  ],
};

export const urineRedCells: SampleAnalyte = {
  code: 'URBC',
  name: ['Эритроциты в моче', 'Urine red cells'],
  ...measuredIn.perField,
  ranges: [{ sex: 'any', ages: [18, 120], low: '0', high: '3' }],
  deviationCauses: [
    'Повышение: менструация, нагрузка, камни, инфекции, болезни почек, опухоли мочевых путей.',
    'High: a period, exertion, stones, infection, kidney disease, urinary tract tumours.',
  ],
};

export const urineWhiteCells: SampleAnalyte = {
  code: 'UWBC',
  name: ['Лейкоциты в моче', 'Urine white cells'],
  ...measuredIn.perField,
  ranges: [{ sex: 'any', ages: [18, 120], low: '0', high: '2' }],
  deviationCauses: [
    'Повышение: инфекция или воспаление мочевых путей, загрязнение при сборе.',
    'High: urinary infection or inflammation, contamination during collection.',
  ],
};

export const urineBacteria: SampleAnalyte = {
  code: 'UBACT',
  name: ['Бактерии в моче', 'Urine bacteria'],
  ...answeredAs.notDetected,
  deviationCauses: [
    'Бактерии находят при инфекции, бессимптомном носительстве и загрязнении пробы.',
    'Bacteria are found in infection, symptom-free carriage and a contaminated sample.',
  ],
};

export const countedWhiteCells: SampleAnalyte = {
  code: 'UWBCML',
  name: ['Лейкоциты по Нечипоренко', 'Urine white cells, chamber count'],
  ...measuredIn.perMl,
  deviationCauses: [
    'Повышение: цистит, пиелонефрит, простатит, загрязнение при сборе.',
    'High: cystitis, pyelonephritis, prostatitis, contamination during collection.',
  ],
};

export const countedRedCells: SampleAnalyte = {
  code: 'URBCML',
  name: ['Эритроциты по Нечипоренко', 'Urine red cells, chamber count'],
  ...measuredIn.perMl,
  deviationCauses: [
    'Повышение: камни, гломерулонефрит, травма, опухоли мочевых путей.',
    'High: stones, glomerulonephritis, injury, urinary tract tumours.',
  ],
};

export const albuminCreatinineRatio: SampleAnalyte = {
  code: 'UACR',
  name: ['Альбумин/креатинин в моче', 'Urine albumin/creatinine ratio'],
  ...measuredIn.mgPerG,
  ranges: [{ sex: 'any', ages: [18, 120], high: '30' }],
  deviationCauses: [
    'Повышение: поражение почек при диабете и гипертонии, нагрузка, температура, инфекция.',
    'High: kidney damage from diabetes or high blood pressure, exertion, fever, infection.',
  ],
};

export const dailyAlbumin: SampleAnalyte = {
  code: 'UALB24',
  name: ['Альбумин в суточной моче', 'Urine albumin, 24 h'],
  ...measuredIn.mgPerDay,
  ranges: [{ sex: 'any', ages: [18, 120], high: '25' }],
  deviationCauses: [
    'Повышение: диабет, гипертония, болезни почечных клубочков, тяжёлая нагрузка.',
    'High: diabetes, high blood pressure, glomerular disease, hard exercise.',
  ],
};

export const dailyProtein: SampleAnalyte = {
  code: 'UPRO24',
  name: ['Белок в суточной моче', 'Urine protein, 24 h'],
  ...measuredIn.mgPerDay,
  ranges: [{ sex: 'any', ages: [18, 120], high: '100' }],
  deviationCauses: [
    'Повышение: болезни почек, преэклампсия, температура, нагрузка, миелома.',
    'High: kidney disease, pre-eclampsia, fever, exertion, myeloma.',
  ],
};

export const dailyCalcium: SampleAnalyte = {
  code: 'UCA24',
  name: ['Кальций в суточной моче', 'Urine calcium, 24 h'],
  ...measuredIn.mmolPerDay,
  deviationCauses: [
    'Снижение: нехватка витамина D, тиазидные мочегонные, наследственная особенность. Повышение: много соли в пище, гиперпаратиреоз, избыток витамина D, наследственность.',
    'Low: lack of vitamin D, thiazide diuretics, an inherited trait. High: a salty diet, overactive parathyroids, excess vitamin D, heredity.',
  ],
};

export const urineAmylase: SampleAnalyte = {
  code: 'UAMY',
  name: ['Амилаза в моче', 'Urine amylase'],
  ...measuredIn.unitsPerL,
  deviationCauses: [
    'Снижение: снижение функции почек, макроамилаземия. Повышение: панкреатит, болезни слюнных желёз, концентрированная моча.',
    'Low: reduced kidney function, macroamylasaemia. High: pancreatitis, salivary gland disease, concentrated urine.',
  ],
};
