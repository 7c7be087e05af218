import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { healthMetricValues, type HealthMetric } from '@/api/schema.gen';
import { Button, DividedList, FieldError, Icon, IconButton, Row, Sheet, Text, Touchable } from '@/components';
import { toggleItem } from '@/domain/collections';
import { saveSettings } from '@/features/profile/commands';
import { useCommand } from '@/providers/useCommand';
import { spacing } from '@/theme';
import { METRIC_STYLES } from './healthStyles';

interface DashboardEditorSheetProps {
  initialMetrics: HealthMetric[];
  onClose: () => void;
}

export function DashboardEditorSheet({ initialMetrics, onClose }: DashboardEditorSheetProps): ReactElement {
  const { t } = useTranslation(['health', 'common']);
  const save = useCommand(saveSettings);
  const [metrics, setMetrics] = useState(initialMetrics);

  function moveMetric(metric: HealthMetric, index: number): void {
    const others = metrics.filter((other) => other !== metric);
    setMetrics([...others.slice(0, index), metric, ...others.slice(index)]);
  }

  return (
    <Sheet title={t('edit.title')} subtitle={t('edit.subtitle')} onClose={onClose}>
      <DividedList>
        {[...new Set([...metrics, ...healthMetricValues])].map((metric, index) => {
          const name = t(`metrics.${metric}.name`);
          const isChosen = metrics.includes(metric);
          return (
            <Row key={metric} gap="xs">
              <Touchable
                role="checkbox"
                aria-checked={isChosen}
                onPress={() => setMetrics(toggleItem(metrics, metric))}
                style={styles.choice}
              >
                <Icon
                  name={isChosen ? 'checkmark-circle' : 'ellipse-outline'}
                  size={26}
                  color={isChosen ? 'training' : 'secondary'}
                />
                <Icon name={METRIC_STYLES[metric].icon} size={18} color={METRIC_STYLES[metric].tone} />
                <Text variant="bodyStrong" isFlexible>
                  {name}
                </Text>
              </Touchable>
              {isChosen && (
                <>
                  <IconButton
                    icon="arrow-up"
                    variant="text"
                    label={t('edit.moveUp', { name })}
                    disabled={index === 0}
                    onPress={() => moveMetric(metric, index - 1)}
                  />
                  <IconButton
                    icon="arrow-down"
                    variant="text"
                    label={t('edit.moveDown', { name })}
                    disabled={index === metrics.length - 1}
                    onPress={() => moveMetric(metric, index + 1)}
                  />
                </>
              )}
            </Row>
          );
        })}
      </DividedList>
      <FieldError message={metrics.length === 0 ? t('edit.required') : undefined} />
      <Button
        label={t('common:save')}
        disabled={metrics.length === 0}
        isLoading={save.isRunning}
        onPress={() => save.run({ dashboardMetrics: metrics }, onClose)}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  choice: { flex: 1, minHeight: 54, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
