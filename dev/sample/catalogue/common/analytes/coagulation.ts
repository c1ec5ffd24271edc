import type { SampleAnalyte } from '../../sample-test';
import { measuredIn } from '../units';

export const prothrombinTime: SampleAnalyte = {
  code: 'PT',
  name: ['Протромбиновое время', 'Prothrombin time'],
  ...measuredIn.seconds,
  ranges: [{ sex: 'any', ages: [18, 120], low: '10', high: '15' }],
  deviationCauses: [
    'Снижение: особенности взятия пробы, беременность. Повышение: антикоагулянты, нехватка витамина K, болезни печени, дефицит факторов свёртывания.',
    'Low: how the sample was drawn, pregnancy. High: anticoagulants, lack of vitamin K, liver disease, clotting factor deficiency.',
  ],
};

export const inr: SampleAnalyte = {
  code: 'INR',
  name: ['МНО', 'INR'],
  loinc: '34714-6',
  ranges: [{ sex: 'any', ages: [18, 120], low: '0.9', high: '1.3' }],
  deviationCauses: [
    'Снижение: особенности взятия пробы, беременность. Повышение: варфарин, нехватка витамина K, болезни печени.',
    'Low: how the sample was drawn, pregnancy. High: warfarin, lack of vitamin K, liver disease.',
  ],
};

export const aptt: SampleAnalyte = {
  code: 'APTT',
  name: ['АЧТВ', 'APTT'],
  ...measuredIn.seconds,
  loinc: '3173-2',
  ranges: [{ sex: 'any', ages: [18, 120], low: '25', high: '37' }],
  deviationCauses: [
    'Снижение: воспаление, высокий фактор VIII, трудное взятие крови. Повышение: гепарин, гемофилия, болезнь Виллебранда, волчаночный антикоагулянт.',
    'Low: inflammation, high factor VIII, a difficult draw. High: heparin, haemophilia, von Willebrand disease, lupus anticoagulant.',
  ],
};

export const thrombinTime: SampleAnalyte = {
  code: 'TT',
  name: ['Тромбиновое время', 'Thrombin time'],
  ...measuredIn.seconds,
  ranges: [{ sex: 'any', ages: [18, 120], low: '11', high: '17' }],
  deviationCauses: [
    'Снижение: высокий фибриноген. Повышение: гепарин, дабигатран, низкий или изменённый фибриноген.',
    'Low: high fibrinogen. High: heparin, dabigatran, low or abnormal fibrinogen.',
  ],
};

export const fibrinogen: SampleAnalyte = {
  code: 'FIB',
  name: ['Фибриноген', 'Fibrinogen'],
  ...measuredIn.gPerL,
  ranges: [{ sex: 'any', ages: [18, 120], low: '1.9', high: '4.3' }],
  deviationCauses: [
    'Снижение: тяжёлые болезни печени, большая кровопотеря, наследственный дефицит. Повышение: воспаление, беременность, курение, травма.',
    'Low: severe liver disease, major blood loss, an inherited deficiency. High: inflammation, pregnancy, smoking, injury.',
  ],
};

export const dDimer: SampleAnalyte = {
  code: 'DDIM',
  name: ['D-димер', 'D-dimer'],
  ...measuredIn.mcgPerMl,
  ranges: [{ sex: 'any', ages: [18, 120], high: '0.5' }],
  deviationCauses: [
    'Повышение: тромбоз, инфекция, операция, беременность, опухоли, пожилой возраст.',
    'High: thrombosis, infection, surgery, pregnancy, tumours, older age.',
  ],
};

export const factorVIII: SampleAnalyte = {
  code: 'FVIII',
  name: ['Фактор свёртывания VIII', 'Factor VIII'],
  ...measuredIn.percent,
  ranges: [{ sex: 'any', ages: [18, 120], low: '50', high: '150' }],
  deviationCauses: [
    'Снижение: гемофилия A, болезнь Виллебранда, антитела к фактору. Повышение: воспаление, стресс, беременность, нагрузка.',
    'Low: haemophilia A, von Willebrand disease, antibodies to the factor. High: inflammation, stress, pregnancy, exertion.',
  ],
};

export const factorIX: SampleAnalyte = {
  code: 'FIX',
  name: ['Фактор свёртывания IX', 'Factor IX'],
  ...measuredIn.percent,
  ranges: [{ sex: 'any', ages: [18, 120], low: '60', high: '130' }],
  deviationCauses: [
    'Снижение: гемофилия B, варфарин, нехватка витамина K, болезни печени. Повышение: оральные контрацептивы, пожилой возраст.',
    'Low: haemophilia B, warfarin, lack of vitamin K, liver disease. High: oral contraceptives, older age.',
  ],
};
