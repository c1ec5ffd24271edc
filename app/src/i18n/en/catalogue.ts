export const catalogue = {
  errors: {},
  validation: {},
};
