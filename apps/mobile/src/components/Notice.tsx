import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useIsOnline } from '@/services/useIsOnline';
import { radius, spacing, useTheme, type Tone } from '@/theme';
import { LinkButton } from './Button';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';

interface NoticeProps {
  icon?: IconName;
  tone?: Tone;
  title?: string;
  message: string;
  action?: { label: string; onPress: () => void };
}

/** A tinted note inside a screen, a card or a sheet. */
export function Notice({
  icon = 'information-circle',
  tone = 'training',
  title,
  message,
  action,
}: NoticeProps): ReactElement {
  const { colors, tones } = useTheme();
  const backgroundColor = tone === 'neutral' ? colors.divider : tones[tone].tint;
  return (
    <Row align="flex-start" aria-live="polite" style={[styles.notice, { backgroundColor }]}>
      <Icon name={icon} size={18} color={tone} />
      <Column gap="xs" align="flex-start" isFlexible>
        {title ? (
          <Text variant="label" color={tone}>
            {title}
          </Text>
        ) : null}
        <Text variant="caption">{message}</Text>
        {action && <LinkButton {...action} />}
      </Column>
    </Row>
  );
}

/** Renders only while the phone has no connection. */
export function OfflineNotice({ message }: { message?: string }): ReactElement | null {
  const { t } = useTranslation();
  if (useIsOnline()) return null;
  return <Notice icon="cloud-offline-outline" tone="neutral" message={message ?? t('offline')} />;
}

const styles = StyleSheet.create({
  notice: { padding: spacing.md, borderRadius: radius.control },
});
