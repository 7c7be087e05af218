import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, Column, IconTile, Notice, Row, Text } from '@/components';
import { useServices } from '@/services/services';
import { useHealthConnection } from './useHealthConnection';

/** Says what keeps health data from arriving and how to fix it. It renders nothing while data arrives. */
export function HealthAccessCard({ isOnToday }: { isOnToday?: boolean }): ReactElement | null {
  const { t } = useTranslation(['health', 'common']);
  const provider = t(`providers.${useServices().healthSource.provider}`);
  const { status, activity, isBusy, connect, openSettings, refresh } = useHealthConnection();

  if (status === null || status === 'connected') return null;
  if (status === 'import_failed') {
    return (
      <Notice
        tone="effort"
        icon="warning"
        message={t('access.importError')}
        action={{ label: t('common:retry'), onPress: refresh }}
      />
    );
  }
  // Today stays quiet when the user can do nothing about it, or when another phone supplies the data.
  if (isOnToday && (status === 'unavailable' || activity?.hasSampleToday)) return null;
  return (
    <Card testID="health-access">
      <Row gap="md" align="flex-start">
        <IconTile name="heart" tone="health" />
        <Column gap="xs" isFlexible>
          <Text variant="bodyStrong">{t(`access.${status}.title`, { provider })}</Text>
          <Text variant="caption" color="secondary">
            {t(`access.${status}.message`, { provider })}
          </Text>
        </Column>
      </Row>
      {status !== 'unavailable' && (
        <Button
          label={t(`access.${status}.action`, { provider })}
          variant={isOnToday ? 'secondary' : 'primary'}
          isCompact={isOnToday}
          isLoading={isBusy}
          onPress={status === 'not_granted' ? connect : openSettings}
        />
      )}
    </Card>
  );
}
