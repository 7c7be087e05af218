import { z } from 'zod';
import { parseDecimal } from '@/domain/parseDecimal';
import type { Formatter } from './formatter';
import { i18n } from './i18n';

export interface NumberRange {
  minimum: number;
  maximum: number;
  isInteger?: boolean;
}

/** Returns the schema behind every numeric field: typed text in, and a number or a translated message out. */
export function createNumberSchema(
  format: Formatter,
  { minimum, maximum, isInteger }: NumberRange,
): z.ZodType<number, string> {
  const t = i18n.getFixedT(format.language, 'common');
  return z.string().transform((text, context) => {
    const value = parseDecimal(text);
    if (value === null || (isInteger && !Number.isInteger(value))) {
      context.addIssue(
        isInteger ? t('validation.wholeNumber') : t('validation.number', { example: format.inputNumber(72.5) }),
      );
    } else if (value < minimum || value > maximum) {
      context.addIssue(
        t('validation.range', { minimum: format.inputNumber(minimum), maximum: format.inputNumber(maximum) }),
      );
    }
    return value ?? z.NEVER;
  });
}
