import { isInverted, type Bounds } from '@lab/core/rules/flag';
import { isSameUnit } from '@lab/core/rules/unit';
import { parseBound, parseValue } from '@lab/core/rules/value';
import { digestOf } from '../digest';
import type { Coded, Row } from './message';
import { stampMs } from './read-time';
import type { Segment } from './segment';

const NUMBER = String.raw`([+\-−]?\d*[.,]?\d+(?:e[+-]?\d+)?)`;
const BETWEEN = new RegExp(String.raw`^(?:от )?${NUMBER}\s*(?:[-–—]|to|до)\s*${NUMBER}(.*)$`, 'i');
const ONE_SIDED = new RegExp(String.raw`^([<>]=?|[≤≥]|до|менее|от|более)\s*${NUMBER}(.*)$`, 'i');
const LONGEST_PLAIN_RANGE = 100;
const NO_BOUNDS = { low: null, high: null };

export function readCoded(segment: Segment, field: number): Coded {
  const part = (component: number): string => segment.get(field, component);
  const codes = [1, 4].flatMap((at) => (part(at) ? { code: part(at), system: part(at + 2) } : []));
  const name = part(2) || part(5) || part(9);
  return { code: codes[0]?.code ?? name, name, codes };
}

/** Prose, a titre, a condition or another unit gives no bounds, and so no flag. */
function boundsOf(text: string, units: string[]): Bounds {
  if (text.length > LONGEST_PLAIN_RANGE) return NO_BOUNDS;
  const bare = text.replace(/^\((.*)\)$/, '$1');
  const [, first = '', last = '', rest = ''] = BETWEEN.exec(bare) ?? ONE_SIDED.exec(bare) ?? [];
  const spellings = ['', ...units, ...units.map((unit) => unit.replace(/[[\]]/g, ''))];
  if (!spellings.some((unit) => isSameUnit(unit, rest))) return NO_BOUNDS;
  const ends = /[>≥]|от|более/i.test(first) ? [last] : [first, last];
  const [low = null, high = null] = ends.map(parseBound);
  return isInverted({ low, high }) ? NO_BOUNDS : { low, high };
}

/** `fault` says why a number can't be read. */
type Reading = Pick<Row, 'value' | 'showable' | 'fileDigest'> & { fault?: string };

const asText = (text: string, showable = true): Reading => ({
  value: text ? { kind: 'text', text } : null,
  showable,
});

function asNumber(text: string): Reading {
  // An analyser puts a word such as "haemolysed" where the number would be.
  if (!/\d/.test(text)) return asText(text, /\p{L}/u.test(text));
  const value = parseValue(text.replace(/^=/, ''));
  if (value.kind !== 'refused') return { value, showable: true };
  return { ...asText(text, false), fault: value.message };
}

function asStructuredNumber(obx: Segment): Reading {
  const [parts = [], ...more] = obx.repetitions(5);
  const [comparator = '', first = '', separator = '', second = ''] = parts;
  if (more.length > 0 || parts.slice(4).some(Boolean)) return asText(obx.text(5), false);
  if (!first && !separator && !second) return asNumber(comparator);
  // Joined, `1^5` would read as 15.
  if (!/^[<>=≤≥]*$/.test(comparator) || /\d/.test(separator) || (second && !separator)) {
    return asText(obx.text(5), false);
  }
  const text = parts.join('').replace(/^=/, '');
  return comparator === '<>' || !['', '.'].includes(separator) ? asText(text) : asNumber(text);
}

function readValue(obx: Segment, type: string): Reading {
  switch (type) {
    case 'NM': {
      const isOneValue = !obx.repetitions(5).flat().slice(1).some(Boolean);
      return isOneValue ? asNumber(obx.get(5)) : asText(obx.text(5), false);
    }
    case 'SN':
      return asStructuredNumber(obx);
    case 'CE':
    case 'CWE':
    case 'CNE': {
      const texts = obx.repetitions(5).map((at) => at[1] || at[8] || at[0] || at[4] || at[3]);
      return asText(texts.join('\n').trim());
    }
    case 'ST': {
      // NM has no comparator, so many systems send `>2000`, or every measurement, as a string.
      const value = parseValue(obx.text(5));
      const isMeasured = value.kind === 'number' && obx.text(6);
      return isMeasured ? { value, showable: true } : asText(obx.text(5));
    }
    case 'TX':
    case 'FT':
    case 'DT':
    case '':
      return asText(obx.text(5));
    case 'ED':
      return { value: null, showable: false, fileDigest: obx.get(5, 5) && digestOf(obx.text(5)) };
    default:
      return asText(obx.text(5), false);
  }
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
  const range = obx.text(7);
  return {
    ...readCoded(obx, 3),
    ...readValue(obx, type),
    position,
    type,
    subId: joinSubId(obx.repetitions(4)[0]),
    unit,
    range: range ? { text: range, ...boundsOf(range, [unit, obx.get(6, 2), obx.get(6, 4)]) } : null,
    flags: obx.repetitions(8).flatMap(([flag]) => (flag ? flag.toUpperCase() : [])),
    status: obx.get(11).toUpperCase(),
    observedAt: obx.get(14),
    analysedMs: stampMs(obx.get(19)),
    method: obx.get(17, 2),
    notes: [],
  };
}
