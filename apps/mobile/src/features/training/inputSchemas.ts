import { z } from 'zod';
import {
  bodyAreaValues,
  goalTypeValues,
  pauseReasonValues,
  raceDistanceValues,
  weightUnitValues,
} from '@/api/schema.gen';
import { EMERGENCY_MINUTES } from '@/domain/adaptation/thresholds';
import { MAX_LOAD } from '@/domain/plan/loadArithmetic';
import { TrainingError } from './TrainingError';

// These limits are those of openapi.yaml or tighter, so that the server never rejects a saved row.

const rating = z.int().min(1).max(10);
const painAreas = z
  .array(z.enum(bodyAreaValues))
  .transform((areas) => bodyAreaValues.filter((area) => areas.includes(area)));
const reps = z.int().min(0).max(200);
const raceSeconds = z.int().min(1).max(86_400);
const load = z
  .object({ value: z.number().min(0), unit: z.enum(weightUnitValues) })
  .refine(({ value, unit }) => value <= MAX_LOAD[unit], `expected at most ${MAX_LOAD.kg} kg or ${MAX_LOAD.lb} lb`);

export const goalSettingsSchema = z
  .object({
    type: z.enum(goalTypeValues),
    targetDate: z.iso.date(),
    weekdays: z
      .array(z.int().min(1).max(7))
      .transform((weekdays) => [...new Set(weekdays)].sort())
      .pipe(z.array(z.number()).min(2).max(6)),
    sessionMinutes: z.int().min(10).max(240),
    race: z
      .object({
        distance: z.enum(raceDistanceValues),
        weeklyMinutes: z.int().min(0).max(1500),
        longestRunMinutes: z.int().min(0).max(600),
        recentResult: z.object({ distance: z.enum(raceDistanceValues), seconds: raceSeconds }).optional(),
        reportedDate: z.iso.date().optional(),
      })
      .optional(),
  })
  .refine(({ type, race }) => type !== 'race' || race, { path: ['race'], error: 'required when type is "race"' })
  .transform((goal) => ({ ...goal, race: goal.type === 'race' ? goal.race : undefined }));

export const goalResultSchema = z.object({
  raceSeconds: raceSeconds.optional(),
  lifts: z
    .array(z.object({ exerciseId: z.string(), load: load.optional(), reps: reps.optional() }))
    .max(10)
    .optional(),
  bodyWeight: load.optional(),
  note: z.string().max(500).optional(),
});

export const setSchema = z.object({
  sessionId: z.string(),
  exerciseId: z.string(),
  setIndex: z.int().min(0).max(49),
  isWarmUp: z.boolean().default(false),
  isSkipped: z.boolean().default(false),
  reps: reps.optional(),
  load: load.optional(),
  durationSeconds: z.int().min(0).max(86_400).optional(),
  distanceMeters: z.number().min(0).max(500_000).optional(),
});

export const checkInSchema = z.object({
  sessionId: z.string(),
  effort: rating,
  pain: rating,
  painAreas,
  energy: rating,
  sleep: rating,
});

export const painReportSchema = z.object({ pain: rating, painAreas });

export const pauseSchema = z.object({
  startDate: z.iso.date(),
  endDate: z.iso.date(),
  reason: z.enum(pauseReasonValues),
});

export const emergencyRoutineSchema = z.object({
  minutes: z.int().min(EMERGENCY_MINUTES.minimum).max(EMERGENCY_MINUTES.maximum).optional(),
});

/** Returns `input` normalized by `schema`, and throws `invalid_input` with the failing fields otherwise. */
export function parseInput<Schema extends z.ZodType>(schema: Schema, input: z.input<Schema>): z.output<Schema> {
  const result = schema.safeParse(input);
  if (!result.success) throw new TrainingError('invalid_input', z.prettifyError(result.error));
  return result.data;
}
