import type { SampleTest } from '../sample-test';
import { allergyTests } from './allergy';
import { autoimmunityTests } from './autoimmunity';
import { chemistryTests } from './chemistry';
import { geneticTests } from './genetics';
import { infectionTests } from './infections';
import { pathologyTests } from './pathology';
import { toxicologyTests } from './toxicology';

export const familyTests: SampleTest[] = [
  ...allergyTests,
  ...infectionTests,
  ...geneticTests,
  ...chemistryTests,
  ...autoimmunityTests,
  ...toxicologyTests,
  ...pathologyTests,
];
