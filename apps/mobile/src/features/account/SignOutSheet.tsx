import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet, Notice } from '@/components';
import { requestSync, useSyncStore } from '@/sync/syncStore';
import { useSignOut } from './useSignOut';

export function SignOutSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation('account');
  const signOut = useSignOut();
  const unsyncedCount = useSyncStore((state) => state.pendingCount + state.rejectedCount);
  const hasUnsyncedChanges = unsyncedCount > 0;
  // A sync that is waiting for its next retry may clear the warning.
  useEffect(requestSync, []);

  return (
    <ConfirmSheet
      title={t('signOut.title')}
      message={t(hasUnsyncedChanges ? 'signOut.unsyncedMessage' : 'signOut.message')}
      confirmLabel={t(hasUnsyncedChanges ? 'signOut.confirmUnsynced' : 'signOut.action')}
      cancelLabel={t('signOut.cancel')}
      isDestructive={hasUnsyncedChanges}
      onConfirm={signOut}
      onClose={onClose}
    >
      {hasUnsyncedChanges && (
        <Notice
          icon="warning"
          tone="effort"
          title={t('signOut.unsyncedTitle', { count: unsyncedCount })}
          message={t('signOut.unsyncedWarning')}
        />
      )}
    </ConfirmSheet>
  );
}
