import type { SampleTest } from '../sample-test';
import { category } from '../vocabulary';
import { buildFamily, pick, type Template } from './build-family';
import { ofMaterial } from './materials';
import { result } from './results';
import { tissueMarkers } from './tables/tissue-markers';
import { tissueSpecimens } from './tables/tissue-specimens';

const cytology: Template = {
  name: ['Цитология: {name}', 'Cytology: {name}'],
  category: category.cytology,
  description: [
    'Врач изучает под микроскопом состав и строение отдельных клеток. Материал: {name}.',
    'A doctor examines the kinds and structure of single cells under a microscope. Specimen: {name}.',
  ],
  indications: ['{when}.', '{when}.'],
  specimen: ['клетки или ткань', 'cells or tissue'],
  preparation: [
    [
      'Принести направление врача с описанием материала.',
      'Bring your doctor’s referral that describes the specimen.',
    ],
  ],
  interpretation: [
    'Заключение описывает качество образца и найденные клетки. Изменённые клетки не всегда означают опухоль; иногда нужен повтор или биопсия.',
    'The report describes the quality of the specimen and the cells found. Changed cells do not always mean a tumour; a repeat or a biopsy may be needed.',
  ],
  turnaroundDays: 4,
  popularity: 9,
  roubles: 1350,
  result: result.freeText,
  causes: [
    'Картина меняется при воспалении, заживлении, доброкачественных и злокачественных образованиях.',
    'The picture changes with inflammation, healing, and benign or malignant growths.',
  ],
};

const histology: Template = {
  ...cytology,
  name: ['Гистология: {name}', 'Histology: {name}'],
  synonyms: ['биопсия', 'biopsy'],
  description: [
    'Патоморфолог изучает строение ткани на тонких окрашенных срезах. Материал: {name}.',
    'A pathologist examines the structure of the tissue in thin stained sections. Specimen: {name}.',
  ],
  interpretation: [
    'Заключение относится только к присланной ткани, и объясняет его лечащий врач. Иногда нужны дополнительные окраски.',
    'The report covers only the tissue sent, and your doctor explains it. Further stains are sometimes needed.',
  ],
  turnaroundDays: 7,
  popularity: 6,
  roubles: 3400,
};

const stain: Template = {
  ...histology,
  name: ['Иммуногистохимия: {name}', 'Immunohistochemistry: {name}'],
  synonyms: ['ИГХ', 'IHC'],
  description: [
    'Срез ткани окрашивают антителами к маркеру «{name}». Окраска помогает выявить {fact}.',
    'A tissue section is stained with antibodies to {name}. The stain helps show {fact}.',
  ],
  interpretation: [
    'Патоморфолог оценивает долю окрашенных клеток и характер окраски вместе с гистологией. По одному маркеру диагноз не ставят.',
    'A pathologist reads the share and pattern of stained cells together with the histology. No diagnosis rests on one marker.',
  ],
  turnaroundDays: 10,
  popularity: 1,
  roubles: 4900,
  causes: [
    'Окраска зависит от типа клеток и качества фиксации ткани.',
    'Staining depends on the type of cells and on how well the tissue was fixed.',
  ],
};

export const pathologyTests: SampleTest[] = [
  ...buildFamily({
    firstCode: 80001,
    table: tissueSpecimens,
    template: (offer, row) => ({
      ...pick({ cytology, histology }, offer),
      specimen: pick(row, 'name'),
    }),
  }),
  ...buildFamily({
    firstCode: 81001,
    table: tissueMarkers,
    template: () => ({ ...ofMaterial(stain, 'block'), name: stain.name }),
  }),
];
