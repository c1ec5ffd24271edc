import type { SampleTest } from '../../sample-test';
import { category, specimen, step } from '../../vocabulary';
import {
  complementC3,
  complementC4,
  ecp,
  totalIgA,
  totalIgE,
  totalIgG,
  totalIgM,
} from '../analytes/immunity';
import { specialStep } from '../special-vocabulary';

export const immunityTests: SampleTest[] = [
  {
    code: '3101',
    name: ['Иммуноглобулин E общий', 'Total immunoglobulin E (IgE)'],
    category: category.allergy,
    synonyms: ['IgE общий', 'иммуноглобулин Е', 'total IgE'],
    description: [
      'Суммарное количество антител, участвующих в аллергии и защите от паразитов. Антигистаминные препараты на него не влияют.',
      'The total of the antibodies involved in allergy and in defence against parasites. Antihistamines do not affect it.',
    ],
    indications: [
      'Сезонный насморк, астма, экзема. Подбор дозы некоторых биологических препаратов.',
      'Seasonal rhinitis, asthma or eczema. Choosing the dose of some biological medicines.',
    ],
    preparation: [step.fast4, specialStep.biotin],
    interpretation: [
      'Анализ не называет аллерген, а результат в интервале не исключает аллергию. Для этого измеряют IgE к отдельным аллергенам.',
      'It does not name the allergen, and a result in range does not rule out allergy. IgE to single allergens is measured for that.',
    ],
    specimen: specimen.serum,
    turnaroundDays: 1,
    popularity: 755,
    roubles: 650,
    analytes: [totalIgE],
  },
  {
    code: '3102',
    name: ['Эозинофильный катионный белок', 'Eosinophil cationic protein'],
    category: category.allergy,
    synonyms: ['ЭКБ', 'ECP'],
    description: [
      'Белок, который выделяют активированные эозинофилы. Отражает выраженность воспаления с их участием.',
      'A protein released by activated eosinophils. It reflects how strong the inflammation involving them is.',
    ],
    indications: [
      'Наблюдение при астме и атопическом дерматите. Оценка ответа на противовоспалительное лечение.',
      'Following asthma and atopic dermatitis. Judging the response to anti-inflammatory treatment.',
    ],
    preparation: [step.fast4, step.medicines],
    interpretation: [
      'Повышение не доказывает аллергию и не указывает на её причину. Полезнее следить за изменением у одного человека.',
      'A rise neither proves allergy nor shows its cause. Following the change in one person is more useful.',
    ],
    specimen: specimen.serum,
    turnaroundDays: 2,
    popularity: 365,
    roubles: 1090,
    analytes: [ecp],
  },
  {
    code: '3103',
    name: ['Иммуноглобулин A', 'Immunoglobulin A (IgA)'],
    category: category.immunology,
    synonyms: ['IgA общий', 'total IgA'],
    description: [
      'Антитела, которые защищают слизистые оболочки дыхательных путей и кишечника. Их дефицит — самый частый врождённый иммунодефицит.',
      'The antibodies that guard the lining of the airways and gut. A lack of them is the commonest inborn immune deficiency.',
    ],
    indications: [
      'Частые синуситы, отиты и кишечные инфекции. Обследование на целиакию.',
      'Frequent sinus, ear and gut infections. Testing for coeliac disease.',
    ],
    preparation: [step.fast4],
    interpretation: [
      'При низком IgA тесты на целиакию этого класса могут быть ложноотрицательными. У детей уровень растёт постепенно.',
      'With low IgA, coeliac tests of this class can be falsely negative. In children the level rises gradually.',
    ],
    specimen: specimen.serum,
    turnaroundDays: 1,
    popularity: 435,
    roubles: 390,
    analytes: [totalIgA],
  },
  {
    code: '3104',
    name: ['Иммуноглобулин G', 'Immunoglobulin G (IgG)'],
    category: category.immunology,
    synonyms: ['IgG общий', 'total IgG'],
    description: [
      'Основной класс антител крови, носитель долгой иммунной памяти. Проходит через плаценту и защищает новорождённого.',
      'The main class of antibody in the blood, carrying long-term immunity. It crosses the placenta and protects the newborn.',
    ],
    indications: [
      'Повторные пневмонии и другие бактериальные инфекции. Контроль лечения иммуноглобулином.',
      'Repeated pneumonia and other bacterial infections. Following immunoglobulin treatment.',
    ],
    preparation: [step.fast4],
    interpretation: [
      'Общий уровень не говорит об иммунитете к определённой инфекции. При стойком повышении исследуют белковые фракции.',
      'The total says nothing about immunity to a particular infection. A lasting rise is followed by protein electrophoresis.',
    ],
    specimen: specimen.serum,
    turnaroundDays: 1,
    popularity: 428,
    roubles: 390,
    analytes: [totalIgG],
  },
  {
    code: '3105',
    name: ['Иммуноглобулин M', 'Immunoglobulin M (IgM)'],
    category: category.immunology,
    synonyms: ['IgM общий', 'total IgM'],
    description: [
      'Антитела, которые первыми появляются при встрече с новой инфекцией. Это самые крупные иммуноглобулины.',
      'The antibodies that appear first against a new infection. They are the largest immunoglobulins.',
    ],
    indications: [
      'Частые инфекции, болезни печени с застоем жёлчи. Высокий общий белок без ясной причины.',
      'Frequent infections, or liver disease with poor bile flow. An unexplained high total protein.',
    ],
    preparation: [step.fast4],
    interpretation: [
      'Результат оценивают вместе с IgG и IgA. На возбудителя он не указывает.',
      'It is read with IgG and IgA. It does not identify a pathogen.',
    ],
    specimen: specimen.serum,
    turnaroundDays: 1,
    popularity: 415,
    roubles: 390,
    analytes: [totalIgM],
  },
  {
    code: '3106',
    name: ['Компонент комплемента C3', 'Complement C3'],
    category: category.immunology,
    synonyms: ['C3', 'комплемент C3'],
    description: [
      'Центральный белок системы комплемента, которая помогает уничтожать микробы. Расходуется при некоторых аутоиммунных болезнях.',
      'The central protein of the complement system, which helps to destroy microbes. Some autoimmune diseases use it up.',
    ],
    indications: [
      'Наблюдение при волчанке и гломерулонефрите. Повторные тяжёлые бактериальные инфекции.',
      'Following lupus and glomerulonephritis. Repeated severe bacterial infections.',
    ],
    preparation: [step.fast4],
    interpretation: [
      'Снижение говорит больше, чем повышение. Его оценивают в динамике вместе с C4.',
      'A fall says more than a rise. It is followed over time together with C4.',
    ],
    specimen: specimen.serum,
    turnaroundDays: 2,
    popularity: 165,
    roubles: 550,
    analytes: [complementC3],
  },
  {
    code: '3107',
    name: ['Компонент комплемента C4', 'Complement C4'],
    category: category.immunology,
    synonyms: ['C4', 'комплемент C4'],
    description: [
      'Белок той части комплемента, которую запускают антитела. Его исходный уровень зависит от наследственности.',
      'A protein of the complement pathway that antibodies set off. Its baseline level is partly inherited.',
    ],
    indications: [
      'Повторные отёки без крапивницы. Обследование при волчанке и васкулитах.',
      'Repeated swelling without hives. A work-up for lupus and vasculitis.',
    ],
    preparation: [step.fast4],
    interpretation: [
      'Низкий C4 при отёках — повод исследовать ингибитор C1. У некоторых здоровых людей он снижен всю жизнь.',
      'Low C4 with swelling prompts a test of C1 inhibitor. Some healthy people have a low level all their lives.',
    ],
    specimen: specimen.serum,
    turnaroundDays: 2,
    popularity: 155,
    roubles: 550,
    analytes: [complementC4],
  },
];
