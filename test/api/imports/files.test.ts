import { importFile } from '@lab/server/features/imports/import-file';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { useLabFiles, workbook } from './lab-files';

const files = useLabFiles();
const nameOf = async (code) => (await files.db('tests').where({ code }).first()).name;
const RANGES = 'analyte,sex,age_min_years,age_max_years,low,high';

describe('CSV', () => {
  test('every wrong cell is listed with its line, column and cause', async () => {
    const csv =
      'code,name,turnaround_days,retired\n1,"две\nстроки",x,\n\n2,,400,может быть\n3,Калий,,';
    const { message } = await files.import('tests', csv).catch((error) => error);
    expect(message.split('\n')).toEqual([
      'line 2, column turnaround_days: "x" is not a number',
      'line 5 (row 4 in a spreadsheet), column name: it is empty',
      'line 5 (row 4 in a spreadsheet), column turnaround_days: "400" is not between 0 and 365',
      'line 5 (row 4 in a spreadsheet), column retired: "может быть" is neither yes nor no; write да or нет',
      'The file has 4 errors.',
      'Nothing was changed.',
    ]);
  });

  test.each([
    ['The file is empty', '\n'],
    ['has no header', 'GLU,any,18,120,4,6'],
    ['column sex: this required column is missing', RANGES.replace('sex,', '')],
    ['column hihg: did you mean "high"?', RANGES.replace('high', 'hihg')],
    ['column lоw: did you mean "low"?', RANGES.replace('low', 'lоw')],
    ['column low: it is there twice', `${RANGES},LOW`],
    ['line 2: it has 5 cells where the header has 6', `${RANGES}\nGLU,any,18,120,4`],
    ['line 2: it has 7 cells where the header has 6', `${RANGES}\nGLU,any,18,120,3,5,`],
    ['"6" stands to the right of the last column', `${RANGES},,\nGLU,any,18,120,3,5,6,`],
    [
      'line 2: its quotes are broken',
      `${RANGES},condition\nGLU,any,18,120,4,6,"натощак\nGLU,m,1,2,3,4,`,
    ],
    ['line 2: the row is longer than', `${RANGES}\n"${'GLU,any,18,120,4,6\n'.repeat(70_000)}`],
    [
      'column condition: it holds a formula that failed',
      `${RANGES},condition\nGLU,any,18,120,4,6,#Н/Д`,
    ],
  ])('%s', (cause, csv) => expect(files.import('ranges', csv)).rejects.toThrow(cause));

  test('what is left out is reported', async () => {
    const csv = 'Прайс, январь;;;\n\n;Code;NAME;name_kz\n1;5;Калий;Калий\n;Code;NAME;name_kz';
    expect(await files.import('tests', csv)).toMatchObject({
      added: 1,
      notes: [
        'Skipped line 1, above the header: "Прайс, январь"',
        'Ignored column 1, which has no name.',
        'Ignored the unknown column "name_kz".',
      ],
    });
  });

  test.each([
    ['windows-1251', Buffer.from('code;name\n5;\xc0\xcb\xd2', 'latin1')],
    ['utf-16le', Buffer.from('\ufeffcode\tname\r\n5\tАЛТ', 'utf16le')],
  ])('%s is read only when it is named', async (encoding, bytes) => {
    await expect(files.import('tests', bytes)).rejects.toThrow(`--encoding ${encoding}`);
    await expect(files.import('tests', bytes, { encoding: 'ansi' })).rejects.toThrow('is unknown');
    await files.import('tests', bytes, { encoding });
    expect(await nameOf('5')).toBe('АЛТ');
  });

  test('letters, quotes and line endings survive the edges of a long file’s pieces', async () => {
    const name = `Щёлочь "ё"\n${'я\n'.repeat(60)}конец`;
    const cell = `"${name.replaceAll('"', '""')}"`;
    const rows = Array.from({ length: 3000 }, (_, index) => `T${index},${cell}\n`);
    const csv = `code,name\n${rows.join('')}`.replaceAll('\n', '\r\n');
    await expect(files.import('tests', `${csv}last,`)).rejects.toThrow(/^line 186002 \(row 3002 /);
    await files.import('tests', csv);
    expect(await files.db('tests').where({ name }).count().first()).toEqual({ count: '3000' });
  });

  test('a file that can’t be read is refused by its cause', async () => {
    await expect(importFile(files.db, 'tests', 'none.csv')).rejects.toThrow('no file none.csv');
    await expect(importFile(files.db, 'tests', __dirname)).rejects.toThrow('is a folder');
    const named = (name, content = 'code,name') => files.import('tests', content, { name });
    await expect(named('old.xls')).rejects.toThrow('Save it as .xlsx');
    await expect(named('text.xlsx')).rejects.toThrow("can't be read as a workbook");
    await expect(named('big.xlsx', Buffer.alloc(20e6 + 1))).rejects.toThrow('20 MB as .xlsx');
    await expect(named('long.csv', `code,name${'\n1,a'.repeat(200_001)}`)).rejects.toThrow(
      'more than 200000 rows',
    );
  });
});

describe('XLSX', () => {
  const header = RANGES.split(',');

  test('numbers are read as their format shows them', async () => {
    await files.importXlsx('promotions', {
      Акции: [
        ['code', 'title', 'starts_at', 'ends_at', 'tests', 'discount_percent'],
        [
          'p',
          'Акция',
          { value: new Date('2027-02-01'), format: 'mm/dd/yyyy' },
          '28.02.2027',
          { value: 7, format: '000' },
          { value: 0.15, format: '0%' },
        ],
      ],
    });
    expect(await files.export('promotions')).toContain('2027-02-01,2027-02-28,15,007');
    await files.importXlsx('ranges', {
      Нормы: [header, ['GLU', 'any', 18, 120, 0.1 + 0.2, { value: 6, format: '0.0' }]],
    });
    expect(await files.export('ranges')).toContain('GLU,any,18,120,0.3,6.0,');
  });

  test('a cell merged downwards counts in each of its rows', async () => {
    const rows = [
      [{ value: 'FER', rowSpan: 2 }, 'Ж', 18, 120, { value: 15, rowSpan: 2 }, 120],
      [null, 'М', 18, 120, null, 250],
    ];
    await files.importXlsx('ranges', { Нормы: [header, ...rows] });
    expect(await files.export('ranges')).toContain('FER,m,18,120,15,250');
  });

  test.each([
    [
      'column low: "2027-05-03" is a date cell',
      [{ value: new Date('2027-05-03'), format: 'd.mmm' }, 6],
    ],
    ['column high: it is merged', [{ value: 6, columnSpan: 2 }, null]],
    ['column high: it holds a formula', [4, { type: 'Formula', value: 'E2+2' }]],
  ])('%s', (cause, bounds) =>
    expect(
      files.importXlsx('ranges', { Нормы: [header, ['GLU', 'any', 18, 120, ...bounds]] }),
    ).rejects.toThrow(cause),
  );

  test('a formula gives its value, and a failed one never opens a range', async () => {
    const parts = unzipSync(await workbook({ Нормы: [header, ['GLU', 'any', 18, 120, 4, 6]] }));
    const sheet = strFromU8(parts['xl/worksheets/sheet1.xml']);
    const withHigh = (cell) => {
      const xml = strToU8(sheet.replace(/<c r="F2".*?<\/c>/, cell));
      return files.import('ranges', zipSync({ ...parts, 'xl/worksheets/sheet1.xml': xml }), {
        name: 'file.xlsx',
      });
    };
    await expect(withHigh('<c r="F2" t="e"><f>1/0</f><v>#DIV/0!</v></c>')).rejects.toThrow(
      'line 2, column high: it holds a formula that failed',
    );
    await withHigh('<c r="F2"><f>E2+3</f><v>7</v></c>');
    expect(await files.export('ranges')).toContain('GLU,any,18,120,4,7,');
  });

  test('of several sheets, the only fitting one or the named one is read', async () => {
    const sheet = (name) => [
      ['code', 'name'],
      ['5', name],
    ];
    const { notes } = await files.importXlsx('tests', { Нормы: [header], Тесты: sheet('АЛТ') });
    expect(notes).toEqual(['Read only the sheet "Тесты".']);
    const two = { Старые: sheet('АЛТ'), Новые: sheet('АСТ') };
    await expect(files.importXlsx('tests', two)).rejects.toThrow('"Старые", "Новые". Choose one');
    await files.importXlsx('tests', two, { sheet: 'Новые' });
    expect(await nameOf('5')).toBe('АСТ');
  });
});
