import type { ExerciseSlot, LoggedSet, Weight } from '@/api/schema.gen';
import { MAX_LOAD } from '@/domain/plan/loadArithmetic';
import { convertWeight } from '@/domain/units';
import type { Formatter } from '@/i18n/formatter';
import { createNumberSchema } from '@/i18n/numberSchema';

const MIN_LOAD = 0.5;
const MAX_AMOUNT = { reps: 200, seconds: 3600 };

export type Measure = ExerciseSlot['measure'];
export type SetValues = Pick<LoggedSet, 'load' | 'reps' | 'durationSeconds'>;

/** The text of a set's two fields. `amount` is its reps or seconds. */
export interface SetText {
  load: string;
  amount: string;
}

type ParsedSet = { values: SetValues } | { invalidField: keyof SetText; message: string };

export function createSetValues(measure: Measure, amount: number, load: Weight | undefined): SetValues {
  return measure === 'reps' ? { load, reps: amount } : { load, durationSeconds: amount };
}

export function toSetText(format: Formatter, { load, reps, durationSeconds }: SetValues): SetText {
  return {
    load: load ? format.inputNumber(convertWeight(load, format.weightUnit).value) : '',
    amount: String(reps ?? durationSeconds ?? ''),
  };
}

/** Parses a set's fields. A load that still shows `initial`'s value keeps that value and its unit. */
export function parseSetText(format: Formatter, measure: Measure, text: SetText, initial: SetValues): ParsedSet {
  let { load } = initial;
  if (load && text.load !== toSetText(format, initial).load) {
    const unit = format.weightUnit;
    const result = createNumberSchema(format, { minimum: MIN_LOAD, maximum: MAX_LOAD[unit] }).safeParse(text.load);
    if (!result.success) return { invalidField: 'load', message: result.error.issues[0]?.message ?? '' };
    load = { value: result.data, unit };
  }
  const amountRange = { minimum: 0, maximum: MAX_AMOUNT[measure], isInteger: true };
  const result = createNumberSchema(format, amountRange).safeParse(text.amount);
  if (!result.success) return { invalidField: 'amount', message: result.error.issues[0]?.message ?? '' };
  return { values: createSetValues(measure, result.data, load) };
}
