import type { offices as english } from '../en/offices';
import type { Translation } from '../translation';

export const offices: Translation<typeof english> = {
  errors: {},
  validation: {},
};
