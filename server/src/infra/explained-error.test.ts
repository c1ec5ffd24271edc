import { once } from 'node:events';
import { createServer } from 'node:net';
import { exitWith } from './explained-error';

test('a port that is in use is named, with the way out and no stack', async () => {
  const first = createServer().listen(0, '127.0.0.1');
  await once(first, 'listening');
  const { port } = first.address();
  const [error] = await once(createServer().listen(port, '127.0.0.1'), 'error');
  first.close();

  const printed = jest.spyOn(console, 'error').mockImplementation();
  const exit = jest.spyOn(process, 'exit').mockImplementation();
  exitWith(error);
  expect(printed).toHaveBeenCalledWith(expect.stringMatching(`^Port ${port} is in use.* PORT`));
  expect(exit).toHaveBeenCalledWith(1);
});
