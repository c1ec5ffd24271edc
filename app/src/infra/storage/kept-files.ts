import { Paths } from 'expo-file-system';
import type { DownloadedFile } from './downloaded-file';
import { openFolder } from './folder';
import { sealFolder } from './seal-folder';

const LINE_FEED = 10;

const folder = openFolder(Paths.cache, 'downloads');
const sealed = sealFolder(folder);

/** Sealed downloads: each is a line of JSON with its name and type, and then its bytes. */
export const keptFiles = {
  has: (key: string): boolean => folder.find(key) !== undefined,
  async get(key: string): Promise<DownloadedFile | undefined> {
    const content = await sealed.get(key);
    if (!content) return undefined;
    const lineEnd = content.indexOf(LINE_FEED);
    const line = new TextDecoder().decode(content.slice(0, lineEnd));
    return { ...(JSON.parse(line) as DownloadedFile), bytes: content.slice(lineEnd + 1) };
  },
  set(key: string, { bytes, ...label }: DownloadedFile): Promise<void> {
    const line = new TextEncoder().encode(`${JSON.stringify(label)}\n`);
    const content = new Uint8Array(line.length + bytes.length);
    content.set(line);
    content.set(bytes, line.length);
    return sealed.set(key, content);
  },
  keepOnly: folder.keepOnly,
  clear: sealed.clear,
};
