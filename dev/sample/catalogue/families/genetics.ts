import { specialSpecimen } from '../common/special-vocabulary';
import type { SampleTest } from '../sample-test';
import { category, specimen, step } from '../vocabulary';
import { buildFamily, pick, type Template } from './build-family';
import { ofMaterial } from './materials';
import { result } from './results';
import { geneVariants } from './tables/gene-variants';
import { hereditaryDiseases } from './tables/hereditary-diseases';
import { hlaAndChromosomes } from './tables/hla-and-chromosomes';
import { tumourGenes } from './tables/tumour-genes';

const variant: Template = {
  name: ['Ген {gene}, вариант {variant}', '{gene} gene, variant {variant}'],
  category: category.genetics,
  description: [
    'Определяет генотип {gene} по варианту {variant}. {fact}.',
    'Finds the {gene} genotype for variant {variant}. {fact}.',
  ],
  indications: ['{when}.', '{when}.'],
  preparation: [step.none],
  interpretation: [
    'В ответе указано, есть ли вариант в одной или обеих копиях гена. Генотип не меняется с возрастом и сам по себе не диагноз; другие варианты гена тест не проверяет.',
    'The report says whether one or both copies of the gene carry the variant. A genotype is lifelong and not itself a diagnosis; other variants of the gene are not checked.',
  ],
  specimen: specimen.wholeBlood,
  turnaroundDays: 7,
  popularity: 4,
  sensitive: true,
  roubles: 1650,
  result: result.freeText,
  causes: [
    'Генетические особенности наследуются от родителей или возникают впервые; образ жизни их не меняет.',
    'Genetic features are inherited or arise anew; lifestyle does not change them.',
  ],
};

const disease: Template = {
  ...variant,
  indications: [
    '{name}: признаки болезни или её случаи в семье.',
    '{name}: signs of the condition, or a family history of it.',
  ],
  interpretation: [
    '{inheritance}. Метод находит не все изменения гена, поэтому заключение обсуждают с врачом-генетиком.',
    '{inheritance}. The method does not find every change in the gene, so discuss the report with a geneticist.',
  ],
  popularity: 1,
};

const diseaseMethods: Record<string, Template> = {
  common: {
    ...disease,
    name: ['{name}, частые мутации гена {gene}', '{name}, common {gene} mutations'],
    description: [
      'Поиск самых частых мутаций гена {gene}. При этом заболевании {fact}.',
      'Looks for the commonest {gene} mutations. In this condition {fact}.',
    ],
    turnaroundDays: 14,
    roubles: 7900,
  },
  sequence: {
    ...disease,
    name: ['{name}, секвенирование гена {gene}', '{name}, {gene} sequencing'],
    description: [
      'Чтение всей кодирующей части гена {gene}. При этом заболевании {fact}.',
      'Reads the whole coding part of {gene}. In this condition {fact}.',
    ],
    turnaroundDays: 30,
    roubles: 26900,
  },
  copies: {
    ...disease,
    name: ['{name}, делеции и дупликации гена {gene}', '{name}, {gene} deletions and duplications'],
    description: [
      'Поиск потерянных и удвоенных участков гена {gene}. При этом заболевании {fact}.',
      'Looks for lost and doubled parts of {gene}. In this condition {fact}.',
    ],
    turnaroundDays: 21,
    roubles: 10900,
  },
  repeats: {
    ...disease,
    name: ['{name}, число повторов в гене {gene}', '{name}, {gene} repeat count'],
    description: [
      'Измерение длины повторяющегося участка гена {gene}. При этом заболевании {fact}.',
      'Measures a repeated stretch of {gene}. In this condition {fact}.',
    ],
    turnaroundDays: 14,
    roubles: 5400,
  },
  family: {
    ...disease,
    name: [
      '{name}, известная в семье мутация гена {gene}',
      '{name}, known familial {gene} mutation',
    ],
    description: [
      'Проверка одной мутации гена {gene}, найденной у родственника. При этом заболевании {fact}.',
      'Checks one {gene} mutation found in a relative. In this condition {fact}.',
    ],
    indications: [
      'У кровного родственника найдена мутация гена {gene}.',
      'A blood relative has a known {gene} mutation.',
    ],
    preparation: [
      [
        'Принести заключение родственника с названием мутации.',
        'Bring the relative’s report that names the mutation.',
      ],
    ],
    turnaroundDays: 21,
    popularity: 0,
    roubles: 6500,
  },
};

const tumour: Template = {
  ...variant,
  name: ['{name}', '{name}'],
  description: [
    '{name}: молекулярный поиск изменения, возникшего в опухолевых клетках. {fact}.',
    '{name}: a molecular search for a change in tumour cells. {fact}.',
  ],
  interpretation: [
    'Результат оценивает лечащий врач вместе с морфологией. Если опухолевого материала в образце мало, изменение можно не найти.',
    'The treating doctor reads the result together with the morphology. A change can be missed if the specimen holds little tumour material.',
  ],
  turnaroundDays: 10,
  popularity: 1,
  roubles: 8900,
  result: { answers: result.notDetected.answers },
  causes: [
    'Такие изменения обычно возникают в клетках в течение жизни.',
    'Such changes usually arise in cells during life.',
  ],
};

const tumourMethods: Record<string, Template> = {
  dna: tumour,
  fish: {
    ...tumour,
    name: ['{name}, FISH', '{name}, FISH'],
    description: [
      '{name}: поиск в ядрах клеток с помощью светящихся зондов. {fact}.',
      '{name}: sought in cell nuclei with fluorescent probes. {fact}.',
    ],
    roubles: 14500,
  },
};

export const geneticTests: SampleTest[] = [
  ...buildFamily({ firstCode: 30001, table: geneVariants, template: () => variant }),
  ...buildFamily({
    firstCode: 31001,
    table: hereditaryDiseases,
    template: (offer) => pick(diseaseMethods, offer),
  }),
  ...buildFamily({
    firstCode: 32001,
    table: tumourGenes,
    template: (offer) => {
      const [method, material = ''] = offer.split(':');
      return ofMaterial(pick(tumourMethods, method), material);
    },
  }),
  ...buildFamily({
    firstCode: 33001,
    table: hlaAndChromosomes,
    template: () => ({
      ...variant,
      name: ['{name}', '{name}'],
      description: ['{name}. {fact}.', '{name}. {fact}.'],
      interpretation: ['{reading}.', '{reading}.'],
      specimen: specialSpecimen.venousBlood,
      turnaroundDays: 21,
    }),
  }),
];
