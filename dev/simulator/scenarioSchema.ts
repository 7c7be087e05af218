import { z } from 'zod';
import {
  allergenValues,
  bodyAreaValues,
  dietTypeValues,
  equipmentValues,
  experienceValues,
  goalTypeValues,
  raceDistanceValues,
  sexValues,
  unitSystemValues,
} from '@/api/schema.gen';

const rating = z.int().min(1).max(10);

const scenarioSchema = z.strictObject({
  startDate: z.iso.date(),
  goal: z.strictObject({
    type: z.enum(goalTypeValues),
    targetDate: z.iso.date(),
    weekdays: z
      .array(z.int().min(1).max(7))
      .min(2)
      .max(6)
      .refine((days) => new Set(days).size === days.length, 'expected distinct days'),
    sessionMinutes: z.int().min(10).max(240).default(60),
    raceDistance: z.enum(raceDistanceValues).default('10k'),
  }),
  profile: z
    .strictObject({
      sex: z.enum(sexValues),
      birthYear: z.int().min(1900).max(2200),
      heightCm: z.number().min(100).max(250),
      weightKg: z.number().min(25).max(400),
      experience: z.enum(experienceValues),
      equipment: z.array(z.enum(equipmentValues)),
      allergies: z.array(z.enum(allergenValues)),
      dietType: z.enum(dietTypeValues),
      units: z.enum(unitSystemValues),
    })
    .partial()
    .default({}),
  sessions: z
    .array(
      z
        .strictObject({
          skip: z.boolean(),
          effort: rating,
          pain: rating,
          painAreaCodes: z.array(z.enum(bodyAreaValues)),
          energy: rating,
          sleep: rating,
          missedReps: z.array(z.int().min(0)),
        })
        .partial()
        .refine((item) => !item.skip || Object.keys(item).length === 1, 'expected no other field when skip is true'),
    )
    .default([]),
});

export type Scenario = z.output<typeof scenarioSchema>;
export type ScenarioInput = z.input<typeof scenarioSchema>;

/** Returns `input` with its defaults, and otherwise throws an error that names each invalid field. */
export function parseScenario(input: unknown): Scenario {
  const result = scenarioSchema.safeParse(input);
  if (result.success) return result.data;
  const problems = result.error.issues.map(({ path, message }) => `${z.core.toDotPath(path) || 'root'}: ${message}`);
  throw new Error(`invalid scenario: ${problems.join('; ')}`);
}
