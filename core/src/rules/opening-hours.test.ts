import { isOpenOn, openingStatusAt } from './opening-hours';

const daily = (...spans) =>
  [0, 1, 2, 3, 4, 5, 6].flatMap((day) => spans.map(([open, close]) => ({ day, open, close })));

const status = (instant, hours, more) =>
  openingStatusAt(new Date(instant))({
    hours,
    closedDates: [],
    timezone: 'Europe/Moscow',
    ...more,
  });

const opens = (date, time, inDays) => ({ open: false, next: { date, time, inDays } });

test.each([
  ['07:29', opens('2027-03-01', '07:30', 0)],
  ['07:30', { open: true, until: '13:00' }],
  ['13:00', opens('2027-03-01', '14:00', 0)],
  ['19:59', { open: true, until: '20:00' }],
  ['20:00', opens('2027-03-02', '07:30', 1)],
])('a day with a lunch break, at %s', (time, expected) => {
  const hours = daily(['14:00', '20:00'], ['07:30', '13:00']);
  expect(status(`2027-03-01T${time}+03:00`, hours)).toEqual(expected);
});

test("a Saturday night's hours run into Sunday", () => {
  const hours = [{ day: 6, open: '20:00', close: '02:00' }];
  expect(status('2027-03-07T01:30+03:00', hours)).toEqual({ open: true, until: '02:00' });
  expect(status('2027-03-06T01:30+03:00', hours)).toEqual(opens('2027-03-06', '20:00', 0));
  expect(status('2027-03-07T02:00+03:00', hours)).toEqual(opens('2027-03-13', '20:00', 6));
});

test('a round-the-clock office closes only for a closed date', () => {
  const hours = daily(['00:00', '24:00']);
  const closedDates = ['2027-03-08'];
  expect(status('2027-03-07T00:00+03:00', hours)).toEqual({ open: true, until: null });
  expect(status('2027-03-07T23:59+03:00', hours)).toEqual({ open: true, until: null });
  expect(status('2027-03-07T12:00+03:00', hours, { closedDates }).until).toBe('00:00');
  expect(status('2027-03-08T12:00+03:00', hours, { closedDates })).toEqual(
    opens('2027-03-09', '00:00', 1),
  );
  expect(isOpenOn({ hours, closedDates }, '2027-03-08')).toBe(false);
  expect(isOpenOn({ hours, closedDates }, '2027-03-09')).toBe(true);
});

test("the office's own clock and weekday decide", () => {
  const mondays = [{ day: 1, open: '08:00', close: '12:00' }];
  const sundayNightInMoscow = '2027-02-28T23:30+03:00';
  expect(status(sundayNightInMoscow, mondays).open).toBe(false);
  expect(status(sundayNightInMoscow, mondays, { timezone: 'Asia/Kamchatka' }).open).toBe(true);
});

test('an office with no hours never opens', () => {
  expect(status('2027-03-01T12:00Z', [])).toEqual({ open: false, next: null });
});
