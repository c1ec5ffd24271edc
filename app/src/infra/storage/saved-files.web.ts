import type { DownloadedFile } from './downloaded-file';

const links = new Map<string, { href: string; download: string }>();

export const hasFile = (key: string): boolean => links.has(key);

export async function saveFile(
  key: string,
  download: () => Promise<DownloadedFile>,
): Promise<void> {
  if (!links.has(key)) {
    const { name, type, bytes } = await download();
    links.set(key, { href: URL.createObjectURL(new Blob([bytes], { type })), download: name });
  }
  Object.assign(document.createElement('a'), links.get(key)).click();
}

export function dropFilesExcept(keys: readonly string[]): void {
  for (const [key, { href }] of links) {
    if (keys.includes(key)) continue;
    URL.revokeObjectURL(href);
    links.delete(key);
  }
}
