import { DateTime } from 'luxon';
import type { Currency, Locale } from '../api/fields';

const NO_BREAK = '\u00a0';

// Inter has no dram or som sign, so those currencies are written in letters.
const CURRENCY_SIGNS: Record<Locale, Record<Currency, string>> = {
  ru: { RUB: '₽', KZT: '₸', BYN: 'Br', AMD: 'драм', KGS: 'сом' },
  en: { RUB: '₽', KZT: '₸', BYN: 'Br', AMD: 'AMD', KGS: 'KGS' },
};

/** A number with the language's decimal mark, every digit kept. Any other text is left as it is. */
export function formatDecimal(locale: Locale, value: string | number): string {
  const text = String(value);
  const [, comparator = '', digits] = /^([<>]=?)?([-+]?\d*\.?\d+(?:e[-+]?\d+)?)$/i.exec(text) ?? [];
  if (digits === undefined) return text;
  const sign = comparator.replace('<=', '≤').replace('>=', '≥');
  return sign + (locale === 'ru' ? digits.replace('.', ',') : digits);
}

/** "1 312 ₽" or "8,27 Br", from a decimal string that never becomes a binary fraction. */
export function formatMoney(locale: Locale, amount: string, currency: Currency): string {
  const [whole = '', fraction = ''] = amount.replace('-', '−').split('.');
  const grouped = whole.replace(/(\d)(?=(\d{3})+$)/g, locale === 'ru' ? `$1${NO_BREAK}` : '$1,');
  const cents = /[1-9]/.test(fraction) ? formatDecimal(locale, `.${fraction.padEnd(2, '0')}`) : '';
  return `${grouped}${cents}${NO_BREAK}${CURRENCY_SIGNS[locale][currency]}`;
}

/** A YYYY-MM-DD date as 05.03.2027, the order that all five countries use. */
export const formatNumericDate = (date: string): string => date.split('-').reverse().join('.');

/** The HH:MM that a city's clocks show at an instant. */
export function formatTime(timezone: string, instant: Date | string): string {
  const { hour, minute } = DateTime.fromJSDate(new Date(instant), { zone: timezone });
  return [hour, minute].map((part) => String(part).padStart(2, '0')).join(':');
}
