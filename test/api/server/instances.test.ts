import { once } from 'node:events';
import { Agent } from 'node:http';
import { connect } from 'node:net';
import { createImportCache } from '@lab/server/infra/import-cache';
import { eventually } from '../../support/eventually';
import { useLab } from '../../support/lab';

const lab = useLab({ settings: { METRICS_PORT: '0' } });

test('a stopping server answers what is under way, and then waits for no kept connection', async () => {
  const [server, patient] = [await lab.startInstance(), await lab.patient()];
  const stopped = jest.fn();
  const unused = connect(server.port, '127.0.0.1').resume();
  await once(unused, 'connect');
  let answer;
  await lab.db.transaction(async (trx) => {
    await trx.raw('lock table sessions');
    const agent = new Agent({ keepAlive: true });
    answer = Promise.resolve(patient.at(server).get('/me').agent(agent));
    await lab.blockedAt('sessions');
    void server.stop().then(stopped);
    await eventually(() => expect(lab.guest.at(server).get('/health')).rejects.toThrow());
  });
  expect((await answer).status).toBe(200);
  await eventually(() => expect(stopped).toHaveBeenCalled());
});

test.each(['port', 'metricsPort'])('half-sent headers on %s do not hold a stop', async (port) => {
  const server = await lab.startInstance();
  const [fresh, used] = [1, 2].map(() => connect(server[port], '127.0.0.1').on('error', jest.fn()));
  const headers = 'GET /none HTTP/1.1\r\nHost: lab\r\n';
  await new Promise((written) => fresh.resume().write(headers, written));
  used.write(`${headers}\r\n${headers}`);
  await once(used, 'data');
  const stopped = jest.fn();
  void server.stop().then(stopped);
  await eventually(() => expect(stopped).toHaveBeenCalled());
});

test('a look for imports whose answer comes late does not undo a newer one', async () => {
  let answerLate;
  const db = jest
    .fn()
    .mockReturnValueOnce(new Promise((resolve) => (answerLate = resolve)))
    .mockResolvedValue([{ subject: 'roads', version: '2' }]);
  const cache = createImportCache(db);
  const looks = [cache.refresh(), cache.refresh()];
  setImmediate(answerLate, [{ subject: 'roads', version: '1' }]);
  await Promise.all(looks);
  expect(cache.version('roads')).toBe('2');
});
