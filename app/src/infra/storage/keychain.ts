import * as SecureStore from 'expo-secure-store';

// Left out of backups, so a copy of the sealed files is of no use on another device.
const THIS_DEVICE = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const keychain = {
  get: (key: string): Promise<string | null> => SecureStore.getItemAsync(key, THIS_DEVICE),
  set: (key: string, text: string): Promise<void> =>
    SecureStore.setItemAsync(key, text, THIS_DEVICE),
  remove: (key: string): Promise<void> => SecureStore.deleteItemAsync(key, THIS_DEVICE),
};
