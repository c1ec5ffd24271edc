import type { SampleTest, Text } from '../sample-test';
import { category, step } from '../vocabulary';
import { buildFamily, type Template } from './build-family';
import { measuredIn, measurement } from './measurement';
import { aminoAcids } from './tables/amino-acids';
import { bloodChemistry } from './tables/blood-chemistry';
import { bodyFluids } from './tables/body-fluids';
import { clottingAndBloodCells } from './tables/clotting-and-blood-cells';
import { elements } from './tables/elements';
import { fattyAcids } from './tables/fatty-acids';
import { hormones } from './tables/hormones';
import { immuneMarkers } from './tables/immune-markers';
import { infectionSigns } from './tables/infection-signs';
import { organicAcids } from './tables/organic-acids';
import { stoolChemistry } from './tables/stool-chemistry';
import { tumourMarkers } from './tables/tumour-markers';
import { urineChemistry } from './tables/urine-chemistry';
import { vitamins } from './tables/vitamins';

/** A long fast can itself bring on a crisis in the metabolic diseases that these tests look for. */
const cautiousFast: Text[] = [
  ['Сдать кровь до еды.', 'Have blood drawn before a meal.'],
  [
    'Детям и при подозрении на болезнь обмена перерыв в еде назначает врач.',
    'For children, or if a metabolic disease is suspected, a doctor sets how long to fast.',
  ],
];

function family(firstCode: number, table: string, own: Partial<Template>): SampleTest[] {
  return buildFamily({
    firstCode,
    table,
    template: (offer, row) => measuredIn({ ...measurement, ...own }, offer, row),
  });
}

export const chemistryTests: SampleTest[] = [
  ...family(40001, hormones, {
    category: category.hormones,
    preparation: [step.fast8, step.calmEve, step.medicines],
  }),
  ...family(41001, clottingAndBloodCells, {
    preparation: [step.fast4, step.medicines],
    turnaroundDays: 3,
  }),
  ...family(42001, bloodChemistry, { preparation: cautiousFast }),
  ...family(43001, urineChemistry, { category: category.urine, turnaroundDays: 2 }),
  ...family(44001, stoolChemistry, { category: category.stool }),
  ...family(45001, aminoAcids, {
    preparation: cautiousFast,
    synonyms: ['аминокислоты', 'amino acids'],
    popularity: 2,
    roubles: 1900,
  }),
  ...family(46001, organicAcids, {
    category: category.urine,
    synonyms: ['органические кислоты', 'organic acids'],
    turnaroundDays: 8,
    popularity: 1,
    roubles: 2400,
  }),
  ...family(47001, fattyAcids, {
    preparation: cautiousFast,
    turnaroundDays: 7,
    popularity: 2,
    roubles: 2600,
  }),
  ...family(48001, vitamins, { category: category.vitamins, popularity: 14, roubles: 2700 }),
  ...family(49001, elements, {
    category: category.vitamins,
    interpretation: [
      '{causes}. Кровь и моча обычно отражают недавнее поступление; волосы и ногти — прошлые месяцы, но на них влияет внешнее загрязнение.',
      '{causes}. Blood and urine usually reflect recent intake; hair and nails reflect past months but pick up outside contamination.',
    ],
    popularity: 4,
    roubles: 1290,
  }),
  ...family(50001, tumourMarkers, {
    category: category.tumourMarkers,
    interpretation: [
      '{causes}. Один результат не подтверждает и не исключает опухоль: важнее изменения при повторных анализах тем же методом.',
      '{causes}. One result neither confirms nor excludes a tumour: change over repeat tests by the same method matters more.',
    ],
  }),
  ...family(51001, immuneMarkers, { category: category.immunology, popularity: 4 }),
  ...family(53001, bodyFluids, { category: category.cytology, popularity: 1 }),
  ...family(54001, infectionSigns, {
    category: category.infections,
    preparation: [step.fast4],
    turnaroundDays: 3,
    popularity: 18,
  }),
];
