import {
  fetchRecords,
  getRecordManifest,
  MAX_RECORDS_A_FETCH,
  type OrderRecord,
} from '@lab/core/api/records';
import type { Api, Tagged } from '../../infra/api';

export type Records = Tagged<OrderRecord[]>;

/** Brings the device's records up to date. Those that have not changed stay the same objects. */
export async function syncRecords(api: Api, known: Records | undefined): Promise<Records> {
  const lastManifest = known && { etag: known.etag, data: { items: [], next: null } };
  const manifest = await api.ifChanged(lastManifest, getRecordManifest);
  if (known && manifest === lastManifest) return known;

  const records = new Map(known?.data.map((record) => [record.order.id, record]));
  const changed = manifest.data.items
    .filter(({ id, revision }) => records.get(id)?.order.revision !== revision)
    .map(({ id }) => id);
  for (const id of changed) records.delete(id);
  while (changed.length > 0) {
    const ids = changed.splice(0, MAX_RECORDS_A_FETCH);
    const { items } = await api.call(fetchRecords, { body: { ids } });
    for (const record of items) records.set(record.order.id, record);
  }
  return {
    etag: manifest.etag,
    data: manifest.data.items.flatMap(({ id }) => records.get(id) ?? []),
  };
}
