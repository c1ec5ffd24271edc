import type { SampleTest } from '../../sample-test';
import { category, specimen, step } from '../../vocabulary';
import { whiteCells } from '../analytes/blood-count';
import {
  bandNeutrophils,
  basophilShare,
  eosinophilShare,
  lymphocyteShare,
  monocyteShare,
  segmentedNeutrophils,
} from '../analytes/white-cells';

export const whiteCellsTests: SampleTest[] = [
  {
    code: '1007',
    name: ['Лейкоцитарная формула с микроскопией мазка', 'White cell differential with blood film'],
    category: category.blood,
    synonyms: ['лейкоформула', 'лейкограмма', 'мазок крови', 'blood smear'],
    description: [
      'Специалист рассматривает окрашенный мазок под микроскопом и считает виды лейкоцитов. В отличие от анализатора, он отделяет молодые нейтрофилы от зрелых.',
      'A specialist examines a stained film under a microscope and counts the kinds of white cell. Unlike an analyser, this separates young neutrophils from mature ones.',
    ],
    indications: [
      'Необычное число лейкоцитов в общем анализе крови. Также назначают при тяжёлой или затяжной инфекции.',
      'An unusual white cell count in a blood count. It is also ordered in severe or lingering infection.',
    ],
    preparation: [step.fast4, step.calmEve],
    interpretation: [
      'Рост доли палочкоядерных нейтрофилов называют сдвигом влево: костный мозг выпускает клетки быстрее обычного. У маленьких детей лимфоцитов больше, чем у взрослых.',
      'A larger share of band neutrophils is called a left shift: the marrow is releasing cells faster than usual. Young children have more lymphocytes than adults.',
    ],
    specimen: specimen.wholeBlood,
    turnaroundDays: 1,
    popularity: 640,
    roubles: 490,
    analytes: [
      whiteCells,
      bandNeutrophils,
      segmentedNeutrophils,
      lymphocyteShare,
      monocyteShare,
      eosinophilShare,
      basophilShare,
    ],
  },
];
