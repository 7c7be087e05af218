import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, navigateBack, NavigationHeader, QueryView, Screen } from '@/components';
import { NoActivePlan } from '@/features/plan/NoActivePlan';
import { useFormat } from '@/i18n/useFormat';
import { useLocalQuery } from '@/providers/useLocalQuery';
import { useToday } from '@/services/useNow';

import { loadGoalSummary } from './queries';
import { ResultForm } from './ResultForm';
import { ResultSummary } from './ResultSummary';

export function GoalResultScreen(): ReactElement {
  const { t } = useTranslation(['goal', 'common']);
  const format = useFormat();
  const today = useToday();
  const query = useLocalQuery(['goalSummary'], loadGoalSummary);
  const [isEditing, setIsEditing] = useState(false);

  if (query.data && today >= query.data.plan.goal.targetDate) {
    const { plan } = query.data;
    if (isEditing || !plan.goal.result) return <ResultForm plan={plan} onSaved={() => setIsEditing(false)} />;
    return <ResultSummary summary={query.data} onEdit={() => setIsEditing(true)} />;
  }
  return (
    <Screen header={<NavigationHeader title={t('result.title')} />}>
      <QueryView query={query}>
        {(summary) =>
          summary ? (
            <EmptyState
              icon="flag-outline"
              title={t('result.earlyTitle')}
              message={t('result.earlyMessage', { date: format.inlineDate(summary.plan.goal.targetDate, 'full') })}
              action={{ label: t('common:back'), onPress: navigateBack }}
            />
          ) : (
            <NoActivePlan hasEnded={false} />
          )
        }
      </QueryView>
    </Screen>
  );
}
