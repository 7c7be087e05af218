import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EXERCISE_CATALOG, getExercise } from '@/catalog/exercises';
import { Card, Column, ListCard, NavigationHeader, Pill, Row, Screen, SectionHeader, Text } from '@/components';
import type { Exercise } from '@/domain/exercise';
import { NotFoundScreen } from '@/features/shell/NotFoundScreen';
import { useFormat } from '@/i18n/useFormat';
import { createStyles, radius, spacing, type Tone } from '@/theme';
import { BodyMap } from './BodyMap';
import { ExerciseClip } from './ExerciseClip';
import { ExerciseHistory } from './ExerciseHistory';
import { ExerciseRow } from './ExerciseRow';
import { openExercise } from './openExercise';

const CLIP_HEIGHT = 272;

export function ExerciseScreen(): ReactElement {
  const { t } = useTranslation(['library', 'training']);
  const format = useFormat();
  const exercise = EXERCISE_CATALOG.get(useLocalSearchParams<{ exerciseId: string }>().exerciseId);
  if (!exercise) return <NotFoundScreen />;

  const equipment = exercise.equipment.length > 0 ? exercise.equipment : (['none'] as const);
  return (
    <Screen
      header={
        <NavigationHeader
          title={format.text(exercise.name)}
          subtitle={equipment.map((item) => t(`training:equipment.${item}`)).join(' · ')}
        />
      }
    >
      <Card style={{ padding: spacing.sm }}>
        <ExerciseClip exercise={exercise} height={CLIP_HEIGHT} />
      </Card>
      <SectionHeader title={t('cues')} />
      <CueList exercise={exercise} />
      <SectionHeader title={t('muscles')} />
      <Card>
        <BodyMap primaryMuscle={exercise.primaryMuscle} secondaryMuscles={exercise.secondaryMuscles} />
        <PillList title={t('primaryMuscle')} tone="health" labels={[t(`training:muscle.${exercise.primaryMuscle}`)]} />
        <PillList
          title={t('secondaryMuscles')}
          tone="neutral"
          labels={exercise.secondaryMuscles.map((muscle) => t(`training:muscle.${muscle}`))}
        />
        <PillList
          title={t('stressedAreas')}
          tone="effort"
          labels={exercise.stressedAreas.map((area) => t(`training:bodyArea.${area}`))}
        />
      </Card>
      <SectionHeader title={t('history')} />
      <ExerciseHistory exerciseId={exercise.id} />
      <SectionHeader title={t('substitutes')} />
      <ListCard>
        {exercise.substituteIds.map((substituteId) => (
          <ExerciseRow
            key={substituteId}
            exercise={getExercise(substituteId)}
            onPress={() => openExercise(substituteId)}
          />
        ))}
      </ListCard>
    </Screen>
  );
}

function CueList({ exercise }: { exercise: Exercise }): ReactElement {
  const format = useFormat();
  const styles = useStyles();
  return (
    <Card>
      {exercise.cues.map((cue, index) => (
        <Row key={cue.en} gap="md" align="flex-start">
          <View style={styles.cueNumber}>
            <Text variant="captionStrong" color="training">
              {index + 1}
            </Text>
          </View>
          <Text isFlexible>{format.text(cue)}</Text>
        </Row>
      ))}
    </Card>
  );
}

function PillList({ title, tone, labels }: { title: string; tone: Tone; labels: string[] }): ReactElement | null {
  if (labels.length === 0) return null;
  return (
    <Column gap="xs">
      <Text variant="caption" color="secondary">
        {title}
      </Text>
      <Row isWrapping gap="xs">
        {labels.map((label) => (
          <Pill key={label} label={label} tone={tone} />
        ))}
      </Row>
    </Column>
  );
}

const useStyles = createStyles(({ tones }) => ({
  cueNumber: {
    minWidth: 24,
    minHeight: 24,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: tones.training.tint,
  },
}));
