import type { Coded, Row } from './message';
import { readRange } from './read-range';
import { stampMs } from './read-time';
import { readValue, type Reading } from './read-value';
import type { Segment } from './segment';

export function readCoded(segment: Segment, field: number): Coded {
  const part = (component: number): string => segment.get(field, component);
  const codes = [1, 4].flatMap((at) => (part(at) ? { code: part(at), system: part(at + 2) } : []));
  const name = part(2) || part(5) || part(9);
  return { code: codes[0]?.code ?? name, name, codes };
}

/** A power is often sent unescaped: `10^3/mm^3` is one unit, and not the code "10". */
function readUnit(obx: Segment): string {
  const parts = obx.repetitions(6)[0] ?? [];
  const isRaised = (part: string, next = ''): boolean =>
    part.endsWith('10') ? /^-?\d/.test(next) : /[mм]$/.test(part) && /^[23](\/|$)/.test(next);
  const last = parts.findIndex((part, index) => !isRaised(part, parts[index + 1]));
  return parts.slice(0, last + 1).join('^') || obx.get(6, 2);
}

export const joinSubId = (parts: string[] = []): string => parts.filter(Boolean).join('.');

export function readRow(obx: Segment, position: number): Row & Reading {
  const type = obx.get(2).toUpperCase();
  const unit = readUnit(obx);
  const reading = readValue(obx, type);
  return {
    ...readCoded(obx, 3),
    ...reading,
    position,
    type,
    subId: joinSubId(obx.repetitions(4)[0]),
    unit,
    range: readRange(obx, reading.value, unit),
    flags: obx.repetitions(8).flatMap(([flag]) => (flag ? flag.toUpperCase() : [])),
    status: obx.get(11).toUpperCase(),
    observedAt: obx.get(14),
    analysedMs: stampMs(obx.get(19)),
    method: obx.get(17, 2),
    notes: [],
  };
}
