import type { DownloadedFile } from './downloaded-file';
import type * as phone from './kept-files';

const files = new Map<string, DownloadedFile>();

export const keptFiles: typeof phone.keptFiles = {
  has: (key) => files.has(key),
  get: (key) => Promise.resolve(files.get(key)),
  set: (key, file) => Promise.resolve(void files.set(key, file)),
  keepOnly(keys) {
    const others = [...files.keys()].filter((key) => !keys.includes(key));
    for (const key of others) files.delete(key);
    return others.length > 0;
  },
  clear: () => Promise.resolve(files.clear()),
};
