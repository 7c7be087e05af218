import { parseDecimal } from './parseDecimal';

it.each([
  ['72,5', 72.5],
  [' 72.5 ', 72.5],
  ['72.', 72],
  [',5', 0.5],
  ['-3', -3],
])('parses "%s" as %d', (text, expected) => {
  expect(parseDecimal(text)).toBe(expected);
});

it.each(['', 'abc', '1.2.3', '1,234.5', '1e3', '0x10', '.'])('returns null for "%s"', (text) => {
  expect(parseDecimal(text)).toBeNull();
});
