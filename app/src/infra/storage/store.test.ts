import { setImmediate as nextTurn } from 'node:timers/promises';
import { createStore } from './store';

function slowShelf(capacity = Infinity) {
  const texts = new Map();
  const store = createStore({
    get: (key) => texts.get(key),
    async set(key, text) {
      await nextTurn();
      if (text.length > capacity) throw new Error('The disk is full');
      texts.set(key, text);
    },
    remove: (key) => void texts.delete(key),
    clear: () => texts.clear(),
  });
  return { texts, store };
}

test('a write that began before a wipe does not outlive it', async () => {
  const { texts, store } = slowShelf();
  await Promise.all([store.write('report', '5.2'), store.clear()]);
  expect(texts.size).toBe(0);
});

test('a value that does not fit takes the outdated one with it', async () => {
  const { store } = slowShelf(10);
  expect(await store.write('report', '5.2')).toBe(true);
  expect(await store.write('report', 'withdrawn by the lab')).toBe(false);
  expect(await store.read('report')).toBeUndefined();
});

test('a damaged value counts as absent, and the store goes on working', async () => {
  const { texts, store } = slowShelf();
  texts.set('report', '{"value":');
  expect(await store.read('report')).toBeUndefined();
  await store.write('report', { value: 0 });
  expect(await store.read('report')).toEqual({ value: 0 });
});
