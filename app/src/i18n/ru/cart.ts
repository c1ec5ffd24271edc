import type { cart as english } from '../en/cart';
import type { Translation } from '../translation';

export const cart: Translation<typeof english> = {
  errors: {},
  validation: {},
};
