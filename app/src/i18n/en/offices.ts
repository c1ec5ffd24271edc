export const offices = {
  errors: {},
  validation: {},
};
