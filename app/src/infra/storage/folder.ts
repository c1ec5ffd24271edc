import { Directory, File, Paths } from 'expo-file-system';

interface Folder {
  find: (key: string) => File | undefined;
  set: (key: string, content: string | Uint8Array) => void;
  remove: (key: string) => void;
  clear: () => void;
}

/** Any key as a name that is safe in a path and in a URI, and that no other key shares. */
export const fileNameOf = (key: string): string =>
  key.replace(/[^a-z\d-]/g, (character) => `_${character.charCodeAt(0).toString(36)}_`);

export function openFolder(name: string): Folder {
  const directory = new Directory(Paths.document, name);

  function find(key: string): File | undefined {
    const file = new File(directory, fileNameOf(key));
    return file.exists ? file : undefined;
  }

  return {
    find,
    // Written aside and then moved, so a kill never leaves half a file.
    set(key, content) {
      directory.create({ idempotent: true });
      const draft = new File(directory, 'draft.tmp');
      draft.write(content);
      draft.moveSync(new File(directory, fileNameOf(key)), { overwrite: true });
    },
    remove: (key) => find(key)?.delete(),
    clear() {
      if (directory.exists) directory.delete();
    },
  };
}
