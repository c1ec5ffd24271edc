import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { finishPending } from '@lab/server/features/lab-feed/process-message';
import fc from 'fast-check';
import { client } from '../../support/client';
import { labCommand } from '../../support/command-line';
import { encoded, frame, obr, obx, openMllp, oru, overMllp } from '../../support/hl7';
import { useLab } from '../../support/lab';
import { useLabFeed } from '../../support/lab-feed';
import { damaged } from './hl7-damage';

const lab = useLab({
  settings: {
    MLLP_PORT: '0',
    MLLP_SENDERS: '127.0.0.1, 127.0.8.0/24',
    MLLP_IDLE_SECONDS: '3',
    MLLP_MAX_CONNECTIONS: '3',
    LAB_FEED_MAX_BYTES: '2000000',
  },
});
const feed = useLabFeed(lab);
let panel, glucose;

beforeAll(async () => {
  panel = await lab.add.test(lab.city);
  [glucose] = panel.analytes;
});

const verdicts = (text) => [...String(text).matchAll(/MSA\|(..)/g)].map(([, code]) => code);

test('the command line issues and revokes a key, and only its hash is kept', async () => {
  const order = await feed.order([panel]);
  const key = (await labCommand(lab.databaseUrl, 'feed', 'key', 'issue', 'main')).stdout.trim();
  const send = () => client(lab.url, key).post('/lab-feed', order.message([obx(glucose, '5')]));
  for (const type of ['json', 'form', 'text/plain', 'x-application/hl7-v2+er7']) {
    await send()
      .type(type)
      .expect(200, /MSA\|AA/);
  }
  await client(lab.url, key).get('/orders').expect(401);
  const { keyHash } = await lab.db('labFeedKeys').where({ name: 'main' }).first();
  expect(keyHash).toEqual(createHash('sha256').update(key).digest());
  await labCommand(lab.databaseUrl, 'feed', 'key', 'revoke', 'main');
  await send().expect(401);
});

test('MLLP answers each frame in turn, joined or split, sound or not', async () => {
  const order = await feed.order([panel]);
  const rows = [
    obr(order, panel),
    obx(glucose, '5,20'),
    obx({ code: 'C^Цвет' }, 'жёлтый', { 2: 'ST' }),
  ];
  const first = frame(encoded(oru(order.patient, rows, { 18: 'windows-1251' }), 'windows-1251'));
  const rest = [frame('hello'), frame(order.message([obx(glucose, '6,0', { 11: 'C' })]))];
  const bytes = [...first.subarray(0, -1)].map((byte) => Buffer.from([byte]));
  const answers = await overMllp(lab, [...bytes, Buffer.concat([first.subarray(-1), ...rest])]);
  expect(answers.map(verdicts)).toEqual([['AA'], ['AE'], ['AA']]);
  expect(await order.results()).toMatchObject([
    { display: '6.0', corrections: [{ was: { display: '5.20' } }] },
    { name: 'Цвет', display: 'жёлтый' },
  ]);
});

// Elsewhere 127.0.0.1 is the only loopback address.
(process.platform === 'linux' ? test : test.skip)('MLLP hears only listed senders', async () => {
  const order = await feed.order([panel]);
  const from = (address, value) =>
    overMllp(lab, [frame(order.message([obx(glucose, value)]))], address);
  expect(await from('127.0.9.1', '9').catch(() => [])).toEqual([]);
  expect(verdicts(await from('127.0.8.1', '5'))).toEqual(['AA']);
  expect([await order.shown(), await feed.reasons()]).toEqual([['5'], []]);
});

test('both doors take a large attachment, and refuse a message over the limit', async () => {
  const order = await feed.order([panel]);
  const sized = (bytes) => order.message([obx(glucose, `^^^^${'A'.repeat(bytes)}`, { 2: 'ED' })]);
  await feed.send(sized(1_500_000));
  await feed.system.post('/lab-feed').type('text').set('content-length', '2000001').expect(413);
  const answers = await overMllp(lab, [frame(sized(2_000_000)), frame(sized(1_500_000))]);
  expect(answers).toEqual([
    expect.stringContaining('the limit is 2000000 bytes'),
    expect.stringContaining('MSA|AA'),
  ]);
});

test('many rows with one code and no sub-id are corrected in their order', async () => {
  const order = await feed.order([panel]);
  const values = Array.from({ length: 100 }, (_, index) => String(index));
  const rows = (status, mark) => values.map((value) => obx(glucose, mark + value, { 11: status }));
  await feed.send(order.message(rows('F', '<')));
  await feed.send(order.message(rows('C', '')));
  expect(await order.shown()).toEqual(values);
});

test('a connection too many is dropped at once, and idle ones later', async () => {
  const idle = [await openMllp(lab), await openMllp(lab), await openMllp(lab)];
  const closings = idle.map((socket) => once(socket.resume(), 'close').then(() => 'idle'));
  const extra = once((await openMllp(lab)).resume(), 'close').then(() => 'extra');
  expect(await Promise.race([...closings, extra])).toBe('extra');
  await Promise.all(closings);
});

test('in a batch, an unreadable message is refused whole and listed, and the others apply', async () => {
  const [sound, broken] = [await feed.order([panel]), await feed.order([panel])];
  const batch = [
    'BHS|^~\\&',
    broken.message([obx(glucose, '5'), obx({ code: 'K' }, '5..2')]),
    sound.message([obx(glucose, '4')]),
    'BTS|2',
  ];
  const { body } = await feed.system.send(batch.join('\r\n')).expect(400);
  expect(verdicts(body.acknowledgement)).toEqual(['AE', 'AA']);
  expect([await broken.shown(), await sound.shown()]).toEqual([[], ['4']]);
  expect(await feed.waiting()).toMatchObject([
    { reason: 'unreadable', cause: { fault: 'bad_number', line: 5 } },
  ]);
});

describe('when publishing fails after a message is stored', () => {
  const breakAt = (digits) =>
    lab.db.raw(`alter table results add constraint broken check (digits <> '${digits}')`);
  async function mend() {
    await lab.db.raw('alter table results drop constraint broken');
    await finishPending(lab.deps);
    expect(lab.errors.splice(0)).not.toEqual([]);
  }

  test('none of it shows, and it is finished later, before its correction', async () => {
    const [order, other] = [await feed.order([panel]), await feed.order([panel])];
    await breakAt('666');
    await feed.send(order.message([obx(glucose, '5'), obr(other, panel), obx(glucose, '666')]));
    await feed.send(order.message([obx(glucose, '6', { 11: 'C' })]));
    expect(await order.shown()).toEqual([]);
    await mend();
    expect(await order.results()).toMatchObject([
      { display: '6', corrections: [{ was: { display: '5' } }] },
    ]);
    expect(await other.shown()).toEqual(['666']);
  });

  test('in the end it goes to the operators, and can be sent again', async () => {
    const order = await feed.order([panel]);
    const message = order.message([obx(glucose, '667')]);
    await breakAt('667');
    await feed.send(message);
    lab.clock.advance(60_000);
    for (let attempt = 0; attempt < 5; attempt++) await finishPending(lab.deps);
    await mend();
    expect([await order.shown(), await feed.reasons()]).toEqual([[], ['failed']]);
    await feed.send(message);
    expect(await order.shown()).toEqual(['667']);
  });
});

test('a damaged message is refused with no change, or applied in one version', async () => {
  const order = await feed.order([panel]);
  const rows = [
    obx(glucose, '5', { 7: '4-6', 11: 'C' }),
    'NTE|1||a',
    obx({ code: 'B^b' }, '<^1', { 2: 'SN' }),
  ];
  const sound = order.message(rows, { 3: 'f', 7: '20200101' });
  const version = async () =>
    (await lab.db('orders').where({ id: order.id }).first()).reportVersion;
  await fc.assert(
    fc.asyncProperty(damaged(sound, Buffer.from(sound).indexOf('OBR')), async (bytes) => {
      const before = await version();
      const { status } = await feed.system.send(bytes);
      expect(['200 0', '200 1', '400 0']).toContain(`${status} ${(await version()) - before}`);
      expect(lab.errors.splice(0)).toEqual([]);
    }),
    { numRuns: Number(process.env.FUZZ_RUNS ?? 5000) / 50 },
  );
  expect(await version()).toBeGreaterThan(1);
  expect(await feed.reasons()).toContain('unreadable');
  expect(await lab.db('labMessages').where({ state: 'pending' })).toEqual([]);
});
