import type { GoalType, Macros, Sex } from '@/api/schema.gen';
import { KCAL_PER_GRAM } from './macros';

const SEX_CONSTANT_KCAL: Record<Sex, number> = { female: -161, male: 5 };
const MIN_ENERGY_KCAL: Record<Sex, number> = { female: 1200, male: 1500 };
export const GOAL_OFFSET: Record<GoalType, number> = { fat_loss: -0.2, muscle_gain: 0.1, race: 0, strength: 0 };
const MIN_DEFICIT_AGE = 18;
const MIN_DEFICIT_BMI = 18.5;
export const DEFAULT_PROTEIN_G_PER_KG = 2;
export const FAT_LOSS_PROTEIN_G_PER_KG = 2.2;
export const MIN_PROTEIN_G_PER_KG = 1.6;
export const FAT_G_PER_KG = 0.8;
const MIN_CARBS_G = 100;

export interface TargetInput {
  sex: Sex;
  age: number;
  heightCm: number;
  weightKg: number;
  trainingDayCount: number;
  /** Null between goals, which means maintenance. */
  goalType: GoalType | null;
  isPregnantOrBreastfeeding: boolean;
}

export type TargetLimit =
  | 'no_deficit_minor'
  | 'no_deficit_low_bmi'
  | 'no_deficit_pregnancy'
  | 'energy_floor'
  | 'protein_lowered'
  | 'energy_raised';

/** The targets with every intermediate value, for showing the calculation. */
export interface TargetCalculation {
  input: TargetInput;
  bmrKcal: number;
  activityFactor: number;
  maintenanceKcal: number;
  /** The share of maintenance energy that was added: -0.2, 0 or 0.1. */
  goalOffset: number;
  limits: TargetLimit[];
  macros: Macros;
}

/** Mifflin-St Jeor. */
function calculateBmr({ sex, age, heightCm, weightKg }: TargetInput): number {
  return 10 * weightKg + 6.25 * heightCm - 5 * age + SEX_CONSTANT_KCAL[sex];
}

function findDeficitLimit(input: TargetInput): TargetLimit | null {
  if (input.isPregnantOrBreastfeeding) return 'no_deficit_pregnancy';
  if (input.age < MIN_DEFICIT_AGE) return 'no_deficit_minor';
  if (input.weightKg / (input.heightCm / 100) ** 2 < MIN_DEFICIT_BMI) return 'no_deficit_low_bmi';
  return null;
}

/** Splits `energyKcal`. To keep MIN_CARBS_G, it lowers protein as far as its minimum and then raises energy. */
function splitEnergy(energyKcal: number, input: TargetInput): { macros: Macros; limits: TargetLimit[] } {
  const fatG = FAT_G_PER_KG * input.weightKg;
  const fatKcal = fatG * KCAL_PER_GRAM.fatG;
  const goalProteinG =
    (input.goalType === 'fat_loss' ? FAT_LOSS_PROTEIN_G_PER_KG : DEFAULT_PROTEIN_G_PER_KG) * input.weightKg;
  const availableProteinG = (energyKcal - fatKcal - MIN_CARBS_G * KCAL_PER_GRAM.carbsG) / KCAL_PER_GRAM.proteinG;
  const proteinG = Math.max(MIN_PROTEIN_G_PER_KG * input.weightKg, Math.min(goalProteinG, availableProteinG));
  const fixedKcal = fatKcal + proteinG * KCAL_PER_GRAM.proteinG;
  const carbsG = Math.max(MIN_CARBS_G, (energyKcal - fixedKcal) / KCAL_PER_GRAM.carbsG);

  const limits: TargetLimit[] = [];
  if (proteinG < goalProteinG) limits.push('protein_lowered');
  if (proteinG > availableProteinG) limits.push('energy_raised');
  const macros = {
    kcal: Math.round(fixedKcal + carbsG * KCAL_PER_GRAM.carbsG),
    proteinG: Math.round(proteinG),
    carbsG: Math.round(carbsG),
    fatG: Math.round(fatG),
  };
  return { macros, limits };
}

export function calculateTargets(input: TargetInput): TargetCalculation {
  const bmrKcal = calculateBmr(input);
  // 1.4 for 2 training days, up to 1.8 for 6.
  const activityFactor = (12 + input.trainingDayCount) / 10;
  const maintenanceKcal = bmrKcal * activityFactor;
  const limits: TargetLimit[] = [];

  const requestedOffset = input.goalType ? GOAL_OFFSET[input.goalType] : 0;
  const deficitLimit = requestedOffset < 0 ? findDeficitLimit(input) : null;
  if (deficitLimit) limits.push(deficitLimit);
  const goalOffset = deficitLimit ? 0 : requestedOffset;

  const goalKcal = maintenanceKcal * (1 + goalOffset);
  const floorKcal = Math.max(bmrKcal, MIN_ENERGY_KCAL[input.sex]);
  if (goalKcal < floorKcal) limits.push('energy_floor');

  const split = splitEnergy(Math.max(goalKcal, floorKcal), input);
  limits.push(...split.limits);
  return { input, bmrKcal, activityFactor, maintenanceKcal, goalOffset, limits, macros: split.macros };
}
