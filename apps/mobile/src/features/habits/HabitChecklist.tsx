import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ListCard, ListRow, playSelectionHaptic, QueryView, Touchable } from '@/components';
import { useCommand } from '@/providers/useCommand';
import { useLocalQuery } from '@/providers/useLocalQuery';
import { useToday } from '@/services/useNow';
import { setHabitCompletion } from './commands';
import { CompletionMark } from './CompletionMark';
import { HabitSheet } from './HabitSheet';
import { useHabitSummary } from './habitText';
import { loadHabits } from './queries';

/** Today's check-off list, or an invitation to add the first habit. */
export function HabitChecklist(): ReactElement {
  const { t } = useTranslation('habits');
  const today = useToday();
  const summarizeHabit = useHabitSummary();
  const query = useLocalQuery(['habits'], loadHabits);
  const setCompletion = useCommand(setHabitCompletion);
  const [isAdding, setIsAdding] = useState(false);

  return (
    <QueryView query={query} skeletonHeights={[72]}>
      {(views) => (
        <>
          <ListCard testID="habits">
            {views.map((view) => (
              <Touchable
                key={view.habit.id}
                role="checkbox"
                aria-checked={view.isCompletedToday}
                onPress={() => {
                  playSelectionHaptic();
                  setCompletion.run({ habitId: view.habit.id, date: today, isCompleted: !view.isCompletedToday });
                }}
              >
                <ListRow
                  leading={<CompletionMark isCompleted={view.isCompletedToday} />}
                  title={view.habit.name}
                  subtitle={summarizeHabit(view)}
                />
              </Touchable>
            ))}
            {views.length > 0 ? (
              <Button label={t('manageAll')} variant="text" isCompact onPress={() => router.push('/habits')} />
            ) : (
              <ListRow
                icon="add"
                tone="nutrition"
                title={t('add')}
                subtitle={t('addHint')}
                onPress={() => setIsAdding(true)}
              />
            )}
          </ListCard>
          {isAdding && <HabitSheet onClose={() => setIsAdding(false)} />}
        </>
      )}
    </QueryView>
  );
}
