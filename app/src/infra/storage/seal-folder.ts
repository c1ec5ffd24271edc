import { aesDecryptAsync, aesEncryptAsync, AESEncryptionKey, AESSealedData } from 'expo-crypto';
import type { Folder } from './folder';
import { keychain } from './keychain';

interface SealedFolder {
  get: (name: string) => Promise<Uint8Array | undefined>;
  set: (name: string, bytes: Uint8Array) => Promise<void>;
  /** Forgets the key too. */
  clear: () => Promise<void>;
}

async function loadKey(keyName: string): Promise<AESEncryptionKey> {
  const stored = await keychain.get(keyName);
  if (stored) return AESEncryptionKey.import(stored, 'hex');
  const key = await AESEncryptionKey.generate();
  await keychain.set(keyName, await key.encoded('hex'));
  return key;
}

/** Seals a folder's files with a key of its own. Calls must not overlap. */
export function sealFolder(folder: Folder): SealedFolder {
  const keyName = `${folder.name}-key`;
  let key: AESEncryptionKey | undefined;
  return {
    async get(name) {
      const sealed = await folder.find(name)?.bytes();
      if (!sealed) return undefined;
      key ??= await loadKey(keyName);
      return aesDecryptAsync(AESSealedData.fromCombined(sealed), key);
    },
    async set(name, bytes) {
      key ??= await loadKey(keyName);
      const sealed = await aesEncryptAsync(bytes, key);
      folder.set(name, await sealed.combined());
    },
    async clear() {
      key = undefined;
      try {
        folder.clear();
      } finally {
        await keychain.remove(keyName);
      }
    },
  };
}
