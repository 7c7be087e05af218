import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, Text, Touchable } from '@/components';
import { MIN_TOUCH_SIZE, spacing } from '@/theme';
import { useSyncStatus } from './syncStatus';

/** One line of sync status, which takes a color only when something needs attention. */
export function SyncIndicator(): ReactElement {
  const { icon, tone, label } = useSyncStatus();
  const color = tone === 'effort' ? tone : 'secondary';
  return (
    <Touchable testID="sync-indicator" onPress={() => router.push('/settings/sync')} style={styles.indicator}>
      <Icon name={icon} size={16} color={color} />
      <Text variant="caption" color={color} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  indicator: {
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.lg,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  label: { flexShrink: 1 },
});
