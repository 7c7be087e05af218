import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BrandMark, Button, Card, Column, Row, Text } from '@/components';
import type { PlanSession } from '@/domain/adaptation/planView';
import { openSession } from '@/features/plan/navigation';

interface GoalCardProps {
  kind: 'no_goal' | 'goal_day' | 'goal_passed' | 'goal_finished';
  /** The race or strength test, whose screen has the day's guidance. */
  event?: PlanSession;
}

export function GoalCard({ kind, event }: GoalCardProps): ReactElement {
  const { t } = useTranslation('today');
  const needsResult = kind === 'goal_day' || kind === 'goal_passed';
  return (
    <Card testID="today-card">
      <Row gap="lg">
        <Column gap="xs" isFlexible>
          <Text role="heading" variant="heading">
            {t(`goal.${kind}.title`)}
          </Text>
          <Text color="secondary">{t(`goal.${kind}.message`)}</Text>
        </Column>
        <BrandMark height={52} />
      </Row>
      <Column gap="sm">
        <Button
          label={t(`goal.${kind}.action`)}
          icon="flag"
          onPress={() => router.push(needsResult ? '/goal/result' : '/onboarding')}
        />
        {kind === 'goal_day' && event && (
          <Button label={t('goal.guidance')} variant="secondary" onPress={() => openSession(event.id)} />
        )}
        {kind === 'goal_finished' && (
          <Button label={t('goal.summary')} variant="secondary" onPress={() => router.push('/goal/result')} />
        )}
      </Column>
    </Card>
  );
}
