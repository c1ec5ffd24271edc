import type { labFeed as english } from '../en/lab-feed';
import type { Translation } from '../translation';

export const labFeed: Translation<typeof english> = {
  errors: {},
  validation: {},
};
