import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { CheckIn } from '@/api/schema.gen';
import { Button, Card, ListCard, Meter, Pill, Row, SectionHeader, Text } from '@/components';
import { listExerciseIds } from '@/domain/adaptation/substitutes';
import { isPerformedSet } from '@/domain/adaptation/TrainingHistory';
import { MAX_RATING } from '@/domain/rating';
import { openCheckIn, openPlayer } from '@/features/plan/navigation';
import type { SessionDetail } from '@/features/training/queries';
import { useTrainingText } from '@/features/training/trainingText';
import { useTheme } from '@/theme';

import { ExerciseRow } from './ExerciseList';

const RATINGS = [
  { key: 'effort', tone: 'effort' },
  { key: 'pain', tone: 'health' },
  { key: 'energy', tone: 'training' },
  { key: 'sleep', tone: 'recovery' },
] as const;

/** A finished session's sets and check-in. */
export function LoggedContent({ detail, isEditable }: { detail: SessionDetail; isEditable: boolean }): ReactElement {
  const { t } = useTranslation('plan');
  const text = useTrainingText();
  const { id: sessionId, prescription, checkIn } = detail.session;
  const sets = detail.sets.filter(isPerformedSet);
  const exerciseIds = new Set([...listExerciseIds(prescription), ...sets.map(({ exerciseId }) => exerciseId)]);

  return (
    <>
      <SectionHeader
        title={t('session.logged')}
        link={isEditable ? { label: t('session.editSets'), onPress: () => openPlayer(sessionId) } : undefined}
      />
      <ListCard>
        {[...exerciseIds].map((exerciseId) => {
          const setsText = text.loggedSets(sets.filter((set) => set.exerciseId === exerciseId));
          return <ExerciseRow key={exerciseId} exerciseId={exerciseId} detail={setsText || t('session.notLogged')} />;
        })}
      </ListCard>
      {(checkIn || isEditable) && (
        <SectionHeader
          title={t('session.checkIn')}
          link={
            checkIn && isEditable
              ? { label: t('session.editCheckIn'), onPress: () => openCheckIn(sessionId) }
              : undefined
          }
        />
      )}
      {checkIn && <CheckInCard checkIn={checkIn} />}
      {!checkIn && isEditable && (
        <Card>
          <Text color="secondary">{t('session.noCheckIn')}</Text>
          <Button label={t('session.addCheckIn')} onPress={() => openCheckIn(sessionId)} />
        </Card>
      )}
    </>
  );
}

function CheckInCard({ checkIn }: { checkIn: CheckIn }): ReactElement {
  const { t } = useTranslation(['plan', 'training']);
  const { tones } = useTheme();
  return (
    <Card>
      {RATINGS.map(({ key, tone }) => (
        <Meter
          key={key}
          label={t(`session.${key}`)}
          valueText={t('session.rating', { rating: checkIn[key] })}
          fraction={checkIn[key] / MAX_RATING}
          color={tones[tone].solid}
        />
      ))}
      {checkIn.painAreas.length > 0 && (
        <Row isWrapping>
          {checkIn.painAreas.map((area) => (
            <Pill key={area} tone="health" icon="bandage" label={t(`training:bodyArea.${area}`)} />
          ))}
        </Row>
      )}
    </Card>
  );
}
