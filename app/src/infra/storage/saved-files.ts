import type { DownloadedFile } from './downloaded-file';
import { keptFiles } from './kept-files';
import { dropSharedCopies, shareFile } from './share-file';
import { takeTurns } from './take-turns';

const inTurn = takeTurns();

export const hasFile = keptFiles.has;

/** Hands the user a file, downloaded once per key. The key must change with its content. */
export async function saveFile(
  key: string,
  download: () => Promise<DownloadedFile>,
): Promise<void> {
  const kept = await inTurn(() => keptFiles.get(key), undefined);
  const file = kept ?? (await download());
  await Promise.all([shareFile(file), kept ?? inTurn(() => keptFiles.set(key, file), undefined)]);
}

export const dropFilesExcept = (keys: readonly string[]): Promise<void> =>
  inTurn(() => {
    if (keptFiles.keepOnly(keys)) dropSharedCopies();
  }, undefined);

export const dropAllFiles = (): Promise<void> =>
  inTurn(() => keptFiles.clear().finally(dropSharedCopies), undefined);
