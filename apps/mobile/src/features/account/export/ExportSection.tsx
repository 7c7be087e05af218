import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { Icon, ListCard, ListRow, SectionHeader, Text } from '@/components';
import { useFormat } from '@/i18n/useFormat';
import { useCommandContext } from '@/providers/DatabaseProvider';
import { useServices } from '@/services/services';
import { useSessionStore } from '@/store/sessionStore';
import { showToast } from '@/store/toastStore';
import { spacing, useTheme } from '@/theme';
import { buildAdjustmentsExport } from './adjustmentsExport';
import { buildJsonExport } from './jsonExport';
import { buildSetsExport } from './setsExport';

const EXPORTS = [
  { key: 'everything', icon: 'archive', tone: 'recovery', buildFile: buildJsonExport },
  { key: 'sets', icon: 'barbell', tone: 'training', buildFile: buildSetsExport },
  { key: 'adjustments', icon: 'options', tone: 'effort', buildFile: buildAdjustmentsExport },
] as const;

export function ExportSection(): ReactElement {
  const { t } = useTranslation('account');
  const { colors } = useTheme();
  const context = useCommandContext();
  const format = useFormat();
  const email = useSessionStore((state) => state.account?.email ?? '');
  const { crashReporter, fileSharing } = useServices();
  const sharing = useMutation({
    mutationFn: async ({ buildFile }: (typeof EXPORTS)[number]) =>
      fileSharing.share(await buildFile({ ...context, format, email })),
    onError(error) {
      crashReporter.reportError(error);
      showToast({ message: t('export.error'), isError: true });
    },
  });

  return (
    <>
      <SectionHeader title={t('export.title')} />
      <ListCard>
        {EXPORTS.map((item) => (
          <ListRow
            key={item.key}
            icon={item.icon}
            tone={item.tone}
            title={t(`export.${item.key}.title`)}
            subtitle={t(`export.${item.key}.subtitle`)}
            trailing={
              sharing.isPending && sharing.variables === item ? (
                <ActivityIndicator aria-hidden color={colors.secondaryText} />
              ) : (
                <Icon name="share-outline" color="secondary" />
              )
            }
            onPress={() => sharing.isPending || sharing.mutate(item)}
          />
        ))}
      </ListCard>
      <Text variant="caption" color="secondary" style={{ paddingHorizontal: spacing.xs, paddingBottom: spacing.md }}>
        {t('export.note')}
      </Text>
    </>
  );
}
