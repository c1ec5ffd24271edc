import type { operator as english } from '../en/operator';
import type { Translation } from '../translation';

export const operator: Translation<typeof english> = {
  errors: {},
  validation: {},
};
