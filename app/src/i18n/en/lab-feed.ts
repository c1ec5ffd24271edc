export const labFeed = {
  errors: {},
  validation: {},
};
