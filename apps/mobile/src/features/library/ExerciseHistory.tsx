import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { LoggedSet } from '@/api/schema.gen';
import { Card, Icon, ListCard, ListRow, QueryView, Row, Text } from '@/components';
import { groupBy } from '@/domain/collections';
import { findBestSet, findHeaviestSet } from '@/domain/session/personalRecords';
import { openSession } from '@/features/plan/navigation';
import { useTrainingText } from '@/features/training/trainingText';
import { useFormat } from '@/i18n/useFormat';
import { useLocalQuery } from '@/providers/useLocalQuery';
import { spacing } from '@/theme';
import { loadExerciseSets } from './queries';

const RECENT_SESSION_COUNT = 5;
/** Fits a set such as "102.5 kg × 10" on one line. Narrower screens stack the two cards. */
const RECORD_CARD_MIN_WIDTH = 168;

/** The user's records and latest sessions with one exercise. */
export function ExerciseHistory({ exerciseId }: { exerciseId: string }): ReactElement {
  const { t } = useTranslation('library');
  const query = useLocalQuery(['exerciseSets', exerciseId], ({ reader }) => loadExerciseSets(reader, exerciseId));
  return (
    <QueryView query={query} skeletonHeights={[96]}>
      {(sets) =>
        sets.length === 0 ? (
          <ListCard>
            <ListRow icon="trophy" tone="effort" title={t('noHistory.title')} subtitle={t('noHistory.message')} />
          </ListCard>
        ) : (
          <>
            <Row align="stretch" gap="md" isWrapping>
              <RecordCard label={t('bestSet')} set={findBestSet(sets)} />
              <RecordCard label={t('heaviestSet')} set={findHeaviestSet(sets)} />
            </Row>
            <RecentSessions sets={sets} />
          </>
        )
      }
    </QueryView>
  );
}

function RecordCard({ label, set }: { label: string; set: LoggedSet | null }): ReactElement | null {
  const format = useFormat();
  const text = useTrainingText();
  if (!set) return null;
  return (
    <Card style={{ flexGrow: 1, flexBasis: RECORD_CARD_MIN_WIDTH, gap: spacing.xs }}>
      <Row gap="xs">
        <Icon name="trophy" size={15} color="effort" />
        <Text variant="label" color="effort" isFlexible>
          {label}
        </Text>
      </Row>
      <Text variant="heading" isTabular>
        {text.loggedSet(set)}
      </Text>
      <Text variant="caption" color="secondary">
        {format.date(set.date, 'long')}
      </Text>
    </Card>
  );
}

function RecentSessions({ sets }: { sets: readonly LoggedSet[] }): ReactElement {
  const format = useFormat();
  const text = useTrainingText();
  const sessions = [...groupBy(sets, ({ sessionId }) => sessionId)].slice(-RECENT_SESSION_COUNT).reverse();
  return (
    <ListCard>
      {sessions.map(([sessionId, sessionSets]) => (
        <ListRow
          key={sessionId}
          title={format.date((sessionSets[0] as LoggedSet).date, 'full')}
          subtitle={text.loggedSets(sessionSets)}
          onPress={() => openSession(sessionId)}
        />
      ))}
    </ListCard>
  );
}
