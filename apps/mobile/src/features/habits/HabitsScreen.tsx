import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Habit } from '@/api/schema.gen';
import {
  Button,
  Card,
  Column,
  EmptyState,
  IconButton,
  NavigationHeader,
  playSelectionHaptic,
  QueryView,
  Row,
  Screen,
  Text,
  Touchable,
} from '@/components';
import { useFormat } from '@/i18n/useFormat';
import { useCommand } from '@/providers/useCommand';
import { useLocalQuery } from '@/providers/useLocalQuery';
import { useToday } from '@/services/useNow';
import { spacing } from '@/theme';
import { setHabitCompletion } from './commands';
import { CompletionMark } from './CompletionMark';
import { HabitSheet } from './HabitSheet';
import { useHabitSummary } from './habitText';
import { loadHabits, type HabitView } from './queries';

function HabitCard({ view, onEdit }: { view: HabitView; onEdit: () => void }): ReactElement {
  const { t } = useTranslation('habits');
  const format = useFormat();
  const today = useToday();
  const summarizeHabit = useHabitSummary();
  const setCompletion = useCommand(setHabitCompletion);
  const { habit, weekDays } = view;
  return (
    <Card>
      <Row>
        <Column gap="none" isFlexible>
          <Text variant="bodyStrong">{habit.name}</Text>
          <Text variant="caption" color="secondary">
            {summarizeHabit(view)}
          </Text>
        </Column>
        <IconButton icon="pencil" variant="secondary" label={t('edit', { name: habit.name })} onPress={onEdit} />
      </Row>
      <Row gap="none" style={styles.week}>
        {weekDays.map(({ date, isCompleted }) => (
          <Touchable
            key={date}
            role="checkbox"
            aria-label={`${habit.name}, ${format.inlineDate(date, 'weekday')}`}
            aria-checked={isCompleted}
            disabled={date > today}
            onPress={() => {
              playSelectionHaptic();
              setCompletion.run({ habitId: habit.id, date, isCompleted: !isCompleted });
            }}
            style={styles.day}
          >
            <Text variant="captionStrong" color={date === today ? 'training' : 'secondary'}>
              {format.date(date, 'weekdayInitial')}
            </Text>
            <CompletionMark isCompleted={isCompleted} />
          </Touchable>
        ))}
      </Row>
    </Card>
  );
}

export function HabitsScreen(): ReactElement {
  const { t } = useTranslation('habits');
  const query = useLocalQuery(['habits'], loadHabits);
  const [editor, setEditor] = useState<{ habit?: Habit } | null>(null);
  return (
    <Screen
      header={<NavigationHeader title={t('title')} />}
      footer={<Button label={t('add')} icon="add" onPress={() => setEditor({})} />}
    >
      <QueryView query={query} skeletonHeights={[140, 140]}>
        {(views) =>
          views.length === 0 ? (
            <EmptyState icon="leaf" tone="nutrition" title={t('empty.title')} message={t('empty.message')} />
          ) : (
            views.map((view) => (
              <HabitCard key={view.habit.id} view={view} onEdit={() => setEditor({ habit: view.habit })} />
            ))
          )
        }
      </QueryView>
      {editor && <HabitSheet habit={editor.habit} onClose={() => setEditor(null)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  week: { marginHorizontal: -spacing.sm },
  day: { flex: 1, alignItems: 'center', gap: spacing.xs },
});
