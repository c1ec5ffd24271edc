import type { SampleTest } from '../../sample-test';
import { category, step } from '../../vocabulary';
import { antithrombin, lupusAnticoagulant, proteinC, proteinS } from '../analytes/thrombosis';
import { specialSpecimen, specialStep } from '../special-vocabulary';

export const thrombosisTests: SampleTest[] = [
  {
    code: '3010',
    name: ['Антитромбин III', 'Antithrombin III'],
    category: category.blood,
    synonyms: ['АТ III', 'антитромбин 3'],
    description: [
      'Природный белок, который сдерживает свёртывание крови. Через него действует гепарин.',
      'A natural protein that restrains clotting. Heparin works through it.',
    ],
    indications: [
      'Венозный тромбоз в молодом возрасте или у нескольких родственников. Слабый ответ на гепарин.',
      'Venous thrombosis at a young age or in several relatives. A weak response to heparin.',
    ],
    preparation: [step.fast8, specialStep.anticoagulants],
    interpretation: [
      'Значение имеет снижение активности. Его перепроверяют вне острого тромбоза и лечения гепарином.',
      'It is low activity that matters. It is rechecked away from an acute clot and heparin treatment.',
    ],
    specimen: specialSpecimen.citratePlasma,
    turnaroundDays: 1,
    popularity: 405,
    roubles: 550,
    analytes: [antithrombin],
  },
  {
    code: '3011',
    name: ['Протеин C', 'Protein C activity'],
    category: category.blood,
    synonyms: ['протеин Ц', 'protein C'],
    description: [
      'Природный антикоагулянт, который выключает факторы V и VIII. Образуется в печени с участием витамина K.',
      'A natural anticoagulant that switches off factors V and VIII. The liver needs vitamin K to make it.',
    ],
    indications: [
      'Повторные или необъяснимые венозные тромбозы. Известный дефицит у близкого родственника.',
      'Recurrent or unexplained venous clots. A known deficiency in a close relative.',
    ],
    preparation: [step.fast8, specialStep.anticoagulants],
    interpretation: [
      'На фоне варфарина результат занижен и не говорит о наследственном дефиците. У детей активность ниже, чем у взрослых.',
      'On warfarin the result is low and says nothing of an inherited deficiency. Children have lower activity than adults.',
    ],
    specimen: specialSpecimen.citratePlasma,
    turnaroundDays: 4,
    popularity: 205,
    roubles: 1990,
    analytes: [proteinC],
  },
  {
    code: '3012',
    name: ['Протеин S свободный', 'Free protein S'],
    category: category.blood,
    synonyms: ['протеин S', 'protein S'],
    description: [
      'Помощник протеина C в сдерживании свёртывания. Активна только его свободная часть.',
      "Protein C's partner in restraining clotting. Only its free part does this work.",
    ],
    indications: [
      'Поиск наследственной склонности к тромбозам. Обычно назначают вместе с протеином C и антитромбином.',
      'Looking for an inherited tendency to clot. It is usually ordered with protein C and antithrombin.',
    ],
    preparation: [step.fast8, specialStep.anticoagulants],
    interpretation: [
      'При беременности и приёме эстрогенов уровень закономерно снижен. Низкий результат подтверждают повторным анализом.',
      'The level is naturally lower in pregnancy and on oestrogens. A low result is confirmed by a repeat test.',
    ],
    specimen: specialSpecimen.citratePlasma,
    turnaroundDays: 4,
    popularity: 195,
    roubles: 2290,
    analytes: [proteinS],
  },
  {
    code: '3013',
    name: ['Волчаночный антикоагулянт', 'Lupus anticoagulant'],
    category: category.blood,
    synonyms: ['люпус-антикоагулянт', 'LA'],
    description: [
      'Антитела, которые замедляют свёртывание в пробирке, но в организме повышают риск тромбов. Вопреки названию, бывают не только при волчанке.',
      'Antibodies that slow clotting in the tube but raise the risk of clots in the body. Despite the name, they are not limited to lupus.',
    ],
    indications: [
      'Тромбозы или повторные потери беременности. Удлинённое АЧТВ без кровоточивости.',
      'Thrombosis or repeated pregnancy loss. A long APTT without bleeding.',
    ],
    preparation: [step.fast8, specialStep.anticoagulants],
    interpretation: [
      'Положительный результат повторяют не раньше чем через 12 недель. Антикоагулянты могут исказить его в обе стороны.',
      'A positive result is repeated after at least 12 weeks. Anticoagulants can distort it either way.',
    ],
    specimen: specialSpecimen.citratePlasma,
    turnaroundDays: 3,
    popularity: 305,
    roubles: 1190,
    analytes: [lupusAnticoagulant],
  },
];
