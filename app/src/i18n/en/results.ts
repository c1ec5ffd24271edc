export const results = {
  errors: {},
  validation: {},
};
