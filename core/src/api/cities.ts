import { z } from 'zod';
import { endpoint } from './endpoint';
import { country, currency, optionalText, pageOf, pageQuery, text } from './fields';

const city = z.object({
  id: z.string(),
  code: z.string(),
  name: z.string(),
  nameEn: optionalText,
  region: optionalText,
  regionEn: optionalText,
  country,
  currency,
  lat: z.number(),
  lng: z.number(),
  timezone: z.string(),
  collectionFee: optionalText,
  homeVisitFee: optionalText,
});
export type City = z.infer<typeof city>;

export const listCities = endpoint({
  method: 'GET',
  path: '/cities',
  summary: 'Cities, best match first, then largest first',
  access: 'public',
  query: pageQuery.extend({ q: text(200).optional() }),
  response: pageOf(city),
});

export const downloadCities = endpoint({
  method: 'GET',
  path: '/cities/all',
  summary: 'Every city, largest first, for use offline. Answers 304 to its own ETag',
  access: 'public',
  response: z.object({ cities: z.array(city) }),
});
