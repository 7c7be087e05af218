import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Adjustment } from '@/api/schema.gen';
import { IconButton } from '@/components';
import { joinDetails } from '@/features/training/trainingText';
import { useFormat } from '@/i18n/useFormat';
import { useShareText } from '@/providers/useShareText';
import { formatLogText } from './logText';

interface ShareLogButtonProps {
  adjustments: readonly Adjustment[];
  subtitle?: string;
}

export function ShareLogButton({ adjustments, subtitle }: ShareLogButtonProps): ReactElement {
  const { t } = useTranslation(['adjustments', 'common']);
  const format = useFormat();
  const shareText = useShareText(t('log.shareError'));

  function shareLog(): void {
    shareText(formatLogText(joinDetails(t('log.shareHeading'), subtitle), adjustments, format));
  }

  return <IconButton icon="share-outline" label={t('common:share')} onPress={shareLog} />;
}
