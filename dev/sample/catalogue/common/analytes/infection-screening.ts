import type { SampleAnalyte } from '../../sample-test';
import { answeredAs } from '../answers';
import { measuredIn } from '../units';

export const hivScreen: SampleAnalyte = {
  code: 'HIV',
  name: ['Антитела к ВИЧ-1, ВИЧ-2 и антиген p24', 'HIV-1/2 antibodies and p24 antigen'],
  ...answeredAs.screening,
  deviationCauses: [
    'Реакция возможна при ВИЧ-инфекции, изредка она бывает ложной, например при беременности или аутоиммунных болезнях.',
    'A reaction can come from HIV infection, and is occasionally false, for example in pregnancy or autoimmune disease.',
  ],
};

export const cd4: SampleAnalyte = {
  code: 'CD4',
  name: ['CD4-лимфоциты', 'CD4 lymphocytes'],
  ...measuredIn.cellsPerMcl,
  loinc: '24467-3',
  ranges: [{ sex: 'any', ages: [18, 120], low: '530', high: '1570' }],
  deviationCauses: [
    'Снижение: ВИЧ-инфекция, острая болезнь, глюкокортикоиды, химиотерапия. Повышение: общее увеличение числа лимфоцитов, курение, удалённая селезёнка.',
    'Low: HIV infection, acute illness, corticosteroids, chemotherapy. High: a high total lymphocyte count, smoking, a removed spleen.',
  ],
};

export const hbsAntigen: SampleAnalyte = {
  code: 'HBSAG',
  name: ['Поверхностный антиген вируса гепатита B (HBsAg)', 'Hepatitis B surface antigen (HBsAg)'],
  ...answeredAs.screening,
  deviationCauses: [
    'Антиген находят при остром и хроническом гепатите B, а также недолго после прививки.',
    'The antigen is found in acute and chronic hepatitis B, and briefly after vaccination.',
  ],
};

export const hbsAntibodies: SampleAnalyte = {
  code: 'AHBS',
  name: ['Антитела к HBsAg (anti-HBs)', 'Hepatitis B surface antibodies (anti-HBs)'],
  ...measuredIn.milliIuPerMl,
  deviationCauses: [
    'Снижение: отсутствие прививки, давняя вакцинация, слабый ответ на неё. Повышение: прививка, перенесённый гепатит B, введение иммуноглобулина.',
    'Low: no vaccination, vaccination long ago, a weak response to it. High: vaccination, past hepatitis B, immunoglobulin treatment.',
  ],
};

export const hcvAntibodies: SampleAnalyte = {
  code: 'AHCV',
  name: ['Антитела к вирусу гепатита C, суммарные', 'Hepatitis C antibodies, total'],
  ...answeredAs.screening,
  deviationCauses: [
    'Антитела находят при текущем и перенесённом гепатите C, изредка реакция бывает ложной.',
    'Antibodies are found in current and past hepatitis C, and a reaction is occasionally false.',
  ],
};

export const rpr: SampleAnalyte = {
  code: 'RPR',
  name: ['Антикардиолипиновый тест (RPR)', 'Rapid plasma reagin (RPR)'],
  ...answeredAs.negative,
  deviationCauses: [
    'Реакция бывает при сифилисе, а ложная — при беременности, аутоиммунных болезнях и других инфекциях.',
    'A reaction occurs in syphilis, and falsely in pregnancy, autoimmune disease and other infections.',
  ],
};

export const treponemalAntibodies: SampleAnalyte = {
  code: 'TPAB',
  name: ['Антитела к Treponema pallidum, суммарные', 'Treponema pallidum antibodies, total'],
  ...answeredAs.screening,
  deviationCauses: [
    'Антитела находят при текущем и вылеченном сифилисе, изредка реакция бывает ложной.',
    'Antibodies are found in current and treated syphilis, and a reaction is occasionally false.',
  ],
};
