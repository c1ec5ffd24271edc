import { z } from 'zod';
import { endpoint } from './endpoint';
import { catalogueId, optionalText, pageOf, pageQuery } from './fields';

const doctors = z.array(z.object({ specialty: z.string(), schedule: z.string() }));

const office = z.object({
  id: z.string(),
  code: z.string(),
  cityId: z.string(),
  name: z.string(),
  nameEn: optionalText,
  address: z.string(),
  addressEn: optionalText,
  lat: z.number(),
  lng: z.number(),
  phone: z.string(),
  timezone: z.string(),
  hours: z
    .array(z.object({ day: z.number(), open: z.string(), close: z.string() }))
    .describe('Day 0 is Sunday. A close before the open falls on the next day.'),
  closedDates: z.array(z.string()),
  services: z.array(z.string()),
  servicesEn: z.array(z.string()),
  doctors,
  doctorsEn: doctors,
  homeService: z.boolean(),
});
export type Office = z.infer<typeof office>;

const degrees = (max: number): z.ZodType<number, string> =>
  z
    .string()
    .regex(/^-?\d+([.,]\d+)?$/, 'Enter degrees such as 55.75')
    .transform((typed) => Number(typed.replace(',', '.')))
    .pipe(z.number().min(-max).max(max));

export const listOffices = endpoint({
  method: 'GET',
  path: '/offices',
  summary: "Offices, nearest first. A city alone keeps to it, and measures from the city's centre",
  access: 'public',
  query: pageQuery
    .extend({
      cityId: catalogueId.optional(),
      lat: degrees(90).optional(),
      lng: degrees(180).optional(),
      openNow: z.stringbool().optional(),
      homeService: z.stringbool().optional(),
      doctors: z.stringbool().optional(),
    })
    .refine(({ lat, lng }) => (lat === undefined) === (lng === undefined), 'Give both lat and lng'),
  response: pageOf(office.extend({ distanceMeters: z.number().nullable(), openNow: z.boolean() })),
});

export const downloadOffices = endpoint({
  method: 'GET',
  path: '/offices/all',
  summary: 'Every office, for use offline. Answers 304 to its own ETag',
  access: 'public',
  response: z.object({ offices: z.array(office) }),
});
