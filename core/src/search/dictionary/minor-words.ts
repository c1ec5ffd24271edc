import { stem } from '../stem';

const list = (words: string): string[] => words.trim().split(/\s+/);
const stems = (words: string): ReadonlySet<string> => new Set(list(words).map(stem));

export const PREPOSITIONS: ReadonlySet<string> = new Set(
  list('в во к ко с со у и или на для по при из от за for of in to and or the with on'),
);

/** Words that people and price lists add or leave out at will. */
export const FILLERS = stems(`
  анализ исследование определение уровень уровня содержание концентрация активность выявление
  обнаружение проведение оценка тест показатель количество подсчет метод диагностика лабораторный
  кровь сыворотка сывороточный плазма венозная вена периферическая человека класс
  сдать сдача проверить проверка узнать хочу нужно нужен надо где как сколько стоит цена стоимость
  срочно cito натощак норма
  test analysis level blood serum plasma check price
`);

/** Words for the variant that is meant when none is named. */
export const USUAL_VARIANTS = stems(`
  общий суммарный количественный количественно качественный качественно скрининг комплекс
  комплексный профиль панель обследование вирус гормон инфекция возбудитель
  total screening panel profile virus hormone quantitative qualitative
`);

/** Nouns that a single letter follows as a name. */
export const LETTERED_NOUNS = stems(`
  витамин вит гепатит геп грипп группа тип класс протеин цистатин иммуноглобулин ингибин паратиф
  аполипопротеин апо соматомедин токсин vitamin vit hepatitis hep protein
`);

/** Words that narrow a test down and name none, so a comma before them starts no new item. */
export const QUALIFIERS = stems(`
  свободный своб св общий общ прямой непрямой связанный ионизированный суммарный развернутый
  расширенный базовый количественный количественно колич кол качественный качественно кач
  высокочувствительный ультрачувствительный суточный разовый скрининг авидность генотип
  антитела антиген ат igg igm iga ige днк рнк пцр ифа кровь сыворотка плазма моча слюна соскоб
  free total direct ionized quantitative qualitative antibodies dna rna pcr blood serum urine
`);

/** Words that exclude each other, so that «билирубин общий и прямой» is two tests. */
export const ALTERNATIVES = [
  stems('общий общ свободный своб св прямой непрямой связанный ионизированный total free direct'),
  stems('iga ige igg igm'),
  stems('a b c d e g k m'),
];
