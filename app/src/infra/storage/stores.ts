import { aesDecryptAsync, aesEncryptAsync, AESEncryptionKey, AESSealedData } from 'expo-crypto';
import * as SecureStore from 'expo-secure-store';
import { openFolder } from './folder';
import { createStore, type Shelf } from './store';

// Left out of backups, so a copy of the encrypted files is of no use on another device.
const THIS_DEVICE = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };
const CACHE_KEY = 'cache-key';

const keychain: Shelf = {
  get: (key) => SecureStore.getItemAsync(key, THIS_DEVICE),
  set: (key, text) => SecureStore.setItemAsync(key, text, THIS_DEVICE),
  remove: (key) => SecureStore.deleteItemAsync(key, THIS_DEVICE),
  // The keychain can't be listed; the token is all that its store holds.
  clear: () => keychain.remove('token'),
};

function plainFiles(): Shelf {
  const folder = openFolder('public');
  return { ...folder, get: (name) => folder.find(name)?.text() };
}

async function loadKey(): Promise<AESEncryptionKey> {
  const stored = await keychain.get(CACHE_KEY);
  if (stored) return AESEncryptionKey.import(stored, 'hex');
  const key = await AESEncryptionKey.generate();
  await keychain.set(CACHE_KEY, await key.encoded('hex'));
  return key;
}

function encryptedFiles(): Shelf {
  const folder = openFolder('personal');
  let key: AESEncryptionKey | undefined;
  return {
    async get(name) {
      const sealed = await folder.find(name)?.bytes();
      if (!sealed) return undefined;
      key ??= await loadKey();
      return new TextDecoder().decode(
        await aesDecryptAsync(AESSealedData.fromCombined(sealed), key),
      );
    },
    async set(name, text) {
      key ??= await loadKey();
      const sealed = await aesEncryptAsync(new TextEncoder().encode(text), key);
      folder.set(name, await sealed.combined());
    },
    remove: folder.remove,
    async clear() {
      key = undefined;
      try {
        folder.clear();
      } finally {
        await keychain.remove(CACHE_KEY);
      }
    },
  };
}

export const stores = {
  token: createStore(keychain),
  personal: createStore(encryptedFiles()),
  public: createStore(plainFiles()),
};
