import type { City } from '@lab/core/api/cities';
import type { InputOf, ResponseOf } from '@lab/core/api/endpoint';
import type { Office } from '@lab/core/api/offices';
import type * as api from '@lab/core/api/orders';
import { dateIn } from '@lab/core/rules/calendar';
import {
  DEFAULT_HOME_SLOTS,
  isVisitDate,
  OUTSIDE_VISIT_DATES,
  type OfficeSlot,
} from '@lab/core/rules/home-visits';
import { isOpenOn } from '@lab/core/rules/opening-hours';
import { ApiError } from '../../http/api-error';
import { slicePage } from '../../http/paging';
import { preparedQuery, type Transaction } from '../../infra/database';
import type { Deps } from '../../infra/deps';
import { cityById } from '../cities/cities';

interface VisitingOffice extends Pick<Office, 'id' | 'hours' | 'closedDates'> {
  homeSlots: OfficeSlot[];
  /** The window of each visit that is booked for the day. */
  booked: string[];
}

const visitingOffices = preparedQuery<VisitingOffice>(
  `select id, hours, closed_dates, home_slots,
     array(select slot_window from orders
           where office_id = offices.id and slot_date = :date and status <> 'cancelled') as booked
   from offices where city_id = :cityId and home_service and not retired
   order by id`,
);

const slotsOn = (offices: VisitingOffice[], date: string) =>
  offices
    .filter((office) => isOpenOn(office, date))
    .flatMap(({ id, homeSlots, booked }) =>
      (homeSlots.length > 0 ? homeSlots : DEFAULT_HOME_SLOTS).map(({ window, places }) => ({
        officeId: id,
        window,
        free: Math.max(0, places - booked.filter((taken) => taken === window).length),
      })),
    );

/** The free places of all the city's offices, added up by window. */
export async function listHomeSlots(
  deps: Deps,
  query: InputOf<typeof api.listHomeSlots>['query'],
): Promise<ResponseOf<typeof api.listHomeSlots>> {
  const { cityId, date } = query;
  const { timezone } = await cityById(deps, cityId);
  const offices = await visitingOffices(deps.db, { cityId, date });
  const places = new Map<string, number>();
  if (isVisitDate(date, dateIn(timezone, deps.now()))) {
    for (const { window, free } of slotsOn(offices, date)) {
      places.set(window, (places.get(window) ?? 0) + free);
    }
  }
  const slots = [...places]
    .map(([slotWindow, available]) => ({ slotWindow, available }))
    .sort((a, b) => a.slotWindow.localeCompare(b.slotWindow));
  return { ...slicePage(slots, query), homeService: offices.length > 0 };
}

/**
 * The id of the least busy office that has a place in the slot. Other bookings of that slot wait
 * until the transaction ends, so the place is still free when the order takes it.
 */
export async function holdHomeSlot(
  trx: Transaction,
  city: City,
  { slotDate, slotWindow }: api.HomeVisit,
  now: Date,
): Promise<string> {
  if (!isVisitDate(slotDate, dateIn(city.timezone, now))) {
    throw new ApiError(400, 'date_out_of_range', OUTSIDE_VISIT_DATES);
  }
  await trx.raw('select pg_advisory_xact_lock(hashtextextended(?, 0))', [
    `home slot ${city.id} ${slotDate} ${slotWindow}`,
  ]);
  const offices = await visitingOffices(trx, { cityId: city.id, date: slotDate });
  if (offices.length === 0) {
    throw new ApiError(400, 'no_home_service', 'There are no home visits in this city');
  }
  const [slot] = slotsOn(offices, slotDate)
    .filter(({ window }) => window === slotWindow)
    .sort((a, b) => b.free - a.free);
  if (!slot) throw new ApiError(400, 'unknown_slot', 'There are no visits at this time');
  if (slot.free === 0) throw new ApiError(409, 'slot_full', 'This time is fully booked');
  return slot.officeId;
}
