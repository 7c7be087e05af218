import { useKeepAwake } from 'expo-keep-awake';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { SessionLog } from '@/api/schema.gen';
import { Button, ConfirmSheet, navigateBack, Screen } from '@/components';
import { isPerformedSet } from '@/domain/adaptation/TrainingHistory';
import {
  appendSwappedOutExercises,
  countOpenSets,
  findNextOpenStepIndex,
  listSessionSteps,
  type SessionStep,
} from '@/domain/session/sessionSteps';
import type { SessionDetail } from '@/features/training/queries';
import { useTrainingText } from '@/features/training/trainingText';
import { useCommand } from '@/providers/useCommand';
import { useServices } from '@/services/services';
import { CountdownBar } from './CountdownBar';
import { EndurancePanel } from './EndurancePanel';
import { ExactAlarmNotice } from './ExactAlarmNotice';
import { OverviewSheet } from './OverviewSheet';
import { PlayerHeader } from './PlayerHeader';
import { createCountdown, updatePlayerState, type Countdown, type PlayerState } from './playerState';
import { SetTable } from './SetTable';
import { StepCard } from './StepCard';
import { useCountdownAlert } from './useCountdownAlert';
import { useSessionEnd, type SessionEnding } from './useSessionEnd';

interface PlayerProps {
  log: SessionLog;
  detail: SessionDetail;
  state: PlayerState;
}

/** Logs a started session one exercise at a time. For a finished session it edits the sets, without timers. */
export function Player({ log, detail, state }: PlayerProps): ReactElement {
  const { t } = useTranslation(['player', 'common']);
  const { clock } = useServices();
  const text = useTrainingText();
  const { sessionId } = log;
  const updating = useCommand(updatePlayerState);
  const endSession = useSessionEnd(sessionId, (ending) =>
    ending === 'finish' ? router.replace({ pathname: '/check-in/[sessionId]', params: { sessionId } }) : navigateBack(),
  );
  const [openSheet, setOpenSheet] = useState<'overview' | SessionEnding | null>(null);
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  useCountdownAlert(sessionId, state.countdown);

  const prescription = log.finishedAt ? appendSwappedOutExercises(log.prescription, detail.sets) : log.prescription;
  const steps = listSessionSteps(prescription, detail.sets, state.setCounts);
  const [initialIndex] = useState(() => (log.finishedAt ? 0 : (findNextOpenStepIndex(steps, -1) ?? 0)));
  const currentIndex = Math.min(state.stepIndex ?? initialIndex, steps.length - 1);
  const step = steps[currentIndex] as SessionStep;
  const openSetCount = countOpenSets(steps);
  const followingIndex = currentIndex + 1 < steps.length ? currentIndex + 1 : null;
  const nextIndex = log.finishedAt ? followingIndex : findNextOpenStepIndex(steps, currentIndex);
  const finishLabel = log.finishedAt ? t('common:done') : t('finish.action');

  function updateState(changes: Partial<PlayerState>): void {
    updating.run({ sessionId, stepIndex: currentIndex, ...changes });
  }

  function startCountdown(kind: Countdown['kind'], seconds: number): void {
    if (log.finishedAt) return;
    const isAfterLastSet = kind === 'rest' && openSetCount <= 1;
    updateState({ countdown: isAfterLastSet ? null : createCountdown(kind, clock.getNow(), seconds) });
  }

  function requestFinish(): void {
    setOpenSheet(null);
    if (log.finishedAt) navigateBack();
    else if (!detail.sets.some(isPerformedSet)) setOpenSheet('discard');
    else if (openSetCount > 0) setOpenSheet('finish');
    else endSession('finish');
  }

  const isStepOpen = step.sets.includes(null);
  const nextStep = nextIndex === null ? undefined : steps[nextIndex];
  const continueButton = (
    <Button
      variant={isStepOpen ? 'surface' : 'primary'}
      label={nextStep ? t('next', { name: text.exerciseName(nextStep.exerciseId) }) : finishLabel}
      onPress={nextStep ? () => updateState({ stepIndex: nextIndex }) : requestFinish}
    />
  );
  return (
    <Screen
      key={currentIndex}
      header={
        <PlayerHeader
          log={log}
          steps={steps}
          currentIndex={currentIndex}
          onOpenOverview={() => setOpenSheet('overview')}
        />
      }
      footer={
        <>
          {state.countdown && (
            <CountdownBar countdown={state.countdown} onChange={(countdown) => updateState({ countdown })} />
          )}
          {!isStepOpen && continueButton}
        </>
      }
    >
      <StepCard key={step.exerciseId} log={log} step={step}>
        {step.kind === 'exercise' ? (
          <SetTable
            log={log}
            step={step}
            previousSets={detail.previousSets.get(step.exerciseId) ?? []}
            onStartCountdown={startCountdown}
            onSetCountChange={(setCount) =>
              updateState({ setCounts: { ...state.setCounts, [step.exerciseId]: setCount } })
            }
          />
        ) : (
          <EndurancePanel log={log} step={step} stopwatch={state} onStopwatchChange={updateState} />
        )}
      </StepCard>
      {isStepOpen && (step.kind === 'exercise' || nextStep) && continueButton}
      {state.countdown && <ExactAlarmNotice />}
      {openSheet === 'overview' && (
        <OverviewSheet
          steps={steps}
          currentIndex={currentIndex}
          finishLabel={finishLabel}
          onSelect={(stepIndex) => {
            setOpenSheet(null);
            updateState({ stepIndex });
          }}
          onFinish={requestFinish}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {(openSheet === 'finish' || openSheet === 'discard') && (
        <ConfirmSheet
          title={t(`${openSheet}.title`)}
          message={t(`${openSheet}.message`, { count: openSetCount })}
          confirmLabel={t(`${openSheet}.confirm`)}
          cancelLabel={t('keepTraining')}
          onConfirm={() => {
            setOpenSheet(null);
            endSession(openSheet);
          }}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </Screen>
  );
}
