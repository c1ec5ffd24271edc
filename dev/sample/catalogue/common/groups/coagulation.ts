import type { SampleTest } from '../../sample-test';
import { category, step } from '../../vocabulary';
import {
  aptt,
  dDimer,
  factorIX,
  factorVIII,
  fibrinogen,
  inr,
  prothrombinTime,
  thrombinTime,
} from '../analytes/coagulation';
import { specialSpecimen, specialStep } from '../special-vocabulary';

export const coagulationTests: SampleTest[] = [
  {
    code: '3001',
    name: ['Протромбиновое время и МНО', 'Prothrombin time and INR'],
    category: category.blood,
    synonyms: ['МНО', 'протромбин', 'ПТИ', 'INR'],
    description: [
      'Показывает, за сколько секунд сворачивается плазма после добавления тканевого фактора. МНО — тот же результат в виде, сравнимом между лабораториями.',
      'Shows how many seconds plasma takes to clot once tissue factor is added. INR is the same result in a form comparable between laboratories.',
    ],
    indications: [
      'Подбор дозы варфарина. Также кровоточивость, болезни печени и подготовка к операции.',
      'Adjusting the dose of warfarin. Also bleeding, liver disease and planned surgery.',
    ],
    preparation: [step.fast4, specialStep.anticoagulants],
    interpretation: [
      'Указанный интервал — для людей, не принимающих варфарин. При лечении врач задаёт свою, более высокую цель; не меняйте дозу самостоятельно.',
      'The range shown is for people who do not take warfarin. On treatment the doctor sets a higher target; do not change the dose on your own.',
    ],
    specimen: specialSpecimen.citratePlasma,
    turnaroundDays: 1,
    popularity: 805,
    roubles: 390,
    analytes: [prothrombinTime, inr],
  },
  {
    code: '3002',
    name: [
      'АЧТВ (активированное частичное тромбопластиновое время)',
      'Activated partial thromboplastin time (APTT)',
    ],
    category: category.blood,
    synonyms: ['АЧТВ', 'АПТВ', 'APTT'],
    description: [
      'Время свёртывания плазмы по внутреннему пути. Чувствительно к нехватке факторов VIII, IX и XI.',
      'The time that plasma takes to clot by the intrinsic pathway. It is sensitive to a lack of factors VIII, IX and XI.',
    ],
    indications: [
      'Синяки и долгие кровотечения, подготовка к операции. Контроль лечения нефракционированным гепарином.',
      'Bruising, prolonged bleeding or planned surgery. Monitoring unfractionated heparin.',
    ],
    preparation: [step.fast4, specialStep.anticoagulants],
    interpretation: [
      'Чем больше время, тем медленнее образуется сгусток в пробирке. Удлинение не всегда означает риск кровотечения, поэтому его причину уточняют.',
      'The longer the time, the more slowly a clot forms in the tube. A long time does not always mean a bleeding risk, so its cause is looked into.',
    ],
    specimen: specialSpecimen.citratePlasma,
    turnaroundDays: 1,
    popularity: 710,
    roubles: 320,
    analytes: [aptt],
  },
  {
    code: '3003',
    name: ['Тромбиновое время', 'Thrombin time'],
    category: category.blood,
    synonyms: ['ТВ', 'thrombin clotting time'],
    description: [
      'Оценивает последний этап свёртывания — превращение фибриногена в фибрин. Зависит от количества и качества фибриногена.',
      'Checks the last step of clotting, when fibrinogen turns into fibrin. It depends on the amount and quality of fibrinogen.',
    ],
    indications: [
      'Удлинённые АЧТВ и протромбиновое время. Подозрение на нарушение фибриногена.',
      'A long APTT and prothrombin time. A suspected fibrinogen disorder.',
    ],
    preparation: [step.fast4, specialStep.anticoagulants],
    interpretation: [
      'Результат читают вместе с фибриногеном. Даже следы гепарина или дабигатрана сильно удлиняют время.',
      'It is read with fibrinogen. Even traces of heparin or dabigatran lengthen it greatly.',
    ],
    specimen: specialSpecimen.citratePlasma,
    turnaroundDays: 1,
    popularity: 545,
    roubles: 350,
    analytes: [thrombinTime],
  },
  {
    code: '3004',
    name: ['Фибриноген', 'Fibrinogen'],
    category: category.blood,
    synonyms: ['фактор I', 'фибриноген по Клауссу'],
    description: [
      'Белок печени, из которого образуются нити кровяного сгустка. Его становится больше при воспалении.',
      'The liver protein from which the threads of a clot are made. Inflammation increases it.',
    ],
    indications: [
      'Кровоточивость, болезни печени, подготовка к операции или родам. Входит в коагулограмму.',
      'Bleeding, liver disease, or preparing for surgery or birth. It is part of a coagulation screen.',
    ],
    preparation: [step.fast4, specialStep.anticoagulants],
    interpretation: [
      'При беременности фибриноген закономерно растёт, и обычный интервал не подходит. Выраженное снижение повышает риск кровотечения.',
      'Fibrinogen rises naturally in pregnancy, when the usual range does not apply. A marked fall raises the risk of bleeding.',
    ],
    specimen: specialSpecimen.citratePlasma,
    turnaroundDays: 1,
    popularity: 715,
    roubles: 350,
    analytes: [fibrinogen],
  },
  {
    code: '3005',
    name: ['D-димер', 'D-dimer'],
    category: category.blood,
    synonyms: ['Д-димер', 'димер фибрина'],
    description: [
      'Фрагмент, который остаётся после растворения сгустка. Показывает, что где-то в организме образуется и распадается фибрин.',
      'A fragment left when a clot dissolves. It shows that fibrin is forming and breaking down somewhere in the body.',
    ],
    indications: [
      'Исключение тромбоза, когда врач считает его маловероятным. При внезапной одышке или отёке одной ноги нужна срочная помощь.',
      'Ruling out thrombosis when a doctor thinks it unlikely. Sudden breathlessness or one swollen leg needs urgent care.',
    ],
    preparation: [step.fast4, specialStep.anticoagulants],
    interpretation: [
      'Повышение не доказывает тромбоз: у него много причин. При беременности и после 50 лет используют другие пороги.',
      'A rise does not prove thrombosis, as it has many causes. Different cut-offs apply in pregnancy and after the age of 50.',
    ],
    specimen: specialSpecimen.citratePlasma,
    turnaroundDays: 1,
    popularity: 685,
    roubles: 1390,
    analytes: [dDimer],
  },
  {
    code: '3006',
    name: ['Фактор свёртывания VIII', 'Coagulation factor VIII'],
    category: category.blood,
    synonyms: ['фактор 8', 'антигемофильный глобулин A'],
    description: [
      'Измеряет активность белка, которого не хватает при гемофилии A. В крови его защищает фактор Виллебранда.',
      'Measures the activity of the protein that is lacking in haemophilia A. In the blood, von Willebrand factor protects it.',
    ],
    indications: [
      'Удлинённое АЧТВ, кровоизлияния в суставы и мышцы. Гемофилия у родственников и контроль её лечения.',
      'A long APTT, or bleeding into joints and muscles. Haemophilia in relatives, and following its treatment.',
    ],
    preparation: [step.fast8, step.calmEve, specialStep.rest, specialStep.anticoagulants],
    interpretation: [
      'Результат выражают в процентах от средней активности у здоровых людей. Стресс и воспаление могут скрыть лёгкий дефицит.',
      'The result is a percentage of average activity in healthy people. Stress and inflammation can hide a mild deficiency.',
    ],
    specimen: specialSpecimen.citratePlasma,
    turnaroundDays: 4,
    popularity: 120,
    roubles: 1290,
    analytes: [factorVIII],
  },
  {
    code: '3007',
    name: ['Фактор свёртывания IX', 'Coagulation factor IX'],
    category: category.blood,
    synonyms: ['фактор 9', 'фактор Кристмаса'],
    description: [
      'Измеряет активность белка, которого не хватает при гемофилии B. Печень вырабатывает его с участием витамина K.',
      'Measures the activity of the protein that is lacking in haemophilia B. The liver needs vitamin K to make it.',
    ],
    indications: [
      'Удлинённое АЧТВ при обычном факторе VIII. Гемофилия B в семье.',
      'A long APTT with factor VIII in range. Haemophilia B in the family.',
    ],
    preparation: [step.fast8, specialStep.anticoagulants],
    interpretation: [
      'Варфарин снижает активность фактора. У детей первых месяцев жизни она ниже, чем у взрослых.',
      "Warfarin lowers the factor's activity. Babies in their first months have lower activity than adults.",
    ],
    specimen: specialSpecimen.citratePlasma,
    turnaroundDays: 4,
    popularity: 105,
    roubles: 1290,
    analytes: [factorIX],
  },
];
