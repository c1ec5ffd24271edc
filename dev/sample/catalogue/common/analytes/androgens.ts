import type { SampleAnalyte } from '../../sample-test';
import { measuredIn } from '../units';

export const testosterone: SampleAnalyte = {
  code: 'TESTO',
  name: ['Тестостерон общий', 'Testosterone, total'],
  ...measuredIn.nmolPerL,
  ranges: [
    { sex: 'f', ages: [18, 49], low: '0.5', high: '1.9' },
    { sex: 'm', ages: [18, 49], low: '8.3', high: '30.2' },
    { sex: 'f', ages: [50, 120], low: '0.4', high: '1.2' },
    { sex: 'm', ages: [50, 120], low: '7.7', high: '24.8' },
  ],
  deviationCauses: [
    'Снижение: ожирение, острая болезнь, опиоиды, снижение функции яичек или гипофиза. Повышение: препараты тестостерона, поликистоз яичников, болезни надпочечников, высокий ГСПГ.',
    'Low: obesity, acute illness, opioids, reduced testicular or pituitary function. High: testosterone medicines, polycystic ovary syndrome, adrenal disorders, high SHBG.',
  ],
};

export const freeTestosterone: SampleAnalyte = {
  code: 'FTESTO',
  name: ['Тестостерон свободный', 'Testosterone, free'],
  ...measuredIn.pgPerMl,
  deviationCauses: [
    'Снижение: возраст, высокий ГСПГ, снижение функции яичек. Повышение: поликистоз яичников, низкий ГСПГ, приём андрогенов.',
    'Low: age, high SHBG, reduced testicular function. High: polycystic ovary syndrome, low SHBG, androgen use.',
  ],
};

export const shbg: SampleAnalyte = {
  code: 'SHBG',
  name: ['Глобулин, связывающий половые гормоны (ГСПГ)', 'SHBG'],
  ...measuredIn.nmolPerL,
  ranges: [
    { sex: 'f', ages: [18, 49], low: '32.4', high: '128' },
    { sex: 'm', ages: [18, 49], low: '18.3', high: '54.1' },
    { sex: 'f', ages: [50, 120], low: '27.1', high: '128' },
    { sex: 'm', ages: [50, 120], low: '20.6', high: '76.7' },
  ],
  deviationCauses: [
    'Снижение: ожирение, инсулинорезистентность, гипотиреоз, андрогены. Повышение: эстрогены, беременность, гипертиреоз, болезни печени.',
    'Low: obesity, insulin resistance, an underactive thyroid, androgens. High: oestrogens, pregnancy, an overactive thyroid, liver disease.',
  ],
};

export const dht: SampleAnalyte = {
  code: 'DHT',
  name: ['Дигидротестостерон', 'Dihydrotestosterone'],
  ...measuredIn.pgPerMl,
  deviationCauses: [
    'Снижение: финастерид и дутастерид, низкий тестостерон, дефицит 5-альфа-редуктазы. Повышение: приём андрогенов, их избыточная выработка.',
    'Low: finasteride and dutasteride, low testosterone, 5-alpha-reductase deficiency. High: androgen use or overproduction.',
  ],
};

export const dheas: SampleAnalyte = {
  code: 'DHEAS',
  name: ['ДГЭА-сульфат', 'DHEA sulfate'],
  ...measuredIn.mcgPerDl,
  ranges: [
    { sex: 'f', ages: [18, 120], low: '44', high: '332' },
    { sex: 'm', ages: [18, 120], low: '89', high: '457' },
  ],
  deviationCauses: [
    'Снижение: возраст, глюкокортикоиды, недостаточность надпочечников. Повышение: поликистоз яичников, добавки с ДГЭА, гиперплазия или опухоль надпочечников.',
    'Low: age, corticosteroids, adrenal insufficiency. High: polycystic ovary syndrome, DHEA supplements, adrenal hyperplasia or tumour.',
  ],
};

export const androstenedione: SampleAnalyte = {
  code: 'ANDRO',
  name: ['Андростендион', 'Androstenedione'],
  ...measuredIn.ngPerMl,
  ranges: [
    { sex: 'f', ages: [18, 120], low: '0.3', high: '2' },
    { sex: 'm', ages: [18, 120], low: '0.4', high: '1.5' },
  ],
  deviationCauses: [
    'Снижение: глюкокортикоиды, снижение функции надпочечников или яичников. Повышение: поликистоз яичников, врождённая гиперплазия надпочечников, редко — опухоли.',
    'Low: corticosteroids, reduced adrenal or ovarian function. High: polycystic ovary syndrome, congenital adrenal hyperplasia, rarely tumours.',
  ],
};

export const hydroxyprogesterone: SampleAnalyte = {
  code: 'OHP17',
  name: ['17-ОН-прогестерон', '17-hydroxyprogesterone'],
  ...measuredIn.nmolPerL,
  deviationCauses: [
    'Снижение: глюкокортикоиды, недостаточность надпочечников. Повышение: врождённая гиперплазия надпочечников, вторая половина цикла, беременность.',
    'Low: corticosteroids, adrenal insufficiency. High: congenital adrenal hyperplasia, the second half of the cycle, pregnancy.',
  ],
};
