import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStyles, radius, spacing, useTheme, type Tone } from '@/theme';
import { BrandMark } from './BrandMark';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Column } from './Layout';
import { Text } from './Text';

interface EmptyStateProps {
  /** Without an icon, the picture is the brand mark. */
  icon?: IconName;
  tone?: Tone;
  title: string;
  message: string;
  action?: { label: string; onPress: () => void };
}

export function EmptyState({ icon, tone = 'training', title, message, action }: EmptyStateProps): ReactElement {
  const styles = useStyles();
  const { tones } = useTheme();
  return (
    <Column align="center" justify="center" gap="lg" style={styles.emptyState}>
      <View style={[styles.picture, { backgroundColor: tones[tone].tint }]}>
        {icon ? <Icon name={icon} size={52} color={tone} /> : <BrandMark height={52} />}
      </View>
      <Column gap="sm">
        <Text role="heading" variant="heading" align="center">
          {title}
        </Text>
        <Text color="secondary" align="center">
          {message}
        </Text>
      </Column>
      {action && <Button {...action} style={styles.action} />}
    </Column>
  );
}

/** Shown when the phone's own data cannot be read. */
export function ErrorState({ onRetry }: { onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="health"
      title={t('loadError.title')}
      message={t('loadError.message')}
      action={{ label: t('retry'), onPress: onRetry }}
    />
  );
}

/** One placeholder card per height. */
export function Skeleton({ heights = [160, 120, 200] }: { heights?: readonly number[] }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Column accessible role="progressbar" aria-label={t('loading')} testID="skeleton">
      {heights.map((height, index) => (
        <View key={index} style={[styles.skeletonCard, { height }]}>
          <View style={[styles.skeletonLine, { width: '45%' }]} />
          <View style={[styles.skeletonLine, { width: '75%' }]} />
        </View>
      ))}
    </Column>
  );
}

interface QueryViewProps<Data> {
  query: UseQueryResult<Data>;
  skeletonHeights?: readonly number[];
  children: (data: Data) => ReactNode;
}

/** Shows a skeleton, an error with a retry, or `children` with the query's data. */
export function QueryView<Data>({ query, skeletonHeights, children }: QueryViewProps<Data>): ReactNode {
  if (query.isError) return <ErrorState onRetry={() => void query.refetch()} />;
  if (query.isPending) return <Skeleton heights={skeletonHeights} />;
  return children(query.data);
}

const useStyles = createStyles(({ colors }) => ({
  emptyState: { flexGrow: 1, paddingHorizontal: spacing.lg, paddingVertical: spacing.xxl },
  picture: { width: 124, height: 124, borderRadius: radius.pill, alignItems: 'center', justifyContent: 'center' },
  action: { paddingHorizontal: spacing.xl },
  skeletonCard: {
    padding: spacing.lg,
    gap: spacing.md,
    borderRadius: radius.card,
    backgroundColor: colors.card,
    overflow: 'hidden',
  },
  skeletonLine: { height: 14, borderRadius: radius.pill, backgroundColor: colors.fill },
}));
