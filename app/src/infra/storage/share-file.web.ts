import type * as phone from './share-file';

// A browser may first ask where to save.
const READING_TIME_MS = 2 * 60_000;

const copies = new Set<string>();

function remove(href: string): void {
  URL.revokeObjectURL(href);
  copies.delete(href);
}

export const dropSharedCopies: typeof phone.dropSharedCopies = () => copies.forEach(remove);

export const shareFile: typeof phone.shareFile = ({ name, type, bytes }) => {
  const href = URL.createObjectURL(new Blob([bytes], { type }));
  copies.add(href);
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => remove(href), READING_TIME_MS);
  return Promise.resolve();
};
