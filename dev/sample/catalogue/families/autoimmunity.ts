import type { SampleTest } from '../sample-test';
import { category, specimen, step } from '../vocabulary';
import { buildFamily, type Template } from './build-family';
import { ofMaterial } from './materials';
import { result } from './results';
import { autoantibodies } from './tables/autoantibodies';

function antibodyTest(offer: string): Template {
  const [isotype, material] = offer.split(':');
  const template: Template = {
    name: [`Антитела к {target}, ${isotype}`, `Antibodies to {target}, ${isotype}`],
    category: category.immunology,
    description: [
      `Тест выявляет антитела класса ${isotype} к {target}. Они встречаются {fact}.`,
      `The test finds ${isotype} antibodies to {target}. They occur {fact}.`,
    ],
    indications: ['{when}.', '{when}.'],
    preparation: [step.fast4, step.medicines],
    interpretation: [
      'Положительный результат сам по себе не диагноз, а отрицательный не исключает болезнь. Врач оценивает его вместе с симптомами; лечение, подавляющее иммунитет, снижает уровень антител.',
      'A positive result is not itself a diagnosis, and a negative one does not exclude disease. A doctor reads it with the symptoms; immune-suppressing treatment lowers antibody levels.',
    ],
    specimen: specimen.serum,
    turnaroundDays: 7,
    popularity: 6,
    roubles: 1500,
    result: result.negative,
    causes: ['Эти антитела встречаются {fact}.', 'These antibodies occur {fact}.'],
  };
  return material ? ofMaterial(template, material) : template;
}

export const autoimmunityTests: SampleTest[] = buildFamily({
  firstCode: 52001,
  table: autoantibodies,
  template: antibodyTest,
});
