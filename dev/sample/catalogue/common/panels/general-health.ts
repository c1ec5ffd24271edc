import type { SampleTest } from '../../sample-test';
import { category, step } from '../../vocabulary';
import { bloodCount, differential, lipidProfile, urinalysis } from '../analyte-sets';
import { amylase } from '../analytes/digestion';
import { calcium, magnesium, potassium, sodium } from '../analytes/electrolytes';
import { glucose, hba1c } from '../analytes/glucose';
import { creatineKinase } from '../analytes/heart';
import { crp } from '../analytes/inflammation';
import { ferritin, iron } from '../analytes/iron';
import { creatinine, urea, uricAcid } from '../analytes/kidneys';
import { cholesterol, triglycerides } from '../analytes/lipids';
import {
  alkalinePhosphatase,
  alt,
  ast,
  directBilirubin,
  ggt,
  totalBilirubin,
} from '../analytes/liver';
import { albumin, totalProtein } from '../analytes/proteins';
import { tsh } from '../analytes/thyroid';
import { vitaminB12, vitaminD } from '../analytes/vitamins';
import { specialSpecimen, specialStep } from '../special-vocabulary';

export const generalHealthPanels: SampleTest[] = [
  {
    code: '7101',
    name: ['Биохимический анализ крови, 20 показателей', 'Blood chemistry, 20 values'],
    category: category.checkUps,
    synonyms: ['биохимия расширенная', 'comprehensive metabolic panel'],
    description: [
      'Двадцать показателей работы печени, почек и поджелудочной железы, обмена веществ и минералов. Все измеряют за одно взятие крови.',
      'Twenty measures of the liver, kidneys, pancreas, metabolism and minerals. All come from one blood draw.',
    ],
    indications: [
      'Подробная проверка при неясных жалобах. Наблюдение при хронических болезнях и приёме нескольких лекарств.',
      'A thorough check for unclear symptoms. Follow-up in chronic illness or when taking several medicines.',
    ],
    preparation: [step.fast8, specialStep.morning, step.calmEve, specialStep.noMeat],
    interpretation: [
      'Интервал обычно охватывает 95% здоровых людей, поэтому из двадцати значений одно нередко выходит за него случайно. Врач смотрит на сочетание и величину отклонений.',
      'A range usually covers 95% of healthy people, so one value in twenty often falls outside by chance. The doctor looks at the pattern and size of changes.',
    ],
    specimen: specialSpecimen.venousBlood,
    turnaroundDays: 1,
    popularity: 835,
    roubles: 4990,
    analytes: [
      glucose,
      totalProtein,
      albumin,
      totalBilirubin,
      directBilirubin,
      alt,
      ast,
      ggt,
      alkalinePhosphatase,
      amylase,
      creatinine,
      urea,
      uricAcid,
      cholesterol,
      triglycerides,
      iron,
      calcium,
      sodium,
      potassium,
      crp,
    ],
  },
  {
    code: '7100',
    name: ['Биохимический анализ крови, базовый', 'Basic blood chemistry'],
    category: category.checkUps,
    synonyms: ['биохимия', 'биохимия крови', 'БАК', 'basic metabolic panel'],
    description: [
      'Восемь основных показателей печени, почек, сахара и холестерина. Этот набор чаще всего назначает терапевт.',
      'Eight core measures of the liver, kidneys, sugar and cholesterol. It is the set that a family doctor orders most.',
    ],
    indications: [
      'Профилактический осмотр. Проверка перед началом длительного лечения.',
      'A routine check-up. A check before starting long-term treatment.',
    ],
    preparation: [step.fast8, step.calmEve, specialStep.noMeat],
    interpretation: [
      'Показатели читают группами: АЛТ, АСТ и билирубин относятся к печени, креатинин и мочевина — к почкам. Отклонение подсказывает, что проверить подробнее.',
      'The values are read in groups: ALT, AST and bilirubin for the liver, creatinine and urea for the kidneys. A change suggests what to check further.',
    ],
    specimen: specialSpecimen.venousBlood,
    turnaroundDays: 1,
    popularity: 940,
    roubles: 1990,
    analytes: [glucose, totalProtein, totalBilirubin, alt, ast, creatinine, urea, cholesterol],
  },
  {
    code: '7102',
    name: ['Ежегодный чекап', 'Annual check-up'],
    category: category.checkUps,
    synonyms: ['чек-ап', 'диспансеризация', 'профосмотр', 'health check'],
    description: [
      'Кровь, моча, сахар, холестерин, печень, почки, щитовидная железа и запас железа. Ищет частые нарушения, которые долго не дают симптомов.',
      'Blood, urine, sugar, cholesterol, liver, kidneys, thyroid and iron stores. It looks for common problems that long cause no symptoms.',
    ],
    indications: [
      'Плановая проверка у взрослых. Подготовка к приёму терапевта.',
      'A planned check for adults. Preparing to see a family doctor.',
    ],
    preparation: [
      step.fast8,
      specialStep.morning,
      step.calmEve,
      specialStep.biotin,
      step.morningUrine,
      specialStep.notInPeriod,
    ],
    interpretation: [
      'Сравнение с прошлыми годами часто полезнее одного результата. Анализы не заменяют измерение давления и скрининг рака по возрасту.',
      'Comparing with past years often tells more than one result. The tests do not replace blood pressure checks or cancer screening for your age.',
    ],
    specimen: specialSpecimen.bloodAndUrine,
    turnaroundDays: 1,
    popularity: 865,
    roubles: 4190,
    analytes: [
      ...bloodCount,
      glucose,
      hba1c,
      ...lipidProfile,
      alt,
      creatinine,
      tsh,
      ferritin,
      ...urinalysis,
    ],
  },
  {
    code: '7103',
    name: ['Обследование при постоянной усталости', 'Tiredness panel'],
    category: category.checkUps,
    synonyms: ['слабость', 'упадок сил', 'fatigue'],
    description: [
      'Ищет частые телесные причины усталости: анемию, дефициты, воспаление, нарушения сахара и щитовидной железы. Проверяет также печень и почки.',
      'Looks for common physical causes of tiredness: anaemia, deficiencies, inflammation, and sugar or thyroid problems. It checks the liver and kidneys too.',
    ],
    indications: [
      'Усталость дольше месяца, которая не проходит после отдыха. Сонливость и снижение выносливости.',
      'Tiredness for over a month that rest does not relieve. Sleepiness and reduced stamina.',
    ],
    preparation: [
      step.fast8,
      specialStep.morning,
      step.calmEve,
      specialStep.biotin,
      specialStep.iron,
    ],
    interpretation: [
      'Результаты в интервалах не означают, что причины нет. Нарушения сна, тревога и депрессия в анализах не видны.',
      'Results in range do not mean there is no cause. Sleep disorders, anxiety and depression do not show in blood tests.',
    ],
    specimen: specialSpecimen.venousBlood,
    turnaroundDays: 1,
    popularity: 672,
    roubles: 5190,
    analytes: [
      ...bloodCount,
      ferritin,
      tsh,
      glucose,
      vitaminB12,
      vitaminD,
      crp,
      creatinine,
      alt,
      calcium,
    ],
  },
  {
    code: '7104',
    name: ['Чекап для занимающихся спортом', 'Sports check-up'],
    category: category.checkUps,
    synonyms: ['фитнес', 'спортсмен', 'athlete panel'],
    description: [
      'Оценивает перенос кислорода, запас железа, мышечные ферменты и электролиты. Даёт исходные значения для сравнения в течение сезона.',
      'Assesses oxygen transport, iron stores, muscle enzymes and electrolytes. It gives a baseline to compare through the season.',
    ],
    indications: [
      'Рост тренировочных нагрузок. Падение результатов и медленное восстановление.',
      'A growing training load. Falling performance and slow recovery.',
    ],
    preparation: [step.fast8, specialStep.noTraining, specialStep.noMeat, specialStep.supplements],
    interpretation: [
      'У тренированных людей креатинин и креатинкиназа часто выше обычного. Анализы не заменяют ЭКГ и допуск врача.',
      'Trained people often have higher creatinine and creatine kinase. The tests do not replace an ECG or medical clearance.',
    ],
    specimen: specialSpecimen.venousBlood,
    turnaroundDays: 1,
    popularity: 382,
    roubles: 4990,
    analytes: [
      ...bloodCount,
      ferritin,
      creatineKinase,
      alt,
      ast,
      creatinine,
      urea,
      glucose,
      sodium,
      potassium,
      magnesium,
      vitaminD,
    ],
  },
  {
    code: '7107',
    name: ['Общие анализы крови и мочи для ребёнка', "Child's blood and urine check"],
    category: category.checkUps,
    synonyms: ['детский чекап', 'в детский сад', 'в школу'],
    description: [
      'Анализ крови с лейкоцитарной формулой, глюкоза и общий анализ мочи. Основной набор для осмотра у педиатра.',
      'A blood count with differential, glucose and urinalysis. It is the basic set for a paediatric visit.',
    ],
    indications: [
      'Оформление в детский сад, школу или секцию. Для младенца перерыв в кормлении согласуйте с педиатром.',
      'Starting nursery, school or a sports club. For a baby, agree the gap in feeding with the paediatrician.',
    ],
    preparation: [step.fast4, step.morningUrine],
    interpretation: [
      'Детские значения заметно отличаются от взрослых и меняются с возрастом. Если интервала для возраста нет, результат оценивает педиатр.',
      "Children's values differ markedly from adults' and change with age. Where there is no range for the age, the paediatrician judges the result.",
    ],
    specimen: specialSpecimen.bloodAndUrine,
    turnaroundDays: 1,
    popularity: 602,
    roubles: 990,
    analytes: [...bloodCount, ...differential, glucose, ...urinalysis],
  },
];
