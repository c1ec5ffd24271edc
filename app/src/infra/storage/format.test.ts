import { pack, unpack } from './format';

const upgrades = [
  (value, key) => (key === 'cart' ? { items: value } : value),
  (value, key) => (key === 'cart' ? { ...value, note: '' } : value),
];

test('a value is read back as it was written', () => {
  for (const value of ['2:30', 12, null, { items: ['5,20'] }])
    expect(unpack(pack(value), 'any')).toEqual(value);
});

test('an older value takes each later step once, in order', () => {
  const current = { items: ['7'], note: '' };
  expect(unpack('1:["7"]', 'cart', upgrades)).toEqual(current);
  expect(unpack('2:{"items":["7"]}', 'cart', upgrades)).toEqual(current);
  expect(unpack(`3:${JSON.stringify(current)}`, 'cart', upgrades)).toEqual(current);
  expect(unpack('1:"ru"', 'language', upgrades)).toBe('ru');
});

test("a later release's value counts as absent", () => {
  expect(unpack('4:{"lines":[]}', 'cart', upgrades)).toBeUndefined();
});
