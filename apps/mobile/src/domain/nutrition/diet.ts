import type { DietType } from '@/api/schema.gen';

const DIET_STRICTNESS: Record<DietType, number> = { omnivore: 0, pescatarian: 1, vegetarian: 2, vegan: 3 };

/** Returns whether a food suits `dietType`, given the strictest diet that allows it (`pescatarian` for fish). */
export function isDietCompatible(strictestDiet: DietType, dietType: DietType): boolean {
  return DIET_STRICTNESS[strictestDiet] >= DIET_STRICTNESS[dietType];
}
