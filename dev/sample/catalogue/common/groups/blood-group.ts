import type { SampleTest } from '../../sample-test';
import { category, specimen, step } from '../../vocabulary';
import { aboGroup, directCoombs, redCellAntibodies, rhFactor } from '../analytes/blood-group';
import { specialStep } from '../special-vocabulary';

export const bloodGroupTests: SampleTest[] = [
  {
    code: '3093',
    name: ['Группа крови', 'Blood group (ABO)'],
    category: category.blood,
    synonyms: ['AB0', 'ABO', 'blood type'],
    description: [
      'Определяет, есть ли на эритроцитах антигены A и B. Группа наследуется и обычно не меняется всю жизнь.',
      'Finds whether red cells carry the A and B antigens. The group is inherited and normally stays the same for life.',
    ],
    indications: [
      'Беременность, подготовка к операции, донорство. Обычно определяют вместе с резус-фактором.',
      'Pregnancy, planned surgery or blood donation. It is usually typed together with the Rh factor.',
    ],
    preparation: [specialStep.transfusions],
    interpretation: [
      'Ни одна из четырёх групп не является отклонением. Перед переливанием группу всегда определяют заново.',
      'None of the four groups is an abnormality. The group is always typed again before a transfusion.',
    ],
    specimen: specimen.wholeBlood,
    turnaroundDays: 1,
    popularity: 775,
    roubles: 450,
    analytes: [aboGroup],
  },
  {
    code: '3094',
    name: ['Резус-фактор', 'Rh factor'],
    category: category.blood,
    synonyms: ['резус', 'резус-принадлежность', 'RhD', 'rhesus'],
    description: [
      'Определяет, есть ли на эритроцитах антиген D. Он есть примерно у 85% людей европейского происхождения.',
      'Finds whether red cells carry the D antigen. About 85% of people of European descent have it.',
    ],
    indications: [
      'Беременность и её планирование. Подготовка к операции, переливанию крови или донорству.',
      'Pregnancy and planning for it. Preparing for surgery, a transfusion or blood donation.',
    ],
    preparation: [specialStep.transfusions],
    interpretation: [
      'И положительный, и отрицательный резус — наследственный признак, а не болезнь. При отрицательном резусе беременным проверяют антитела и предлагают профилактику.',
      'Positive and negative are both inherited traits, not illnesses. Rh-negative pregnant women are tested for antibodies and offered prophylaxis.',
    ],
    specimen: specimen.wholeBlood,
    turnaroundDays: 1,
    popularity: 765,
    roubles: 450,
    analytes: [rhFactor],
  },
  {
    code: '3095',
    name: ['Антитела к антигенам эритроцитов', 'Red cell antibody screen'],
    category: category.blood,
    synonyms: [
      'резус-антитела',
      'аллоиммунные антитела',
      'непрямая проба Кумбса',
      'indirect Coombs',
    ],
    description: [
      'Ищет антитела к чужим эритроцитам, включая антирезусные. Они могут разрушать клетки донора или плода.',
      "Looks for antibodies to other people's red cells, including anti-D. They can destroy a donor's or a fetus's cells.",
    ],
    indications: [
      'Беременность, особенно при отрицательном резусе. Подготовка к переливанию крови.',
      'Pregnancy, especially if Rh-negative. Preparing for a transfusion.',
    ],
    preparation: [specialStep.transfusions],
    interpretation: [
      'Если антитела найдены, определяют их вид и титр. После введения антирезусного иммуноглобулина тест бывает положительным до нескольких месяцев.',
      'If antibodies are found, their type and titre are determined. After an anti-D injection the test can be positive for a few months.',
    ],
    specimen: specimen.wholeBlood,
    turnaroundDays: 2,
    popularity: 410,
    roubles: 850,
    analytes: [redCellAntibodies],
  },
  {
    code: '3096',
    name: ['Прямая проба Кумбса', 'Direct Coombs test'],
    category: category.blood,
    synonyms: ['прямой антиглобулиновый тест', 'DAT'],
    description: [
      'Выявляет антитела и белки комплемента, уже прикреплённые к эритроцитам. Помогает понять, разрушает ли их иммунная система.',
      'Detects antibodies and complement already attached to red cells. It helps to show whether the immune system is destroying them.',
    ],
    indications: [
      'Анемия с желтухой и высокими ретикулоцитами. Реакция на переливание крови.',
      'Anaemia with jaundice and high reticulocytes. A transfusion reaction.',
    ],
    preparation: [specialStep.transfusions, step.medicines],
    interpretation: [
      'Положительная проба бывает и без разрушения клеток. Её оценивают вместе с гемоглобином, билирубином и гаптоглобином.',
      'The test can be positive without any cell destruction. It is read with haemoglobin, bilirubin and haptoglobin.',
    ],
    specimen: specimen.wholeBlood,
    turnaroundDays: 2,
    popularity: 140,
    roubles: 1190,
    analytes: [directCoombs],
  },
];
