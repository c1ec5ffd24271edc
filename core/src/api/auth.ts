import { z } from 'zod';
import { user } from './account';
import { endpoint } from './endpoint';
import { calendarDate, locale, requiredLine } from './fields';

const phone = requiredLine(40);

export const requestCode = endpoint({
  method: 'POST',
  path: '/auth/code',
  summary:
    'Send a sign-in code. Errors: invalid_phone, unsupported_country, locked, too_many_codes, code_not_sent',
  access: 'public',
  body: z.object({ phone, locale: locale.optional() }),
  response: z.object({ phone: z.string().describe('The number in E.164.') }),
});

export const verifyCode = endpoint({
  method: 'POST',
  path: '/auth/verify',
  summary:
    'Sign in with a code. Errors: code_incorrect, birth_date_required, birth_date_incorrect, locked, operator_idle',
  access: 'public',
  body: z.object({
    phone,
    code: requiredLine(20).overwrite((code) => code.replace(/[\s-]/g, '')),
    birthDate: calendarDate.optional(),
    notMine: z.boolean().optional(),
    locale: locale.optional().describe('The language of a new account.'),
  }),
  response: z.object({ token: z.string(), user }),
});

export const signOut = endpoint({
  method: 'POST',
  path: '/auth/sign-out',
  summary: 'End this session',
  access: 'signed-in',
});

export const signOutOthers = endpoint({
  method: 'POST',
  path: '/auth/sign-out-others',
  summary: "End the account's other sessions",
  access: 'signed-in',
});
