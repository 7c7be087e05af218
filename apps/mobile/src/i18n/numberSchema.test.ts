import { Formatter } from './formatter';
import { createNumberSchema } from './numberSchema';

const format = new Formatter('en', 'metric');
const schema = createNumberSchema(format, { minimum: 0, maximum: 500 });

it('accepts a decimal comma', () => {
  expect(schema.parse('72,5')).toBe(72.5);
});

it.each(['6000', '-1'])('names the allowed range for %s', (text) => {
  expect(schema.safeParse(text).error.issues[0].message).toBe('Enter a value from 0 to 500.');
});

it('asks for a number when the text is not one', () => {
  expect(schema.safeParse('1.2.3').error.issues[0].message).toBe('Enter a number, like 72.5.');
});

it('refuses a fraction where a whole number is required', () => {
  const repsSchema = createNumberSchema(format, { minimum: 0, maximum: 200, isInteger: true });

  expect(repsSchema.safeParse('7.5').error.issues[0].message).toBe('Enter a whole number.');
});
