import { once } from 'node:events';
import { connect } from 'node:net';
import { buffer } from 'node:stream/consumers';
import { issueKey } from '@lab/server/features/lab-feed/keys';
import { client } from './client';

let serial = 0;

/** A segment from its fields by number: `segment('OBX', { 2: 'NM', 5: '4.2' })`. */
export function segment(name, fields) {
  const values = Array.from(Object.assign([name], fields));
  return (name === 'MSH' ? values.toSpliced(1, 1) : values).join('|');
}

/** A final OBR for one of an order's tests. */
export const obr = (order, test, more) =>
  segment('OBR', { 2: order.number, 4: test.code, 25: 'F', ...more });

/** A final numeric OBX. */
export const obx = ({ code, unit }, value, more) =>
  segment('OBX', { 2: 'NM', 3: code, 5: value, 6: unit, 11: 'F', ...more });

/** An ORU^R01 with a control id of its own. `header` holds more fields of MSH. */
export const oru = ({ name = '', sex = '', birthDate = '' }, segments, header) =>
  [
    segment('MSH', { 2: '^~\\&', 3: 'LIS', 9: 'ORU^R01', 10: ++serial, 12: '2.5.1', ...header }),
    segment('PID', { 5: name, 7: birthDate.replaceAll('-', ''), 8: sex.toUpperCase() }),
    ...segments,
  ].join('\r');

/** The same message under a new time and control id. */
export function resent(message) {
  const fields = message.split('|');
  return fields.with(6, '20991231').with(9, `again-${++serial}`).join('|');
}

export function encoded(text, charset) {
  const alphabet = new TextDecoder(charset).decode(Uint8Array.from({ length: 256 }, (_, n) => n));
  return Buffer.from([...text].map((letter) => alphabet.indexOf(letter)));
}

/** The lab's system, with a key of its own. `send` gives the pending call. */
export async function labSystem(lab) {
  const caller = client(lab.url, await issueKey(lab.deps, `lis-${++serial}`));
  return { ...caller, send: (message) => caller.post('/lab-feed', Buffer.from(message)) };
}

export const frame = (message) =>
  Buffer.concat([Buffer.from('\x0b'), Buffer.from(message), Buffer.from('\x1c\r')]);

export async function openMllp(lab, localAddress) {
  const socket = connect({
    host: '127.0.0.1',
    port: lab.server.mllpPort,
    localAddress,
    noDelay: true,
  });
  await once(socket, 'connect');
  return socket;
}

/** Writes each chunk by itself, hangs up its own side, and gives the answering frames. */
export async function overMllp(lab, chunks, localAddress) {
  const socket = await openMllp(lab, localAddress);
  const answers = buffer(socket);
  for (const chunk of chunks) await new Promise((written) => socket.write(chunk, written));
  socket.end();
  return (await answers).toString().split('\x1c\r').slice(0, -1);
}
