import type { SampleTest } from '../../sample-test';
import { category, specimen, step } from '../../vocabulary';
import { betaCtx, osteocalcin, pth } from '../analytes/bones';
import { specialStep } from '../special-vocabulary';

export const bonesTests: SampleTest[] = [
  {
    code: '2100',
    name: ['Паратгормон', 'Parathyroid hormone (PTH)'],
    category: category.hormones,
    synonyms: ['ПТГ', 'паратиреоидный гормон', 'PTH'],
    description: [
      'Гормон паращитовидных желёз, который удерживает кальций крови. Когда кальция мало, гормон забирает его из костей и сберегает в почках.',
      'The hormone of the parathyroid glands that maintains blood calcium. When calcium is short, it draws more from bone and saves it in the kidneys.',
    ],
    indications: [
      'Отклонения кальция или фосфора, остеопороз, камни в почках. Наблюдение при хронической болезни почек.',
      'Unusual calcium or phosphate, osteoporosis or kidney stones. Following chronic kidney disease.',
    ],
    preparation: [step.fast8, specialStep.morning, specialStep.biotin],
    interpretation: [
      'Результат читают с кальцием из той же пробы и витамином D. При высоком кальции даже значение в интервале может быть избыточным.',
      'It is read with calcium from the same sample and with vitamin D. When calcium is high, even a value in range may be too much.',
    ],
    specimen: specimen.serum,
    turnaroundDays: 1,
    popularity: 595,
    roubles: 890,
    analytes: [pth],
  },
  {
    code: '2101',
    name: ['Остеокальцин', 'Osteocalcin'],
    category: category.blood,
    synonyms: ['маркер костеобразования', 'bone Gla protein'],
    description: [
      'Белок, который вырабатывают клетки, строящие кость. Отражает скорость обновления костной ткани.',
      'A protein made by bone-building cells. It reflects how fast bone is renewed.',
    ],
    indications: [
      'Оценка ответа на лечение остеопороза. Долгий приём глюкокортикоидов.',
      'Judging the response to osteoporosis treatment. Long corticosteroid use.',
    ],
    preparation: [step.fast8, specialStep.morning, specialStep.biotin],
    interpretation: [
      'Анализ не заменяет измерение плотности костей. Полезнее всего сравнение с уровнем до лечения.',
      'It does not replace a bone density scan. It is most useful beside the level before treatment.',
    ],
    specimen: specimen.serum,
    turnaroundDays: 2,
    popularity: 185,
    roubles: 950,
    analytes: [osteocalcin],
  },
  {
    code: '2102',
    name: ['С-концевой телопептид коллагена (Beta-CrossLaps)', 'Collagen C-telopeptide (beta-CTX)'],
    category: category.blood,
    synonyms: ['бета-кросслапс', 'Beta-CrossLaps', 'CTX'],
    description: [
      'Фрагмент коллагена, который попадает в кровь при разрушении старой кости. Меняется раньше, чем её плотность.',
      'A collagen fragment released as old bone is broken down. It changes sooner than bone density does.',
    ],
    indications: [
      'Перед началом лечения остеопороза и через три месяца. Наблюдение во время перерыва в лечении.',
      'Before osteoporosis treatment and three months into it. Follow-up during a treatment break.',
    ],
    preparation: [step.fast8, specialStep.earlyMorning, specialStep.biotin],
    interpretation: [
      'Заметное снижение от исходного уровня говорит, что разрушение кости замедлилось. Сравнивать можно только утренние пробы натощак.',
      'A clear fall from baseline shows that bone breakdown has slowed. Only fasting morning samples can be compared.',
    ],
    specimen: specimen.serum,
    turnaroundDays: 2,
    popularity: 215,
    roubles: 1190,
    analytes: [betaCtx],
  },
];
