import type { SessionLog } from '@/api/schema.gen';
import type { QueryContext, RecordReader } from '@/database';
import { buildPlanView, type PlanViewInput } from '@/domain/adaptation/buildPlanView';
import type { PlanSession, PlanView } from '@/domain/adaptation/planView';
import { createNaturalId } from '@/domain/recordId';
import type { Clock } from '@/services/clock';
import { loadPlanViewInput } from '../records';
import { TrainingError } from '../TrainingError';

export async function requireActiveGoalInput(context: QueryContext): Promise<PlanViewInput> {
  const input = await loadPlanViewInput(context);
  if (input?.goal.status !== 'active') throw new TrainingError('no_active_goal', 'no goal has status "active"');
  return input;
}

export async function requireActivePlan(context: QueryContext): Promise<PlanView> {
  return buildPlanView(await requireActiveGoalInput(context));
}

export function requireSession(plan: PlanView, sessionId: string): PlanSession {
  const session = plan.sessions.find(({ id }) => id === sessionId);
  if (!session) throw new TrainingError('session_not_found', `sessionId "${sessionId}" is not in the active plan`);
  return session;
}

/** Returns a session that can still change: it has not started and is not the event. */
export function requireUnstartedSession(plan: PlanView, sessionId: string): PlanSession {
  const session = requireSession(plan, sessionId);
  if (session.log) throw new TrainingError('session_started', `sessionId "${sessionId}" has already started`);
  if (session.prescription.event) {
    throw new TrainingError('session_unavailable', `sessionId "${sessionId}" is the goal's event`);
  }
  return session;
}

export async function requireLog(reader: RecordReader, sessionId: string): Promise<SessionLog> {
  const log = await reader.getRecord('sessionLog', createNaturalId('sessionLog', sessionId));
  if (!log) throw new TrainingError('session_not_started', `sessionId "${sessionId}" has not started`);
  return log;
}

/** Returns the current time, or just after the latest of `timestamps`, so that the order survives a clock set back. */
export function getTimestampAfter(clock: Clock, timestamps: readonly string[]): string {
  const times = timestamps.map((timestamp) => Date.parse(timestamp) + 1);
  return new Date(Math.max(clock.getNow().getTime(), ...times)).toISOString();
}
