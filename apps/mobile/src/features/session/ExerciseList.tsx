import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ExerciseSlot, PrescribedExercise } from '@/api/schema.gen';
import { Column, Icon, ListCard, Row, Text, Touchable } from '@/components';
import { ExerciseThumbnail } from '@/features/library/ExerciseThumbnail';
import { openExercise } from '@/features/library/openExercise';
import { joinDetails, useTrainingText } from '@/features/training/trainingText';
import { useFormat } from '@/i18n/useFormat';
import { spacing } from '@/theme';

interface ExerciseRowProps {
  exerciseId: string;
  detail: string;
  /** How the exercise differs from the baseline. */
  change?: string;
}

export function ExerciseRow({ exerciseId, detail, change }: ExerciseRowProps): ReactElement {
  const text = useTrainingText();
  return (
    <Touchable onPress={() => openExercise(exerciseId)}>
      <Row gap="md" style={{ paddingVertical: spacing.md }}>
        <ExerciseThumbnail exerciseId={exerciseId} size={52} />
        <Column gap="none" isFlexible>
          <Text variant="bodyStrong">{text.exerciseName(exerciseId)}</Text>
          <Text variant="caption" color="secondary" isTabular>
            {detail}
          </Text>
          {change ? (
            <Text variant="captionStrong" color="effort">
              {change}
            </Text>
          ) : null}
        </Column>
        <Icon name="chevron-forward" size={18} color="secondary" />
      </Row>
    </Touchable>
  );
}

interface ExerciseListProps {
  exercises: readonly (ExerciseSlot & Partial<PrescribedExercise>)[];
  /** The slots to mark differences against. */
  baselineSlots?: readonly ExerciseSlot[];
}

export function ExerciseList({ exercises, baselineSlots = [] }: ExerciseListProps): ReactElement {
  const { t } = useTranslation('plan');
  const format = useFormat();
  const text = useTrainingText();

  return (
    <ListCard>
      {exercises.map(({ load, ...exercise }) => {
        const { exerciseId, slotId, setCount, restSeconds, workingLoad } = exercise;
        const slot = baselineSlots.find((other) => other.exerciseId === slotId);
        return (
          <ExerciseRow
            key={exerciseId}
            exerciseId={exerciseId}
            detail={joinDetails(
              text.prescription(exercise),
              load && `${workingLoad?.isEstimate ? '≈\u00a0' : ''}${format.weight(load)}`,
              t('session.rest', { duration: format.clock(restSeconds) }),
            )}
            change={joinDetails(
              slot &&
                slot.exerciseId !== exerciseId &&
                t('session.replaces', { name: text.exerciseName(slot.exerciseId) }),
              slot && slot.setCount !== setCount && t('session.wasSets', { count: slot.setCount }),
            )}
          />
        );
      })}
    </ListCard>
  );
}
