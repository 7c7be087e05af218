import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { SessionLog } from '@/api/schema.gen';
import { Button, Column, DividedList, ListRow, Notice, playSuccessHaptic, Text } from '@/components';
import type { EnduranceStep } from '@/domain/session/sessionSteps';
import { logSet } from '@/features/training/commands';
import { joinDetails, useTrainingText } from '@/features/training/trainingText';
import { useFormat } from '@/i18n/useFormat';
import { useCommand } from '@/providers/useCommand';
import { useServices } from '@/services/services';
import { EnduranceForm, type EnduranceValues } from './EnduranceForm';
import { Stopwatch } from './Stopwatch';

interface EndurancePanelProps {
  log: SessionLog;
  step: EnduranceStep;
  stopwatchStartTime: number | null;
  onStopwatchChange: (startTime: number | null) => void;
}

/** A run or cardio bout: its intervals and paces, an optional stopwatch, and its duration and distance. */
export function EndurancePanel({
  log,
  step,
  stopwatchStartTime,
  onStopwatchChange,
}: EndurancePanelProps): ReactElement {
  const { t } = useTranslation(['player', 'common']);
  const { clock } = useServices();
  const format = useFormat();
  const text = useTrainingText();
  const saving = useCommand(logSet);
  const [timedSeconds, setTimedSeconds] = useState<number>();
  const [isEditing, setIsEditing] = useState(false);
  const { block, exerciseId } = step;
  const [logged] = step.sets;

  function save(values: EnduranceValues): void {
    saving.run({ sessionId: log.sessionId, exerciseId, setIndex: 0, ...values }, () => {
      playSuccessHaptic();
      setIsEditing(false);
    });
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
        {!logged && !log.finishedAt && timedSeconds === undefined && (
          <Button
            variant="secondary"
            icon="play"
            label={t('run.start')}
            onPress={() => onStopwatchChange(clock.getNow().getTime())}
          />
        )}
        <EnduranceForm
          key={timedSeconds}
          initial={logged ?? { durationSeconds: timedSeconds ?? block.minutes * 60 }}
          onSubmit={save}
        />
      </>
    );
  }

  return (
    <Column>
      {stopwatchStartTime !== null && (
        <Stopwatch
          block={block}
          startTime={stopwatchStartTime}
          onStop={(elapsedSeconds) => {
            setTimedSeconds(elapsedSeconds);
            onStopwatchChange(null);
          }}
        />
      )}
      <DividedList>
        {text.enduranceSteps(block).map(({ label, amount, guidance }) => (
          <ListRow
            key={label}
            title={label}
            subtitle={guidance}
            trailing={<Text variant="bodyStrong">{amount}</Text>}
          />
        ))}
      </DividedList>
      {renderEntry()}
    </Column>
  );
}
