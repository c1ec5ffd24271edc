import type { SampleTest } from '../sample-test';
import { allergyTests } from './allergy';

export const familyTests: SampleTest[] = [...allergyTests];
