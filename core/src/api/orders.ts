import { z } from 'zod';
import { ORDER_STATUSES } from '../rules/order-status';
import { endpoint } from './endpoint';
import {
  calendarDate,
  catalogueId,
  currency,
  money,
  optionalText,
  pageOf,
  pageQuery,
  person,
  recordId,
  requiredLine,
  text,
} from './fields';

export const MAX_ORDER_TESTS = 50;

const status = z.enum(ORDER_STATUSES);

const namedTest = z.object({
  testId: z.string(),
  name: z.string(),
  nameEn: optionalText,
  sensitive: z.boolean(),
});

const orderLine = namedTest.extend({
  code: z.string(),
  price: z.string().describe('Before the discount.'),
  discountPercent: z.number(),
  amount: z.string().describe('After the discount.'),
  turnaroundDays: z.number(),
});
export type OrderLine = z.infer<typeof orderLine>;

const orderChange = namedTest.extend({
  kind: z.enum(['added', 'dropped']),
  amount: z.string(),
  at: z.string(),
});
export type OrderChange = z.infer<typeof orderChange>;

export const order = z.object({
  id: z.string(),
  number: z.string(),
  userId: optionalText.describe('Null once the account is deleted.'),
  dependantId: optionalText.describe("Null if the patient is the account's holder."),
  patient: person,
  phone: optionalText.describe("The account's number today."),
  testIds: z.array(z.string()),
  lines: z.array(orderLine),
  changes: z.array(orderChange).describe('Tests that staff added or dropped, oldest first.'),
  total: z.string().describe('The sum of the lines. The fees are not part of it.'),
  currency,
  collectionFee: optionalText,
  homeVisitFee: optionalText,
  mode: z.enum(['office', 'home']),
  cityId: z.string(),
  timezone: z.string(),
  officeId: z.string().describe('For a home visit, the office that sends the nurse.'),
  office: z.object({
    name: z.string(),
    nameEn: optionalText,
    address: z.string(),
    addressEn: optionalText,
    phone: z.string(),
  }),
  homeAddress: optionalText,
  slotDate: optionalText,
  slotWindow: optionalText,
  status,
  timeline: z.array(z.object({ status, at: z.string() })).describe('The statuses reached.'),
  cancelledByLab: z.boolean(),
  cancelReason: optionalText,
  takenAt: optionalText,
  createdAt: z.string(),
  updatedAt: z.string(),
  revision: z.number().describe('Grows with every change to the order or its report.'),
});
export type Order = z.infer<typeof order>;

const params = z.object({ id: recordId });

export const homeVisit = z.object({
  homeAddress: requiredLine(500),
  slotDate: calendarDate,
  slotWindow: z
    .string('Choose a time')
    .overwrite((window) => window.replace(/\s/g, '').replace(/[–—]/, '-'))
    .regex(/^\d\d:\d\d-\d\d:\d\d$/, 'Choose a time'),
});
export type HomeVisit = z.infer<typeof homeVisit>;

const cart = z.object({
  testIds: z
    .array(catalogueId)
    .min(1, 'Add at least one test')
    .max(MAX_ORDER_TESTS, `An order holds at most ${MAX_ORDER_TESTS} tests`)
    .refine((ids) => new Set(ids).size === ids.length, 'The same test cannot be added twice'),
  dependantId: recordId.nullish(),
  expectedTotal: money.nullish().describe('The total that the patient saw.'),
});

const newOrder = z.discriminatedUnion(
  'mode',
  [
    cart.extend({ mode: z.literal('office'), officeId: catalogueId }),
    cart.extend({
      mode: z.literal('home'),
      cityId: catalogueId.nullish().describe("The profile's city by default."),
      ...homeVisit.shape,
    }),
  ],
  'Choose "office" or "home"',
);
export type NewOrder = z.infer<typeof newOrder>;

export const placeOrder = endpoint({
  method: 'POST',
  path: '/orders',
  summary:
    'Place a preliminary order. Errors: total_changed (with the new total), tests_unavailable (with their testIds), office_unavailable, date_out_of_range, no_home_service, unknown_slot, slot_full, profile_incomplete, unknown_dependant, key_reused (with the orderId), too_many_orders',
  access: 'patient',
  headers: z.looseObject({
    'idempotency-key': z
      .string()
      .regex(/^[ -~]{1,255}$/, 'Use 1 to 255 ASCII characters')
      .optional()
      .describe('A repeat with the same key answers with the first order.'),
  }),
  body: newOrder,
  response: order,
});

export const listOrders = endpoint({
  method: 'GET',
  path: '/orders',
  summary: "A patient's orders, or an operator's queue, newest first",
  access: 'signed-in',
  query: pageQuery.extend({
    status: status.optional(),
    officeId: catalogueId.optional(),
    q: text(200).optional().describe('An order number, a phone number, or how a name begins.'),
  }),
  response: pageOf(order),
});

export const getOrder = endpoint({
  method: 'GET',
  path: '/orders/:id',
  summary: 'One order',
  access: 'signed-in',
  params,
  response: order,
});

const reason = text(500).nullish().describe('Why staff cancel. The patient sees it.');

export const cancelOrder = endpoint({
  method: 'POST',
  path: '/orders/:id/cancel',
  summary: 'Cancel an order whose sample is not yet taken. Errors: illegal_move',
  access: 'signed-in',
  params,
  body: z.object({ reason }),
  response: order,
});

export const setOrderStatus = endpoint({
  method: 'PATCH',
  path: '/orders/:id/status',
  summary: 'Move an order one step on, or cancel it. Publishing completes it. Errors: illegal_move',
  access: 'operator',
  params,
  body: z.object({
    status,
    reason,
    revision: z
      .int32()
      .optional()
      .describe('Refuses with order_changed unless the order is still the one on screen.'),
  }),
  response: order,
});

export const changeToHomeVisit = endpoint({
  method: 'POST',
  path: '/orders/:id/home-visit',
  summary:
    'Turn a preliminary office order into a home visit. Errors: not_changeable, date_out_of_range, no_home_service, unknown_slot, slot_full',
  access: 'patient',
  params,
  body: homeVisit,
  response: order,
});

export const addOrderTest = endpoint({
  method: 'POST',
  path: '/orders/:id/tests',
  summary:
    "Add a test at the order date's price, until the sample is taken. Errors: not_changeable, tests_unavailable, too_many_tests",
  access: 'operator',
  params,
  body: z.object({ testId: catalogueId }),
  response: order,
});

export const dropOrderTest = endpoint({
  method: 'DELETE',
  path: '/orders/:id/tests/:testId',
  summary: 'Drop a test, until the sample is taken. Errors: not_changeable, last_test',
  access: 'operator',
  params: params.extend({ testId: catalogueId }),
  response: order,
});

const homeSlot = z.object({
  slotWindow: z.string(),
  available: z.number().describe('Places left.'),
});

export const listHomeSlots = endpoint({
  method: 'GET',
  path: '/home-slots',
  summary: "A day's home-visit slots in a city. A day that can't be booked has none",
  access: 'signed-in',
  query: pageQuery.extend({ cityId: catalogueId, date: calendarDate }),
  response: pageOf(homeSlot).extend({
    homeService: z.boolean().describe('Whether any office of the city makes home visits.'),
  }),
});

export const listHomeVisits = endpoint({
  method: 'GET',
  path: '/home-visits',
  summary: "A day's home visits by slot, without the cancelled ones",
  access: 'operator',
  query: pageQuery.extend({ date: calendarDate, officeId: catalogueId.optional() }),
  response: pageOf(order),
});
