import { listOf, refuse, withPlainDashes, type Cell } from './cell';
import { wholeNumber } from './numbers';
import { text } from './texts';

export interface Period {
  open: string;
  close: string;
}

const CLOSED = /^(-|выходной|вых\.?|закрыто?|не работает|нет|closed|off)$/;
const ALL_DAY = /^(круглосуточно|24 ?(часа|ч\.?|hours|h)|24\/7)$/;
const TIME = String.raw`(\d\d?)(?:[:.]([0-5]\d)(?::00)?)?`;
const PERIOD = new RegExp(String.raw`^(?:с\s*)?${TIME}\s*(?:-|до)\s*${TIME}$`, 'i');
const END_OF_DAY = '24:00';

const clock = (hour = '', minute = '00'): string => `${hour.padStart(2, '0')}:${minute}`;
const writePeriod = ({ open, close }: Period): string => `${open}-${close}`;

function readPeriod(cell: string): Period {
  const parts = PERIOD.exec(withPlainDashes(cell));
  if (!parts) refuse(cell, 'is not a period of time; write it as 07:30-13:00');
  const [open, close] = [clock(parts[1], parts[2]), clock(parts[3], parts[4])];
  if (open >= END_OF_DAY || close > END_OF_DAY) refuse(cell, 'holds a time that no clock shows');
  if (open === close) refuse(cell, 'is ambiguous: it ends as it starts; all day is 00:00-24:00');
  return { open, close };
}

function inOrder<Each extends Period>(cell: string, periods: Each[]): Each[] {
  const sorted = periods.toSorted((a, b) => a.open.localeCompare(b.open));
  const overlaps = sorted.some(({ open, close }, index) => {
    const next = sorted[index + 1];
    return next && (close < open || close > next.open);
  });
  return overlaps ? refuse(cell, 'holds periods that overlap') : sorted;
}

export const hoursOfDay: Cell<Period[]> = {
  read(cell, context) {
    const words = withPlainDashes(text.read(cell, context)).toLowerCase();
    if (CLOSED.test(words)) return [];
    if (ALL_DAY.test(words)) return [{ open: '00:00', close: END_OF_DAY }];
    const parts = cell.split(/\s*[,;|\n]\s*/).filter(Boolean);
    return inOrder(cell, parts.map(readPeriod));
  },
  write: (periods) => periods.map(writePeriod).join(', '),
};

export const doctors = listOf<{ specialty: string; schedule: string }>({
  read(cell, context) {
    // A colon between digits belongs to a time.
    const [, specialty, schedule] =
      /^([^:]+):(?!(?<=\d:)\d)(.+)$/s.exec(text.read(cell, context)) ?? [];
    if (!specialty || !schedule) {
      refuse(cell, 'needs a specialty, a colon and a schedule, as in Терапевт: пн 09:00-15:00');
    }
    return { specialty: specialty.trim(), schedule: schedule.trim() };
  },
  write: ({ specialty, schedule }) => `${specialty}: ${schedule}`,
});

const placesInSlot = wholeNumber(10_000);

export const homeSlots: Cell<{ window: string; places: number }[]> = {
  read(cell, context) {
    const parts = cell.split(/\s*(?:[;|\n]|,(?=\s*\d\d?[:.]))\s*/).filter(Boolean);
    const slots = parts.map((part) => {
      const [, window, places] = /^(.+?)\s*=\s*(.+)$/.exec(part) ?? [];
      if (!window || !places) refuse(part, 'needs a window and its places, as in 07:00-08:00=3');
      const period = readPeriod(window);
      if (period.close < period.open) refuse(part, 'ends before it starts');
      return { ...period, places: placesInSlot.read(places, context) };
    });
    return inOrder(cell, slots).map((slot) => ({ window: writePeriod(slot), places: slot.places }));
  },
  write: (slots) => slots.map(({ window, places }) => `${window}=${places}`).join('|'),
};
