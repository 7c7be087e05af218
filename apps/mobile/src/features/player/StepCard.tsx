import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import type { SessionLog } from '@/api/schema.gen';
import { getExercise } from '@/catalog/exercises';
import { Button, Card, Column, Icon, Row, Text, Touchable } from '@/components';
import { clamp } from '@/domain/collections';
import type { SessionStep } from '@/domain/session/sessionSteps';
import { ExerciseClip } from '@/features/library/ExerciseClip';
import { openExercise } from '@/features/library/openExercise';
import { useTrainingText } from '@/features/training/trainingText';
import { useFormat } from '@/i18n/useFormat';
import { spacing } from '@/theme';
import { describeLoad } from './describeLoad';
import { SwapSheet } from './SwapSheet';

/** The height that the header, three sets and the rest timer need. The clip takes what remains. */
const RESERVED_HEIGHT = 640;

interface StepCardProps {
  log: SessionLog;
  step: SessionStep;
  children: ReactNode;
}

/** The clip, name and prescription of the current exercise, above its sets. */
export function StepCard({ log, step, children }: StepCardProps): ReactElement {
  const { t } = useTranslation('player');
  const format = useFormat();
  const text = useTrainingText();
  const clipHeight = clamp(useWindowDimensions().height - RESERVED_HEIGHT, 132, 240);
  const [isSwapOpen, setIsSwapOpen] = useState(false);
  const exercise = getExercise(step.exerciseId);
  const name = format.text(exercise.name);
  const loadReason = step.kind === 'exercise' && describeLoad(t, format, step.prescribed);

  return (
    <Card>
      <View style={{ margin: -spacing.sm, marginBottom: 0 }}>
        <ExerciseClip exercise={exercise} height={step.kind === 'exercise' ? clipHeight : 132} />
      </View>
      <Column gap="xs">
        <Row>
          <Touchable
            aria-label={t('openDetails', { name })}
            onPress={() => openExercise(exercise.id)}
            style={{ flex: 1 }}
          >
            <Text variant="heading">
              {name}
              {'\u00a0'}
              <Icon name="information-circle-outline" size={17} color="secondary" />
            </Text>
            <Text variant="label" color="training" testID="prescription">
              {step.kind === 'exercise' ? text.prescription(step.prescribed) : text.endurance(step.block)}
            </Text>
          </Touchable>
          {!log.finishedAt && step.sets.includes(null) && (
            <Button
              variant="secondary"
              isCompact
              icon="swap-horizontal"
              label={t('swap.action')}
              onPress={() => setIsSwapOpen(true)}
            />
          )}
        </Row>
        {loadReason && (
          <Text variant="caption" color="secondary">
            {loadReason}
          </Text>
        )}
      </Column>
      {children}
      {isSwapOpen && (
        <SwapSheet sessionId={log.sessionId} exerciseId={exercise.id} onClose={() => setIsSwapOpen(false)} />
      )}
    </Card>
  );
}
