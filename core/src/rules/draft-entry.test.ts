import {
  asWithdrawal,
  blocksReview,
  changesIn,
  completedAnswer,
  outcomeOf,
  revisionOf,
  toResultEntry,
  typedValue,
} from './draft-entry';

const range = (low, high, condition = null) => ({ low, high, text: null, condition });
const row = (more) => ({
  key: '1',
  unit: 'mmol/L',
  answers: [],
  answersEn: [],
  range: range('3.0', '5.5'),
  conditionalRanges: [],
  ...more,
});
const published = row({
  ownRange: true,
  current: { display: '5.20', value: 5.2, range: range('3', '5'), comment: 'Haemolysis' },
});
const rhesus = row({ unit: '', range: null, answers: ['Positive', 'Negative', 'Not clear', '1+'] });
const typing = (into, text) => outcomeOf(into, typedValue(into, text));
const changesOf = (of, entry) => changesIn([of], new Map([['1', { key: '1', ...entry }]]));

test('zero is a value, and an empty field is not', () => {
  expect(typing(row(), '0')).toMatchObject({ kind: 'value', flag: 'low', changed: true });
  expect(typing(row(), ' ')).toEqual({ kind: 'empty', changed: false });
});

test.each(['5,9,1', '5..2', '12abc', 'high'])(
  '%s in place of a number blocks the review',
  (text) => {
    expect(blocksReview(typing(row(), text))).toBe(true);
  },
);

test('a row of text answers takes words and numbers, but no broken number', () => {
  expect(typing(rhesus, 'Weak D').value).toEqual({ kind: 'text', text: 'Weak D' });
  expect(typing(rhesus, '-0,5').value).toMatchObject({ kind: 'number', digits: '-0.5' });
  expect(typing(rhesus, '5..2').kind).toBe('refused');
});

test('only letters that fit one answer are completed', () => {
  const completed = ['ne', 'n', '1', ''].map((typed) => completedAnswer(rhesus, typed));
  expect(completed).toEqual(['Negative', undefined, undefined, undefined]);
});

test('an implausible value blocks the review until it is confirmed', () => {
  expect(blocksReview(outcomeOf(row(), { value: '49' }))).toBe(true);
  expect(blocksReview(outcomeOf(row(), { value: '49', confirmed: true }))).toBe(false);
});

test("a typed range replaces the catalogue's, and must be readable", () => {
  expect(outcomeOf(row(), { value: '5.2', rangeHigh: '5,0' }).flag).toBe('high');
  expect(outcomeOf(row(), { value: '5.2', rangeLow: '6', rangeHigh: '5' }).kind).toBe('refused');
  expect(outcomeOf(row(), { value: '5.2', rangeHigh: '<5' }).kind).toBe('refused');
});

test('a published value typed again is no change, but a lost zero is', () => {
  expect(changesOf(published, { value: '5,20' })).toEqual([]);
  expect(changesOf(published, { value: '5.2' })).toHaveLength(1);
});

test('a correction keeps the published range and drops the comment on the old value', () => {
  expect(typing(published, '5.1')).toMatchObject({ flag: 'high', comment: null });
  expect(outcomeOf(published, { rangeLow: '', rangeHigh: '' })).toMatchObject({
    flag: 'normal',
    comment: 'Haemolysis',
    changed: true,
  });
});

test("clearing a range that was never typed keeps the published one, not today's", () => {
  const cleared = { rangeLow: '', rangeHigh: '', acceptCondition: '' };
  expect(changesOf({ ...published, ownRange: false }, cleared)).toEqual([]);
});

test('a condition that the patient no longer has is not sent', () => {
  const [change] = changesOf(row(), { value: '4', acceptCondition: 'Pregnancy' });
  expect([change.outcome.flag, toResultEntry(change)]).toEqual([
    'normal',
    { key: '1', value: '4' },
  ]);
});

test('a withdrawal sends no value', () => {
  const [cleared] = changesOf(published, { value: '' });
  const [replaced] = changesOf(published, { value: '4' });
  for (const change of [cleared, asWithdrawal(replaced)])
    expect(toResultEntry(change)).toEqual({ key: '1', withdraw: true });
});

test.each([
  [{ value: '4' }, 'either'],
  [{ notPerformed: 'Clotted' }, 'either'],
  [{ value: '' }, 'withdrawal'],
  [{ comment: 'Fasting' }, 'correction'],
])('%j over a published value is: %s', (entry, revision) => {
  expect(changesOf(published, entry).map(revisionOf)).toEqual([revision]);
});
