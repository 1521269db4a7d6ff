/** expo-crypto on Node's crypto module. */
import { createHash } from 'node:crypto';

export { randomUUID } from 'node:crypto';

export const CryptoDigestAlgorithm = { SHA256: 'sha256' };
export const CryptoEncoding = { BASE64: 'base64' };

export async function digest(algorithm, bytes) {
  return new Uint8Array(createHash(algorithm).update(bytes).digest()).buffer;
}

export async function digestStringAsync(algorithm, text, { encoding }) {
  return createHash(algorithm).update(text).digest(encoding);
}
