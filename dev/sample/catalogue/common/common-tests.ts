import type { SampleTest } from '../sample-test';
import { bloodCountTests } from './groups/blood-count';
import { bloodGroupTests } from './groups/blood-group';
import { glucoseTests } from './groups/glucose';
import { infectionScreeningTests } from './groups/infection-screening';
import { inflammationTests } from './groups/inflammation';
import { ironTests } from './groups/iron';
import { kidneysTests } from './groups/kidneys';
import { lipidsTests } from './groups/lipids';
import { liverTests } from './groups/liver';
import { thyroidTests } from './groups/thyroid';
import { vitaminsTests } from './groups/vitamins';
import { whiteCellsTests } from './groups/white-cells';
import { nutritionPanels } from './panels/nutrition';

export const commonTests: SampleTest[] = [
  ...bloodCountTests,
  ...whiteCellsTests,
  ...ironTests,
  ...glucoseTests,
  ...lipidsTests,
  ...liverTests,
  ...kidneysTests,
  ...thyroidTests,
  ...vitaminsTests,
  ...inflammationTests,
  ...infectionScreeningTests,
  ...bloodGroupTests,
  ...nutritionPanels,
];
