const GROUPS = /^(?:(\+7|\+996)(\d{3})|(\+37[45])(\d\d))(\d{2,3})(\d\d)(\d\d)$/;

/** An E.164 number of one of the five countries, in groups that can be read aloud. */
export const spacedPhone = (phone: string): string =>
  GROUPS.exec(phone)?.slice(1).filter(Boolean).join('\u00a0') ?? phone;
