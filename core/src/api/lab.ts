import { z } from 'zod';
import { endpoint } from './endpoint';
import { optionalText } from './fields';

const lab = z.object({
  name: z.string(),
  nameEn: optionalText,
  supportPhone: z.string(),
  feedbackEmail: z.string(),
  licence: optionalText,
  notice: optionalText.describe('A line that the lab shows to every patient.'),
  noticeEn: optionalText,
  mapTileUrl: optionalText.describe("Tiles of the browser's map; null draws none."),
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
