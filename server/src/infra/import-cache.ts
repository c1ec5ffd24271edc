import { LRUCache } from 'lru-cache';
import pLimit from 'p-limit';
import type { Database, Transaction } from './database';

export type ImportSubject = 'network' | 'roads';

/** What a server builds from the lab's files and keeps until the next import. */
export interface ImportCache {
  /**
   * Builds a value once per import of the network. `key` tells apart the values of one `name`,
   * of which the `max` last used are kept.
   */
  get<Value>(
    entry: { name: string; key?: string; max?: number },
    build: () => Promise<Value>,
  ): Promise<Value>;
  version(subject: ImportSubject): string;
  /** Looks for new imports. A running server does so every second. */
  refresh(this: void): Promise<void>;
}

export function createImportCache(db: Database): ImportCache {
  const versions = { network: '', roads: '' };
  const caches = new Map<string, LRUCache<string, Promise<unknown>>>();
  // A late answer must not bring an older version back.
  const inTurn = pLimit(1);

  async function readVersions(): Promise<void> {
    const rows = await db<{ subject: ImportSubject; version: string }>('importVersions');
    for (const { subject, version } of rows) {
      if (subject === 'network' && version !== versions.network) caches.clear();
      versions[subject] = version;
    }
  }

  return {
    get<Value>(
      { name, key = '', max = 1 }: Parameters<ImportCache['get']>[0],
      build: () => Promise<Value>,
    ) {
      const cache = caches.get(name) ?? new LRUCache({ max });
      caches.set(name, cache);
      let value = cache.get(key) as Promise<Value> | undefined;
      if (!value) {
        // A knex query runs again each time that it is awaited; a promise does not.
        value = Promise.resolve(build());
        cache.set(key, value);
        value.catch(() => cache.delete(key));
      }
      return value;
    },
    version: (subject) => versions[subject],
    refresh: () => inTurn(readVersions),
  };
}

/** Also makes imports of one subject wait for each other. */
export async function announceImport(trx: Transaction, subject: ImportSubject): Promise<void> {
  await trx('importVersions').where({ subject }).increment('version');
}
