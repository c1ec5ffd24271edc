import { parseValue } from '@lab/core/rules/value';
import { digestOf } from '../../../infra/digest';
import type { Row } from './message';
import type { Segment } from './segment';

/** `fault` says why a number can't be read. */
export type Reading = Pick<Row, 'value' | 'showable' | 'fileDigest'> & { fault?: string };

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

/** In `100,000` the comma may not be a decimal mark. */
export const mayBeThousands = (text: string): boolean => /^\D*[1-9]\d{0,2},\d{3}$/.test(text);

/** NM has no comparator, so many systems send `>2000`, or every measurement, as a string. */
function asNumberOrText(obx: Segment): Reading {
  const [text, hasUnit] = [obx.text(5), /[\p{L}%‰]/u.test(obx.text(6))];
  const value = parseValue(text);
  const isMeasured = value.kind === 'number' && hasUnit && !mayBeThousands(text);
  return isMeasured ? { value, showable: true } : asText(text);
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

/** OBX-5, by the type in OBX-2. */
export function readValue(obx: Segment, type: string): Reading {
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
    case 'ST':
      return asNumberOrText(obx);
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
