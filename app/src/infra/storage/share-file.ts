import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { DownloadedFile } from './downloaded-file';

// Android's chosen app reads the file after the sheet has closed. iOS reports a cancelled choice
// as the end, though its sheet stays open for another.
const READING_TIME_MS = 2 * 60_000;

const copies = new Directory(Paths.cache, 'shared');

function remove(folder: Directory): void {
  if (folder.exists) folder.delete();
}

export const dropSharedCopies = (): void => remove(copies);

/** Opens the share sheet on a plain copy, which lasts only until another app can have read it. */
export async function shareFile({ name, type, bytes }: DownloadedFile): Promise<void> {
  const folder = new Directory(copies, randomUUID());
  try {
    folder.create({ intermediates: true });
    const copy = new File(folder, name);
    copy.write(bytes);
    await shareAsync(copy.uri, { mimeType: type.replace(/;.*/, '') });
  } finally {
    setTimeout(() => remove(folder), READING_TIME_MS);
  }
}
