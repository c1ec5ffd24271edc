import { specialSpecimen } from '../common/special-vocabulary';
import type { Text } from '../sample-test';
import { specimen, step } from '../vocabulary';
import { pick, type Template } from './build-family';
import { readTable } from './read-table';
import { collectedMaterials } from './tables/collected-materials';

interface Material {
  specimen: Text;
  /** Left out for blood, where what is measured decides how to prepare. */
  preparation?: readonly Text[];
}

const materials: Record<string, Material> = {
  serum: { specimen: specimen.serum },
  plasma: { specimen: specimen.plasma },
  citrate: { specimen: specialSpecimen.citratePlasma },
  blood: { specimen: specimen.wholeBlood },
  heparin: { specimen: ['цельная кровь с гепарином', 'whole blood with heparin'] },
  urine: { specimen: specimen.urine, preparation: [step.morningUrine] },
  daily: { specimen: specimen.dailyUrine, preparation: [step.dailyUrine] },
  stool: { specimen: specimen.stool, preparation: [step.stool] },
  ...Object.fromEntries(
    readTable(collectedMaterials).map((row) => [
      pick(row, 'key')[0],
      { specimen: pick(row, 'specimen'), preparation: [pick(row, 'preparation')] },
    ]),
  ),
};

export function isBlood(key: string): boolean {
  return !pick(materials, key).preparation;
}

/** The same test of one material, which its name then ends with. */
export function ofMaterial(template: Template, key: string): Template {
  const material = pick(materials, key);
  const [ru, en] = material.specimen;
  return {
    ...template,
    ...material,
    name: [`${template.name[0]}, ${ru}`, `${template.name[1]}, ${en}`],
  };
}

export function withStep(template: Template, extra: Text | undefined): Template {
  return extra ? { ...template, preparation: [...template.preparation, extra] } : template;
}
