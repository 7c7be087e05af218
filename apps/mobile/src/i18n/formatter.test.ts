import { parseDecimal } from '@/domain/parseDecimal';
import { Formatter } from './formatter';

const english = new Formatter('en', 'metric');
const spanish = new Formatter('es', 'metric');
const imperial = new Formatter('en', 'imperial');

it('shows a weight typed in pounds unchanged', () => {
  expect(imperial.weight({ value: 187, unit: 'lb' })).toBe('187\u00a0lb');
});

it('converts a weight to the chosen unit, with the decimal separator of the language', () => {
  expect(spanish.weight({ value: 187, unit: 'lb' })).toBe('84,8\u00a0kg');
});

it('writes an input number that parses back to the same value', () => {
  expect(parseDecimal(spanish.inputNumber(1234.5))).toBe(1234.5);
});

it('converts a pace to minutes per mile', () => {
  expect(imperial.pace(300)).toBe('8:03\u00a0/mi');
});

it.each([
  [84, '1:24'],
  [59.6, '1:00'],
  [6330, '1:45:30'],
])('shows %d seconds as %s', (seconds, expected) => {
  expect(english.clock(seconds)).toBe(expected);
});

it('keeps a Spanish date inside a sentence in lowercase', () => {
  expect(spanish.inlineDate('2027-02-11', 'full')).toBe('jueves 11 de febrero');
});

it('joins a Spanish list with "e" before an i sound', () => {
  expect(spanish.list(['glúteos', 'gemelos', 'isquios'])).toBe('glúteos, gemelos e isquios');
});
