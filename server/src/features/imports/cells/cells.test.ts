import fc from 'fast-check';
import { withGuard, withoutGuard } from '../files/formula-guard';
import { code } from './codes';
import { date } from './dates';
import { bound, degrees, money, percent, wholeNumber, years } from './numbers';
import { doctors, homeSlots, hoursOfDay } from './schedules';
import { phone, sex, text, timeZone, yesOrNo } from './texts';

const cells = {
  ...{ code, date, bound, money, percent, years, doctors, homeSlots, hoursOfDay },
  ...{ phone, sex, text, timeZone, yesOrNo, whole: wholeNumber(1e9), lat: degrees(90) },
};
const respell = (type, typed, decimalComma = true) =>
  cells[type].write(cells[type].read(typed, { decimalComma }), { decimalComma: false });

test.each([
  [
    'money',
    ['1250.5', '1 250,50', '1\u00a0250,50 ₽', '1,250.50', '1.250,50', '1250,5 руб.'],
    '1250.50',
  ],
  ['money', ['0', '0,00', '-0'], '0.00'],
  ['bound', ['3.0', '3,0', '+3.0', '03.0'], '3.0'],
  ['bound', ['-2.5', '−2,5', '–2,5'], '-2.5'],
  ['bound', ['1.005', '1,005'], '1.005'],
  ['bound', ['0,00005', '.00005', '5E-05'], '0.00005'],
  ['years', ['0,5', '0.50'], '0.5'],
  ['whole', ['1 250 000', '1,250,000', '1250000.0'], '1250000'],
  ['percent', ['15', '15 %', '15,00%'], '15'],
  ['lat', ['55,752', '55.7520°'], '55.752'],
  ['date', ['13.01.2027', '13.1.2027 г.', '13/01/2027', '1/13/2027', '2027/01/13'], '2027-01-13'],
  ['date', ['01.02.2027', '1 февраля 2027', '1-Feb-2027', '01.02.2027 0:00'], '2027-02-01'],
  ['sex', ['М', 'M', 'муж.'], 'm'],
  ['sex', ['Ж', 'Female'], 'f'],
  ['yesOrNo', ['Да', 'ИСТИНА', '1'], 'true'],
  ['yesOrNo', ['нет', 'FALSE', '0'], 'false'],
  ['hoursOfDay', ['7.30–13.00; 14:00 — 20:00', '14-20, с 7:30 до 13'], '07:30-13:00, 14:00-20:00'],
  ['hoursOfDay', ['20:00-2:00'], '20:00-02:00'],
  ['hoursOfDay', ['Круглосуточно', '24/7', '0:00-24:00'], '00:00-24:00'],
  ['hoursOfDay', ['Выходной', '—'], ''],
  ['doctors', ['ЛОР:пн, ср 09:00–15:00 | Уролог : пт'], 'ЛОР: пн, ср 09:00–15:00|Уролог: пт'],
  [
    'homeSlots',
    ['8.00–9.00 = 2|07:00-08:00=3', '07:00-08:00=3, 08:00-09:00=2'],
    '07:00-08:00=3|08:00-09:00=2',
  ],
  ['text', ['общии\u0306\u00a0белок'], 'общий белок'],
])('%s: %j is %j', (type, spellings, clean) => {
  for (const typed of spellings) expect(respell(type, typed)).toBe(clean);
});

test.each([
  ['money', ['1,250', '1.250', '1,250 ₽'], 'ambiguous: it may be 1250 or 1.25'],
  ['money', ['-1', '−0,01'], 'negative'],
  ['money', ['1250,505'], 'more than two decimals'],
  ['money', ['12 50', '5,9,1', '5..2', '12abc', 'от 500', '₽', '1,25,0'], 'not a number'],
  ['money', ['10000000000'], 'not between'],
  ['bound', ['<5', '3-5', 'NaN'], 'not a number'],
  ['bound', ['1,23E+11'], 'lost digits'],
  ['bound', ['1'.repeat(17)], 'too many digits'],
  ['whole', ['1,5'], 'not a whole number'],
  ['percent', ['0,15'], 'write 15 for 15%'],
  ['percent', ['101'], 'not between 0 and 100'],
  ['date', ['01/02/2027', '1-2-2027'], 'ambiguous: it may be 2027-02-01 or 2027-01-02'],
  ['date', ['13.01.27'], 'four digits'],
  ['date', ['30.02.2027', '46400', '2027-01-13 09:00', '13.01.0027'], 'not a date'],
  ['timeZone', ['Europe/Moskva', 'MSK', '+03:00', 'Etc/GMT+3'], 'unknown time zone'],
  ['hoursOfDay', ['08:00-08:00'], 'ambiguous'],
  ['hoursOfDay', ['08:00-25:00'], 'no clock'],
  ['hoursOfDay', ['08:00', '8:60-12:00', '7.3-12'], 'not a period'],
  ['hoursOfDay', ['08:00-20:00, 13:00-14:00'], 'overlap'],
  ['doctors', ['Терапевт', 'Терапевт пн 09:00-15:00'], 'a colon'],
  ['homeSlots', ['07:00-08:00'], 'its places'],
  ['code', ['4,6E+12'], 'turned into a number'],
  ['code', ['a|b', 'a\u200bb'], 'invisible'],
  ['phone', ['7,49512E+10', '-723'], 'turned into a number'],
  ['text', ['я'.repeat(32_768)], 'longer than'],
])('%s: refusal %#', (type, spellings, cause) => {
  for (const typed of spellings) expect(() => respell(type, typed)).toThrow(cause);
});

test('where commas separate cells, a bound of 1,005 is ambiguous', () => {
  expect(() => respell('bound', '1,005', false)).toThrow('1005 or 1.005');
  expect(respell('bound', '0,005', false)).toBe('0.005');
});

test('the guard disarms every formula, and comes off exactly', () => {
  const awkward = fc.string({ unit: fc.constantFrom(..."'=+-@\t7.A("), maxLength: 5 });
  fc.assert(
    fc.property(awkward, (cell) => {
      expect(withGuard(cell)).not.toMatch(/^[=+@\t]|^-.*[^\d.]/);
      expect(withoutGuard(withGuard(cell))).toBe(cell);
    }),
    { numRuns: 1000 },
  );
});
