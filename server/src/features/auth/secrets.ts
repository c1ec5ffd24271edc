import { createHash, createHmac, randomBytes } from 'node:crypto';
import type { Settings } from '../../infra/settings';

/** For values few enough to try one by one, such as six digits or an IP address. */
export const keyedHash = ({ AUTH_SECRET }: Settings, ...parts: string[]): Buffer =>
  createHmac('sha256', AUTH_SECRET).update(parts.join('\n')).digest();

export const newToken = (): string => randomBytes(32).toString('base64url');

export const tokenHash = (token: string): Buffer => createHash('sha256').update(token).digest();

export const bearerToken = (authorization: string | undefined): string | undefined =>
  authorization?.match(/^Bearer +(\S+)$/i)?.[1];
