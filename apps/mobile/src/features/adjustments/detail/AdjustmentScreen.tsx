import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Adjustment, EvidenceTopic } from '@/api/schema.gen';
import { EVIDENCE_TOPICS } from '@/catalog/evidence/topics';
import {
  Column,
  DetailCard,
  EmptyState,
  LinkButton,
  NavigationHeader,
  PageTitle,
  QueryView,
  Screen,
  Text,
} from '@/components';
import type { QueryContext } from '@/database';
import type { LogEntry, PlanSession } from '@/domain/adaptation/planView';
import { AskCoachButton } from '@/features/coach/AskCoachButton';
import { describeTopic } from '@/features/evidence/describeTopic';
import { openEvidence } from '@/features/evidence/openEvidence';
import { StrengthPill } from '@/features/evidence/StrengthPill';
import { loadLogEntry, loadPlan } from '@/features/training/queries';
import { useFormat } from '@/i18n/useFormat';
import { useLocalQuery } from '@/providers/useLocalQuery';
import { describeAdjustment } from '../describeAdjustment';
import { formatCreationTime } from '../logText';
import { ShareLogButton } from '../ShareLogButton';
import { CauseCard } from './CauseCard';
import { ChangesCard } from './ChangesCard';
import { UndoButton } from './UndoButton';

interface EntryDetail extends LogEntry {
  sessions: PlanSession[];
  isGoalActive: boolean;
}

async function loadEntryDetail(context: QueryContext, adjustmentId: string): Promise<EntryDetail | null> {
  const entry = await loadLogEntry(context, adjustmentId);
  const plan = entry && (await loadPlan(context, entry.adjustment.goalId));
  return plan && { ...entry, sessions: plan.sessions, isGoalActive: plan.goal.status === 'active' };
}

function EvidenceCard({ topic }: { topic: EvidenceTopic }): ReactElement {
  const { t } = useTranslation(['adjustments', 'evidence']);
  const { research, limits } = describeTopic(topic, useFormat());
  const { strength, sourceIds } = EVIDENCE_TOPICS[topic];
  return (
    <DetailCard title={t('detail.evidence')} accessory={<StrengthPill strength={strength} isShort />}>
      <Text>{`${research} ${limits}`}</Text>
      <LinkButton label={t('evidence:sourceCount', { count: sourceIds.length })} onPress={() => openEvidence(topic)} />
    </DetailCard>
  );
}

function RevisionsCard({ revisions }: { revisions: readonly Adjustment[] }): ReactElement {
  const { t } = useTranslation('adjustments');
  const format = useFormat();
  return (
    <DetailCard title={t('detail.revisions')} testID="adjustment-revisions">
      {revisions.map((revision) => {
        const { title, explanation, chips } = describeAdjustment(revision, format);
        return (
          <Column key={revision.id} gap="xs">
            <Text variant="caption" color="secondary">
              {formatCreationTime(revision, format)}
            </Text>
            <Text variant="bodyStrong">{title}</Text>
            <Text variant="caption">{[explanation, ...chips].join('\n')}</Text>
          </Column>
        );
      })}
    </DetailCard>
  );
}

function EntryView({ adjustment, earlierRevisions, sessions, isGoalActive }: EntryDetail): ReactElement {
  const { title, explanation } = describeAdjustment(adjustment, useFormat());
  return (
    <>
      <PageTitle title={title} subtitle={explanation} />
      <CauseCard adjustment={adjustment} sessions={sessions} />
      {isGoalActive && <UndoButton adjustment={adjustment} />}
      <ChangesCard adjustment={adjustment} sessions={sessions} />
      <EvidenceCard topic={adjustment.evidenceRef} />
      {earlierRevisions.length > 0 && <RevisionsCard revisions={earlierRevisions} />}
    </>
  );
}

export function AdjustmentScreen(): ReactElement {
  const { t } = useTranslation(['adjustments', 'common']);
  const format = useFormat();
  const { adjustmentId } = useLocalSearchParams<{ adjustmentId: string }>();
  const query = useLocalQuery(['entryDetail', adjustmentId], (context) => loadEntryDetail(context, adjustmentId));
  const adjustment = query.data?.adjustment;
  return (
    <Screen
      header={
        <NavigationHeader
          title={t('detail.title')}
          subtitle={adjustment && formatCreationTime(adjustment, format)}
          action={adjustment && <ShareLogButton adjustments={[adjustment]} />}
        />
      }
      footer={adjustment && <AskCoachButton adjustmentId={adjustment.id} />}
    >
      <QueryView query={query}>
        {(detail) =>
          detail ? (
            <EntryView {...detail} />
          ) : (
            <EmptyState
              title={t('common:notFound.title')}
              message={t('common:notFound.message')}
              action={{ label: t('log.showWholePlan'), onPress: () => router.replace('/adjustments') }}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
