import { importFile } from '@lab/server/features/imports/import-file';
import { importRows } from '@lab/server/features/imports/import-rows';
import { describeWithOutsideData, outsideFile } from '../../support/outside-data';
import { useLabFiles } from './lab-files';

const files = useLabFiles();

const HEADERS = {
  cities: 'code,name,country,lat,lng,timezone,prices_from',
  tests: 'code,name',
  analytes: 'test,code,name,unit',
  ranges: 'analyte,sex,age_min_years,age_max_years,low,high',
  prices: 'test,city,amount,valid_from',
  promotions: 'code,title,starts_at,ends_at,tests',
  offices: 'code,city,name,address,lat,lng,phone,sun',
};
const load = (kind, rows, options) => files.import(kind, `${HEADERS[kind]}\n${rows}`, options);
const counts = (added, changed, removed, unchanged) => ({ added, changed, removed, unchanged });

test('a panel that holds a sensitive analyte under a plain name is pointed out', async () => {
  const { notes } = await load('analytes', '1045,HIV,Антитела к ВИЧ,', {
    replace: true,
    dryRun: true,
  });
  expect(notes).toContainEqual(expect.stringContaining('are not marked so: 1045.'));
});

test.each([
  ['ranges', 'GLU,any,18,120,10,9.5', 'line 2, column low: low 10 is above high 9.5'],
  ['ranges', 'GLU,any,18,120,4,6\nGLU,any,18,60,4,5', 'ties with the one on line 2'],
  ['ranges', 'GLU,any,18,17,4,6', '18 is above age_max_years 17'],
  ['ranges', 'GLU,any,0.6,0.5,4,6', '0.6 is above age_max_years 0.5'],
  [
    'prices',
    '1045,kaluga,1,2027-01-01\n007,kaluga,-5,2027-01-01',
    'line 3, column amount: "-5" is negative',
  ],
  ['prices', '007,kaluga,500 ₸,2027-01-01', 'not the currency of a city in RU'],
  ['prices', '7,kaluga,500,2027-01-01', 'did you mean "007"?'],
  [
    'prices',
    '007,kaluga,500,2027-01-01\n007,kaluga,-,01.01.2027',
    'also on line 2, with another value',
  ],
  ['tests', '7,Глюкоза', 'looks like the stored "007"'],
  ['tests', '1515KЛ,Комплекс', 'looks like the stored "1515КЛ"'],
  ['tests', '1,АЛТ\n1,АСТ', 'line 3, column name: code "1" is also on line 2'],
  ['analytes', '007,GLU,Глюкоза,мг/дл', 'from "ммоль/л" to "мг/дл" under its ranges'],
  [
    'analytes',
    '007,K,Калий,ммоль/л\n1045,K,Калий,',
    'line 3, column unit: analyte "K" has "ммоль/л" on line 2',
  ],
  ['cities', 'tula,Тула,RU,54,37,Europe/Tula,', 'unknown time zone'],
  ['cities', 'tula,Тула,RU,54,37,Europe/Moscow,orel', 'no such city'],
  ['cities', 'minsk,Минск,BY,53,27,Europe/Minsk,kaluga', 'another currency'],
  ['cities', 'tula,Тула,RU,54,37,Europe/Moscow,obninsk', 'which takes them from "kaluga"'],
  [
    'cities',
    'tula,Тула,RU,54,37,Europe/Moscow,\nkaluga,Калуга,RU,54,36,Europe/Moscow,tula',
    'line 3, column prices_from: "obninsk" takes prices from "kaluga"',
  ],
  ['cities', 'obninsk,Обнинск,KZ,55,36,Europe/Moscow,', 'has prices in the currency of RU'],
  ['promotions', 'p,Акция,02.02.2027,01.02.2027,', 'is before starts_at'],
  [
    'promotions',
    'p,Акция,01.02.2027,01.02.2027,007|999',
    '"999" is not a code of the stored tests',
  ],
])('%s: %j is refused, and nothing changes', async (kind, rows, cause) => {
  const before = await files.export(kind);
  await expect(load(kind, rows, { replace: true })).rejects.toThrow(cause);
  expect(await files.export(kind)).toBe(before);
});

test('a dry run counts what the import then does, and tells no server', async () => {
  const rows = '007,kaluga,290,2025-01-13\n1045,kaluga,-,2025-01-13\n007,obninsk,8.7,2027-01-13';
  const state = async () => [await files.export('prices'), await files.db('importVersions')];
  const before = await state();
  const dry = await load('prices', rows, { dryRun: true });
  expect(dry).toMatchObject(counts(1, 1, 0, 1));
  expect(await state()).toEqual(before);
  expect(await load('prices', rows)).toEqual(dry);
  expect(await files.export('prices')).toMatch(/1045,kaluga,-,2025.*007,obninsk,8.70,2027/s);
});

test.each([
  ['tests', '1,АЛТ\n1,АЛТ'],
  ['prices', '007,kaluga,5,2027-01-13\n007,kaluga,5.00,13.01.2027'],
])('%s: an exact duplicate counts once', async (kind, rows) => {
  const notes = ['Skipped 1 exact duplicate of a row.'];
  expect(await load(kind, rows)).toEqual({ ...counts(1, 0, 0, 0), notes });
});

test('a missing column leaves what is stored, and an empty cell clears it', async () => {
  await files.import('tests', 'code,name,synonyms\n007,Сахар,');
  expect(await files.db('tests').where({ code: '007' }).first()).toMatchObject({
    name: 'Сахар',
    category: 'Биохимия',
    synonyms: [],
  });

  await load('offices', '01,kaluga,Офис,Адрес,54.5,36.2,+7 000,20:00-02:00');
  const { hours, doctors } = await files.db('offices').first();
  expect(hours.slice(0, 2)).toEqual([
    { day: 0, open: '20:00', close: '02:00' },
    { day: 1, open: '07:30', close: '13:00' },
  ]);
  expect(doctors[0]).toEqual({ specialty: 'Терапевт', schedule: 'пн, ср 09:00–15:00' });
});

test('a ranges file holds all the bands of its analytes', async () => {
  const rows = 'HGB,f,18,120,120,150\nHGB,f,18,50,105.0,—\nHGB,m,18,120,130,170';
  await expect(load('ranges', rows)).rejects.toThrow(/"HGB" for sex any, ages 0.5-0.*--replace/s);
  expect(await load('ranges', rows, { replace: true })).toMatchObject(counts(0, 1, 1, 2));
  const stored = await files.export('ranges');
  expect(stored).toContain('HGB,f,18,50,105.0,,беременность');
  expect(stored).toContain('GLU,any,18,120,4.0,6.0');
  expect(stored).not.toContain('HGB,any');
});

test('an analytes file holds the whole list of its tests', async () => {
  const rows = '1515КЛ,HGB,Гемоглобин,г/л\n1515КЛ,GLU,Глюкоза,ммоль/л';
  await expect(load('analytes', rows)).rejects.toThrow('analyte "FER" of test "1515КЛ"');
  expect(await load('analytes', rows, { replace: true })).toMatchObject(counts(1, 0, 1, 1));
  expect((await files.export('analytes')).match(/^\d[^,]*,\w+/gm)).toEqual([
    '007,GLU',
    '1045,FER',
    '1515КЛ,HGB',
    '1515КЛ,GLU',
    '3010,HBSAG',
  ]);
});

test('a unit may take a listed spelling, or change once no bound or spelling is left', async () => {
  expect(await load('analytes', '1045,FER,Ферритин,нг/мл')).toMatchObject({ changed: 1 });
  const respelled = 'test,code,name,unit,unit_aliases\n1045,FER,Ферритин,ug/L,нг/мл';
  expect(await files.import('analytes', respelled)).toMatchObject({ changed: 1 });
  await load('ranges', 'GLU,any,18,120,,');
  await expect(load('analytes', '007,GLU,Глюкоза,мг/дл')).rejects.toThrow('old spellings');
  const whole = 'test,code,name,unit,unit_en,ucum\n007,GLU,Глюкоза,мг/дл,mg/dL,';
  expect(await files.import('analytes', whole)).toMatchObject({ changed: 1 });
});

test('another spelling of a unit keeps its UCUM code', async () => {
  await load('analytes', '1045,FER,Ферритин,нг/мл');
  expect(await files.export('analytes')).toContain('ug/L,2276-4');
});

describe('an export that is edited in Russian alone', () => {
  const RHESUS = 'test,code,name,answers,answers_en\n007,RH,Резус';
  const edited = async (from, to) =>
    files.import('analytes', (await files.export('analytes')).replace(from, to));

  test("can't leave a new unit with the old one's English name or code", async () => {
    await load('ranges', 'GLU,any,18,120,,');
    await expect(edited('ммоль/л', 'мг/дл')).rejects.toThrow('old spellings');
    await expect(edited('ммоль/л,mmol/L', 'мг/дл,mg/dL')).rejects.toThrow('old spellings');
  });

  test("can't give an answer another's twin, though twins can be put right", async () => {
    await files.import('analytes', `${RHESUS},плюс|минус,negative|positive`, { replace: true });
    expect(await edited('negative|positive', 'positive|negative')).toMatchObject({ changed: 1 });
    await expect(edited('плюс|минус', 'минус|плюс')).rejects.toThrow(
      '"negative" was the twin of "минус", and would now be that of "плюс"',
    );
    expect(await edited('плюс|минус', 'положительный|минус')).toMatchObject({ changed: 1 });
  });
});

test('twins in the wrong order are refused, whatever the case of the expected answer', async () => {
  const file = `test,code,name,expected_text,expected_text_en,answers,answers_en
007,HCV,HCV,Не обнаружено,Not detected,обнаружено|не обнаружено,not detected|detected`;
  await expect(files.import('analytes', file, { replace: true })).rejects.toThrow(
    'the expected answer is "detected" here',
  );
});

test.each([
  ['answers_en', 'detected', 'it lists 1 where answers lists 2'],
  ['answers_en', 'detected|not detected', 'the expected answer is "detected" here'],
  ['ucum', 'ммоль/л', 'is not a UCUM code'],
])('%s %j is refused', async (column, cell, cause) => {
  const file = `test,code,name,${column}\n3010,HBSAG,HBsAg,${cell}`;
  await expect(files.import('analytes', file)).rejects.toThrow(cause);
});

test.each([
  ['answers_en', 'analytes', 'answers\n3010,HBSAG,HBsAg,,есть|нет', '|detected'],
  ['expected_text_en', 'analytes', 'expected_text\n3010,HBSAG,HBsAg,,есть', ',not detected,'],
  ['condition_en', 'ranges', 'condition\nHGB,f,18,50,110,140,после родов', 'pregnancy'],
])('%s does not outlive what it restates', async (column, kind, rest, stale) => {
  expect(await files.export(kind)).toContain(stale);
  const { notes } = await files.import(kind, `${HEADERS[kind]},${rest}`, { replace: true });
  expect(notes[0]).toContain(`Cleared ${column} for line 2`);
  expect(await files.export(kind)).not.toContain(stale);
});

test.each([
  ['analytes', 'answers\n3010,HBSAG,HBsAg,,обнаружен|не обнаружен', ',detected|not detected'],
  ['analytes', 'answers\n3010,HBSAG,HBsAg,,следы|обнаружен', ',следы|detected'],
  ['analytes', 'expected_text\n3010,HBSAG,HBsAg,,обнаружен', ',обнаружен,detected,'],
  ['ranges', 'condition\nHGB,f,16,55,110,140,беременность', ',беременность,pregnancy'],
])('%s: a text that stays keeps its twin: %j', async (kind, rest, kept) => {
  await files.import(kind, `${HEADERS[kind]},${rest}`, { replace: true });
  expect(await files.export(kind)).toContain(kept);
});

test('without their conditions, bands for the same people are never paired by a guess', async () => {
  const rows = 'GLU,f,18,50,4,6,\nGLU,f,18,50,3,5,беременность';
  await files.import('ranges', `${HEADERS.ranges},condition\n${rows}`, { replace: true });
  const same = await load('ranges', 'GLU,f,18,50,3,5\nGLU,f,18,50,4,6');
  expect(same).toMatchObject(counts(0, 0, 0, 2));
  const changed = load('ranges', 'GLU,f,18,50,3,5.1\nGLU,f,18,50,4,6.1');
  await expect(changed).rejects.toThrow('no condition tells them apart');
});

test('a dash is no condition and no unit', async () => {
  const band = `${HEADERS.ranges},condition\nGLU,any,18,120,4.0,6.0,—`;
  expect(await files.import('ranges', band)).toMatchObject(counts(0, 0, 0, 1));
  expect(await load('analytes', '3010,HBSAG,HBsAg,-')).toMatchObject(counts(0, 0, 0, 1));
});

test('new tests are marked sensitive by name and listed, unless the file says', async () => {
  const rows = '1,Антитела к ВИЧ,\n2,Гепатит A,нет\n3,Калий,\n4,ХГЧ,да\n3010,Антиген,';
  const { notes } = await files.import('tests', `code,name,sensitive\n${rows}`);
  expect(notes).toEqual([expect.stringMatching(/^Marked 1 new test .*\n {2}1 Антитела к ВИЧ$/)]);
  await load('tests', '2,Гепатит A');
  const marked = await files.db('tests').where({ sensitive: true }).orderBy('code').pluck('code');
  expect(marked).toEqual(['1', '3010', '4']);
});

test('likely slips that may be meant are pointed out', async () => {
  const office = await load('offices', '02,kaluga,Офис,Адрес,36.2,54.5,+7 000,');
  expect(office.notes).toEqual([expect.stringMatching(/line 2 is \d{4} km from its city/)]);
  const { notes } = await load('tests', 'CA,Кальций\nСА,Кальций');
  expect(notes).toEqual(['"CA" and "СА" look alike, but are different codes.']);
});

test('two imports at once take turns', async () => {
  const rows = [HEADERS.prices.split(','), ['007', 'obninsk', '300', '2027-01-13']];
  const both = await Promise.all([1, 2].map(() => importRows(files.db, 'prices', rows)));
  expect(both.map(({ added }) => added).sort()).toEqual([0, 1]);
});

describeWithOutsideData('public data', () => {
  test.each([
    ['tests', 'catalogue/nomenclature.csv', 8910],
    ['cities', 'geo/cities.csv', 745],
  ])('%s import as they are, and come back from an export', async (kind, file, rows) => {
    await files.reset([]);
    expect(await importFile(files.db, kind, outsideFile(file))).toMatchObject({ added: rows });
    expect(await files.import(kind, await files.export(kind))).toMatchObject({ unchanged: rows });
  });
});
