import {
  beginSave,
  finishSave,
  isSaved,
  mergeSheet,
  openDraft,
  setEntry,
  settleConflict,
} from './working-draft';

/** A sheet of rows a and b, from what is typed in its draft and what is published. */
const sheet = (
  version,
  typed = {},
  published = {},
  reportVersion = Object.keys(published).length,
) => ({
  version: reportVersion,
  rows: ['a', 'b'].map((key) => ({
    key,
    range: null,
    conditionalRanges: [],
    current: published[key] && { display: published[key], range: null },
  })),
  draft: {
    version,
    savedAt: null,
    entries: Object.entries(typed).map(([key, value]) => ({ value, key })),
  },
});
const values = (entries) =>
  Object.fromEntries([...entries].map(([key, entry]) => [key, entry?.value ?? null]));
const type = (draft, key, value) => setEntry(draft, { key, value });
const typedHere = type(openDraft(sheet(0)), 'a', '5.2');

test('values that two operators type into different rows are both kept', () => {
  const merged = mergeSheet(typedHere, sheet(1, { b: '7' }));
  expect(values(beginSave(merged).sent)).toEqual({ a: '5.2', b: '7' });
  expect(values(mergeSheet(merged, sheet(2, { b: '7.1' })).entries)).toEqual({
    a: '5.2',
    b: '7.1',
  });
});

test('two values for one row both stand until the operator chooses', () => {
  const merged = type(mergeSheet(typedHere, sheet(1, { a: '6' })), 'a', '5.25');
  expect(values(merged.entries)).toEqual({ a: '5.25' });
  expect(values(beginSave(merged).sent)).toEqual({ a: '6' });
  expect(values(beginSave(settleConflict(merged, 'a', 'mine')).sent)).toEqual({ a: '5.25' });
  expect(values(settleConflict(merged, 'a', 'theirs').entries)).toEqual({ a: '6' });
});

test.each([
  ['retypes', sheet(2, { a: '6' }), '6'],
  ['clears', sheet(2), null],
  ['publishes another in place of', sheet(1, {}, { a: '6' }), null],
])('a refresh keeps a saved value on screen when someone %s it', (_, newer, theirs) => {
  const merged = mergeSheet(openDraft(sheet(1, { a: '5.2' })), newer);
  expect(values(merged.entries)).toEqual({ a: '5.2' });
  expect(values(mergeSheet(merged, newer).conflicts)).toEqual({ a: theirs });
});

test("an operator's own save is no conflict, even if its answer was lost", () => {
  const typedOn = type(beginSave(typedHere).draft, 'a', '5.25');
  const merged = mergeSheet(typedOn, sheet(1, { a: '5.2' }));
  expect([values(merged.entries), merged.conflicts.size, isSaved(merged)]).toEqual([
    { a: '5.25' },
    0,
    false,
  ]);
});

test('a refresh that a save overtook is ignored', () => {
  const { draft, sent } = beginSave(typedHere);
  const saved = finishSave(draft, sent, { version: 1, savedAt: null });
  expect(isSaved(saved)).toBe(true);
  expect(mergeSheet(saved, sheet(0))).toBe(saved);
});

test('a published value leaves the draft, even if a late save put it back', () => {
  const { draft, sent } = beginSave(typedHere);
  const saved = finishSave(draft, sent, { version: 1, savedAt: null });
  const merged = mergeSheet(saved, sheet(1, { a: '5.2' }, { a: '5.2' }));
  expect([merged.entries.size, merged.conflicts.size, isSaved(merged)]).toEqual([0, 0, false]);
});

test('the right value stays in the draft when the wrong one is withdrawn', () => {
  const correcting = openDraft(sheet(1, { a: '5.2' }, { a: '9' }));
  const merged = mergeSheet(correcting, sheet(1, {}, {}, 2));
  expect(values(beginSave(merged).sent)).toEqual({ a: '5.2' });
});
