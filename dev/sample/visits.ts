import type { OrderStatus } from '@lab/core/rules/order-status';

/** One order of the sample patient. Tests and analytes go by their codes. */
export interface Visit {
  daysAgo: number;
  tests: string[];
  forChild?: boolean;
  atHome?: boolean;
  /** Where an order with no values stops. */
  status?: OrderStatus;
  values?: Record<string, string>;
  corrected?: Record<string, string>;
}

const BLOOD_COUNT = ['HGB', 'RBC', 'HCT', 'MCV', 'MCH', 'MCHC', 'RDW', 'PLT', 'MPV', 'WBC'];
const bloodCount = (values: string): Record<string, string> =>
  Object.fromEntries(BLOOD_COUNT.map((code, index) => [code, values.split(' ')[index] ?? '']));

export const VISITS: Visit[] = [
  {
    daysAgo: 1180,
    tests: ['1005', '1045'],
    values: { ...bloodCount('134 4.52 40.1 88.7 29.6 334 12.8 262 9.4 6.1'), FERR: '96' },
  },
  {
    daysAgo: 690,
    tests: ['1045', '1031', '1016'],
    values: { FERR: '84', CHOL: '4.6', GLU: '4.7' },
  },
  { daysAgo: 550, tests: ['1045', '1201'], values: { FERR: '62', VITD: '24.5' } },
  {
    daysAgo: 400,
    tests: ['1005'],
    forChild: true,
    values: bloodCount('121 4.41 36.0 81.6 27.4 336 12.9 310 8.9 7.8'),
  },
  { daysAgo: 200, tests: ['1060'], status: 'cancelled' },
  {
    daysAgo: 140,
    tests: ['1031', '1045', '1016', '1043', '2056'],
    values: { CHOL: '5.4', FERR: '27', GLU: '4.8', CRP: '1.2', TSH: '1.87' },
  },
  {
    daysAgo: 78,
    tests: ['1005', '1045'],
    values: { ...bloodCount('114 4.35 35.4 81.4 26.2 322 15.1 341 9.6 5.7'), FERR: '13' },
  },
  {
    daysAgo: 45,
    tests: ['1005', '1045'],
    forChild: true,
    values: { ...bloodCount('124 4.50 37.1 82.4 27.6 334 12.6 295 9.0 7.1'), FERR: '31' },
  },
  { daysAgo: 30, tests: ['4001'], values: { HIV: 'не обнаружено' } },
  {
    daysAgo: 6,
    tests: ['1031', '1045', '1016', '1043', '2056', '3094'],
    values: { CHOL: '5.8', FERR: '9', GLU: '4.9', CRP: '<0.5', TSH: '2.41', RHD: 'Положительный' },
    corrected: { TSH: '2.14' },
  },
  { daysAgo: 2, tests: ['1048', '1070', '1204'], values: { FE: '11.2', CREA: '68' } },
  { daysAgo: 1, tests: ['1016', '1017', '1060'], status: 'sample_taken' },
  { daysAgo: 1, tests: ['1005', '1045'], status: 'confirmed' },
  { daysAgo: 1, tests: ['1201'], forChild: true, atHome: true, status: 'preliminary' },
];
