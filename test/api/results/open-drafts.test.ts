import {
  beginSave,
  finishSave,
  isSaved,
  mergeSheet,
  openDraft,
  setEntry,
  settleConflict,
} from '@lab/core/rules/working-draft';
import { saveDraft } from '@lab/server/features/results/drafts';
import { ok } from '../../support/client';
import { obx } from '../../support/hl7';
import { useLab } from '../../support/lab';
import { useLabFeed } from '../../support/lab-feed';
import { advance } from '../../support/orders';
import { publishValues } from '../../support/results';

const lab = useLab();
const feed = useLabFeed(lab);
const WITHDRAW = { withdraw: true };
let panel, glucose, urea, order;

beforeAll(async () => {
  const analytes = ['GLU', 'UREA'].map((code) => ({ code }));
  panel = await lab.add.test(lab.city, { analytes });
  [glucose, urea] = panel.analytes;
});
beforeEach(async () => {
  order = await feed.order([panel]);
  await advance(feed.operator, order, 'in_progress');
});

const sheetOf = (reader = feed.operator) => ok(reader.get(`/orders/${order.id}/entry-sheet`));
async function publishGlucose(values) {
  for (const value of values)
    await ok(publishValues(feed.operator, order, [[glucose, value]], { reason: 'Сверено' }));
}
const refreshed = async (draft) => mergeSheet(draft, await sheetOf());
const type = (draft, { id }, value) => setEntry(draft, { key: id, value });
async function save(unsaved, operator = feed.operator) {
  const { draft, sent } = beginSave(unsaved);
  return finishSave(draft, sent, await ok(operator.put(`/orders/${order.id}/draft`, sent)));
}
async function saveAndLoseAnswer(unsaved) {
  await save(unsaved);
  return beginSave(unsaved).draft;
}
/** The draft of a new window in which this glucose was typed and saved. */
const typed = async (value, operator) =>
  save(type(openDraft(await sheetOf(operator)), glucose, value), operator);

test.each([
  ['another is published and withdrawn', [9], [6, WITHDRAW]],
  ['the value under it is corrected and restored', [9], [6, 9]],
])('an open window asks about a typed value if, between refreshes, %s', async (_, first, then) => {
  await publishGlucose(first);
  const draft = await typed('5.2');
  await publishGlucose(then);
  const merged = mergeSheet(draft, await sheetOf());
  expect([[...merged.conflicts.keys()], isSaved(merged)]).toEqual([[glucose.id], true]);
});

test('an open window drops a value that, between refreshes, is published and withdrawn', async () => {
  await publishGlucose([9]);
  const draft = await typed('5.2');
  await publishGlucose([5.2, WITHDRAW]);
  const merged = await refreshed(draft);
  expect([merged.entries.size, merged.conflicts.size, isSaved(merged)]).toEqual([0, 0, true]);
});

test('a value typed offline is not shared if it was published and withdrawn meanwhile', async () => {
  const draft = setEntry(openDraft(await sheetOf()), { key: glucose.id, value: '5.2' });
  await publishGlucose([5.2, WITHDRAW]);
  const merged = mergeSheet(draft, await sheetOf());
  expect([merged.conflicts.size, beginSave(merged).sent.entries.length]).toEqual([1, 0]);
});

describe('when the lab closes a test', () => {
  test('without a value, what is typed in its row stays, saved or not', async () => {
    const saved = await typed('5.2');
    await feed.send(order.message([obx(urea, '4')]));
    const sheet = await sheetOf();
    expect(sheet.rows).toMatchObject([
      { key: glucose.id, name: glucose.name, omitted: true },
      { key: urea.id, omitted: false },
    ]);
    const drafts = [openDraft(sheet), saved, type(saved, glucose, '5.25')];
    const values = drafts.map((draft) => mergeSheet(draft, sheet).entries.get(glucose.id).value);
    expect(values).toEqual(['5.2', '5.2', '5.25']);
  });

  test('without a value, a question in its row stays', async () => {
    const mine = await typed('5.2');
    await typed('6', await lab.operator());
    await feed.send(order.message([obx(urea, '4')]));
    expect((await refreshed(mine)).conflicts.get(glucose.id)).toMatchObject({ value: '6' });
  });

  test('as not performed, a typed value is asked about, saved or not', async () => {
    const draft = type(await typed('5.2'), urea, '4');
    await feed.send(order.message([], { 25: 'X' }));
    const { entries, conflicts } = await refreshed(draft);
    expect([...conflicts.keys()].map((key) => entries.get(key).value)).toEqual(['5.2', '4']);
  });
});

describe('after a save whose answer was lost', () => {
  const nothing = { entries: [], contested: [] };
  const unsaved = async () => type(openDraft(await sheetOf()), glucose, '5.2');

  test('a value cleared in the same window stays cleared', async () => {
    await save(await refreshed(type(await saveAndLoseAnswer(await unsaved()), glucose)));
    expect((await sheetOf()).draft).toMatchObject(nothing);
  });

  test('a value cleared in another window is not shared again', async () => {
    const first = await saveAndLoseAnswer(await unsaved());
    await typed(undefined);
    await save(await refreshed(first));
    expect((await sheetOf()).draft).toMatchObject({ entries: [], contested: [{ value: '5.2' }] });
  });

  test('giving up a contested value is still to be saved', async () => {
    const draft = await unsaved();
    await publishGlucose([6]);
    const contested = await saveAndLoseAnswer(await refreshed(draft));
    const givenUp = settleConflict(contested, glucose.id, 'theirs');
    expect(isSaved(givenUp)).toBe(false);
    await save(await refreshed(givenUp));
    expect((await sheetOf()).draft).toMatchObject(nothing);
  });
});

test("an operator's two windows keep each other's questions, and follow each other's answers", async () => {
  const first = await typed('5.2');
  const second = type(openDraft(await sheetOf()), urea, '4.4');
  await feed.send(order.message([obx(glucose, '6'), obx(urea, '7')]));
  const asking = await save(await refreshed(second));
  expect([...(await refreshed(first)).conflicts.keys()]).toEqual([glucose.id, urea.id]);

  await save(settleConflict(await refreshed(first), urea.id, 'theirs'));
  await save(type(await refreshed(asking), glucose, '5.3'));
  expect((await sheetOf()).draft.contested).toEqual([{ key: glucose.id, value: '5.3' }]);
});

test('a slow reading of the sheet drops nothing typed in a row that came after it began', async () => {
  let slow;
  await lab.db.transaction(async (trx) => {
    await trx.raw('lock table result_drafts');
    slow = sheetOf();
    await lab.blockedAt('result_drafts');
    await feed.send(order.message([obx({ code: 'EXTRA', unit: 'g/l' }, '7')]));
    const entries = (await order.results()).map(({ key }) => ({ key, value: '8' }));
    const deps = { db: trx, now: () => new Date() };
    await saveDraft(deps, feed.operator.user, order.id, { version: 0, entries, contested: [] });
  });
  await slow;
  expect((await sheetOf()).draft.entries).toMatchObject([{ value: '8' }]);
});
