import { once } from 'node:events';
import { Agent } from 'node:http';
import { connect } from 'node:net';
import { createImportCache } from '@lab/server/infra/import-cache';
import { eventually } from '../../support/eventually';
import { useLab } from '../../support/lab';

const lab = useLab();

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
