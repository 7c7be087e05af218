import { useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { LoggedSet, SessionLog } from '@/api/schema.gen';
import { getExercise } from '@/catalog/exercises';
import { Button, Column, LinkButton, playSuccessHaptic, Row } from '@/components';
import { isPerformedSet } from '@/domain/adaptation/TrainingHistory';
import { listWarmUpSets } from '@/domain/session/barbell';
import { findBestSet, findRecordSet } from '@/domain/session/personalRecords';
import type { ExerciseStep } from '@/domain/session/sessionSteps';
import { convertWeight } from '@/domain/units';
import { loadExerciseSets } from '@/features/library/queries';
import { deleteSet, logSet } from '@/features/training/commands';
import { useTrainingText } from '@/features/training/trainingText';
import { useFormat } from '@/i18n/useFormat';
import { useCommandContext } from '@/providers/DatabaseProvider';
import { useCommand } from '@/providers/useCommand';
import { spacing } from '@/theme';
import { PlateLoadingNote } from './PlateLoadingNote';
import type { Countdown } from './playerState';
import { createSetValues, type SetValues } from './setInput';
import { SetRow, SetTableHeader } from './SetRow';

const MAX_SET_COUNT = 20;

interface SetTableProps {
  log: SessionLog;
  step: ExerciseStep;
  previousSets: readonly LoggedSet[];
  onStartCountdown: (kind: Countdown['kind'], seconds: number) => void;
  onSetCountChange: (setCount: number) => void;
}

/** Returns the exercise's best set before this session. It is read once, since logging a set cannot change it. */
function usePreviousBest({ date, sessionId }: SessionLog, exerciseId: string): LoggedSet | null {
  const { database } = useCommandContext();
  const query = useQuery({
    queryKey: ['previousBest', sessionId, exerciseId],
    queryFn: async () => {
      const sets = await loadExerciseSets(database, exerciseId);
      return findBestSet(sets.filter((set) => set.date <= date && set.sessionId !== sessionId));
    },
  });
  return query.data ?? null;
}

export function SetTable({ log, step, previousSets, onStartCountdown, onSetCountChange }: SetTableProps): ReactElement {
  const { t } = useTranslation('player');
  const format = useFormat();
  const text = useTrainingText();
  const saving = useCommand(logSet);
  const undoing = useCommand(deleteSet);
  const { exerciseId, prescribed, sets } = step;
  const { measure, target, restSeconds } = prescribed;
  const [isWarmUpShown, setIsWarmUpShown] = useState(step.warmUpSets.length > 0);

  const performedSets = sets.filter((set): set is LoggedSet => set !== null && isPerformedSet(set));
  const recordSet = findRecordSet(performedSets, usePreviousBest(log, exerciseId));
  const currentIndex = sets.indexOf(null);
  // A load that the user changed carries over to the remaining sets.
  const load = performedSets.at(-1)?.load ?? prescribed.load;
  const barbellLoad = getExercise(exerciseId).loadType === 'barbell' ? load : undefined;
  const warmUps = barbellLoad ? listWarmUpSets(convertWeight(barbellLoad, format.weightUnit)) : [];
  const setKey = { sessionId: log.sessionId, exerciseId };
  const onUndo = ({ id }: LoggedSet): void => undoing.run(id);

  function logWorkingSet(setIndex: number, values: SetValues): void {
    const isEdit = sets[setIndex] !== null;
    saving.run({ ...setKey, setIndex, ...values }, () => {
      playSuccessHaptic();
      if (!isEdit) onStartCountdown('rest', restSeconds);
    });
  }

  return (
    <Column>
      <Column gap="xs" style={{ marginHorizontal: -spacing.sm }}>
        <SetTableHeader measure={measure} hasLoad={load !== undefined} />
        {isWarmUpShown &&
          warmUps.map((suggested, setIndex) => (
            <SetRow
              key={`warmUp${setIndex}`}
              shortName={t('table.warmUpInitial')}
              name={t('table.warmUpName', { number: setIndex + 1 })}
              measure="reps"
              suggested={suggested}
              logged={step.warmUpSets.find((set) => set.setIndex === setIndex) ?? null}
              isCurrent={false}
              onLog={(values) => saving.run({ ...setKey, setIndex, isWarmUp: true, ...values }, playSuccessHaptic)}
              onUndo={onUndo}
            />
          ))}
        {sets.map((logged, setIndex) => (
          <SetRow
            key={setIndex}
            shortName={String(setIndex + 1)}
            name={t('table.setName', { number: setIndex + 1 })}
            measure={measure}
            suggested={createSetValues(measure, target, load)}
            previous={previousSets[setIndex]}
            logged={logged}
            isCurrent={setIndex === currentIndex}
            isRecord={logged !== null && logged === recordSet}
            onLog={(values) => logWorkingSet(setIndex, values)}
            onUndo={onUndo}
          />
        ))}
      </Column>
      {barbellLoad && <PlateLoadingNote load={barbellLoad} />}
      {measure === 'seconds' && currentIndex >= 0 && !log.finishedAt && (
        <Button
          variant="secondary"
          icon="timer-outline"
          label={t('startWork', { duration: text.duration(target) })}
          onPress={() => onStartCountdown('work', target)}
        />
      )}
      <Row isWrapping justify="space-between" gap="lg">
        {sets.length < MAX_SET_COUNT && (
          <LinkButton label={t('addSet')} onPress={() => onSetCountChange(sets.length + 1)} />
        )}
        {currentIndex >= 0 && (
          <LinkButton
            label={t('skipSet')}
            onPress={() => saving.run({ ...setKey, setIndex: currentIndex, isSkipped: true })}
          />
        )}
        {warmUps.length > 0 && (
          <LinkButton
            label={t(isWarmUpShown ? 'hideWarmUp' : 'showWarmUp')}
            onPress={() => setIsWarmUpShown(!isWarmUpShown)}
          />
        )}
      </Row>
    </Column>
  );
}
