/** An E.164 number of one of the five countries, in groups that can be read aloud. */
export const spacedPhone = (phone: string): string =>
  phone.replace(
    /^(\+7|\+\d{3})(\d{2,3}?)(\d{2,3})(\d\d)(\d\d)$/,
    '$1\u00a0$2\u00a0$3\u00a0$4\u00a0$5',
  );
