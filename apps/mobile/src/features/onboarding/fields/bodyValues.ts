import { z } from 'zod';

import { type Settings, type Sex, sexValues, type UnitSystem, type Weight } from '@/api/schema.gen';
import type { CalendarDate } from '@/domain/calendar';
import { parseDecimal } from '@/domain/parseDecimal';
import { CENTIMETERS_PER_INCH, convertWeight, getWeightUnit, type WeightUnit } from '@/domain/units';
import type { Formatter } from '@/i18n/formatter';
import { i18n } from '@/i18n/i18n';
import { createNumberSchema, type NumberRange } from '@/i18n/numberSchema';

import type { FieldRules } from './formResolver';
import { parseAnswer, requireAnswer } from './goalValues';

const INCHES_PER_FOOT = 12;
const AGE_RANGE = { minimum: 13, maximum: 100 };
const HEIGHT_CM_RANGE = { minimum: 100, maximum: 250 };
export const BODY_WEIGHT_RANGES: Readonly<Record<WeightUnit, NumberRange>> = {
  kg: { minimum: 30, maximum: 300 },
  lb: { minimum: 66, maximum: 660 },
};

export interface BodyValues {
  units: UnitSystem;
  sex: Sex | null;
  birthYear: string;
  /** Centimeters in metric units, and feet in imperial ones. */
  height: string;
  heightInches: string;
  weight: string;
  isPregnantOrBreastfeeding: boolean;
}

export interface BodyProfile {
  settings: Pick<Settings, 'units' | 'sex' | 'birthYear' | 'heightCm' | 'isPregnantOrBreastfeeding'>;
  bodyWeight?: Weight;
}

type Measurements = Pick<BodyValues, 'height' | 'heightInches' | 'weight'>;

function formatMeasurements(format: Formatter, units: UnitSystem, heightCm?: number, weight?: Weight): Measurements {
  const weightText = weight ? format.inputNumber(convertWeight(weight, getWeightUnit(units)).value) : '';
  if (!heightCm) return { height: '', heightInches: '', weight: weightText };
  if (units === 'metric') return { height: format.inputNumber(heightCm), heightInches: '', weight: weightText };
  const inches = Math.round(heightCm / CENTIMETERS_PER_INCH);
  return {
    height: String(Math.floor(inches / INCHES_PER_FOOT)),
    heightInches: String(inches % INCHES_PER_FOOT),
    weight: weightText,
  };
}

function parseHeightCm({ units, height, heightInches }: BodyValues): number | null {
  const value = parseDecimal(height);
  if (units === 'metric' || value === null) return value;
  const inches = heightInches.trim() === '' ? 0 : parseDecimal(heightInches);
  return inches === null ? null : Math.round((value * INCHES_PER_FOOT + inches) * CENTIMETERS_PER_INCH * 10) / 10;
}

export function toBodyValues({ settings, bodyWeight }: BodyProfile, format: Formatter): BodyValues {
  return {
    units: format.units,
    sex: settings.sex ?? null,
    birthYear: String(settings.birthYear ?? ''),
    isPregnantOrBreastfeeding: settings.isPregnantOrBreastfeeding ?? false,
    ...formatMeasurements(format, format.units, settings.heightCm, bodyWeight),
  };
}

/** Returns the typed height and weight as text in `units`. */
export function convertMeasurements(values: BodyValues, units: UnitSystem, format: Formatter): Measurements {
  const value = parseDecimal(values.weight);
  const weight = value === null ? undefined : { value, unit: getWeightUnit(values.units) };
  return formatMeasurements(format, units, parseHeightCm(values) ?? undefined, weight);
}

export function listBodyRules(values: BodyValues, format: Formatter, today: CalendarDate): FieldRules {
  const t = i18n.getFixedT(format.language, 'onboarding');
  const year = Number(today.slice(0, 4));
  const heightCm = parseHeightCm(values) ?? 0;
  const isHeightInRange = heightCm >= HEIGHT_CM_RANGE.minimum && heightCm <= HEIGHT_CM_RANGE.maximum;
  return {
    sex: z.enum(sexValues, t('body.sexError')),
    birthYear: createNumberSchema(format, {
      minimum: year - AGE_RANGE.maximum,
      maximum: year - AGE_RANGE.minimum,
      isInteger: true,
    }),
    height:
      values.units === 'metric'
        ? createNumberSchema(format, HEIGHT_CM_RANGE)
        : z.string().refine(() => isHeightInRange, t('body.heightError')),
    weight: createNumberSchema(format, BODY_WEIGHT_RANGES[getWeightUnit(values.units)]),
  };
}

/** Converts values that satisfy `listBodyRules`. A measurement that still reads as `saved` keeps its stored value. */
export function toBodyProfile(
  values: BodyValues,
  saved: BodyProfile,
  format: Formatter,
): { settings: Required<BodyProfile['settings']>; bodyWeight: Weight } {
  const { units } = values;
  const savedText = formatMeasurements(format, units, saved.settings.heightCm, saved.bodyWeight);
  const isSameHeight = values.height === savedText.height && values.heightInches === savedText.heightInches;
  const typedWeight = { value: parseAnswer(values.weight, 'weight'), unit: getWeightUnit(units) };
  return {
    settings: {
      units,
      sex: requireAnswer(values.sex, 'sex'),
      birthYear: parseAnswer(values.birthYear, 'birthYear'),
      heightCm: (isSameHeight && saved.settings.heightCm) || requireAnswer(parseHeightCm(values), 'height'),
      isPregnantOrBreastfeeding: values.sex === 'female' && values.isPregnantOrBreastfeeding,
    },
    bodyWeight: (values.weight === savedText.weight && saved.bodyWeight) || typedWeight,
  };
}
