import { createPrivateKey } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { z } from 'zod';
import { required } from '../infra/setting-types';
import { serverSettings } from '../infra/settings';

const MIN_SECRET_LENGTH = 32;
const MIN_SECRET_VARIETY = 10;

/** A setting that names a file, and stands for what `read` makes of its text. */
const fileHolding = <Content>(
  what: string,
  read: (text: string) => Content,
): z.ZodType<Content, string> =>
  z.string().transform((file, context) => {
    try {
      return read(readFileSync(file, 'utf8'));
    } catch {
      context.addIssue(`must name a readable file that holds ${what}`);
      return z.NEVER;
    }
  });

function privateKey(pem: string): string {
  createPrivateKey(pem);
  return pem;
}

const serviceAccount = z.object({
  project_id: z.string(),
  client_email: z.string(),
  private_key: z.string().transform(privateKey),
});
export type ServiceAccount = z.infer<typeof serviceAccount>;

const APNS_NEEDS = ['APNS_KEY_FILE', 'APNS_KEY_ID', 'APNS_TEAM_ID', 'APNS_TOPIC'] as const;

export const productionSettings = serverSettings
  .extend({
    AUTH_SECRET: required.refine(
      (secret) => secret.length >= MIN_SECRET_LENGTH && new Set(secret).size >= MIN_SECRET_VARIETY,
      `is too weak: give ${MIN_SECRET_LENGTH} or more random characters (openssl rand -hex 32)`,
    ),
    SMTP_URL: required.pipe(
      z.url({
        protocol: /^smtps?$/,
        hostname: /./,
        error: 'must look like smtp://user:password@host:587',
      }),
    ),
    MAIL_FROM: required.regex(/\S@\S/, 'must hold an e-mail address'),
    SMS_GATEWAY_ADDRESS: required.regex(
      /^\S*\{(phone|digits)\}\S*@\S+$/,
      'must look like {phone}@sms.example.com',
    ),
    APNS_KEY_FILE: fileHolding('a .p8 key', privateKey).optional(),
    APNS_KEY_ID: z.string().optional(),
    APNS_TEAM_ID: z.string().optional(),
    APNS_TOPIC: z.string().optional(),
    APNS_URL: z.url('must be an address').default('https://api.push.apple.com'),
    FCM_SERVICE_ACCOUNT_FILE: fileHolding("a service account's JSON key", (json) =>
      serviceAccount.parse(JSON.parse(json)),
    ).optional(),
  })
  .superRefine((settings, context) => {
    const missing = APNS_NEEDS.filter((name) => !settings[name]);
    if (missing.length === APNS_NEEDS.length) return;
    for (const name of missing) {
      context.addIssue({ code: 'custom', path: [name], message: 'is required to turn APNs on' });
    }
  });
export type ProductionSettings = z.output<typeof productionSettings>;
