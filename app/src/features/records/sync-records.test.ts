import { syncRecords } from './sync-records';

const record = (id, revision) => ({ order: { id, revision }, report: null });

function serverWith(records, etag) {
  const asked = [];
  const manifest = { etag, data: { items: records.map(({ order }) => order) } };
  return {
    asked,
    ifChanged: async (known) => (known?.etag === etag ? known : manifest),
    async call(_endpoint, { body: { ids } }) {
      asked.push(ids);
      return { items: records.filter(({ order }) => ids.includes(order.id)) };
    },
  };
}

test('only new and changed records are fetched, and those that left the account go', async () => {
  const known = { etag: 'old', data: [record('changed', 1), record('same', 1), record('gone', 1)] };
  const current = [record('new', 1), record('changed', 2), record('same', 1)];
  const api = serverWith(current, 'new');
  const synced = await syncRecords(api, known);
  expect(synced).toEqual({ etag: 'new', data: current });
  expect(synced.data[2]).toBe(known.data[1]);
  expect(await syncRecords(api, synced)).toBe(synced);
  expect(api.asked).toEqual([['new', 'changed']]);
});

test('a long history comes in parts that the server accepts', async () => {
  const current = Array.from({ length: 250 }, (_, id) => record(String(id), 1));
  const api = serverWith(current, 'tag');
  expect((await syncRecords(api, undefined)).data).toEqual(current);
  expect(api.asked.map((ids) => ids.length)).toEqual([100, 100, 50]);
});
