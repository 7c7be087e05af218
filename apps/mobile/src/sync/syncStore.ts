import { Subject } from 'rxjs';
import { create } from 'zustand';
import type { OutboxSummary } from '@/database';
import type { CalendarDate } from '@/domain/calendar';
import { useToday } from '@/services/useNow';
import type { PullProgress } from './pullChanges';

export type SyncOutcome = 'success' | 'failure' | 'offline';

export interface SyncState extends OutboxSummary {
  isSyncing: boolean;
  /** The result of the latest attempt, or null before the first has ended. */
  lastOutcome: SyncOutcome | null;
  /** Null until the running sync has received a page. */
  pullProgress: PullProgress | null;
  /** The date of the latest pull that has finished or failed, and been followed by the rules. */
  settledDate: CalendarDate | null;
}

/** The sync state of the open account. */
export const useSyncStore = create<SyncState>(() => ({
  isSyncing: false,
  lastOutcome: null,
  pendingCount: 0,
  rejectedCount: 0,
  pullProgress: null,
  settledDate: null,
}));

export const syncRequests$ = new Subject<void>();

export function requestSync(): void {
  syncRequests$.next();
}

/**
 * Returns whether today's first pull has finished or failed. A task that draws conclusions from missing rows must wait
 * for it, or a phone opened after weeks would find those weeks empty.
 */
export function useIsPullSettled(): boolean {
  const today = useToday();
  return useSyncStore((state) => state.settledDate === today);
}
