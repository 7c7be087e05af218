import { extractCode } from './signIn';

it.each([
  ['123456', '123456'],
  [' 123 456\n', '123456'],
  ['It works for 10 minutes. Your code is 012345.', '012345'],
  ['12', '12'],
])('extracts the code from %p', (text, expected) => {
  expect(extractCode(text)).toBe(expected);
});
