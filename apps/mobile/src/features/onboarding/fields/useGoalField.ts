import { useController } from 'react-hook-form';

import type { GoalValues } from './goalValues';

interface GoalField<Value> {
  value: Value;
  onChange: (value: Value) => void;
  error: string | undefined;
}

/** Binds one value of the surrounding form, whose values include `GoalValues`. */
export function useGoalField<Name extends keyof GoalValues>(name: Name): GoalField<GoalValues[Name]> {
  const { field, fieldState } = useController({ name });
  return { value: field.value, onChange: field.onChange, error: fieldState.error?.message };
}
