import { z } from 'zod';
import { endpoint } from './endpoint';

const lab = z.object({
  name: z.string(),
  nameEn: z.string().nullable(),
  supportPhone: z.string(),
  feedbackEmail: z.string(),
  licence: z.string().nullable(),
  notice: z.string().nullable().describe('A line that the lab shows to every patient.'),
  noticeEn: z.string().nullable(),
  mapTileUrl: z.string().nullable().describe("Tiles of the browser's map; null draws none."),
  mapCredit: z.string(),
});
export type Lab = z.infer<typeof lab>;

export const getLab = endpoint({
  method: 'GET',
  path: '/lab',
  summary: "The lab's name and contacts",
  access: 'public',
  response: lab,
});

export const getHealth = endpoint({
  method: 'GET',
  path: '/health',
  summary: '200 once the server can do its work',
  access: 'public',
  response: z.object({ status: z.literal('ok') }),
});
