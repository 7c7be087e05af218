import { z } from 'zod';

import {
  type Equipment,
  type Experience,
  experienceValues,
  type GoalSettings,
  type GoalType,
  goalTypeValues,
  type RaceDetails,
  type RaceDistance,
  raceDistanceValues,
} from '@/api/schema.gen';
import { addDays, type CalendarDate, DAYS_PER_WEEK, getWeekStart } from '@/domain/calendar';
import { parseDecimal } from '@/domain/parseDecimal';
import { MAX_PLAN_DAYS, MIN_PLAN_DAYS } from '@/domain/plan/planCalendar';
import type { Formatter } from '@/i18n/formatter';
import { i18n } from '@/i18n/i18n';
import { createNumberSchema } from '@/i18n/numberSchema';

import type { FieldRules } from './formResolver';
import { createRaceTimeSchema, parseRaceTime, type RaceTimeValues, toRaceTimeValues } from './raceTime';

const DEFAULT_WEEK_COUNT = 12;
const DEFAULT_WEEKDAYS = [1, 3, 5];
const DEFAULT_SESSION_MINUTES = 60;

export interface GoalValues {
  type: GoalType | null;
  targetDate: CalendarDate;
  weekdays: number[];
  sessionMinutes: number;
  raceDistance: RaceDistance | null;
  weeklyMinutes: string;
  longestRunMinutes: string;
  hasRecentResult: boolean;
  resultDistance: RaceDistance;
  raceTime: RaceTimeValues;
  experience: Experience | null;
  equipment: Equipment[];
}

export function getTargetDateRange(today: CalendarDate): { minDate: CalendarDate; maxDate: CalendarDate } {
  return { minDate: addDays(today, MIN_PLAN_DAYS), maxDate: addDays(today, MAX_PLAN_DAYS) };
}

/** Returns the Sunday nearest to `weekCount` weeks from `today`, which gives a plan of that many weeks. */
export function suggestTargetDate(today: CalendarDate, weekCount: number): CalendarDate {
  return addDays(getWeekStart(addDays(today, weekCount * DAYS_PER_WEEK - 3)), DAYS_PER_WEEK - 1);
}

export function toGoalValues(
  goal: Partial<GoalSettings>,
  training: { experience?: Experience; equipment?: Equipment[] },
  today: CalendarDate,
): GoalValues {
  const { race } = goal;
  return {
    type: goal.type ?? null,
    targetDate: goal.targetDate ?? suggestTargetDate(today, DEFAULT_WEEK_COUNT),
    weekdays: goal.weekdays ?? DEFAULT_WEEKDAYS,
    sessionMinutes: goal.sessionMinutes ?? DEFAULT_SESSION_MINUTES,
    raceDistance: race?.distance ?? null,
    weeklyMinutes: String(race?.weeklyMinutes ?? ''),
    longestRunMinutes: String(race?.longestRunMinutes ?? ''),
    hasRecentResult: race?.recentResult !== undefined,
    resultDistance: race?.recentResult?.distance ?? '5k',
    raceTime: toRaceTimeValues(race?.recentResult?.seconds),
    experience: training.experience ?? null,
    equipment: training.equipment ?? [],
  };
}

/** Returns the rules of each group of fields. `savedTargetDate` stays valid when it is less than 4 weeks away. */
export function listGoalRules(
  values: GoalValues,
  format: Formatter,
  today: CalendarDate,
  savedTargetDate?: CalendarDate,
): Record<'goal' | 'race' | 'date' | 'schedule' | 'training', FieldRules> {
  const t = i18n.getFixedT(format.language, 'onboarding');
  const { minDate, maxDate } = getTargetDateRange(today);
  const dateError = t('date.error', {
    minimum: format.inlineDate(minDate, 'longWithYear'),
    maximum: format.inlineDate(maxDate, 'longWithYear'),
  });
  const raceRules = {
    raceDistance: z.enum(raceDistanceValues, t('race.distanceError')),
    weeklyMinutes: createNumberSchema(format, { minimum: 0, maximum: 1500, isInteger: true }),
    longestRunMinutes: createNumberSchema(format, { minimum: 0, maximum: 600, isInteger: true }),
    ...(values.hasRecentResult && { raceTime: createRaceTimeSchema(format, values.resultDistance) }),
  };
  return {
    goal: { type: z.enum(goalTypeValues, t('goal.error')) },
    race: values.type === 'race' ? raceRules : {},
    date: {
      targetDate: z
        .string()
        .refine((date) => date === savedTargetDate || (date >= minDate && date <= maxDate), dateError),
    },
    schedule: { weekdays: z.array(z.number()).min(2, t('schedule.weekdaysError')).max(6, t('schedule.weekdaysError')) },
    training: { experience: z.enum(experienceValues, t('experience.error')) },
  };
}

/** Returns a value that the form's rules have already required. */
export function requireAnswer<Value>(value: Value | null, fieldName: string): Value {
  if (value === null) throw new Error(`form field ${fieldName} has no valid value`);
  return value;
}

export function parseAnswer(text: string, fieldName: string): number {
  return requireAnswer(parseDecimal(text), fieldName);
}

function toRaceDetails(values: GoalValues): RaceDetails {
  const recentResult = { distance: values.resultDistance, seconds: parseRaceTime(values.raceTime) };
  return {
    distance: requireAnswer(values.raceDistance, 'raceDistance'),
    weeklyMinutes: parseAnswer(values.weeklyMinutes, 'weeklyMinutes'),
    longestRunMinutes: parseAnswer(values.longestRunMinutes, 'longestRunMinutes'),
    ...(values.hasRecentResult && { recentResult }),
  };
}

/** Converts values that satisfy `listGoalRules`. */
export function toGoalSettings(values: GoalValues): GoalSettings {
  return {
    type: requireAnswer(values.type, 'type'),
    targetDate: values.targetDate,
    weekdays: [...values.weekdays].sort(),
    sessionMinutes: values.sessionMinutes,
    ...(values.type === 'race' && { race: toRaceDetails(values) }),
  };
}
