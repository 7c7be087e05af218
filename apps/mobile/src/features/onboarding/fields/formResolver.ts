import { zodResolver } from '@hookform/resolvers/zod';
import type { FieldValues, Resolver } from 'react-hook-form';
import { z } from 'zod';

/** The schemas of the fields that apply to a form's current values. */
export type FieldRules = z.ZodRawShape;

/** Validates the fields that `listRules` names, and passes every value on as it was typed. */
export function createResolver<Values extends FieldValues>(
  listRules: (values: Values) => FieldRules,
): Resolver<Values> {
  return (values, context, options) => {
    const schema = z.object(listRules(values)) as unknown as z.ZodType<Values, Values>;
    return zodResolver(schema, undefined, { raw: true })(values, context, options);
  };
}
