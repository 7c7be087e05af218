import type { TFunction } from 'i18next';
import type { Verdict, VerdictReason } from '@/api/schema.gen';
import type { IconName } from '@/components';
import type { Tone } from '@/theme';

export const VERDICT_STYLES: Record<Verdict, { tone: Tone; icon: IconName }> = {
  good: { tone: 'nutrition', icon: 'checkmark-circle' },
  okay: { tone: 'effort', icon: 'alert-circle' },
  avoid: { tone: 'health', icon: 'close-circle' },
};

export function describeReason(t: TFunction<'scanner'>, { code, allergen, dietType, percent }: VerdictReason): string {
  return t(`reasons.${code}`, {
    allergen: allergen && t(`allergens.${allergen}`),
    diet: dietType && t(`diets.${dietType}`),
    percent,
  });
}
