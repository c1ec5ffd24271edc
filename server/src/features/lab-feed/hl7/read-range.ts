import { isInverted, type Bounds } from '@lab/core/rules/flag';
import { isSameUnit } from '@lab/core/rules/unit';
import { parseBound, type Value } from '@lab/core/rules/value';
import type { Row } from './message';
import { mayBeThousands } from './read-value';
import type { Segment } from './segment';

const NUMBER = String.raw`[+\-−]?\d*[.,]?\d+(?:e[+-]?\d+)?`;
const FORMS = [
  String.raw`(?:от )?(?<low>${NUMBER})\s*(?:[-–—]|to|до)\s*(?<high>${NUMBER})`,
  String.raw`(?:<=?|≤|до|менее)\s*(?<high>${NUMBER})`,
  String.raw`(?:>=?|≥|от|более)\s*(?<low>${NUMBER})`,
].map((form) => new RegExp(`^${form}(?<unit>.*)$`, 'i'));
const LONGEST_PLAIN_RANGE = 100;
const NO_BOUNDS = { low: null, high: null };

/** Such as `4,500-11,000`, where neither end nor the value shows that a comma marks decimals. */
function mayBeInThousands(ends: string[], value: string): boolean {
  const withComma = ends.filter((end) => end.includes(','));
  return withComma.length > 0 && withComma.every(mayBeThousands) && !/,|\.\d{3}/.test(value);
}

/** Prose, a titre, a condition or another unit gives no bounds, and so no flag. */
function boundsOf(text: string, value: string, units: string[]): Bounds {
  if (text.length > LONGEST_PLAIN_RANGE) return NO_BOUNDS;
  const bare = text.replace(/^\((.*)\)$/, '$1');
  const parts = FORMS.map((form) => form.exec(bare)?.groups).find(Boolean);
  const { low = '', high = '', unit = '' } = parts ?? {};
  const spellings = ['', ...units, ...units.map((each) => each.replace(/[[\]]/g, ''))];
  if (!spellings.some((each) => isSameUnit(each, unit))) return NO_BOUNDS;
  const bounds = { low: parseBound(low), high: parseBound(high) };
  return isInverted(bounds) || mayBeInThousands([low, high], value) ? NO_BOUNDS : bounds;
}

/** OBX-7, for `value` in `unit`. */
export function readRange(obx: Segment, value: Value | null, unit: string): Row['range'] {
  const [text, units] = [obx.text(7), [unit, obx.get(6, 2), obx.get(6, 4)]];
  const number = value?.kind === 'number' ? obx.text(5) : '';
  return text ? { text, ...boundsOf(text, number, units) } : null;
}
