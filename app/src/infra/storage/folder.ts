import { Directory, File } from 'expo-file-system';

export interface Folder {
  name: string;
  find: (key: string) => File | undefined;
  set: (key: string, content: string | Uint8Array) => void;
  remove: (key: string) => void;
  /** True if it held anything else. */
  keepOnly: (keys: readonly string[]) => boolean;
  clear: () => void;
}

/** Any key as a name that is safe in a path and in a URI, and that no other key shares. */
const fileNameOf = (key: string): string =>
  key.replace(/[^a-z\d-]/g, (character) => `_${character.charCodeAt(0).toString(36)}_`);

export function openFolder(parent: Directory, name: string): Folder {
  const directory = new Directory(parent, name);

  function find(key: string): File | undefined {
    const file = new File(directory, fileNameOf(key));
    return file.exists ? file : undefined;
  }

  return {
    name,
    find,
    // Written aside and then moved, so a kill never leaves half a file.
    set(key, content) {
      directory.create({ idempotent: true });
      const draft = new File(directory, 'draft.tmp');
      draft.write(content);
      draft.moveSync(new File(directory, fileNameOf(key)), { overwrite: true });
    },
    remove: (key) => find(key)?.delete(),
    keepOnly(keys) {
      if (!directory.exists) return false;
      const kept = new Set(keys.map(fileNameOf));
      const others = directory.list().filter((entry) => !kept.has(entry.name));
      for (const entry of others) entry.delete();
      return others.length > 0;
    },
    clear() {
      if (directory.exists) directory.delete();
    },
  };
}
