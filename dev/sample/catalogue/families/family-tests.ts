import type { SampleTest } from '../sample-test';
import { allergyTests } from './allergy';
import { geneticTests } from './genetics';
import { infectionTests } from './infections';

export const familyTests: SampleTest[] = [...allergyTests, ...infectionTests, ...geneticTests];
