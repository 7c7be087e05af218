import { Formatter } from '@/i18n/formatter';
import { parseSetText, toSetText } from './setInput';

const metric = new Formatter('en', 'metric');
const initial = { load: { value: 187, unit: 'lb' }, reps: 8 };

it('keeps the stored load when its converted text is not edited', () => {
  expect(parseSetText(metric, 'reps', toSetText(metric, initial), initial)).toEqual({ values: initial });
});

it('stores an edited load in the unit that it was typed in', () => {
  const actual = parseSetText(metric, 'reps', { load: '72,5', amount: '8' }, initial);

  expect(actual.values.load).toEqual({ value: 72.5, unit: 'kg' });
});

it.each([
  [{ load: '6000', amount: '8' }, 'load', 'Enter a value from 0.5 to 500.'],
  [{ load: '60', amount: '900' }, 'amount', 'Enter a value from 0 to 200.'],
])('names the allowed range for %j', (text, invalidField, message) => {
  expect(parseSetText(metric, 'reps', text, initial)).toEqual({ invalidField, message });
});

it('stores the amount of a timed set as seconds', () => {
  const actual = parseSetText(metric, 'seconds', { load: '', amount: '45' }, { durationSeconds: 30 });

  expect(actual).toEqual({ values: { durationSeconds: 45 } });
});
