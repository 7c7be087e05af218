import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { SwapScope } from '@/api/schema.gen';
import { DividedList, EmptyState, Icon, QueryView, SegmentedControl, Sheet } from '@/components';
import { ExerciseRow } from '@/features/library/ExerciseRow';
import { swapExercise } from '@/features/training/commands';
import { loadSwapOptions } from '@/features/training/queries';
import { useTrainingText } from '@/features/training/trainingText';
import { useCommand } from '@/providers/useCommand';
import { useLocalQuery } from '@/providers/useLocalQuery';
import { showToast } from '@/store/toastStore';

const SCOPES: readonly SwapScope[] = ['session', 'from_now_on'];

interface SwapSheetProps {
  sessionId: string;
  exerciseId: string;
  onClose: () => void;
}

export function SwapSheet({ sessionId, exerciseId, onClose }: SwapSheetProps): ReactElement {
  const { t } = useTranslation('player');
  const text = useTrainingText();
  const swapping = useCommand(swapExercise);
  const [scope, setScope] = useState<SwapScope>('session');
  const query = useLocalQuery(['swapOptions', sessionId, exerciseId], (context) =>
    loadSwapOptions(context, { sessionId, exerciseId }),
  );

  function swapTo(replacementId: string): void {
    swapping.run({ sessionId, exerciseId, replacementId, scope }, () => {
      onClose();
      showToast({ message: t('swap.done', { name: text.exerciseName(replacementId) }) });
    });
  }

  return (
    <Sheet
      title={t('swap.title', { name: text.exerciseName(exerciseId) })}
      subtitle={t('swap.subtitle')}
      onClose={onClose}
    >
      <QueryView query={query} skeletonHeights={[220]}>
        {(options) =>
          options.length === 0 ? (
            <EmptyState icon="swap-horizontal" title={t('swap.emptyTitle')} message={t('swap.emptyMessage')} />
          ) : (
            <>
              <SegmentedControl
                label={t('swap.scopeLabel')}
                options={SCOPES.map((value) => ({ value, label: t(`swap.scope.${value}`) }))}
                value={scope}
                onChange={setScope}
              />
              <DividedList>
                {options.map((exercise) => (
                  <ExerciseRow
                    key={exercise.id}
                    exercise={exercise}
                    trailing={<Icon name="swap-horizontal" color="training" />}
                    onPress={() => swapTo(exercise.id)}
                  />
                ))}
              </DividedList>
            </>
          )
        }
      </QueryView>
    </Sheet>
  );
}
