import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice, SectionHeader } from '@/components';
import type { PlanSession } from '@/domain/adaptation/planView';
import { useTrainingText } from '@/features/training/trainingText';
import { useFormat } from '@/i18n/useFormat';

import { EnduranceCard } from './EnduranceCard';
import { ExerciseList } from './ExerciseList';

/** A session's prescription, with its differences from the baseline. */
export function PlannedContent({ session: { prescription, baseline } }: { session: PlanSession }): ReactElement {
  const { t } = useTranslation('plan');
  const format = useFormat();
  const text = useTrainingText();
  const { endurance, exercises, titleCode } = prescription;
  // The emergency routine shares nothing with the session that it replaces.
  const comparison = titleCode === 'emergency' ? null : baseline;
  const omittedIds = [
    ...(comparison?.endurance && !endurance ? [comparison.endurance] : []),
    ...(comparison?.exercises.filter(({ exerciseId }) => !exercises.some(({ slotId }) => slotId === exerciseId)) ?? []),
  ].map(({ exerciseId }) => exerciseId);

  return (
    <>
      {endurance && <EnduranceCard block={endurance} baseline={comparison?.endurance} />}
      {endurance && exercises.length > 0 && <SectionHeader title={t('session.afterRun')} />}
      {exercises.length > 0 && <ExerciseList exercises={exercises} baselineSlots={comparison?.exercises} />}
      {omittedIds.length > 0 && (
        <Notice
          tone="effort"
          message={t('session.leftOut', { names: format.list(omittedIds.map((id) => text.exerciseName(id))) })}
        />
      )}
      {exercises.some(({ workingLoad }) => workingLoad?.isEstimate) && (
        <Notice tone="neutral" message={t('session.estimate')} />
      )}
    </>
  );
}
