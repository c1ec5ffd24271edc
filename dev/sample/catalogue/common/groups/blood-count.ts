import type { SampleTest } from '../../sample-test';
import { category, specimen, step } from '../../vocabulary';
import { bloodCount, differential } from '../analyte-sets';
import { esr, haemoglobin, mpv, platelets, reticulocytes } from '../analytes/blood-count';

export const bloodCountTests: SampleTest[] = [
  {
    code: '1005',
    name: ['Общий анализ крови', 'Complete blood count'],
    category: category.blood,
    synonyms: ['ОАК', 'клинический анализ крови', 'гемограмма', 'CBC', 'full blood count'],
    description: [
      'Подсчёт эритроцитов, лейкоцитов и тромбоцитов с измерением гемоглобина и размера клеток. С этого анализа начинается почти любое обследование.',
      'Counts red cells, white cells and platelets, and measures haemoglobin and cell size. Almost every work-up starts with it.',
    ],
    indications: [
      'Слабость, бледность, температура, синяки или кровоточивость. Также сдают при профилактическом осмотре и перед операцией.',
      'Tiredness, pallor, fever, bruising or bleeding. It is also part of routine check-ups and of preparing for surgery.',
    ],
    preparation: [step.fast4, step.calmEve],
    interpretation: [
      'Показатели читают вместе: например, размер эритроцитов помогает понять причину низкого гемоглобина. Небольшое отклонение одного числа бывает и у здоровых людей.',
      'The values are read together: red cell size, for example, helps to explain a low haemoglobin. One value slightly out of range also occurs in healthy people.',
    ],
    specimen: specimen.wholeBlood,
    turnaroundDays: 1,
    popularity: 1000,
    roubles: 390,
    analytes: [...bloodCount],
  },
  {
    code: '1006',
    name: [
      'Общий анализ крови с лейкоцитарной формулой и СОЭ',
      'Complete blood count with differential and ESR',
    ],
    category: category.blood,
    synonyms: ['развёрнутый анализ крови', 'ОАК с формулой', 'CBC with differential'],
    description: [
      'К подсчёту клеток добавлены пять видов лейкоцитов и скорость оседания эритроцитов. Так видны и состояние кроветворения, и признаки воспаления.',
      'Adds the five kinds of white cell and the sedimentation rate to the cell count. It shows both blood production and signs of inflammation.',
    ],
    indications: [
      'Температура, затяжная простуда, увеличенные лимфоузлы. Нужен перед госпитализацией и для контроля лечения.',
      'Fever, a lingering cold or swollen lymph nodes. It is needed before a hospital stay and to follow treatment.',
    ],
    preparation: [step.fast4, step.calmEve],
    interpretation: [
      'Абсолютное число клеток говорит больше, чем их доля в процентах. После инфекции показатели возвращаются к обычным за несколько недель.',
      'Absolute counts say more than percentages. After an infection the values take a few weeks to settle.',
    ],
    specimen: specimen.wholeBlood,
    turnaroundDays: 1,
    popularity: 970,
    roubles: 790,
    analytes: [...bloodCount, ...differential, esr],
  },
  {
    code: '1008',
    name: ['Скорость оседания эритроцитов (СОЭ)', 'Erythrocyte sedimentation rate (ESR)'],
    category: category.blood,
    synonyms: ['СОЭ', 'РОЭ', 'СОЭ по Вестергрену', 'sed rate'],
    description: [
      'Показывает, на сколько миллиметров эритроциты оседают за час. Белки воспаления склеивают клетки и ускоряют оседание.',
      'Shows how many millimetres red cells settle in an hour. Inflammatory proteins make the cells stack and sink faster.',
    ],
    indications: [
      'Длительная температура, боль в суставах и мышцах. Помогает следить за ревматическими болезнями.',
      'Prolonged fever, or joint and muscle pain. It helps to follow rheumatic disease.',
    ],
    preparation: [step.fast4],
    interpretation: [
      'СОЭ меняется медленно и не указывает на место воспаления. Она растёт с возрастом, при беременности и анемии.',
      'ESR changes slowly and does not show where inflammation is. It rises with age, in pregnancy and in anaemia.',
    ],
    specimen: specimen.wholeBlood,
    turnaroundDays: 1,
    popularity: 860,
    roubles: 250,
    analytes: [esr],
  },
  {
    code: '1009',
    name: ['Ретикулоциты', 'Reticulocyte count'],
    category: category.blood,
    synonyms: ['молодые эритроциты', 'RET', 'retics'],
    description: [
      'Ретикулоциты — молодые эритроциты, только что вышедшие из костного мозга. Их число отражает скорость обновления красной крови.',
      'Reticulocytes are young red cells that have just left the bone marrow. Their number shows how fast red cells are being replaced.',
    ],
    indications: [
      'Поиск причины анемии. Проверка ответа на лечение железом или витамином B12.',
      'Looking for the cause of anaemia. Checking the response to iron or vitamin B12.',
    ],
    preparation: [step.fast4],
    interpretation: [
      'Число оценивают вместе с гемоглобином. При действенном лечении оно растёт примерно через неделю, раньше гемоглобина.',
      'The count is read with haemoglobin. When treatment works it rises in about a week, before haemoglobin does.',
    ],
    specimen: specimen.wholeBlood,
    turnaroundDays: 1,
    popularity: 430,
    roubles: 390,
    analytes: [reticulocytes],
  },
  {
    code: '1010',
    name: ['Гемоглобин', 'Haemoglobin'],
    category: category.blood,
    synonyms: ['Hb', 'HGB', 'hemoglobin'],
    description: [
      'Белок эритроцитов, который переносит кислород от лёгких к тканям. Для его образования нужно железо.',
      'The red cell protein that carries oxygen from the lungs to the tissues. Making it takes iron.',
    ],
    indications: [
      'Утомляемость, одышка, обильные менструации. Подходит для контроля лечения анемии и перед донорством.',
      'Tiredness, breathlessness or heavy periods. It suits following anaemia treatment and checks before giving blood.',
    ],
    preparation: [step.fast4],
    interpretation: [
      'Значение зависит от пола, возраста и срока беременности. Гемоглобин может оставаться в интервале, когда запасы железа уже исчерпаны.',
      'The level depends on sex, age and the stage of pregnancy. It can stay in range when iron stores are already spent.',
    ],
    specimen: specimen.wholeBlood,
    turnaroundDays: 1,
    popularity: 720,
    roubles: 250,
    analytes: [haemoglobin],
  },
  {
    code: '1011',
    name: ['Тромбоциты', 'Platelet count'],
    category: category.blood,
    synonyms: ['PLT', 'кровяные пластинки', 'thrombocytes'],
    description: [
      'Тромбоциты первыми закрывают повреждение сосуда. Анализ показывает их число и средний объём.',
      'Platelets are the first to plug a damaged vessel. The test gives their number and average size.',
    ],
    indications: [
      'Синяки без причины, носовые кровотечения, кровоточивость дёсен. Контроль при лечении гепарином и химиотерапии.',
      'Unexplained bruises, nosebleeds or bleeding gums. Monitoring during heparin or chemotherapy.',
    ],
    preparation: [step.fast4],
    interpretation: [
      'Число клеток не говорит о том, как они работают. Неожиданно низкий результат проверяют по мазку: тромбоциты могут склеиться в пробирке.',
      'The count does not show how well the cells work. An unexpectedly low result is checked on a film, since platelets can clump in the tube.',
    ],
    specimen: specimen.wholeBlood,
    turnaroundDays: 1,
    popularity: 480,
    roubles: 290,
    analytes: [platelets, mpv],
  },
];
