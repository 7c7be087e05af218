import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { openPlayer } from '@/features/plan/navigation';
import { PreviewSheet } from '@/features/plan/PreviewSheet';
import { startSession } from '@/features/training/commands';

/** Previews moving another day's session to today, and opens the player once confirmed. */
export function StartTodaySheet({ sessionId, onClose }: { sessionId: string; onClose: () => void }): ReactElement {
  const { t } = useTranslation('plan');
  return (
    <PreviewSheet
      title={t('session.startTodayTitle')}
      message={t('session.startTodayMessage')}
      confirmLabel={t('session.start')}
      command={startSession}
      input={sessionId}
      onConfirmed={() => openPlayer(sessionId)}
      onClose={onClose}
    />
  );
}
