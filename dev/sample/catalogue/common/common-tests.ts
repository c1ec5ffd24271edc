import type { SampleTest } from '../sample-test';
import { androgensTests } from './groups/androgens';
import { bloodCountTests } from './groups/blood-count';
import { bloodGroupTests } from './groups/blood-group';
import { bonesTests } from './groups/bones';
import { coagulationTests } from './groups/coagulation';
import { digestionTests } from './groups/digestion';
import { electrolytesTests } from './groups/electrolytes';
import { glucoseTests } from './groups/glucose';
import { heartTests } from './groups/heart';
import { immunityTests } from './groups/immunity';
import { infectionScreeningTests } from './groups/infection-screening';
import { inflammationTests } from './groups/inflammation';
import { ironTests } from './groups/iron';
import { kidneysTests } from './groups/kidneys';
import { lipidsTests } from './groups/lipids';
import { liverTests } from './groups/liver';
import { pituitaryAndAdrenalsTests } from './groups/pituitary-and-adrenals';
import { proteinsTests } from './groups/proteins';
import { reproductionTests } from './groups/reproduction';
import { reproductiveTumourMarkersTests } from './groups/reproductive-tumour-markers';
import { thrombosisTests } from './groups/thrombosis';
import { thyroidTests } from './groups/thyroid';
import { tumourMarkersTests } from './groups/tumour-markers';
import { urineTests } from './groups/urine';
import { vitaminsTests } from './groups/vitamins';
import { whiteCellsTests } from './groups/white-cells';
import { generalHealthPanels } from './panels/general-health';
import { heartAndMetabolismPanels } from './panels/heart-and-metabolism';
import { hospitalPanels } from './panels/hospital';
import { nutritionPanels } from './panels/nutrition';
import { organsPanels } from './panels/organs';
import { womenAndMenPanels } from './panels/women-and-men';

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
  ...electrolytesTests,
  ...proteinsTests,
  ...digestionTests,
  ...heartTests,
  ...coagulationTests,
  ...thrombosisTests,
  ...reproductionTests,
  ...androgensTests,
  ...pituitaryAndAdrenalsTests,
  ...bonesTests,
  ...immunityTests,
  ...tumourMarkersTests,
  ...reproductiveTumourMarkersTests,
  ...urineTests,
  ...nutritionPanels,
  ...generalHealthPanels,
  ...heartAndMetabolismPanels,
  ...organsPanels,
  ...womenAndMenPanels,
  ...hospitalPanels,
];
