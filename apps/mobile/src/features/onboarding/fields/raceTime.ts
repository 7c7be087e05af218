import { z } from 'zod';

import type { RaceDistance } from '@/api/schema.gen';
import { parseDecimal } from '@/domain/parseDecimal';
import { RACE_METERS } from '@/domain/plan/running/paces';
import type { Formatter } from '@/i18n/formatter';
import { i18n } from '@/i18n/i18n';

// From just inside the world records to a slow walk.
const PACE_SECONDS_PER_KM = { minimum: 145, maximum: 900 };

export interface RaceTimeValues {
  hours: string;
  minutes: string;
  seconds: string;
}

export function toRaceTimeValues(totalSeconds: number | undefined): RaceTimeValues {
  if (totalSeconds === undefined) return { hours: '', minutes: '', seconds: '' };
  return {
    hours: String(Math.floor(totalSeconds / 3600)),
    minutes: String(Math.floor(totalSeconds / 60) % 60),
    seconds: String(totalSeconds % 60),
  };
}

/** Returns the total seconds, with an empty part as 0 and 95 minutes as 1:35. It is NaN if a part is not a number. */
export function parseRaceTime({ hours, minutes, seconds }: RaceTimeValues): number {
  const parsePart = (text: string): number => {
    const value = text.trim() === '' ? 0 : parseDecimal(text);
    return value === null || value < 0 ? NaN : value;
  };
  return Math.round(parsePart(hours) * 3600 + parsePart(minutes) * 60 + parsePart(seconds));
}

/** Accepts a time that is possible for `distance`. */
export function createRaceTimeSchema(
  format: Formatter,
  distance: RaceDistance,
): z.ZodType<RaceTimeValues, RaceTimeValues> {
  const toSeconds = (pace: number): number => Math.round((pace * RACE_METERS[distance]) / 60_000) * 60;
  const minimum = toSeconds(PACE_SECONDS_PER_KM.minimum);
  const maximum = toSeconds(PACE_SECONDS_PER_KM.maximum);
  const t = i18n.getFixedT(format.language, 'onboarding');
  return z
    .object({ hours: z.string(), minutes: z.string(), seconds: z.string() })
    .refine((time) => parseRaceTime(time) >= minimum && parseRaceTime(time) <= maximum, {
      error: t('time.rangeError', { minimum: format.minutes(minimum / 60), maximum: format.minutes(maximum / 60) }),
    });
}
