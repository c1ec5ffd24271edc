export const operator = {
  errors: {},
  validation: {},
};
