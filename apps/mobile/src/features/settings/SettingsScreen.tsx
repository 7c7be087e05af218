import Constants from 'expo-constants';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  BrandMark,
  Column,
  ListCard,
  ListRow,
  NavigationHeader,
  Screen,
  SectionHeader,
  Text,
  type IconName,
} from '@/components';
import { SyncSettingsRow } from '@/features/account/SyncSettingsRow';
import { useServices } from '@/services/services';
import { spacing, type Tone } from '@/theme';
import { PreferencesCard } from './PreferencesCard';

interface PageRowProps {
  page: 'profile' | 'diet' | 'training' | 'account' | 'evidence' | 'disclaimer' | 'privacy' | 'credits';
  path?: string;
  icon: IconName;
  tone: Tone;
}

function PageRow({ page, path = `/settings/${page}`, ...props }: PageRowProps): ReactElement {
  const { t } = useTranslation('settings');
  return (
    <ListRow {...props} title={t(`${page}.title`)} subtitle={t(`${page}.subtitle`)} onPress={() => router.push(path)} />
  );
}

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation(['settings', 'reminders', 'health']);
  const { healthSource } = useServices();
  return (
    <Screen header={<NavigationHeader title={t('title')} />}>
      <ListCard>
        <PageRow page="profile" icon="person" tone="recovery" />
        <PageRow page="diet" icon="nutrition" tone="nutrition" />
        <PageRow page="training" path="/goal/edit" icon="barbell" tone="training" />
        <ListRow
          icon="notifications"
          tone="effort"
          title={t('reminders:title')}
          subtitle={t('reminders.subtitle')}
          onPress={() => router.push('/settings/reminders')}
        />
        <ListRow
          icon="heart"
          tone="health"
          title={t('health.title')}
          subtitle={t(`health:providers.${healthSource.provider}`)}
          onPress={() => router.push('/settings/health')}
        />
      </ListCard>
      <SectionHeader title={t('sections.preferences')} />
      <PreferencesCard />
      <SectionHeader title={t('sections.data')} />
      <ListCard>
        <SyncSettingsRow />
        <PageRow page="account" icon="key" tone="training" />
        <PageRow page="privacy" icon="lock-closed" tone="recovery" />
      </ListCard>
      <SectionHeader title={t('sections.about')} />
      <ListCard>
        <PageRow page="disclaimer" icon="medkit" tone="neutral" />
        <PageRow page="evidence" path="/evidence" icon="book" tone="neutral" />
        <PageRow page="credits" icon="ribbon" tone="neutral" />
      </ListCard>
      <Column align="center" gap="sm" style={{ paddingTop: spacing.md }}>
        <BrandMark height={24} />
        <Text variant="caption" color="secondary">
          {t('version', { version: Constants.expoConfig?.version })}
        </Text>
      </Column>
    </Screen>
  );
}
