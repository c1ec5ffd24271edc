import type { Locale } from '@lab/core/api/fields';
import type { Report, Result } from '@lab/core/api/results';
import { dateIn } from '@lab/core/rules/calendar';
import { formatNumericDate, formatTime } from '@lab/core/rules/format';
import type { Style } from './sheet';

/** All that a PDF shows. */
export interface PrintedReport {
  locale: Locale;
  report: Report;
  /** By a result's key: the person's value before it, and the date of that sample. */
  previous: Map<string, Pick<Result, 'display'> & { date: string }>;
  lab: { name: string; address: string; phone: string; licence?: string; notice?: string | null };
  createdAt: Date;
}

export const BODY: Style = { size: 9.5 };
export const STRONG: Style = { size: 9.5, weight: 'bold' };
export const SMALL: Style = { size: 8, muted: true };
export const SMALL_STRONG: Style = { size: 8, weight: 'bold' };

export const localDate = ({ timezone }: Report, instant: string): string =>
  formatNumericDate(dateIn(timezone, instant));

export const localTime = (report: Report, instant: string): string =>
  `${localDate(report, instant)}, ${formatTime(report.timezone, instant)}`;
