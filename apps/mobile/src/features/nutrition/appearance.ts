import type { MealItemRole, MealSlot } from '@/api/schema.gen';
import type { IconName } from '@/components';
import type { StoreSection } from '@/domain/nutrition/food';
import { chartColors, type Tone } from '@/theme';

export const NUTRIENT_KEYS = ['proteinG', 'carbsG', 'fatG'] as const;
export const NUTRIENT_COLORS = { proteinG: chartColors.peak, carbsG: chartColors.adjusted, fatG: chartColors.base };

export const ROLE_COLORS: Record<MealItemRole, string> = {
  protein: NUTRIENT_COLORS.proteinG,
  carbohydrate: NUTRIENT_COLORS.carbsG,
  fat: NUTRIENT_COLORS.fatG,
  vegetable: chartColors.taper,
  fruit: chartColors.heart,
  extra: chartColors.lime,
};

export const SLOT_ICONS: Record<MealSlot, IconName> = {
  breakfast: 'cafe',
  lunch: 'restaurant',
  snack: 'nutrition',
  dinner: 'moon',
};

export const SECTION_STYLES: Record<StoreSection, { icon: IconName; tone: Tone }> = {
  produce: { icon: 'leaf', tone: 'nutrition' },
  meat: { icon: 'flame', tone: 'health' },
  fish: { icon: 'fish', tone: 'training' },
  dairy: { icon: 'egg', tone: 'effort' },
  chilled: { icon: 'cube', tone: 'recovery' },
  bakery: { icon: 'basket', tone: 'effort' },
  dry_goods: { icon: 'bag', tone: 'effort' },
  canned: { icon: 'server', tone: 'recovery' },
  nuts: { icon: 'apps', tone: 'effort' },
  condiments: { icon: 'water', tone: 'nutrition' },
  frozen: { icon: 'snow', tone: 'training' },
  drinks: { icon: 'cafe', tone: 'recovery' },
};
