import { KIND_NAMES } from '@lab/server/features/imports/kinds/kinds';
import fc from 'fast-check';
import Papa from 'papaparse';
import { useLabFiles } from './lab-files';

const files = useLabFiles();

// A generated cell is the list of its spellings, the clean one first. Objects are typed XLSX cells.
const fixed = (...spellings) => fc.constant(spellings);
const maybe = (cell) => fc.oneof(fixed(''), cell, cell);
const words = fc
  .string({ unit: fc.constantFrom(...'Яёz 07",;\n\t=+-@\\?{}µ💉'), minLength: 1, maxLength: 8 })
  .map((typed) => typed.trim() || 'NULL');
const text = words.map((typed) => [typed, ` ${typed}\u00a0`]);
const noDash = text.filter(([clean]) => clean !== '-');
const textOrDash = fc.oneof(fixed('', '-'), noDash, noDash);
const list = fc.array(words, { maxLength: 3 }).map((items) => [items.join('|'), items.join(' | ')]);
const flag = fc.constantFrom(
  ['true', 'Да', '1', { value: true }],
  ['false', 'нет', '0', { value: false }],
);
const number = (min, max, decimals = 0) =>
  fc.integer({ min: min * 10 ** decimals, max: max * 10 ** decimals }).map((units) => {
    const value = units / 10 ** decimals;
    const russian = value.toLocaleString('ru', { minimumFractionDigits: decimals });
    return [value.toFixed(decimals), russian, { value, format: (0).toFixed(decimals) }];
  });
const day = (year) =>
  fc.integer({ min: 1, max: 365 }).map((ofYear) => {
    const value = new Date(Date.UTC(year, 0, ofYear));
    const russian = value.toLocaleDateString('ru', { timeZone: 'UTC' });
    return [value.toISOString().slice(0, 10), russian, { value, format: 'dd.mm.yyyy' }];
  });
const hours = fc.constantFrom(
  ['', 'выходной'],
  ['00:00-24:00', 'круглосуточно'],
  ['07:30-13:00, 20:00-02:00', '7.30–13.00; 20.00–2.00'],
);
const money = number(0, 99_999, 2);
const degrees = number(-90, 90, 5).map((spellings) => [`${Number(spellings[0])}`, ...spellings]);
const position = { lat: degrees, lng: degrees };

/** One row for each key, with generated cells in the other columns. */
const table = (keyColumn, keys, columns) =>
  fc.tuple(...keys.map((key) => fc.record({ [keyColumn]: fixed(key), ...columns })));

const TESTS = ['007', '7', '-1', '=A1', '1515КЛ'];
const network = fc.record({
  cities: table('code', ['01', 'msk'], {
    ...position,
    name: text,
    region_en: maybe(text),
    country: fixed('RU', 'ru', 'Россия'),
    timezone: fixed('Europe/Moscow'),
    population: maybe(number(0, 20e6)),
    prices_from: maybe(fixed('01')),
    collection_fee: maybe(money),
  }),
  tests: table('code', TESTS, {
    name: text,
    synonyms: list,
    preparation: maybe(text),
    turnaround_days: maybe(number(0, 365)),
    sensitive: maybe(flag),
    retired: maybe(flag),
  }),
  analytes: table('code', ['+A', '02', 'B'], {
    test: fc.constantFrom(...TESTS.map((code) => [code])),
    name: text,
    unit: textOrDash,
    answers: list,
  }),
  ranges: table('age_min_years', ['0', '0.083', '0.5', '18'], {
    analyte: fc.constantFrom(['+A'], ['02']),
    sex: fc.constantFrom(['m', 'М'], ['f', 'ж'], ['any', 'любой']),
    age_max_years: number(18, 120),
    low: maybe(number(-2000, 0, 1)),
    high: maybe(number(0, 2000, 4)),
    condition: textOrDash,
  }),
  prices: table('test', TESTS, {
    city: fc.constantFrom(['01'], ['msk']),
    amount: fc.oneof(money, fixed('-', '—')),
    valid_from: day(2027),
  }),
  promotions: table('code', ['@p', 'q'], {
    title: text,
    starts_at: day(2027),
    ends_at: day(2028),
    tests: fc.subarray(TESTS).map((codes) => [codes.join('|'), codes.toReversed().join('|')]),
    discount_percent: maybe(number(0, 100)),
  }),
  offices: table('code', ['1', '2'], {
    ...position,
    city: fixed('01'),
    name: text,
    address: text,
    phone: fixed('+7 000 000-00-01'),
    mon: hours,
    sun: hours,
    closed_dates: maybe(day(2027)),
    services: list,
    doctors: maybe(words.map((schedule) => [`ЛОР: ${schedule}`])),
    home_service: maybe(flag),
    home_slots: maybe(fixed('07:00-08:00=3', '7.00–8.00 = 3')),
  }),
});

const style = fc.record({
  format: fc.constantFrom(',', ';', '\t', 'xlsx'),
  newline: fc.constantFrom('\n', '\r\n', '\r'),
  mark: fc.constantFrom('', '\ufeff'),
  title: fc.boolean(),
  emptyRows: fc.boolean(),
  capitals: fc.boolean(),
  quotes: fc.boolean(),
  choices: fc.infiniteStream(fc.nat(11)),
});

async function importInStyle(kind, records, { format, newline, mark, quotes, choices, ...look }) {
  const pick = (options) => options[choices.next().value % options.length];
  const spell = (cell) =>
    pick(cell.filter((each) => format === 'xlsx' || typeof each === 'string'));
  const names = Object.keys(records[0]).sort(() => pick([-1, 1]));
  const rows = [
    ...(look.title ? [['Выгрузка; январь, 2027']] : []),
    names.map((name) => (look.capitals ? name.toUpperCase() : name)),
    ...records.map((record) => names.map((name) => spell(record[name]))),
  ].flatMap((row) => (look.emptyRows ? [row, ['', '']] : [row]));
  if (format === 'xlsx') return files.importXlsx(kind, { Лист1: rows });
  return files.import(kind, mark + Papa.unparse(rows, { delimiter: format, newline, quotes }));
}

const cleanRows = (records) =>
  records.map((record) =>
    Object.fromEntries(Object.entries(record).map(([name, [clean]]) => [name, clean])),
  );

/** Loads every kind into an empty lab, and gives the exports. */
async function loadAnew(load) {
  await files.reset([]);
  const exports = {};
  for (const kind of KIND_NAMES) {
    await load(kind);
    exports[kind] = await files.export(kind);
  }
  return exports;
}
const loadClean = (tables) =>
  loadAnew((kind) => files.import(kind, Papa.unparse(cleanRows(tables[kind]))));

test('an export holds what was imported, runs no formula, and imports back unchanged', () =>
  fc.assert(
    fc.asyncProperty(network, async (tables) => {
      const exports = await loadClean(tables);
      const forExcel = {};
      for (const kind of KIND_NAMES) {
        const transform = (cell) => {
          expect(cell).not.toMatch(/^[=+@]|^-.*[^\d.,]/s);
          return cell.replace(/^'/, '');
        };
        const { data } = Papa.parse(exports[kind], { header: true, delimiter: ',', transform });
        for (const row of cleanRows(tables[kind])) {
          if (row.prices_from && row.prices_from === row.code) row.prices_from = '';
          const filled = Object.entries(row).filter(([, cell]) => cell);
          expect(data).toContainEqual(expect.objectContaining(Object.fromEntries(filled)));
        }
        const same = { added: 0, changed: 0, removed: 0, unchanged: tables[kind].length };
        expect(await files.import(kind, exports[kind])).toMatchObject(same);
        forExcel[kind] = await files.export(kind, { excel: true });
      }
      expect(await loadAnew((kind) => files.import(kind, forExcel[kind]))).toEqual(exports);
    }),
    { numRuns: 12, endOnFailure: true },
  ));

test('every accepted spelling of a file gives the same rows', () =>
  fc.assert(
    fc.asyncProperty(network, fc.infiniteStream(style), async (tables, styles) => {
      const styled = await loadAnew((kind) =>
        importInStyle(kind, tables[kind], styles.next().value),
      );
      expect(styled).toEqual(await loadClean(tables));
    }),
    { numRuns: 12, endOnFailure: true },
  ));
