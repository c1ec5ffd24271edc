import { Paths } from 'expo-file-system';
import { openFolder } from './folder';
import { keychain } from './keychain';
import { sealFolder } from './seal-folder';
import { createStore, type Shelf } from './store';

/** The keychain can't be listed, so each of its stores holds one known key. */
const secret = (key: string): Shelf => ({ ...keychain, clear: () => keychain.remove(key) });

function plainFiles(): Shelf {
  const folder = openFolder(Paths.document, 'public');
  return { ...folder, get: (name) => folder.find(name)?.text() };
}

function sealedFiles(): Shelf {
  const folder = openFolder(Paths.document, 'personal');
  const sealed = sealFolder(folder);
  return {
    get: (name) => sealed.get(name).then((bytes) => bytes && new TextDecoder().decode(bytes)),
    set: (name, text) => sealed.set(name, new TextEncoder().encode(text)),
    remove: folder.remove,
    clear: sealed.clear,
  };
}

export const stores = {
  token: createStore(secret('token')),
  signOuts: createStore(secret('sign-outs')),
  personal: createStore(sealedFiles()),
  public: createStore(plainFiles()),
};
