import { readFileSync } from 'node:fs';
import { displayOf } from '@lab/core/rules/value';
import { acknowledge } from '@lab/server/features/lab-feed/hl7/acknowledge';
import { readMessage } from '@lab/server/features/lab-feed/hl7/read-message';
import { readTime } from '@lab/server/features/lab-feed/hl7/read-time';
import { splitBatch } from '@lab/server/features/lab-feed/hl7/split-batch';
import { Unreadable } from '@lab/server/features/lab-feed/hl7/unreadable';
import fc from 'fast-check';
import { encoded, obr, obx, oru } from '../../support/hl7';
import { describeWithOutsideData, outsideFile, outsideRows } from '../../support/outside-data';
import { damaged } from './hl7-damage';

const requestsIn = (bytes, charset = 'utf-8') =>
  splitBatch(Buffer.from(bytes))
    .messages.flatMap((message) => readMessage(message, charset))
    .flatMap(({ requests }) => requests);

const GLUCOSE = { code: 'GLU^Глюкоза', unit: 'ммоль/л' };
const withRow = (value, more, header) =>
  oru({}, [obr({ number: '1' }, { code: 'T' }), obx(GLUCOSE, value, more)], header);
const rowIn = (bytes, charset) => requestsIn(bytes, charset)[0].rows[0];

describeWithOutsideData('the public messages', () => {
  const file = (name) => readFileSync(outsideFile(`hl7/messages/${name}`));

  test('every row is read as listed', () => {
    const listed = outsideRows('hl7/expected.csv');
    const read = [...new Set(listed.map((row) => row.file))].flatMap((name) =>
      requestsIn(file(name), name === 'latin1-undeclared.hl7' ? 'iso-8859-1' : 'utf-8').flatMap(
        (request, index) =>
          request.rows.map((row, place) => ({
            file: name,
            obr: String(index + 1),
            obx: String(place + 1),
            placer_order: request.placers[0] ?? '',
            filler_order: request.filler,
            order_code: request.code,
            result_status: request.status,
            value_type: row.type,
            code: row.code,
            name: row.name,
            comparator: row.value?.comparator ?? '',
            value: row.value?.digits ?? '',
            text: row.value?.text ?? '',
            unit: row.unit,
            range: row.range?.text ?? '',
            low: row.range?.low ?? '',
            high: row.range?.high ?? '',
            abnormal_flag: row.flags.join('~'),
            obx_status: row.status,
            observed_at: row.observedAt || request.sampledAt,
          })),
      ),
    );
    expect(read).toEqual(listed);
  });

  test('an undeclared Latin-1 message needs the setting', () => {
    expect(() => requestsIn(file('latin1-undeclared.hl7'))).toThrow('character set utf-8');
  });
});

test.each([
  ['NM', '5,20', 'number', '5.20'],
  ['NM', '-2,5', 'number', '-2.5'],
  ['NM', '0', 'number', '0'],
  ['NM', '≥ 90', 'number', '>=90'],
  ['NM', 'гемолиз', 'text', 'гемолиз'],
  ['SN', '<=^0,5', 'number', '<=0.5'],
  ['SN', '=^7', 'number', '7'],
  ['SN', '^10^-^20', 'text', '10-20'],
  ['SN', '^2^+', 'text', '2+'],
  ['SN', '>^1^:^640', 'text', '>1:640'],
  ['CE', 'NEG^Не обнаружено^L', 'text', 'Не обнаружено'],
  ['ST', 'a\\F\\b\\S\\c\\T\\d\\E\\.br\\E\\', 'text', 'a|b^c&d\\.br\\'],
  ['ST', '10^5 & \\XD0B0\\', 'text', '10^5 & а'],
  ['ST', 'MSH', 'text', 'MSH'],
  ['ST', '> 2000,0', 'number', '>2000.0'],
  ['ST', '5,9,1', 'text', '5,9,1'],
  ['ST', '>100,000', 'text', '>100,000'],
  ['ST', '0,004', 'number', '0.004'],
])('%s %s is the %s %s', (type, sent, kind, display) => {
  const { value, showable } = rowIn(withRow(sent, { 2: type }));
  expect([value.kind, displayOf(value), showable]).toEqual([kind, display, true]);
});

test.each(['', '-'])('a string of digits with the unit "%s" stays text', (unit) => {
  expect(rowIn(withRow('16,18', { 2: 'ST', 6: unit })).value.text).toBe('16,18');
});

test.each([
  ['NM', ''],
  ['NM', '""'],
  ['NM', '1~2'],
  ['SN', '1^5'],
  ['SN', '^1^^5'],
  ['SN', '<'],
])('%s "%s" is nothing to show', (type, sent) => {
  expect(rowIn(withRow(sent, { 2: type })).showable).toBe(false);
});

test.each([
  ['3,9 – 6,1', '3.9', '6.1'],
  ['-3--1', '-3', '-1'],
  ['<= 5 ммоль/л', null, '5'],
  ['≥60', '60', null],
  ['(3.9-6.1)', '3.9', '6.1'],
  ['от 3,9 до 6,1', '3.9', '6.1'],
  ['До 5', null, '5'],
  ['более 60', '60', null],
  ['до 5 лет', null, null],
  ['<90 мг/дл', null, null],
  ['<5 у некурящих', null, null],
  ['9-3', null, null],
])('the range %s has the bounds %s and %s', (text, low, high) => {
  expect(rowIn(withRow('1', { 7: text })).range).toEqual({ text, low, high });
});

test.each([
  ['7000', '4,500-11,000', null],
  ['7000.0', '<11,000', null],
  ['1,020', '1,010-1,025', '1.025'],
  ['2', '0,400-4,000', '4.000'],
])('beside %s, the range %s ends at %s', (value, text, high) => {
  expect(rowIn(withRow(value, { 7: text })).range).toMatchObject({ text, high });
});

test('a string that may be in thousands tells nothing of its range', () => {
  const { range } = rowIn(withRow('250,000', { 2: 'ST', 6: '/uL', 7: '150,000-400,000' }));
  expect(range).toMatchObject({ low: null, high: null });
});

test.each([
  ['10^9/л', '10^9/л'],
  ['10^3/mm^3', '10^3/mm^3'],
  ['mL/min/1.73m^2^^L', 'mL/min/1.73m^2'],
  ['10*9/L^10*9/L^UCUM', '10*9/L'],
  ['^г/л', 'г/л'],
])('OBX-6 %s is the unit %s', (sent, unit) => {
  expect(rowIn(withRow('1', { 6: sent })).unit).toBe(unit);
});

test.each([
  ['windows-1251', 'windows-1251', 'utf-8'],
  ['windows-1251', 'CP1251', 'utf-8'],
  ['windows-1251', '', 'windows-1251'],
  ['iso-8859-5', '8859/5', 'utf-8'],
])('%s declared as "%s" is read when the setting is %s', (charset, declared, setting) => {
  const bytes = encoded(withRow('1', {}, { 18: declared }), charset);
  expect(rowIn(bytes, setting)).toMatchObject({ name: 'Глюкоза', unit: 'ммоль/л' });
});

test.each([
  ['character set utf-8', encoded(withRow('1'), 'windows-1251')],
  ['character set iso-8859-1', encoded(withRow('1', {}, { 18: '8859/1' }), 'windows-1251')],
  ['character set windows-1251', withRow('1', {}, { 18: 'windows-1251' })],
  ['character set ascii', withRow('1', {}, { 18: 'ASCII' })],
  ['MSH-18', withRow('1', {}, { 18: 'BIG-5' })],
  ['MSH-9', withRow('1', {}, { 9: 'ADT^A01' })],
  ['MSH-12', withRow('1', {}, { 12: '2.2' })],
  ['OBX-5 of GLU', withRow('5,9,1')],
  ['too large', withRow('1e16')],
  ['Line 5: not a whole segment', withRow('not\ndetected', { 2: 'TX' })],
  ['without ADD or DSC', `${withRow('1')}\rADD|5`],
  ['OBX has no OBR', oru({}, [obx(GLUCOSE, '1')])],
  ['OBR-7', oru({}, [obr({}, {}, { 7: '20270230' })])],
  ['1000 OBX', oru({}, [obr({}, {}), ...Array(1001).fill(obx(GLUCOSE, '1'))])],
  ['per OBX', oru({}, [obr({}, { code: 'T'.repeat(9000) }), ...Array(500).fill('OBX|||A')])],
  ['begins with MSH', ''],
])('a refusal names its cause: %s', (cause, bytes) => {
  expect(() => requestsIn(bytes)).toThrow(cause);
});

test.each([
  ['202703050815', '2027-03-05T03:15:00.000Z'],
  ['20270305', '2027-03-04T19:00:00.000Z'],
  ['20270305081530.25-0330', '2027-03-05T11:45:30.000Z'],
])('%s in Yekaterinburg is %s', (stamp, instant) => {
  expect(readTime(stamp, 'Asia/Yekaterinburg').toJSDate().toISOString()).toBe(instant);
});

test("a sender's text stays text in the acknowledgement", () => {
  const message = Buffer.from(withRow('1', {}, { 10: 'a\\X0D\\MSA\\F\\AR' }));
  const [, ...rest] = acknowledge(message, new Date()).toString().split('\r');
  expect(rest).toEqual(['MSA|AA|a MSA\\F\\AR', '']);
});

test('damaged bytes are read or refused, and always get one well-formed answer', () => {
  const sound = `${withRow('<^5,2', { 2: 'SN', 7: '3-6' })}\rNTE|1||a\\.br\\b\rORC|RE|1\rOBR|2`;
  const outcomes = new Set();
  fc.assert(
    fc.property(fc.oneof(damaged(sound), fc.uint8Array()), (bytes) => {
      for (const message of splitBatch(Buffer.from(bytes)).messages) {
        let refusal;
        try {
          readMessage(message, 'utf-8');
        } catch (error) {
          if (!(error instanceof Unreadable)) throw error;
          refusal = error;
        }
        const answer = acknowledge(message, new Date(), refusal).toString('latin1');
        outcomes.add(/^MSH\|[ -\xff]+\rMSA\|(A[AER])[ -\xff]*\r(ERR[ -~]+\r)?$/.exec(answer)[1]);
      }
    }),
    { numRuns: Number(process.env.FUZZ_RUNS ?? 5000) },
  );
  expect([...outcomes].sort()).toEqual(['AA', 'AE', 'AR']);
});
