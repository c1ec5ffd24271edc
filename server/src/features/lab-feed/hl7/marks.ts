import { MARKS, type Mark } from '@lab/core/rules/flag';
import type { Row } from './message';

/** OBX-8, HL7's table 0078, then the spellings that systems use in its place. */
const FLAGS: Record<Mark, string[]> = {
  abnormal: ['A', 'H', 'L', 'HU', 'LU', '>', '<', 'AB', 'ABN', '*', '!', '↑', '↓'],
  critical: ['AA', 'HH', 'LL', '↑↑', '↓↓'],
  susceptible: ['S', 'VS'],
  intermediate: ['I', 'MS'],
  resistant: ['R'],
};

export const marksOf = ({ flags }: Row): Mark[] =>
  MARKS.filter((mark) => FLAGS[mark].some((flag) => flags.includes(flag)));
