import type { SampleAnalyte } from '../../sample-test';
import { measuredIn } from '../units';

export const hcg: SampleAnalyte = {
  code: 'HCG',
  name: ['Бета-ХГЧ', 'Beta-hCG'],
  ...measuredIn.unitsPerL,
  unitAliases: [...measuredIn.unitsPerL.unitAliases, 'мЕд/мл', 'мМЕ/мл', 'mIU/mL', 'm[IU]/mL'],
  ranges: [
    {
      sex: 'f',
      ages: [18, 120],
      high: '1',
      condition: ['вне беременности, до менопаузы', 'not pregnant, before menopause'],
    },
    { sex: 'm', ages: [18, 120], high: '1.4' },
  ],
  deviationCauses: [
    'Повышение: беременность, недавние роды или выкидыш, препараты ХГЧ, менопауза, некоторые опухоли.',
    'High: pregnancy, a recent birth or miscarriage, hCG medicines, menopause, some tumours.',
  ],
};

export const fsh: SampleAnalyte = {
  code: 'FSH',
  name: ['Фолликулостимулирующий гормон (ФСГ)', 'FSH'],
  ...measuredIn.milliIuPerMl,
  ranges: [
    {
      sex: 'f',
      ages: [18, 120],
      low: '2',
      high: '9',
      condition: [
        'фолликулярная или лютеиновая фаза цикла',
        'follicular or luteal phase of the cycle',
      ],
    },
    { sex: 'm', ages: [18, 120], low: '1', high: '7' },
  ],
  deviationCauses: [
    'Снижение: гормональные препараты, беременность, низкий вес, болезни гипофиза. Повышение: середина цикла, менопауза, снижение функции яичников или яичек.',
    'Low: hormone medicines, pregnancy, low weight, pituitary disease. High: mid-cycle, menopause, reduced ovarian or testicular function.',
  ],
};

export const lh: SampleAnalyte = {
  code: 'LH',
  name: ['Лютеинизирующий гормон (ЛГ)', 'LH'],
  ...measuredIn.milliIuPerMl,
  ranges: [
    {
      sex: 'f',
      ages: [18, 120],
      low: '1',
      high: '12',
      condition: [
        'фолликулярная или лютеиновая фаза цикла',
        'follicular or luteal phase of the cycle',
      ],
    },
    { sex: 'm', ages: [18, 120], low: '2', high: '9' },
  ],
  deviationCauses: [
    'Снижение: низкий вес, изнуряющие нагрузки, гормональные препараты, болезни гипофиза. Повышение: овуляция, менопауза, поликистоз яичников, снижение функции яичек.',
    'Low: low weight, exhausting exercise, hormone medicines, pituitary disease. High: ovulation, menopause, polycystic ovary syndrome, reduced testicular function.',
  ],
};

export const estradiol: SampleAnalyte = {
  code: 'ESTR',
  name: ['Эстрадиол', 'Estradiol'],
  ...measuredIn.pgPerMl,
  ranges: [
    {
      sex: 'f',
      ages: [18, 120],
      low: '10',
      high: '180',
      condition: ['фолликулярная фаза цикла', 'follicular phase of the cycle'],
    },
    { sex: 'm', ages: [18, 120], low: '20', high: '50' },
  ],
  deviationCauses: [
    'Снижение: менопауза, низкий вес, снижение функции яичников или гипофиза. Повышение: беременность, стимуляция овуляции, кисты яичников, ожирение, болезни печени.',
    'Low: menopause, low weight, reduced ovarian or pituitary function. High: pregnancy, ovarian stimulation, ovarian cysts, obesity, liver disease.',
  ],
};

export const progesterone: SampleAnalyte = {
  code: 'PROG',
  name: ['Прогестерон', 'Progesterone'],
  ...measuredIn.nmolPerL,
  ranges: [
    {
      sex: 'f',
      ages: [18, 120],
      low: '0.06',
      high: '2.86',
      condition: ['фолликулярная фаза цикла', 'follicular phase of the cycle'],
    },
    { sex: 'm', ages: [18, 120], low: '0.38', high: '0.95' },
  ],
  deviationCauses: [
    'Снижение: цикл без овуляции, гормональные контрацептивы. Повышение: вторая половина цикла, беременность, препараты прогестерона, болезни надпочечников.',
    'Low: a cycle without ovulation, hormonal contraceptives. High: the second half of the cycle, pregnancy, progesterone medicines, adrenal disorders.',
  ],
};

export const prolactin: SampleAnalyte = {
  code: 'PRL',
  name: ['Пролактин', 'Prolactin'],
  ...measuredIn.milliIuPerL,
  ranges: [
    { sex: 'f', ages: [18, 120], low: '109', high: '557' },
    { sex: 'm', ages: [18, 120], low: '73', high: '407' },
  ],
  deviationCauses: [
    'Снижение: каберголин и подобные препараты, снижение функции гипофиза. Повышение: стресс, беременность, кормление грудью, лекарства, гипотиреоз, аденома гипофиза.',
    'Low: cabergoline and similar medicines, reduced pituitary function. High: stress, pregnancy, breastfeeding, medicines, an underactive thyroid, a pituitary adenoma.',
  ],
};

export const macroprolactin: SampleAnalyte = {
  code: 'MPRL',
  name: ['Макропролактин, доля', 'Macroprolactin share'],
  ...measuredIn.percent,
  deviationCauses: [
    'Повышение: связывание пролактина антителами в малоактивные комплексы.',
    'High: antibodies binding prolactin into weakly active complexes.',
  ],
};

export const amh: SampleAnalyte = {
  code: 'AMH',
  name: ['Антимюллеров гормон (АМГ)', 'Anti-Müllerian hormone (AMH)'],
  ...measuredIn.ngPerMl,
  deviationCauses: [
    'Снижение: возраст, операции на яичниках, химиотерапия, гормональные контрацептивы. Повышение: поликистоз яичников, редко — гранулёзоклеточная опухоль.',
    'Low: age, ovarian surgery, chemotherapy, hormonal contraceptives. High: polycystic ovary syndrome, rarely a granulosa cell tumour.',
  ],
};
