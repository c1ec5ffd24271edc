import {
  beginSave,
  finishSave,
  isSaved,
  mergeSheet,
  openDraft,
  setEntry,
} from '@lab/core/rules/working-draft';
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
/** The draft of a window in which this glucose was typed and saved. */
async function typed(value, operator = feed.operator) {
  const opened = openDraft(await sheetOf(operator));
  const { draft, sent } = beginSave(setEntry(opened, { key: glucose.id, value }));
  const [entries, own] = [[...sent.shared.values()], [...sent.own.values()]];
  const body = { version: draft.version, entries, own };
  return finishSave(draft, sent, await ok(operator.put(`/orders/${order.id}/draft`, body)));
}

test.each([
  ['it is published as a correction and withdrawn', [9], [5.2, WITHDRAW]],
  ['another is published and withdrawn', [9], [6, WITHDRAW]],
  ['the value under it is corrected and restored', [9], [6, 9]],
])('an open window asks about a typed value if, between refreshes, %s', async (_, first, then) => {
  await publishGlucose(first);
  const draft = await typed('5.2');
  await publishGlucose(then);
  const merged = mergeSheet(draft, await sheetOf());
  expect([[...merged.conflicts.keys()], isSaved(merged)]).toEqual([[glucose.id], true]);
});

test('a value typed offline is not shared if it was published and withdrawn meanwhile', async () => {
  const draft = setEntry(openDraft(await sheetOf()), { key: glucose.id, value: '5.2' });
  await publishGlucose([5.2, WITHDRAW]);
  const merged = mergeSheet(draft, await sheetOf());
  expect([merged.conflicts.size, beginSave(merged).sent.shared.size]).toEqual([1, 0]);
});

test('a question goes with its row when the lab closes the test without that value', async () => {
  const mine = await typed('5.2');
  await typed('6', await lab.operator());
  const contested = mergeSheet(mine, await sheetOf());
  expect(contested.conflicts.size).toBe(1);
  await feed.send(order.message([obx(urea, '4')]));

  const sheet = await sheetOf();
  expect(sheet.rows).toMatchObject([{ key: urea.id }]);
  for (const { conflicts, entries } of [openDraft(sheet), mergeSheet(contested, sheet)])
    expect([conflicts.size, entries.size]).toEqual([0, 0]);
});
