import { blankRow } from '../hl7/message';
import { placeRows } from './place-rows';

/** How often a row or a place is looked at, over a first message and its correction. */
function looksAt(length, rowAt) {
  let looks = 0;
  const watched = (item) => new Proxy(item, { get: (_, field) => ++looks && item[field] });
  const message = (status) => {
    const rows = Array.from({ length }, (_, index) => ({
      row: watched({ ...blankRow({ code: 'X' }, status), ...rowAt(index) }),
    }));
    return [{ request: { code: 'T', filler: '', parent: {} }, rows }];
  };
  const first = placeRows(message('F'), { places: [], statements: [] });
  const second = placeRows(message('C'), { places: first.places.map(watched), statements: [] });
  const keys = new Set(first.rows.map(({ key }) => key));
  expect([keys.size, second.rows.map(({ key }) => key)]).toEqual([length, [...keys]]);
  return looks;
}

test.each([
  ['a code each', (index) => ({ code: `X${index}` })],
  ['a sub-id each', (index) => ({ subId: `${index}` })],
  ['only their order', () => ({})],
])('ten times the rows, with %s, are ten times the work', (_, rowAt) => {
  expect(looksAt(200, rowAt) / looksAt(20, rowAt)).toBeLessThan(11);
});
