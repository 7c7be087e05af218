import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BrandMark, Button, Column, EmptyState, ProgressRing, Screen, Text } from '@/components';
import { useFormat } from '@/i18n/useFormat';
import { requestSync, useSyncStore } from '@/sync/syncStore';
import { chartColors, createStyles, radius, spacing } from '@/theme';
import { useSyncStatus } from './syncStatus';
import { useSignOut } from './useSignOut';

/** Shown on a new phone until its first pull has completed. */
export function RestoreScreen(): ReactElement {
  const { t } = useTranslation(['account', 'common']);
  const { code, icon, tone } = useSyncStatus();
  const { isSyncing, pullProgress } = useSyncStore();
  const signOut = useSignOut();

  if (pullProgress || (code !== 'offline' && code !== 'failed')) return <RestoreProgress />;
  return (
    <Screen
      footer={
        <Column gap="sm">
          {code === 'failed' && <Button label={t('common:retry')} isLoading={isSyncing} onPress={requestSync} />}
          <Button label={t('signOut.action')} variant="surface" onPress={signOut} />
        </Column>
      }
    >
      <EmptyState icon={icon} tone={tone} title={t(`restore.${code}.title`)} message={t(`restore.${code}.message`)} />
    </Screen>
  );
}

function RestoreProgress(): ReactElement {
  const { t } = useTranslation('account');
  const format = useFormat();
  const styles = useStyles();
  const { rowCount = 0, fraction = 0 } = useSyncStore((state) => state.pullProgress) ?? {};
  const percent = Math.floor(fraction * 100);
  const title = t(rowCount > 0 ? 'restore.title' : 'restore.openingTitle');
  return (
    <Screen>
      <Column align="center" justify="center" gap="xl" style={styles.content}>
        <Column
          accessible
          role="progressbar"
          aria-label={title}
          aria-valuenow={percent}
          aria-valuemin={0}
          aria-valuemax={100}
          style={styles.ring}
        >
          <ProgressRing
            fraction={rowCount > 0 ? fraction : 0}
            gradient={[chartColors.base, chartColors.build]}
            size={168}
            strokeWidth={13}
          >
            <BrandMark height={56} />
          </ProgressRing>
        </Column>
        <Column gap="sm">
          <Text role="heading" variant="heading" align="center">
            {title}
          </Text>
          <Text color="secondary" align="center" isTabular>
            {rowCount > 0
              ? t('restore.progress', { percent, count: rowCount, formattedCount: format.number(rowCount) })
              : t('restore.openingMessage')}
          </Text>
        </Column>
      </Column>
    </Screen>
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  content: { flexGrow: 1, padding: spacing.lg },
  ring: { padding: spacing.lg, borderRadius: radius.pill, backgroundColor: colors.card, boxShadow: shadows.card },
}));
