import type { SampleAnalyte } from '../../sample-test';
import { measuredIn } from '../units';

export const psa: SampleAnalyte = {
  code: 'PSA',
  name: ['ПСА общий', 'PSA, total'],
  ...measuredIn.ngPerMl,
  loinc: '2857-1',
  ranges: [
    { sex: 'm', ages: [18, 39], high: '1.4' },
    { sex: 'm', ages: [40, 49], high: '2' },
    { sex: 'm', ages: [50, 59], high: '3.1' },
    { sex: 'm', ages: [60, 69], high: '4.1' },
    { sex: 'm', ages: [70, 120], high: '4.4' },
  ],
  deviationCauses: [
    'Повышение: увеличение или воспаление простаты, недавняя эякуляция или процедура, рак простаты.',
    'High: an enlarged or inflamed prostate, recent ejaculation or a procedure, prostate cancer.',
  ],
};

export const freePsa: SampleAnalyte = {
  code: 'FPSA',
  name: ['ПСА свободный', 'PSA, free'],
  ...measuredIn.ngPerMl,
  deviationCauses: [
    'Повышение: увеличение простаты, недавние процедуры, снижение функции почек.',
    'High: an enlarged prostate, recent procedures, reduced kidney function.',
  ],
};

export const freePsaShare: SampleAnalyte = {
  code: 'FPSAP',
  name: ['Доля свободного ПСА', 'Free PSA share'],
  ...measuredIn.percent,
  deviationCauses: [
    'Снижение: простатит, рак простаты, долгое хранение пробы.',
    'Low: prostatitis, prostate cancer, a sample that stood for long.',
  ],
};

export const ca125: SampleAnalyte = {
  code: 'CA125',
  name: ['CA 125', 'CA 125'],
  ...measuredIn.unitsPerMl,
  ranges: [{ sex: 'any', ages: [18, 120], high: '35' }],
  deviationCauses: [
    'Повышение: менструация, беременность, эндометриоз, миома, болезни печени, опухоли яичников.',
    'High: a period, pregnancy, endometriosis, fibroids, liver disease, ovarian tumours.',
  ],
};

export const he4: SampleAnalyte = {
  code: 'HE4',
  name: ['HE4', 'HE4'],
  ...measuredIn.pmolPerL,
  deviationCauses: [
    'Повышение: снижение функции почек, курение, возраст, опухоли яичников и эндометрия.',
    'High: reduced kidney function, smoking, age, ovarian and endometrial tumours.',
  ],
};

export const ca153: SampleAnalyte = {
  code: 'CA153',
  name: ['CA 15-3', 'CA 15-3'],
  ...measuredIn.unitsPerMl,
  ranges: [{ sex: 'any', ages: [18, 120], low: '0', high: '29' }],
  deviationCauses: [
    'Повышение: болезни печени, нехватка витамина B12, доброкачественные болезни и рак молочной железы.',
    'High: liver disease, lack of vitamin B12, benign breast disease, breast cancer.',
  ],
};
