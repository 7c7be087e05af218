import { useTranslation } from 'react-i18next';
import type { HabitView } from './queries';

/** Returns a function that words a habit's week and streak, such as "2 of 3 this week · 4 weeks in a row". */
export function useHabitSummary(): (view: HabitView) => string {
  const { t } = useTranslation('habits');
  return ({ habit, weekCompletionCount, streak }) => {
    const weekText = t('weekProgress', { done: weekCompletionCount, target: habit.targetPerWeek });
    return streak.length === 0 ? weekText : `${weekText} · ${t(`streak.${streak.unit}`, { count: streak.length })}`;
  };
}
