import type { SampleAnalyte } from '../../sample-test';
import { answeredAs } from '../answers';

export const aboGroup: SampleAnalyte = {
  code: 'ABO',
  name: ['Группа крови (AB0)', 'ABO blood group'],
  answers: [
    ['0 (I)', 'O (I)'],
    ['A (II)', 'A (II)'],
    ['B (III)', 'B (III)'],
    ['AB (IV)', 'AB (IV)'],
  ],
};

export const rhFactor: SampleAnalyte = {
  code: 'RHD',
  name: ['Резус-фактор', 'Rh factor'],
  answers: [
    ['положительный', 'positive'],
    ['отрицательный', 'negative'],
    ['слабый D', 'weak D'],
  ],
};

export const redCellAntibodies: SampleAnalyte = {
  code: 'RBCAB',
  name: ['Антитела к антигенам эритроцитов', 'Red cell antibody screen'],
  ...answeredAs.notDetected,
  deviationCauses: [
    'Антитела появляются после беременности, переливания крови или введения антирезусного иммуноглобулина.',
    'Antibodies appear after pregnancy, a transfusion or an anti-D injection.',
  ],
};

export const directCoombs: SampleAnalyte = {
  code: 'DAT',
  name: ['Прямая проба Кумбса', 'Direct Coombs test'],
  ...answeredAs.negative,
  deviationCauses: [
    'Проба положительна при иммунном разрушении эритроцитов, после переливания крови и приёма некоторых лекарств.',
    'The test is positive in immune red cell destruction, after a transfusion and with some medicines.',
  ],
};
