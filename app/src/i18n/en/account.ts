export const account = {
  errors: {},
  validation: {},
};
