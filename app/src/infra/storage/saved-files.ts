import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { DownloadedFile } from './downloaded-file';
import { fileNameOf } from './folder';

const downloads = new Directory(Paths.cache, 'downloads');

function findFile(key: string): File | undefined {
  const folder = new Directory(downloads, fileNameOf(key));
  return folder.exists ? folder.list().find((entry) => entry instanceof File) : undefined;
}

function keepFile(key: string, { name, bytes }: DownloadedFile): File {
  const folder = new Directory(downloads, fileNameOf(key));
  folder.create({ intermediates: true, idempotent: true });
  const draft = new File(downloads, 'draft.tmp');
  const file = new File(folder, name);
  draft.write(bytes);
  draft.moveSync(file, { overwrite: true });
  return file;
}

export const hasFile = (key: string): boolean => findFile(key) !== undefined;

/** Opens the share sheet on a file, downloaded once per key. The key must change with its content. */
export async function saveFile(
  key: string,
  download: () => Promise<DownloadedFile>,
): Promise<void> {
  const file = findFile(key) ?? keepFile(key, await download());
  await shareAsync(file.uri, { mimeType: file.type });
}

export function dropFilesExcept(keys: readonly string[]): void {
  if (!downloads.exists) return;
  const current = new Set(keys.map(fileNameOf));
  for (const entry of downloads.list()) if (!current.has(entry.name)) entry.delete();
}
