import type { UseQueryResult } from '@tanstack/react-query';
import type { LogEntry, PlanView } from '@/domain/adaptation/planView';
import { useLocalQuery } from '@/providers/useLocalQuery';
import { loadAdjustmentLog, loadPlan, loadSession, type SessionDetail } from './queries';

export function usePlan(): UseQueryResult<PlanView | null> {
  return useLocalQuery(['plan'], (context) => loadPlan(context));
}

export function useSession(sessionId: string): UseQueryResult<SessionDetail | null> {
  return useLocalQuery(['session', sessionId], (context) => loadSession(context, sessionId));
}

export function useAdjustmentLog(week?: number): UseQueryResult<LogEntry[]> {
  return useLocalQuery(['adjustmentLog', week], (context) => loadAdjustmentLog(context, { week }));
}
