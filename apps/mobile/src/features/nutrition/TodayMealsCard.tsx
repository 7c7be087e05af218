import { router } from 'expo-router';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Divider, QueryView, SectionHeader } from '@/components';
import { getWeekStart } from '@/domain/calendar';
import { useToday } from '@/services/useNow';
import { DayProgress } from './DayProgress';
import { useNutritionDay } from './hooks';
import { MealHeader } from './MealHeader';
import { NoTargetState } from './NoTargetState';
import { UnplannedWeek } from './WeekPlanning';

export function TodayMealsCard(): ReactElement {
  const { t } = useTranslation('nutrition');
  const today = useToday();
  return (
    <>
      <SectionHeader
        title={t('today.title')}
        link={{ label: t('today.link'), onPress: () => router.navigate('/nutrition') }}
      />
      <QueryView query={useNutritionDay(today)} skeletonHeights={[420]}>
        {({ target, eaten, meals }) => (
          <Card testID="today-meals">
            {target ? <DayProgress eaten={eaten} target={target} /> : <NoTargetState />}
            {meals.map((meal) => (
              <Fragment key={meal.slot}>
                <Divider />
                <MealHeader meal={meal} />
              </Fragment>
            ))}
            {target && meals.length === 0 && <UnplannedWeek weekStart={getWeekStart(today)} />}
          </Card>
        )}
      </QueryView>
    </>
  );
}
