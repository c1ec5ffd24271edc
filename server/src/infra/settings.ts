import { email } from '@lab/core/api/fields';
import { z } from 'zod';
import { labFeedSettings } from '../features/lab-feed/settings';
import { ExplainedError } from './explained-error';
import { addresses, count, port, required } from './setting-types';

export const databaseSettings = z.object({
  DATABASE_URL: required.pipe(
    z.url({
      protocol: /^postgres(ql)?$/,
      error: 'must look like postgres://user:password@host:5432/database',
    }),
  ),
});

/** What every server needs, whichever senders it is handed. */
export const serverSettings = databaseSettings.extend({
  DATABASE_POOL_SIZE: count.min(2).default(10),
  HOST: z.string().default('0.0.0.0'),
  PORT: port.default(3000),
  METRICS_HOST: z.string().default('127.0.0.1'),
  METRICS_PORT: port.optional(),
  AUTH_SECRET: required,
  LAB_NAME: required,
  LAB_NAME_EN: z.string().optional(),
  LAB_LICENCE: z.string().optional(),
  LAB_NOTICE: z.string().optional(),
  LAB_NOTICE_EN: z.string().optional(),
  SUPPORT_PHONE: required,
  FEEDBACK_EMAIL: required.pipe(email),
  MAP_TILE_URL: z
    .string()
    .regex(/^https?:\/\/[^/]+\/.*\{z\}/, 'must look like https://tiles.example.com/{z}/{x}/{y}.png')
    .optional(),
  MAP_CREDIT: z.string().default('© OpenStreetMap contributors'),
  TRUSTED_PROXIES: addresses.optional(),
  REQUESTS_PER_MINUTE: count.default(2000),
  CODES_PER_ADDRESS_HOUR: count.default(100),
  SENTRY_DSN: z.url('must be an address').optional(),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info']).default('info'),
  ...labFeedSettings,
});
export type Settings = z.output<typeof serverSettings>;

export function readSettings<Schema extends z.ZodType>(
  schema: Schema,
  environment: Record<string, string | undefined>,
): z.output<Schema> {
  const given = Object.entries(environment).filter(([, value]) => value?.trim());
  const settings = schema.safeParse(Object.fromEntries(given));
  if (settings.success) return settings.data;
  const lines = settings.error.issues.map(
    ({ path, message }) => `  ${String(path[0])}: ${message}`,
  );
  throw new ExplainedError(`These settings are wrong:\n${lines.join('\n')}`);
}
