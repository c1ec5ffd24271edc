import { readFileSync } from 'node:fs';
import type { Country } from '@lab/core/api/fields';
import Papa from 'papaparse';

export interface SampleCity {
  code: string;
  name: string;
  name_en: string;
  region: string;
  country: Country;
  lat: number;
  lng: number;
  timezone: string;
  population: number;
}

/** Contains data from GeoNames (geonames.org), CC BY 4.0, modified. Largest first. */
export const cities = Papa.parse<SampleCity>(
  readFileSync(new URL('cities.csv', import.meta.url), 'utf8'),
  { header: true, dynamicTyping: true, skipEmptyLines: true },
).data;
