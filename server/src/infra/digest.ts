import { createHash } from 'node:crypto';

/** Tells whether the same thing has been seen before. */
export const digestOf = (content: unknown): string =>
  createHash('sha256')
    .update(Buffer.isBuffer(content) ? content : JSON.stringify(content))
    .digest('base64url')
    .slice(0, 22);
