import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components';
import type { Exercise } from '@/domain/exercise';
import { joinDetails } from '@/features/training/trainingText';
import { useFormat } from '@/i18n/useFormat';
import { ExerciseThumbnail } from './ExerciseThumbnail';

interface ExerciseRowProps {
  exercise: Exercise;
  trailing?: ReactNode;
  onPress: () => void;
}

export function ExerciseRow({ exercise, ...props }: ExerciseRowProps): ReactElement {
  const { t } = useTranslation('training');
  const format = useFormat();
  return (
    <ListRow
      title={format.text(exercise.name)}
      subtitle={joinDetails(t(`muscle.${exercise.primaryMuscle}`), t(`equipment.${exercise.equipment[0] ?? 'none'}`))}
      leading={<ExerciseThumbnail exerciseId={exercise.id} size={56} />}
      {...props}
    />
  );
}
