export const cart = {
  errors: {},
  validation: {},
};
