import type { Currency, Locale } from '@lab/core/api/fields';
import { spokenAge } from '@lab/core/rules/age';
import { addDays, dateIn } from '@lab/core/rules/calendar';
import { formatDecimal, formatMoney, formatNumericDate, formatTime } from '@lab/core/rules/format';
import { inLanguage } from '@lab/core/rules/language';
import { getFixedT } from 'i18next';
import { useLocale } from './language';

const DATE_STYLES = {
  long: { day: 'numeric', month: 'long', year: 'numeric' },
  dayMonth: { day: 'numeric', month: 'long' },
  short: { day: 'numeric', month: 'short' },
  monthYear: { month: 'short', year: 'numeric' },
  month: { month: 'short' },
  weekday: { weekday: 'short' },
  weekdayLong: { weekday: 'long' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

/** `auto` is the day and month, with the year unless it is this one. */
type DateStyle = keyof typeof DATE_STYLES | 'numeric' | 'auto';
type Instant = Date | string;

interface Format {
  locale: Locale;
  /** A lab's text, or its English twin. */
  pick: <Text extends string | readonly unknown[] | null>(
    original: Text,
    english: Text | null | undefined,
  ) => Text;
  name: (record: { name: string; nameEn?: string | null }) => string;
  address: (office: { address: string; addressEn: string | null }) => string;
  money: (amount: string, currency: Currency) => string;
  decimal: (value: string | number) => string;
  /** A YYYY-MM-DD date. */
  date: (date: string, style?: DateStyle) => string;
  /** The date of an instant in a city. */
  day: (instant: Instant, timezone: string, style?: DateStyle) => string;
  time: (instant: Instant, timezone: string) => string;
  dateTime: (instant: Instant, timezone: string, style?: DateStyle) => string;
  /** A home visit's window, as in 07:00–08:00. */
  slot: (slotWindow: string) => string;
  visit: (slotDate: string, slotWindow: string) => string;
  /** "today at 08:15", by the device's own clock. */
  recently: (instant: Instant) => string;
  age: (birthDate: string, onDate: string) => string;
  distance: (meters: number) => string;
}

const slot = (slotWindow: string): string => slotWindow.replace('-', '–');

function createFormat(locale: Locale): Format {
  const t = getFixedT(locale);
  // Building a formatter takes far longer than using one.
  const formatters: Partial<Record<DateStyle, Intl.DateTimeFormat>> = {};

  function date(value: string, style: DateStyle = 'auto'): string {
    if (style === 'numeric') return formatNumericDate(value);
    if (style === 'auto')
      return date(value, value.startsWith(String(new Date().getFullYear())) ? 'dayMonth' : 'long');
    const formatter = (formatters[style] ??= new Intl.DateTimeFormat(
      locale === 'ru' ? 'ru' : 'en-GB',
      { ...DATE_STYLES[style], timeZone: 'UTC' },
    ));
    const text = formatter
      .format(new Date(`${value}T12:00:00Z`))
      .replace(/\sг\.$/, '')
      // A line never breaks between a day and its month.
      .replace(/^(\d+) /, '$1\u00a0');
    return style.startsWith('weekday') ? text.charAt(0).toUpperCase() + text.slice(1) : text;
  }

  return {
    locale,
    date,
    pick: (original, english) => inLanguage(locale, original, english),
    name: ({ name, nameEn }) => inLanguage(locale, name, nameEn),
    address: ({ address, addressEn }) => inLanguage(locale, address, addressEn),
    money: (amount, currency) => formatMoney(locale, amount, currency),
    decimal: (value) => formatDecimal(locale, value),
    day: (instant, timezone, style) => date(dateIn(timezone, instant), style),
    time: (instant, timezone) => formatTime(timezone, instant),
    dateTime: (instant, timezone, style) =>
      `${date(dateIn(timezone, instant), style)}, ${formatTime(timezone, instant)}`,
    slot,
    visit: (slotDate, slotWindow) => `${date(slotDate)}, ${slot(slotWindow)}`,
    recently(instant) {
      const [then, today] = [dateIn('system', instant), dateIn('system', new Date())];
      const near = { [today]: t('today'), [addDays(today, -1)]: t('yesterday') };
      return t('dayAtTime', { day: near[then] ?? date(then), time: formatTime('system', instant) });
    },
    age(birthDate, onDate) {
      const { count, unit } = spokenAge(birthDate, onDate);
      return t(`units.${unit}`, { count });
    },
    distance(meters) {
      const rounded = Math.round(meters / 10) * 10;
      if (rounded < 1000) return t('units.meters', { value: rounded });
      return t('units.kilometers', {
        value: formatDecimal(locale, (meters / 1000).toFixed(meters < 9950 ? 1 : 0)),
      });
    },
  };
}

export const formats = { ru: createFormat('ru'), en: createFormat('en') };

/** Money, numbers, dates, ages and distances in the reader's language. */
export const useFormat = (): Format => formats[useLocale()];
