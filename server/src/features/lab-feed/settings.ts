import { z } from 'zod';
import { addresses, count, port } from '../../infra/setting-types';
import { CHARSET_NAMES, charsetNamed } from './hl7/charset';

export const labFeedSettings = {
  LAB_FEED_CHARSET: z
    .string()
    .transform(charsetNamed)
    .pipe(z.enum(CHARSET_NAMES, `must be one of ${CHARSET_NAMES.join(', ')}`))
    .default('utf-8'),
  LAB_FEED_MAX_BYTES: count.default(10 * 1024 * 1024),
  MLLP_PORT: port.optional(),
  MLLP_HOST: z.string().default('127.0.0.1'),
  MLLP_SENDERS: addresses.optional(),
  MLLP_MAX_CONNECTIONS: count.default(50),
  MLLP_IDLE_SECONDS: count.max(86_400).default(600),
};
