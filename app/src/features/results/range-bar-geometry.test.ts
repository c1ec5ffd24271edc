import fc from 'fast-check';
import { rangeBarGeometry } from './range-bar-geometry';

test.each([
  ['the middle of a range', 4, '3', '5', [25, 75, 50]],
  ['just above it', 5.5, '3.0', '5.0', [25, 75, 87.5]],
  ['far above it', 500, '3', '5', [25, 75, 98]],
  ['far below it', -500, '3', '5', [25, 75, 2]],
  ['a range around zero', 0, '-2', '2', [25, 75, 50]],
  ['a range of one number', 0, '0', '0', [25, 75, 50]],
  ['above a range of one number', 1, '0', '0', [25, 75, 98]],
  ['an upper bound alone', 2.5, null, '5', [0, 75, 37.5]],
  ['an upper bound of zero', 0, null, '0', [0, 75, 75]],
  ['a lower bound alone', 120, '60', null, [25, 100, 50]],
])('%s', (_, value, low, high, [bandStart, bandEnd, marker]) => {
  expect(rangeBarGeometry(value, { low, high })).toEqual({ bandStart, bandEnd, marker });
});

test('a range with no numeric end has no bar', () => {
  expect(rangeBarGeometry(5, { low: null, high: null })).toBeNull();
});

test('the marker is on the same side of the band as the value is of its range', () => {
  const number = fc.integer({ min: -50, max: 50 });
  const openEnd = fc.constantFrom('low', 'high', 'neither');
  fc.assert(
    fc.property(number, number, fc.nat(50), openEnd, (value, start, width, open) => {
      const low = open === 'low' ? null : String(start);
      const high = open === 'high' ? null : String(start + width);
      const { bandStart, bandEnd, marker } = rangeBarGeometry(value, { low, high });
      expect(marker < bandStart).toBe(low !== null && value < start);
      expect(marker > bandEnd).toBe(high !== null && value > start + width);
    }),
  );
});
