import type { User } from '@lab/core/api/account';
import type { Office } from '@lab/core/api/offices';
import type { HomeVisit } from '@lab/core/api/orders';
import { isVisitDate } from '@lab/core/rules/home-visits';
import { z } from 'zod';
import { visitSchema, visitTomorrow } from '../orders/visit-values';
import { cart, rememberedPlace, type Place } from './cart-state';

export type OrderFormValues = Place & HomeVisit;

/** What was left in the form; else the user's usual office, or the city's only one. */
export function startingValues(user: User, offices: Office[], today: string): OrderFormValues {
  const local = offices.filter(({ cityId }) => cityId === user.cityId);
  const usual = local.find(({ id }) => id === user.chosenOfficeId || local.length === 1);
  const tomorrow = visitTomorrow(today, cart.homeAddress);
  const values = {
    mode: 'office' as const,
    officeId: usual?.id ?? '',
    ...tomorrow,
    ...rememberedPlace(user),
  };
  return isVisitDate(values.slotDate, today) ? values : { ...values, ...tomorrow };
}

const unchecked = z.object({
  officeId: z.string(),
  homeAddress: z.string(),
  slotDate: z.string(),
  slotWindow: z.string(),
});

/** Only the fields of the chosen mode are checked. The others keep what was typed in them. */
export const orderFormSchema = (
  offices: Office[],
  today: string,
): z.ZodType<OrderFormValues, OrderFormValues> =>
  z.discriminatedUnion('mode', [
    unchecked.extend({
      mode: z.literal('office'),
      officeId: z
        .string()
        .refine((chosen) => offices.some(({ id }) => id === chosen), 'Choose an office'),
    }),
    unchecked.extend({ mode: z.literal('home'), ...visitSchema(today).shape }),
  ]);
