import type { SampleTest, Text } from '../sample-test';
import { category } from '../vocabulary';
import { buildFamily, pick, type Template } from './build-family';
import { culture, infectionMethods } from './infection-methods';
import { ofMaterial, withStep } from './materials';
import type { Row } from './read-table';
import { result } from './results';
import { cultureSites } from './tables/culture-sites';
import { pathogens } from './tables/pathogens';

const groups: Record<string, Partial<Template>> = {
  general: {},
  sexual: { sensitive: true, synonyms: ['ИППП', 'STI'] },
  hiv: { sensitive: true, category: category.hiv },
  hepatitis: { sensitive: true, category: category.hepatitis },
};

/** Assays for blood-borne viruses cost more, and hepatitis loads follow a WHO standard. */
const bloodBorneMethods: Record<string, Partial<Template>> = {
  'hiv pcr': { roubles: 3200, turnaroundDays: 5 },
  'hiv load': { roubles: 6900, synonyms: ['вирусная нагрузка', 'viral load'] },
  'hepatitis pcr': { roubles: 890 },
  'hepatitis load': {
    roubles: 3900,
    synonyms: ['вирусная нагрузка', 'viral load'],
    result: { unit: ['МЕ/мл', 'IU/mL'], expected: result.notDetected.expected },
  },
};

const beforeTreatment: Text = [
  'По возможности сдать до начала приёма противомикробных средств.',
  'If possible, take the test before starting antimicrobials.',
];

const floraCulture: Template = {
  ...culture,
  name: [
    'Посев на микрофлору с чувствительностью к антибиотикам',
    'Bacterial culture with antibiotic sensitivity',
  ],
  synonyms: ['бакпосев', 'антибиотикограмма'],
  description: [
    'Показывает, какие бактерии растут из материала, сколько их и какие антибиотики на них действуют.',
    'Shows which bacteria grow from the specimen, how many there are and which antibiotics act on them.',
  ],
  popularity: 22,
  roubles: 1690,
  result: result.freeText,
};

function pathogenTest(offer: string, row: Row): Template {
  const [method, material] = offer.split(':');
  const [group] = pick(row, 'group');
  const template = {
    ...pick(infectionMethods, method),
    ...pick(groups, group),
    ...bloodBorneMethods[`${group} ${method}`],
  };
  if (!material) return template;
  return withStep(
    ofMaterial(template, material),
    method === 'culture' ? beforeTreatment : undefined,
  );
}

export const infectionTests: SampleTest[] = [
  ...buildFamily({ firstCode: 20001, table: pathogens, template: pathogenTest }),
  ...buildFamily({
    firstCode: 21001,
    table: cultureSites,
    template: (material) => withStep(ofMaterial(floraCulture, material), beforeTreatment),
  }),
];
