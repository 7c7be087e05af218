import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Macros } from '@/api/schema.gen';
import {
  Button,
  Card,
  Divider,
  EmptyState,
  Icon,
  IconButton,
  LargeHeader,
  LinkButton,
  Notice,
  QueryView,
  Row,
  Screen,
  Text,
} from '@/components';
import { getWeekStart, type CalendarDate } from '@/domain/calendar';
import { findTargetDeviations } from '@/domain/nutrition/meal';
import { useFormat } from '@/i18n/useFormat';
import { useToday } from '@/services/useNow';
import { spacing } from '@/theme';
import { DayProgress } from './DayProgress';
import { useFoodText } from './foodText';
import { useNutritionDay } from './hooks';
import { EatenFoodList } from './logging/EatenFoodList';
import { MealHeader } from './MealHeader';
import { MealItemList } from './MealItemList';
import { NoTargetState } from './NoTargetState';
import type { NutritionDay } from './queries';
import { RegenerateSheet, UnplannedWeek } from './WeekPlanning';
import { WeekStrip } from './WeekStrip';

function openFoodSearch(date: CalendarDate): void {
  router.navigate({ pathname: '/food-search', params: { date } });
}

function SummaryCard({ day, target }: { day: NutritionDay; target: Macros }): ReactElement {
  const { t } = useTranslation('nutrition');
  const format = useFormat();
  return (
    <Card testID={`summary-${day.date}`}>
      <DayProgress eaten={day.eaten} target={target} />
      <Divider />
      <Row style={styles.summaryFooter}>
        <Text variant="caption" color="secondary" isFlexible>
          {t('day.planned', { planned: format.number(day.planned.kcal), target: format.quantity(target.kcal, 'kcal') })}
        </Text>
        <LinkButton label={t('day.targets')} icon="chevron-forward" onPress={() => router.navigate('/targets')} />
      </Row>
    </Card>
  );
}

function Shortcuts({ weekStart }: { weekStart: CalendarDate }): ReactElement {
  const { t } = useTranslation('nutrition');
  const shortcuts = [
    { label: t('day.shopping'), icon: 'cart', href: { pathname: '/shopping', params: { weekStart } } },
    { label: t('pantry.title'), icon: 'file-tray-stacked', href: '/pantry' },
    { label: t('day.eatingOut'), icon: 'storefront', href: '/eating-out' },
  ] as const;
  return (
    <Row align="stretch">
      {shortcuts.map(({ label, icon, href }) => (
        <Card key={icon} onPress={() => router.navigate(href)} style={styles.shortcut}>
          <Icon name={icon} size={22} color="nutrition" />
          <Text variant="label" align="center" maxFontSizeMultiplier={1.3}>
            {label}
          </Text>
        </Card>
      ))}
    </Row>
  );
}

function DeviationNotice({ planned, target }: { planned: Macros; target: Macros }): ReactElement | null {
  const { t } = useTranslation('nutrition');
  const format = useFormat();
  const foodText = useFoodText();
  const deviations = findTargetDeviations(planned, target);
  if (deviations.length === 0) return null;

  function describeDeviations(key: 'day.shortfall' | 'day.excess', sign: number): string[] {
    const amounts = deviations
      .filter(({ difference }) => Math.sign(difference) === sign)
      .map(({ macro, difference }) => foodText.macroAmount(macro, Math.abs(difference)));
    return amounts.length === 0 ? [] : [t(key, { amounts: format.list(amounts) })];
  }

  const message = [
    ...describeDeviations('day.shortfall', -1),
    ...describeDeviations('day.excess', 1),
    t('day.deviationAdvice'),
  ].join(' ');
  return <Notice tone="effort" title={t('day.deviationTitle')} message={message} />;
}

function DayContent({ day, today }: { day: NutritionDay; today: CalendarDate }): ReactElement {
  const { t } = useTranslation('nutrition');
  const [isRegenerateOpen, setIsRegenerateOpen] = useState(false);
  const { date, target, meals, eatenFoods } = day;
  if (!target) return <NoTargetState />;
  const weekStart = getWeekStart(date);
  const isPast = date < today;
  const hasOpenMeals = !isPast && meals.some((meal) => !meal.isEaten);
  return (
    <>
      <SummaryCard day={day} target={target} />
      <Shortcuts weekStart={weekStart} />
      {hasOpenMeals && <DeviationNotice planned={day.planned} target={target} />}
      {meals.map((meal) => (
        <Card key={`${date}:${meal.slot}`} testID={`meal-${meal.slot}`} style={styles.mealCard}>
          <MealHeader meal={meal} />
          <MealItemList meal={meal} />
        </Card>
      ))}
      {meals.length === 0 && !isPast && <UnplannedWeek weekStart={weekStart} />}
      <EatenFoodList foods={eatenFoods} />
      {meals.length === 0 && isPast && eatenFoods.length === 0 ? (
        <EmptyState
          icon="restaurant"
          tone="nutrition"
          title={t('day.pastEmptyTitle')}
          message={t('day.pastEmptyMessage')}
          action={{ label: t('day.logFood'), onPress: () => openFoodSearch(date) }}
        />
      ) : (
        date <= today && (
          <Button label={t('day.logFood')} icon="add" variant="surface" onPress={() => openFoodSearch(date)} />
        )
      )}
      {meals.length > 0 && !isPast && (
        <Button label={t('week.regenerate')} icon="refresh" variant="text" onPress={() => setIsRegenerateOpen(true)} />
      )}
      {isRegenerateOpen && <RegenerateSheet weekStart={weekStart} onClose={() => setIsRegenerateOpen(false)} />}
    </>
  );
}

export function NutritionScreen(): ReactElement {
  const { t } = useTranslation('nutrition');
  const format = useFormat();
  const today = useToday();
  // A choice holds only on the day it was made, so the tab opens on the new day after midnight.
  const [selection, setSelection] = useState({ date: today, selectedOn: today });
  const date = selection.selectedOn === today ? selection.date : today;
  return (
    <Screen>
      <LargeHeader
        title={t('title')}
        overline={format.date(date, 'full')}
        actions={
          <>
            <IconButton
              icon="search"
              label={t('search.placeholder')}
              onPress={() => openFoodSearch(date < today ? date : today)}
            />
            <IconButton icon="scan" label={t('day.scan')} onPress={() => router.navigate('/scanner')} />
          </>
        }
      />
      <WeekStrip date={date} today={today} onChange={(newDate) => setSelection({ date: newDate, selectedOn: today })} />
      <QueryView query={useNutritionDay(date)} skeletonHeights={[200, 70, 240]}>
        {(day) => <DayContent day={day} today={today} />}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  summaryFooter: { marginVertical: -spacing.xs },
  shortcut: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
  },
  mealCard: { gap: spacing.sm, paddingBottom: spacing.sm },
});
