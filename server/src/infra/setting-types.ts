import { z } from 'zod';

export const required = z.string('is required');
export const port = z.coerce.number('must be a number').int().min(0).max(65535);

export const count = z.coerce.number('must be a number').int().min(1);

export const addresses = z
  .string()
  .transform((list) => list.trim().split(/[\s,]+/))
  .pipe(z.array(z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], 'must list IP addresses')));
