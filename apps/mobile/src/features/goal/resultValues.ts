import { z } from 'zod';

import type { Goal, GoalResult, Weight } from '@/api/schema.gen';
import { parseDecimal } from '@/domain/parseDecimal';
import { MAX_LOAD } from '@/domain/plan/loadArithmetic';
import { convertWeight } from '@/domain/units';
import { BODY_WEIGHT_RANGES } from '@/features/onboarding/fields/bodyValues';
import type { FieldRules } from '@/features/onboarding/fields/formResolver';
import {
  createRaceTimeSchema,
  parseRaceTime,
  type RaceTimeValues,
  toRaceTimeValues,
} from '@/features/onboarding/fields/raceTime';
import type { Formatter } from '@/i18n/formatter';
import { createNumberSchema, type NumberRange } from '@/i18n/numberSchema';

const REP_RANGE: NumberRange = { minimum: 1, maximum: 200, isInteger: true };

export interface ResultValues {
  raceTime: RaceTimeValues;
  lifts: { exerciseId: string; load: string; reps: string }[];
  bodyWeight: string;
  note: string;
}

function formatWeight(weight: Weight | undefined, format: Formatter): string {
  return weight ? format.inputNumber(convertWeight(weight, format.weightUnit).value) : '';
}

/** Text that still reads as `saved` keeps that value, whatever unit it was typed in. */
function parseWeight(text: string, saved: Weight | undefined, format: Formatter): Weight | undefined {
  if (text === formatWeight(saved, format)) return saved;
  const value = parseDecimal(text);
  return value === null ? undefined : { value, unit: format.weightUnit };
}

export function toResultValues({ result }: Goal, liftIds: readonly string[], format: Formatter): ResultValues {
  return {
    raceTime: toRaceTimeValues(result?.raceSeconds),
    lifts: liftIds.map((exerciseId) => {
      const lift = result?.lifts?.find((other) => other.exerciseId === exerciseId);
      return { exerciseId, load: formatWeight(lift?.load, format), reps: String(lift?.reps ?? '') };
    }),
    bodyWeight: formatWeight(result?.bodyWeight, format),
    note: result?.note ?? '',
  };
}

/** Every field can be left empty. */
export function listResultRules(values: ResultValues, { race }: Goal, format: Formatter): FieldRules {
  const allowEmpty = (range: NumberRange): z.ZodType =>
    z
      .string()
      .transform((text) => text.trim() || undefined)
      .pipe(createNumberSchema(format, range).optional());
  const hasRaceTime = parseRaceTime(values.raceTime) !== 0;
  return {
    ...(race && hasRaceTime && { raceTime: createRaceTimeSchema(format, race.distance) }),
    lifts: z.array(
      z.object({ load: allowEmpty({ minimum: 1, maximum: MAX_LOAD[format.weightUnit] }), reps: allowEmpty(REP_RANGE) }),
    ),
    bodyWeight: allowEmpty(BODY_WEIGHT_RANGES[format.weightUnit]),
  };
}

/** Converts values that satisfy `listResultRules`. A load without repetitions is a single. */
export function toGoalResult(values: ResultValues, { result }: Goal, format: Formatter): Omit<GoalResult, 'date'> {
  return {
    raceSeconds: parseRaceTime(values.raceTime) || undefined,
    lifts: values.lifts.flatMap(({ exerciseId, ...text }) => {
      const load = parseWeight(text.load, result?.lifts?.find((lift) => lift.exerciseId === exerciseId)?.load, format);
      const reps = parseDecimal(text.reps);
      return load || reps ? [{ exerciseId, load, reps: reps ?? 1 }] : [];
    }),
    bodyWeight: parseWeight(values.bodyWeight, result?.bodyWeight, format),
    note: values.note.trim() || undefined,
  };
}
