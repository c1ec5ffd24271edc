import {
  beginSave,
  finishSave,
  holdsUnsavedTyping,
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
    replacedIn: published[key] ? 1 : 0,
  })),
  draft: {
    version,
    savedAt: null,
    entries: Object.entries(typed).map(([key, value]) => ({ value, key })),
    own: [],
  },
});
const values = (entries) =>
  Object.fromEntries([...entries].map(([key, entry]) => [key, entry?.value ?? null]));
const type = (draft, key, value) => setEntry(draft, { key, value });
/** The sheet as it opens for an operator who once typed `value` in row a. */
const reopened = (given, value) =>
  openDraft({ ...given, draft: { ...given.draft, own: [{ key: 'a', value }] } });
const typedHere = type(openDraft(sheet(0)), 'a', '5.2');

test('values that two operators type into different rows are both kept', () => {
  const merged = mergeSheet(typedHere, sheet(1, { b: '7' }));
  expect(values(beginSave(merged).sent.shared)).toEqual({ a: '5.2', b: '7' });
  expect(values(mergeSheet(merged, sheet(2, { b: '7.1' })).entries)).toEqual({
    a: '5.2',
    b: '7.1',
  });
});

test('two values for one row both stand until the operator chooses', () => {
  const merged = type(mergeSheet(typedHere, sheet(1, { a: '6' })), 'a', '5.25');
  expect(values(merged.entries)).toEqual({ a: '5.25' });
  expect(values(beginSave(merged).sent.shared)).toEqual({ a: '6' });
  expect(values(beginSave(settleConflict(merged, 'a', 'mine')).sent.shared)).toEqual({ a: '5.25' });
  expect(values(settleConflict(merged, 'a', 'theirs').entries)).toEqual({ a: '6' });
});

test.each([
  ['retypes', sheet(2, { a: '6' }), '6'],
  ['clears', sheet(2), null],
  ['publishes another in place of', sheet(1, {}, { a: '6' }), null],
])('a refresh keeps a saved value on screen when someone %s it', (_, newer, theirs) => {
  const merged = mergeSheet(reopened(sheet(1, { a: '5.2' }), '5.2'), newer);
  expect(values(merged.entries)).toEqual({ a: '5.2' });
  expect(values(mergeSheet(merged, newer).conflicts)).toEqual({ a: theirs });
});

test.each([
  ['retyped', sheet(2, { a: '6' }), '6'],
  ['published', sheet(1, {}, { a: '6' }), null],
])('a sheet opens with a question about a row that someone else has %s', (_, given, theirs) => {
  const draft = reopened(given, '5.2');
  expect([values(draft.entries), values(draft.conflicts), isSaved(draft)]).toEqual([
    { a: '5.2' },
    { a: theirs },
    true,
  ]);
});

test('a contested value is saved for its operator alone, until the question is answered', () => {
  const contested = mergeSheet(typedHere, sheet(0, {}, { a: '6' }));
  const { draft, sent } = beginSave(contested);
  expect([isSaved(contested), values(sent.shared), values(sent.own)]).toEqual([
    false,
    {},
    { a: '5.2' },
  ]);
  const saved = finishSave(draft, sent, { version: 1, savedAt: null });
  const givenUp = settleConflict(saved, 'a', 'theirs');
  expect([isSaved(givenUp), values(beginSave(givenUp).sent.own)]).toEqual([false, {}]);
});

test("an onlooker's window follows a colleague who keeps a value over a published one", () => {
  const merged = mergeSheet(openDraft(sheet(1, { a: '5.2' })), sheet(2, { a: '5.2' }, { a: '6' }));
  expect([values(merged.entries), merged.conflicts.size, isSaved(merged)]).toEqual([
    { a: '5.2' },
    0,
    true,
  ]);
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

test('a refused save does not bring back a value that a colleague has since cleared', () => {
  const refused = mergeSheet(beginSave(typedHere).draft, sheet(1, { b: '7' }));
  expect(values(mergeSheet(refused, sheet(2)).entries)).toEqual({ a: '5.2' });
});

test('typing is at risk until its save is answered, a contested or cleared value too', () => {
  const { draft, sent } = beginSave(typedHere);
  const saved = finishSave(draft, sent, { version: 1, savedAt: null });
  const contested = mergeSheet(typedHere, sheet(1, { a: '6' }));
  const cleared = setEntry(draft, { key: 'a' });
  expect([draft, contested, cleared, saved].map(holdsUnsavedTyping)).toEqual([
    true,
    true,
    true,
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

test('new ranges contest no typed value, and settle no conflict', () => {
  const correcting = reopened(sheet(1, { a: '5.2' }, { a: '9' }), '5.2');
  function rejudged(version, typed) {
    const newer = sheet(version, typed, { a: '9' }, 2);
    newer.rows[0].current.range = { low: '4', high: null };
    return newer;
  }
  const merged = mergeSheet(correcting, rejudged(1, { a: '5.2' }));
  expect([values(merged.entries), isSaved(merged)]).toEqual([{ a: '5.2' }, true]);

  const contested = mergeSheet(correcting, sheet(2, { a: '6' }, { a: '9' }));
  expect(values(mergeSheet(contested, rejudged(2, { a: '6' })).conflicts)).toEqual({ a: '6' });
});

test('a withdrawn value leaves the draft that repeats it', () => {
  const repeating = reopened(sheet(1, { a: '9' }, { a: '9' }), '9');
  expect(values(mergeSheet(repeating, sheet(1, {}, {}, 2)).entries)).toEqual({});
});

test('the right value stays in the draft when the wrong one is withdrawn', () => {
  const correcting = reopened(sheet(1, { a: '5.2' }, { a: '9' }), '5.2');
  const merged = mergeSheet(correcting, sheet(1, { a: '5.2' }, {}, 2));
  expect(values(beginSave(merged).sent.shared)).toEqual({ a: '5.2' });
});
