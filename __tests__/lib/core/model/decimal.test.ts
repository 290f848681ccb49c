import { parseDecimal } from '@/lib/core/model/decimal';

test.each([
  ['93,5', 93.5],
  ['93.5', 93.5],
  [' 93.5 ', 93.5],
  ['6,5', 6.5],
  ['93.', 93],
])('parses "%s"', (text, expected) => {
  expect(parseDecimal(text)).toBe(expected);
});

test.each(['93.5.1', '1e2', 'abc', '', '.', '-70', '7 0'])('rejects "%s"', (text) => {
  expect(parseDecimal(text)).toBeNull();
});
