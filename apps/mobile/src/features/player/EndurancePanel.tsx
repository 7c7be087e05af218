import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { SessionLog } from '@/api/schema.gen';
import { Button, Column, Notice, playSuccessHaptic } from '@/components';
import type { EnduranceStep } from '@/domain/session/sessionSteps';
import { EnduranceStepList } from '@/features/training/EnduranceStepList';
import { logSet } from '@/features/training/commands';
import { joinDetails, useTrainingText } from '@/features/training/trainingText';
import { useFormat } from '@/i18n/useFormat';
import { useCommand } from '@/providers/useCommand';
import { useServices } from '@/services/services';
import { EnduranceForm, type EnduranceValues } from './EnduranceForm';
import type { StopwatchState } from './playerState';
import { cancelSegmentAlerts, scheduleSegmentAlerts } from './segmentAlerts';
import { Stopwatch } from './Stopwatch';

interface EndurancePanelProps {
  log: SessionLog;
  step: EnduranceStep;
  stopwatch: StopwatchState;
  onStopwatchChange: (stopwatch: StopwatchState) => void;
}

/** A run or cardio bout: its intervals and paces, an optional stopwatch, and its duration and distance. */
export function EndurancePanel({
  log,
  step,
  stopwatch: { stopwatchStartTime, stopwatchSeconds },
  onStopwatchChange,
}: EndurancePanelProps): ReactElement {
  const { t } = useTranslation(['player', 'common']);
  const services = useServices();
  const format = useFormat();
  const text = useTrainingText();
  const saving = useCommand(logSet);
  const [isEditing, setIsEditing] = useState(false);
  const { block, exerciseId } = step;
  const [logged] = step.sets;

  function save(values: EnduranceValues): void {
    saving.run({ sessionId: log.sessionId, exerciseId, setIndex: 0, ...values }, () => {
      playSuccessHaptic();
      setIsEditing(false);
    });
  }

  function startStopwatch(): void {
    const startTime = services.clock.getNow().getTime() - (stopwatchSeconds ?? 0) * 1000;
    const { intervals } = block;
    onStopwatchChange({ stopwatchStartTime: startTime });
    if (intervals) void scheduleSegmentAlerts(services, format, { sessionId: log.sessionId, intervals, startTime });
  }

  function stopStopwatch(elapsedSeconds: number): void {
    onStopwatchChange({ stopwatchStartTime: null, stopwatchSeconds: elapsedSeconds });
    void cancelSegmentAlerts(services.notifications);
  }

  function renderEntry(): ReactElement | null {
    if (stopwatchStartTime !== null) return null;
    if (logged && !isEditing) {
      const { durationSeconds = 0, distanceMeters } = logged;
      const pace = distanceMeters ? format.pace((durationSeconds * 1000) / distanceMeters) : null;
      return (
        <Notice
          icon="checkmark-circle"
          tone="nutrition"
          title={t('run.logged')}
          message={joinDetails(text.loggedSet(logged), pace)}
          action={{ label: t('common:edit'), onPress: () => setIsEditing(true) }}
        />
      );
    }
    return (
      <>
        {!logged && !log.finishedAt && (
          <Button
            variant="secondary"
            icon="play"
            label={t(stopwatchSeconds ? 'run.resume' : 'run.start')}
            onPress={startStopwatch}
          />
        )}
        <EnduranceForm
          initial={logged ?? { durationSeconds: stopwatchSeconds ?? block.minutes * 60 }}
          onSubmit={save}
        />
      </>
    );
  }

  return (
    <Column>
      {stopwatchStartTime !== null && <Stopwatch block={block} startTime={stopwatchStartTime} onStop={stopStopwatch} />}
      <EnduranceStepList block={block} />
      {renderEntry()}
    </Column>
  );
}
