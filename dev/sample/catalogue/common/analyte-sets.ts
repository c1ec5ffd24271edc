import type { SampleAnalyte } from '../sample-test';
import {
  haematocrit,
  haemoglobin,
  mch,
  mchc,
  mcv,
  mpv,
  platelets,
  rdw,
  redCells,
  whiteCells,
} from './analytes/blood-count';
import { cholesterol, hdl, ldl, triglycerides } from './analytes/lipids';
import {
  urineBacteria,
  urineBilirubin,
  urineClarity,
  urineColour,
  urineGlucose,
  urineGravity,
  urineKetones,
  urineNitrite,
  urinePh,
  urineProtein,
  urineRedCells,
  urineWhiteCells,
} from './analytes/urine';
import {
  basophilShare,
  basophils,
  eosinophilShare,
  eosinophils,
  lymphocyteShare,
  lymphocytes,
  monocyteShare,
  monocytes,
  neutrophilShare,
  neutrophils,
} from './analytes/white-cells';

export const bloodCount: readonly SampleAnalyte[] = [
  haemoglobin,
  redCells,
  haematocrit,
  mcv,
  mch,
  mchc,
  rdw,
  platelets,
  mpv,
  whiteCells,
];

export const differential: readonly SampleAnalyte[] = [
  neutrophils,
  lymphocytes,
  monocytes,
  eosinophils,
  basophils,
  neutrophilShare,
  lymphocyteShare,
  monocyteShare,
  eosinophilShare,
  basophilShare,
];

export const lipidProfile: readonly SampleAnalyte[] = [cholesterol, hdl, ldl, triglycerides];

export const urinalysis: readonly SampleAnalyte[] = [
  urineColour,
  urineClarity,
  urineGravity,
  urinePh,
  urineProtein,
  urineGlucose,
  urineKetones,
  urineBilirubin,
  urineNitrite,
  urineRedCells,
  urineWhiteCells,
  urineBacteria,
];
