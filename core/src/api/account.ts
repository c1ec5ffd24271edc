import { z } from 'zod';
import { endpoint } from './endpoint';
import {
  calendarDate,
  catalogueId,
  email,
  locale,
  optionalText,
  recordId,
  requiredLine,
  sex,
} from './fields';

/** What a range needs to know of a person, and the name on their report. */
export const identity = z.object({ name: requiredLine(200), sex, birthDate: calendarDate });
export type Identity = z.infer<typeof identity>;

const dependant = z.object({
  id: z.string(),
  name: z.string(),
  sex,
  birthDate: z.string(),
  removed: z.boolean().describe('Takes no new orders; their reports stay readable.'),
});
export type Dependant = z.infer<typeof dependant>;

export const user = z.object({
  id: z.string(),
  phone: z.string(),
  role: z.enum(['patient', 'operator']),
  name: optionalText,
  sex: sex.nullable(),
  birthDate: optionalText,
  cityId: optionalText,
  email: optionalText,
  doctorEmail: optionalText,
  locale,
  officeId: optionalText.describe('The only office that an operator handles.'),
  chosenOfficeId: optionalText.describe("The patient's usual office."),
  dependants: z.array(dependant),
  createdAt: z.string(),
});
export type User = z.infer<typeof user>;

const emptied = z.union([z.null(), z.string().trim().length(0)]).transform(() => null);
export const optionalEmail = z.union([email, emptied], 'Enter a valid e-mail address');

export const getMe = endpoint({
  method: 'GET',
  path: '/me',
  summary: 'The signed-in user',
  access: 'signed-in',
  response: user,
});

export const updateMe = endpoint({
  method: 'PATCH',
  path: '/me',
  summary: 'Change the profile',
  access: 'signed-in',
  body: identity
    .extend({
      cityId: catalogueId,
      email: optionalEmail,
      doctorEmail: optionalEmail,
      locale,
      chosenOfficeId: catalogueId.nullable(),
    })
    .partial(),
  response: user,
});

export const deleteMe = endpoint({
  method: 'DELETE',
  path: '/me',
  summary: 'Delete the account. The lab keeps its orders, unlinked',
  access: 'patient',
  response: user,
});

export const registerDevice = endpoint({
  method: 'POST',
  path: '/me/devices',
  summary: 'Send pushes to this device until the session ends',
  access: 'signed-in',
  body: z.object({
    token: z.string().regex(/^[!-~]{1,1024}$/, 'Not a device token'),
    platform: z.enum(['ios', 'android']),
  }),
});

export const addDependant = endpoint({
  method: 'POST',
  path: '/me/dependants',
  summary: 'Add a person to order for',
  access: 'patient',
  body: identity,
  response: dependant,
});

export const updateDependant = endpoint({
  method: 'PATCH',
  path: '/me/dependants/:id',
  summary: "Change a dependant's details",
  access: 'patient',
  params: z.object({ id: recordId }),
  body: identity.partial(),
  response: dependant,
});

export const removeDependant = endpoint({
  method: 'DELETE',
  path: '/me/dependants/:id',
  summary: 'Remove a dependant and cancel their open orders. Their reports stay readable',
  access: 'patient',
  params: z.object({ id: recordId }),
});
