import { z } from 'zod';
import { endpoint } from './endpoint';

export const travelMode = z.enum(['walking', 'driving'], 'Choose walking or driving');
export type TravelMode = z.infer<typeof travelMode>;

const BAD_POSITION = 'Enter a position such as 55.7522,37.6156';

const position = z
  .string(BAD_POSITION)
  .max(100, { error: BAD_POSITION, abort: true })
  .regex(/^-?\d+(\.\d+)?(e-\d+)?, ?-?\d+(\.\d+)?(e-\d+)?$/, BAD_POSITION)
  .transform((text) => {
    const [lat, lng] = text.split(',');
    return { lat: Number(lat), lng: Number(lng) };
  })
  .refine(({ lat, lng }) => Math.abs(lat) <= 90 && Math.abs(lng) <= 180, BAD_POSITION);

export const getRoute = endpoint({
  method: 'GET',
  path: '/route',
  summary: 'The shortest legal route between two positions; 404 where there is none',
  access: 'signed-in',
  query: z.object({ from: position, to: position, mode: travelMode }),
  response: z.array(z.object({ lat: z.number(), lng: z.number() })),
});
