import { metersBetween, type Position } from '@lab/core/rules/distance';
import type { Database } from '../../../infra/database';
import { listOf } from '../cells/cell';
import { code, codeOf } from '../cells/codes';
import { date } from '../cells/dates';
import { degrees } from '../cells/numbers';
import { doctors, homeSlots, hoursOfDay, type Period } from '../cells/schedules';
import { phone, text, yesOrNo } from '../cells/texts';
import { optional, required, type RowOf } from '../columns';
import { describePlace } from '../findings';
import type { Importing, Kind } from './kind';
import { byCode, countOutcomes, mergeByCode, rowsToSave, type Merged } from './merge';
import { saveByCode } from './save-by-code';

const columns = {
  code: required('code', code),
  cityId: required('city', codeOf('cities')),
  name: required('name', text),
  nameEn: optional('name_en', text),
  address: required('address', text),
  addressEn: optional('address_en', text),
  lat: required('lat', degrees(90)),
  lng: required('lng', degrees(180)),
  phone: required('phone', phone),
  mon: optional('mon', hoursOfDay, []),
  tue: optional('tue', hoursOfDay, []),
  wed: optional('wed', hoursOfDay, []),
  thu: optional('thu', hoursOfDay, []),
  fri: optional('fri', hoursOfDay, []),
  sat: optional('sat', hoursOfDay, []),
  sun: optional('sun', hoursOfDay, []),
  closedDates: optional('closed_dates', listOf(date), []),
  services: optional('services', listOf(text), []),
  servicesEn: optional('services_en', listOf(text), []),
  doctors: optional('doctors', doctors, []),
  doctorsEn: optional('doctors_en', doctors, []),
  homeService: optional('home_service', yesOrNo, false),
  homeSlots: optional('home_slots', homeSlots, []),
  retired: optional('retired', yesOrNo, false),
};
type Office = RowOf<typeof columns>;

/** In the order of their numbers in `hours`. */
const DAYS = ['sun', 'mon', 'tue', 'wed', 'thu', 'fri', 'sat'];

async function stored(db: Database): Promise<Office[]> {
  const fields = Object.keys(columns).filter((field) => !DAYS.includes(field));
  const records = await db('offices')
    .select<(Office & { hours: (Period & { day: number })[] })[]>(...fields, 'hours')
    .orderBy('id');
  return records.map(({ hours, ...office }) => ({
    ...office,
    ...Object.fromEntries(
      DAYS.map((name, number) => [name, hours.filter(({ day }) => day === number)]),
    ),
  }));
}

function toRecord({ sun, mon, tue, wed, thu, fri, sat, ...office }: Office): object {
  const hours = [sun, mon, tue, wed, thu, fri, sat].flatMap((periods, day) =>
    periods.map(({ open, close }) => ({ day, open, close })),
  );
  return {
    ...office,
    hours: JSON.stringify(hours),
    doctors: JSON.stringify(office.doctors),
    doctorsEn: JSON.stringify(office.doctorsEn),
    homeSlots: JSON.stringify(office.homeSlots),
  };
}

const FAR_KILOMETERS = 100;

/** Swapped coordinates are valid ones, and would send patients to the wrong place. */
async function noteFarOffices({ trx, findings }: Importing<Office>, rows: Merged<Office>[]) {
  const cities = await trx<Position & { id: string }>('cities').select('id', 'lat', 'lng');
  const centres = new Map(cities.map((city) => [city.id, city]));
  for (const merged of rows) {
    const { row } = merged;
    const kilometers = Math.round(metersBetween(row, centres.get(row.cityId) ?? row) / 1000);
    if (kilometers <= FAR_KILOMETERS) continue;
    const office = `The office on ${describePlace(merged)}`;
    findings.notes.push(`${office} is ${kilometers} km from its city. Check its lat and lng.`);
  }
}

export const offices: Kind<Office> = {
  columns,
  stored,
  async plan(importing) {
    const { trx } = importing;
    const rows = await mergeByCode(importing, 'offices', byCode(await stored(trx)));
    await noteFarOffices(importing, rows);
    return {
      ...countOutcomes(rows),
      save: () => saveByCode(trx, 'offices', rowsToSave(rows).map(toRecord)),
    };
  },
};
