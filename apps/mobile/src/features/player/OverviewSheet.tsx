import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, DividedList, ListRow, Pill, Sheet } from '@/components';
import { countOpenSets, type SessionStep } from '@/domain/session/sessionSteps';
import { ExerciseThumbnail } from '@/features/library/ExerciseThumbnail';
import { useTrainingText } from '@/features/training/trainingText';

interface OverviewSheetProps {
  steps: readonly SessionStep[];
  currentIndex: number;
  finishLabel: string;
  onSelect: (stepIndex: number) => void;
  onFinish: () => void;
  onClose: () => void;
}

export function OverviewSheet({
  steps,
  currentIndex,
  finishLabel,
  onSelect,
  onFinish,
  onClose,
}: OverviewSheetProps): ReactElement {
  const { t } = useTranslation('player');
  const text = useTrainingText();
  return (
    <Sheet title={t('overview')} onClose={onClose}>
      <DividedList>
        {steps.map((step, index) => {
          const openCount = countOpenSets([step]);
          const progress = t('setProgress', { done: step.sets.length - openCount, total: step.sets.length });
          return (
            <ListRow
              key={step.exerciseId}
              title={text.exerciseName(step.exerciseId)}
              subtitle={step.kind === 'exercise' ? text.prescription(step.prescribed) : text.endurance(step.block)}
              leading={<ExerciseThumbnail exerciseId={step.exerciseId} />}
              trailing={
                openCount === 0 ? (
                  <Pill label={progress} tone="nutrition" icon="checkmark" />
                ) : (
                  <Pill label={progress} tone={index === currentIndex ? 'training' : 'neutral'} />
                )
              }
              onPress={() => onSelect(index)}
            />
          );
        })}
      </DividedList>
      <Button variant="secondary" label={finishLabel} onPress={onFinish} />
    </Sheet>
  );
}
