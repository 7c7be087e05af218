import type { UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import type { IconName } from '@/components';
import { useLocalQuery } from '@/providers/useLocalQuery';
import { useIsOnline } from '@/services/useIsOnline';
import { loadPullCompletionTime } from '@/sync/pullChanges';
import { useSyncStore, type SyncState } from '@/sync/syncStore';
import type { Tone } from '@/theme';

type SyncStatusCode = 'synced' | 'waiting' | 'offline' | 'failed' | 'rejected';

export interface SyncStatus {
  code: SyncStatusCode;
  icon: IconName;
  tone: Tone;
  label: string;
}

const APPEARANCE_BY_CODE: Record<SyncStatusCode, Pick<SyncStatus, 'icon' | 'tone'>> = {
  synced: { icon: 'cloud-done', tone: 'nutrition' },
  waiting: { icon: 'cloud-upload', tone: 'training' },
  offline: { icon: 'cloud-offline', tone: 'neutral' },
  failed: { icon: 'alert-circle', tone: 'effort' },
  rejected: { icon: 'alert-circle', tone: 'effort' },
};

function getStatusCode(state: SyncState, isOnline: boolean): SyncStatusCode {
  if (!isOnline) return 'offline';
  if (state.lastOutcome === 'failure') return 'failed';
  if (state.pendingCount > 0 || state.lastOutcome !== 'success') return 'waiting';
  return state.rejectedCount > 0 ? 'rejected' : 'synced';
}

export function useSyncStatus(): SyncStatus {
  const { t } = useTranslation('account');
  const isOnline = useIsOnline();
  const code = useSyncStore((state) => getStatusCode(state, isOnline));
  return { code, ...APPEARANCE_BY_CODE[code], label: t(`status.${code}.label`) };
}

export function usePullCompletionTime(): UseQueryResult<string | null> {
  return useLocalQuery(['pullCompletionTime'], ({ reader }) => loadPullCompletionTime(reader));
}
