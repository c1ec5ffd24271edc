import { ok, refusal } from '../../support/client';
import { obr, obx, resent } from '../../support/hl7';
import { useLab } from '../../support/lab';
import { useLabFeed } from '../../support/lab-feed';

const lab = useLab();
const feed = useLabFeed(lab);
const PDF = '%PDF-1.7\n\xe2\xe3\x00';
const PAGE = '<html><p>Report</p></html>';
let panel, order;

beforeAll(async () => (panel = await lab.add.test(lab.city)));
beforeEach(async () => (order = await feed.order([panel])));

const attached = (data, more) => obx({ code: 'SCAN^Заключение' }, data, { 2: 'ED', ...more });
const pdf = (content = PDF) => attached(`^AP^pdf^Base64^${btoa(content)}`);
const ask = ({ id }, position = 1, operator = feed.operator) =>
  operator.get(`/lab-feed/waiting/${id}/attachments/${position}`);

test.each([
  [`^AP^pdf^Base64^${btoa(PDF)}`, PDF, 'application/pdf', 'pdf'],
  [`^^^Base64^${btoa('%PDF-')}~^^^Base64^${btoa('1.7')}`, '%PDF-1.7', 'application/pdf', 'pdf'],
  ['^IM^exe^Hex^89504E47', '\x89PNG', 'image/png', 'png'],
  [`^TEXT^HTML^A^${PAGE}`, PAGE, 'text/plain', 'txt'],
  [`^AP^pdf^Base64^${btoa('MZ\x90')}`, 'MZ\x90', 'application/octet-stream', 'bin'],
])('%s is saved whole, and typed by its bytes', async (data, content, type, extension) => {
  await feed.send(order.message([attached(data)]));
  const [item] = await feed.waiting();
  const answer = await ask(item).responseType('blob').expect(200);
  expect([answer.body.toString('latin1'), answer.type]).toEqual([content, type]);
  expect(answer.headers).toMatchObject({
    'content-disposition': `attachment; filename="lab-message-${item.messageId}-1.${extension}"`,
    'x-content-type-options': 'nosniff',
    'cache-control': 'no-store',
  });
});

test.each(['^AP^pdf^Base64^It would be very long.', '^AP^pdf^Hex^255', '^AP^pdf^Zip^AAAA'])(
  '%s is refused, not saved damaged',
  async (data) => {
    await feed.send(order.message([attached(data)]));
    expect(await refusal(ask((await feed.waiting())[0]))).toBe('409 unreadable_attachment');
  },
);

test("an operator gets only a waiting item's own files, and each save is audited", async () => {
  await feed.send(order.message([pdf(), obr({ number: 'unknown' }, panel), pdf()]));
  const [own, unmatched] = await feed.waiting();
  const local = await lab.operator(lab.office);
  await ask(own, 1, local).expect(200);
  await ask(own, 2, local).expect(404);
  await ask(unmatched, 2, local).expect(404);
  await ask(unmatched, 2).expect(200);
  expect(await lab.db('auditLog').where({ operatorId: local.user.id })).toMatchObject([
    { action: `save attachment 1 of lab message ${own.messageId}`, orderIds: [order.id] },
  ]);

  await ok(local.post(`/lab-feed/waiting/${own.id}/dismiss`, { reason: 'Выдано' }));
  await ask(own, 1, local).expect(404);
});

test('a message that differs only in its file is no repeat', async () => {
  for (const content of ['%PDF-1', '%PDF-1', '%PDF-2'])
    await feed.send(order.message([pdf(content)]));
  expect(await feed.reasons()).toEqual(['unshowable', 'unshowable']);
});

test('a file that the lab has withdrawn is marked', async () => {
  for (const row of [pdf(), attached('', { 11: 'W' })]) await feed.send(order.message([row]));
  expect(await feed.waiting()).toMatchObject([{ rows: [{ attachment: true, superseded: true }] }]);
});

test('a corrected file puts the first out of date, and its own repeat does not', async () => {
  const corrected = order.message([attached(`^AP^pdf^Base64^${btoa('%PDF-2')}`, { 11: 'C' })]);
  for (const message of [order.message([pdf()]), corrected, resent(corrected)])
    await feed.send(message);
  expect((await feed.waiting()).map(({ rows }) => rows[0].superseded)).toEqual([true, false]);
});

test('of two corrected files the older is out of date, even if it comes last', async () => {
  for (const hour of [12, 11]) {
    const file = attached(`^TEXT^^A^${hour}`, { 11: 'C' });
    await feed.send(order.message([file], { 22: `20200101${hour}00` }));
  }
  expect((await feed.waiting()).map(({ rows }) => rows[0].superseded)).toEqual([false, true]);
});

test('a pointer to a file is shown as text', async () => {
  await feed.send(order.message([attached('scans/17.pdf', { 2: 'RP' })]));
  expect(await feed.waiting()).toMatchObject([
    { rows: [{ attachment: false, display: 'scans/17.pdf' }] },
  ]);
  expect(await order.shown()).toEqual([]);
});
