import type { SampleTest } from '../../sample-test';
import { category, specimen, step } from '../../vocabulary';
import {
  afp,
  beta2Microglobulin,
  ca199,
  ca724,
  cea,
  chromogranin,
} from '../analytes/tumour-markers';
import { specialStep } from '../special-vocabulary';

export const tumourMarkersTests: SampleTest[] = [
  {
    code: '6010',
    name: ['Альфа-фетопротеин (АФП)', 'Alpha-fetoprotein (AFP)'],
    category: category.tumourMarkers,
    synonyms: ['АФП', 'AFP', 'онкомаркер печени'],
    description: [
      'Белок плода, которого у взрослых очень мало. Снова появляется при восстановлении печени и некоторых опухолях.',
      'A fetal protein of which adults have very little. It returns when the liver regenerates and in some tumours.',
    ],
    indications: [
      'Наблюдение при циррозе и хронических болезнях печени вместе с УЗИ. Контроль лечения опухолей печени и яичек.',
      'Surveillance in cirrhosis and chronic liver disease, with ultrasound. Following treatment of liver and testicular tumours.',
    ],
    preparation: [step.fast4, specialStep.biotin],
    interpretation: [
      'Интервал не относится к беременным и младенцам. Результат в интервале не исключает опухоль.',
      'The range does not apply to pregnant women or infants. A result in range does not rule out a tumour.',
    ],
    specimen: specimen.serum,
    turnaroundDays: 1,
    popularity: 465,
    roubles: 590,
    analytes: [afp],
  },
  {
    code: '6011',
    name: ['Раково-эмбриональный антиген (РЭА)', 'Carcinoembryonic antigen (CEA)'],
    category: category.tumourMarkers,
    synonyms: ['РЭА', 'CEA', 'онкомаркер кишечника'],
    description: [
      'Белок, который вырабатывают некоторые опухоли, чаще всего толстой кишки. В небольшом количестве он есть у всех.',
      'A protein made by some tumours, most often of the colon. Everyone has a small amount.',
    ],
    indications: [
      'Наблюдение до и после лечения рака толстой кишки. Для скрининга здоровых людей не подходит.',
      'Follow-up before and after bowel cancer treatment. It is not suited to screening healthy people.',
    ],
    preparation: [step.fast4, step.noSmoking, specialStep.biotin],
    interpretation: [
      'У курильщиков уровень выше. Устойчивый рост в нескольких пробах значит больше одного результата.',
      'Smokers have higher levels. A steady rise over several samples means more than one result.',
    ],
    specimen: specimen.serum,
    turnaroundDays: 1,
    popularity: 505,
    roubles: 790,
    analytes: [cea],
  },
  {
    code: '6012',
    name: ['CA 19-9', 'CA 19-9'],
    category: category.tumourMarkers,
    synonyms: ['СА 19-9', 'онкомаркер поджелудочной железы'],
    description: [
      'Антиген клеток поджелудочной железы и жёлчных путей. Его уровень растёт и при опухолях, и при воспалении.',
      'An antigen of pancreatic and bile duct cells. It rises both with tumours and with inflammation.',
    ],
    indications: [
      'Контроль лечения опухолей поджелудочной железы и жёлчных путей. Для скрининга не используется.',
      'Following treatment of pancreatic and bile duct tumours. It is not used for screening.',
    ],
    preparation: [step.fast4, specialStep.biotin],
    interpretation: [
      'Застой жёлчи может сильно повысить маркер без опухоли. У 5–10% людей он не вырабатывается вовсе.',
      'Blocked bile flow can raise it greatly without any tumour. Between 5 and 10% of people do not make it at all.',
    ],
    specimen: specimen.serum,
    turnaroundDays: 1,
    popularity: 485,
    roubles: 890,
    analytes: [ca199],
  },
  {
    code: '6013',
    name: ['CA 72-4', 'CA 72-4'],
    category: category.tumourMarkers,
    synonyms: ['СА 72-4', 'онкомаркер желудка'],
    description: [
      'Белок, который выделяют некоторые опухоли желудка и яичников. Обычно его измеряют вместе с РЭА.',
      'A protein released by some stomach and ovarian tumours. It is usually measured with CEA.',
    ],
    indications: [
      'Наблюдение при уже выявленном раке желудка. Гастроскопию анализ не заменяет.',
      'Following a stomach cancer that is already known. It does not replace gastroscopy.',
    ],
    preparation: [step.fast4, specialStep.biotin],
    interpretation: [
      'Разовое повышение нередко бывает у здоровых людей. Сравнивают результаты, полученные одним методом.',
      'A one-off rise is not rare in healthy people. Results are compared only within one method.',
    ],
    specimen: specimen.serum,
    turnaroundDays: 2,
    popularity: 260,
    roubles: 1190,
    analytes: [ca724],
  },
  {
    code: '6014',
    name: ['Хромогранин A', 'Chromogranin A'],
    category: category.tumourMarkers,
    synonyms: ['CgA', 'хромогранин'],
    description: [
      'Белок, который нейроэндокринные клетки выделяют вместе с гормонами. Служит маркером опухолей из этих клеток.',
      'A protein that neuroendocrine cells release along with hormones. It is a marker of tumours of these cells.',
    ],
    indications: [
      'Наблюдение при нейроэндокринной опухоли. Оценка ответа на её лечение.',
      'Following a neuroendocrine tumour. Judging its response to treatment.',
    ],
    preparation: [step.fast8, specialStep.acidBlockers],
    interpretation: [
      'Лекарства, снижающие кислотность, повышают уровень в несколько раз. Результаты разных методов несопоставимы.',
      'Acid-lowering medicines raise the level severalfold. Results from different methods cannot be compared.',
    ],
    specimen: specimen.serum,
    turnaroundDays: 7,
    popularity: 115,
    roubles: 4990,
    analytes: [chromogranin],
  },
  {
    code: '6015',
    name: ['Бета-2-микроглобулин', 'Beta-2 microglobulin'],
    category: category.tumourMarkers,
    synonyms: ['B2M', 'β2-микроглобулин'],
    description: [
      'Белок поверхности клеток, которого особенно много на лимфоцитах. Из крови его удаляют почки.',
      'A cell surface protein that is most plentiful on lymphocytes. The kidneys clear it from the blood.',
    ],
    indications: [
      'Определение стадии и прогноза при миеломе и лимфомах. Наблюдение при длительном диализе.',
      'Staging and outlook in myeloma and lymphoma. Follow-up during long-term dialysis.',
    ],
    preparation: [step.fast4],
    interpretation: [
      'Результат всегда сопоставляют с креатинином. Для первичного поиска опухоли он не подходит.',
      'It is always compared with creatinine. It is not suited to looking for a tumour in the first place.',
    ],
    specimen: specimen.serum,
    turnaroundDays: 2,
    popularity: 128,
    roubles: 1190,
    analytes: [beta2Microglobulin],
  },
];
