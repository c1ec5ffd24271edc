import fc from 'fast-check';
import { highlight } from './highlight';
import { bestMatches, MAX_LIST_ITEMS, searchTests } from './search-tests';
import { buildIndex } from './test-index';

const FERRITIN = 'Ферритин';
const BLOOD_COUNT = 'Клинический анализ крови (без СОЭ)';
const GLUCOSE = 'Исследование уровня глюкозы в крови';
const TSH = 'Тиреотропный гормон';
const VITAMIN_D = '25-OH витамин D';
const FREE_T4 = 'Тироксин свободный';
const ALT = 'Аланинаминотрансфераза';
const AST = 'Аспартатаминотрансфераза';
const IRON_PANEL = 'Ферритин, железо, трансферрин';

// A price list as bare as a lab's can be: no synonyms and no English.
const NAMES = [
  ...[IRON_PANEL, FERRITIN, BLOOD_COUNT, 'Глюкоза в суточной моче', GLUCOSE, 'Сахароза'],
  ...['Антитела к рецепторам ТТГ', TSH, VITAMIN_D, FREE_T4, AST, ALT, 'Витамин B12', 'СА-125'],
  ...['Гемоглобин', 'Мочевая кислота', 'Билирубин непрямой', 'Билирубин прямой', 'Медь', 'Калий'],
  ...['IgE к мёду', 'Берёза, IgЕ', 'Вирус гепатита A в крови', 'Вирус гепатита B', 'Железо'],
  ...['Т-лимфоциты CD4', 'Helicobacter pylori, IgG', 'Гомо\u00adцистеин', 'β-каротин'],
];

const indexOf = (tests) =>
  buildIndex(
    tests.map((test, at) => ({ code: `${1044 + at}`, synonyms: [], popularity: 0, ...test })),
    { sliceMs: 10, pause: async () => undefined },
  );

let index;
beforeAll(async () => {
  index = await indexOf(NAMES.map((name) => ({ name })));
});

const names = (query, within = index) => searchTests(within, query).tests.map(({ name }) => name);
const listed = (query) => searchTests(index, query).list?.items.map(({ tests }) => tests[0]?.name);

test.each([
  ['a code', '1045', FERRITIN],
  ['a name', 'ферритин', FERRITIN],
  ['two letters', 'фе', FERRITIN],
  ['the middle of a word', 'глобин', 'Гемоглобин'],
  ['another word order', 'кислота мочевая', 'Мочевая кислота'],
  ['an inflected phrase', 'сдать анализ на глюкозу', GLUCOSE],
  ['е for ё', 'береза', 'Берёза, IgЕ'],
  ['a short word beside its near twin', 'мед', 'IgE к мёду'],
  ['Cyrillic for Latin', 'В12', 'Витамин B12'],
  ['Latin for Cyrillic', 'ca125', 'СА-125'],
  ['a name with mixed alphabets', 'береза ige', 'Берёза, IgЕ'],
  ['a name with an invisible character', 'гомоцистеин', 'Гомо\u00adцистеин'],
  ['a Greek letter spelt out', 'бета каротин', 'β-каротин'],
  ['a letter named by its sound', 'вит д', VITAMIN_D],
  ['a letter spelt out', 'витамин дэ', VITAMIN_D],
  ['a contraction', 'мочевая к-та', 'Мочевая кислота'],
  ['English', 'uric acid', 'Мочевая кислота'],
  ['an abbreviation', 'ОАК', BLOOD_COUNT],
  ['an abbreviation that another name holds', 'ттг', TSH],
  ['shorthand', 'т4св', FREE_T4],
  ['a lay name', 'сахар', GLUCOSE],
  ['a germ by its Russian name', 'хеликобактер', 'Helicobacter pylori, IgG'],
])('%s is found first, with no correction', (_kind, query, name) => {
  expect(names(query)[0]).toBe(name);
  expect(searchTests(index, query)).toMatchObject({ correction: null, list: null });
});

test.each([
  ['феритин', 'spelling', 'ферритин'],
  ['мочивая кислата', 'spelling', 'мочевая кислота'],
  ['витаминд', 'spelling', 'витамин д'],
  ['athhbnby', 'layout', 'ферритин'],
  ['utvjukj,by', 'layout', 'гемоглобин'],
  ['еыр', 'layout', 'tsh'],
  ['mochevaya kislota', 'transliteration', 'мочевая кислота'],
])('«%s» is corrected, and the answer says so', (typed, kind, query) => {
  expect(searchTests(index, typed)).toMatchObject({ correction: { kind, query }, list: null });
  expect(names(typed)).toEqual(names(query));
});

test.each([
  ['АЛТ', [ALT]],
  ['АСТ', [AST]],
  ['прямой билирубин', ['Билирубин прямой']],
  ['гепатит в', ['Вирус гепатита B']],
  ['т4', [FREE_T4]],
  ['соэ', []],
])('«%s» finds no test that merely looks like it', (query, expected) => {
  expect(names(query)).toEqual(expected);
});

test.each(['zzz', 'qwerty', 'ыыыы', 'купить слона', '%%', '(*', 'ф', ''])(
  '«%s» finds nothing',
  (query) => expect(searchTests(index, query)).toMatchObject({ tests: [], list: null }),
);

test('a word that no test has is left out, and the answer says so', () => {
  expect(searchTests(index, 'ферритин маме').correction).toEqual({
    kind: 'fewer-words',
    query: 'ферритин',
  });
});

describe("a commercial lab's long names", () => {
  const HIV = 'Антитела к ВИЧ 1 и 2 и антиген ВИЧ 1 и 2 (HIV Ag/Ab Combo)';
  const SYPHILIS = 'Антитела к Treponema pallidum, IgM и IgG, суммарные';
  const TOLERANCE = 'Глюкозо-толерантный тест с определением глюкозы натощак';
  const FLORA = 'Дисбактериоз кишечника';
  const TRIMESTER = 'Пренатальный скрининг трисомий: II триместр';
  const OTHERS = ['Анализ кала на простейшие', 'Креатинкиназа'];

  test.each([
    ['глюкозотолер', [TOLERANCE]],
    ['сахарная кривая', [TOLERANCE]],
    ['вич анонимно', [HIV]],
    ['вич сифилис', [HIV, SYPHILIS]],
    ['кал на дисбактериоз', [FLORA]],
    ['скрининг второго триместра', [TRIMESTER]],
    ['100 кл', [HIV]],
    ['антитела анонимно', []],
    ['qq', []],
  ])('answer «%s»', async (query, expected) => {
    const list = [HIV, SYPHILIS, TOLERANCE, FLORA, TRIMESTER, ...OTHERS];
    const lab = await indexOf(list.map((name, at) => ({ name, code: `10${at}КЛ` })));
    expect(bestMatches(searchTests(lab, query)).map(({ name }) => name)).toEqual(expected);
  });
});

test('popularity orders close matches, but an exact name or code still comes first', async () => {
  const lab = await indexOf([
    { name: 'Кальцитонин', code: '1515КЛ' },
    { name: 'Кальций' },
    { name: 'Кальций общий', popularity: 900, synonyms: ['1515'] },
  ]);
  expect(names('кальц', lab)[0]).toBe('Кальций общий');
  expect(names('кальций', lab)[0]).toBe('Кальций');
  expect(names('1515кл', lab)[0]).toBe('Кальцитонин');
});

test("the lab's own synonyms, English names and categories are searched", async () => {
  const lab = await indexOf([
    { name: 'Флороценоз', nameEn: 'Vaginal flora', synonyms: ['Биоценоз'], category: 'Мазки' },
  ]);
  for (const query of ['биоценоз', 'vaginal', 'мазки']) expect(names(query, lab)).toHaveLength(1);
});

describe('a pasted list', () => {
  test.each([
    'ОАК, ферритин, ТТГ, вит Д',
    'Назначено:\n1. ОАК\n2) Ферритин;\n- ттг\n• вит. Д.',
    '1. ОАК 2. феритин 3. ТТГ 4. вит Д',
    'оак ферритин ттг и вит д',
  ])('%j has a match for each item', (text) => {
    expect(listed(text)).toEqual([BLOOD_COUNT, FERRITIN, TSH, VITAMIN_D]);
  });

  test('keeps an item with no match', () => {
    expect(listed('алт,абракадабра,аст')).toEqual([ALT, undefined, AST]);
  });

  test('is not seen in a comma inside one name', () => {
    expect(listed('т4, свободный')).toBeUndefined();
    expect(listed(IRON_PANEL)).toBeUndefined();
    expect(listed('ттг, т4, свободный')).toEqual([TSH, FREE_T4]);
  });

  test('may name a test once for two of its variants', () => {
    expect(listed('билирубин прямой и непрямой')).toEqual([
      'Билирубин прямой',
      'Билирубин непрямой',
    ]);
    expect(listed('гепатит А, В')).toEqual(['Вирус гепатита A в крови', 'Вирус гепатита B']);
  });

  test('also gives the panel that covers all of it', () => {
    expect(listed('железо, ферритин')).toEqual(['Железо', FERRITIN]);
    expect(names('железо, ферритин')).toEqual([IRON_PANEL]);
  });

  test('says how many items were past the limit', () => {
    const text = Array.from({ length: MAX_LIST_ITEMS + 3 }, (_, at) => `тест x${at}`).join('\n');
    expect(searchTests(index, text).list.leftOut).toBe(3);
  });
});

test('the matched words are marked, however they were reached', () => {
  expect(highlight(GLUCOSE, searchTests(index, 'сахар').words)).toEqual([
    { text: 'Исследование уровня ', isMatch: false },
    { text: 'глюкозы', isMatch: true },
    { text: ' в крови', isMatch: false },
  ]);
});

test('any text is answered, with each test at most once', () => {
  const piece = fc.oneof(fc.constantFrom(...NAMES, ', ', ' '), fc.string({ unit: 'binary' }));
  fc.assert(
    fc.property(fc.array(piece), (pieces) => {
      const found = names(pieces.join(''));
      expect(new Set(found).size).toBe(found.length);
    }),
  );
});

test('«ОАК» is not the tree that looks the same in Latin letters', async () => {
  const withOak = await indexOf([{ name: BLOOD_COUNT }, { name: 'Дуб, IgE', nameEn: 'Oak, IgE' }]);
  expect(names('ОАК', withOak)).toEqual([BLOOD_COUNT]);
  expect(names('OAK', withOak).sort()).toEqual(['Дуб, IgE', BLOOD_COUNT]);
});
