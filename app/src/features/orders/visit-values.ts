import { homeVisit, type HomeVisit } from '@lab/core/api/orders';
import { addDays } from '@lab/core/rules/calendar';
import { isVisitDate, OUTSIDE_VISIT_DATES } from '@lab/core/rules/home-visits';

/** The contract's rules, and the 14-day window that the server applies after them. */
export const visitSchema = (today: string): typeof homeVisit =>
  homeVisit.extend({
    slotDate: homeVisit.shape.slotDate.refine(
      (date) => isVisitDate(date, today),
      OUTSIDE_VISIT_DATES,
    ),
  });

export const visitTomorrow = (today: string, homeAddress: string): HomeVisit => ({
  homeAddress,
  slotDate: addDays(today, 1),
  slotWindow: '',
});
