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
    replacedIn: published[key] ? 1 : 0,
  })),
  draft: {
    version,
    savedAt: null,
    entries: Object.entries(typed).map(([key, value]) => ({ value, key })),
    contested: [],
    changedIn: Object.fromEntries(Object.keys(typed).map((key) => [key, version])),
  },
});
const values = (entries) =>
  Object.fromEntries([...entries].map(([key, entry]) => [key, entry?.value ?? null]));
const type = (draft, key, value) => setEntry(draft, { key, value });
/** The sheet as it is for an operator whose `value` in row a has been replaced. */
const asking = (given, value) => ({
  ...given,
  draft: { ...given.draft, contested: [{ key: 'a', value }] },
});
/** What the next save would send for all operators, and for this one alone. */
function toSave(draft) {
  const { entries, contested } = beginSave(draft).sent;
  return [entries, contested].map((sent) => values(sent.map((entry) => [entry.key, entry])));
}
function saved(typed) {
  const { draft, sent } = beginSave(typed);
  return finishSave(draft, sent, { version: sent.version + 1, savedAt: null });
}
const typedHere = type(openDraft(sheet(0)), 'a', '5.2');

test('values that two operators type into different rows are both kept', () => {
  const merged = mergeSheet(typedHere, sheet(1, { b: '7' }));
  expect([values(merged.entries), toSave(merged)]).toEqual([
    { a: '5.2', b: '7' },
    [{ a: '5.2' }, {}],
  ]);
  expect(values(mergeSheet(merged, sheet(2, { b: '7.1' })).entries)).toEqual({
    a: '5.2',
    b: '7.1',
  });
});

test('two values for one row both stand until the operator chooses', () => {
  const merged = type(mergeSheet(typedHere, sheet(1, { a: '6' })), 'a', '5.25');
  expect(values(merged.entries)).toEqual({ a: '5.25' });
  expect(toSave(merged)).toEqual([{}, { a: '5.25' }]);
  expect(toSave(settleConflict(merged, 'a', 'mine'))).toEqual([{ a: '5.25' }, {}]);
  expect(values(settleConflict(merged, 'a', 'theirs').entries)).toEqual({ a: '6' });
});

test.each([
  ['retypes', sheet(2, { a: '6' }), '6'],
  ['clears', sheet(2), null],
  ['publishes another in place of', sheet(1, {}, { a: '6' }), null],
])(
  'a saved value is asked about, in an open window or a new one, when someone %s it',
  (_, given, theirs) => {
    const newer = asking(given, '5.2');
    const merged = mergeSheet(saved(typedHere), newer);
    for (const draft of [merged, mergeSheet(merged, newer), openDraft(newer)]) {
      expect([values(draft.entries), values(draft.conflicts), isSaved(draft)]).toEqual([
        { a: '5.2' },
        { a: theirs },
        true,
      ]);
    }
  },
);

test('a contested value is saved for its operator alone, until the question is answered', () => {
  const contested = mergeSheet(typedHere, sheet(0, {}, { a: '6' }));
  expect([isSaved(contested), toSave(contested)]).toEqual([false, [{}, { a: '5.2' }]]);
  const givenUp = settleConflict(saved(contested), 'a', 'theirs');
  expect([isSaved(givenUp), toSave(givenUp)]).toEqual([false, [{ a: null }, {}]]);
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

test("a cleared field does not clear a colleague's value that it never showed", () => {
  const merged = mergeSheet(setEntry(typedHere, { key: 'a' }), sheet(1, { a: '6' }));
  expect([values(merged.conflicts), toSave(merged)]).toEqual([{ a: '6' }, [{}, { a: null }]]);
});

test('typing is at risk until its save is answered, a contested or cleared value too', () => {
  const { draft, sent } = beginSave(typedHere);
  const contested = mergeSheet(draft, sheet(0, {}, { a: '6' }));
  const cleared = setEntry(draft, { key: 'a' });
  const answered = (each) => finishSave(each, sent, { version: 1, savedAt: null });
  expect([draft, contested, cleared].map(isSaved)).toEqual([false, false, false]);
  expect([draft, contested, cleared].map(answered).map(isSaved)).toEqual([true, false, false]);
});

test('a refresh that a save overtook is ignored', () => {
  const draft = saved(typedHere);
  expect(isSaved(draft)).toBe(true);
  expect(mergeSheet(draft, sheet(0))).toBe(draft);
});

test('a refresh leaves a space that was just typed, though the server trims it', () => {
  const draft = saved(type(typedHere, 'a', '< '));
  expect(mergeSheet(draft, sheet(1, { a: '<' })).entries).toBe(draft.entries);
});

test('a value published before it was saved leaves the draft, and takes its first digits along', () => {
  const typedOn = type(saved(typedHere), 'a', '5.25');
  const merged = mergeSheet(typedOn, asking(sheet(1, {}, { a: '5.25' }), '5.2'));
  expect([merged.entries.size, merged.conflicts.size, toSave(merged)]).toEqual([
    0,
    0,
    [{ a: null }, {}],
  ]);
});

describe('an unsaved entry over a published value', () => {
  const typedOver = (value) => type(openDraft(sheet(0, {}, { a: '9' })), 'a', value);

  test('is not contested by new ranges, which settle no conflict either', () => {
    function rejudged(version, typed) {
      const newer = sheet(version, typed, { a: '9' }, 2);
      newer.rows[0].current.range = { low: '4', high: null };
      return newer;
    }
    expect(toSave(mergeSheet(typedOver('5.2'), rejudged(0)))).toEqual([{ a: '5.2' }, {}]);

    const contested = mergeSheet(typedOver('5.2'), sheet(1, { a: '6' }, { a: '9' }));
    expect(values(mergeSheet(contested, rejudged(1, { a: '6' })).conflicts)).toEqual({ a: '6' });
  });

  test('goes if it repeats the value and that is withdrawn', () => {
    expect(values(mergeSheet(typedOver('9'), sheet(0, {}, {}, 2)).entries)).toEqual({});
  });

  test('stays if it is the right value and the wrong one is withdrawn', () => {
    expect(toSave(mergeSheet(typedOver('5.2'), sheet(0, {}, {}, 2)))).toEqual([{ a: '5.2' }, {}]);
  });
});
