import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { healthMetricValues } from '@/api/schema.gen';
import { IconButton, ListCard, ListRow, NavigationHeader, QueryView, Screen, SectionHeader } from '@/components';
import { useLocalQuery } from '@/providers/useLocalQuery';
import { DashboardEditorSheet } from './DashboardEditorSheet';
import { HealthAccessCard } from './HealthAccessCard';
import { MetricCards, openMetric } from './MetricCards';
import { METRIC_STYLES } from './healthStyles';
import { loadDashboard } from './queries';

export function HealthDashboardScreen(): ReactElement {
  const { t } = useTranslation('health');
  const query = useLocalQuery(['healthDashboard'], loadDashboard);
  const [isEditing, setIsEditing] = useState(false);
  const chosenMetrics = query.data?.map(({ metric }) => metric) ?? [];
  const otherMetrics = healthMetricValues.filter((metric) => !chosenMetrics.includes(metric));
  const editButton = (
    <IconButton
      icon="options-outline"
      label={t('edit.open')}
      disabled={!query.data}
      onPress={() => setIsEditing(true)}
    />
  );

  return (
    <Screen header={<NavigationHeader title={t('title')} subtitle={t('subtitle')} action={editButton} />}>
      <HealthAccessCard />
      <QueryView query={query} skeletonHeights={[170, 170]}>
        {(summaries) => (
          <>
            <MetricCards summaries={summaries} isDetailed />
            {otherMetrics.length > 0 && (
              <>
                <SectionHeader title={t('otherMetrics')} />
                <ListCard>
                  {otherMetrics.map((metric) => (
                    <ListRow
                      key={metric}
                      {...METRIC_STYLES[metric]}
                      title={t(`metrics.${metric}.name`)}
                      onPress={() => openMetric(metric)}
                    />
                  ))}
                </ListCard>
              </>
            )}
          </>
        )}
      </QueryView>
      {isEditing && <DashboardEditorSheet initialMetrics={chosenMetrics} onClose={() => setIsEditing(false)} />}
    </Screen>
  );
}
