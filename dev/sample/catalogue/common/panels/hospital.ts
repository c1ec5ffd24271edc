import type { SampleTest } from '../../sample-test';
import { category, specimen, step } from '../../vocabulary';
import { bloodCount, urinalysis } from '../analyte-sets';
import { esr } from '../analytes/blood-count';
import { aboGroup, rhFactor } from '../analytes/blood-group';
import { aptt, fibrinogen, inr, prothrombinTime } from '../analytes/coagulation';
import { glucose } from '../analytes/glucose';
import {
  hbsAntigen,
  hcvAntibodies,
  hivScreen,
  treponemalAntibodies,
} from '../analytes/infection-screening';
import { creatinine, urea } from '../analytes/kidneys';
import { alt, ast, totalBilirubin } from '../analytes/liver';
import { totalProtein } from '../analytes/proteins';
import { specialSpecimen, specialStep } from '../special-vocabulary';

export const hospitalPanels: SampleTest[] = [
  {
    code: '7105',
    name: ['Анализы перед операцией', 'Pre-operative panel'],
    category: category.checkUps,
    synonyms: ['госпитальный комплекс', 'для госпитализации', 'hospital admission'],
    description: [
      'Набор, который обычно просят перед плановой операцией. В нём кровь, моча, биохимия, свёртывание, группа крови и скрининг на ВИЧ, гепатиты и сифилис.',
      'The set usually requested before planned surgery. It holds blood, urine, chemistry, clotting, blood group and screens for HIV, hepatitis and syphilis.',
    ],
    indications: [
      'Плановая операция или госпитализация. Сверьте состав со списком вашей больницы.',
      "Planned surgery or a hospital stay. Check the contents against your hospital's list.",
    ],
    preparation: [
      step.fast8,
      step.calmEve,
      specialStep.biotin,
      specialStep.anticoagulants,
      specialStep.transfusions,
      step.morningUrine,
    ],
    interpretation: [
      'Решение о допуске принимают хирург и анестезиолог. Срок действия результатов устанавливает больница.',
      'The surgeon and anaesthetist decide whether to go ahead. The hospital sets how long results stay valid.',
    ],
    specimen: specialSpecimen.bloodAndUrine,
    turnaroundDays: 2,
    popularity: 792,
    sensitive: true,
    roubles: 5990,
    analytes: [
      ...bloodCount,
      esr,
      glucose,
      totalProtein,
      totalBilirubin,
      alt,
      ast,
      creatinine,
      urea,
      prothrombinTime,
      inr,
      aptt,
      fibrinogen,
      aboGroup,
      rhFactor,
      hivScreen,
      hbsAntigen,
      hcvAntibodies,
      treponemalAntibodies,
      ...urinalysis,
    ],
  },
  {
    code: '7106',
    name: ['ВИЧ, сифилис, гепатиты B и C', 'HIV, syphilis, hepatitis B and C'],
    category: category.checkUps,
    synonyms: ['четыре инфекции', 'госпитальный скрининг', 'blood-borne infections'],
    description: [
      'Скрининг четырёх инфекций, которые передаются через кровь и половым путём. Каждая может годами протекать без симптомов.',
      'Screens for four infections passed by blood and sex. Each can go for years without symptoms.',
    ],
    indications: [
      'Госпитализация, беременность, новый партнёр, контакт с чужой кровью. Если риск был в последние 72 часа, сразу обратитесь к врачу за профилактикой.',
      'A hospital stay, pregnancy, a new partner or contact with blood. If the risk was within the last 72 hours, see a doctor at once for preventive treatment.',
    ],
    preparation: [specialStep.biotin],
    interpretation: [
      'Любой положительный скрининг требует подтверждения. После недавнего риска анализ повторяют в срок, который назовёт врач.',
      'Any positive screen needs confirmation. After a recent risk the tests are repeated when the doctor advises.',
    ],
    specimen: specimen.serum,
    turnaroundDays: 2,
    popularity: 895,
    sensitive: true,
    roubles: 1890,
    analytes: [hivScreen, treponemalAntibodies, hbsAntigen, hcvAntibodies],
  },
];
