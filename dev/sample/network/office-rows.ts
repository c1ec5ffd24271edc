import { createHash } from 'node:crypto';
import type { Country } from '@lab/core/api/fields';
import { computeDestinationPoint } from 'geolib';
import { streetsByCity } from '../streets';
import { cities, type SampleCity } from './cities';
import * as kinds from './office-kinds';
import { placeInEnglish } from './place-in-english';
import { bothLanguages, joined, type Row } from './row';

/** No country gives out numbers that start with 0, so none of these can be rung. */
const PHONE_PREFIX: Record<Country, string> = {
  RU: '+7 000 000',
  KZ: '+7 000 000',
  BY: '+375 00 000',
  AM: '+374 00 00',
  KG: '+996 000 00',
};

const PEOPLE_PER_OFFICE = 55_000;

/** A number from 0 to 1 that is the same on every load. */
const draw = (...key: (string | number)[]): number =>
  createHash('sha1').update(key.join()).digest().readUInt32BE() / 2 ** 32;

const nth = <Item>(items: readonly Item[], index: number): Item =>
  items[Math.floor(index) % items.length] as Item;

type Place = readonly [street: string, lat: number, lng: number];

function placesIn(city: SampleCity): readonly Place[] {
  const count = Math.min(60, Math.ceil(city.population / PEOPLE_PER_OFFICE));
  return (
    streetsByCity[city.code] ??
    Array.from({ length: count }, (_, index): Place => {
      // A sunflower's spiral spreads any number of them evenly around the centre.
      const bearing = draw(city.code) * 360 + index * 137.5;
      const point = computeDestinationPoint(city, 900 * Math.sqrt(index + 0.25), bearing);
      const street = nth(kinds.STREETS, draw(city.code, 'street') * 100 + index);
      return [street, point.latitude, point.longitude];
    })
  );
}

function officeRow(city: SampleCity, [street, lat, lng]: Place, index: number, year: number): Row {
  const code = `${city.code}-${index + 1}`;
  const house = 1 + Math.floor(draw(code, 'house') * 60);
  const [weekday, sat, sun] = nth(kinds.WEEKS, index);
  const services = kinds.SERVICES.filter(([name]) => draw(code, name) < 0.3);
  const doctors = kinds.SPECIALTIES.filter(
    ([name]) => draw(code, 'doctors') < 0.45 && draw(code, name) < 0.4,
  ).map((specialty) =>
    joined([specialty, nth(kinds.SURGERY_HOURS, draw(code, specialty[1]) * 100)], ': '),
  );
  const [kind, kindEn] =
    doctors.length > 2 ? ['Диагностический центр', 'Diagnostic centre'] : ['Офис', 'Office'];
  const line = draw(code, 'phone').toFixed(8);
  return {
    code,
    city: city.code,
    ...bothLanguages('name', [`${kind} № ${index + 1}`, `${kindEn} ${index + 1}`]),
    ...bothLanguages('address', [`${street}, ${house}`, `${house} ${placeInEnglish(street)}`]),
    lat: lat.toFixed(5),
    lng: lng.toFixed(5),
    phone: `${PHONE_PREFIX[city.country]}-${line.slice(2, 4)}-${line.slice(4, 6)}`,
    ...{ mon: weekday, tue: weekday, wed: weekday, thu: weekday, fri: weekday, sat, sun },
    closed_dates: sun ? undefined : `${year}-03-08|${year}-05-09|${year + 1}-01-01`,
    ...bothLanguages('services', joined([kinds.SAMPLE_COLLECTION, ...services], '|')),
    ...bothLanguages('doctors', joined(doctors, '|')),
    home_service: index % 5 === 0 ? 'yes' : 'no',
  };
}

export const officeRows = (year: number): Row[] =>
  cities.flatMap((city) => placesIn(city).map((place, i) => officeRow(city, place, i, year)));
