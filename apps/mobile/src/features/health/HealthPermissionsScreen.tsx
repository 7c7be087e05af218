import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { healthMetricValues } from '@/api/schema.gen';
import { Button, Icon, ListCard, ListRow, NavigationHeader, Notice, Screen } from '@/components';
import { useServices } from '@/services/services';
import { HealthAccessCard } from './HealthAccessCard';
import { METRIC_STYLES } from './healthStyles';
import { useHealthConnection } from './useHealthConnection';

/** Lists which metrics arrive, because iOS does not tell an app which permissions it has. */
export function HealthPermissionsScreen(): ReactElement {
  const { t } = useTranslation(['settings', 'health']);
  const provider = t(`health:providers.${useServices().healthSource.provider}`);
  const { status, activity, openSettings } = useHealthConnection();
  const isConnected = status === 'connected';
  return (
    <Screen
      header={<NavigationHeader title={t('health.title')} />}
      footer={isConnected && <Button label={t('health.manage', { provider })} onPress={openSettings} />}
    >
      <HealthAccessCard />
      {isConnected && (
        <Notice
          tone="nutrition"
          icon="checkmark-circle"
          title={t('health.connected', { provider })}
          message={t('health.message', { provider })}
        />
      )}
      <ListCard>
        {healthMetricValues.map((metric) => {
          const hasData = activity?.recentMetrics.includes(metric);
          return (
            <ListRow
              key={metric}
              {...METRIC_STYLES[metric]}
              title={t(`health:metrics.${metric}.name`)}
              subtitle={t(hasData ? 'health.receiving' : 'health.silent')}
              trailing={hasData && <Icon name="checkmark-circle" color="nutrition" />}
            />
          );
        })}
      </ListCard>
    </Screen>
  );
}
