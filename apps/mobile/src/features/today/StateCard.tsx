import type { ReactElement } from 'react';
import type { PlanView } from '@/domain/adaptation/planView';
import { GoalCard } from './GoalCard';
import { PauseCard, RestCard } from './RestCards';
import { SessionCard } from './SessionCard';
import type { TodayState } from './todayState';

/** Today's main card, which holds the screen's primary action. */
export function StateCard({ plan, state }: { plan: PlanView | null; state: TodayState }): ReactElement {
  if (!plan || state.kind === 'no_goal') return <GoalCard kind="no_goal" />;
  if ('session' in state) return <SessionCard plan={plan} {...state} />;
  if (state.kind === 'paused') return <PauseCard plan={plan} pause={state.pause} />;
  if (state.kind === 'rest') return <RestCard plan={plan} reason={state.reason} />;
  return <GoalCard kind={state.kind} event={plan.todaySessions.find(({ prescription }) => prescription.event)} />;
}
