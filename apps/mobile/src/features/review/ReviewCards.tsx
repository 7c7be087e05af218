import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ReviewNutrition, ReviewRatings } from '@/api/schema.gen';
import { DetailCard, Meter, Text } from '@/components';
import { ENERGY_TOLERANCE, MIN_PROTEIN_SHARE } from '@/domain/nutrition/adherence';
import { MAX_RATING } from '@/domain/rating';
import { useFormat } from '@/i18n/useFormat';
import { chartColors } from '@/theme';

const RATING_COLORS = [
  ['effort', chartColors.adjusted],
  ['pain', chartColors.heart],
  ['energy', chartColors.build],
  ['sleep', chartColors.peak],
] as const;
const MACRO_UNITS = [
  ['kcal', 'kcal'],
  ['proteinG', 'g'],
] as const;

export function RatingsCard({ ratings }: { ratings: ReviewRatings }): ReactElement {
  const { t } = useTranslation('review');
  const format = useFormat();
  return (
    <DetailCard title={t('ratings', { count: ratings.checkInCount })}>
      {RATING_COLORS.map(([name, color]) => (
        <Meter
          key={name}
          label={t(`rating.${name}`)}
          valueText={t('valueOf', { value: format.number(ratings[name], 1), total: MAX_RATING })}
          fraction={ratings[name] / MAX_RATING}
          color={color}
        />
      ))}
    </DetailCard>
  );
}

export function NutritionCard({ nutrition }: { nutrition: ReviewNutrition }): ReactElement {
  const { t } = useTranslation('review');
  const format = useFormat();
  const { loggedDayCount, onTargetDayCount, plannedMealCount, eatenMealCount, meanEaten, meanTarget } = nutrition;
  if (!meanEaten || !meanTarget) {
    return (
      <DetailCard title={t('nutrition.title')}>
        <Text color="secondary">{t('nutrition.nothingLogged')}</Text>
      </DetailCard>
    );
  }
  return (
    <DetailCard title={t('nutrition.title')}>
      <Text>{t('nutrition.onTarget', { done: onTargetDayCount, count: loggedDayCount })}</Text>
      {plannedMealCount > 0 && (
        <Meter
          label={t('nutrition.meals')}
          valueText={t('valueOf', { value: eatenMealCount, total: plannedMealCount })}
          fraction={eatenMealCount / plannedMealCount}
          color={chartColors.taper}
        />
      )}
      {MACRO_UNITS.map(([name, unit]) => (
        <Meter
          key={name}
          label={t(`nutrition.${name}`)}
          valueText={t('valueOf', {
            value: format.number(meanEaten[name]),
            total: format.quantity(meanTarget[name], unit),
          })}
          fraction={meanEaten[name] / meanTarget[name]}
          color={chartColors.taper}
        />
      ))}
      <Text variant="caption" color="secondary">
        {t('nutrition.definition', {
          energyPercent: format.number(ENERGY_TOLERANCE * 100),
          proteinPercent: format.number(MIN_PROTEIN_SHARE * 100),
        })}
      </Text>
    </DetailCard>
  );
}
