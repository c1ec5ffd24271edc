export const orders = {
  errors: {},
  validation: {},
};
