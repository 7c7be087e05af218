import isEqual from 'fast-deep-equal';
import { useState, type ComponentProps, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { CheckIn } from '@/api/schema.gen';
import {
  Button,
  Card,
  ConfirmSheet,
  LeaveGuard,
  NavigationHeader,
  PageTitle,
  playSuccessHaptic,
  Screen,
  Text,
} from '@/components';
import {
  MAX_EFFORT_THRESHOLD,
  PAIN_THRESHOLD,
  RESTRICTION_DAY_COUNT,
  SEVERE_PAIN_THRESHOLD,
} from '@/domain/adaptation/thresholds';
import { isPerformedSet } from '@/domain/adaptation/TrainingHistory';
import { XP_PER_CHECK_IN, XP_PER_SESSION } from '@/domain/progress/level';
import { deleteCheckIn, saveCheckIn } from '@/features/training/commands';
import { usePlan } from '@/features/training/hooks';
import type { SessionDetail } from '@/features/training/queries';
import { joinDetails, useTrainingText } from '@/features/training/trainingText';
import { useCommand } from '@/providers/useCommand';
import { spacing } from '@/theme';
import { BodyAreaPicker, CheckInSlider } from './CheckInSlider';
import { PlanChangesSheet } from './PlanChangesSheet';

type Ratings = Pick<CheckIn, 'effort' | 'pain' | 'painAreas' | 'energy' | 'sleep'>;
type Result = Omit<ComponentProps<typeof PlanChangesSheet>, 'onClose'>;

const DEFAULT_RATINGS: Ratings = { effort: 6, pain: 1, painAreas: [], energy: 7, sleep: 7 };

export function CheckInForm({ detail: { session, sets } }: { detail: SessionDetail }): ReactElement {
  const { t } = useTranslation(['checkIn', 'training']);
  const text = useTrainingText();
  const lastWeek = usePlan().data?.weeks.at(-1)?.week;
  const saving = useCommand(saveCheckIn);
  const deleting = useCommand(deleteCheckIn);
  const [original] = useState(session.checkIn);
  const [ratings, setRatings] = useState<Ratings>(original ?? DEFAULT_RATINGS);
  const [isStored, setIsStored] = useState(false);
  const [result, setResult] = useState<Result | null>(null);
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);

  function showResult(nextResult: Result): void {
    setIsStored(true);
    setIsConfirmingDeletion(false);
    setResult(nextResult);
  }

  function save(): void {
    saving.run({ ...ratings, sessionId: session.id }, (adjustments) => {
      playSuccessHaptic();
      const isNewMaxEffort = ratings.effort >= MAX_EFFORT_THRESHOLD && (original?.effort ?? 0) < MAX_EFFORT_THRESHOLD;
      const isPaired = adjustments.some(({ rule }) => rule === 'volume_down');
      showResult({
        adjustments,
        earnedXp: original ? 0 : XP_PER_SESSION + XP_PER_CHECK_IN,
        hasSeverePain: ratings.pain >= SEVERE_PAIN_THRESHOLD,
        hasUnpairedMaxEffort: isNewMaxEffort && !isPaired && session.week !== lastWeek,
      });
    });
  }

  const renderSlider = (name: Exclude<keyof Ratings, 'painAreas'>): ReactElement => (
    <CheckInSlider name={name} value={ratings[name]} onChange={(value) => setRatings({ ...ratings, [name]: value })} />
  );
  const { endurance } = session.prescription;
  const performedSets = sets.filter(isPerformedSet);
  const enduranceSet = performedSets.find(({ exerciseId }) => exerciseId === endurance?.exerciseId);
  const summary = enduranceSet ? text.loggedSet(enduranceSet) : t('training:setCount', { count: performedSets.length });

  return (
    <Screen
      header={
        <NavigationHeader
          leaveIcon="close"
          title={t('title')}
          subtitle={joinDetails(text.sessionTitle(session.prescription), summary)}
        />
      }
      footer={
        <>
          {ratings.pain >= PAIN_THRESHOLD && ratings.painAreas.length === 0 && (
            <Text variant="caption" color="health" align="center" aria-live="polite">
              {t('painAreaHint', { dayCount: RESTRICTION_DAY_COUNT })}
            </Text>
          )}
          <Button label={t('save')} isLoading={saving.isRunning} onPress={save} />
        </>
      }
    >
      <PageTitle title={t('question')} />
      <Card style={{ gap: spacing.sm, paddingBottom: spacing.sm }}>
        {renderSlider('effort')}
        {renderSlider('pain')}
        {ratings.pain >= PAIN_THRESHOLD && (
          <BodyAreaPicker areas={ratings.painAreas} onChange={(painAreas) => setRatings({ ...ratings, painAreas })} />
        )}
        {renderSlider('energy')}
        {renderSlider('sleep')}
      </Card>
      {original && (
        <Button variant="dangerText" label={t('delete.action')} onPress={() => setIsConfirmingDeletion(true)} />
      )}
      <LeaveGuard hasUnsavedChanges={!isStored && !isEqual(ratings, original ?? DEFAULT_RATINGS)} />
      {isConfirmingDeletion && (
        <ConfirmSheet
          title={t('delete.title')}
          message={t('delete.message')}
          confirmLabel={t('delete.action')}
          isDestructive
          onConfirm={() => deleting.run(session.id, (adjustments) => showResult({ adjustments }))}
          onClose={() => setIsConfirmingDeletion(false)}
        />
      )}
      {result && <PlanChangesSheet {...result} onClose={() => setResult(null)} />}
    </Screen>
  );
}
