import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { SessionLog } from '@/api/schema.gen';
import { Column, IconButton, NavigationHeader, ProgressBar, Row } from '@/components';
import { countOpenSets, type SessionStep } from '@/domain/session/sessionSteps';
import { joinDetails, useTrainingText } from '@/features/training/trainingText';
import { useFormat } from '@/i18n/useFormat';
import { useSecondsSince } from '@/services/useNow';
import { useTheme } from '@/theme';

/** A session that was left open for longer than this shows its date in place of a running clock. */
const MAX_SHOWN_SECONDS = 6 * 3600;

interface PlayerHeaderProps {
  log: SessionLog;
  steps: readonly SessionStep[];
  currentIndex: number;
  onOpenOverview: () => void;
}

export function PlayerHeader({ log, steps, currentIndex, onOpenOverview }: PlayerHeaderProps): ReactElement {
  const { t } = useTranslation('player');
  const { colors } = useTheme();
  const format = useFormat();
  const text = useTrainingText();
  const elapsedSeconds = Math.max(0, useSecondsSince(Date.parse(log.startedAt)));
  const isRunning = !log.finishedAt && elapsedSeconds < MAX_SHOWN_SECONDS;
  return (
    <>
      <NavigationHeader
        leaveIcon="close"
        title={text.sessionTitle(log.prescription)}
        subtitle={joinDetails(
          steps.length > 1 && t('position', { number: currentIndex + 1, total: steps.length }),
          isRunning ? format.clock(elapsedSeconds) : format.date(log.date, 'medium'),
        )}
        action={<IconButton icon="list" label={t('overview')} onPress={onOpenOverview} />}
      />
      <Row gap="xs">
        {steps.map((step) => (
          <Column key={step.exerciseId} isFlexible>
            <ProgressBar
              fraction={1 - countOpenSets([step]) / step.sets.length}
              color={colors.primary}
              trackColor={colors.divider}
              height={4}
            />
          </Column>
        ))}
      </Row>
    </>
  );
}
