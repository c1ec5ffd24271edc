import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';

// expo-crypto's AES-GCM, done by Node. Sealed data is the nonce, the ciphertext and the tag.

const NONCE_BYTES = 12;
const TAG_BYTES = 16;

const keyOf = (bytes) => ({ bytes, encoded: async (encoding) => bytes.toString(encoding) });

export { randomUUID } from 'node:crypto';

export const AESEncryptionKey = {
  generate: async () => keyOf(randomBytes(32)),
  import: async (text, encoding) => keyOf(Buffer.from(text, encoding)),
};

export const AESSealedData = { fromCombined: (bytes) => ({ combined: async () => bytes }) };

export async function aesEncryptAsync(plain, key) {
  const nonce = randomBytes(NONCE_BYTES);
  const cipher = createCipheriv('aes-256-gcm', key.bytes, nonce);
  return AESSealedData.fromCombined(
    Buffer.concat([nonce, cipher.update(plain), cipher.final(), cipher.getAuthTag()]),
  );
}

export function unseal(bytes, keyBytes) {
  const decipher = createDecipheriv('aes-256-gcm', keyBytes, bytes.subarray(0, NONCE_BYTES));
  decipher.setAuthTag(bytes.subarray(-TAG_BYTES));
  return Buffer.concat([
    decipher.update(bytes.subarray(NONCE_BYTES, -TAG_BYTES)),
    decipher.final(),
  ]);
}

export const aesDecryptAsync = async (sealed, key) =>
  new Uint8Array(unseal(await sealed.combined(), key.bytes));
