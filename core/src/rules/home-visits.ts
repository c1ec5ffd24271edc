import type { Order } from '../api/orders';
import { addDays } from './calendar';

export interface OfficeSlot {
  window: string;
  places: number;
}

/** The slots of an office with home service whose `home_slots` is empty. */
export const DEFAULT_HOME_SLOTS: readonly OfficeSlot[] = [
  { window: '07:00-08:00', places: 3 },
  { window: '08:00-09:00', places: 3 },
  { window: '09:00-10:00', places: 3 },
  { window: '10:00-11:00', places: 3 },
  { window: '11:00-12:00', places: 3 },
  { window: '12:00-13:00', places: 3 },
];

const DAYS_AHEAD = 14;

export const OUTSIDE_VISIT_DATES = 'Date within 14 days';

/** The days for which a visit can be booked, given the date in its city. */
export const visitDates = (today: string): string[] =>
  Array.from({ length: DAYS_AHEAD }, (_, day) => addDays(today, day + 1));

export const isVisitDate = (date: string, today: string): boolean =>
  date > today && date <= addDays(today, DAYS_AHEAD);

export const canBecomeHomeVisit = ({ mode, status }: Pick<Order, 'mode' | 'status'>): boolean =>
  mode === 'office' && status === 'preliminary';
