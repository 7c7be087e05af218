import type { ReactElement } from 'react';

import { NavigationHeader, QueryView, Screen } from '@/components';
import type { PlanView } from '@/domain/adaptation/planView';
import { usePlan } from '@/features/training/hooks';

import { NoActivePlan } from './NoActivePlan';

interface ActivePlanGateProps {
  title: string;
  children: (plan: PlanView) => ReactElement;
}

/** Renders the screen of `children` while a plan is under way, and otherwise the loading, error or empty state. */
export function ActivePlanGate({ title, children }: ActivePlanGateProps): ReactElement {
  const query = usePlan();
  if (query.data?.goal.status === 'active' && query.data.currentWeek) return children(query.data);
  return (
    <Screen header={<NavigationHeader title={title} />}>
      <QueryView query={query}>{(plan) => <NoActivePlan hasEnded={plan !== null} />}</QueryView>
    </Screen>
  );
}
