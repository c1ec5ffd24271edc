import { WorkersBusyError } from '../../infra/workers';
import { createSearchQueue } from './search-queue';

test('past 500 waiting searches a user is refused, and others are not', async () => {
  const inTurn = createSearchQueue();
  const search = async () => 'route';
  const waiting = Array.from({ length: 500 }, () => inTurn('anna', search));
  await expect(inTurn('anna', search)).rejects.toThrow(WorkersBusyError);
  expect(await inTurn('boris', search)).toBe('route');
  await Promise.all(waiting);
  expect(await inTurn('anna', search)).toBe('route');
});
