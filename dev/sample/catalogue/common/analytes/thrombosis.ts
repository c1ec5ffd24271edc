import type { SampleAnalyte } from '../../sample-test';
import { answeredAs } from '../answers';
import { measuredIn } from '../units';

export const antithrombin: SampleAnalyte = {
  code: 'AT3',
  name: ['Антитромбин III', 'Antithrombin activity'],
  ...measuredIn.percent,
  ranges: [{ sex: 'any', ages: [18, 120], low: '80', high: '120' }],
  deviationCauses: [
    'Снижение: наследственный дефицит, гепарин, свежий тромбоз, болезни печени, потеря белка. Повышение: влияние прямых антикоагулянтов на измерение.',
    'Low: an inherited deficiency, heparin, a recent clot, liver disease, protein loss. High: direct anticoagulants affecting the measurement.',
  ],
};

export const proteinC: SampleAnalyte = {
  code: 'PROTC',
  name: ['Протеин C', 'Protein C activity'],
  ...measuredIn.percent,
  ranges: [{ sex: 'any', ages: [18, 120], low: '65', high: '150' }],
  deviationCauses: [
    'Снижение: наследственный дефицит, варфарин, нехватка витамина K, болезни печени. Повышение: оральные контрацептивы, влияние антикоагулянтов на измерение.',
    'Low: an inherited deficiency, warfarin, lack of vitamin K, liver disease. High: oral contraceptives, anticoagulants affecting the measurement.',
  ],
};

export const proteinS: SampleAnalyte = {
  code: 'PROTS',
  name: ['Протеин S свободный', 'Protein S, free'],
  ...measuredIn.percent,
  ranges: [{ sex: 'any', ages: [18, 120], low: '60', high: '130' }],
  deviationCauses: [
    'Снижение: наследственный дефицит, беременность, эстрогены, варфарин, воспаление. Высокое значение само по себе мало о чём говорит.',
    'Low: an inherited deficiency, pregnancy, oestrogens, warfarin, inflammation. A high value means little by itself.',
  ],
};

export const lupusAnticoagulant: SampleAnalyte = {
  code: 'LUPAC',
  name: ['Волчаночный антикоагулянт', 'Lupus anticoagulant'],
  ...answeredAs.notDetected,
  deviationCauses: [
    'Его находят при антифосфолипидном синдроме, волчанке и временно после инфекций.',
    'It is found in antiphospholipid syndrome, in lupus and for a time after infections.',
  ],
};
